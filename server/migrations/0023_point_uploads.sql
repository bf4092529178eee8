-- The parameters of points/append_uploads.sql, which takes several requests' batches at once.
CREATE TYPE track_point AS (
    sequence integer,
    segment_index integer,
    lat double precision,
    lon double precision,
    alt_m double precision,
    time_ms double precision,
    accuracy_m double precision
);

CREATE TYPE point_upload AS (
    session_id uuid,
    day_id uuid,
    received_at timestamptz,
    horizon_ms bigint,
    points track_point[],
    point_count integer,
    distance_m double precision,
    moving_time_s double precision,
    climb_m double precision,
    max_alt_m double precision,
    lat double precision,
    lon double precision,
    alt_m double precision,
    accuracy_m double precision,
    time_ms bigint,
    battery_percent double precision
);
