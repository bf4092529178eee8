use std::collections::HashMap;
use std::hash::{DefaultHasher, Hasher};

use sqlx::PgPool;
use uuid::Uuid;

use super::types::{Trip, TripListItem, TripSummary, TripTotals};
use crate::days::{self, Day};
use crate::geometry;
use crate::passive_points::queries::count_entitled_points;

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

/// Takes the same number of queries for any number of trips.
pub async fn load_list_items(pool: &PgPool, trips: Vec<Trip>) -> anyhow::Result<Vec<TripListItem>> {
    let trip_ids: Vec<Uuid> = trips.iter().map(|trip| trip.id).collect();
    let mut days_by_trip: HashMap<Uuid, Vec<Day>> = HashMap::new();
    for day in days::load_days_of_trips(pool, &trip_ids).await? {
        days_by_trip.entry(day.trip_id).or_default().push(day);
    }
    let passive_point_counts = count_entitled_points(pool, &trip_ids).await?;
    let mut thumbnail_lines = geometry::load_thumbnail_lines(pool, &trip_ids).await?;
    let items = trips.into_iter().map(|trip| {
        let days = days_by_trip.remove(&trip.id).unwrap_or_default();
        Ok(TripListItem {
            thumbnail_lines: thumbnail_lines.remove(&trip.id).unwrap_or_default(),
            summary: summarize_trip(trip, &days, &passive_point_counts)?,
        })
    });
    items.collect()
}

pub fn summarize_trip(
    trip: Trip,
    days: &[Day],
    passive_point_counts: &HashMap<Uuid, i64>,
) -> anyhow::Result<TripSummary> {
    let passive_point_count = passive_point_counts.get(&trip.id);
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
