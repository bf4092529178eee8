//! Where a trip's zones lie.

use std::f64::consts::TAU;

use chrono::{DateTime, Utc};
use geo::{Coord, LineString};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::other_trips::OtherTrips;
use super::plane::{apply_step, convert_to_degrees, measure_distance_m, measure_length_m};
use super::stays::list_long_stay_sites;
use super::{PrivacyZone, ZoneKind};

const TERMINUS_RADIUS_M: f64 = 400.0;
const CAMP_RADIUS_RATIO: f64 = 0.1;
const MIN_CAMP_RADIUS_M: f64 = 500.0;
const MAX_CAMP_RADIUS_M: f64 = 2000.0;
const MAX_SHIFT_RATIO: f64 = 0.5;
/// Positions this close are one site, and share a zone.
pub const SAME_SITE_M: f64 = 100.0;
/// A shorter segment at either end of a day may be a bad fix, far from the real start or end.
const MIN_TERMINAL_SEGMENT_M: f64 = 100.0;
/// About 1 km. An account's zones in one cell share an offset. A larger cell would often hold both
/// a home and a known site, and a smaller one would often split the positions of one home.
const OFFSET_CELL_DEG: f64 = 0.01;

/// What zone placement needs to know about a day, published or not.
pub struct DayOutline {
    pub is_published: bool,
    pub started_at: DateTime<Utc>,
    pub ended_at: Option<DateTime<Utc>>,
    pub distance_m: f64,
    pub lines: Vec<LineString>,
    /// Ahead of `lines` while points are still to be uploaded.
    pub latest_fix: Option<Coord>,
}

impl DayOutline {
    pub fn list_starts(&self) -> Vec<Coord> {
        list_line_starts(&self.lines)
    }

    pub fn list_ends(&self) -> Vec<Coord> {
        match self.latest_fix {
            Some(fix) if !self.is_published => vec![fix],
            _ => list_line_ends(&self.lines),
        }
    }

    fn is_published_with_track(&self) -> bool {
        self.is_published && measure_length_m(&self.lines) > 0.0
    }
}

pub fn list_line_starts(lines: &[LineString]) -> Vec<Coord> {
    list_terminals(lines.iter(), <[Coord]>::first)
}

pub fn list_line_ends(lines: &[LineString]) -> Vec<Coord> {
    list_terminals(lines.iter().rev(), <[Coord]>::last)
}

fn list_terminals<'a>(
    lines: impl Iterator<Item = &'a LineString>,
    select_terminal: fn(&[Coord]) -> Option<&Coord>,
) -> Vec<Coord> {
    let mut terminals = Vec::new();
    for line in lines {
        terminals.extend(select_terminal(&line.0));
        if measure_length_m([line]) >= MIN_TERMINAL_SEGMENT_M {
            break;
        }
    }
    terminals
}

