use std::time::Duration;

use daymark_reel::figures::{Figure, format_altitude, format_distance, format_duration};

use crate::privacy::convert_units;
use crate::trips::TripTotals;
use crate::users::Units;

pub struct Stat {
    pub label: &'static str,
    pub figure: Figure,
}

/// Returns distance, moving time and, if the track has altitudes, climb and highest point.
pub fn list_stats(totals: &TripTotals, units: Units) -> Vec<Stat> {
    let units = convert_units(units);
    let moving_time = Duration::try_from_secs_f64(totals.moving_time_s).unwrap_or_default();
    let moving_time_s = moving_time.as_secs().try_into().unwrap_or(u32::MAX);
    let mut stats = vec![
        (
            "Distance",
            format_distance(totals.distance_m, totals.distance_m, units),
        ),
        ("Moving", format_duration(moving_time_s)),
    ];
    if let Some(max_alt_m) = totals.max_alt_m {
        stats.push(("Climb", format_altitude(totals.climb_m, units)));
        stats.push(("Highest", format_altitude(max_alt_m, units)));
    }
    (stats.into_iter())
        .map(|(label, figure)| Stat { label, figure })
        .collect()
}
