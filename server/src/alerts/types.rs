use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "alert_kind", rename_all = "lowercase")]
pub enum AlertKind {
    Inactivity,
    Sos,
    Overdue,
}

/// `cancelled` ends a prompt that was never raised, and `resolved` an alert that was.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "alert_state", rename_all = "lowercase")]
pub enum AlertState {
    Pending,
    Sent,
    Cancelled,
    Resolved,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "alert_resolution", rename_all = "lowercase")]
pub enum AlertResolution {
    /// The traveller said so.
    Ok,
    Extended,
    Finished,
    /// The phone made contact.
    Contact,
    /// The Guardian was removed, or the trip deleted.
    Withdrawn,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(
    clippy::struct_field_names,
    reason = "alertPals is the name in the API"
)]
pub struct Alert {
    pub id: Uuid,
    #[schema(required)]
    pub trip_id: Option<Uuid>,
    pub kind: AlertKind,
    /// Whether this `overdue` alert reports a silent phone, not a missed return time.
    pub is_no_contact: bool,
    /// `sent` means raised. `guardian` and `pals` say who has been reached.
    pub state: AlertState,
    pub alert_pals: bool,
    pub occurred_at: DateTime<Utc>,
    /// Null unless the alert is pending.
    #[schema(required)]
    pub seconds_remaining: Option<i64>,
    #[schema(required)]
    pub raised_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub resolved_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub resolution: Option<AlertResolution>,
    /// Null until the alert is raised, and if the trip has no Guardian.
    #[schema(required)]
    pub guardian: Option<GuardianDelivery>,
    pub pals: PalDelivery,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum DeliveryState {
    Sending,
    /// The last attempt failed, and the server keeps trying.
    Failed,
    /// The mail relay or SMS service accepted the message.
    Sent,
    Seen,
    Declined,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuardianDelivery {
    pub name: String,
    pub state: DeliveryState,
    #[schema(required)]
    pub sent_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub seen_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PalDelivery {
    /// Pals found within 10 km so far.
    pub found_count: i64,
    pub sent_count: i64,
    /// When the first was sent the alert.
    #[schema(required)]
    pub sent_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct AlertList {
    /// Oldest first.
    pub alerts: Vec<Alert>,
}
