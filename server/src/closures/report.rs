use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Closure, ClosureUpload, NewClosure};
use super::{CLOSURE, RATE_LIMIT_WINDOW, queries};
use crate::error::{ApiError, ApiResult};
use crate::http::Uploader;
use crate::media::{ImageUpload, retain_directory, store_image};
use crate::quotas::require_within_quota;
use crate::routes::{self, require_route};
use crate::state::AppState;
use crate::tombstones::require_not_deleted;
use crate::users::queries::lock_user;

const MAX_REPORTS_PER_WINDOW: i64 = 10;

/// Stores the closure if it does not exist, and otherwise changes nothing.
#[utoipa::path(
    post, path = "/closures", request_body(content = ClosureUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Closure)),
)]
pub async fn report_closure(
    State(state): State<AppState>,
    user: Uploader,
    ImageUpload {
        fields: closure,
        file,
    }: ImageUpload<NewClosure>,
) -> ApiResult<Json<Closure>> {
    // Checked before the image is processed and again after, so that no lock is held meanwhile.
    let mut transaction = state.pool.begin().await?;
    if let Some(existing) = check_report(&state, &mut transaction, user.id, closure.id).await? {
        return Ok(Json(existing));
    }
    transaction.rollback().await?;
    require_near_route(&state, user.id, &closure).await?;

    let image = store_image(&state, user.id, "closures", file).await?;

    let mut transaction = state.pool.begin().await?;
    if let Some(existing) = check_report(&state, &mut transaction, user.id, closure.id).await? {
        return Ok(Json(existing));
    }
    queries::insert_closure(
        &mut transaction,
        user.id,
        &closure,
        &image,
        state.clock.now(),
    )
    .await?;
    let stored = queries::find_own_closure(&mut *transaction, user.id, closure.id)
        .await?
        .ok_or_else(|| ApiError::not_found(CLOSURE.0))?;
    retain_directory(&mut transaction, &image.directory).await?;
    transaction.commit().await?;
    Ok(Json(stored))
}

/// Locks the account, and fails if it may not report `id`. Returns the closure if already stored.
async fn check_report(
    state: &AppState,
    transaction: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<Option<Closure>> {
    lock_user(transaction, user_id).await?;
    if let Some(existing) = queries::find_own_closure(&mut *transaction, user_id, id).await? {
        return Ok(Some(existing));
    }
    require_not_deleted(&mut *transaction, CLOSURE, user_id, id).await?;
    let closure_count =
        queries::count_unexpired_closures(&mut *transaction, user_id, state.clock.now()).await?;
    let quota = state.settings.quotas.closures_per_account;
    require_within_quota("unexpired closures", closure_count + 1, quota)?;
    let since = state.clock.now() - RATE_LIMIT_WINDOW;
    if queries::count_submissions_since(transaction, user_id, since).await?
        >= MAX_REPORTS_PER_WINDOW
    {
        return Err(ApiError::rate_limited(format!(
            "an account may report {MAX_REPORTS_PER_WINDOW} closures an hour"
        )));
    }
    Ok(None)
}

async fn require_near_route(
    state: &AppState,
    user_id: Uuid,
    closure: &NewClosure,
) -> ApiResult<()> {
    let route = require_route(&state.pool, user_id, closure.route_id).await?;
    let range_m = route.closure_range_m;
    if routes::queries::is_near_route(&state.pool, route.id, closure.lat, closure.lon, range_m)
        .await?
    {
        return Ok(());
    }
    Err(ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "too_far_from_route",
        format!("lat and lon must be within {range_m} m of the route"),
    ))
}
