//! Assembles the resources into one router and one `OpenAPI` document.

use axum::Router;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::http::{middleware, openapi};
use crate::state::AppState;

fn merge_resources() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::create_base_document())
        .merge(crate::alerts::router())
        .merge(crate::apple::router())
        .merge(crate::auth::router())
        .merge(crate::closures::router())
        .merge(crate::days::router())
        .merge(crate::entitlements::router())
        .merge(crate::guardians::router())
        .merge(crate::health::router())
        .merge(crate::inbox::router())
        .merge(crate::legal::router())
        .merge(crate::media::router())
        .merge(crate::moderation::router())
        .merge(crate::pages::router())
        .merge(crate::pals::router())
        .merge(crate::passive_points::router())
        .merge(crate::points::router())
        .merge(crate::public_trips::router())
        .merge(crate::reels::router())
        .merge(crate::routes::router())
        .merge(crate::shares::router())
        .merge(crate::trips::router())
        .merge(crate::users::router())
}

pub fn build_router(state: AppState) -> Router {
    middleware::apply_middleware(merge_resources().into()).with_state(state)
}

pub fn build_openapi() -> OpenApi {
    openapi::add_error_responses(merge_resources().into_openapi())
}
