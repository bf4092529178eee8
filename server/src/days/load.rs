//! Reads days together with the data that is derived from their points.

use sqlx::PgPool;
use uuid::Uuid;

use super::{DAY, Day, DayDetail, queries};
use crate::error::ApiResult;
use crate::geometry::{self, Resolution};
use crate::tombstones::explain_missing_entity;

/// Returns a trip's days in order, with current places. The caller has checked access to the trip.
pub async fn load_days(pool: &PgPool, trip_id: Uuid) -> anyhow::Result<Vec<Day>> {
    load_days_of_trips(pool, &[trip_id]).await
}

/// As [`load_days`], with each trip's days adjacent.
pub async fn load_days_of_trips(pool: &PgPool, trip_ids: &[Uuid]) -> anyhow::Result<Vec<Day>> {
    load_days_with_stale_day(pool, trip_ids, None).await
}

/// As [`load_days_of_trips`], but does not refresh the geometry or places of `stale_day_id`.
pub async fn load_days_with_stale_day(
    pool: &PgPool,
    trip_ids: &[Uuid],
    stale_day_id: Option<Uuid>,
) -> anyhow::Result<Vec<Day>> {
    for day_id in geometry::queries::list_stale_day_ids(pool, trip_ids).await? {
        if Some(day_id) != stale_day_id {
            geometry::refresh_geometry(pool, day_id).await?;
        }
    }
    Ok(queries::list_days(pool, trip_ids).await?)
}

/// Returns the day if `user_id` owns it. Fails with 410 if they deleted it, else with 404.
pub async fn require_day(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<Day> {
    match queries::find_day(pool, user_id, id).await? {
        Some(day) => Ok(day),
        None => Err(explain_missing_entity(pool, DAY, user_id, id).await),
    }
}

pub async fn attach_geometries(
    pool: &PgPool,
    days: Vec<Day>,
    resolution: Resolution,
) -> sqlx::Result<Vec<DayDetail>> {
    let day_ids: Vec<Uuid> = days.iter().map(|day| day.id).collect();
    let mut geometries = geometry::queries::find_geometries(pool, &day_ids, resolution).await?;
    let details = days.into_iter().map(|day| DayDetail {
        geometry: geometries.remove(&day.id).unwrap_or_default(),
        day,
    });
    Ok(details.collect())
}
