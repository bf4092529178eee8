use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::types::{Day, DayDetail, DayPatch, DayState, NewDay};
use super::{DAY, queries, require_day};
use crate::alerts::SafetyTransaction;
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::geometry::{self, Resolution};
use crate::guardians;
use crate::http::{ValidJson, ValidPath};
use crate::state::AppState;
use crate::tombstones::{self, Deletion};
use crate::trips;

/// Returns a day with its finest lines and profile.
#[utoipa::path(get, path = "/days/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = DayDetail)))]
pub async fn get_day(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<DayDetail>> {
    require_day(&state.pool, user.id, id).await?;
    geometry::refresh_geometry(&state.pool, id).await?;
    // Read again, since the refresh may have changed the places.
    let day = require_day(&state.pool, user.id, id).await?;
    let mut geometries =
        geometry::queries::find_geometries(&state.pool, &[id], Resolution::Fine).await?;
    Ok(Json(DayDetail {
        day,
        geometry: geometries.remove(&id).unwrap_or_default(),
    }))
}

/// Creates the day if it does not exist, and otherwise changes nothing.
#[utoipa::path(
    put, path = "/days/{id}", params(("id" = Uuid, Path)), request_body = NewDay,
    responses((status = OK, body = Day)),
)]
pub async fn create_day(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(new_day): ValidJson<NewDay>,
) -> ApiResult<Json<Day>> {
    let mut transaction = state.pool.begin().await?;
    trips::require_locked_trip(&mut transaction, user.id, new_day.trip_id).await?;
    queries::insert_day(&mut *transaction, user.id, id, &new_day, state.clock.now()).await?;
    tombstones::require_not_deleted(&mut *transaction, DAY, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(require_day(&state.pool, user.id, id).await?))
}

/// Changes the given fields, except those that have a newer change.
#[utoipa::path(
    patch, path = "/days/{id}", params(("id" = Uuid, Path)), request_body = DayPatch,
    responses((status = OK, body = Day)),
)]
pub async fn update_day(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(mut patch): ValidJson<DayPatch>,
) -> ApiResult<Json<Day>> {
    patch.changed_at_ms = state.clock.clamp_change_time_ms(patch.changed_at_ms);
    if patch.state.is_none() && (patch.ended_at.is_some() || patch.final_point_count.is_some()) {
        return Err(ApiError::invalid_field(
            "state",
            "is required with endedAt or finalPointCount",
        ));
    }
    let mut transaction = state.pool.begin().await?;
    queries::update_day_text(&mut *transaction, user.id, id, &patch).await?;
    if let Some(day_state) = patch.state {
        queries::update_day_state(&mut *transaction, user.id, id, day_state, &patch).await?;
    }
    transaction.commit().await?;

    let day = require_day(&state.pool, user.id, id).await?;
    if patch.state == Some(DayState::Ended) {
        let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
        guardians::changes::record_day_end(&mut transaction, id).await?;
        transaction.commit().await?;
    }
    if day.is_fully_uploaded {
        geometry::refresh_geometry(&state.pool, id).await?;
    }
    Ok(Json(require_day(&state.pool, user.id, id).await?))
}

/// Deletes the day with its points. Repeating it succeeds.
#[utoipa::path(delete, path = "/days/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Deletion)))]
pub async fn delete_day(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_day(&mut *transaction, user.id, id).await?;
    tombstones::record_deletion(&mut *transaction, DAY, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(
        tombstones::confirm_deletion(&state.pool, DAY, user.id, id).await?,
    ))
}
