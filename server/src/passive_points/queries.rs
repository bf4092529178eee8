//! These queries are not scoped to an owner: the caller has checked access to the trip.

use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use crate::points::TrackPoint;

pub(super) struct Vertex {
    pub gap_index: i64,
    pub lat: f64,
    pub lon: f64,
}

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

/// Changes whenever a point is added to the passive lines, or Pro's expiry hides or reveals one.
pub async fn count_entitled_points(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM entitled_passive_points WHERE trip_id = $1"#,
        trip_id
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn list_vertices(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
) -> sqlx::Result<Vec<Vertex>> {
    sqlx::query_file_as!(Vertex, "src/passive_points/list_vertices.sql", trip_id)
        .fetch_all(executor)
        .await
}
