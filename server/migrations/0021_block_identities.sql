-- A block hides the blocker at once. What the blocker sees changes at once only for the pal id that
-- they blocked, or else blocking and unblocking would show which traveller is behind another id.
ALTER TABLE cheers ADD from_pal_id uuid NOT NULL DEFAULT gen_random_uuid();
ALTER TABLE cheers ALTER from_pal_id DROP DEFAULT;

-- The pal id under which the subject was shown. Null for a closure.
ALTER TABLE blocks ADD pal_id uuid;

-- The viewer's blocks that remove a traveller from their list: those of the traveller's current pal
-- id, and those made before the traveller's current day.
CREATE FUNCTION unlisting_blocks(viewer_id uuid)
RETURNS TABLE (block_id uuid, blocked_id uuid, day_id uuid, is_current_pal_id boolean)
LANGUAGE sql STABLE AS $$
    SELECT blocks.id, blocked_id, day_id, blocks.pal_id IS NOT DISTINCT FROM presences.pal_id
    FROM blocks JOIN presences ON user_id = blocked_id JOIN days ON days.id = day_id
    WHERE blocker_id = viewer_id
      AND (blocks.pal_id = presences.pal_id OR blocks.created_at < days.started_at)
$$;

-- Keeps a traveller unlisted for the rest of a day, after their pal id changes or the block is removed.
CREATE TABLE unlisted_days (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    day_id uuid NOT NULL REFERENCES days ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, day_id)
);
CREATE INDEX ON unlisted_days (day_id);

CREATE OR REPLACE FUNCTION unlisted_users(viewer_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
    SELECT viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
    UNION ALL
    SELECT blocked_id FROM unlisting_blocks(viewer_id)
    UNION ALL
    SELECT user_id FROM unlisted_days JOIN presences USING (day_id) WHERE blocker_id = viewer_id
$$;

-- A day added from a GPX recording can predate its trip.
CREATE FUNCTION get_trip_start(trip_id uuid, created_start timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE
RETURN least(created_start, (SELECT min(started_at) FROM days WHERE days.trip_id = get_trip_start.trip_id));
