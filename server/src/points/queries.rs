use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Fix, PointBatch, TrackPoint};

const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::days(1);

pub(super) struct BatchOutcome {
    pub has_unread_messages: bool,
    pub is_fully_uploaded: bool,
    pub is_presence_outdated: bool,
}

/// Returns `None` unless the session is valid, its account owns the day, and every point is above
/// the stored ones. The points must be in order and unique by sequence.
pub(super) async fn append_batch(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
    day_id: Uuid,
    batch: &PointBatch,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<BatchOutcome>> {
    let PointBatch {
        points,
        totals,
        latest_fix,
        battery_percent,
    } = batch;
    sqlx::query_file_as!(
        BatchOutcome,
        "src/points/append_batch.sql",
        session_id,
        day_id,
        now,
        &collect_column(points, |point| point.sequence),
        &collect_column(points, |point| point.segment_index),
        &collect_column(points, |point| point.time_ms),
        &collect_column(points, |point| point.lat),
        &collect_column(points, |point| point.lon),
        &collect_column(points, |point| point.accuracy_m),
        &collect_column(points, |point| point.alt_m) as &[Option<f64>],
        totals.point_count,
        totals.distance_m,
        totals.moving_time_s,
        totals.climb_m,
        totals.max_alt_m,
        latest_fix.map(|fix| fix.lat),
        latest_fix.map(|fix| fix.lon),
        latest_fix.and_then(|fix| fix.alt_m),
        latest_fix.map(|fix| fix.accuracy_m),
        latest_fix.map(Fix::round_time_ms),
        *battery_percent,
        (now + MAX_CLOCK_SKEW).timestamp_millis(),
    )
    .fetch_optional(executor)
    .await
}

/// Inserts those of `points` that are not stored yet, if `owner_id` owns the day.
pub(super) async fn insert_missing_points(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    day_id: Uuid,
    points: &[TrackPoint],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH day AS (SELECT id FROM days WHERE owner_id = $1 AND id = $2 FOR NO KEY UPDATE),
         inserted AS (
             INSERT INTO track_points
                 (day_id, sequence, segment_index, time_ms, lat, lon, accuracy_m, alt_m)
             SELECT * FROM day, unnest($3::int[], $4::int[], $5::float8[], $6::float8[],
                                       $7::float8[], $8::float8[], $9::float8[])
             ON CONFLICT DO NOTHING
             RETURNING sequence
         )
         UPDATE days SET
             stored_point_count = stored_point_count + (SELECT count(*) FROM inserted),
             highest_sequence = greatest(highest_sequence, (SELECT max(sequence) FROM inserted))
         WHERE id = (SELECT id FROM day)",
        owner_id,
        day_id,
        &collect_column(points, |point| point.sequence),
        &collect_column(points, |point| point.segment_index),
        &collect_column(points, |point| point.time_ms),
        &collect_column(points, |point| point.lat),
        &collect_column(points, |point| point.lon),
        &collect_column(points, |point| point.accuracy_m),
        &collect_column(points, |point| point.alt_m) as &[Option<f64>],
    )
    .execute(executor)
    .await?;
    Ok(())
}

fn collect_column<T>(points: &[TrackPoint], get_value: impl Fn(&TrackPoint) -> T) -> Vec<T> {
    points.iter().map(get_value).collect()
}

/// Rejected points count as arrived, or their day would never be fully uploaded.
pub(super) async fn record_rejected_sequences(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    sequences: &[i32],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE days SET rejected_sequences = ARRAY(
             SELECT unnest(rejected_sequences || $2::int[])
             EXCEPT SELECT sequence FROM track_points WHERE day_id = $1
         ) WHERE id = $1",
        day_id,
        sequences,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// The caller has checked access to the day.
pub async fn list_points(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    after_sequence: i32,
    limit: i64,
) -> sqlx::Result<Vec<TrackPoint>> {
    sqlx::query_as!(
        TrackPoint,
        r#"SELECT sequence, segment_index, lat, lon, alt_m, time_ms::float8 AS "time_ms!", accuracy_m
           FROM track_points WHERE day_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3"#,
        day_id,
        after_sequence,
        limit,
    )
    .fetch_all(executor)
    .await
}
