-- Splits `entries` into 64 partitions by person. Stop the servers, then run it as the database's
-- owner. It copies the table, so it needs as much free disk again.
BEGIN;

CREATE TABLE entries_partitioned (LIKE entries) PARTITION BY HASH (user_id);
DO $$
BEGIN
  FOR part IN 0..63 LOOP
    EXECUTE format(
      'CREATE TABLE entries_%s PARTITION OF entries_partitioned FOR VALUES WITH (MODULUS 64, REMAINDER %s)',
      part, part
    );
    -- With no policy of its own, a partition can be read only through its parent.
    EXECUTE format('ALTER TABLE entries_%s ENABLE ROW LEVEL SECURITY', part);
  END LOOP;
END
$$;
INSERT INTO entries_partitioned TABLE entries;
DROP TABLE entries;
ALTER TABLE entries_partitioned RENAME TO entries;

ALTER TABLE entries
  ADD PRIMARY KEY (user_id, table_name, key),
  ADD FOREIGN KEY (user_id) REFERENCES journals ON DELETE CASCADE,
  ENABLE ROW LEVEL SECURITY;
CREATE INDEX entries_in_order ON entries (user_id, seq) WHERE seq > 0;
CREATE POLICY own ON entries USING (user_id = current_user_id());
ANALYZE entries;

COMMIT;
