//! Range checks on uploaded values. A failed check drops the value, never its batch.

use std::ops::RangeInclusive;

use super::types::{Fix, PointBatch, RejectedPoint, TrackPoint};

pub const MAX_SEQUENCE: i32 = 1_000_000;
pub const SEQUENCE_RANGE: RangeInclusive<i32> = 1..=MAX_SEQUENCE;
pub const ALTITUDE_RANGE_M: RangeInclusive<f64> = -1_000.0..=15_000.0;
pub const ACCURACY_RANGE_M: RangeInclusive<f64> = 0.0..=100_000.0;
/// The years 1970 to 2200.
pub const TIME_RANGE_MS: RangeInclusive<f64> = 0.0..=7.258_118_4e12;

impl Fix {
    pub fn find_invalid_field(&self) -> Option<&'static str> {
        let checks = [
            ("lat", (-90.0..=90.0).contains(&self.lat)),
            ("lon", (-180.0..=180.0).contains(&self.lon)),
            (
                "altM",
                self.alt_m
                    .is_none_or(|alt_m| ALTITUDE_RANGE_M.contains(&alt_m)),
            ),
            ("timeMs", TIME_RANGE_MS.contains(&self.time_ms)),
            ("accuracyM", ACCURACY_RANGE_M.contains(&self.accuracy_m)),
        ];
        checks
            .into_iter()
            .find_map(|(field, is_valid)| (!is_valid).then_some(field))
    }
}

impl TrackPoint {
    pub fn find_invalid_field(&self) -> Option<&'static str> {
        let Self {
            sequence,
            segment_index,
            lat,
            lon,
            alt_m,
            time_ms,
            accuracy_m,
        } = *self;
        if !SEQUENCE_RANGE.contains(&sequence) {
            return Some("sequence");
        }
        if segment_index < 0 {
            return Some("segmentIndex");
        }
        Fix {
            lat,
            lon,
            alt_m,
            time_ms,
            accuracy_m,
        }
        .find_invalid_field()
    }
}

impl PointBatch {
    /// Leaves only values in range, with the points in order and unique by sequence.
    pub fn remove_invalid_values(&mut self) -> Vec<RejectedPoint> {
        let mut rejected_points = Vec::new();
        self.points.sort_by_key(|point| point.sequence);
        self.points.dedup_by_key(|point| point.sequence);
        self.points.retain(|point| {
            let invalid_field = point.find_invalid_field();
            rejected_points.extend(invalid_field.map(|field| RejectedPoint {
                sequence: point.sequence,
                field,
            }));
            invalid_field.is_none()
        });
        self.latest_fix
            .take_if(|fix| fix.find_invalid_field().is_some());
        self.battery_percent
            .take_if(|percent| !(0.0..=100.0).contains(percent));
        self.totals
            .max_alt_m
            .take_if(|alt_m| !ALTITUDE_RANGE_M.contains(alt_m));
        rejected_points
    }
}
