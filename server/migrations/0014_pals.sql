-- The only ids of a traveller that other travellers get. They are random, so nothing links two
-- trips, or the named and the anonymous traveller on one trip.
ALTER TABLE trips
    ADD named_pal_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    ADD anonymous_pal_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

CREATE FUNCTION get_first_name(display_name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN split_part(display_name, ' ', 1);

-- What other travellers see, copied by the triggers below so that the list joins only days.
-- The next upload recreates a deleted presence.
DELETE FROM presences;
ALTER TABLE presences
    ADD is_listed boolean NOT NULL,
    ADD pal_id uuid NOT NULL,
    ADD name text,
    ADD route_id uuid,
    ADD day_number integer NOT NULL;

-- The lock makes a concurrent change to the user either visible here, or wait and find this row.
CREATE FUNCTION describe_presence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT is_visible_to_pals IS TRUE AND suspended_at IS NULL,
           CASE WHEN anonymous_default THEN anonymous_pal_id ELSE named_pal_id END,
           CASE WHEN NOT anonymous_default THEN get_first_name(display_name) END,
           trips.route_id,
           (SELECT count(*) FROM days WHERE trip_id = trips.id AND started_at <= open_day.started_at)
    INTO NEW.is_listed, NEW.pal_id, NEW.name, NEW.route_id, NEW.day_number
    FROM days AS open_day
    JOIN trips ON trips.id = open_day.trip_id
    JOIN users ON users.id = trips.owner_id
    WHERE open_day.id = NEW.day_id
    FOR SHARE OF users;
    RETURN CASE WHEN FOUND THEN NEW END;
END
$$;
CREATE TRIGGER describe_presence BEFORE INSERT OR UPDATE OF day_id ON presences
    FOR EACH ROW EXECUTE FUNCTION describe_presence();

CREATE FUNCTION redescribe_user_presence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE presences SET day_id = day_id WHERE user_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER redescribe_presence
    AFTER UPDATE OF display_name, anonymous_default, is_visible_to_pals, suspended_at ON users
    FOR EACH ROW EXECUTE FUNCTION redescribe_user_presence();

CREATE FUNCTION copy_presence_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE presences SET route_id = NEW.route_id
    WHERE user_id = NEW.owner_id AND pal_id IN (NEW.named_pal_id, NEW.anonymous_pal_id);
    RETURN NULL;
END
$$;
CREATE TRIGGER copy_presence_route AFTER UPDATE OF route_id ON trips
    FOR EACH ROW WHEN (NEW.route_id IS DISTINCT FROM OLD.route_id)
    EXECUTE FUNCTION copy_presence_route();

-- Adds suspension to the earlier definition.
CREATE OR REPLACE FUNCTION current_presences(at_time timestamptz)
RETURNS TABLE (
    user_id uuid, day_id uuid, trip_id uuid, cell geography, lat double precision,
    lon double precision, updated_at timestamptz, display_name text, is_anonymous boolean
) LANGUAGE sql STABLE AS $$
    SELECT users.id, days.id, days.trip_id, presences.cell, days.fix_lat, days.fix_lon,
           days.last_contact_at, users.display_name, users.anonymous_default
    FROM presences
    JOIN days ON days.id = presences.day_id
    JOIN users ON users.id = presences.user_id
    WHERE is_listed AND is_day_current(days.state, days.last_contact_at, days.fix_time_ms, at_time)
$$;

-- The same travellers as others see them, with no exact position. The planner inlines it too.
CREATE FUNCTION current_pals(at_time timestamptz)
RETURNS TABLE (
    user_id uuid, pal_id uuid, name text, cell geography, updated_at timestamptz,
    day_number integer, route_id uuid
) LANGUAGE sql STABLE AS $$
    SELECT user_id, pal_id, name, cell, last_contact_at, day_number, route_id
    FROM presences JOIN days ON days.id = day_id
    WHERE is_listed AND is_day_current(state, last_contact_at, fix_time_ms, at_time)
$$;

-- The accounts that the viewer's list omits. A closure's blocked reporter stays listed until their
-- next day, since vanishing at once would show who reported the closure.
CREATE FUNCTION unlisted_users(viewer_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
    SELECT viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
    UNION ALL
    SELECT blocked_id FROM blocks
    WHERE blocker_id = viewer_id AND (subject_type <> 'closure' OR created_at < (
        SELECT started_at FROM presences JOIN days ON days.id = day_id WHERE user_id = blocked_id
    ))
$$;

-- In both tables a name is null if its owner was anonymous. A row that is not delivered looks the
-- same to its sender and is never shown to its recipient.
CREATE TABLE cheers (
    id uuid PRIMARY KEY,
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    from_name text,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_pal_id uuid NOT NULL,
    is_delivered boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON cheers (from_id, created_at);
CREATE INDEX ON cheers (to_id, created_at);

CREATE TYPE meet_answer AS ENUM ('accepted', 'declined');

CREATE TABLE meet_requests (
    id uuid PRIMARY KEY,
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    from_pal_id uuid NOT NULL,
    from_name text,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_pal_id uuid NOT NULL,
    to_name text,
    message text NOT NULL,
    is_delivered boolean NOT NULL,
    answer meet_answer,
    is_stopped boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- 24 hours after it was created or, once accepted, 24 hours after that.
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON meet_requests (from_id, created_at);
CREATE INDEX ON meet_requests (to_id, created_at);

CREATE TYPE meet_state AS ENUM ('pending', 'accepted', 'declined', 'expired', 'ended');

-- Requests as one party sees them. To the asker, a declined request is an unanswered one.
CREATE FUNCTION viewed_meet_requests(viewer_id uuid, at_time timestamptz)
RETURNS TABLE (
    id uuid, is_incoming boolean, other_id uuid, pal_id uuid, name text, message text,
    state meet_state, created_at timestamptz, expires_at timestamptz
) LANGUAGE sql STABLE AS $$
    SELECT id, to_id = viewer_id,
           CASE WHEN to_id = viewer_id THEN from_id ELSE to_id END,
           CASE WHEN to_id = viewer_id THEN from_pal_id ELSE to_pal_id END,
           CASE WHEN to_id = viewer_id THEN from_name ELSE to_name END,
           message,
           CASE
               WHEN answer = 'declined' AND to_id = viewer_id THEN 'declined'
               WHEN answer = 'accepted' AND (is_stopped OR expires_at <= at_time) THEN 'ended'
               WHEN answer = 'accepted' THEN 'accepted'
               WHEN is_stopped OR expires_at <= at_time THEN 'expired'
               ELSE 'pending'
           END::meet_state,
           created_at, expires_at
    FROM meet_requests
    WHERE from_id = viewer_id OR (to_id = viewer_id AND is_delivered)
$$;
