//! Web Mercator, in world coordinates where the whole map is the unit square.

use std::f64::consts::TAU;

use vello_cpu::kurbo::{Point, Rect};

use crate::description::Position;

const MAX_LATITUDE: f64 = 85.051_128;

/// Projects `position` onto the copy of the world nearest to `reference_x`. The result's x may lie
/// outside 0..1, which keeps a line across the antimeridian short.
pub fn project_position(position: Position, reference_x: f64) -> Point {
    let x = position.lon / 360.0 + 0.5;
    let latitude = position.lat.clamp(-MAX_LATITUDE, MAX_LATITUDE).to_radians();
    Point::new(
        x + (reference_x - x).round(),
        0.5 - latitude.tan().asinh() / TAU,
    )
}

/// Projects each position near the previous one, and the first near `reference_x`.
pub fn project_line(line: &[Position], mut reference_x: f64) -> Vec<Point> {
    line.iter()
        .map(|&position| {
            let point = project_position(position, reference_x);
            reference_x = point.x;
            point
        })
        .collect()
}

pub fn compute_bounds(points: impl Iterator<Item = Point>) -> Option<Rect> {
    points
        .map(|point| Rect::from_points(point, point))
        .reduce(|bounds, rect| bounds.union(rect))
}

/// Drops each point within `tolerance` of the previous kept point, except the last.
pub fn simplify_line(points: impl Iterator<Item = Point>, tolerance: f64) -> Vec<Point> {
    let mut points = points.peekable();
    let mut kept: Vec<Point> = Vec::new();
    while let Some(point) = points.next() {
        let is_distant = kept
            .last()
            .is_none_or(|last| last.distance_squared(point) >= tolerance * tolerance);
        if is_distant || points.peek().is_none() {
            kept.push(point);
        }
    }
    kept
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn projects_a_position_into_its_tile() {
        let point = project_position(
            Position {
                lat: 51.5074,
                lon: -0.1278,
            },
            0.5,
        );
        assert_eq!(
            ((point.x * 1024.0) as u32, (point.y * 1024.0) as u32),
            (511, 340)
        );
    }

    #[test]
    fn a_line_across_the_antimeridian_is_short() {
        let line = [179.99, -179.99].map(|lon| Position { lat: 0.0, lon });
        let points = project_line(&line, 0.5);
        assert!((points[0].distance(points[1]) - 0.02 / 360.0).abs() < 1e-12);
    }

    #[test]
    fn simplification_keeps_both_ends() {
        let points = [0.0, 1.0, 4.0, 5.0].map(|x| Point::new(x, 0.0));
        assert_eq!(
            simplify_line(points.into_iter(), 3.0),
            [points[0], points[2], points[3]]
        );
    }
}
