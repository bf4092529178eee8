//! Descriptions for tests.

use crate::description::{Day, Photo, Position, ReelDescription, Totals, Units};

const STEPS_PER_DAY: u32 = 40;

/// A winding line that advances `degrees_per_day` to the east.
pub fn build_trip(day_count: u32, degrees_per_day: f64) -> ReelDescription {
    build_trip_along(day_count, degrees_per_day, |days| {
        (
            28.0 + (days * 2.0).sin() * degrees_per_day * 0.3,
            85.0 + days * degrees_per_day,
        )
    })
}

/// `get_coordinates` maps elapsed days to latitude and longitude.
fn build_trip_along(
    day_count: u32,
    degrees_per_day: f64,
    get_coordinates: impl Fn(f64) -> (f64, f64),
) -> ReelDescription {
    let distance_m = degrees_per_day * 111_000.0;
    let build_day = |offset: u32| {
        let line = (0..=STEPS_PER_DAY).map(|step| {
            let (lat, lon) =
                get_coordinates(f64::from(offset) + f64::from(step) / f64::from(STEPS_PER_DAY));
            Position {
                lat,
                lon: (lon + 180.0).rem_euclid(360.0) - 180.0,
            }
        });
        Day {
            index: offset + 1,
            label: "to Langtang".into(),
            lines: vec![line.collect()],
            distance_m,
            climb_m: 900.0,
        }
    };
    ReelDescription {
        title: "Langtang Valley".into(),
        subtitle: "October 2026".into(),
        days: (0..day_count).map(build_day).collect(),
        passive_lines: Vec::new(),
        totals: Totals {
            distance_m: distance_m * f64::from(day_count),
            climb_m: 900.0 * f64::from(day_count),
            moving_time_s: 20_000 * day_count,
            max_altitude_m: Some(3843.0),
        },
        photos: Vec::new(),
        units: Units::Km,
        has_watermark: true,
        attribution: "© OpenStreetMap".into(),
    }
}

pub fn build_hidden_trip() -> ReelDescription {
    let mut description = build_trip(3, 0.05);
    for day in &mut description.days {
        day.lines.clear();
    }
    description
}

pub fn build_antimeridian_trip() -> ReelDescription {
    build_trip_along(1, 0.02, |days| (0.0, 179.99 + days * 0.02))
}

pub fn build_varied_trips() -> Vec<(&'static str, ReelDescription)> {
    let mut with_flight = build_trip(4, 0.1);
    for position in with_flight.days[2..]
        .iter_mut()
        .flat_map(|day| &mut day.lines[0])
    {
        position.lat += 20.0;
    }
    vec![
        ("500 m", build_trip(1, 0.0045)),
        ("4 days", build_trip(4, 0.07)),
        ("140 days", build_trip(140, 0.25)),
        ("stationary", build_trip(1, 0.0)),
        ("hidden", build_hidden_trip()),
        ("antimeridian", build_antimeridian_trip()),
        ("flight", with_flight),
        (
            "diagonal",
            build_trip_along(9, 0.2, |days| (40.0 + days * 0.1, days * 0.2)),
        ),
        (
            "laps",
            build_trip_along(9, 0.2, |days| {
                ((days * 6.0).sin() * 0.03, (days * 6.0).cos() * 0.03)
            }),
        ),
        (
            "pole",
            build_trip_along(10, 1.0, |days| (-80.0 - days, 0.0)),
        ),
        (
            "world",
            build_trip_along(300, 1.2, |days| (40.0, days * 1.2)),
        ),
    ]
}

pub fn build_photo(day: &Day, position_index: usize) -> Photo {
    Photo {
        path: "missing.jpg".into(),
        position: Some(day.lines[0][position_index]),
        day_index: Some(day.index),
    }
}
