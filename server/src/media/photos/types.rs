use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::ImageFields;
use crate::validation::{MAX_TIME_MS, validate_non_blank_text, validate_number, validate_time};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "photo_source", rename_all = "lowercase")]
pub enum PhotoSource {
    Camera,
    Import,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub trip_id: Uuid,
    #[schema(required)]
    pub day_id: Option<Uuid>,
    pub lat: f64,
    pub lon: f64,
    pub taken_at: DateTime<Utc>,
    pub source: PhotoSource,
    #[schema(required)]
    pub fingerprint: Option<String>,
    /// Of the display size.
    pub width_px: i32,
    pub height_px: i32,
    /// A path on this server, which needs the owner's session.
    pub url: String,
    pub thumbnail_url: String,
    /// Relative to `MEDIA_DIRECTORY`.
    #[serde(skip)]
    pub directory: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoList {
    pub trip_id: Uuid,
    /// Oldest first.
    pub photos: Vec<Photo>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewPhoto {
    pub id: Uuid,
    pub trip_id: Uuid,
    pub day_id: Option<Uuid>,
    #[garde(range(min = -90.0, max = 90.0), custom(validate_number))]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0), custom(validate_number))]
    pub lon: f64,
    #[garde(custom(validate_time))]
    pub taken_at: DateTime<Utc>,
    pub source: PhotoSource,
    /// Equal each time the same image is picked. A trip holds one photo per fingerprint.
    #[garde(length(max = 512), inner(custom(validate_non_blank_text)))]
    pub fingerprint: Option<String>,
}

/// The parts of a photo's multipart request.
#[derive(Deserialize, ToSchema)]
#[expect(dead_code, reason = "only describes the request body")]
pub struct PhotoUpload {
    #[serde(flatten)]
    photo: NewPhoto,
    #[serde(flatten)]
    image: ImageFields,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoMove {
    /// When the user made the change. The position keeps its newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    #[garde(range(min = -90.0, max = 90.0))]
    pub lat: f64,
    #[garde(range(min = -180.0, max = 180.0))]
    pub lon: f64,
}
