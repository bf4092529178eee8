//! Local planar geometry for coordinates that are longitude (`x`) and latitude (`y`) in degrees.

use geo::{Coord, LineString};

const METRES_PER_DEGREE: f64 = 111_195.0;

pub fn wrap_longitude(lon: f64) -> f64 {
    (lon + 180.0).rem_euclid(360.0) - 180.0
}

/// Returns the degrees from `start` to `end`, the short way round the antimeridian.
pub fn get_step(start: Coord, end: Coord) -> Coord {
    Coord {
        x: wrap_longitude(end.x - start.x),
        y: end.y - start.y,
    }
}

pub fn apply_step(start: Coord, step: Coord) -> Coord {
    Coord {
        x: wrap_longitude(start.x + step.x),
        y: (start.y + step.y).clamp(-90.0, 90.0),
    }
}

/// Converts a step in degrees to metres east and north, at latitude `lat`.
pub fn convert_to_metres(step: Coord, lat: f64) -> Coord {
    Coord {
        x: step.x * lat.to_radians().cos(),
        y: step.y,
    } * METRES_PER_DEGREE
}

pub fn convert_to_degrees(step_m: Coord, lat: f64) -> Coord {
    Coord {
        x: step_m.x / lat.to_radians().cos(),
        y: step_m.y,
    } / METRES_PER_DEGREE
}

/// Accurate over a few kilometres.
pub fn measure_distance_m(origin: Coord, position: Coord) -> f64 {
    let step_m = convert_to_metres(get_step(origin, position), origin.y);
    step_m.x.hypot(step_m.y)
}

pub fn measure_length_m<'a>(lines: impl IntoIterator<Item = &'a LineString>) -> f64 {
    let segments = lines.into_iter().flat_map(LineString::lines);
    segments.fold(0.0, |length_m, segment| {
        length_m + measure_distance_m(segment.start, segment.end)
    })
}

/// Returns the fractions of `segment` at which its line enters and leaves the circle, if the
/// segment has any part inside it.
pub fn intersect_circle(segment: geo::Line, centre: Coord, radius_m: f64) -> Option<(f64, f64)> {
    let start = convert_to_metres(get_step(centre, segment.start), centre.y);
    let direction = convert_to_metres(get_step(segment.start, segment.end), centre.y);
    let squared_length = direction.x.powi(2) + direction.y.powi(2);
    if squared_length == 0.0 {
        return (start.x.hypot(start.y) < radius_m).then_some((0.0, 1.0));
    }
    let nearest_fraction = -(start.x * direction.x + start.y * direction.y) / squared_length;
    let nearest = start + direction * nearest_fraction;
    let squared_half_chord = radius_m.powi(2) - nearest.x.powi(2) - nearest.y.powi(2);
    let half_span = (squared_half_chord / squared_length).sqrt();
    let (entry, exit) = (nearest_fraction - half_span, nearest_fraction + half_span);
    (squared_half_chord > 0.0 && entry < 1.0 && exit > 0.0).then_some((entry, exit))
}
