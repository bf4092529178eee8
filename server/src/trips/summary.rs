use std::hash::{DefaultHasher, Hasher};

use sqlx::PgPool;

use super::types::{Trip, TripSummary, TripTotals};
use crate::days::Day;
use crate::passive_points;

pub fn sum_totals<'a>(days: impl IntoIterator<Item = &'a Day>) -> TripTotals {
    days.into_iter()
        .fold(TripTotals::default(), |sum, day| TripTotals {
            distance_m: sum.distance_m + day.totals.distance_m,
            moving_time_s: sum.moving_time_s + day.totals.moving_time_s,
            climb_m: sum.climb_m + day.totals.climb_m,
            max_alt_m: sum
                .max_alt_m
                .into_iter()
                .chain(day.totals.max_alt_m)
                .reduce(f64::max),
        })
}

pub async fn summarize_trip(
    pool: &PgPool,
    trip: Trip,
    days: &[Day],
) -> anyhow::Result<TripSummary> {
    let passive_point_count = passive_points::queries::count_entitled_points(pool, trip.id).await?;
    // Points are only ever added, so a day's `storedPointCount` stands for its lines and profile.
    let mut hasher = DefaultHasher::new();
    hasher.write(&serde_json::to_vec(&(&trip, days, passive_point_count))?);
    Ok(TripSummary {
        trip,
        totals: sum_totals(days),
        day_count: days.len(),
        version: format!("{:016x}", hasher.finish()),
    })
}
