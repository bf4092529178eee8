use geo::{LineString, Simplify};

const INITIAL_TOLERANCE: f64 = 1.0;
const TOLERANCE_GROWTH: f64 = 1.4;

/// Removes vertices (Douglas-Peucker) at a growing tolerance until `lines` have at most
/// `point_budget` in all, or only their end points. `project` maps a line to a plane, in metres.
pub fn simplify_to_budget(
    mut lines: Vec<LineString>,
    point_budget: usize,
    project: impl Fn(&LineString) -> LineString,
) -> Vec<LineString> {
    let mut tolerance = INITIAL_TOLERANCE;
    while lines.iter().map(|line| line.0.len()).sum::<usize>() > point_budget
        && lines.iter().any(|line| line.0.len() > 2)
    {
        for line in lines.iter_mut().filter(|line| line.0.len() > 2) {
            let kept_indices = project(line).simplify_idx(tolerance);
            *line = kept_indices.into_iter().map(|index| line[index]).collect();
        }
        tolerance *= TOLERANCE_GROWTH;
    }
    lines
}
