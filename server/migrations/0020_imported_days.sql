-- A past day added from a file says nothing about where the traveller or the recording phone is.
-- PostgreSQL refuses ADD with a default, because is_fully_uploaded uses the table's row type.
ALTER TABLE days ADD is_imported boolean;
UPDATE days SET is_imported = false;
ALTER TABLE days ALTER is_imported SET DEFAULT false, ALTER is_imported SET NOT NULL;

CREATE OR REPLACE FUNCTION get_last_contact_at(guardian guardians) RETURNS timestamptz
LANGUAGE sql STABLE
RETURN greatest(guardian.last_contact_at, (
    SELECT max(last_contact_at) FROM days
    WHERE trip_id = guardian.trip_id AND owner_id = guardian.owner_id AND NOT is_imported
));
