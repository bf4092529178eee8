//! These queries are not scoped to an owner: the caller has checked access to the trip.

use std::collections::HashMap;

use geo::Coord;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::stays::{Stay, list_gap_stays};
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

/// Returns the days with a line at which the owner's trips with zones started and were finished.
/// Of `trip_id` itself, it returns only those at which it was finished and then reopened.
pub async fn list_other_terminal_days(
    pool: &PgPool,
    trip_id: Uuid,
) -> sqlx::Result<Vec<TerminalDay>> {
    sqlx::query_file_as!(TerminalDay, "src/privacy/list_terminal_days.sql", trip_id)
        .fetch_all(pool)
        .await
}

/// Returns the stays of the owner's other trips with zones, up to where each was last finished.
pub async fn list_other_stays(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<Vec<Stay>> {
    let gaps = sqlx::query_file!("src/privacy/list_day_gaps.sql", trip_id)
        .fetch_all(pool)
        .await?;
    let stays = gaps.into_iter().flat_map(|gap| {
        let positions = [(gap.end_lon, gap.end_lat), (gap.start_lon, gap.start_lat)];
        let duration = gap.started_at - gap.ended_at;
        list_gap_stays(positions.into_iter().map(Coord::from), duration)
    });
    Ok(stays.collect())
}

/// Returns the last passive point of each three hours. A longer rest spans the end of such a
/// period, so it has one of them, whether or not the phone reports positions while it lies still.
pub async fn list_rest_positions(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<Vec<Coord>> {
    sqlx::query!(
        "SELECT lon, lat FROM passive_points
         WHERE trip_id = $1 AND time_ms IN (
             SELECT max(time_ms) FROM passive_points WHERE trip_id = $1
             GROUP BY time_ms / (3 * 3600000)
         )",
        trip_id,
    )
    .map(|row| Coord::from((row.lon, row.lat)))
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
