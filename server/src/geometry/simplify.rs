//! Douglas-Peucker simplification to a number of points. `geo` simplifies only to a tolerance, and
//! searching for one that fits a budget takes many passes.

use std::collections::BinaryHeap;

use geo::{Coord, LineString, Vector2DOps};

const MIN_DEVIATION_M: f64 = 1.0;

/// A part of a line whose inner vertices are not kept yet. The greatest deviation sorts highest.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct Span {
    /// The bits of a non-negative float, which sort as the float does.
    squared_deviation_bits: u64,
    line_index: usize,
    start_index: usize,
    farthest_index: usize,
    end_index: usize,
}

/// Keeps the end points of `lines`, then the vertices that deviate most, up to `point_budget` in
/// all. Lines within the budget are unchanged. `project` maps a line to a plane, in metres.
pub fn simplify_to_budget(
    lines: Vec<LineString>,
    point_budget: usize,
    project: impl Fn(&LineString) -> LineString,
) -> Vec<LineString> {
    if lines.iter().map(|line| line.0.len()).sum::<usize>() <= point_budget {
        return lines;
    }
    let projected_lines: Vec<LineString> = lines.iter().map(project).collect();
    let mut kept_indices: Vec<Vec<usize>> = lines.iter().map(list_end_indices).collect();
    let mut spans = BinaryHeap::new();
    for (line_index, indices) in kept_indices.iter().enumerate() {
        if let [start_index, end_index] = indices[..] {
            spans.extend(measure_span(
                &projected_lines,
                line_index,
                start_index,
                end_index,
            ));
        }
    }

    let end_point_count = kept_indices.iter().map(Vec::len).sum();
    for _ in end_point_count..point_budget {
        let Some(span) = spans.pop() else { break };
        kept_indices[span.line_index].push(span.farthest_index);
        for (start_index, end_index) in [
            (span.start_index, span.farthest_index),
            (span.farthest_index, span.end_index),
        ] {
            spans.extend(measure_span(
                &projected_lines,
                span.line_index,
                start_index,
                end_index,
            ));
        }
    }

    let simplified_lines = lines.iter().zip(kept_indices).map(|(line, mut indices)| {
        indices.sort_unstable();
        indices.into_iter().map(|index| line[index]).collect()
    });
    simplified_lines.collect()
}

fn list_end_indices(line: &LineString) -> Vec<usize> {
    match line.0.len() {
        0 => vec![],
        1 => vec![0],
        point_count => vec![0, point_count - 1],
    }
}

/// Returns `None` unless an inner vertex deviates by more than `MIN_DEVIATION_M`.
fn measure_span(
    lines: &[LineString],
    line_index: usize,
    start_index: usize,
    end_index: usize,
) -> Option<Span> {
    let line = &lines[line_index];
    let (start, end) = (line[start_index], line[end_index]);
    let (squared_deviation_bits, farthest_index) = (start_index + 1..end_index)
        .map(|index| {
            (
                compute_squared_distance(line[index], start, end).to_bits(),
                index,
            )
        })
        .max()?;
    (f64::from_bits(squared_deviation_bits) > MIN_DEVIATION_M.powi(2)).then_some(Span {
        squared_deviation_bits,
        line_index,
        start_index,
        farthest_index,
        end_index,
    })
}

/// From `point` to the segment. It omits the square root that dominates `geo`'s distance.
fn compute_squared_distance(point: Coord, start: Coord, end: Coord) -> f64 {
    let (offset, segment) = (point - start, end - start);
    let squared_length = segment.magnitude_squared().max(f64::EPSILON);
    let fraction = (offset.dot_product(segment) / squared_length).clamp(0.0, 1.0);
    (offset - segment * fraction).magnitude_squared()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn simplify(lines: &[&[(i32, i32)]], point_budget: usize) -> Vec<LineString> {
        simplify_to_budget(create_lines(lines), point_budget, LineString::clone)
    }

    fn create_lines(lines: &[&[(i32, i32)]]) -> Vec<LineString> {
        let convert = |&(x, y): &(i32, i32)| (f64::from(x), f64::from(y));
        (lines.iter().map(|line| line.iter().map(convert).collect())).collect()
    }

    #[test]
    fn spends_the_budget_on_the_largest_deviation_of_any_line() {
        let (shallow, deep) = ([(0, 0), (50, 5), (99, 0)], [(0, 0), (50, 40), (99, 0)]);
        let expected = create_lines(&[&[(0, 0), (99, 0)], &deep]);
        assert_eq!(simplify(&[&shallow, &deep], 5), expected);
    }

    #[test]
    fn keeps_end_points_that_exceed_the_budget() {
        let lines = simplify(&[&[], &[(7, 7)], &[(0, 0), (5, 50), (9, 0)]], 1);
        assert_eq!(lines, create_lines(&[&[], &[(7, 7)], &[(0, 0), (9, 0)]]));
    }

    #[test]
    fn keeps_the_turning_point_of_a_line_that_returns_to_its_start() {
        let lines = simplify(&[&[(0, 0), (40, 0), (90, 0), (30, 0), (0, 0)]], 4);
        assert_eq!(lines, create_lines(&[&[(0, 0), (90, 0), (0, 0)]]));
    }
}
