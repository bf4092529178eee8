//! The route library, and the private routes that travellers import from GPX files.

mod handlers;
mod import;
pub mod queries;
mod search;
mod storage;
mod types;
mod upload;

use axum::extract::DefaultBodyLimit;
use sqlx::PgPool;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::tombstones::{EntityKind, explain_missing_entity};

pub use import::{ImportOptions, LIBRARY_GEOJSON, import_file, load_library};
pub use types::Route;

const ROUTE: EntityKind = EntityKind("route");
/// Holds the largest permitted route even if every coordinate has its longest encoding.
const MAX_ROUTE_BODY_BYTES: usize = 12 * 1024 * 1024;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_routes))
        .routes(routes!(handlers::get_route, handlers::delete_route))
        .routes(routes!(upload::create_route).layer(DefaultBodyLimit::max(MAX_ROUTE_BODY_BYTES)))
}

/// Returns a library route or one that `user_id` owns. Fails with 410 if they deleted it, else 404.
pub async fn require_route(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<Route> {
    match queries::find_route(pool, user_id, id).await? {
        Some(route) => Ok(route),
        None => Err(explain_missing_entity(pool, ROUTE, user_id, id).await),
    }
}
