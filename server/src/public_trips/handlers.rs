use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::types::{PublicPage, PublicPagePatch};
use super::{format_page_url, queries};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath};
use crate::privacy::{PrivacyRules, describe_hidden_content};
use crate::state::AppState;
use crate::trips::require_locked_trip;

/// Returns the page's address and settings, and what it hides.
#[utoipa::path(
    get, path = "/trips/{id}/public-page", params(("id" = Uuid, Path)),
    responses((status = OK, body = PublicPage)),
)]
pub async fn get_public_page(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
) -> ApiResult<Json<PublicPage>> {
    prepare_page(&state, &user, trip_id, None).await
}

/// Changes the page's settings, or resets its address.
#[utoipa::path(
    patch, path = "/trips/{id}/public-page", params(("id" = Uuid, Path)),
    request_body = PublicPagePatch, responses((status = OK, body = PublicPage)),
)]
pub async fn update_public_page(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(mut patch): ValidJson<PublicPagePatch>,
) -> ApiResult<Json<PublicPage>> {
    patch.changed_at_ms = state.clock.clamp_change_time_ms(patch.changed_at_ms);
    prepare_page(&state, &user, trip_id, Some(patch)).await
}

/// Creates the page if the trip has none, applies `patch`, and returns the result.
async fn prepare_page(
    state: &AppState,
    user: &AuthUser,
    trip_id: Uuid,
    patch: Option<PublicPagePatch>,
) -> ApiResult<Json<PublicPage>> {
    let mut transaction = state.pool.begin().await?;
    require_locked_trip(&mut transaction, user.id, trip_id).await?;
    queries::insert_page(&mut *transaction, trip_id).await?;
    if let Some(patch) = patch {
        queries::update_page(&mut *transaction, trip_id, &patch).await?;
    }
    transaction.commit().await?;

    let page = queries::find_trip_page(&state.pool, trip_id)
        .await?
        .ok_or_else(|| ApiError::not_found("trip"))?;
    let rules = PrivacyRules::load(&state.pool, trip_id).await?;
    Ok(Json(PublicPage {
        trip_id,
        url: format_page_url(state, &page.slug),
        slug: page.slug,
        is_enabled: page.is_enabled,
        has_zones: page.has_zones,
        anonymous: page.anonymous,
        hidden: describe_hidden_content(&state.pool, &rules).await?,
    }))
}
