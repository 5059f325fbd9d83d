-- One row for each person. Locking it puts their writes in order, so that a pull by counter
-- cannot miss a slow commit.
CREATE TABLE journals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The highest `seq` given out.
  head bigint NOT NULL DEFAULT 0,
  -- The `database_run()` in which `head` last moved.
  run bigint NOT NULL DEFAULT 0,
  -- Never less than the number of entries. They are only counted when this passes the limit.
  entries_at_most bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);
ALTER TABLE journals ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON journals USING (user_id = current_user_id());

-- Where the journal's head stood at the end of each earlier run. See `pull_entries`.
CREATE TABLE journal_runs (
  user_id uuid NOT NULL REFERENCES journals ON DELETE CASCADE,
  run bigint NOT NULL,
  head bigint NOT NULL,
  PRIMARY KEY (user_id, run)
);
ALTER TABLE journal_runs ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON journal_runs USING (user_id = current_user_id());

-- The rows of all nine synced tables. They share one merge rule and one counter and are only ever
-- read whole, so each is kept as the JSON that the API sends, after the server has validated it.
CREATE TABLE entries (
  user_id uuid NOT NULL REFERENCES journals ON DELETE CASCADE,
  seq bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  table_name text COLLATE "C" NOT NULL,
  -- What the row merges on, such as a check-in's date and kind.
  key text COLLATE "C" NOT NULL,
  body text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, table_name, key)
);
-- The condition is always true. It keeps the index for pulls, which repeat it: while most journals
-- are short the planner would use it for look-ups by key too, and walk a long one for every row.
CREATE INDEX entries_in_order ON entries (user_id, seq) WHERE seq > 0;
ALTER TABLE entries ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON entries USING (user_id = current_user_id());

-- The value of each live Score row. Team figures are computed from this table, so nothing ever
-- needs to read `entries` across people.
CREATE TABLE scores (
  user_id uuid NOT NULL REFERENCES journals ON DELETE CASCADE,
  local_date date NOT NULL,
  value smallint NOT NULL CHECK (value BETWEEN 0 AND 100),
  PRIMARY KEY (user_id, local_date)
);
ALTER TABLE scores ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON scores USING (user_id = current_user_id());
