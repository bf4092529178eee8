use axum::Json;
use axum::extract::State;

use super::types::{User, UserPatch};
use super::{deletion, queries};
use crate::auth::{AuthUser, SessionClaims};
use crate::error::ApiResult;
use crate::http::ValidJson;
use crate::presence;
use crate::state::AppState;
use crate::tombstones::Deletion;

/// Returns the signed-in account.
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
pub async fn get_me(State(state): State<AppState>, user: AuthUser) -> ApiResult<Json<User>> {
    Ok(Json(
        queries::get_user(&state.pool, user.id, state.clock.now()).await?,
    ))
}

/// Changes the given fields, except those that have a newer change.
#[utoipa::path(patch, path = "/me", request_body = UserPatch, responses((status = OK, body = User)))]
pub async fn update_me(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(mut patch): ValidJson<UserPatch>,
) -> ApiResult<Json<User>> {
    patch.changed_at_ms = state.clock.clamp_change_time_ms(patch.changed_at_ms);
    queries::update_user(&state.pool, user.id, &patch).await?;
    if patch.is_visible_to_pals == Some(true) {
        presence::queries::refresh_user_presence(&state.pool, user.id, state.clock.now()).await?;
    }
    get_me(State(state), user).await
}

/// Deletes the account and everything in it. Repeating it with the same token succeeds.
#[utoipa::path(delete, path = "/me", responses((status = OK, body = Deletion)))]
pub async fn delete_me(
    State(state): State<AppState>,
    claims: SessionClaims,
) -> ApiResult<Json<Deletion>> {
    if queries::has_user(&state.pool, claims.user_id).await? {
        let user = AuthUser::from_claims(&state, &claims).await?;
        deletion::delete_account(&state, user.id).await?;
    }
    Ok(Json(Deletion { id: claims.user_id }))
}
