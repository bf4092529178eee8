use geo::LineString;
use sqlx::PgPool;

use super::proximity::Vicinity;
use super::{PrivacyRules, queries};
use crate::geometry::lines::simplify_lines;
use crate::passive_points::load_passive_lines;

const POINT_BUDGET: usize = 3000;
/// Covers the rounding of a stored line's first vertex.
const MAX_JOIN_GAP_M: f64 = 2.0;
/// Passive points are about 500 m apart, and can be 500 m wrong.
const REST_CLEARANCE_M: f64 = 1000.0;

/// Keeps the passive points between two published days that are in `corridor`, in no zone and clear
/// of each place of rest. Lines before the first day and after the last lead home, wherever that is.
pub async fn publish_passive_lines(
    pool: &PgPool,
    rules: &PrivacyRules,
    corridor: &Vicinity,
) -> sqlx::Result<Vec<LineString>> {
    let lines = load_passive_lines(pool, rules.trip_id).await?;
    // Read after the lines, so that it covers every point in them.
    let rest_positions = queries::list_rest_positions(pool, rules.trip_id).await?;
    let rests = Vicinity::from_positions(rest_positions, REST_CLEARANCE_M);

    let published_days = rules.outlines.iter().filter(|day| day.is_published);
    let starts = published_days.filter_map(|day| day.lines.first()?.0.first().copied());
    let later_starts = Vicinity::from_positions(starts.skip(1), MAX_JOIN_GAP_M);
    let joins_days =
        |line: &&LineString| (line.0.last()).is_some_and(|&end| later_starts.contains(end));
    // A hidden point is removed rather than clipped to, since its segments would point at it.
    let parts = lines.iter().filter(joins_days).flat_map(|line| {
        line.0
            .split(|&point| {
                rests.contains(point) || rules.zones.contains(point) || !corridor.contains(point)
            })
            .filter(|part| part.len() >= 2)
            .map(|part| LineString::new(part.to_vec()))
    });
    Ok((rules.zones).clip_lines(&simplify_lines(parts.collect(), POINT_BUDGET)))
}
