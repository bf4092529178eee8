CREATE TYPE alert_kind AS ENUM ('inactivity', 'sos', 'overdue');
-- A state only advances, in this order. The last two are final.
CREATE TYPE alert_state AS ENUM ('pending', 'sent', 'cancelled', 'resolved');
CREATE TYPE alert_resolution AS ENUM ('ok', 'extended', 'finished', 'contact', 'withdrawn');
CREATE TYPE delivery_kind AS ENUM ('alert', 'invitation', 'day_ended');

CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    trip_id uuid,
    kind alert_kind NOT NULL,
    is_no_contact boolean NOT NULL DEFAULT false,
    state alert_state NOT NULL DEFAULT 'pending',
    alert_pals boolean NOT NULL,
    occurred_at timestamptz NOT NULL,
    -- When a pending alert is raised, or the deadline that an overdue alert reports.
    deadline_at timestamptz NOT NULL,
    raised_at timestamptz,
    resolved_at timestamptz,
    resolution alert_resolution,
    time_zone text,

    -- The server's clock minus the phone's.
    clock_offset_ms bigint NOT NULL DEFAULT 0,
    -- The fix is erased when the alert ends. Its time is by the phone's clock.
    fix_lat double precision,
    fix_lon double precision,
    fix_alt_m double precision,
    fix_accuracy_m double precision,
    fix_time_ms bigint,
    battery_percent double precision
);
CREATE INDEX ON alerts (owner_id, trip_id);
CREATE INDEX ON alerts (state, deadline_at) WHERE state IN ('pending', 'sent');
CREATE UNIQUE INDEX ON alerts (owner_id, trip_id, is_no_contact, deadline_at)
    WHERE kind = 'overdue';

-- Why an overdue alert no longer applies, or null while it does.
CREATE FUNCTION find_overdue_resolution(alert alerts) RETURNS alert_resolution LANGUAGE sql STABLE
RETURN (
    SELECT CASE
        WHEN is_trip_finished(alert.owner_id, alert.trip_id) THEN 'finished'
        WHEN guardians.id IS NULL OR is_trip_deleted(alert.owner_id, alert.trip_id) THEN 'withdrawn'
        WHEN alert.is_no_contact THEN
            CASE WHEN get_last_contact_at(guardians) >= alert.raised_at THEN 'contact' END
        WHEN get_overdue_deadline(guardians.return_at) <> alert.deadline_at THEN 'extended'
    END::alert_resolution
    FROM (SELECT) AS one_row
    LEFT JOIN guardians
        ON guardians.owner_id = alert.owner_id AND guardians.trip_id = alert.trip_id AND is_current
);

-- One row per subject and recipient. An alert's row carries its message, the repeats and the
-- resolved notice in turn, so they cannot overtake each other.
CREATE TABLE deliveries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind delivery_kind NOT NULL,
    alert_id uuid REFERENCES alerts ON DELETE CASCADE,
    day_id uuid REFERENCES days ON DELETE CASCADE,
    guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
    pal_id uuid REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,

    -- The next attempt. A claim clears it, so that a value set during an attempt is kept.
    due_at timestamptz,
    -- Set while a job for this row is queued.
    enqueued_at timestamptz,
    -- Set during an attempt. If it passes, the attempt's process died and the row is due again.
    leased_until timestamptz,

    -- Attempts since the last success.
    failure_count integer NOT NULL DEFAULT 0,
    sent_count integer NOT NULL DEFAULT 0,
    first_sent_at timestamptz,
    seen_at timestamptz,

    CHECK (num_nonnulls(guardian_id, pal_id) = 1),
    CHECK ((kind = 'alert') = (alert_id IS NOT NULL)),
    CHECK ((kind = 'day_ended') = (day_id IS NOT NULL)),
    UNIQUE (alert_id, guardian_id),
    UNIQUE (alert_id, pal_id),
    UNIQUE (day_id, guardian_id)
);
CREATE UNIQUE INDEX ON deliveries (guardian_id) WHERE kind = 'invitation';
CREATE INDEX ON deliveries (guardian_id);
CREATE INDEX ON deliveries (pal_id);
CREATE INDEX ON deliveries (coalesce(leased_until, due_at));
