use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{
    DefaultPredicate, NotForContentType, Predicate, SizeAbove,
};
use tracing::Instrument;

use crate::error::ApiError;
use crate::state::AppState;

/// A route that takes files raises this with a `DefaultBodyLimit` layer of its own.
const MAX_BODY_BYTES: usize = 512 * 1024;
/// Long enough for an upload over a weak mobile connection.
const REQUEST_TIMEOUT: Duration = Duration::from_mins(5);
const MIN_COMPRESSED_BYTES: u16 = 1024;
/// Most large bodies are encoded polylines, which higher levels hardly shrink further.
const COMPRESSION_LEVEL: CompressionLevel = CompressionLevel::Precise(2);

pub fn apply_middleware(router: Router<AppState>) -> Router<AppState> {
    let compression_predicate = DefaultPredicate::new()
        .and(SizeAbove::new(MIN_COMPRESSED_BYTES.into()))
        .and(NotForContentType::const_new("video/"));
    // The codes differ from `not_found`, which tells a client that its entity does not exist.
    router
        .fallback(async || ApiError::new(StatusCode::NOT_FOUND, "unknown_route", "no such route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "unknown_route",
                "method not allowed",
            )
        })
        .layer((
            from_fn(supervise_request),
            CompressionLayer::new()
                .quality(COMPRESSION_LEVEL)
                .compress_when(compression_predicate),
            CatchPanicLayer::custom(|_| {
                ApiError::from(anyhow::anyhow!("handler panicked")).into_response()
            }),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
}

/// Applies the timeout and default headers, and logs the route's template. The URL itself is never
/// logged, since a path or query can hold a token or a position.
async fn supervise_request(request: Request, next: Next) -> Response {
    let route = request
        .extensions()
        .get()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", method = %request.method(), route);
    let start = Instant::now();
    let mut response = tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .instrument(span.clone())
        .await
        .unwrap_or_else(|_| {
            ApiError::new(StatusCode::REQUEST_TIMEOUT, "timeout", "request timed out")
                .into_response()
        });

    let (status, duration) = (response.status(), start.elapsed());
    if status.is_client_error() || status.is_server_error() {
        tracing::info!(parent: &span, status = status.as_u16(), ?duration);
    } else {
        tracing::debug!(parent: &span, status = status.as_u16(), ?duration);
    }

    let headers = response.headers_mut();
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    response
}
