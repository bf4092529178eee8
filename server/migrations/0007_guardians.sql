CREATE TYPE guardian_answer AS ENUM ('accepted', 'declined');

-- One row per contact ever named for a trip, so that a replaced Guardian keeps their link and
-- still hears that an alert is over. trip_id has no foreign key here or in the tables below,
-- because an alert can bring its Guardian before the trip arrives.
CREATE TABLE guardians (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL,
    contact text NOT NULL,
    token text NOT NULL UNIQUE,
    -- In the future while a rate limit delays the invitation.
    invited_at timestamptz NOT NULL,
    answer guardian_answer,
    is_current boolean NOT NULL,

    name text NOT NULL,
    return_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    inactivity_min integer NOT NULL,
    no_contact_h integer,
    alert_pals boolean NOT NULL,
    notify_day_end boolean NOT NULL,

    -- Contact other than uploads. See get_last_contact_at.
    last_contact_at timestamptz NOT NULL,
    -- When each deadline is next evaluated, or null if it need not be.
    overdue_check_at timestamptz,
    no_contact_check_at timestamptz,

    UNIQUE (owner_id, trip_id, contact)
);
CREATE UNIQUE INDEX ON guardians (owner_id, trip_id) WHERE is_current;
CREATE INDEX ON guardians (contact, invited_at);
CREATE INDEX ON guardians (least(overdue_check_at, no_contact_check_at)) WHERE is_current;

-- The newest save or removal of each trip's Guardian.
CREATE TABLE guardian_changes (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid NOT NULL,
    changed_at_ms bigint NOT NULL,
    PRIMARY KEY (owner_id, trip_id)
);

CREATE FUNCTION is_trip_deleted(owner_id uuid, trip_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (
    SELECT FROM tombstones WHERE kind = 'trip' AND id = $2 AND tombstones.owner_id = $1
);

CREATE FUNCTION is_trip_finished(owner_id uuid, trip_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM trips WHERE id = $2 AND trips.owner_id = $1 AND state = 'finished');

-- Whether the Guardian's deadlines apply. They do for a trip that has not arrived yet.
CREATE FUNCTION is_guardian_active(guardian guardians) RETURNS boolean LANGUAGE sql STABLE
RETURN guardian.is_current
    AND NOT is_trip_finished(guardian.owner_id, guardian.trip_id)
    AND NOT is_trip_deleted(guardian.owner_id, guardian.trip_id);

CREATE FUNCTION get_last_contact_at(guardian guardians) RETURNS timestamptz LANGUAGE sql STABLE
RETURN greatest(guardian.last_contact_at, (
    SELECT max(last_contact_at) FROM days
    WHERE trip_id = guardian.trip_id AND owner_id = guardian.owner_id
));

CREATE FUNCTION get_no_contact_deadline(guardian guardians) RETURNS timestamptz LANGUAGE sql STABLE
RETURN get_last_contact_at(guardian) + make_interval(hours => guardian.no_contact_h);

CREATE FUNCTION get_overdue_deadline(return_at timestamptz) RETURNS timestamptz LANGUAGE sql STABLE
RETURN return_at + interval '30 minutes';
