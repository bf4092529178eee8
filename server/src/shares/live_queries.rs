//! The viewer's queries.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::live_types::LivePhoto;
use crate::days::DayState;
use crate::users::Units;

/// Keeps an incremental poll under 1 kB. A viewer who is further behind gets a snapshot.
const MAX_POLLED_POINTS: i64 = 80;

/// Sequence, segment index, longitude and latitude.
pub type PolledPoint = (i32, i32, f64, f64);

pub struct Poll {
    /// `None` if the share has ended.
    pub trip_id: Option<Uuid>,
    pub revision: i32,
    pub is_finished: bool,
    pub day_id: Option<Uuid>,
    pub day_state: Option<DayState>,
    pub highest_sequence: i32,
    pub point_count: i32,
    pub distance_m: f64,
    pub moving_time_s: f64,
    pub climb_m: f64,
    pub max_alt_m: Option<f64>,
    pub fix_lat: Option<f64>,
    pub fix_lon: Option<f64>,
    pub fix_alt_m: Option<f64>,
    pub fix_time_ms: Option<i64>,
    pub battery_percent: Option<f64>,
    pub points: Vec<PolledPoint>,
}

/// Returns `None` for an unknown token. Without `from_sequence`, no points are read.
pub async fn poll_share(
    pool: &PgPool,
    token: &str,
    now: DateTime<Utc>,
    from_sequence: Option<i32>,
) -> sqlx::Result<Option<Poll>> {
    // PostgreSQL refuses text that contains U+0000.
    if token.contains('\0') {
        return Ok(None);
    }
    sqlx::query_file_as!(
        Poll,
        "src/shares/poll.sql",
        token,
        now,
        from_sequence,
        MAX_POLLED_POINTS
    )
    .fetch_optional(pool)
    .await
}

pub struct Traveller {
    pub display_name: Option<String>,
    pub trip_name: Option<String>,
    pub units: Units,
}

/// Returns `None` if the share has been revoked.
pub async fn find_traveller(pool: &PgPool, token: &str) -> sqlx::Result<Option<Traveller>> {
    sqlx::query_as!(
        Traveller,
        r#"SELECT CASE WHEN NOT anonymous THEN display_name END AS display_name,
                  CASE WHEN NOT anonymous THEN name END AS trip_name, units AS "units: Units"
           FROM shares JOIN trips ON trips.id = trip_id JOIN users ON users.id = owner_id
           WHERE token = $1"#,
        token,
    )
    .fetch_optional(pool)
    .await
}

pub async fn list_photos(
    pool: &PgPool,
    token: &str,
    trip_id: Uuid,
) -> sqlx::Result<Vec<LivePhoto>> {
    sqlx::query_as!(
        LivePhoto,
        r#"SELECT lat, lon, taken_at, time_zone AS "time_zone?",
                  format('/live/%s/photos/%s/display', $1::text, key) AS "url!",
                  format('/live/%s/photos/%s/thumbnail', $1, key) AS "thumbnail_url!"
           FROM photos LEFT JOIN days ON days.id = day_id, derive_photo_key($1, photos.id) AS key
           WHERE photos.trip_id = $2 ORDER BY taken_at DESC, photos.id"#,
        token,
        trip_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_photo_directory(
    pool: &PgPool,
    token: &str,
    trip_id: Uuid,
    key: &str,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT directory FROM photos
         WHERE trip_id = $2 AND convert_to(derive_photo_key($1, id), 'UTF8') = $3 LIMIT 1",
        token,
        trip_id,
        key.as_bytes(),
    )
    .fetch_optional(pool)
    .await
}
