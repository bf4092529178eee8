use std::collections::HashSet;

use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::TrackPoint;
use super::upload::{PointUpload, UploadOutcome};
use crate::coalescer::Outputs;

/// The statement lists the uploads that have no outcome. `is_deduplicated` says that the caller has
/// locked their days and removed the points that are already stored.
pub(super) async fn append_uploads(
    executor: impl PgExecutor<'_>,
    uploads: &[PointUpload],
    is_deduplicated: bool,
) -> sqlx::Result<Outputs<UploadOutcome>> {
    let outcomes = sqlx::query_file!(
        "src/points/append_uploads.sql",
        uploads as _,
        is_deduplicated
    )
    .map(|row| {
        let outcome = UploadOutcome {
            has_unread_messages: row.has_unread_messages,
            is_fully_uploaded: row.is_fully_uploaded,
            is_presence_outdated: row.is_presence_outdated,
        };
        (row.position, outcome)
    })
    .fetch_all(executor)
    .await?;
    Ok(outcomes.into_iter().collect())
}

/// Returns the day's highest sequence, or `None` unless `owner_id` owns the day.
pub(super) async fn lock_day(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    day_id: Uuid,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "SELECT highest_sequence FROM days WHERE owner_id = $1 AND id = $2 FOR NO KEY UPDATE",
        owner_id,
        day_id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn find_stored_sequences(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    sequences: &[i32],
) -> sqlx::Result<HashSet<i32>> {
    let stored_sequences = sqlx::query_scalar!(
        "SELECT sequence FROM track_points WHERE day_id = $1 AND sequence = ANY($2)",
        day_id,
        sequences,
    )
    .fetch_all(executor)
    .await?;
    Ok(stored_sequences.into_iter().collect())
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
