//! A trip's charts, records and averages, from the totals that the phone computed for its days.

mod types;

use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::{require_trip, sum_totals};
use crate::auth::AuthUser;
use crate::days::{self, Day, DayDetail, DayTotals};
use crate::entitlements::require_pro;
use crate::error::ApiResult;
use crate::geometry::Resolution;
use crate::http::ValidPath;
use crate::state::AppState;
use types::{DayRecord, DayStats, TripAverages, TripProfile, TripRecords, TripStats};

/// Returns the trip's statistics. Without Pro, fails with 402 `pro_required`.
#[utoipa::path(get, path = "/trips/{id}/stats", params(("id" = Uuid, Path)), responses((status = OK, body = TripStats)))]
pub async fn get_trip_stats(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<TripStats>> {
    require_trip(&state.pool, user.id, id).await?;
    require_pro(&state, user.id).await?;
    let days = days::load_days(&state.pool, id).await?;
    let resolution = Resolution::for_day_count(days.len());
    let details = days::attach_geometries(&state.pool, days, resolution).await?;
    let days: Vec<&Day> = details.iter().map(|detail| &detail.day).collect();
    Ok(Json(TripStats {
        trip_id: id,
        totals: sum_totals(days.iter().copied()),
        days: list_day_stats(&days),
        profile: concatenate_profiles(&details),
        records: find_records(&days),
        averages: compute_averages(&days),
    }))
}

fn list_day_stats(days: &[&Day]) -> Vec<DayStats> {
    let mut cumulative_distance_m = 0.0;
    let stats = days.iter().map(|day| {
        cumulative_distance_m += day.totals.distance_m;
        DayStats {
            day_id: day.id,
            index: day.index,
            started_at: day.started_at,
            time_zone: day.time_zone.clone(),
            distance_m: day.totals.distance_m,
            climb_m: day.totals.climb_m,
            moving_time_s: day.totals.moving_time_s,
            cumulative_distance_m,
        }
    });
    stats.collect()
}

/// Keeps each day's samples within its own distance, so that the profile agrees with the totals.
fn concatenate_profiles(details: &[DayDetail]) -> TripProfile {
    let mut profile = TripProfile::default();
    let mut start_m = 0.0;
    for DayDetail { day, geometry } in details {
        for &distance_m in &geometry.profile.distances_m {
            let offset_m = f64::from(distance_m).min(day.totals.distance_m);
            profile.distances_m.push(start_m + offset_m);
            profile.day_indices.push(day.index);
        }
        profile.altitudes_m.extend(&geometry.profile.altitudes_m);
        start_m += day.totals.distance_m;
    }
    profile
}

fn find_records(days: &[&Day]) -> TripRecords {
    let find_record = |get_value: fn(&DayTotals) -> Option<f64>| {
        let records = days.iter().filter_map(|day| {
            Some(DayRecord {
                day_id: day.id,
                day_index: day.index,
                value: get_value(&day.totals)?,
            })
        });
        records.reduce(|best, record| {
            if record.value > best.value {
                record
            } else {
                best
            }
        })
    };
    TripRecords {
        distance_m: find_record(|totals| keep_positive(totals.distance_m)),
        climb_m: find_record(|totals| keep_positive(totals.climb_m)),
        moving_time_s: find_record(|totals| keep_positive(totals.moving_time_s)),
        max_alt_m: find_record(|totals| totals.max_alt_m),
    }
}

fn compute_averages(days: &[&Day]) -> Option<TripAverages> {
    let travel_days = days
        .iter()
        .copied()
        .filter(|day| day.totals.distance_m > 0.0);
    let day_count = keep_positive(travel_days.clone().map(|_| 1.0).sum())?;
    let totals = sum_totals(travel_days);
    Some(TripAverages {
        distance_m: totals.distance_m / day_count,
        climb_m: totals.climb_m / day_count,
        moving_time_s: totals.moving_time_s / day_count,
        moving_speed_mps: keep_positive(totals.moving_time_s)
            .map(|time_s| totals.distance_m / time_s),
    })
}

fn keep_positive(value: f64) -> Option<f64> {
    (value > 0.0).then_some(value)
}
