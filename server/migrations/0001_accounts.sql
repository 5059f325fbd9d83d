-- Requests run as `pg_database_owner`, which owns no table, so row-level security binds them.
-- A transaction sees one person's rows: those of the id that `act_as` has set.

CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE AS $$
  -- Once a transaction that set it has ended, the setting reads '' instead of NULL.
  SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;

CREATE FUNCTION act_as(p_user uuid) RETURNS text LANGUAGE sql AS $$
  SELECT set_config('app.user_id', p_user::text, true)
$$;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON users USING (id = current_user_id());
CREATE POLICY signing_in ON users FOR SELECT USING (email = current_setting('app.email', true));

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  -- SHA-256 of the random secret inside the session's refresh tokens.
  secret_hash bytea NOT NULL,
  -- How many times the refresh token has rotated.
  generation bigint NOT NULL DEFAULT 0,
  refreshed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON sessions USING (user_id = current_user_id());

CREATE TABLE password_resets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  secret_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, secret_hash)
);
ALTER TABLE password_resets ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON password_resets USING (user_id = current_user_id());

-- The three tables below hold digests only: no address, code or account id can be read from them.

CREATE TABLE signup_codes (
  digest bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  digest bytea PRIMARY KEY,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Lets every server tell a deleted account from a missing one, whichever server deleted it.
CREATE TABLE deletion_marks (
  digest bytea PRIMARY KEY
);

CREATE FUNCTION deletion_mark(p_user uuid) RETURNS bytea LANGUAGE sql IMMUTABLE AS $$
  SELECT sha256(uuid_send(p_user))
$$;

-- Opens a person's rows to this transaction, provided that their session still stands.
-- The server turns the two error codes into its two kinds of 401.
CREATE FUNCTION enter_session(p_user uuid, p_session uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM act_as(p_user);
  IF EXISTS (SELECT FROM sessions WHERE user_id = p_user AND id = p_session) THEN
    RETURN;
  END IF;
  IF EXISTS (SELECT FROM deletion_marks WHERE digest = deletion_mark(p_user)) THEN
    RAISE 'account deleted' USING ERRCODE = 'BA002';
  END IF;
  RAISE 'session ended' USING ERRCODE = 'BA001';
END
$$;

CREATE FUNCTION user_by_email(p_email text) RETURNS SETOF users LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('app.email', p_email, true);
  RETURN QUERY SELECT * FROM users WHERE email = p_email;
END
$$;

CREATE FUNCTION existing_users(p_ids uuid[]) RETURNS SETOF uuid LANGUAGE plpgsql AS $$
DECLARE
  candidate uuid;
BEGIN
  FOREACH candidate IN ARRAY p_ids LOOP
    PERFORM act_as(candidate);
    RETURN QUERY SELECT id FROM users WHERE id = candidate;
  END LOOP;
END
$$;
