use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::contact::validate_contact;
use crate::validation::{
    MAX_TIME_MS, validate_non_blank_text, validate_text, validate_time, validate_time_zone,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "guardian_answer", rename_all = "lowercase")]
pub enum GuardianAnswer {
    Accepted,
    Declined,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct GuardianSettings {
    /// When the user saved. The newest save or removal wins.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    #[garde(length(chars, max = 60), custom(validate_non_blank_text))]
    pub name: String,
    /// An e-mail address, or a phone number that starts with + and its country code.
    #[garde(custom(validate_contact))]
    pub contact: String,
    /// After `changedAtMs`, unless it is unchanged. It may have passed by the time that it arrives.
    #[garde(custom(validate_time))]
    pub return_at: DateTime<Utc>,
    /// The IANA zone in which messages give the return time.
    #[garde(custom(validate_time_zone))]
    pub time_zone: String,
    /// 15 to 180.
    #[garde(range(min = 15, max = 180))]
    pub inactivity_min: i32,
    /// Hours without contact that raise an alert, 24 to 168. Null switches that alert off.
    #[garde(range(min = 24, max = 168))]
    pub no_contact_h: Option<i32>,
    #[serde(default)]
    pub alert_pals: bool,
    /// Whether the Guardian gets a message when a day ends.
    #[serde(default)]
    pub notify_day_end: bool,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct GuardianRemoval {
    /// When the user removed the Guardian. The newest save or removal wins.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactReport {
    /// Counts only if this installation recorded the trip's latest day, or the trip has no day.
    #[garde(length(max = 200), custom(validate_text))]
    pub installation_id: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InvitationState {
    Sending,
    /// A rate limit holds the invitation back. Alerts do not wait for it.
    Delayed,
    /// The last attempt failed, and the server keeps trying.
    Failed,
    Sent,
    Accepted,
    /// The contact gets no further message from this account.
    Declined,
}

/// The settings that the server has confirmed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Guardian {
    pub id: Uuid,
    pub changed_at_ms: i64,
    pub name: String,
    pub contact: String,
    pub return_at: DateTime<Utc>,
    pub time_zone: String,
    pub inactivity_min: i32,
    #[schema(required)]
    pub no_contact_h: Option<i32>,
    pub alert_pals: bool,
    pub notify_day_end: bool,
    pub invitation_state: InvitationState,
    pub last_contact_at: DateTime<Utc>,
    /// Null if the no-contact alert is off.
    #[schema(required)]
    pub no_contact_deadline_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripGuardian {
    pub trip_id: Uuid,
    #[schema(required)]
    pub guardian: Option<Guardian>,
    /// The server's clock, for converting deadlines to the phone's.
    pub server_time: DateTime<Utc>,
}
