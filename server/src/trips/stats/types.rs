use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::trips::TripTotals;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripStats {
    pub trip_id: Uuid,
    pub totals: TripTotals,
    /// Oldest first.
    pub days: Vec<DayStats>,
    pub profile: TripProfile,
    pub records: TripRecords,
    /// Null until a day has some distance.
    #[schema(required)]
    pub averages: Option<TripAverages>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayStats {
    pub day_id: Uuid,
    pub index: i64,
    pub started_at: DateTime<Utc>,
    pub time_zone: String,
    pub distance_m: f64,
    pub climb_m: f64,
    pub moving_time_s: f64,
    /// At the end of this day.
    pub cumulative_distance_m: f64,
}

/// Altitude against distance along the trip, as three arrays of equal length.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripProfile {
    /// Never decreasing.
    pub distances_m: Vec<f64>,
    pub altitudes_m: Vec<i32>,
    /// The `index` of each sample's day.
    pub day_indices: Vec<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayRecord {
    pub day_id: Uuid,
    pub day_index: i64,
    /// In the unit that the record's name gives.
    pub value: f64,
}

/// Each record is null if no day has that figure. The earliest day wins a tie.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripRecords {
    #[schema(required)]
    pub distance_m: Option<DayRecord>,
    #[schema(required)]
    pub climb_m: Option<DayRecord>,
    #[schema(required)]
    pub moving_time_s: Option<DayRecord>,
    #[schema(required)]
    pub max_alt_m: Option<DayRecord>,
}

/// Per day, over the days that have some distance.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripAverages {
    pub distance_m: f64,
    pub climb_m: f64,
    pub moving_time_s: f64,
    /// Distance over moving time, in metres per second. Null with no moving time.
    #[schema(required)]
    pub moving_speed_mps: Option<f64>,
}
