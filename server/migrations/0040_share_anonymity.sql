-- Switching the account's default on hides the name on its live links too. A link with a newer
-- choice keeps it.
CREATE FUNCTION anonymize_shares_of_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE shares SET
        anonymous = true,
        anonymous_changed_at_ms = NEW.anonymous_default_changed_at_ms,
        revision = revision + 1
    WHERE trip_id IN (SELECT id FROM trips WHERE owner_id = NEW.id)
        AND anonymous_changed_at_ms <= NEW.anonymous_default_changed_at_ms;
    RETURN NULL;
END
$$;
CREATE TRIGGER anonymize_shares AFTER UPDATE OF anonymous_default ON users
    FOR EACH ROW WHEN (NEW.anonymous_default AND NOT OLD.anonymous_default)
    EXECUTE FUNCTION anonymize_shares_of_account();
