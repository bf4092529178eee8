//! The sign-in page, which accepts any address and posts the result to the callback as Apple does.

use std::sync::Arc;

use askama::Template;
use axum::Router;
use axum::extract::{Query, State};
use axum::response::Html;
use axum::routing::get;
use daymark_server::error::ApiResult;
use serde::Deserialize;

use super::FakeApple;

pub const PATH: &str = "/dev/apple/authorize";

#[derive(Deserialize)]
struct AuthorizationRequest {
    redirect_uri: String,
    state: String,
    nonce: String,
    /// Added by the page's own form.
    email: Option<String>,
}

#[derive(Template)]
#[template(path = "apple.html")]
struct AuthorizationPage {
    request: AuthorizationRequest,
    code: Option<String>,
}

pub fn router(apple: Arc<FakeApple>) -> Router {
    Router::new()
        .route(PATH, get(render_authorization))
        .with_state(apple)
}

async fn render_authorization(
    State(apple): State<Arc<FakeApple>>,
    Query(request): Query<AuthorizationRequest>,
) -> ApiResult<Html<String>> {
    let email = request.email.as_deref();
    let code = email.map(|email| apple.issue_code(apple.build_claims(email, &request.nonce)));
    Ok(Html(AuthorizationPage { request, code }.render()?))
}
