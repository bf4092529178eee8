use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{PointBatch, TrackPoint};

const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::days(1);

pub(super) struct BatchOutcome {
    pub has_unread_messages: bool,
    pub is_fully_uploaded: bool,
}

/// Returns `None` unless the session is valid and its account owns the day.
/// The points must be in order and unique by sequence.
pub(super) async fn store_batch(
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
        "src/points/store_batch.sql",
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
        latest_fix.map(|fix| fix.time_ms),
        *battery_percent,
        (now + MAX_CLOCK_SKEW).timestamp_millis(),
    )
    .fetch_optional(executor)
    .await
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
