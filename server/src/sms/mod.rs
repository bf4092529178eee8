//! Outgoing text messages. The release binary has no sender, and `GET /capabilities` says so.

use async_trait::async_trait;
use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub struct Sms {
    /// An E.164 number, such as `+447700900123`.
    pub to: String,
    pub text: String,
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    /// Makes one delivery attempt. The error is safe to log: it does not hold the recipient.
    async fn send(&self, sms: Sms) -> anyhow::Result<()>;
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Capabilities {
    /// If false, a Guardian's contact must be an e-mail address.
    can_send_sms: bool,
}

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_capabilities))
}

/// Tells which optional services this server has.
#[utoipa::path(get, path = "/capabilities", security(()), responses((status = OK, body = Capabilities)))]
async fn get_capabilities(State(state): State<AppState>) -> Json<Capabilities> {
    Json(Capabilities {
        can_send_sms: state.sms_sender.is_some(),
    })
}
