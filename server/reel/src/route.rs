//! The days' lines in world coordinates, parameterised by progress from 0 to 1.

use std::f64::consts::{FRAC_PI_2, TAU};
use std::ops::Range;

use vello_cpu::kurbo::{Point, Rect, Vec2};

use crate::description::{Day, ReelDescription};
use crate::projection::{compute_bounds, project_line, simplify_line};
use crate::timeline::{get_fraction, interpolate};

/// The share of the time that is divided equally among days; the rest is divided by distance.
const EQUAL_TIME_SHARE: f64 = 0.25;
/// The most time that a gap before a line takes, relative to that line's own.
const MAX_GAP_RATIO: f64 = 0.25;
/// Lines keep about this many points across the route's extent, which is finer than the frame.
const RESOLUTION: f64 = 1500.0;
const RING_CENTER: Point = Point::new(0.5, 0.5);
const RING_RADIUS: f64 = 0.001;

#[derive(Clone, Copy)]
pub struct Vertex {
    pub point: Point,
    pub progress: f64,
}

pub struct RouteDay {
    pub span: Range<f64>,
    /// Each line has at least two vertices.
    pub lines: Vec<Vec<Vertex>>,
}

pub struct Route {
    /// Parallel to the description's days.
    pub days: Vec<RouteDay>,
    pub passive_lines: Vec<Vec<Point>>,
    pub bounds: Rect,
    /// False when no day has a visible line. The route is then a progress ring with an arc a day.
    pub is_geographic: bool,
    vertices: Vec<Vertex>,
}

impl Route {
    pub fn new(description: &ReelDescription) -> Self {
        let spans = compute_day_spans(&description.days);
        let day_lines = project_days(&description.days);
        let Some(bounds) = compute_bounds(day_lines.iter().flatten().flatten().copied()) else {
            let bounds =
                Rect::from_center_size(RING_CENTER, (2.0 * RING_RADIUS, 2.0 * RING_RADIUS));
            return Self::from_days(
                spans.into_iter().map(build_ring_day).collect(),
                bounds,
                false,
            );
        };

        let tolerance = bounds.size().max_side() / RESOLUTION;
        let simplify = |line: Vec<Point>| simplify_line(line.into_iter(), tolerance);
        let mut previous_point = None;
        let days = spans.into_iter().zip(day_lines).map(|(span, lines)| {
            let lines: Vec<_> = lines.into_iter().map(simplify).collect();
            build_day(span, &lines, &mut previous_point)
        });
        let passive_lines = description.passive_lines.iter();
        Self {
            passive_lines: passive_lines
                .map(|line| simplify(project_line(line, bounds.center().x)))
                .collect(),
            ..Self::from_days(days.collect(), bounds, true)
        }
    }

    fn from_days(days: Vec<RouteDay>, bounds: Rect, is_geographic: bool) -> Self {
        let vertices = days.iter().flat_map(RouteDay::iter_vertices).collect();
        Self {
            days,
            passive_lines: Vec::new(),
            bounds,
            is_geographic,
            vertices,
        }
    }

    /// Returns the head of the line at `progress`. It crosses gaps in a straight line.
    pub fn get_point(&self, progress: f64) -> Point {
        let next_index = self
            .vertices
            .partition_point(|vertex| vertex.progress <= progress);
        let previous = self.vertices[next_index.saturating_sub(1)];
        match self.vertices.get(next_index) {
            Some(next) if next_index > 0 => previous.point.lerp(
                next.point,
                get_fraction(progress, previous.progress..next.progress),
            ),
            _ => previous.point,
        }
    }

    /// Returns the offset in `days` of the day being drawn at `progress`.
    pub fn find_day_offset(&self, progress: f64) -> usize {
        let ended_count = self.days.partition_point(|day| day.span.end <= progress);
        ended_count.min(self.days.len() - 1)
    }

    pub fn compute_length(&self) -> f64 {
        self.vertices
            .windows(2)
            .map(|pair| pair[0].point.distance(pair[1].point))
            .sum()
    }
}

