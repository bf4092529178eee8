use axum::Json;
use axum::extract::{Request, State};
use axum::response::Response;
use uuid::Uuid;

use super::types::{Photo, PhotoList, PhotoMove};
use super::{PHOTO, queries};
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::http::{ValidJson, ValidPath};
use crate::media::{ImageSize, JpegFile, serve_image};
use crate::state::AppState;
use crate::tombstones::{Deletion, explain_missing_entity, insert_tombstones};
use crate::trips::{require_locked_trip, require_trip};

/// Lists all of a trip's photos.
#[utoipa::path(get, path = "/trips/{id}/photos", params(("id" = Uuid, Path)), responses((status = OK, body = PhotoList)))]
pub async fn list_photos(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
) -> ApiResult<Json<PhotoList>> {
    require_trip(&state.pool, user.id, trip_id).await?;
    let photos = queries::list_photos(&state.pool, trip_id).await?;
    Ok(Json(PhotoList { trip_id, photos }))
}

/// Returns the image of one of the account's photos.
#[utoipa::path(
    get, path = "/media/{id}/{size}", params(("id" = Uuid, Path), ("size" = inline(ImageSize), Path)),
    responses((status = OK, body = JpegFile, content_type = "image/jpeg")),
)]
pub async fn get_photo_image(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath((id, size)): ValidPath<(Uuid, ImageSize)>,
    request: Request,
) -> ApiResult<Response> {
    match queries::find_owned_directory(&state.pool, user.id, id).await? {
        Some(directory) => serve_image(&state, &directory, size, request).await,
        None => Err(explain_missing_entity(&state.pool, PHOTO, user.id, id).await),
    }
}

/// Changes the photo's position, unless it has a newer change.
#[utoipa::path(
    patch, path = "/trips/{id}/photos/{photoId}", params(("id" = Uuid, Path), ("photoId" = Uuid, Path)),
    request_body = PhotoMove, responses((status = OK, body = Photo)),
)]
pub async fn move_photo(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath((trip_id, id)): ValidPath<(Uuid, Uuid)>,
    ValidJson(mut change): ValidJson<PhotoMove>,
) -> ApiResult<Json<Photo>> {
    change.changed_at_ms = state.clock.clamp_change_time_ms(change.changed_at_ms);
    require_trip(&state.pool, user.id, trip_id).await?;
    queries::update_position(&state.pool, trip_id, id, &change).await?;
    match queries::find_photo(&state.pool, trip_id, id).await? {
        Some(photo) => Ok(Json(photo)),
        None => Err(explain_missing_entity(&state.pool, PHOTO, user.id, id).await),
    }
}

/// Deletes the photo. It succeeds for an id that is not stored, and refuses that id's later upload.
#[utoipa::path(
    delete, path = "/trips/{id}/photos/{photoId}", params(("id" = Uuid, Path), ("photoId" = Uuid, Path)),
    responses((status = OK, body = Deletion)),
)]
pub async fn delete_photo(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath((trip_id, id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    require_locked_trip(&mut transaction, user.id, trip_id).await?;
    queries::delete_photo(&mut *transaction, trip_id, id).await?;
    insert_tombstones(&mut *transaction, PHOTO, user.id, &[id]).await?;
    transaction.commit().await?;
    Ok(Json(Deletion { id }))
}
