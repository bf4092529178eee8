//! Live links: the owner's controls, and what a viewer with the token receives.

mod cursor;
mod handlers;
mod live;
mod live_queries;
mod live_types;
mod page;
mod queries;
mod snapshot;
mod types;

use axum::routing::get;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use live_queries::{Poll, PollRequest, poll_shares};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_shares))
        .routes(routes!(
            handlers::get_share,
            handlers::create_share,
            handlers::revoke_share
        ))
        .routes(routes!(live::get_live_update))
        .routes(routes!(live::get_live_photo))
        .route("/live-map/{token}", get(page::get_live_page))
}
