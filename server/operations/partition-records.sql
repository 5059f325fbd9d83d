-- Splits `records` into 64 partitions by person. Stop the servers, then run it as the database's
-- owner. It copies the table, so it needs as much free disk again.
BEGIN;

CREATE TABLE records_partitioned (LIKE records INCLUDING STORAGE) PARTITION BY HASH (user_id);
DO $$
BEGIN
  FOR part IN 0..63 LOOP
    EXECUTE format(
      'CREATE TABLE records_%s PARTITION OF records_partitioned FOR VALUES WITH (MODULUS 64, REMAINDER %s)',
      part, part
    );
    -- With no policy of its own, a partition can be read only through its parent.
    EXECUTE format('ALTER TABLE records_%s ENABLE ROW LEVEL SECURITY', part);
  END LOOP;
END
$$;
INSERT INTO records_partitioned TABLE records;
DROP TABLE records;
ALTER TABLE records_partitioned RENAME TO records;

ALTER TABLE records
  ADD PRIMARY KEY (user_id, journal_id, key),
  ADD FOREIGN KEY (user_id, journal_id) REFERENCES journals ON DELETE CASCADE,
  ENABLE ROW LEVEL SECURITY;
CREATE INDEX records_in_order ON records (user_id, journal_id, version) WHERE version > 0;
CREATE POLICY own ON records USING (user_id = current_user_id());
ANALYZE records;

COMMIT;
