//! A trip's public page: the owner's controls, and what a reader with the slug receives.

mod charts;
mod figures;
mod handlers;
mod images;
mod page;
mod queries;
mod story;
mod types;

use axum::routing::get;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::get_public_page,
            handlers::update_public_page
        ))
        .route("/public-trip/{slug}", get(page::get_story))
        .route("/public-trip/{slug}/preview.jpg", get(images::get_preview))
        .route(
            "/public-trip/{slug}/photos/{key}/{size}",
            get(images::get_photo),
        )
}

fn format_page_url(state: &AppState, slug: &str) -> String {
    let base_url = state.settings.public_url.as_str().trim_end_matches('/');
    format!("{base_url}/public-trip/{slug}")
}
