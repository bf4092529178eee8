use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::points::{RejectedPoint, TrackPoint};

#[derive(Deserialize, Validate, ToSchema)]
pub struct PassivePointBatch {
    /// Up to 1,000 points, with `sequence` counting within the trip. One that is out of range, or
    /// whose `accuracyM` is over 500, is reported, and the others are stored.
    #[garde(length(max = 1000))]
    pub points: Vec<TrackPoint>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PassivePointBatchAcknowledgement {
    pub trip_id: Uuid,
    /// The highest sequence in this batch, stored or rejected, or 0 for an empty batch.
    pub acknowledged_sequence: i32,
    pub rejected_points: Vec<RejectedPoint>,
}
