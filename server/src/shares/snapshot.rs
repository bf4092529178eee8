use sqlx::PgPool;
use uuid::Uuid;

use super::live::describe_ended_share;
use super::live_queries;
use super::live_types::{LiveDay, LiveSnapshot};
use crate::days::{self, Day};
use crate::error::ApiResult;
use crate::geometry::{self, DayGeometry, Resolution};
use crate::passive_points::{encode_passive_lines, load_passive_lines};
use crate::trips::sum_totals;

/// Returns today's whole track, and the rest of the live data. It is read after the cursor, so a
/// concurrent change is at worst sent twice, and never missed.
pub async fn load_snapshot(
    pool: &PgPool,
    token: &str,
    trip_id: Uuid,
    today_id: Option<Uuid>,
) -> ApiResult<(Vec<String>, LiveSnapshot)> {
    let traveller = live_queries::find_traveller(pool, token)
        .await?
        .ok_or_else(describe_ended_share)?;
    let today_geometry = match today_id {
        Some(day_id) => geometry::load_current_geometry(pool, day_id).await?,
        None => DayGeometry::default(),
    };
    let (mut today, earlier_days): (Vec<_>, Vec<_>) =
        days::load_days_with_stale_day(pool, &[trip_id], today_id)
            .await?
            .into_iter()
            .partition(|day| Some(day.id) == today_id);

    let earlier_totals = sum_totals(&earlier_days);
    let resolution = select_earlier_resolution(earlier_days.len());
    let earlier_days = days::attach_geometries(pool, earlier_days, resolution).await?;
    let (track, today) = (today.pop())
        .map(|day| split_today(day, today_geometry))
        .unzip();

    let snapshot = LiveSnapshot {
        display_name: traveller.display_name,
        trip_name: traveller.trip_name,
        units: traveller.units,
        today,
        earlier_lines: earlier_days
            .into_iter()
            .flat_map(|day| day.geometry.lines)
            .collect(),
        passive_lines: encode_passive_lines(load_passive_lines(pool, trip_id).await?)?,
        earlier_totals,
        photos: live_queries::list_photos(pool, token, trip_id).await?,
    };
    Ok((track.unwrap_or_default(), snapshot))
}

/// Earlier days are drawn faintly, so they are coarser than in the app.
fn select_earlier_resolution(day_count: usize) -> Resolution {
    match day_count {
        0..=5 => Resolution::Medium,
        6..=25 => Resolution::Coarse,
        _ => Resolution::Thumbnail,
    }
}

fn split_today(day: Day, geometry: DayGeometry) -> (Vec<String>, LiveDay) {
    let today = LiveDay {
        day_number: day.index,
        started_at: day.started_at,
        time_zone: day.time_zone,
        start_place: day.start_place,
        end_place: day.end_place,
        profile: geometry.profile,
    };
    (geometry.lines, today)
}
