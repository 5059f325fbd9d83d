-- Members send one figure a week in place of their scores, and organisations gain teams, actions and
-- a way to clear leavers. docs/privacy.md gives the reasons.
--
-- Whatever changes an organisation locks its row in `orgs` first, so its changes come one at a time.

DROP FUNCTION close_due_week, own_team_weeks, team_figures, band_percentages, own_head_count, org_by_code;
DROP FUNCTION after_admin_leaves CASCADE;
DROP TABLE publications;

-- Organisations and their members.

ALTER TABLE orgs
  ALTER open_week SET DEFAULT week_of(team_clock()),
  ADD member_count integer NOT NULL DEFAULT 0,
  ADD support_contact text,
  -- Under the server's secret, so that admins can see the code again and a dump cannot.
  ADD admin_code_sealed bytea,
  -- The deadline of the latest "ask everyone to rejoin", until it has passed.
  ADD rejoin_deadline timestamptz;
UPDATE orgs SET member_count = (SELECT count(*) FROM members WHERE org_id = orgs.id);
CREATE INDEX orgs_by_rejoin_deadline ON orgs (rejoin_deadline) WHERE rejoin_deadline IS NOT NULL;

-- Set when a person is dropped for not rejoining, until they have been told.
ALTER TABLE users ADD membership_lapsed boolean NOT NULL DEFAULT false;

CREATE TABLE teams (
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  -- From 1 in each organisation.
  id smallint NOT NULL,
  name text NOT NULL,
  first_week date NOT NULL DEFAULT week_of(team_clock()),
  -- Null until the team is retired.
  last_week date,
  PRIMARY KEY (org_id, id)
);
ALTER TABLE teams ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON teams USING (org_id = (SELECT own_org_id()));

CREATE TABLE org_actions (
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  id uuid NOT NULL,
  -- Null for the whole organisation.
  team_id smallint,
  date date NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, team_id) REFERENCES teams ON DELETE CASCADE
);
ALTER TABLE org_actions ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON org_actions USING (org_id = (SELECT own_org_id()));

ALTER TABLE members
  ADD team_id smallint,
  -- After a move, the first week in `team_id`, and the team for the weeks before it.
  ADD moves_in_week date,
  ADD earlier_team_id smallint,
  ADD paused boolean NOT NULL DEFAULT false,
  ADD must_rejoin boolean NOT NULL DEFAULT false;
CREATE INDEX admins_by_org ON members (org_id) WHERE is_admin;

-- The figures of each team that stood alone, and of the pool, as the API sends them.
ALTER TABLE team_weeks ADD teams json NOT NULL DEFAULT '[]', ADD pool json;

-- Weeks in progress. These tables have no policy, so requests reach them only through the
-- functions below. A week's rows are erased when it closes.

CREATE TABLE open_weeks (
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  week_start date NOT NULL,
  contributors integer NOT NULL DEFAULT 0,
  -- The notes of the first few people who have added or changed a figure since the last median.
  changed_notes uuid[] NOT NULL DEFAULT '{}',
  -- The last median outlasts a dip below 5 contributors, or leaving and joining would buy a fresh one.
  median_score smallint,
  median_contributors integer CHECK (median_contributors >= 5),
  median_taken_at timestamptz,
  PRIMARY KEY (org_id, week_start)
);
ALTER TABLE open_weeks ENABLE ROW LEVEL SECURITY;

