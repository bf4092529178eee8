use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

/// Moves the presence of the day's owner to the cell of the day's newest fix, if they are visible
/// and the day is current.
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
        "DELETE FROM presences USING days, users
         WHERE days.id = day_id AND users.id = user_id
           AND NOT (is_visible_to_pals AND is_day_current(state, last_contact_at, fix_time_ms, $1))",
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