/// Returns no zones until a day is published. `days` are in order.
pub fn place_zones(
    days: &[DayOutline],
    other_trips: &OtherTrips,
    is_active: bool,
    seed: Uuid,
) -> Vec<PrivacyZone> {
    let (Some(first_index), Some(last_index)) = (
        days.iter().position(DayOutline::is_published_with_track),
        days.iter().rposition(DayOutline::is_published_with_track),
    ) else {
        return Vec::new();
    };
    let starts = days[..=first_index]
        .iter()
        .flat_map(DayOutline::list_starts);
    // Each day after the last published one starts, and once ended also ends, where someone sleeps.
    let later_stops = days[last_index + 1..].iter().flat_map(|day| {
        let ends = day
            .list_ends()
            .into_iter()
            .filter(|_| day.ended_at.is_some());
        day.list_starts().into_iter().chain(ends)
    });
    let stops = days[last_index].list_ends().into_iter().chain(later_stops);
    let (starts, stops) = (merge_sites(starts), merge_sites(stops));

    // A camp zone has another offset and moves on, so it does not stand in for a terminus's zone.
    let own_termini = starts.iter().chain(stops.iter().filter(|_| !is_active));
    let other_sites = (other_trips.termini.iter().copied())
        .filter(|&other| !own_termini.clone().any(|&own| is_same_site(own, other)));
    let other_sites = merge_sites(other_sites);
    // A second circle at a site would narrow it down.
    let covered_sites = starts.iter().chain(&stops).chain(&other_sites);
    let mut stay_sites = list_long_stay_sites(&days[..=last_index], &other_trips.stays);
    stay_sites.retain(|&site| {
        !covered_sites
            .clone()
            .any(|&other| is_same_site(other, site))
    });

    let stay_zones = merge_sites(stay_sites.into_iter())
        .into_iter()
        .map(|site| create_zone(ZoneKind::Stay, site, TERMINUS_RADIUS_M, seed));
    let other_zones = other_sites
        .into_iter()
        .map(|site| create_zone(ZoneKind::OtherTrip, site, TERMINUS_RADIUS_M, seed));
    let start_zones = starts
        .into_iter()
        .map(|site| create_zone(ZoneKind::Start, site, TERMINUS_RADIUS_M, seed));
    let stop_zones = stops.into_iter().map(|site| {
        if is_active {
            create_zone(ZoneKind::Camp, site, get_camp_radius_m(days, site), seed)
        } else {
            create_zone(ZoneKind::End, site, TERMINUS_RADIUS_M, seed)
        }
    });
    let zones = start_zones.chain(stop_zones).chain(other_zones);
    zones.chain(stay_zones).collect()
}

pub fn merge_sites(positions: impl Iterator<Item = Coord>) -> Vec<Coord> {
    let mut sites: Vec<Coord> = Vec::new();
    for position in positions {
        if !sites.iter().any(|&site| is_same_site(site, position)) {
            sites.push(position);
        }
    }
    sites
}

pub fn is_same_site(site: Coord, position: Coord) -> bool {
    measure_distance_m(site, position) < SAME_SITE_M
}

/// The longest day that ended at `site` counts, so a stroll from a base camp never shrinks its zone.
fn get_camp_radius_m(days: &[DayOutline], site: Coord) -> f64 {
    days.iter()
        .filter(|day| {
            day.ended_at.is_some() && day.list_ends().iter().any(|&end| is_same_site(site, end))
        })
        .map(|day| day.distance_m * CAMP_RADIUS_RATIO)
        .fold(MIN_CAMP_RADIUS_M, f64::max)
        .min(MAX_CAMP_RADIUS_M)
}

fn create_zone(kind: ZoneKind, site: Coord, radius_m: f64, seed: Uuid) -> PrivacyZone {
    let shift_m = derive_unit_offset(seed, kind, site) * radius_m * MAX_SHIFT_RATIO;
    let centre = apply_step(site, convert_to_degrees(shift_m, site.y));
    PrivacyZone {
        kind,
        lat: centre.y,
        lon: centre.x,
        radius_m,
    }
}

/// Returns a uniform point of the unit disc, fixed for an account and an area. A circle at a known
/// site, such as a hut or yesterday's camp, reveals its offset, which must not hold elsewhere. Camp
/// zones have their own, since two circles of different radii with one offset would give the site.
fn derive_unit_offset(seed: Uuid, kind: ZoneKind, site: Coord) -> Coord {
    // The grid's origin is secret, or two circles at one site would place it on a known cell edge.
    let grid_origin = Coord::from(derive_fractions(seed, &[]));
    let cell = site / OFFSET_CELL_DEG - grid_origin;
    let key = [cell.x, cell.y, f64::from(kind == ZoneKind::Camp)];
    let key_bytes = key.map(|value| value.floor().to_le_bytes());
    let [turn, area] = derive_fractions(seed, key_bytes.as_flattened());
    Coord::from((turn * TAU).sin_cos()) * area.sqrt()
}

/// Returns two uniform values from 0 to 1, which are unpredictable without `seed`.
fn derive_fractions(seed: Uuid, key: &[u8]) -> [f64; 2] {
    let digest = Sha256::new()
        .chain_update(seed)
        .chain_update(key)
        .finalize();
    [0, 2].map(|index| {
        f64::from(u16::from_le_bytes([digest[index], digest[index + 1]])) / f64::from(u16::MAX)
    })
}
