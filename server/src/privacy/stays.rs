//! A site where the account spent more than one night may be a home, even in the middle of a trip.

use chrono::TimeDelta;
use geo::Coord;

use super::placement::{DayOutline, SAME_SITE_M, is_same_site, merge_sites};
use super::spatial_index::{Bounds, SpatialIndex};

/// A shorter gap between two days is a break. Each further 24 hours is another night.
const MIN_NIGHT: TimeDelta = TimeDelta::hours(6);

#[derive(Clone, Copy)]
pub struct Stay {
    site: Coord,
    /// From the end of a day to the start of the next.
    duration: TimeDelta,
}

impl Stay {
    fn count_nights(&self) -> i64 {
        (self.duration - MIN_NIGHT + TimeDelta::days(1))
            .num_days()
            .max(0)
    }
}

/// Returns the sites between `days` that have two or more nights, counting `other_trip_stays` too.
pub fn list_long_stay_sites(days: &[DayOutline], other_trip_stays: &[Stay]) -> Vec<Coord> {
    let mut stays = list_stays(days);
    stays.retain(|stay| stay.count_nights() > 0);
    let all_stays = stays.iter().chain(other_trip_stays);
    let index =
        SpatialIndex::new(all_stays.map(|stay| (Bounds::new([stay.site], SAME_SITE_M), stay)));
    let count_site_nights = |site: Coord| -> i64 {
        (index.list_containing(site))
            .filter(|stay| is_same_site(site, stay.site))
            .map(|stay| stay.count_nights())
            .sum()
    };
    (stays.iter().map(|stay| stay.site))
        .filter(|&site| count_site_nights(site) > 1)
        .collect()
}

/// `positions` are a day's end and the next day's start. If they differ, the nights may have been
/// at either.
pub fn list_gap_stays(
    positions: impl Iterator<Item = Coord>,
    duration: TimeDelta,
) -> impl Iterator<Item = Stay> {
    (merge_sites(positions).into_iter()).map(move |site| Stay { site, duration })
}

fn list_stays(days: &[DayOutline]) -> Vec<Stay> {
    let located_days: Vec<_> = days.iter().filter(|day| !day.lines.is_empty()).collect();
    let stays = located_days.array_windows().flat_map(|[day, next_day]| {
        let duration = next_day.started_at - day.ended_at.unwrap_or(next_day.started_at);
        let positions = day.list_ends().into_iter().chain(next_day.list_starts());
        list_gap_stays(positions, duration)
    });
    stays.collect()
}
