//! The renderer's input. Everything in it is published, so the caller applies privacy rules first.

use std::path::PathBuf;

use anyhow::{Result, ensure};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};

/// Part of the fingerprint. Increment it when the same description produces different frames.
const RENDERER_VERSION: u32 = 2;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct ReelDescription {
    pub title: String,
    /// Such as "4 days · 12–15 October 2026".
    pub subtitle: String,
    /// In travel order; at least one.
    pub days: Vec<Day>,
    pub passive_lines: Vec<Vec<Position>>,
    pub totals: Totals,
    /// The first readable photo is the cover. The renderer selects up to six for the map.
    pub photos: Vec<Photo>,
    pub units: Units,
    pub has_watermark: bool,
    /// The credit for the map, shown when any tile is.
    pub attribution: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Day {
    /// The number shown for the day, starting at 1.
    pub index: u32,
    /// Follows "Day 3 ·", such as "to Langtang". May be empty.
    pub label: String,
    /// The visible parts of the track, in travel order. May be empty.
    pub lines: Vec<Vec<Position>>,
    pub distance_m: f64,
    pub climb_m: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Totals {
    pub distance_m: f64,
    pub climb_m: f64,
    pub moving_time_s: u32,
    pub max_altitude_m: Option<f64>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Photo {
    /// An upright sRGB image in JPEG, PNG or WebP format.
    pub path: PathBuf,
    /// `None` shows the photo without a pin.
    pub position: Option<Position>,
    /// The [`Day::index`] of the day on which it was taken.
    pub day_index: Option<u32>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Position {
    pub lat: f64,
    pub lon: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Units {
    Km,
    Mi,
}

impl ReelDescription {
    /// Returns a SHA-256 digest of the description and the renderer's version, as a cache key.
    pub fn compute_fingerprint(&self) -> Result<[u8; 32]> {
        Ok(Sha256::digest(serde_json::to_vec(&(RENDERER_VERSION, self))?).into())
    }

    pub(crate) fn validate(&self) -> Result<()> {
        ensure!(!self.days.is_empty(), "days must not be empty");

        let day_lines = self.days.iter().flat_map(|day| &day.lines);
        let line_positions = day_lines.chain(&self.passive_lines).flatten().copied();
        let photo_positions = self.photos.iter().filter_map(|photo| photo.position);
        // The message omits the values, because positions must not reach the logs.
        ensure!(
            line_positions
                .chain(photo_positions)
                .all(|position| position.lat.abs() <= 90.0 && position.lon.abs() <= 180.0),
            "every position must have lat between -90 and 90 and lon between -180 and 180"
        );

        let day_values = self
            .days
            .iter()
            .flat_map(|day| [day.distance_m, day.climb_m]);
        for value in day_values.chain([self.totals.distance_m, self.totals.climb_m]) {
            ensure!(
                value.is_finite() && value >= 0.0,
                "distance_m and climb_m must be finite and not negative, got {value}"
            );
        }
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use crate::fixtures::build_trip;

    #[test]
    fn fingerprint_changes_only_with_the_description() {
        let mut description = build_trip(2, 0.05);
        let original = description.compute_fingerprint().unwrap();
        assert_eq!(description.clone().compute_fingerprint().unwrap(), original);

        description.has_watermark = !description.has_watermark;
        assert_ne!(description.compute_fingerprint().unwrap(), original);
    }

    #[test]
    fn rejects_a_position_that_is_not_a_number() {
        let mut description = build_trip(1, 0.05);
        description.days[0].lines[0][3].lat = f64::NAN;
        assert!(
            description
                .validate()
                .unwrap_err()
                .to_string()
                .contains("lat between")
        );
    }

    #[test]
    fn rejects_a_negative_distance() {
        let mut description = build_trip(1, 0.05);
        description.days[0].distance_m = -5.0;
        assert!(
            description
                .validate()
                .unwrap_err()
                .to_string()
                .ends_with("got -5")
        );
    }

    #[test]
    fn rejects_a_description_without_days() {
        assert!(build_trip(0, 0.05).validate().is_err());
    }
}
