//! The circles that hide a position, and clipping at them.

use geo::{Coord, Line, LineString};
use serde::Serialize;
use utoipa::ToSchema;

use super::plane::{apply_step, get_step, intersect_circle, measure_distance_m};

/// Covers the error of the local plane against the ellipsoid, and the rounding of polylines.
const RADIUS_MARGIN_RATIO: f64 = 1.015;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ZoneKind {
    Start,
    End,
    /// Where the traveller last stopped for the night, while the trip is active.
    Camp,
    /// The start or end of another of the account's finished trips.
    OtherTrip,
}

/// A circle in which nothing is published. Only the trip's owner may receive it.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrivacyZone {
    pub kind: ZoneKind,
    pub lat: f64,
    pub lon: f64,
    pub radius_m: f64,
}

impl PrivacyZone {
    fn get_centre(&self) -> Coord {
        (self.lon, self.lat).into()
    }

    pub(super) fn contains(&self, position: Coord) -> bool {
        measure_distance_m(self.get_centre(), position) < self.radius_m * RADIUS_MARGIN_RATIO
    }

    fn intersect_segment(&self, segment: Line) -> Option<(f64, f64)> {
        let radius_m = self.radius_m * RADIUS_MARGIN_RATIO;
        intersect_circle(segment, self.get_centre(), radius_m)
    }
}

pub fn is_hidden(zones: &[PrivacyZone], position: Coord) -> bool {
    zones.iter().any(|zone| zone.contains(position))
}

pub fn enters_zone(zones: &[PrivacyZone], lines: &[LineString]) -> bool {
    lines.iter().flat_map(LineString::lines).any(|segment| {
        zones
            .iter()
            .any(|zone| zone.intersect_segment(segment).is_some())
    })
}

/// Returns the parts of `lines` outside every zone, cut where they cross a circle.
pub fn clip_lines(zones: &[PrivacyZone], lines: &[LineString]) -> Vec<LineString> {
    let mut parts: Vec<LineString> = Vec::new();
    for line in lines {
        let mut is_part_open = false;
        for segment in line.lines() {
            let step = get_step(segment.start, segment.end);
            let spans = list_visible_spans(zones, segment);
            for &(start, end) in &spans {
                let end_position = apply_step(segment.start, step * end);
                match parts.last_mut() {
                    Some(part) if is_part_open && start <= 0.0 => part.0.push(end_position),
                    _ => {
                        let start_position = apply_step(segment.start, step * start);
                        parts.push(vec![start_position, end_position].into());
                    }
                }
            }
            is_part_open = spans.last().is_some_and(|&(_, end)| end >= 1.0);
        }
    }
    parts
}

/// Returns the ranges of fractions of `segment` that no zone covers, in order.
fn list_visible_spans(zones: &[PrivacyZone], segment: Line) -> Vec<(f64, f64)> {
    let mut hidden_spans: Vec<_> = zones
        .iter()
        .filter_map(|zone| zone.intersect_segment(segment))
        .collect();
    hidden_spans.sort_by(|left, right| left.0.total_cmp(&right.0));
    let mut spans = Vec::new();
    let mut start = 0.0;
    for (entry, exit) in hidden_spans.into_iter().chain([(1.0, 1.0)]) {
        if entry > start {
            spans.push((start, entry));
        }
        start = exit.max(start);
    }
    spans
}
