//! These queries are not scoped to an owner: the caller has checked access to the trip.

use std::collections::HashMap;

use geo::LineString;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use crate::points::TrackPoint;

pub(super) async fn insert_points(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    points: &[TrackPoint],
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"INSERT INTO passive_points (trip_id, time_ms, sequence, lat, lon)
           SELECT $1, round("timeMs"), sequence, lat, lon
           FROM jsonb_to_recordset($2) AS ("timeMs" float8, sequence int, lat float8, lon float8)
           ON CONFLICT DO NOTHING"#,
        trip_id,
        Json(points) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// By trip id. A count changes whenever a point is added to the passive lines, or Pro's expiry hides
/// or reveals one.
pub async fn count_entitled_points(
    executor: impl PgExecutor<'_>,
    trip_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, i64>> {
    let entries = sqlx::query!(
        r#"SELECT id AS "id!",
                  (SELECT count(*) FROM entitled_passive_points WHERE trip_id = id) AS "count!"
           FROM unnest($1::uuid[]) AS id"#,
        trip_ids
    )
    .map(|row| (row.id, row.count))
    .fetch_all(executor)
    .await?;
    Ok(entries.into_iter().collect())
}

pub(super) async fn list_gap_lines(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
) -> sqlx::Result<Vec<LineString>> {
    sqlx::query_file!("src/passive_points/list_gaps.sql", trip_id)
        .map(|row| row.lons.into_iter().zip(row.lats).collect())
        .fetch_all(executor)
        .await
}
