use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{NewTrip, Trip, TripPatch, TripState};

pub async fn find_trip(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Trip>> {
    sqlx::query_as!(
        Trip,
        r#"SELECT id, name, state AS "state: TripState", trip_mode,
                  get_trip_end(id, ended_at) AS ended_at,
                  get_trip_start(id, started_at) AS "started_at!",
                  followed_route_id(trips) AS route_id
           FROM trips WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_trips(executor: impl PgExecutor<'_>, owner_id: Uuid) -> sqlx::Result<Vec<Trip>> {
    sqlx::query_as!(
        Trip,
        r#"SELECT id, name, state AS "state: TripState", trip_mode,
                  get_trip_end(id, ended_at) AS ended_at,
                  get_trip_start(id, started_at) AS "started_at!",
                  followed_route_id(trips) AS route_id
           FROM trips WHERE owner_id = $1 ORDER BY "started_at!" DESC, id"#,
        owner_id,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn find_owner_id(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT owner_id FROM trips WHERE id = $1", id)
        .fetch_optional(executor)
        .await
}

/// Locks the trip until the transaction ends. Returns false if `owner_id` has no such trip.
pub async fn lock_trip(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM trips WHERE owner_id = $1 AND id = $2 FOR UPDATE",
        owner_id,
        id
    )
    .fetch_optional(transaction)
    .await?;
    Ok(row.is_some())
}

/// Inserts the trip with trip mode off. Returns false if the id is taken.
pub(super) async fn insert_trip(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    trip: &NewTrip,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO trips (owner_id, id, name, trip_mode, started_at, created_at, route_id)
         VALUES ($1, $2, $3, false, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        owner_id,
        id,
        trip.name.trim(),
        trip.started_at,
        now,
        trip.route_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub(super) async fn enable_trip_mode(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE trips SET trip_mode = true WHERE id = $1", id)
        .execute(executor)
        .await?;
    Ok(())
}

pub(super) async fn update_trip_settings(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    patch: &TripPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE trips SET
             name = CASE WHEN $3 >= name_changed_at_ms THEN coalesce($4, name) ELSE name END,
             name_changed_at_ms = greatest(name_changed_at_ms,
                 CASE WHEN $4 IS NOT NULL THEN $3 END),
             trip_mode = CASE WHEN $3 >= trip_mode_changed_at_ms
                 THEN coalesce($5, trip_mode) ELSE trip_mode END,
             trip_mode_changed_at_ms = greatest(trip_mode_changed_at_ms,
                 CASE WHEN $5 IS NOT NULL THEN $3 END),
             route_id = CASE WHEN $6 AND $3 >= route_id_changed_at_ms THEN $7 ELSE route_id END,
             route_id_changed_at_ms = greatest(route_id_changed_at_ms, CASE WHEN $6 THEN $3 END)
         WHERE owner_id = $1 AND id = $2",
        owner_id,
        id,
        patch.changed_at_ms,
        patch.name.as_deref().map(str::trim),
        patch.trip_mode,
        patch.route_id.is_some(),
        patch.route_id.flatten(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// `ended_at` is never before `started_at`, even if the phone's clock was set back.
pub(super) async fn update_trip_state(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    state: TripState,
    patch: &TripPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE trips SET
             state = $4,
             ended_at = CASE WHEN $4::trip_state = 'finished' THEN greatest(started_at, $5) END,
             state_changed_at_ms = $3
         WHERE owner_id = $1 AND id = $2 AND state_changed_at_ms <= $3",
        owner_id,
        id,
        patch.changed_at_ms,
        state as TripState,
        patch
            .ended_at
            .or(DateTime::from_timestamp_millis(patch.changed_at_ms)),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_trip(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM trips WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}
