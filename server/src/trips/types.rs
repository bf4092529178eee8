use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::days::DayDetail;
use crate::validation::{MAX_TIME_MS, validate_non_blank_text, validate_time};

const MAX_NAME_LENGTH: usize = 60;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "trip_state", rename_all = "lowercase")]
pub enum TripState {
    Active,
    Finished,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trip {
    pub id: Uuid,
    pub name: String,
    pub state: TripState,
    pub trip_mode: bool,
    pub started_at: DateTime<Utc>,
    #[schema(required)]
    pub ended_at: Option<DateTime<Utc>>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripTotals {
    pub distance_m: f64,
    pub moving_time_s: f64,
    pub climb_m: f64,
    #[schema(required)]
    pub max_alt_m: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripSummary {
    #[serde(flatten)]
    pub trip: Trip,
    pub totals: TripTotals,
    pub day_count: usize,
    /// Opaque. Changes whenever anything in the trip's detail changes.
    pub version: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripListItem {
    #[serde(flatten)]
    pub summary: TripSummary,
    /// Encoded polylines (precision 5), one per segment.
    pub thumbnail_lines: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripList {
    /// Newest first.
    pub trips: Vec<TripListItem>,
    pub deleted_trip_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct TripDetail {
    #[serde(flatten)]
    pub summary: TripSummary,
    /// Oldest first.
    pub days: Vec<DayDetail>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewTrip {
    #[garde(length(chars, max = MAX_NAME_LENGTH), custom(validate_non_blank_text))]
    pub name: String,
    #[garde(custom(validate_time))]
    pub started_at: DateTime<Utc>,
    pub trip_mode: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct TripPatch {
    /// When the user made the change. `name`, `tripMode` and `state` each keep their newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    #[garde(length(chars, max = MAX_NAME_LENGTH), inner(custom(validate_non_blank_text)))]
    pub name: Option<String>,
    pub state: Option<TripState>,
    /// Needs `state`. Defaults to `changedAtMs` when `state` is `finished`.
    #[garde(inner(custom(validate_time)))]
    pub ended_at: Option<DateTime<Utc>>,
    pub trip_mode: Option<bool>,
}
