//! Sign in with Apple, through the system browser. `docs/accounts.md` describes the exchange.

mod app_links;
mod client;
mod config;
mod handlers;
mod identity;
mod queries;
mod revocations;
mod types;

use axum::routing::{get, post};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use app_links::AppLinkSettings;
pub use client::{AppleClient, AppleOptions};
pub use config::AppleConfig;
pub use identity::ISSUER;
pub use revocations::{revoke_due_tokens, schedule_revocations};

const CALLBACK_PATH: &str = "/auth/apple/callback";
/// The system hands this address to the app, once it has verified the app against this server.
const APP_LINK_PATH: &str = "/auth/apple/return";
const CONTINUE_PATH: &str = "/auth/apple/continue";

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::start_apple_sign_in))
        .routes(routes!(handlers::complete_apple_sign_in))
        .route(CALLBACK_PATH, post(handlers::redirect_to_app))
        .route(APP_LINK_PATH, get(app_links::redirect_to_continue_page))
        .route(CONTINUE_PATH, get(app_links::get_continue_page))
        .route(
            "/.well-known/apple-app-site-association",
            get(app_links::get_ios_association),
        )
        .route(
            "/.well-known/assetlinks.json",
            get(app_links::get_android_association),
        )
}
