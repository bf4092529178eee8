use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::cheers::{Cheer, list_received_cheers};
use super::meet::queries::list_requests;
use super::meet::types::MeetRequest;
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct PalInbox {
    /// Up to 100, sent and received: accepted, then pending, then the rest, each newest first.
    requests: Vec<MeetRequest>,
    /// The newest 50 received.
    cheers: Vec<Cheer>,
}

/// Returns the meet requests and cheers of the last 7 days.
#[utoipa::path(get, path = "/pals/inbox", responses((status = OK, body = PalInbox)))]
pub async fn get_pal_inbox(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<PalInbox>> {
    Ok(Json(PalInbox {
        requests: list_requests(&state.pool, user.id, state.clock.now()).await?,
        cheers: list_received_cheers(&state.pool, user.id).await?,
    }))
}
