-- Evaluates the due checks of traveller $1 at time $2, and inserts a pending alert for each missed
-- deadline. The unique index on deadline_at allows one alert per deadline.
WITH due AS (
    SELECT id, trip_id, alert_pals, is_guardian_active(guardians) AS is_active,
           CASE WHEN overdue_check_at <= $2 THEN get_overdue_deadline(return_at) END AS overdue_at,
           get_no_contact_deadline(guardians) AS no_contact_at
    FROM guardians
    WHERE owner_id = $1 AND is_current AND least(overdue_check_at, no_contact_check_at) <= $2
),
rescheduled AS (
    UPDATE guardians SET
        overdue_check_at = CASE WHEN overdue_check_at > $2 THEN overdue_check_at END,
        -- Point uploads move the deadline without touching this row, so a missed one is polled.
        no_contact_check_at = CASE
            WHEN is_active AND no_contact_at > $2 THEN no_contact_at
            WHEN is_active AND no_contact_at <= $2 THEN $2 + interval '12 hours'
        END
    FROM due WHERE guardians.id = due.id
)
INSERT INTO alerts (id, owner_id, trip_id, kind, is_no_contact, alert_pals, occurred_at, deadline_at)
SELECT gen_random_uuid(), $1, trip_id, 'overdue', is_no_contact, alert_pals, deadline_at, deadline_at
FROM due, LATERAL (VALUES (false, overdue_at), (true, no_contact_at))
    AS deadline (is_no_contact, deadline_at)
WHERE is_active AND deadline_at <= $2
ON CONFLICT DO NOTHING
