-- $2 is the target state. An alert that ends loses its position, and its deliveries become due, so
-- that they carry the resolved notice.
WITH advanced AS (
    UPDATE alerts SET
        state = CASE WHEN state = 'sent' THEN 'resolved' ELSE $2::alert_state END,
        raised_at = coalesce(raised_at, CASE WHEN $2 <> 'cancelled' THEN $4::timestamptz END),
        resolved_at = CASE WHEN $2 <> 'sent' THEN $4 END,
        resolution = CASE WHEN $2 <> 'sent' THEN $3::alert_resolution END,
        fix_lat = CASE WHEN $2 = 'sent' THEN fix_lat END,
        fix_lon = CASE WHEN $2 = 'sent' THEN fix_lon END,
        fix_alt_m = CASE WHEN $2 = 'sent' THEN fix_alt_m END,
        anchor_lat = NULL,
        anchor_lon = NULL
    WHERE id = $1 AND state IN ('pending', 'sent') AND state < $2
    RETURNING id, state
)
UPDATE deliveries SET due_at = $4
WHERE alert_id = (SELECT id FROM advanced WHERE state = 'resolved')