-- What was contributed, and not by whom. With a row each, a figure's place in the table and its
-- transaction id would tie it to its note. So up to 256 share a row, in the order of their ids, which
-- are hashes of secrets that only the members hold. A full list splits in two.
CREATE TABLE figure_lists (
  org_id uuid NOT NULL,
  week_start date NOT NULL,
  -- The list holds the ids from this one up to the next list's.
  lowest_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  ids uuid[] NOT NULL DEFAULT '{}',
  figures smallint[] NOT NULL DEFAULT '{}',
  -- Sealed under the server's secret, or a team's only contributor would show in a dump.
  teams bytea[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (org_id, week_start, lowest_id),
  FOREIGN KEY (org_id, week_start) REFERENCES open_weeks ON DELETE CASCADE
);
ALTER TABLE figure_lists ALTER ids SET STORAGE EXTERNAL, ALTER teams SET STORAGE EXTERNAL;
ALTER TABLE figure_lists ENABLE ROW LEVEL SECURITY;

-- That a member has contributed, and not what. A note outlasts a leaver who could not withdraw their
-- figure, so that coming back adds no second one. That is why it is a hash and not an account id.
CREATE FUNCTION note_id(p_user uuid, p_week date) RETURNS uuid LANGUAGE sql IMMUTABLE AS $$
  SELECT encode(substr(sha256(uuid_send(p_user) || date_send(p_week)), 1, 16), 'hex')::uuid
$$;

-- Notes share rows too, so that closing a week has few to erase. They are split at the same ids as the
-- figures, and a person's note and figure fall in the same range only by chance.
CREATE TABLE note_lists (
  org_id uuid NOT NULL,
  week_start date NOT NULL,
  lowest_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  notes uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (org_id, week_start, lowest_id),
  FOREIGN KEY (org_id, week_start) REFERENCES open_weeks ON DELETE CASCADE
);
ALTER TABLE note_lists ALTER notes SET STORAGE EXTERNAL, ENABLE ROW LEVEL SECURITY;

-- People who left or paused without withdrawing their figure.
CREATE TABLE uncounted_notes (
  org_id uuid NOT NULL,
  week_start date NOT NULL,
  note uuid NOT NULL,
  team_id smallint,
  PRIMARY KEY (org_id, week_start, note),
  FOREIGN KEY (org_id, week_start) REFERENCES open_weeks ON DELETE CASCADE
);
ALTER TABLE uncounted_notes ENABLE ROW LEVEL SECURITY;

-- The figure that this migration made from a person's readable scores, until they replace it.
CREATE TABLE migrated_figures (
  org_id uuid NOT NULL,
  week_start date NOT NULL,
  note uuid NOT NULL,
  figure_id uuid NOT NULL,
  PRIMARY KEY (org_id, week_start, note),
  FOREIGN KEY (org_id, week_start) REFERENCES open_weeks ON DELETE CASCADE
);
ALTER TABLE migrated_figures ENABLE ROW LEVEL SECURITY;

-- The weeks that had not closed keep their contributors.

CREATE TEMPORARY TABLE migrated AS
SELECT org_id, week_start, user_id, gen_random_uuid() AS id, round(avg(value))::smallint AS figure
FROM (
  SELECT m.org_id, m.user_id, m.joined_at, s.value, date_trunc('week', s.local_date::timestamp)::date AS week_start
  FROM members m JOIN orgs o ON o.id = m.org_id JOIN scores s USING (user_id)
  WHERE s.local_date >= o.open_week
) scored_days
WHERE joined_at < closing_time(week_start)
GROUP BY org_id, week_start, user_id;

INSERT INTO open_weeks (org_id, week_start, contributors)
SELECT org_id, week_start, count(*) FROM migrated GROUP BY org_id, week_start;

INSERT INTO migrated_figures
SELECT org_id, week_start, note_id(user_id, week_start), id FROM migrated ORDER BY 1, 2, 3;

INSERT INTO figure_lists
SELECT org_id, week_start,
  CASE WHEN list = 0 THEN '00000000-0000-0000-0000-000000000000' ELSE (array_agg(id ORDER BY id))[1] END,
  array_agg(id ORDER BY id), array_agg(figure ORDER BY id), array_agg(''::bytea)
FROM (
  SELECT *, (row_number() OVER week - 1) * (1 + count(*) OVER (PARTITION BY org_id, week_start) / 256)
    / count(*) OVER (PARTITION BY org_id, week_start) AS list
  FROM migrated WINDOW week AS (PARTITION BY org_id, week_start ORDER BY id)
) numbered
GROUP BY org_id, week_start, list;

INSERT INTO note_lists
SELECT org_id, week_start, lowest_id, ARRAY(
  SELECT note FROM migrated_figures m
  WHERE (m.org_id, m.week_start) = (l.org_id, l.week_start) AND note >= lowest_id AND note < next_id ORDER BY note
) FROM (
  SELECT org_id, week_start, lowest_id, lead(lowest_id, 1, 'ffffffff-ffff-ffff-ffff-ffffffffffff'::uuid)
    OVER (PARTITION BY org_id, week_start ORDER BY lowest_id) AS next_id
  FROM figure_lists
) l;

DROP TABLE scores, migrated;

-- Contributing.

CREATE FUNCTION list_for(p_org uuid, p_week date, p_id uuid) RETURNS figure_lists LANGUAGE sql STABLE AS $$
  SELECT * FROM figure_lists WHERE org_id = p_org AND week_start = p_week AND lowest_id <= p_id
  ORDER BY lowest_id DESC LIMIT 1
$$;

CREATE FUNCTION figure_by_id(p_org uuid, p_week date, p_id uuid) RETURNS smallint LANGUAGE sql STABLE AS $$
  SELECT figures[array_position(ids, p_id)] FROM list_for(p_org, p_week, p_id)
$$;

-- Adds or replaces a figure, or with a null one removes it.
CREATE FUNCTION set_figure(p_org uuid, p_week date, p_id uuid, p_figure smallint, p_team bytea)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  list figure_lists := list_for(p_org, p_week, p_id);
  -- The places on either side of where the id is, or would go.
  above constant integer := width_bucket(p_id, list.ids) + 1;
  below constant integer := above - 1 - (p_id = ANY (list.ids))::integer;
  added constant integer := (p_figure IS NOT NULL)::integer;
  kept integer;
BEGIN
  list.ids := list.ids[:below] || (ARRAY[p_id])[:added] || list.ids[above:];
  list.figures := list.figures[:below] || (ARRAY[p_figure])[:added] || list.figures[above:];
  list.teams := list.teams[:below] || (ARRAY[p_team])[:added] || list.teams[above:];
  kept := cardinality(list.ids);
  IF kept > 256 THEN
    kept := kept / 2;
    INSERT INTO figure_lists VALUES
      (p_org, p_week, list.ids[kept + 1], list.ids[kept + 1:], list.figures[kept + 1:], list.teams[kept + 1:]);
    INSERT INTO note_lists SELECT p_org, p_week, list.ids[kept + 1],
      ARRAY(SELECT note FROM unnest(notes) note WHERE note >= list.ids[kept + 1])
    FROM note_lists WHERE (org_id, week_start, lowest_id) = (p_org, p_week, list.lowest_id);
    UPDATE note_lists SET notes = ARRAY(SELECT note FROM unnest(notes) note WHERE note < list.ids[kept + 1])
    WHERE (org_id, week_start, lowest_id) = (p_org, p_week, list.lowest_id);
  END IF;
  UPDATE figure_lists SET ids = list.ids[:kept], figures = list.figures[:kept], teams = list.teams[:kept]
  WHERE org_id = p_org AND week_start = p_week AND lowest_id = list.lowest_id;
END
$$;

CREATE FUNCTION notes_around(p_org uuid, p_week date, p_note uuid) RETURNS note_lists LANGUAGE sql STABLE AS $$
  SELECT * FROM note_lists WHERE org_id = p_org AND week_start = p_week AND lowest_id <= p_note
  ORDER BY lowest_id DESC LIMIT 1
$$;

-- 'counted', 'uncounted' or 'absent'.
CREATE FUNCTION note_state(p_org uuid, p_week date, p_note uuid) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN EXISTS (SELECT FROM uncounted_notes WHERE (org_id, week_start, note) = (p_org, p_week, p_note)) THEN 'uncounted'
    WHEN p_note = ANY ((notes_around(p_org, p_week, p_note)).notes) THEN 'counted'
    ELSE 'absent'
  END
$$;

-- Puts a note in one of those states, and keeps the week's count in step.
CREATE FUNCTION set_note(p_org uuid, p_week date, p_note uuid, p_state text, p_team smallint DEFAULT NULL)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  earlier constant text := note_state(p_org, p_week, p_note);
  list constant note_lists := notes_around(p_org, p_week, p_note);
BEGIN
  IF p_state = earlier THEN
    RETURN;
  END IF;
  UPDATE note_lists SET notes = ARRAY(
    SELECT note FROM unnest(notes) note WHERE note <> p_note UNION SELECT p_note WHERE p_state <> 'absent' ORDER BY 1
  ) WHERE (org_id, week_start, lowest_id) = (p_org, p_week, list.lowest_id);
  DELETE FROM uncounted_notes WHERE (org_id, week_start, note) = (p_org, p_week, p_note);
  INSERT INTO uncounted_notes SELECT p_org, p_week, p_note, p_team WHERE p_state = 'uncounted';
  UPDATE open_weeks SET changed_notes = array_remove(changed_notes, p_note),
    contributors = contributors + (p_state = 'counted')::integer - (earlier = 'counted')::integer
  WHERE org_id = p_org AND week_start = p_week;
END
$$;

-- Removes a person's migrated figure, and returns it. Null if they have none.
CREATE FUNCTION take_migrated_figure(p_org uuid, p_week date, p_note uuid) RETURNS smallint LANGUAGE plpgsql AS $$
DECLARE
  id uuid;
  figure smallint;
BEGIN
  DELETE FROM migrated_figures WHERE (org_id, week_start, note) = (p_org, p_week, p_note) RETURNING figure_id INTO id;
  IF FOUND THEN
    figure := figure_by_id(p_org, p_week, id);
    PERFORM set_figure(p_org, p_week, id, NULL, NULL);
  END IF;
  RETURN figure;
END
$$;

-- The first week that takes figures. The job may not yet have closed the one before.
CREATE FUNCTION first_open_week(p_org orgs) RETURNS date LANGUAGE sql STABLE AS $$
  SELECT greatest(p_org.open_week, oldest_open_week(team_clock()))
$$;

-- A member's team in a week. A retired team has nobody.
CREATE FUNCTION team_in(p_member members, p_week date) RETURNS smallint LANGUAGE sql STABLE AS $$
  SELECT id FROM teams
  WHERE org_id = p_member.org_id AND p_week BETWEEN first_week AND coalesce(last_week, 'infinity')
    AND id = CASE WHEN p_week < p_member.moves_in_week THEN p_member.earlier_team_id ELSE p_member.team_id END
$$;

CREATE FUNCTION own_team_in(p_week date) RETURNS smallint LANGUAGE sql STABLE AS $$
  SELECT team_in(members, p_week) FROM members WHERE user_id = current_user_id()
$$;

-- Sets or withdraws the caller's figure. Returns 'stored', 'not_open' or 'other_secret'.
CREATE FUNCTION contribute(p_week date, p_id uuid, p_figure smallint, p_sealed_team bytea) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  own_note constant uuid := note_id(current_user_id(), p_week);
  org orgs;
  earlier smallint;
BEGIN
  SELECT * INTO STRICT org FROM orgs WHERE id = own_org_id() FOR NO KEY UPDATE;
  -- Monday begins 14 hours before it does in UTC.
  IF p_week NOT BETWEEN first_open_week(org) AND week_of(team_clock() + interval '14 hours') THEN
    RETURN 'not_open';
  END IF;
  -- Nothing could find the figure of a member who is dropped, so none is kept for a week that they may
  -- not see out. No such week is open yet when the 14 days begin. Once they rejoin, their device sends it again.
  IF closing_time(p_week) > org.rejoin_deadline AND (SELECT must_rejoin FROM members WHERE user_id = current_user_id()) THEN
    RETURN 'stored';
  END IF;

  earlier := coalesce(take_migrated_figure(org.id, p_week, own_note), figure_by_id(org.id, p_week, p_id));
  IF earlier IS NULL AND note_state(org.id, p_week, own_note) <> 'absent' THEN
    RETURN 'other_secret';
  ELSIF earlier IS NULL AND p_figure IS NULL THEN
    RETURN 'stored';
  END IF;

  INSERT INTO open_weeks VALUES (org.id, p_week) ON CONFLICT DO NOTHING;
  IF FOUND THEN
    INSERT INTO figure_lists VALUES (org.id, p_week);
    INSERT INTO note_lists VALUES (org.id, p_week);
  END IF;
  PERFORM set_figure(org.id, p_week, p_id, p_figure, p_sealed_team);
  PERFORM set_note(org.id, p_week, own_note, CASE WHEN p_figure IS NULL THEN 'absent' ELSE 'counted' END);
  -- Five make a median due. The rest are in case some of those withdraw.
  UPDATE open_weeks SET changed_notes = changed_notes || own_note
  WHERE org_id = org.id AND week_start = p_week AND p_figure <> coalesce(earlier, -1)
    AND own_note <> ALL (changed_notes) AND cardinality(changed_notes) < 20;
  RETURN 'stored';
END
$$;

-- The open weeks in which the caller counts.
CREATE FUNCTION own_counted_weeks() RETURNS date[] LANGUAGE sql STABLE
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT ARRAY(
    SELECT week_start FROM open_weeks
    WHERE org_id = own_org_id() AND week_start >= oldest_open_week(team_clock())
      AND note_state(org_id, week_start, note_id(current_user_id(), week_start)) = 'counted'
    ORDER BY 1
  )
$$;

-- Joining and leaving. Triggers, because a member also goes when their account is deleted.

CREATE FUNCTION after_joining() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE orgs SET member_count = member_count + 1 WHERE id = NEW.org_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER joins AFTER INSERT ON members FOR EACH ROW EXECUTE FUNCTION after_joining();

CREATE FUNCTION after_leaving() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- The row's lock puts two admins who leave at once in order, so the second sees that they are the last.
  UPDATE orgs SET member_count = member_count - 1 WHERE id = OLD.org_id;
  IF OLD.is_admin AND NOT EXISTS (SELECT FROM members WHERE org_id = OLD.org_id AND is_admin) THEN
    DELETE FROM orgs WHERE id = OLD.org_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER leaves AFTER DELETE ON members FOR EACH ROW EXECUTE FUNCTION after_leaving();

-- For a figure that its owner has not withdrawn. Nothing here can find it, so it stays until the week
-- closes, but it no longer counts towards any threshold.
CREATE FUNCTION stop_counting() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  week date;
  note uuid;
BEGIN
  FOR week, note IN
    SELECT week_start, note_id(OLD.user_id, week_start) FROM open_weeks
    WHERE org_id = OLD.org_id AND week_start >= oldest_open_week(team_clock())
  LOOP
    IF take_migrated_figure(OLD.org_id, week, note) IS NOT NULL THEN
      PERFORM set_note(OLD.org_id, week, note, 'absent');
    ELSIF note_state(OLD.org_id, week, note) = 'counted' THEN
      PERFORM set_note(OLD.org_id, week, note, 'uncounted', team_in(OLD, week));
    END IF;
  END LOOP;
  RETURN NULL;
END
$$;
-- Triggers fire in the order of their names, so these come after `leaves` has locked the organisation.
CREATE TRIGGER stops_on_leaving AFTER DELETE ON members FOR EACH ROW EXECUTE FUNCTION stop_counting();
CREATE TRIGGER stops_on_pausing AFTER UPDATE OF paused ON members
FOR EACH ROW WHEN (NEW.paused) EXECUTE FUNCTION stop_counting();

-- What a code opens. The lock keeps that true while the caller joins.
CREATE FUNCTION org_by_code(p_code text, p_digest bytea)
RETURNS TABLE (id uuid, name text, is_admin boolean, teams json) LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, name, invite_code <> p_code, (
    SELECT coalesce(json_agg(json_build_object('id', t.id, 'name', t.name) ORDER BY lower(t.name)), '[]')
    FROM teams t WHERE t.org_id = orgs.id AND last_week IS NULL
  ) FROM orgs
  WHERE invite_code = p_code OR (admin_code_digest = p_digest AND admin_code_expires_at > team_clock())
  FOR NO KEY UPDATE
$$;

-- What admins can do to other people. For anyone else these find nothing.

CREATE FUNCTION administered_org_id() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT org_id FROM members WHERE user_id = current_user_id() AND is_admin
$$;

CREATE FUNCTION fellow_admins() RETURNS TABLE (user_id uuid, email text) LANGUAGE sql STABLE
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, email FROM members JOIN users ON id = user_id
  WHERE org_id = (SELECT administered_org_id()) AND is_admin AND id <> current_user_id() ORDER BY email
$$;

CREATE FUNCTION demote_admin(p_user uuid) RETURNS boolean LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH demoted AS (
    UPDATE members SET is_admin = false
    WHERE user_id = p_user AND is_admin AND org_id = (SELECT administered_org_id()) RETURNING true
  )
  SELECT EXISTS (SELECT FROM demoted)
$$;

CREATE FUNCTION ask_members_to_rejoin() RETURNS void LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE members SET must_rejoin = true WHERE org_id = (SELECT administered_org_id()) AND NOT is_admin
$$;

CREATE FUNCTION members_yet_to_rejoin() RETURNS integer LANGUAGE sql STABLE
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT count(*)::integer FROM members WHERE org_id = (SELECT administered_org_id()) AND must_rejoin
$$;

-- Figures.

CREATE FUNCTION median_is_due(p_week open_weeks) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT p_week.contributors >= 5 AND (p_week.median_score IS NULL OR cardinality(p_week.changed_notes) >= 5)
    AND p_week.week_start <= week_of(team_clock())
$$;

-- A median is published by the first reader who finds it due, so contributing has nothing more to do.
CREATE FUNCTION publish_due_medians() RETURNS void LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  org constant uuid := own_org_id();
BEGIN
  IF NOT EXISTS (SELECT FROM open_weeks w WHERE org_id = org AND median_is_due(w)) THEN
    RETURN;
  END IF;
  PERFORM FROM orgs WHERE id = org FOR NO KEY UPDATE;
  UPDATE open_weeks w SET changed_notes = '{}',
    median_contributors = contributors, median_taken_at = date_trunc('second', team_clock()),
    -- A numeric rounds halves away from zero; a float would round them to even.
    median_score = (
      SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY figure)::numeric)
      FROM figure_lists l, unnest(figures) figure WHERE (l.org_id, l.week_start) = (w.org_id, w.week_start)
    )
  WHERE org_id = org AND median_is_due(w);
