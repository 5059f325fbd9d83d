-- Requests see their own membership and organisation. The SECURITY DEFINER functions here and in
-- the next migration see past that, and none of them returns anything about a person.

-- Every rule about team weeks reads the time here, so that a test can set it in its own database.
CREATE FUNCTION team_clock() RETURNS timestamptz LANGUAGE sql STABLE AS $$ SELECT now() $$;

-- The Monday of an instant's UTC date.
CREATE FUNCTION week_of(p_time timestamptz) RETURNS date LANGUAGE sql IMMUTABLE AS $$
  SELECT date_trunc('week', p_time AT TIME ZONE 'UTC')::date
$$;

-- A week closes on the next Monday at 16:00 UTC, when Sunday has ended everywhere.
CREATE FUNCTION closing_time(p_week date) RETURNS timestamptz LANGUAGE sql IMMUTABLE AS $$
  SELECT (p_week + 7 + time '16:00') AT TIME ZONE 'UTC'
$$;

CREATE FUNCTION oldest_open_week(p_time timestamptz) RETURNS date LANGUAGE sql IMMUTABLE AS $$
  SELECT week_of(p_time) - CASE WHEN p_time < closing_time(week_of(p_time) - 7) THEN 7 ELSE 0 END
$$;

CREATE TABLE orgs (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  invite_code text NOT NULL UNIQUE,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  -- The oldest week that the weekly job has yet to close.
  open_week date NOT NULL DEFAULT oldest_open_week(team_clock()),
  admin_code_digest bytea UNIQUE,
  -- Null once the code has been used or withdrawn.
  admin_code_expires_at timestamptz
);
CREATE INDEX orgs_by_creator ON orgs (created_by);
CREATE INDEX orgs_by_open_week ON orgs (open_week);

CREATE TABLE members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  is_admin boolean NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT team_clock()
);
CREATE INDEX members_by_org ON members (org_id);
ALTER TABLE members ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON members USING (user_id = current_user_id());

CREATE FUNCTION own_org_id() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT org_id FROM members WHERE user_id = current_user_id()
$$;

ALTER TABLE orgs ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON orgs USING (id = (SELECT own_org_id()));
CREATE POLICY founding ON orgs FOR INSERT WITH CHECK (created_by = current_user_id());

CREATE FUNCTION own_head_count(OUT members integer, OUT admins integer) LANGUAGE sql STABLE
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT count(*), count(*) FILTER (WHERE is_admin) FROM members WHERE org_id = (SELECT own_org_id())
$$;

-- What a code opens. The lock keeps the organisation from ending while the caller joins it.
CREATE FUNCTION org_by_code(p_code text, p_digest bytea)
RETURNS TABLE (id uuid, name text, is_admin boolean) LANGUAGE sql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, name, invite_code <> p_code FROM orgs
  WHERE invite_code = p_code OR (admin_code_digest = p_digest AND admin_code_expires_at > team_clock())
  FOR KEY SHARE
$$;

-- A trigger, because an admin also goes when their account is deleted.
CREATE FUNCTION after_admin_leaves() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Whoever leaves may have kept an unused admin code. The row's lock also puts two admins who
  -- leave at once in order, so that the second sees that they are the last.
  UPDATE orgs SET admin_code_expires_at = NULL WHERE id = OLD.org_id;
  IF NOT EXISTS (SELECT FROM members WHERE org_id = OLD.org_id AND is_admin) THEN
    DELETE FROM orgs WHERE id = OLD.org_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER admin_leaves AFTER DELETE ON members
FOR EACH ROW WHEN (OLD.is_admin) EXECUTE FUNCTION after_admin_leaves();
