//! SVG path data for the page's profiles, and for the route sketch that stands in for the map.

use geo::{BoundingRect, Coord, LineString, MultiLineString};

use crate::privacy::PublishedDay;
use crate::privacy::plane::{convert_to_metres, get_step};

/// The side of both kinds of `viewBox`.
const VIEW_SIZE: f64 = 1000.0;
/// Keeps a flat day from looking mountainous.
const MIN_ALTITUDE_SPAN_M: f64 = 100.0;
/// The share of a profile's height that lies below its lowest point.
const PROFILE_BASE_RATIO: f64 = 0.12;

pub struct DayPath {
    pub day_number: i64,
    pub data: String,
}

pub struct ProfilePath {
    pub day_number: i64,
    pub line: String,
    pub area: String,
}

/// Returns one profile per day, end to end. Days without a profile have none.
pub fn draw_profiles(days: &[&PublishedDay]) -> Vec<ProfilePath> {
    let altitudes_m = days.iter().flat_map(|day| &day.profile.altitudes_m);
    let min_alt_m = f64::from(*altitudes_m.clone().min().unwrap_or(&0));
    let span_m = (f64::from(*altitudes_m.max().unwrap_or(&0)) - min_alt_m).max(MIN_ALTITUDE_SPAN_M);
    let total_length_m: f64 = days.iter().map(|day| get_profile_length_m(day)).sum();

    let mut paths = Vec::new();
    let mut start_m = 0.0;
    for day in days.iter().filter(|day| get_profile_length_m(day) > 0.0) {
        let samples = day.profile.distances_m.iter().zip(&day.profile.altitudes_m);
        let points: Vec<Coord> = samples
            .map(|(&distance_m, &alt_m)| {
                Coord {
                    x: (start_m + f64::from(distance_m)) / total_length_m,
                    y: (1.0 - (f64::from(alt_m) - min_alt_m) / span_m) * (1.0 - PROFILE_BASE_RATIO),
                } * VIEW_SIZE
            })
            .collect();
        let line = format_path(points.iter().copied());
        paths.push(ProfilePath {
            day_number: day.number,
            area: format!("{line}V{VIEW_SIZE}H{:.0}Z", points[0].x),
            line,
        });
        start_m += get_profile_length_m(day);
    }
    paths
}

fn get_profile_length_m(day: &PublishedDay) -> f64 {
    (day.profile.distances_m.last()).map_or(0.0, |&length_m| length_m.into())
}

/// Returns one path per day, centred together in the view. Empty if no day has a visible line.
pub fn draw_route(days: &[PublishedDay]) -> Vec<DayPath> {
    let Some(&origin) = (days.iter().flat_map(|day| &day.lines).flatten()).next() else {
        return Vec::new();
    };
    // Summing steps keeps a route continuous however far it runs east or west.
    let (mut previous, mut offset) = (origin, Coord::zero());
    let mut project_line = |line: &LineString| -> LineString {
        let points = line.coords().map(|&position| {
            offset = offset + get_step(previous, position);
            previous = position;
            convert_to_metres((offset.x, -offset.y).into(), origin.y)
        });
        points.collect()
    };
    let day_lines: Vec<MultiLineString> = (days.iter())
        .map(|day| day.lines.iter().map(&mut project_line).collect())
        .collect();
    let all_lines: MultiLineString = day_lines.iter().flatten().cloned().collect();
    let Some(bounds) = all_lines.bounding_rect() else {
        return Vec::new();
    };
    let scale = VIEW_SIZE / bounds.width().max(bounds.height()).max(1.0);
    let view_centre = Coord::from((VIEW_SIZE, VIEW_SIZE)) / 2.0;
    let format_line = |line: &LineString| {
        format_path((line.coords()).map(|&point| (point - bounds.center()) * scale + view_centre))
    };
    (days.iter().zip(&day_lines))
        .map(|(day, lines)| DayPath {
            day_number: day.number,
            data: lines.iter().map(format_line).collect(),
        })
        .collect()
}

#[expect(
    clippy::cast_possible_truncation,
    reason = "points lie within the view, and integers format faster than floats"
)]
fn format_path(points: impl Iterator<Item = Coord>) -> String {
    let mut pixels: Vec<_> = points
        .map(|Coord { x, y }| (x.round() as i32, y.round() as i32))
        .collect();
    pixels.dedup();
    let pairs: Vec<String> = pixels.iter().map(|(x, y)| format!("{x},{y}")).collect();
    format!("M{}", pairs.join(" "))
}