END
$$;

-- The caller's organisation, from a week (by default the 12th before this one) up to this one.
CREATE FUNCTION own_team_weeks(p_from date) RETURNS TABLE (
  week_start date, closed boolean, contributors integer, median_score smallint, band_pct jsonb,
  next_median_at integer, median_taken_at timestamptz, teams json, pool json
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
DECLARE
  this_week constant date := week_of(team_clock());
  org constant uuid := own_org_id();
BEGIN
  p_from := coalesce(p_from, this_week - 12 * 7);
  PERFORM publish_due_medians();
  RETURN QUERY
  SELECT week_start, true, contributors, median_score, band_pct, NULL::integer, NULL::timestamptz, teams, pool
  FROM team_weeks WHERE org_id = org AND week_start >= p_from
  UNION ALL
  SELECT open_week + days, false, coalesce(contributors, 0), CASE WHEN contributors >= 5 THEN median_score END,
    NULL, coalesce(median_contributors, 0) + 5, CASE WHEN contributors >= 5 THEN median_taken_at END, '[]', NULL
  FROM orgs CROSS JOIN generate_series(0, this_week - open_week, 7) days
  LEFT JOIN open_weeks w ON w.org_id = orgs.id AND w.week_start = open_week + days
  WHERE orgs.id = org AND open_week + days >= p_from;
END
$$;

-- The weekly job.

-- Ends the oldest due week of up to `p_most` organisations, and hands over its figures, which it erases.
-- Moving `open_week` on in the same transaction is what keeps a week from being closed twice.
CREATE FUNCTION take_due_weeks(p_most integer) RETURNS TABLE (
  org_id uuid, week_start date, has_teams boolean, figures smallint[], sealed_teams bytea[],
  teams_of_uncounted smallint[]
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp SET jit = off AS $$
#variable_conflict use_column
DECLARE
  week date;
  due uuid[];
BEGIN
  -- Servers take turns, and each statement below sees what the one before them committed.
  PERFORM pg_advisory_xact_lock(hashtext('take_due_weeks'));
  SELECT min(open_week) INTO week FROM orgs WHERE open_week < oldest_open_week(team_clock());
  WITH moved AS (
    UPDATE orgs SET open_week = week + 7
    WHERE id = ANY (ARRAY(SELECT id FROM orgs WHERE open_week = week ORDER BY id LIMIT p_most FOR NO KEY UPDATE))
    RETURNING id
  )
  SELECT array_agg(id) INTO due FROM moved;

  -- One row for each list, and one for an organisation with none.
  RETURN QUERY
  SELECT o.id, week, o.has_teams, coalesce(l.figures, '{}'), coalesce(l.teams, '{}'), o.uncounted
  FROM (
    SELECT id,
      EXISTS (
        SELECT FROM teams t
        WHERE t.org_id = due.id AND week BETWEEN first_week AND coalesce(last_week, 'infinity')
      ) AS has_teams,
      ARRAY(
        SELECT coalesce(team_id, 0::smallint) FROM uncounted_notes n WHERE n.org_id = due.id AND n.week_start = week
      ) AS uncounted
    FROM unnest(due) AS due (id)
  ) o LEFT JOIN figure_lists l ON l.org_id = o.id AND l.week_start = week;
  DELETE FROM open_weeks WHERE org_id = ANY (due) AND week_start = week;
END
$$;

-- Closed weeks are written only here, and never changed.
CREATE FUNCTION store_closed_weeks(p_weeks json) RETURNS void LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO team_weeks SELECT * FROM json_to_recordset(p_weeks) AS weeks (
    "orgId" uuid, "weekStart" date, contributors integer, "medianScore" smallint, "bandPct" jsonb, teams json, pool json
  )
$$;

CREATE FUNCTION drop_lapsed_members() RETURNS void LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH due AS (UPDATE orgs SET rejoin_deadline = NULL WHERE rejoin_deadline <= team_clock() RETURNING id),
    dropped AS (DELETE FROM members WHERE org_id IN (SELECT id FROM due) AND must_rejoin RETURNING user_id)
  UPDATE users SET membership_lapsed = true WHERE id IN (SELECT user_id FROM dropped)
$$;
