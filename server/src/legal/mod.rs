//! The privacy, terms, contact, deletion and credits pages, which the app and the stores link to.

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use clap::builder::NonEmptyStringValueParser;
use lettre::Address;
use utoipa_axum::router::OpenApiRouter;

use crate::pages::render_page;
use crate::state::AppState;

#[derive(clap::Args)]
pub struct OperatorSettings {
    /// Legal name of the person or company that runs this service
    #[arg(long, env, value_parser = NonEmptyStringValueParser::new())]
    pub operator_name: String,

    /// E-mail address for support, privacy requests and reports
    #[arg(long, env)]
    pub contact_email: Address,
}

/// Creates the handler of a template whose only variable is `operator`.
macro_rules! serve_template {
    ($path:literal) => {{
        #[derive(Template)]
        #[template(path = $path)]
        struct Page<'a> {
            operator: &'a OperatorSettings,
        }
        get(async |State(state): State<AppState>| {
            let operator = &state.settings.operator;
            render_page(&state, StatusCode::OK, &Page { operator })
        })
    }};
}

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .route("/contact", serve_template!("pages/legal/contact.html"))
        .route("/credits", serve_template!("pages/legal/credits.html"))
        .route(
            "/delete-account",
            serve_template!("pages/legal/delete_account.html"),
        )
        .route("/privacy", serve_template!("pages/legal/privacy.html"))
        .route("/terms", serve_template!("pages/legal/terms.html"))
}
