//! What a viewer receives. None of these types may hold an id.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::geometry::Profile;
use crate::trips::TripTotals;
use crate::users::Units;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct LiveQuery {
    /// The `cursor` of the previous response.
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum LiveState {
    /// No position has arrived yet.
    Waiting,
    Recording,
    Paused,
    DayEnded,
    Finished,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LivePosition {
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub alt_m: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveUpdate {
    pub cursor: String,
    pub state: LiveState,
    #[schema(required)]
    pub position: Option<LivePosition>,
    /// The time of the fix at `position`.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    /// Lets a viewer whose clock is wrong work out the fix's age.
    pub server_time: DateTime<Utc>,
    #[schema(required)]
    pub battery_percent: Option<f64>,
    /// "Today" is the trip's latest day.
    pub today_totals: TripTotals,
    /// Today's lines as encoded polylines (precision 5). With `snapshot` they are the whole track.
    /// Without, they are additions, and one that continues a segment starts at its last point.
    pub track: Vec<String>,
    /// Null if the request's cursor shows that the viewer's copy is current.
    #[schema(required)]
    pub snapshot: Option<LiveSnapshot>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveSnapshot {
    /// Null if the share is anonymous.
    #[schema(required)]
    pub display_name: Option<String>,
    /// Null if the share is anonymous, since a trip's name often holds the traveller's.
    #[schema(required)]
    pub trip_name: Option<String>,
    pub units: Units,
    #[schema(required)]
    pub today: Option<LiveDay>,
    /// The lines of all days before today.
    pub earlier_lines: Vec<String>,
    /// Trip mode's lines between days.
    pub passive_lines: Vec<String>,
    /// The trip's totals are these plus `todayTotals`.
    pub earlier_totals: TripTotals,
    /// Newest first.
    pub photos: Vec<LivePhoto>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LiveDay {
    pub day_number: i64,
    pub started_at: DateTime<Utc>,
    pub time_zone: String,
    #[schema(required)]
    pub start_place: Option<String>,
    #[schema(required)]
    pub end_place: Option<String>,
    pub profile: Profile,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LivePhoto {
    pub lat: f64,
    pub lon: f64,
    pub taken_at: DateTime<Utc>,
    /// The zone of the photo's day, if it has one.
    #[schema(required)]
    pub time_zone: Option<String>,
    /// A path on this server, which works for as long as the link does.
    pub url: String,
    pub thumbnail_url: String,
}
