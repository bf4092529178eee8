use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::users::Units;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "reel_state", rename_all = "lowercase")]
pub enum ReelState {
    Queued,
    Rendering,
    Ready,
    /// Requesting the reel again starts a new render.
    Failed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reel {
    /// Stays the same while the content does, so it can name a downloaded file.
    pub id: Uuid,
    pub trip_id: Uuid,
    /// Null for the whole trip.
    #[schema(required)]
    pub day_id: Option<Uuid>,
    pub state: ReelState,
    /// From 0 to 1.
    pub progress: f64,
    pub has_watermark: bool,
    /// A path on this server, which needs the owner's session. Null until the reel is ready.
    #[schema(required)]
    pub video_url: Option<String>,
    /// Relative to `MEDIA_DIRECTORY`.
    #[serde(skip)]
    pub directory: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ReelRequest {
    /// Without it, the reel shows every day that is ended and fully uploaded.
    pub day_id: Option<Uuid>,
    /// Defaults to the account's units.
    pub units: Option<Units>,
}

/// The body of a video response.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes the response body")]
pub struct Mp4File(Vec<u8>);
