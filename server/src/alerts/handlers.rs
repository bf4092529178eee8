use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::request::AlertUpload;
use super::types::{Alert, AlertList};
use super::{status, upload};
use crate::auth::AuthUserAllowingExpired;
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath};
use crate::state::AppState;

/// Creates or advances an alert, and updates its position while it is open. It can be repeated or
/// delayed, depends on no other request, and has no rate limit.
#[utoipa::path(post, path = "/alerts", request_body = AlertUpload, responses((status = OK, body = Alert)))]
pub async fn upload_alert(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
    ValidJson(mut body): ValidJson<AlertUpload>,
) -> ApiResult<Json<Alert>> {
    body.remove_invalid_values();
    upload::apply_upload(&state, user.id, &body).await?;
    get_alert(State(state), user, ValidPath(body.id)).await
}

/// Returns an alert with the state of its delivery.
#[utoipa::path(get, path = "/alerts/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Alert)))]
pub async fn get_alert(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Alert>> {
    let alert = status::find_alert(&state.pool, user.id, id, state.clock.now()).await?;
    alert.map(Json).ok_or_else(|| ApiError::not_found("alert"))
}

/// Lists the account's pending and sent alerts, including those that the server raised.
#[utoipa::path(get, path = "/alerts", responses((status = OK, body = AlertList)))]
pub async fn list_open_alerts(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
) -> ApiResult<Json<AlertList>> {
    let mut alerts = Vec::new();
    for id in status::list_open_alert_ids(&state.pool, user.id).await? {
        alerts.extend(status::find_alert(&state.pool, user.id, id, state.clock.now()).await?);
    }
    Ok(Json(AlertList { alerts }))
}
