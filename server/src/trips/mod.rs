//! Trips. A trip's totals are the sums of its days' totals.

mod handlers;
pub mod queries;
mod stats;
mod summary;
mod types;

use sqlx::{PgConnection, PgPool};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::tombstones::{EntityKind, explain_missing_entity, require_not_deleted};

pub use summary::sum_totals;
pub use types::{Trip, TripState, TripTotals};

pub const TRIP: EntityKind = EntityKind("trip");

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_trips))
        .routes(routes!(stats::get_trip_stats))
        .routes(routes!(
            handlers::get_trip,
            handlers::create_trip,
            handlers::update_trip,
            handlers::delete_trip,
        ))
}

/// Returns the trip if `user_id` owns it. Fails with 410 if they deleted it, else with 404.
pub async fn require_trip(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<Trip> {
    match queries::find_trip(pool, user_id, id).await? {
        Some(trip) => Ok(trip),
        None => Err(explain_missing_entity(pool, TRIP, user_id, id).await),
    }
}

/// Fails as [`require_trip`] does, except for a trip whose creation has not arrived yet.
pub async fn require_own_or_uncreated_trip(
    pool: &PgPool,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    match queries::find_owner_id(pool, id).await? {
        Some(owner_id) if owner_id == user_id => Ok(()),
        Some(_) => Err(ApiError::not_found(TRIP.0)),
        None => require_not_deleted(pool, TRIP, user_id, id).await,
    }
}

/// Locks the trip until the transaction ends. Fails as [`require_trip`] does.
pub async fn require_locked_trip(
    transaction: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    if queries::lock_trip(transaction, user_id, id).await? {
        return Ok(());
    }
    Err(explain_missing_entity(transaction, TRIP, user_id, id).await)
}
