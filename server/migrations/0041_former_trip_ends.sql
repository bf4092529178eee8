-- Where a trip was finished may be a home, so it keeps its privacy zone if the trip is reopened.
-- Null unless the trip was finished after this day, and then reopened.
ALTER TABLE days ADD trip_ended_at timestamptz;

CREATE FUNCTION mark_former_trip_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE days SET trip_ended_at = OLD.ended_at WHERE id = (
        SELECT id FROM days
        WHERE trip_id = NEW.id AND started_at <= OLD.ended_at AND stored_point_count > 1
        ORDER BY started_at DESC, id DESC LIMIT 1
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER mark_former_trip_end AFTER UPDATE OF state ON trips
    FOR EACH ROW WHEN (OLD.state = 'finished' AND NEW.state = 'active')
    EXECUTE FUNCTION mark_former_trip_end();
