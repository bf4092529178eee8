//! Stores an uploaded batch.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{Fix, PointBatch, TrackPoint};
use crate::auth::{AuthUser, SessionClaims};
use crate::coalescer::Outputs;
use crate::days::DAY;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::tombstones::explain_missing_entity;

const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::days(1);
/// A larger batch would delay the live uploads that share its statement.
const MAX_COALESCED_POINT_COUNT: usize = 50;

/// The points are in order and unique by sequence. `lat` to `time_ms` are the latest fix.
#[derive(Clone, sqlx::Type)]
#[sqlx(type_name = "point_upload")]
pub struct PointUpload {
    session_id: Uuid,
    day_id: Uuid,
    received_at: DateTime<Utc>,
    /// The latest plausible time of a fix.
    horizon_ms: i64,
    points: Vec<TrackPoint>,
    point_count: i32,
    distance_m: f64,
    moving_time_s: f64,
    climb_m: f64,
    max_alt_m: Option<f64>,
    lat: Option<f64>,
    lon: Option<f64>,
    alt_m: Option<f64>,
    accuracy_m: Option<f64>,
    time_ms: Option<i64>,
    battery_percent: Option<f64>,
}

pub struct UploadOutcome {
    pub has_unread_messages: bool,
    pub is_fully_uploaded: bool,
    pub is_presence_outdated: bool,
}

impl PointUpload {
    fn new(session_id: Uuid, day_id: Uuid, batch: PointBatch, received_at: DateTime<Utc>) -> Self {
        let (totals, fix) = (batch.totals, batch.latest_fix);
        Self {
            session_id,
            day_id,
            received_at,
            horizon_ms: (received_at + MAX_CLOCK_SKEW).timestamp_millis(),
            points: batch.points,
            point_count: totals.point_count,
            distance_m: totals.distance_m,
            moving_time_s: totals.moving_time_s,
            climb_m: totals.climb_m,
            max_alt_m: totals.max_alt_m,
            lat: fix.map(|fix| fix.lat),
            lon: fix.map(|fix| fix.lon),
            alt_m: fix.and_then(|fix| fix.alt_m),
            accuracy_m: fix.map(|fix| fix.accuracy_m),
            time_ms: fix.map(Fix::round_time_ms),
            battery_percent: batch.battery_percent,
        }
    }
}

/// An upload that needs `store_missing_points` has no outcome.
pub async fn append_new_points(
    pool: PgPool,
    uploads: Vec<PointUpload>,
) -> sqlx::Result<Outputs<UploadOutcome>> {
    queries::append_uploads(&pool, &uploads, false).await
}

/// The usual batch shares one statement with concurrent ones. One that is large, repeated,
/// reordered or refused, or whose day is locked, takes a transaction of its own.
pub(super) async fn store_batch(
    state: &AppState,
    claims: &SessionClaims,
    day_id: Uuid,
    batch: PointBatch,
) -> ApiResult<UploadOutcome> {
    let upload = PointUpload::new(claims.session_id, day_id, batch, state.clock.now());
    if upload.points.len() <= MAX_COALESCED_POINT_COUNT
        && let Some(outcome) = state.coalescers.uploads.execute(upload.clone()).await?
    {
        return Ok(outcome);
    }
    let user = AuthUser::from_claims(state, claims).await?;
    store_missing_points(&state.pool, user.id, upload).await
}

async fn store_missing_points(
    pool: &PgPool,
    user_id: Uuid,
    mut upload: PointUpload,
) -> ApiResult<UploadOutcome> {
    let day_id = upload.day_id;
    let mut transaction = pool.begin().await?;
    let Some(highest_sequence) = queries::lock_day(&mut *transaction, user_id, day_id).await?
    else {
        transaction.rollback().await?;
        return Err(explain_missing_entity(pool, DAY, user_id, day_id).await);
    };
    let sequences = upload.points.iter().map(|point| point.sequence);
    let earlier_sequences: Vec<i32> = sequences
        .take_while(|&sequence| sequence <= highest_sequence)
        .collect();
    let stored_sequences =
        queries::find_stored_sequences(&mut *transaction, day_id, &earlier_sequences).await?;
    upload
        .points
        .retain(|point| !stored_sequences.contains(&point.sequence));

    let outcomes = queries::append_uploads(&mut *transaction, &[upload], true).await?;
    transaction.commit().await?;
    // The day is locked, so only the session can have gone.
    (outcomes.into_values().next()).ok_or_else(ApiError::unauthorized)
}
