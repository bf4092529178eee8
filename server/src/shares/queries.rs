//! The owner's queries. Those that write run while the trip is locked.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::LiveShare;
use crate::state::AppState;

/// Returns the account's working links, or only that of `trip_id`.
pub async fn list_shares(
    state: &AppState,
    owner_id: Uuid,
    trip_id: Option<Uuid>,
) -> sqlx::Result<Vec<LiveShare>> {
    sqlx::query_as!(
        LiveShare,
        r#"SELECT shares.id, trips.id AS trip_id, token AS "token!", anonymous, shares.created_at,
                  format('%s/live-map/%s', rtrim($4, '/'), token) AS "url!",
                  get_share_end(ended_at) AS ends_at
           FROM trips JOIN shares ON trip_id = trips.id
           WHERE owner_id = $1 AND coalesce(trips.id = $2, true)
             AND coalesce(get_share_end(ended_at) > $3, true)
           ORDER BY shares.created_at, shares.id"#,
        owner_id,
        trip_id,
        state.clock.now(),
        state.settings.public_url.as_str(),
    )
    .fetch_all(&state.pool)
    .await
}

/// Does nothing if `id` was ever used. If the trip has a share, records `id` as merged into it.
pub async fn insert_share(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
    token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO shares (id, trip_id, token, merged_into_id, created_at,
                             anonymous, anonymous_changed_at_ms)
         SELECT $2, CASE WHEN existing.id IS NULL THEN trips.id END,
                CASE WHEN existing.id IS NULL THEN $3 END, existing.id, $4,
                anonymous_default,
                CASE WHEN anonymous_default THEN anonymous_default_changed_at_ms ELSE 0 END
         FROM trips JOIN users ON users.id = owner_id
         LEFT JOIN shares AS existing ON existing.trip_id = trips.id
         WHERE trips.id = $1
         ON CONFLICT (id) DO NOTHING",
        trip_id,
        id,
        token,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_share_id(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM shares WHERE trip_id = $1", trip_id)
        .fetch_optional(executor)
        .await
}

/// A merged id comes from a phone that had not seen the share, so it may only hide the name.
pub async fn update_anonymous(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
    anonymous: bool,
    changed_at_ms: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shares SET anonymous = $3, anonymous_changed_at_ms = $4, revision = revision + 1
         WHERE trip_id = $1 AND anonymous_changed_at_ms <= $4
           AND (id = $2 OR $3 AND id = (SELECT merged_into_id FROM shares WHERE id = $2))",
        trip_id,
        id,
        anonymous,
        changed_at_ms,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Ends the share that `id` names or was merged into, or prevents its creation.
pub async fn end_share(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH inserted AS (INSERT INTO shares (id, created_at) VALUES ($2, $3) ON CONFLICT DO NOTHING)
         UPDATE shares SET trip_id = NULL
         WHERE trip_id = $1 AND id IN ($2, (SELECT merged_into_id FROM shares WHERE id = $2))",
        trip_id,
        id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
