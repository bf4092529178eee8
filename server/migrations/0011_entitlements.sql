CREATE TYPE app_store AS ENUM ('appStore', 'playStore');
CREATE TYPE pro_plan AS ENUM ('monthly', 'yearly');

-- users.pro_expires_at is the latest expires_at of the account's purchases.
CREATE TABLE purchases (
    store app_store NOT NULL,
    -- The App Store's original transaction id, or the Play purchase token. Renewals keep it.
    purchase_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan pro_plan NOT NULL,
    expires_at timestamptz NOT NULL,
    -- Of the newest App Store receipt, so that an older one cannot undo a renewal or a refund.
    period_started_at timestamptz,
    signed_at timestamptz,
    PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON purchases (user_id);

-- The trip that has trip mode without Pro, or null while that allowance is unused. There is no
-- foreign key, since deleting a trip that has points does not return the allowance.
ALTER TABLE users ADD free_trip_id uuid;
