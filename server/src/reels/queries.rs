//! The queries of the owner's requests.

use chrono::{DateTime, Utc};
use daymark_reel::ReelDescription;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::job_queries::LEASE_DURATION;
use super::types::{Reel, ReelState};

pub struct NewReel {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub trip_id: Uuid,
    pub day_id: Option<Uuid>,
    pub fingerprint: [u8; 32],
    pub description: ReelDescription,
}

pub async fn find_reel(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Reel>> {
    sqlx::query_as!(
        Reel,
        r#"SELECT id, trip_id, day_id, state AS "state: ReelState", progress, has_watermark, directory,
                  CASE WHEN state = 'ready' THEN format('/reels/%s/video', id) END AS video_url
           FROM reels WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_equal_reel_id(
    executor: impl PgExecutor<'_>,
    reel: &NewReel,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM reels
         WHERE trip_id = $1 AND day_id IS NOT DISTINCT FROM $2 AND fingerprint = $3
           AND state <> 'failed'
         ORDER BY created_at DESC LIMIT 1",
        reel.trip_id,
        reel.day_id,
        &reel.fingerprint,
    )
    .fetch_optional(executor)
    .await
}

pub async fn count_renders(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    since: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM reels WHERE owner_id = $1 AND created_at > $2"#,
        owner_id,
        since,
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_reel(
    executor: impl PgExecutor<'_>,
    reel: &NewReel,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reels (id, owner_id, trip_id, day_id, has_watermark, fingerprint, description,
                            lease_expires_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        reel.id,
        reel.owner_id,
        reel.trip_id,
        reel.day_id,
        reel.description.has_watermark,
        &reel.fingerprint,
        Json(&reel.description) as _,
        now + LEASE_DURATION,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
