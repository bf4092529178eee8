use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::validate_text;

/// `expired` covers a request that was unanswered or withdrawn and, for its sender, one that was
/// declined. `ended` is an accepted request that was stopped or ran out.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "meet_state", rename_all = "lowercase")]
pub enum MeetState {
    Pending,
    Accepted,
    Declined,
    Expired,
    Ended,
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "meet_answer", rename_all = "lowercase")]
pub enum MeetAnswer {
    Accepted,
    Declined,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetRequest {
    pub id: Uuid,
    pub is_incoming: bool,
    /// The other traveller's id and name when the request was made.
    pub pal_id: Uuid,
    pub name: String,
    pub is_anonymous: bool,
    /// Can be empty.
    pub message: String,
    pub state: MeetState,
    pub created_at: DateTime<Utc>,
    /// When a pending request expires, or an accepted one stops sharing positions.
    pub expires_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MeetingPosition {
    pub lat: f64,
    pub lon: f64,
    /// The traveller is anonymous, so this is the centre of their 500 m grid cell.
    pub is_rounded: bool,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Meeting {
    #[serde(flatten)]
    pub request: MeetRequest,
    /// The other traveller's. Null unless the request is accepted and both travellers are present.
    #[schema(required)]
    pub position: Option<MeetingPosition>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewMeetRequest {
    pub id: Uuid,
    pub pal_id: Uuid,
    #[garde(length(chars, max = 200), custom(validate_text))]
    pub message: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct MeetReply {
    pub answer: MeetAnswer,
}
