//! The signed-in account's profile.

mod handlers;
pub mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use types::{Units, User};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_me, handlers::update_me))
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}
