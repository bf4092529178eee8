use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

/// Moves the presence of the day's owner to the cell of the day's newest fix, if they are visible
/// and the day is current. The lock keeps a concurrent end of the day from leaving a presence.
pub async fn refresh_day_presence(
    executor: impl PgExecutor<'_>,
    day_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO presences (user_id, day_id, cell)
         SELECT owner_id, days.id, snap_to_grid(fix_lat, fix_lon)
         FROM days JOIN users ON users.id = owner_id
         WHERE days.id = $1 AND is_visible_to_pals AND NOT is_imported
           AND is_day_current(state, last_contact_at, fix_time_ms, $2)
         FOR SHARE OF users, days
         ON CONFLICT (user_id) DO UPDATE SET day_id = excluded.day_id, cell = excluded.cell",
        day_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Applies a change of consent without waiting for the next upload.
pub async fn refresh_user_presence(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let day_id = sqlx::query_scalar!(
        "SELECT days.id FROM trips JOIN days ON days.trip_id = trips.id
         WHERE trips.owner_id = $1 AND days.state <> 'ended' AND NOT is_imported
         ORDER BY days.last_contact_at DESC LIMIT 1",
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    match day_id {
        Some(day_id) => refresh_day_presence(pool, day_id, now).await,
        None => Ok(()),
    }
}

pub(super) async fn delete_expired_presences(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM presences WHERE user_id IN (
             SELECT user_id FROM presences JOIN users ON users.id = user_id
             WHERE NOT is_visible_to_pals OR expires_at <= $1 FOR UPDATE OF presences SKIP LOCKED
         )",
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
