-- When an open day stops being current: 2 hours after its last upload or newest fix, whichever is older.
CREATE FUNCTION get_presence_end(last_contact_at timestamptz, fix_time_ms bigint) RETURNS timestamptz
LANGUAGE sql STABLE
RETURN least(last_contact_at, to_timestamp(coalesce(fix_time_ms, 0) / 1000)) + interval '2 hours';

CREATE OR REPLACE FUNCTION is_day_current(
    state day_state, last_contact_at timestamptz, fix_time_ms bigint, at_time timestamptz
) RETURNS boolean LANGUAGE sql STABLE
RETURN state <> 'ended' AND get_presence_end(last_contact_at, fix_time_ms) > at_time;

-- Copied from the day by each upload, so that the pals list joins no other table. Neither column is
-- indexed, and the fill factor keeps those updates heap-only.
ALTER TABLE presences ADD seen_at timestamptz, ADD expires_at timestamptz, SET (fillfactor = 70);
DELETE FROM presences USING days WHERE days.id = day_id AND state = 'ended';
UPDATE presences SET seen_at = last_contact_at, expires_at = get_presence_end(last_contact_at, fix_time_ms)
FROM days WHERE days.id = day_id;
ALTER TABLE presences ALTER seen_at SET NOT NULL, ALTER expires_at SET NOT NULL;

CREATE FUNCTION copy_presence_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT last_contact_at, get_presence_end(last_contact_at, fix_time_ms)
    INTO NEW.seen_at, NEW.expires_at FROM days WHERE id = NEW.day_id;
    RETURN CASE WHEN FOUND THEN NEW END;
END
$$;
CREATE TRIGGER copy_presence_times BEFORE INSERT OR UPDATE OF day_id ON presences
    FOR EACH ROW EXECUTE FUNCTION copy_presence_times();

-- A writer of presences locks the day, so that it either sees the end or commits before this runs.
CREATE FUNCTION delete_day_presence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM presences WHERE day_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER delete_presence AFTER UPDATE OF state ON days
    FOR EACH ROW WHEN (NEW.state = 'ended') EXECUTE FUNCTION delete_day_presence();

CREATE OR REPLACE FUNCTION current_pals(at_time timestamptz)
RETURNS TABLE (
    user_id uuid, pal_id uuid, name text, cell geography, updated_at timestamptz,
    day_number integer, route_id uuid
) LANGUAGE sql STABLE AS $$
    SELECT user_id, pal_id, name, cell, seen_at, day_number, route_id
    FROM presences WHERE is_listed AND expires_at > at_time
$$;

DROP FUNCTION is_presence_outdated;
