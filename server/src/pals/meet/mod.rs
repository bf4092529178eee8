//! Meet requests, and the positions that an accepted one shares.

pub mod handlers;
pub mod queries;
pub mod types;

use chrono::TimeDelta;

/// How long a request waits for an answer, and how long an accepted one shares positions.
const LIFETIME: TimeDelta = TimeDelta::hours(24);
/// Stands in for "same route" between travellers who follow a private route, or none.
const MEETING_RANGE_M: f64 = 5000.0;

pub fn is_within_meeting_range(is_same_route: bool, distance_m: f64) -> bool {
    is_same_route || distance_m <= MEETING_RANGE_M
}
