-- A page stores its own anonymity, so that switching the account's default off never reveals a name.
UPDATE public_pages SET anonymous = anonymous_default
FROM trips JOIN users ON users.id = owner_id WHERE trips.id = trip_id AND anonymous IS NULL;
ALTER TABLE public_pages ALTER anonymous SET NOT NULL;

-- A page with a newer choice keeps it.
CREATE FUNCTION anonymize_page(page_trip_id uuid, changed_at_ms bigint) RETURNS void LANGUAGE sql
BEGIN ATOMIC
    UPDATE public_pages SET anonymous = true, anonymous_changed_at_ms = changed_at_ms
    WHERE trip_id = page_trip_id AND anonymous_changed_at_ms <= changed_at_ms;
END;

CREATE FUNCTION anonymize_page_of_share() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM anonymize_page(NEW.trip_id, NEW.anonymous_changed_at_ms);
    RETURN NULL;
END
$$;
CREATE TRIGGER anonymize_page AFTER UPDATE OF anonymous ON shares
    FOR EACH ROW WHEN (NEW.anonymous) EXECUTE FUNCTION anonymize_page_of_share();

CREATE FUNCTION anonymize_pages_of_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM anonymize_page(id, NEW.anonymous_default_changed_at_ms) FROM trips WHERE owner_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER anonymize_pages AFTER UPDATE OF anonymous_default ON users
    FOR EACH ROW WHEN (NEW.anonymous_default AND NOT OLD.anonymous_default)
    EXECUTE FUNCTION anonymize_pages_of_account();
