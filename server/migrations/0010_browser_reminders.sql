-- A browser that rings its owner's reminders. It goes with its session, and so with a sign-out,
-- a deleted account and a restore.
CREATE TABLE push_subscriptions (
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  -- The push address and its keys, and the times to come, each sealed with the server's secret.
  address bytea NOT NULL,
  times bytea NOT NULL,
  -- Tells a browser that has signed in again from another browser.
  address_digest bytea NOT NULL,
  next_at timestamptz,
  -- Set while the ring of `next_at` waits for a push service that asked for a pause.
  retry_at timestamptz,
  PRIMARY KEY (user_id, session_id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_subscriptions (next_at);
ALTER TABLE push_subscriptions ENABLE ROW LEVEL SECURITY;
CREATE POLICY own ON push_subscriptions USING (user_id = current_user_id());
CREATE POLICY ringing ON push_subscriptions USING (current_setting('app.ringing', true) = 'on');

-- Replaces a person's ring times if new ones are given, and returns the present ones. For a person
-- with no subscription it keeps nothing and returns null.
CREATE FUNCTION exchange_ring_times(p_user uuid, p_times bytea, p_first timestamptz) RETURNS bytea
LANGUAGE plpgsql AS $$
BEGIN
  IF p_times IS NOT NULL THEN
    -- A time that came a moment ago is in no new list, and has yet to ring.
    UPDATE push_subscriptions SET times = p_times, retry_at = NULL,
      next_at = CASE WHEN next_at BETWEEN now() - interval '1 minute' AND now() THEN next_at ELSE p_first END
    WHERE user_id = p_user;
  END IF;
  RETURN (SELECT times FROM push_subscriptions WHERE user_id = p_user LIMIT 1);
END
$$;
