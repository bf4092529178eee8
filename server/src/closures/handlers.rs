use axum::Json;
use axum::extract::{Request, State};
use axum::response::Response;
use uuid::Uuid;

use super::types::ClosureList;
use super::{CLOSURE, queries, remove_closure};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidPath;
use crate::media::{ImageSize, JpegFile, serve_image};
use crate::routes::require_route;
use crate::state::AppState;
use crate::tombstones::{self, Deletion};

/// Lists the route's closures and, unless it is an overview, all others within 100 m of its lines.
#[utoipa::path(get, path = "/routes/{id}/closures", params(("id" = Uuid, Path)), responses((status = OK, body = ClosureList)))]
pub async fn list_closures(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(route_id): ValidPath<Uuid>,
) -> ApiResult<Json<ClosureList>> {
    require_route(&state.pool, user.id, route_id).await?;
    let closures =
        queries::list_closures(&state.pool, user.id, route_id, state.clock.now()).await?;
    Ok(Json(ClosureList { route_id, closures }))
}

/// Returns the photo of an unexpired closure.
#[utoipa::path(
    get, path = "/closures/{id}/photo/{size}", params(("id" = Uuid, Path), ("size" = inline(ImageSize), Path)),
    responses((status = OK, body = JpegFile, content_type = "image/jpeg")),
)]
pub async fn get_closure_image(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath((id, size)): ValidPath<(Uuid, ImageSize)>,
    request: Request,
) -> ApiResult<Response> {
    let directory = queries::find_image_directory(&state.pool, user.id, id, state.clock.now())
        .await?
        .ok_or_else(|| ApiError::not_found(CLOSURE.0))?;
    serve_image(&state, &directory, size, request).await
}

/// Deletes a closure that the account reported. Repeating it succeeds.
#[utoipa::path(delete, path = "/closures/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Deletion)))]
pub async fn delete_closure(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    remove_closure(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(
        tombstones::confirm_deletion(&state.pool, CLOSURE, user.id, id).await?,
    ))
}
