//! These queries are not scoped to an owner: the caller has checked access to the trip or day.

use std::collections::HashMap;

use sqlx::PgExecutor;
use uuid::Uuid;

use super::{DayGeometry, Resolution};
use crate::points::TrackPoint;

pub async fn list_stale_day_ids(
    executor: impl PgExecutor<'_>,
    trip_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM days WHERE trip_id = ANY($1) AND geometry_point_count < stored_point_count",
        trip_ids
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn is_day_stale(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM days WHERE id = $1 AND geometry_point_count < stored_point_count",
        day_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.is_some())
}

/// Returns false if the day was deleted, or refreshed from at least as many points, meanwhile.
pub(super) async fn mark_day_refreshed(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    point_count: i32,
    highest_sequence: i32,
    start_place: Option<String>,
    end_place: Option<String>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE days
         SET geometry_point_count = $2, gazetteer_start_place = $3, gazetteer_end_place = $4,
             geometry_highest_sequence = $5
         WHERE id = $1 AND geometry_point_count < $2",
        day_id,
        point_count,
        start_place,
        end_place,
        highest_sequence,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub(super) async fn upsert_geometry(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    resolution: Resolution,
    geometry: &DayGeometry,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO day_geometries (day_id, resolution, lines, profile_distances_m, profile_altitudes_m)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (day_id, resolution) DO UPDATE
         SET lines = $3, profile_distances_m = $4, profile_altitudes_m = $5",
        day_id,
        resolution as Resolution,
        &geometry.lines,
        &geometry.profile.distances_m,
        &geometry.profile.altitudes_m,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the stored geometries by day id. A day without points has none.
pub async fn find_geometries(
    executor: impl PgExecutor<'_>,
    day_ids: &[Uuid],
    resolution: Resolution,
) -> sqlx::Result<HashMap<Uuid, DayGeometry>> {
    let entries = sqlx::query!(
        "SELECT day_id, lines, profile_distances_m, profile_altitudes_m
         FROM day_geometries WHERE day_id = ANY($1) AND resolution = $2",
        day_ids,
        resolution as Resolution,
    )
    .map(|row| {
        let geometry =
            DayGeometry::new(row.lines, row.profile_distances_m, row.profile_altitudes_m);
        (row.day_id, geometry)
    })
    .fetch_all(executor)
    .await?;
    Ok(entries.into_iter().collect())
}

/// Returns an open day's finest stored geometry, with the last point that it covers and all later
/// ones. Returns `None` if there are over `max_new_count` of those, or a new point filled a gap.
pub(super) async fn find_extensible_geometry(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    max_new_count: i32,
) -> sqlx::Result<Option<(DayGeometry, Vec<TrackPoint>)>> {
    let row = sqlx::query!(
        r#"SELECT lines, profile_distances_m, profile_altitudes_m,
                  stored_point_count - geometry_point_count AS "new_count!",
                  ARRAY(
                      SELECT (sequence, segment_index, lat, lon, alt_m, time_ms, accuracy_m)::track_point
                      FROM track_points
                      WHERE day_id = $1 AND sequence >= geometry_highest_sequence ORDER BY sequence
                  ) AS "points!: Vec<TrackPoint>"
           FROM days JOIN day_geometries ON day_id = id
           WHERE id = $1 AND resolution = 'fine' AND state <> 'ended'
             AND stored_point_count - geometry_point_count <= $2"#,
        day_id,
        max_new_count,
    )
    .fetch_optional(executor)
    .await?;
    let row = row.filter(|row| usize::try_from(row.new_count + 1) == Ok(row.points.len()));
    Ok(row.map(|row| {
        let geometry =
            DayGeometry::new(row.lines, row.profile_distances_m, row.profile_altitudes_m);
        (geometry, row.points)
    }))
}

/// Returns the lines of all of each trip's days, in order. A trip without points has no entry.
pub(super) async fn list_trip_lines(
    executor: impl PgExecutor<'_>,
    trip_ids: &[Uuid],
    resolution: Resolution,
) -> sqlx::Result<Vec<(Uuid, Vec<String>)>> {
    sqlx::query!(
        r#"SELECT trip_id, array_agg(line ORDER BY started_at, id, index) AS "lines!"
           FROM days JOIN day_geometries ON day_id = days.id,
                unnest(lines) WITH ORDINALITY AS segments (line, index)
           WHERE trip_id = ANY($1) AND resolution = $2 GROUP BY trip_id"#,
        trip_ids,
        resolution as Resolution,
    )
    .map(|row| (row.trip_id, row.lines))
    .fetch_all(executor)
    .await
}
