use axum::Json;
use axum::extract::State;

use super::queries;
use super::types::{Inbox, InboxAcknowledgement};
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::http::ValidJson;
use crate::state::AppState;

/// Returns the unacknowledged messages.
#[utoipa::path(get, path = "/inbox", responses((status = OK, body = Inbox)))]
pub async fn list_inbox_messages(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<Inbox>> {
    let messages = queries::list_messages(&state.pool, user.id).await?;
    Ok(Json(Inbox { messages }))
}

/// Removes the given messages, updates `hasUnreadMessages`, and returns the remaining ones.
#[utoipa::path(
    post, path = "/inbox/acknowledge", request_body = InboxAcknowledgement,
    responses((status = OK, body = Inbox)),
)]
pub async fn acknowledge_inbox_messages(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(body): ValidJson<InboxAcknowledgement>,
) -> ApiResult<Json<Inbox>> {
    queries::delete_messages(&state.pool, user.id, &body.message_ids).await?;
    list_inbox_messages(State(state), user).await
}
