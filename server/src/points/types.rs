use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::days::DayTotals;

const MAX_BATCH_SIZE: usize = 1000;
pub const MAX_PAGE_SIZE: u16 = 5000;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "track_point")]
pub struct TrackPoint {
    /// Counts from 1 within the day, and identifies the point.
    pub sequence: i32,
    pub segment_index: i32,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub alt_m: Option<f64>,
    /// Epoch milliseconds. iOS reports fractions, which are rounded.
    pub time_ms: f64,
    pub accuracy_m: f64,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Fix {
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub alt_m: Option<f64>,
    pub time_ms: f64,
    pub accuracy_m: f64,
}

impl Fix {
    #[expect(
        clippy::cast_possible_truncation,
        reason = "a time in range fits in an i64"
    )]
    pub fn round_time_ms(self) -> i64 {
        self.time_ms.round() as i64
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PointBatch {
    /// Up to 1,000 points. One that is out of range is reported, and the others are stored.
    #[garde(length(max = MAX_BATCH_SIZE))]
    pub points: Vec<TrackPoint>,
    #[garde(dive)]
    pub totals: DayTotals,
    /// Ignored if out of range, or older than the stored fix.
    #[schema(required)]
    pub latest_fix: Option<Fix>,
    /// Ignored unless between 0 and 100.
    #[schema(required)]
    pub battery_percent: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct RejectedPoint {
    pub sequence: i32,
    /// The field that is out of range.
    pub field: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PointBatchAcknowledgement {
    pub day_id: Uuid,
    /// The highest sequence in this batch, stored or rejected, or 0 for an empty batch.
    pub acknowledged_sequence: i32,
    pub rejected_points: Vec<RejectedPoint>,
    pub has_unread_messages: bool,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PointPageQuery {
    /// Returns the points above this sequence. Defaults to 0.
    #[garde(range(min = 0))]
    pub after_sequence: Option<i32>,
    /// At most 5,000, which is the default.
    #[garde(range(min = 1, max = MAX_PAGE_SIZE))]
    pub limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PointPage {
    pub day_id: Uuid,
    pub points: Vec<TrackPoint>,
    /// The `afterSequence` of the next page, or null on the last page.
    #[schema(required)]
    pub next_after_sequence: Option<i32>,
}
