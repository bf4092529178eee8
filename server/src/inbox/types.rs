use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const PAGE_SIZE: u16 = 100;

/// What happened. A client acknowledges and ignores a `type` that it does not know.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum PushPayload {
    /// One of the user's alerts was raised or resolved by the server, was seen, or could not be delivered.
    #[serde(rename_all = "camelCase")]
    AlertChanged { alert_id: Uuid },
    #[serde(rename_all = "camelCase")]
    Cheered { cheer_id: Uuid },
    #[serde(rename_all = "camelCase")]
    MeetRequested { request_id: Uuid },
    #[serde(rename_all = "camelCase")]
    MeetAccepted { request_id: Uuid },
    /// The trip's Guardian accepted or declined the invitation.
    #[serde(rename_all = "camelCase")]
    GuardianAnswered { trip_id: Uuid },
    /// A traveller within 10 km needs help.
    #[serde(rename_all = "camelCase")]
    NearbyAlert { alert_id: Uuid },
    #[serde(rename_all = "camelCase")]
    NearbyAlertResolved { alert_id: Uuid },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxMessage {
    pub id: i64,
    pub created_at: DateTime<Utc>,
    pub payload: PushPayload,
}

#[derive(Serialize, ToSchema)]
pub struct Inbox {
    /// The oldest 100 unacknowledged messages, oldest first.
    pub messages: Vec<InboxMessage>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxAcknowledgement {
    #[garde(length(max = PAGE_SIZE.into()))]
    pub message_ids: Vec<i64>,
}
