-- Set when a person's organisation ends, until they have been told. It does not say which one.
ALTER TABLE users ADD COLUMN org_ended boolean NOT NULL DEFAULT false;

-- Runs before the memberships go, and after the row's lock has let in anyone who was joining.
CREATE FUNCTION before_org_ends() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET org_ended = true WHERE id IN (SELECT user_id FROM members WHERE org_id = OLD.id);
  RETURN OLD;
END
$$;
CREATE TRIGGER org_ends BEFORE DELETE ON orgs FOR EACH ROW EXECUTE FUNCTION before_org_ends();
