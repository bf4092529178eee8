-- $2 is the time of the change. A null switch is left alone, and so is one with a newer change.
UPDATE public_pages SET
    is_enabled = CASE WHEN $2 >= is_enabled_changed_at_ms THEN coalesce($3, is_enabled) ELSE is_enabled END,
    is_enabled_changed_at_ms = greatest(is_enabled_changed_at_ms, CASE WHEN $3 IS NOT NULL THEN $2 END),
    has_zones = CASE WHEN $2 >= has_zones_changed_at_ms THEN coalesce($4, has_zones) ELSE has_zones END,
    has_zones_changed_at_ms = greatest(has_zones_changed_at_ms, CASE WHEN $4 IS NOT NULL THEN $2 END),
    anonymous = CASE WHEN $2 >= anonymous_changed_at_ms THEN coalesce($5, anonymous) ELSE anonymous END,
    anonymous_changed_at_ms = greatest(anonymous_changed_at_ms, CASE WHEN $5 IS NOT NULL THEN $2 END),
    slug = CASE WHEN slug = $6 THEN $7 ELSE slug END
WHERE trip_id = $1
