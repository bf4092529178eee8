use axum::extract::{Request, State};
use axum::http::header;
use axum::response::{IntoResponse, Response};
use sha2::{Digest, Sha256};
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::queries::{self, PageRecord};
use super::story::{format_summary, format_title};
use crate::error::{ApiError, ApiResult};
use crate::http::ValidPath;
use crate::media::{ImageSize, photos, serve_image};
use crate::privacy::{PrivacyRules, describe_reel, publish_trip};
use crate::state::AppState;

/// Anyone with the address can ask for a preview, so an instance draws one at a time.
static PREVIEW_PERMITS: Semaphore = Semaphore::const_new(1);

/// Names a photo without revealing its id, or linking one of a trip's addresses to another.
pub fn derive_photo_key(slug: &str, photo_id: Uuid) -> String {
    let digest = Sha256::new().chain_update(slug).chain_update(photo_id);
    let bytes = digest.finalize();
    let key = u64::from_be_bytes(std::array::from_fn(|index| bytes[index]));
    format!("{key:016x}")
}

pub async fn get_photo(
    State(state): State<AppState>,
    ValidPath((slug, key, size)): ValidPath<(String, String, ImageSize)>,
    request: Request,
) -> ApiResult<Response> {
    let (page, rules) = require_page(&state, &slug).await?;
    let photos = photos::queries::list_photos(&state.pool, page.trip_id).await?;
    let photo = (photos.iter())
        .find(|photo| derive_photo_key(&slug, photo.id) == key)
        .filter(|photo| rules.find_publishing_day(photo).is_some())
        .ok_or_else(|| ApiError::not_found("photo"))?;
    serve_image(&state, &photo.directory, size, request).await
}

/// The image of a link preview.
pub async fn get_preview(
    State(state): State<AppState>,
    ValidPath(slug): ValidPath<String>,
) -> ApiResult<Response> {
    let (page, rules) = require_page(&state, &slug).await?;
    let trip = publish_trip(&state.pool, &rules, None).await?;
    let (title, summary) = (format_title(&page), format_summary(&trip, page.units));
    let description = describe_reel(&state, &trip, title, summary, page.units)?;
    let permit = PREVIEW_PERMITS.acquire().await?;
    let jpeg = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        daymark_reel::render_link_preview(&description)
    })
    .await??;
    Ok(([(header::CONTENT_TYPE, "image/jpeg")], jpeg).into_response())
}

async fn require_page(state: &AppState, slug: &str) -> ApiResult<(PageRecord, PrivacyRules)> {
    let page = queries::find_enabled_page(&state.pool, slug)
        .await?
        .ok_or_else(|| ApiError::not_found("page"))?;
    let rules = PrivacyRules::load(&state.pool, page.trip_id).await?;
    Ok((page, rules))
}
