use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::summary::{load_list_items, summarize_trip};
use super::types::{NewTrip, Trip, TripDetail, TripList, TripPatch};
use super::{TRIP, queries, require_locked_trip, require_trip};
use crate::alerts::SafetyTransaction;
use crate::auth::AuthUser;
use crate::days::{self, DAY};
use crate::entitlements::{self, authorize_trip_mode};
use crate::error::{ApiError, ApiResult};
use crate::geometry::Resolution;
use crate::guardians;
use crate::http::{ValidJson, ValidPath};
use crate::passive_points::queries::count_entitled_points;
use crate::passive_points::{encode_passive_lines, load_passive_lines};
use crate::state::AppState;
use crate::tombstones::{self, Deletion};

/// Lists the account's trips, and the ids of those that it deleted.
#[utoipa::path(get, path = "/trips", responses((status = OK, body = TripList)))]
pub async fn list_trips(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<TripList>> {
    let trips = queries::list_trips(&state.pool, user.id).await?;
    let trips = load_list_items(&state.pool, trips).await?;
    let deleted_trip_ids = tombstones::list_deleted_ids(&state.pool, TRIP, user.id).await?;
    Ok(Json(TripList {
        trips,
        deleted_trip_ids,
    }))
}

/// Returns a trip with its days. The more days it has, the coarser their lines and profiles are.
#[utoipa::path(get, path = "/trips/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = TripDetail)))]
pub async fn get_trip(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<TripDetail>> {
    let trip = require_trip(&state.pool, user.id, id).await?;
    let days = days::load_days(&state.pool, id).await?;
    let resolution = Resolution::for_day_count(days.len());
    // The version is computed first, so that it is never newer than the lines.
    let summary = summarize_trip(
        trip,
        &days,
        &count_entitled_points(&state.pool, &[id]).await?,
    )?;
    Ok(Json(TripDetail {
        summary,
        passive_lines: encode_passive_lines(load_passive_lines(&state.pool, id).await?)?,
        days: days::attach_geometries(&state.pool, days, resolution).await?,
    }))
}

/// Creates the trip if it does not exist, and otherwise changes nothing.
#[utoipa::path(
    put, path = "/trips/{id}", params(("id" = Uuid, Path)), request_body = NewTrip,
    responses((status = OK, body = Trip)),
)]
pub async fn create_trip(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(new_trip): ValidJson<NewTrip>,
) -> ApiResult<Json<Trip>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if queries::insert_trip(&mut *transaction, user.id, id, &new_trip, now).await? {
        entitlements::queries::claim_free_trip(&mut *transaction, user.id, id).await?;
        if new_trip.trip_mode && authorize_trip_mode(&mut transaction, user.id, id, now).await? {
            queries::enable_trip_mode(&mut *transaction, id).await?;
        }
    }
    tombstones::require_not_deleted(&mut *transaction, TRIP, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(require_trip(&state.pool, user.id, id).await?))
}

/// Changes the given fields, except those that have a newer change.
#[utoipa::path(
    patch, path = "/trips/{id}", params(("id" = Uuid, Path)), request_body = TripPatch,
    responses((status = OK, body = Trip)),
)]
pub async fn update_trip(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(mut patch): ValidJson<TripPatch>,
) -> ApiResult<Json<Trip>> {
    patch.changed_at_ms = state.clock.clamp_change_time_ms(patch.changed_at_ms);
    if patch.state.is_none() && patch.ended_at.is_some() {
        return Err(ApiError::invalid_field("state", "is required with endedAt"));
    }
    let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
    let connection = &mut *transaction.connection;
    require_locked_trip(connection, user.id, id).await?;
    if let Some(trip_mode @ true) = &mut patch.trip_mode {
        *trip_mode = authorize_trip_mode(connection, user.id, id, state.clock.now()).await?;
    }
    queries::update_trip_settings(&mut *connection, user.id, id, &patch).await?;
    if let Some(trip_state) = patch.state {
        queries::update_trip_state(connection, user.id, id, trip_state, &patch).await?;
        // Restarts the no-contact deadline of a reopened trip.
        guardians::changes::record_contact(&mut transaction, id).await?;
    }
    transaction.commit().await?;
    Ok(Json(require_trip(&state.pool, user.id, id).await?))
}

/// Deletes the trip with its days and points. Repeating it succeeds.
#[utoipa::path(delete, path = "/trips/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Deletion)))]
pub async fn delete_trip(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    if queries::lock_trip(&mut transaction, user.id, id).await? {
        let day_ids = days::queries::list_day_ids(&mut *transaction, id).await?;
        tombstones::insert_tombstones(&mut *transaction, DAY, user.id, &day_ids).await?;
        entitlements::queries::release_empty_free_trip(&mut *transaction, user.id, id).await?;
        queries::delete_trip(&mut *transaction, user.id, id).await?;
    }
    tombstones::record_deletion(&mut *transaction, TRIP, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(
        tombstones::confirm_deletion(&state.pool, TRIP, user.id, id).await?,
    ))
}
