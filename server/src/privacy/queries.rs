//! These queries are not scoped to an owner: the caller has checked access to the trip.

use std::collections::HashMap;

use geo::Coord;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use crate::geometry::{DayGeometry, Resolution};

pub struct TripPrivacy {
    pub is_active: bool,
    pub has_zones: bool,
    pub privacy_seed: Uuid,
}

pub async fn find_trip_privacy(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<Option<TripPrivacy>> {
    sqlx::query_as!(
        TripPrivacy,
        r#"SELECT state = 'active' AS "is_active!", coalesce(has_zones, true) AS "has_zones!",
                  privacy_seed
           FROM trips JOIN users ON users.id = owner_id LEFT JOIN public_pages ON trip_id = trips.id
           WHERE trips.id = $1"#,
        trip_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_latest_fixes(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<HashMap<Uuid, Coord>> {
    let entries = sqlx::query!(
        r#"SELECT id, fix_lon AS "lon!", fix_lat AS "lat!" FROM days
           WHERE trip_id = $1 AND fix_lat IS NOT NULL"#,
        trip_id,
    )
    .map(|row| (row.id, Coord::from((row.lon, row.lat))))
    .fetch_all(pool)
    .await?;
    Ok(entries.into_iter().collect())
}

pub struct TerminalDay {
    pub id: Uuid,
    pub is_first: bool,
    pub is_last: bool,
    /// The day has points that its stored geometry lacks.
    pub is_stale: bool,
}

/// Returns the first and last day with a line of each other finished trip of the owner that has zones.
pub async fn list_other_terminal_days(
    pool: &PgPool,
    trip_id: Uuid,
) -> sqlx::Result<Vec<TerminalDay>> {
    sqlx::query_as!(
        TerminalDay,
        r#"SELECT id, is_first AS "is_first!", is_last AS "is_last!", is_stale AS "is_stale!"
           FROM (
               SELECT days.id, lag(days.id) OVER trip_days IS NULL AS is_first,
                      lead(days.id) OVER trip_days IS NULL AS is_last,
                      geometry_point_count < stored_point_count AS is_stale
               FROM trips JOIN days ON days.trip_id = trips.id
               LEFT JOIN public_pages ON public_pages.trip_id = trips.id
               WHERE trips.owner_id = (SELECT owner_id FROM trips WHERE id = $1) AND trips.id <> $1
                 AND trips.state = 'finished' AND has_zones IS NOT false AND stored_point_count > 1
               WINDOW trip_days AS (PARTITION BY trips.id ORDER BY days.started_at, days.id)
           ) AS other_days
           WHERE is_first OR is_last ORDER BY id"#,
        trip_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_redacted_geometry(
    pool: &PgPool,
    day_id: Uuid,
    resolution: Resolution,
    cache_key: &str,
) -> sqlx::Result<Option<DayGeometry>> {
    let geometry = sqlx::query_scalar!(
        r#"SELECT geometry AS "geometry: Json<DayGeometry>" FROM redacted_geometries
           WHERE day_id = $1 AND resolution = $2 AND cache_key = $3"#,
        day_id,
        resolution as Resolution,
        cache_key,
    )
    .fetch_optional(pool)
    .await?;
    Ok(geometry.map(|Json(geometry)| geometry))
}

/// Does nothing if the day was deleted meanwhile.
pub async fn upsert_redacted_geometry(
    pool: &PgPool,
    day_id: Uuid,
    resolution: Resolution,
    cache_key: &str,
    geometry: &DayGeometry,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO redacted_geometries (day_id, resolution, cache_key, geometry)
         SELECT id, $2, $3, $4 FROM days WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (day_id, resolution) DO UPDATE SET cache_key = $3, geometry = $4",
        day_id,
        resolution as Resolution,
        cache_key,
        Json(geometry) as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}
