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
