//! Numbers in the traveller's units, formatted as the app formats them.

use num_format::{Locale, ToFormattedString};

use crate::description::Units;

const METERS_PER_MILE: f64 = 1609.344;
const METERS_PER_FOOT: f64 = 0.3048;

/// Numbers with their units, such as "3 h 21", apart so that each unit can be set smaller.
pub type Figure = Vec<(String, &'static str)>;

/// `final_distance_m` selects the unit and precision, so that neither changes during counting.
pub fn format_distance(distance_m: f64, final_distance_m: f64, units: Units) -> Figure {
    if final_distance_m / get_short_unit(units).0 < 999.5 {
        return format_altitude(distance_m, units);
    }
    let (meters_per_unit, unit) = match units {
        Units::Km => (1000.0, "km"),
        Units::Mi => (METERS_PER_MILE, "mi"),
    };
    let distance = distance_m / meters_per_unit;
    let has_decimal = final_distance_m / meters_per_unit < 999.95;
    vec![(
        if has_decimal {
            format!("{distance:.1}")
        } else {
            format_integer(distance)
        },
        unit,
    )]
}

/// Formats an altitude or a climb.
pub fn format_altitude(altitude_m: f64, units: Units) -> Figure {
    let (meters_per_unit, unit) = get_short_unit(units);
    vec![(format_integer(altitude_m / meters_per_unit), unit)]
}

pub fn format_duration(duration_s: u32) -> Figure {
    let (hours, minutes) = (duration_s / 3600, duration_s / 60 % 60);
    match hours {
        0 => vec![(minutes.to_string(), "min")],
        1..100 => vec![(hours.to_string(), "h"), (format!("{minutes:02}"), "")],
        _ => vec![(format_integer(hours.into()), "h")],
    }
}

pub fn format_integer(value: f64) -> String {
    (value.round() as i64)
        .to_formatted_string(&Locale::en)
        .replace('-', "−")
}

fn get_short_unit(units: Units) -> (f64, &'static str) {
    match units {
        Units::Km => (1.0, "m"),
        Units::Mi => (METERS_PER_FOOT, "ft"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn join_parts(figure: &Figure) -> String {
        let parts = figure.iter().map(|(value, unit)| format!("{value} {unit}"));
        parts.collect::<Vec<_>>().join(" ").trim().to_owned()
    }

    #[test]
    fn distance_follows_the_units_and_magnitude() {
        for (distance_m, units, expected) in [
            (500.0, Units::Km, "500 m"),
            (29_240.0, Units::Km, "29.2 km"),
            (29_240.0, Units::Mi, "18.2 mi"),
            (4_265_000.0, Units::Km, "4,265 km"),
        ] {
            assert_eq!(
                join_parts(&format_distance(distance_m, distance_m, units)),
                expected
            );
        }
    }

    #[test]
    fn a_counting_distance_keeps_its_final_unit() {
        assert_eq!(
            join_parts(&format_distance(300.0, 29_240.0, Units::Km)),
            "0.3 km"
        );
    }

    #[test]
    fn altitude_has_thousands_separators() {
        assert_eq!(join_parts(&format_altitude(3843.0, Units::Mi)), "12,608 ft");
    }

    #[test]
    fn duration_loses_precision_as_it_grows() {
        let formatted =
            [2520, 11_100, 461_000].map(|seconds| join_parts(&format_duration(seconds)));
        assert_eq!(formatted, ["42 min", "3 h 05", "128 h"]);
    }
}
