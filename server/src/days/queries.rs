use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::types::{Day, DayPatch, DayState, DayTotals, NewDay};

/// Each trip's days are adjacent and in order.
pub(super) async fn list_days(
    executor: impl PgExecutor<'_>,
    trip_ids: &[Uuid],
) -> sqlx::Result<Vec<Day>> {
    sqlx::query!(
        r#"SELECT id, trip_id, installation_id,
                  row_number() OVER (PARTITION BY trip_id ORDER BY started_at, id) AS "index!",
                  state AS "state: DayState", started_at, ended_at, time_zone, note,
                  CASE WHEN start_place_changed_at_ms > 0 THEN edited_start_place
                       ELSE gazetteer_start_place END AS start_place,
                  CASE WHEN end_place_changed_at_ms > 0 THEN edited_end_place
                       WHEN state = 'ended' THEN gazetteer_end_place END AS end_place,
                  totals_point_count, distance_m, moving_time_s, climb_m, max_alt_m,
                  stored_point_count, is_fully_uploaded(days) AS "is_fully_uploaded!"
           FROM days WHERE trip_id = ANY($1) ORDER BY trip_id, started_at, id"#,
        trip_ids,
    )
    .map(|row| Day {
        id: row.id,
        trip_id: row.trip_id,
        index: row.index,
        installation_id: row.installation_id,
        state: row.state,
        started_at: row.started_at,
        ended_at: row.ended_at,
        time_zone: row.time_zone,
        note: row.note,
        start_place: row.start_place,
        end_place: row.end_place,
        totals: DayTotals {
            point_count: row.totals_point_count,
            distance_m: row.distance_m,
            moving_time_s: row.moving_time_s,
            climb_m: row.climb_m,
            max_alt_m: row.max_alt_m,
        },
        stored_point_count: row.stored_point_count,
        is_fully_uploaded: row.is_fully_uploaded,
    })
    .fetch_all(executor)
    .await
}

/// Reads the whole trip, because a day's index depends on the other days.
pub(super) async fn find_day(pool: &PgPool, owner_id: Uuid, id: Uuid) -> sqlx::Result<Option<Day>> {
    let trip_id = sqlx::query_scalar!(
        "SELECT trip_id FROM days WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .fetch_optional(pool)
    .await?;
    let Some(trip_id) = trip_id else {
        return Ok(None);
    };
    Ok(list_days(pool, &[trip_id])
        .await?
        .into_iter()
        .find(|day| day.id == id))
}

pub async fn list_day_ids(executor: impl PgExecutor<'_>, trip_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM days WHERE trip_id = $1", trip_id)
        .fetch_all(executor)
        .await
}

pub(super) async fn insert_day(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    day: &NewDay,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO days (owner_id, id, trip_id, installation_id, started_at, time_zone,
                           last_contact_at, is_imported)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING",
        owner_id,
        id,
        day.trip_id,
        day.installation_id,
        day.started_at,
        day.time_zone,
        now,
        day.is_imported,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn update_day_text(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    patch: &DayPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE days SET
             note = CASE WHEN $3 >= note_changed_at_ms
                 THEN nullif(coalesce($4, note), '') ELSE note END,
             note_changed_at_ms = greatest(note_changed_at_ms,
                 CASE WHEN $4 IS NOT NULL THEN $3 END),
             edited_start_place = CASE WHEN $3 >= start_place_changed_at_ms
                 THEN nullif(coalesce($5, edited_start_place), '') ELSE edited_start_place END,
             start_place_changed_at_ms = greatest(start_place_changed_at_ms,
                 CASE WHEN $5 IS NOT NULL THEN $3 END),
             edited_end_place = CASE WHEN $3 >= end_place_changed_at_ms
                 THEN nullif(coalesce($6, edited_end_place), '') ELSE edited_end_place END,
             end_place_changed_at_ms = greatest(end_place_changed_at_ms,
                 CASE WHEN $6 IS NOT NULL THEN $3 END)
         WHERE owner_id = $1 AND id = $2",
        owner_id,
        id,
        patch.changed_at_ms,
        patch.note.as_deref().map(str::trim),
        patch.start_place.as_deref().map(str::trim),
        patch.end_place.as_deref().map(str::trim),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// `ended_at` is never before `started_at`, even if the phone's clock was set back.
pub(super) async fn update_day_state(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    state: DayState,
    patch: &DayPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE days SET
             state = $4,
             ended_at = CASE WHEN $4::day_state = 'ended' THEN greatest(started_at, $5) END,
             final_point_count = CASE WHEN $4 = 'ended' THEN coalesce($6, final_point_count) END,
             state_changed_at_ms = $3
         WHERE owner_id = $1 AND id = $2 AND state_changed_at_ms <= $3",
        owner_id,
        id,
        patch.changed_at_ms,
        state as DayState,
        patch
            .ended_at
            .or(DateTime::from_timestamp_millis(patch.changed_at_ms)),
        patch.final_point_count,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_day(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM days WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}
