//! E-mail sign-in, sessions, and the extractors that authenticate a request.

mod codes;
mod email;
mod handlers;
mod queries;
mod session;
mod token;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use session::{AuthUser, AuthUserAllowingExpired, create_session};
pub use token::{SessionClaims, TokenSigner};
pub use types::SignIn;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_sign_in_methods))
        .routes(routes!(handlers::start_email_sign_in))
        .routes(routes!(handlers::verify_email_sign_in))
        .routes(routes!(handlers::delete_session))
}
