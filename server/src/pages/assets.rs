use axum::body::Body;
use axum::extract::{Request, State};
use axum::http::{HeaderValue, header};
use axum::response::Response;
use tower_http::services::ServeDir;

use crate::error::ApiResult;
use crate::state::AppState;

/// The names of these files hold a hash of their contents.
const HASHED_PATH_PREFIX: &str = "/assets/hashed/";

/// Browsers revalidate the small entry files, which name the current hashed ones.
pub async fn serve_asset(State(state): State<AppState>, request: Request) -> ApiResult<Response> {
    let is_hashed = request.uri().path().starts_with(HASHED_PATH_PREFIX);
    let mut service = ServeDir::new(&state.settings.pages.web_directory)
        .append_index_html_on_directories(false)
        .precompressed_gzip();
    let mut response = service.try_call(request).await?.map(Body::new);
    let cache_control = if is_hashed && !response.status().is_client_error() {
        "public, max-age=31536000, immutable"
    } else {
        "no-cache"
    };
    response.headers_mut().insert(
        header::CACHE_CONTROL,
        HeaderValue::from_static(cache_control),
    );
    Ok(response)
}