impl RouteDay {
    pub fn iter_vertices(&self) -> impl DoubleEndedIterator<Item = Vertex> {
        self.lines.iter().flatten().copied()
    }
}

fn compute_day_spans(days: &[Day]) -> Vec<Range<f64>> {
    let total_distance_m: f64 = days.iter().map(|day| day.distance_m).sum();
    let equal_share = 1.0 / days.len() as f64;
    let mut end = 0.0;
    days.iter()
        .map(|day| {
            let distance_share = if total_distance_m > 0.0 {
                day.distance_m / total_distance_m
            } else {
                equal_share
            };
            let start = end;
            end += interpolate(distance_share, equal_share, EQUAL_TIME_SHARE);
            start..end
        })
        .collect()
}

fn project_days(days: &[Day]) -> Vec<Vec<Vec<Point>>> {
    let mut reference_x = 0.5;
    days.iter()
        .map(|day| {
            let lines = day.lines.iter().filter(|line| line.len() >= 2);
            lines
                .map(|line| {
                    let points = project_line(line, reference_x);
                    reference_x = points[points.len() - 1].x;
                    points
                })
                .collect()
        })
        .collect()
}

/// Distributes `span` over `lines` by length. `previous_point` is the end of the preceding line.
fn build_day(
    span: Range<f64>,
    lines: &[Vec<Point>],
    previous_point: &mut Option<Point>,
) -> RouteDay {
    let mut length = 0.0;
    let mut measured_lines = Vec::new();
    for line in lines {
        let line_length: f64 = line.windows(2).map(|pair| pair[0].distance(pair[1])).sum();
        let gap = previous_point.map_or(0.0, |point| point.distance(line[0]));
        length += gap.min(line_length * MAX_GAP_RATIO);

        let mut last_point = line[0];
        let vertices = line.iter().map(|&point| {
            length += last_point.distance(point);
            last_point = point;
            Vertex {
                point,
                progress: length,
            }
        });
        measured_lines.push(vertices.collect::<Vec<_>>());
        *previous_point = Some(last_point);
    }
    for vertex in measured_lines.iter_mut().flatten() {
        let fraction = vertex.progress / length.max(f64::MIN_POSITIVE);
        vertex.progress = interpolate(span.start, span.end, fraction);
    }
    RouteDay {
        span,
        lines: measured_lines,
    }
}

fn build_ring_day(span: Range<f64>) -> RouteDay {
    let step_count = ((span.end - span.start) * 180.0).ceil() as u32;
    let arc = (0..=step_count).map(|step| {
        let progress = interpolate(
            span.start,
            span.end,
            f64::from(step) / f64::from(step_count),
        );
        let point = RING_CENTER + Vec2::from_angle(progress * TAU - FRAC_PI_2) * RING_RADIUS;
        Vertex { point, progress }
    });
    RouteDay {
        lines: vec![arc.collect()],
        span,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::fixtures::{build_hidden_trip, build_trip};
    use crate::projection::project_position;

    #[test]
    fn each_day_ends_at_its_last_position() {
        let description = build_trip(3, 0.05);
        let route = Route::new(&description);
        for (day, route_day) in description.days.iter().zip(&route.days) {
            let expected = project_position(*day.lines[0].last().unwrap(), 0.5);
            assert!(route.get_point(route_day.span.end).distance(expected) < 1e-9);
        }
    }

    #[test]
    fn a_day_without_distance_still_has_time() {
        let mut description = build_trip(3, 0.05);
        description.days[1].distance_m = 0.0;
        description.days[1].lines.clear();
        assert_eq!(Route::new(&description).find_day_offset(0.5), 1);
    }

    #[test]
    fn a_trip_without_visible_lines_becomes_a_closed_ring() {
        let route = Route::new(&build_hidden_trip());
        assert!(!route.is_geographic);
        assert!(route.get_point(0.0).distance(route.get_point(1.0)) < 1e-9);
    }
}
