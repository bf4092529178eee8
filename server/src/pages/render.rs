use askama::Template;
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};

use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "pages/notice.html")]
struct NoticePage<'a> {
    title: &'a str,
    message: &'a str,
}

/// The policy allows no inline script or style, and no other origin than the tiles'. A page's
/// address is its secret, so it is sent in no Referer header and offered to no search engine.
pub fn render_page(
    state: &AppState,
    status: StatusCode,
    page: &impl Template,
) -> ApiResult<Response> {
    let tile_origins = state.settings.pages.tiles.list_origins().join(" ");
    let policy = format!(
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; \
         worker-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'; \
         img-src 'self' data: blob: {tile_origins}; connect-src 'self' {tile_origins}"
    );
    let headers = [
        (header::CONTENT_SECURITY_POLICY.as_str(), policy.trim_end()),
        (header::REFERRER_POLICY.as_str(), "no-referrer"),
        ("x-robots-tag", "noindex"),
    ];
    Ok((status, headers, Html(page.render()?)).into_response())
}

/// A page with only an illustration, a heading and a message.
pub fn render_notice(
    state: &AppState,
    status: StatusCode,
    title: &str,
    message: &str,
) -> ApiResult<Response> {
    render_page(state, status, &NoticePage { title, message })
}

pub fn render_not_found(state: &AppState) -> ApiResult<Response> {
    render_notice(
        state,
        StatusCode::NOT_FOUND,
        "This link doesn’t work",
        "Check that you have the whole link, or ask the traveller to send it again.",
    )
}
