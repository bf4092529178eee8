//! The viewer's queries.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::live_types::LivePhoto;
use crate::coalescer::Outputs;
use crate::days::DayState;
use crate::state::AppState;
use crate::users::Units;

/// Keeps an incremental poll under 1 kB. A viewer who is further behind gets a snapshot.
const MAX_POLLED_POINTS: i64 = 80;

/// Sequence, segment index, longitude and latitude.
pub type PolledPoint = (i32, i32, f64, f64);

pub struct PollRequest {
    token: String,
    /// Without it, no points are read.
    from_sequence: Option<i32>,
}

pub struct Poll {
    position: i64,
    /// `None` if the share has been revoked or, from `poll_share`, has expired.
    pub trip_id: Option<Uuid>,
    share_ends_at: Option<DateTime<Utc>>,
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

/// Returns `None` for an unknown token.
pub async fn poll_share(
    state: &AppState,
    token: &str,
    from_sequence: Option<i32>,
) -> anyhow::Result<Option<Poll>> {
    // PostgreSQL refuses text that contains U+0000, which would fail the other requests too.
    if token.contains('\0') {
        return Ok(None);
    }
    let request = PollRequest {
        token: token.to_owned(),
        from_sequence,
    };
    let mut poll = state.coalescers.polls.execute(request).await?;
    if let Some(poll) = &mut poll
        && (poll.share_ends_at).is_some_and(|ends_at| ends_at <= state.clock.now())
    {
        poll.trip_id = None;
    }
    Ok(poll)
}

/// A request with an unknown token has no output.
pub async fn poll_shares(pool: PgPool, requests: Vec<PollRequest>) -> sqlx::Result<Outputs<Poll>> {
    let (tokens, from_sequences): (Vec<_>, Vec<_>) = requests
        .into_iter()
        .map(|request| (request.token, request.from_sequence))
        .unzip();
    let polls = sqlx::query_file_as!(
        Poll,
        "src/shares/poll.sql",
        &tokens,
        &from_sequences as &[Option<i32>],
        MAX_POLLED_POINTS
    )
    .fetch_all(&pool)
    .await?;
    Ok(polls
        .into_iter()
        .map(|poll| (poll.position, poll))
        .collect())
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
