use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{NewPhoto, Photo, PhotoSource, PhotoUpload};
use super::{FREE_IMPORT_LIMIT, PHOTO, queries};
use crate::days::DAY;
use crate::error::{ApiError, ApiResult};
use crate::http::Uploader;
use crate::media::{ImageUpload, retain_directory, store_image};
use crate::quotas::require_within_quota;
use crate::state::AppState;
use crate::tombstones::{explain_missing_entity, require_not_deleted};
use crate::trips::require_locked_trip;
use crate::users;

/// Stores the photo if it does not exist, and otherwise changes nothing.
#[utoipa::path(
    post, path = "/media", request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Photo)),
)]
pub async fn upload_photo(
    State(state): State<AppState>,
    user: Uploader,
    ImageUpload {
        fields: photo,
        file,
    }: ImageUpload<NewPhoto>,
) -> ApiResult<Json<Photo>> {
    // Checked before the image is processed and again after, so that no lock is held meanwhile.
    let mut transaction = state.pool.begin().await?;
    if let Some(existing) = check_upload(&state, &mut transaction, user.id, &photo).await? {
        return Ok(Json(existing));
    }
    transaction.rollback().await?;
    let photo_count = queries::count_owned_photos(&state.pool, user.id).await?;
    let quota = state.settings.quotas.photos_per_account;
    require_within_quota("photos", photo_count + 1, quota)?;

    let image = store_image(&state, user.id, &photo.trip_id.to_string(), file).await?;

    let mut transaction = state.pool.begin().await?;
    if let Some(existing) = check_upload(&state, &mut transaction, user.id, &photo).await? {
        return Ok(Json(existing));
    }
    queries::insert_photo(&mut *transaction, &photo, &image).await?;
    let stored = queries::find_photo(&mut *transaction, photo.trip_id, photo.id)
        .await?
        .ok_or_else(|| ApiError::not_found(PHOTO.0))?;
    retain_directory(&mut transaction, &image.directory).await?;
    transaction.commit().await?;
    Ok(Json(stored))
}

/// Locks the trip, and fails if it cannot take `photo`. Returns the photo if it is already stored.
async fn check_upload(
    state: &AppState,
    transaction: &mut PgConnection,
    user_id: Uuid,
    photo: &NewPhoto,
) -> ApiResult<Option<Photo>> {
    require_locked_trip(transaction, user_id, photo.trip_id).await?;
    if let Some(existing) = queries::find_photo(&mut *transaction, photo.trip_id, photo.id).await? {
        return Ok(Some(existing));
    }
    require_not_deleted(&mut *transaction, PHOTO, user_id, photo.id).await?;
    if let Some(day_id) = photo.day_id
        && !queries::lock_day(&mut *transaction, photo.trip_id, day_id).await?
    {
        return Err(explain_missing_entity(transaction, DAY, user_id, day_id).await);
    }

    let fingerprint = photo.fingerprint.as_deref();
    let imports = queries::summarize_imports(&mut *transaction, photo.trip_id, fingerprint).await?;
    if imports.has_fingerprint {
        let message = "trip already has a photo with this fingerprint";
        return Err(ApiError::new(
            StatusCode::CONFLICT,
            "duplicate_photo",
            message,
        ));
    }
    if photo.source == PhotoSource::Import
        && imports.import_count >= FREE_IMPORT_LIMIT
        && !users::queries::get_user(transaction, user_id, state.clock.now())
            .await?
            .is_pro
    {
        let message = format!("a free account may import {FREE_IMPORT_LIMIT} photos per trip");
        return Err(ApiError::new(
            StatusCode::PAYMENT_REQUIRED,
            "pro_required",
            message,
        ));
    }
    Ok(None)
}
