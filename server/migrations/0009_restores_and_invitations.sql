-- Opens nothing on a connection that row-level security does not bind. Only a pooler that swaps
-- connections between transactions can bring that about.
CREATE OR REPLACE FUNCTION act_as(p_user uuid) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  IF NOT row_security_active('users'::regclass) THEN
    RAISE 'row-level security is off: a pooler must keep one connection for a whole session' USING ERRCODE = '08004';
  END IF;
  RETURN set_config('app.user_id', p_user::text, true);
END
$$;

-- A digest of the account and the network address from which the session was last used.
ALTER TABLE sessions ADD place bytea;

-- One row. The sign-up invitation is derived from it and the server's secret.
CREATE TABLE invitation (seed uuid NOT NULL);
INSERT INTO invitation VALUES (gen_random_uuid());

-- Being a member, being an admin and being counted each have an id, which is revoked when that
-- ends. The server keeps revoked ids outside the database, and so can end them again after a restore.
ALTER TABLE members
  ADD member_grant uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD admin_grant uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD counted_grant uuid NOT NULL DEFAULT gen_random_uuid();
-- A backup from before this migration gets the same ids again.
UPDATE members SET
  member_grant = md5(concat('member', user_id, extract(epoch FROM joined_at)))::uuid,
  admin_grant = md5(concat('admin', user_id, extract(epoch FROM joined_at)))::uuid,
  counted_grant = md5(concat('counted', user_id, extract(epoch FROM joined_at)))::uuid;

-- Those that the server has yet to copy out.
CREATE TABLE revoked_grants (id uuid NOT NULL);

CREATE FUNCTION revoke_grants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    INSERT INTO revoked_grants VALUES (OLD.member_grant);
    RETURN OLD;
  END IF;
  IF OLD.is_admin AND NOT NEW.is_admin THEN
    INSERT INTO revoked_grants VALUES (OLD.admin_grant);
    NEW.admin_grant := gen_random_uuid();
  END IF;
  IF NEW.paused AND NOT OLD.paused THEN
    INSERT INTO revoked_grants VALUES (OLD.counted_grant);
    NEW.counted_grant := gen_random_uuid();
  END IF;
  RETURN NEW;
END
$$;
CREATE TRIGGER revokes BEFORE DELETE OR UPDATE OF is_admin, paused ON members
FOR EACH ROW EXECUTE FUNCTION revoke_grants();

-- Ends whatever a backup has brought back, given the revoked ids and a new invite code for each
-- organisation. It has its caller's rights, so only the tables' owner can use it.
--
-- An organisation whose present admins were all appointed since the backup would be left with none,
-- and would end. Its earlier admins stay, paused if they had left. Returns the names of those.
CREATE FUNCTION undo_restored_access(p_revoked uuid[], p_orgs uuid[], p_codes text[]) RETURNS text[]
LANGUAGE plpgsql AS $$
DECLARE
  stranded uuid[];
BEGIN
  DELETE FROM sessions;
  DELETE FROM password_resets;
  DELETE FROM signup_codes;
  UPDATE invitation SET seed = gen_random_uuid();
  UPDATE orgs SET invite_code = code, admin_code_digest = NULL, admin_code_sealed = NULL, admin_code_expires_at = NULL
  FROM unnest(p_orgs, p_codes) AS fresh (org_id, code) WHERE id = fresh.org_id;

  stranded := ARRAY(
    SELECT org_id FROM members
    LEFT JOIN unnest(p_revoked) gone ON gone = member_grant
    LEFT JOIN unnest(p_revoked) demoted ON demoted = admin_grant
    GROUP BY org_id
    HAVING bool_or(gone IS NULL) AND NOT bool_or(is_admin AND gone IS NULL AND demoted IS NULL)
  );
  DELETE FROM members USING unnest(p_revoked) revoked
  WHERE member_grant = revoked AND NOT (is_admin AND org_id = ANY (stranded));
  UPDATE members SET is_admin = false FROM unnest(p_revoked) revoked
  WHERE admin_grant = revoked AND org_id <> ALL (stranded);
  UPDATE members SET paused = true FROM unnest(p_revoked) revoked WHERE counted_grant = revoked AND NOT paused;
  UPDATE members SET paused = true FROM unnest(p_revoked) revoked WHERE member_grant = revoked AND NOT paused;
  -- Nothing can find a leaver's figure, so a week that holds one starts again. The other members'
  -- devices see that they are no longer counted, and send theirs afresh.
  DELETE FROM open_weeks w
  WHERE EXISTS (SELECT FROM uncounted_notes n WHERE (n.org_id, n.week_start) = (w.org_id, w.week_start));
  RETURN ARRAY(SELECT name FROM orgs WHERE id = ANY (stranded));
END
$$;
