//! The person who is told about a trip's alerts, their invitation, and their page.

pub mod changes;
mod contact;
mod handlers;
mod page;
pub mod queries;
mod types;

use axum::routing::get;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use contact::{is_phone_number, require_reachable_contact};
pub use types::{GuardianAnswer, GuardianSettings};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            handlers::get_guardian,
            handlers::save_guardian,
            handlers::remove_guardian,
        ))
        .routes(routes!(handlers::report_contact))
        .route(
            "/guardian/{token}",
            get(page::render_guardian_page).post(page::submit_guardian_form),
        )
        .merge(crate::sms::router())
}
