use geo::LineString;

use super::PrivacyRules;
use super::plane::measure_distance_m;
use super::proximity::TrackCorridor;
use super::zone::{clip_lines, is_hidden};
use crate::geometry::lines::simplify_lines;

const POINT_BUDGET: usize = 3000;
/// Covers the rounding of a stored line's first vertex.
const MAX_JOIN_GAP_M: f64 = 2.0;

/// Keeps the passive points between two published days that are in `corridor` and in no zone.
/// Lines before the first day and after the last lead home, wherever that is.
pub fn filter_passive_lines(
    rules: &PrivacyRules,
    corridor: &TrackCorridor,
    lines: &[LineString],
) -> Vec<LineString> {
    let published_days = rules.outlines.iter().filter(|day| day.is_published);
    let later_starts: Vec<_> = (published_days.filter_map(|day| day.lines.first()?.0.first()))
        .skip(1)
        .collect();
    let joins_days = |line: &&LineString| {
        line.0.last().is_some_and(|&end| {
            (later_starts.iter()).any(|&&start| measure_distance_m(start, end) < MAX_JOIN_GAP_M)
        })
    };
    // A hidden point is removed rather than clipped to, since its segments would point at it.
    let parts = lines.iter().filter(joins_days).flat_map(|line| {
        line.0
            .split(|&point| is_hidden(&rules.zones, point) || !corridor.contains(point))
            .filter(|part| part.len() >= 2)
            .map(|part| LineString::new(part.to_vec()))
    });
    clip_lines(&rules.zones, &simplify_lines(parts.collect(), POINT_BUDGET))
}
