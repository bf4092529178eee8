-- Only a block made from a closure hides closures from the blocker. If a block of a pal did, the
-- closures that disappeared would show where that pal has been.
CREATE OR REPLACE FUNCTION may_see_closure(viewer_id uuid, reporter_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN viewer_id = reporter_id OR NOT (
    is_suspended(reporter_id)
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = reporter_id AND blocked_id = viewer_id)
    OR EXISTS (
        SELECT FROM blocks
        WHERE blocker_id = viewer_id AND blocked_id = reporter_id AND subject_type = 'closure'
    )
);
