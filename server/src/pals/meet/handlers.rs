use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::queries::{self, RequestHistory};
use super::types::{MeetAnswer, MeetReply, MeetRequest, Meeting, NewMeetRequest};
use super::{MEETING_RANGE_M, is_within_meeting_range};
use crate::auth::{AuthUser, AuthUserAllowingExpired};
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath};
use crate::inbox::{PushPayload, send_or_log};
use crate::pals::contact::require_contact;
use crate::state::AppState;
use crate::users::queries::lock_user;

const ENTITY_NAME: &str = "meet request";
const MAX_REQUESTS_PER_DAY: i64 = 10;
const MAX_REQUESTS_PER_PAL_PER_DAY: i64 = 3;

/// Asks a listed pal to meet. Repeating it changes nothing.
#[utoipa::path(post, path = "/meet", request_body = NewMeetRequest, responses((status = OK, body = MeetRequest)))]
pub async fn ask_to_meet(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<NewMeetRequest>,
) -> ApiResult<Json<MeetRequest>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    if let Some(stored) = queries::find_request(&mut *transaction, user.id, request.id, now).await?
    {
        return Ok(Json(stored));
    }
    check_limits(&queries::get_history(&mut transaction, user.id, request.pal_id, now).await?)?;
    let contact = require_contact(&mut transaction, user.id, request.pal_id, now).await?;
    if !is_within_meeting_range(contact.is_same_route, contact.distance_m) {
        return Err(ApiError::new(
            StatusCode::UNPROCESSABLE_ENTITY,
            "too_far_to_meet",
            format!("palId must be on the same route or within {MEETING_RANGE_M} m"),
        ));
    }
    let is_delivered = queries::insert_request(&mut transaction, &request, &contact, now)
        .await?
        .ok_or_else(|| ApiError::not_found(ENTITY_NAME))?;
    transaction.commit().await?;
    if is_delivered {
        let payload = PushPayload::MeetRequested {
            request_id: request.id,
        };
        send_or_log(&state, contact.to_id, payload).await;
    }
    Ok(Json(require_request(&state, user.id, request.id).await?))
}

/// Returns a request that the caller sent or received, with the other traveller's position.
#[utoipa::path(get, path = "/meet/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Meeting)))]
pub async fn get_meeting(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Meeting>> {
    Ok(Json(Meeting {
        request: require_request(&state, user.id, id).await?,
        position: queries::find_position(&state.pool, user.id, id, state.clock.now()).await?,
    }))
}

/// Answers a received request if it is still pending, and returns it either way.
#[utoipa::path(
    post, path = "/meet/{id}/answer", params(("id" = Uuid, Path)), request_body = MeetReply,
    responses((status = OK, body = MeetRequest)),
)]
pub async fn answer_meet_request(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(MeetReply { answer }): ValidJson<MeetReply>,
) -> ApiResult<Json<MeetRequest>> {
    let asker_id =
        queries::answer_request(&state.pool, user.id, id, answer, state.clock.now()).await?;
    if let (Some(asker_id), MeetAnswer::Accepted) = (asker_id, answer) {
        send_or_log(
            &state,
            asker_id,
            PushPayload::MeetAccepted { request_id: id },
        )
        .await;
    }
    Ok(Json(require_request(&state, user.id, id).await?))
}

/// Stops sharing for both travellers, or withdraws a pending request. Accepts an expired session.
#[utoipa::path(
    post, path = "/meet/{id}/stop", params(("id" = Uuid, Path)),
    responses((status = OK, body = MeetRequest)),
)]
pub async fn stop_meeting(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<MeetRequest>> {
    queries::close_requests(&state.pool, user.id, None, Some(id)).await?;
    Ok(Json(require_request(&state, user.id, id).await?))
}

async fn require_request(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<MeetRequest> {
    queries::find_request(&state.pool, user_id, id, state.clock.now())
        .await?
        .ok_or_else(|| ApiError::not_found(ENTITY_NAME))
}

fn check_limits(history: &RequestHistory) -> ApiResult<()> {
    if history.has_open_request {
        return Err(ApiError::new(
            StatusCode::CONFLICT,
            "already_asked",
            "a request to or from palId is pending or accepted",
        ));
    }
    if history.sent_count >= MAX_REQUESTS_PER_DAY
        || history.sent_to_pal_count >= MAX_REQUESTS_PER_PAL_PER_DAY
    {
        return Err(ApiError::rate_limited(format!(
            "an account may send {MAX_REQUESTS_PER_DAY} requests a day, \
             and {MAX_REQUESTS_PER_PAL_PER_DAY} to one pal"
        )));
    }
    Ok(())
}
