//! A day's whole distance or climb, less what the map shows, would tell how far into a zone its
//! start or end lies. So a day that enters a zone counts only its visible part.

use crate::days::DayTotals;
use crate::geometry::Profile;
use crate::trips::TripTotals;

pub fn copy_totals(totals: &DayTotals) -> TripTotals {
    TripTotals {
        distance_m: totals.distance_m,
        moving_time_s: totals.moving_time_s,
        climb_m: totals.climb_m,
        max_alt_m: totals.max_alt_m,
    }
}

/// `visible_ratio` is the visible part's share of the line's length.
pub fn scale_totals(
    totals: &DayTotals,
    visible_ratio: f64,
    profile: &Profile,
    visible_profile: &Profile,
) -> TripTotals {
    let max_alt_m = (visible_profile.altitudes_m.iter().max()).map(|&alt_m| f64::from(alt_m));
    // With no visible line, there is no point to measure from.
    if visible_ratio <= 0.0 {
        return TripTotals {
            max_alt_m,
            ..copy_totals(totals)
        };
    }
    let ascent_ratio = sum_ascent_m(visible_profile) / sum_ascent_m(profile).max(1.0);
    TripTotals {
        distance_m: totals.distance_m * visible_ratio,
        moving_time_s: totals.moving_time_s * visible_ratio,
        climb_m: totals.climb_m * ascent_ratio.min(1.0),
        max_alt_m,
    }
}

fn sum_ascent_m(profile: &Profile) -> f64 {
    let steps = profile.altitudes_m.array_windows();
    steps
        .map(|[before, after]| f64::from(after - before).max(0.0))
        .sum()
}
