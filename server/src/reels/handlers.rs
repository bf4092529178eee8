use axum::Json;
use axum::extract::{Request, State};
use axum::response::Response;
use chrono::TimeDelta;
use uuid::Uuid;

use super::description::load_description;
use super::queries::{self, NewReel};
use super::types::{Mp4File, Reel, ReelRequest};
use super::{RENDER_QUEUE, get_video_path};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath};
use crate::media::serve_file;
use crate::state::AppState;
use crate::trips::{require_locked_trip, require_trip};
use crate::users;

const RENDER_LIMIT_WINDOW: TimeDelta = TimeDelta::hours(24);

/// Returns the reel of the trip's current content, and starts a render unless one exists that has
/// not failed. Fails with 409 `no_ended_day`, or 429 past the account's render limit.
#[utoipa::path(
    post, path = "/trips/{id}/reels", params(("id" = Uuid, Path)), request_body = ReelRequest,
    responses((status = OK, body = Reel)),
)]
pub async fn request_reel(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(request): ValidJson<ReelRequest>,
) -> ApiResult<Json<Reel>> {
    let now = state.clock.now();
    let trip = require_trip(&state.pool, user.id, trip_id).await?;
    let owner = users::queries::get_user(&state.pool, user.id, now).await?;
    let description = load_description(&state, &owner, trip, &request).await?;
    let reel = NewReel {
        id: Uuid::new_v4(),
        owner_id: user.id,
        trip_id,
        day_id: request.day_id,
        fingerprint: description.compute_fingerprint()?,
        description,
    };

    let mut transaction = state.pool.begin().await?;
    require_locked_trip(&mut transaction, user.id, trip_id).await?;
    let existing_id = queries::find_equal_reel_id(&mut *transaction, &reel).await?;
    if existing_id.is_none() {
        let limit = state.settings.reels.reel_renders_per_account;
        let since = now - RENDER_LIMIT_WINDOW;
        if queries::count_renders(&mut *transaction, user.id, since).await? >= limit.into() {
            let message = format!("an account may start {limit} renders in 24 hours");
            return Err(ApiError::rate_limited(message));
        }
        queries::insert_reel(&mut *transaction, &reel, now).await?;
        (RENDER_QUEUE.enqueue_jobs(&mut transaction, &[reel.id])).await?;
    }
    transaction.commit().await?;
    let reel = require_reel(&state, &user, existing_id.unwrap_or(reel.id)).await?;
    Ok(Json(reel))
}

/// Returns the state and progress of a render. A reel is deleted 7 days after it was requested.
#[utoipa::path(get, path = "/reels/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Reel)))]
pub async fn get_reel(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Reel>> {
    Ok(Json(require_reel(&state, &user, id).await?))
}

/// Returns the video of a ready reel, or the part that a Range header names.
#[utoipa::path(
    get, path = "/reels/{id}/video", params(("id" = Uuid, Path)),
    responses((status = OK, body = Mp4File, content_type = "video/mp4")),
)]
pub async fn get_reel_video(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    request: Request,
) -> ApiResult<Response> {
    let reel = require_reel(&state, &user, id).await?;
    let directory = reel.directory.ok_or_else(|| ApiError::not_found("video"))?;
    serve_file(&get_video_path(&state, &directory), request).await
}

async fn require_reel(state: &AppState, user: &AuthUser, id: Uuid) -> ApiResult<Reel> {
    queries::find_reel(&state.pool, user.id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("reel"))
}
