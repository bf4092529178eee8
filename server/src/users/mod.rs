//! The signed-in account's profile, and its deletion.

mod deletion;
mod deletion_notices;
mod handlers;
pub mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use deletion::delete_account_by_email;
pub use deletion_notices::send_deletion_notices;
pub use types::{Units, User};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::get_me,
        handlers::update_me,
        handlers::delete_me
    ))
}

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}
