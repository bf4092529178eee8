//! The queries of the render job and the periodic tasks.

use chrono::{DateTime, TimeDelta, Utc};
use daymark_reel::ReelDescription;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

pub const LEASE_DURATION: TimeDelta = TimeDelta::minutes(1);

pub struct ClaimedReel {
    pub owner_id: Uuid,
    pub trip_id: Uuid,
    pub description: Json<ReelDescription>,
}

/// Returns `None` if another job has claimed the reel, or it was deleted.
pub async fn claim_reel(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<ClaimedReel>> {
    sqlx::query_as!(
        ClaimedReel,
        r#"UPDATE reels SET state = 'rendering', lease_expires_at = $2, description = NULL
           FROM (SELECT description FROM reels WHERE id = $1) AS queued
           WHERE id = $1 AND state = 'queued'
           RETURNING owner_id, trip_id, queued.description AS "description!: _""#,
        id,
        now + LEASE_DURATION,
    )
    .fetch_optional(executor)
    .await
}

/// Also renews the lease.
pub async fn store_progress(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    progress: f64,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reels SET progress = $2, lease_expires_at = $3 WHERE id = $1 AND state = 'rendering'",
        id,
        progress,
        now + LEASE_DURATION,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns false if the reel was deleted meanwhile.
pub async fn mark_ready(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    directory: &str,
    is_reusable: bool,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE reels SET state = 'ready', progress = 1, directory = $2,
                          fingerprint = CASE WHEN $3 THEN fingerprint END
         WHERE id = $1",
        id,
        directory,
        is_reusable,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn mark_failed(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reels SET state = 'failed' WHERE id = $1 AND state = 'rendering'",
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Fails the renders whose lease has expired. Returns the queued reels that are due another job.
pub async fn expire_leases(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH interrupted AS (
             UPDATE reels SET state = 'failed' WHERE state = 'rendering' AND lease_expires_at <= $1
         )
         UPDATE reels SET lease_expires_at = $2 WHERE state = 'queued' AND lease_expires_at <= $1
         RETURNING id",
        now,
        now + LEASE_DURATION,
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_reels_before(
    executor: impl PgExecutor<'_>,
    time: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM reels WHERE created_at < $1", time)
        .execute(executor)
        .await?;
    Ok(())
}
