//! Messages to a traveller's phone. With no push vendor, they wait in an inbox that the app collects.

mod handlers;
mod queries;
mod sender;
mod types;

use chrono::TimeDelta;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::state::AppState;

pub use sender::{InboxPushSender, PushSender};
pub use types::PushPayload;

const MESSAGE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_inbox_messages))
        .routes(routes!(handlers::acknowledge_inbox_messages))
}

/// For news that the phone also finds by asking, and whose loss must not fail the caller.
pub async fn send_or_log(state: &AppState, user_id: Uuid, payload: PushPayload) {
    if let Err(error) = state.push_sender.send(user_id, payload).await {
        tracing::warn!("push failed: {error:#}");
    }
}

/// Leaves `has_unread_messages` set, until the phone collects the inbox.
pub async fn delete_expired_messages(state: AppState) -> anyhow::Result<()> {
    Ok(queries::delete_messages_before(&state.pool, state.clock.now() - MESSAGE_LIFETIME).await?)
}
