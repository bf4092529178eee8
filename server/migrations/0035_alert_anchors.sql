-- The position around which pals may follow an alert. It is erased when the alert ends.
ALTER TABLE alerts
    ADD COLUMN anchor_lat double precision,
    ADD COLUMN anchor_lon double precision,
    ADD COLUMN anchor_accuracy_m double precision,
    ADD COLUMN anchor_fixed_at timestamptz;
