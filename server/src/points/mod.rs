//! A day's track points.

mod handlers;
pub mod queries;
mod ranges;
mod types;
mod upload;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use ranges::{ACCURACY_RANGE_M, ALTITUDE_RANGE_M, MAX_SEQUENCE, TIME_RANGE_MS};
pub use types::{Fix, RejectedPoint, TrackPoint};
pub use upload::{PointUpload, UploadOutcome, append_new_points};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::upload_points, handlers::list_points))
}
