use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::geometry::DayGeometry;
use crate::points::MAX_SEQUENCE;
use crate::validation::{
    MAX_TIME_MS, deserialize_null_as_empty, validate_non_blank_text, validate_text, validate_time,
    validate_time_zone,
};

const MAX_PLACE_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "day_state", rename_all = "lowercase")]
pub enum DayState {
    Recording,
    Paused,
    Ended,
}

/// A day's figures, as the phone computed them from its first `pointCount` points.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayTotals {
    #[garde(range(min = 0, max = MAX_SEQUENCE))]
    pub point_count: i32,
    #[garde(range(min = 0.0, max = 1e8))]
    pub distance_m: f64,
    #[garde(range(min = 0.0, max = 1e8))]
    pub moving_time_s: f64,
    #[garde(range(min = 0.0, max = 1e7))]
    pub climb_m: f64,
    /// Stored as null if out of range, since one bad altitude would otherwise fail every later batch.
    #[garde(skip)]
    #[schema(required)]
    pub max_alt_m: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Day {
    pub id: Uuid,
    pub trip_id: Uuid,
    /// The 1-based rank by `startedAt` within the trip.
    pub index: i64,
    pub installation_id: String,
    pub state: DayState,
    pub started_at: DateTime<Utc>,
    #[schema(required)]
    pub ended_at: Option<DateTime<Utc>>,
    pub time_zone: String,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub start_place: Option<String>,
    #[schema(required)]
    pub end_place: Option<String>,
    pub totals: DayTotals,
    pub stored_point_count: i32,
    /// The day has ended and all of its points have arrived.
    pub is_fully_uploaded: bool,
}

#[derive(Serialize, ToSchema)]
pub struct DayDetail {
    #[serde(flatten)]
    pub day: Day,
    #[serde(flatten)]
    pub geometry: DayGeometry,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewDay {
    pub trip_id: Uuid,
    #[garde(length(max = 64), custom(validate_non_blank_text))]
    pub installation_id: String,
    #[garde(custom(validate_time))]
    pub started_at: DateTime<Utc>,
    /// An IANA name, such as `Asia/Kathmandu`.
    #[garde(custom(validate_time_zone))]
    pub time_zone: String,
    /// A past day added from a file. Alerts, Guardian messages and presence ignore it.
    #[serde(default)]
    pub is_imported: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DayPatch {
    /// When the user made the change. `state`, `note` and each place keep their newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    pub state: Option<DayState>,
    /// Needs `state`. Defaults to `changedAtMs` when `state` is `ended`.
    #[garde(inner(custom(validate_time)))]
    pub ended_at: Option<DateTime<Utc>>,
    /// Needs `state`.
    #[garde(range(min = 0, max = MAX_SEQUENCE))]
    pub final_point_count: Option<i32>,
    /// Null or an empty string clears it, as it does a place.
    #[serde(default, deserialize_with = "deserialize_null_as_empty")]
    #[garde(length(chars, max = 5000), inner(custom(validate_text)))]
    pub note: Option<String>,
    #[serde(default, deserialize_with = "deserialize_null_as_empty")]
    #[garde(length(chars, max = MAX_PLACE_LENGTH), inner(custom(validate_text)))]
    pub start_place: Option<String>,
    #[serde(default, deserialize_with = "deserialize_null_as_empty")]
    #[garde(length(chars, max = MAX_PLACE_LENGTH), inner(custom(validate_text)))]
    pub end_place: Option<String>,
}
