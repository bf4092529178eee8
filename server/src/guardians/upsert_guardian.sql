-- Makes the contact the trip's current Guardian, and schedules their invitation unless it was sent.
-- A contact who declined this account on any trip starts as declined.
WITH guardian AS (
    INSERT INTO guardians (
        owner_id, trip_id, contact, token, invited_at, answer, is_current, name, return_at,
        time_zone, inactivity_min, no_contact_h, alert_pals, notify_day_end, last_contact_at,
        overdue_check_at, no_contact_check_at
    )
    VALUES (
        $1, $2, $3, $4, $5,
        (SELECT answer FROM guardians
         WHERE owner_id = $1 AND contact = $3 AND answer = 'declined' LIMIT 1),
        true, $6, $7, $8, $9, $10, $11, $12, $13,
        greatest(get_overdue_deadline($7), $14), $13::timestamptz + make_interval(hours => $10)
    )
    ON CONFLICT (owner_id, trip_id, contact) DO UPDATE SET
        is_current = true,
        name = excluded.name,
        return_at = excluded.return_at,
        time_zone = excluded.time_zone,
        inactivity_min = excluded.inactivity_min,
        no_contact_h = excluded.no_contact_h,
        alert_pals = excluded.alert_pals,
        notify_day_end = excluded.notify_day_end,
        last_contact_at = excluded.last_contact_at,
        overdue_check_at = excluded.overdue_check_at,
        no_contact_check_at = excluded.no_contact_check_at
    RETURNING id, invited_at
)
INSERT INTO deliveries (kind, guardian_id, created_at, due_at)
SELECT 'invitation', id, $13, invited_at FROM guardian
ON CONFLICT (guardian_id) WHERE kind = 'invitation' DO UPDATE SET due_at = excluded.due_at
    WHERE deliveries.sent_count = 0 AND deliveries.due_at IS NULL
