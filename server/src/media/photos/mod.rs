//! The photos of a trip.

mod handlers;
pub mod queries;
mod types;
mod upload;

use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use super::create_upload_limit;
use crate::state::AppState;
use crate::tombstones::EntityKind;

pub use types::{Photo, PhotoSource};

const PHOTO: EntityKind = EntityKind("photo");
const FREE_IMPORT_LIMIT: i64 = 20;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_photo).layer(create_upload_limit()))
        .routes(routes!(handlers::get_photo_image))
        .routes(routes!(handlers::list_photos))
        .routes(routes!(handlers::move_photo, handlers::delete_photo))
}
