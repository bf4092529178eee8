//! The circles that hide a position, and clipping at them.

use std::collections::BTreeSet;
use std::slice;

use geo::{Coord, Line, LineString};
use serde::Serialize;
use utoipa::ToSchema;

use super::plane::{apply_step, get_step, intersect_circle, measure_distance_m};
use super::spatial_index::{Bounds, SpatialIndex};

/// Covers the error of the local plane against the ellipsoid, and the rounding of polylines.
const RADIUS_MARGIN_RATIO: f64 = 1.015;
/// How far a day's points can lie from its simplified lines.
const MAX_DEVIATION_M: f64 = 1000.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ZoneKind {
    Start,
    End,
    /// Where the traveller last stopped for the night, while the trip is active.
    Camp,
    /// The start or end of another of the account's trips, or this one's end before it was reopened.
    OtherTrip,
    /// Where the traveller spent more than one night.
    Stay,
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

    fn contains(&self, position: Coord) -> bool {
        measure_distance_m(self.get_centre(), position) < self.radius_m * RADIUS_MARGIN_RATIO
    }

    fn intersect_segment(&self, segment: Line) -> Option<(f64, f64)> {
        let radius_m = self.radius_m * RADIUS_MARGIN_RATIO;
        intersect_circle(segment, self.get_centre(), radius_m)
    }
}

/// All of a trip's zones. A long trip can have hundreds, of which a day meets few.
pub struct ZoneSet {
    pub all: Vec<PrivacyZone>,
    indices: SpatialIndex<usize>,
}

impl ZoneSet {
    pub fn new(all: Vec<PrivacyZone>) -> Self {
        let bounds = (all.iter())
            .map(|zone| Bounds::new([zone.get_centre()], zone.radius_m * RADIUS_MARGIN_RATIO));
        let indices = SpatialIndex::new(bounds.zip(0..));
        Self { all, indices }
    }

    pub fn contains(&self, position: Coord) -> bool {
        (self.indices.list_containing(position)).any(|&index| self.all[index].contains(position))
    }

    /// Returns, in order, at least the zones that `lines` or their unsimplified points enter.
    pub fn list_nearby(&self, lines: &[LineString]) -> Vec<PrivacyZone> {
        let bounds = Bounds::new(lines.iter().flatten().copied(), MAX_DEVIATION_M);
        let indices: BTreeSet<_> = self.indices.list_intersecting(bounds).collect();
        indices.into_iter().map(|&index| self.all[index]).collect()
    }

    pub fn clip_lines(&self, lines: &[LineString]) -> Vec<LineString> {
        (lines.iter().map(slice::from_ref))
            .flat_map(|line| clip_lines(&self.list_nearby(line), line))
            .collect()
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
