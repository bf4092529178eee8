ALTER TABLE users ADD suspended_at timestamptz;

-- What the user was looking at when they blocked or reported someone.
CREATE TYPE subject_type AS ENUM ('pal', 'cheer', 'meet_request', 'closure');
CREATE TYPE report_reason AS ENUM ('harassment', 'unsafe', 'offensive', 'misleading', 'other');

-- One row per subject, not per person: merging two rows would show that two subjects are one person.
CREATE TABLE blocks (
    id uuid PRIMARY KEY,
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    -- The name that the subject showed, if any.
    name text,
    created_at timestamptz NOT NULL,
    UNIQUE (blocker_id, subject_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    -- Copies, since the reported account can change or delete the originals.
    name text,
    content text,
    reason report_reason NOT NULL,
    note text NOT NULL,
    created_at timestamptz NOT NULL,
    closed_at timestamptz
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (reported_id);

CREATE FUNCTION is_blocked(first_id uuid, second_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM blocks WHERE blocker_id = first_id AND blocked_id = second_id)
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = second_id AND blocked_id = first_id);

CREATE FUNCTION is_suspended(user_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM users WHERE id = user_id AND suspended_at IS NOT NULL);

-- Whether cheers, meet requests, positions and nearby alerts may pass between two accounts.
CREATE FUNCTION may_interact(first_id uuid, second_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN NOT (is_blocked(first_id, second_id) OR is_suspended(first_id) OR is_suspended(second_id));

-- A suspended account still sees closures, since they matter to its safety.
CREATE FUNCTION may_see_closure(viewer_id uuid, reporter_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN viewer_id = reporter_id
    OR NOT (is_blocked(viewer_id, reporter_id) OR is_suspended(reporter_id));
