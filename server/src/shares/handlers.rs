use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::queries;
use super::types::{RevocationQuery, ShareList, ShareRequest, TripShare};
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::http::{ValidJson, ValidPath, ValidQuery, generate_url_token};
use crate::state::AppState;
use crate::trips::{require_locked_trip, require_trip};

/// Lists the working links of all the account's trips, whichever phone created them.
#[utoipa::path(get, path = "/shares", responses((status = OK, body = ShareList)))]
pub async fn list_shares(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<ShareList>> {
    let shares = queries::list_shares(&state, user.id, None).await?;
    Ok(Json(ShareList { shares }))
}

/// Returns the trip's working link, if it has one.
#[utoipa::path(get, path = "/trips/{id}/share", params(("id" = Uuid, Path)), responses((status = OK, body = TripShare)))]
pub async fn get_share(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
) -> ApiResult<Json<TripShare>> {
    require_trip(&state.pool, user.id, trip_id).await?;
    load_trip_share(&state, user.id, trip_id).await
}

/// Creates the link unless the trip has one or this id has ended, and applies `anonymous`.
#[utoipa::path(
    post, path = "/trips/{id}/share", params(("id" = Uuid, Path)), request_body = ShareRequest,
    responses((status = OK, body = TripShare)),
)]
pub async fn create_share(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(request): ValidJson<ShareRequest>,
) -> ApiResult<Json<TripShare>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    require_locked_trip(&mut transaction, user.id, trip_id).await?;
    let current_id = queries::find_share_id(&mut *transaction, trip_id).await?;
    let id = request.id.or(current_id).unwrap_or_else(Uuid::new_v4);
    queries::insert_share(&mut *transaction, trip_id, id, &generate_url_token(), now).await?;
    if let Some(anonymous) = request.anonymous {
        let changed_at_ms = request.changed_at_ms.unwrap_or(now.timestamp_millis());
        let changed_at_ms = state.clock.clamp_change_time_ms(changed_at_ms);
        queries::update_anonymous(&mut *transaction, trip_id, id, anonymous, changed_at_ms).await?;
    }
    transaction.commit().await?;
    load_trip_share(&state, user.id, trip_id).await
}

/// Ends the link for good. Repeating it succeeds.
#[utoipa::path(
    delete, path = "/trips/{id}/share", params(("id" = Uuid, Path), RevocationQuery),
    responses((status = OK, body = TripShare)),
)]
pub async fn revoke_share(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidQuery(query): ValidQuery<RevocationQuery>,
) -> ApiResult<Json<TripShare>> {
    let mut transaction = state.pool.begin().await?;
    require_locked_trip(&mut transaction, user.id, trip_id).await?;
    let current_id = queries::find_share_id(&mut *transaction, trip_id).await?;
    if let Some(id) = query.share_id.or(current_id) {
        queries::end_share(&mut *transaction, trip_id, id, state.clock.now()).await?;
    }
    transaction.commit().await?;
    load_trip_share(&state, user.id, trip_id).await
}

async fn load_trip_share(
    state: &AppState,
    owner_id: Uuid,
    trip_id: Uuid,
) -> ApiResult<Json<TripShare>> {
    let share = queries::list_shares(state, owner_id, Some(trip_id))
        .await?
        .pop();
    Ok(Json(TripShare { trip_id, share }))
}
