//! Sign in with Apple, through the system browser. `docs/accounts.md` describes the exchange.

mod client;
mod config;
mod handlers;
mod identity;
mod queries;
mod revocations;
mod types;

use axum::routing::post;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use client::{AppleClient, AppleOptions};
pub use config::AppleConfig;
pub use identity::ISSUER;
pub use revocations::{revoke_due_tokens, schedule_revocations};

const CALLBACK_PATH: &str = "/auth/apple/callback";

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::start_apple_sign_in))
        .routes(routes!(handlers::complete_apple_sign_in))
        .route(CALLBACK_PATH, post(handlers::redirect_to_app))
}
