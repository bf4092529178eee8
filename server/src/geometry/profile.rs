use geo::{Coord, Distance, Haversine, LineString, MapCoords, Point};

use super::simplify::simplify_to_budget;
use super::types::Profile;
use crate::points::TrackPoint;

/// Shorter steps are position noise, which would stretch the profile at every stop.
const MIN_STEP_M: f64 = 10.0;
/// A chart exaggerates altitude, so simplification does too.
const VERTICAL_EXAGGERATION: f64 = 10.0;

/// Returns altitude (`y`) against distance (`x`), in metres. Gaps between segments have no length.
pub fn trace_profile(points: &[TrackPoint]) -> LineString {
    let mut samples = Vec::new();
    let mut distance_m = 0.0;
    for segment in points.chunk_by(|previous, point| previous.segment_index == point.segment_index)
    {
        let mut previous_position = None;
        for point in segment {
            let position = Point::new(point.lon, point.lat);
            if let Some(previous_position) = previous_position {
                let step_m = Haversine.distance(previous_position, position);
                if step_m < MIN_STEP_M.max(point.accuracy_m) {
                    continue;
                }
                distance_m += step_m;
            }
            previous_position = Some(position);
            samples.extend(point.alt_m.map(|alt_m| Coord {
                x: distance_m,
                y: alt_m,
            }));
        }
    }
    LineString::new(remove_spikes(&samples))
}

/// Replaces each inner altitude with the median of three, since simplification keeps outliers.
fn remove_spikes(samples: &[Coord]) -> Vec<Coord> {
    let mut filtered_samples = samples.to_vec();
    for (sample, [before, _, after]) in filtered_samples
        .iter_mut()
        .skip(1)
        .zip(samples.array_windows())
    {
        sample.y = sample.y.clamp(before.y.min(after.y), before.y.max(after.y));
    }
    filtered_samples
}

pub fn simplify_profile(profile: LineString, point_budget: usize) -> LineString {
    let exaggerate = |line: &LineString| {
        line.map_coords(|Coord { x, y }| Coord {
            x,
            y: y * VERTICAL_EXAGGERATION,
        })
    };
    simplify_to_budget(vec![profile], point_budget, exaggerate).remove(0)
}

#[expect(
    clippy::cast_possible_truncation,
    reason = "a day's metres fit in an i32"
)]
pub fn round_profile(profile: &LineString) -> Profile {
    let (distances_m, altitudes_m) = profile
        .coords()
        .map(|sample| (sample.x.round() as i32, sample.y.round() as i32))
        .unzip();
    Profile {
        distances_m,
        altitudes_m,
    }
}
