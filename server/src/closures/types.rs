use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::ImageFields;
use crate::validation::{validate_number, validate_text, validate_time};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Closure {
    pub id: Uuid,
    pub lat: f64,
    pub lon: f64,
    /// Can be empty.
    pub note: String,
    /// The size of the image at `/closures/{id}/photo/display`.
    pub width_px: i32,
    pub height_px: i32,
    /// The caller reported it, and so may delete it.
    pub is_mine: bool,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosureList {
    pub route_id: Uuid,
    /// Newest first.
    pub closures: Vec<Closure>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewClosure {
    pub id: Uuid,
    pub route_id: Uuid,
    #[garde(range(min = -90.0, max = 90.0), custom(validate_number))]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0), custom(validate_number))]
    pub lon: f64,
    #[serde(default)]
    #[garde(length(chars, max = 280), custom(validate_text))]
    pub note: String,
    /// When the user made the report. A future time is replaced by the server's.
    #[garde(custom(validate_time))]
    pub created_at: DateTime<Utc>,
}

/// The parts of the multipart body.
#[derive(Deserialize, ToSchema)]
#[expect(dead_code, reason = "only describes the body")]
pub struct ClosureUpload {
    #[serde(flatten)]
    closure: NewClosure,
    #[serde(flatten)]
    image: ImageFields,
}
