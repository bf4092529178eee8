//! Lines whose coordinates are longitude (`x`) and latitude (`y`) in degrees.

use geo::{Coord, LineString};

use super::simplify::simplify_to_budget;
use crate::points::TrackPoint;

const POLYLINE_PRECISION: u32 = 5;
const METRES_PER_DEGREE: f64 = 111_320.0;

/// Returns one line per segment of `points`, which are in order of sequence.
pub fn split_into_lines(points: &[TrackPoint]) -> Vec<LineString> {
    points
        .chunk_by(|previous, point| previous.segment_index == point.segment_index)
        .map(|segment| segment.iter().map(|point| (point.lon, point.lat)).collect())
        .collect()
}

pub fn simplify_lines(lines: Vec<LineString>, point_budget: usize) -> Vec<LineString> {
    simplify_to_budget(lines, point_budget, project_to_metres)
}

pub fn encode_lines(lines: &[LineString]) -> anyhow::Result<Vec<String>> {
    let encoded_lines = lines
        .iter()
        .map(|line| polyline::encode_coordinates(line.coords().copied(), POLYLINE_PRECISION));
    // The library's error holds a coordinate, which must not reach the log.
    encoded_lines
        .collect::<Result<_, _>>()
        .map_err(|_| anyhow::anyhow!("line coordinate is out of range"))
}

/// Counts without decoding: each of a point's two numbers ends at a character below `_`.
pub fn count_encoded_points(encoded_lines: &[String]) -> usize {
    let bytes = encoded_lines.iter().flat_map(|line| line.bytes());
    bytes.filter(|&byte| byte < b'_').count() / 2
}

pub fn decode_lines(encoded_lines: &[String]) -> anyhow::Result<Vec<LineString>> {
    let lines = encoded_lines
        .iter()
        .map(|line| polyline::decode_polyline(line, POLYLINE_PRECISION));
    lines
        .collect::<Result<_, _>>()
        .map_err(|_| anyhow::anyhow!("encoded polyline is malformed"))
}

/// An equirectangular projection around the line's first point, continuous at the antimeridian.
fn project_to_metres(line: &LineString) -> LineString {
    let Some(origin) = line.0.first() else {
        return line.clone();
    };
    let metres_per_degree_east = METRES_PER_DEGREE * origin.y.to_radians().cos();
    line.coords()
        .map(|coord| Coord {
            x: ((coord.x - origin.x + 180.0).rem_euclid(360.0) - 180.0) * metres_per_degree_east,
            y: (coord.y - origin.y) * METRES_PER_DEGREE,
        })
        .collect()
}
