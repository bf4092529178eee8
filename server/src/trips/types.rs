use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Deserializer, Serialize};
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
    /// Null once the route is deleted. A private route can be absent until the phone uploads it.
    #[schema(required)]
    pub route_id: Option<Uuid>,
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
#[serde(rename_all = "camelCase")]
pub struct TripDetail {
    #[serde(flatten)]
    pub summary: TripSummary,
    /// Oldest first.
    pub days: Vec<DayDetail>,
    /// Trip mode's encoded polylines (precision 5), one per gap between days that has passive points.
    pub passive_lines: Vec<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewTrip {
    #[garde(length(chars, max = MAX_NAME_LENGTH), custom(validate_non_blank_text))]
    pub name: String,
    #[garde(custom(validate_time))]
    pub started_at: DateTime<Utc>,
    /// Stored as false unless the account has Pro or this is its free trip.
    pub trip_mode: bool,
    /// Stored even if no such route exists.
    pub route_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct TripPatch {
    /// When the user made the change. Each field keeps its newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    #[garde(length(chars, max = MAX_NAME_LENGTH), inner(custom(validate_non_blank_text)))]
    pub name: Option<String>,
    pub state: Option<TripState>,
    /// Needs `state`. Defaults to `changedAtMs` when `state` is `finished`.
    #[garde(inner(custom(validate_time)))]
    pub ended_at: Option<DateTime<Utc>>,
    /// Stored as false unless the account has Pro or this is its free trip.
    pub trip_mode: Option<bool>,
    /// Null clears it.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Uuid>)]
    #[expect(
        clippy::option_option,
        reason = "absent and null have different meanings"
    )]
    pub route_id: Option<Option<Uuid>>,
}

/// Distinguishes a null field from an absent one.
fn deserialize_present<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
