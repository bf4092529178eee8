//! Turns a published trip into the renderer's input, for a reel or a link preview.

use std::time::Duration;

use daymark_reel::{Day, Photo, Position, ReelDescription, Totals};
use geo::{Coord, LineString};

use super::{PublishedDay, PublishedTrip, sum_day_totals};
use crate::media::{ImageSize, get_image_path};
use crate::state::AppState;
use crate::users::Units;

pub fn convert_units(units: Units) -> daymark_reel::Units {
    match units {
        Units::Km => daymark_reel::Units::Km,
        Units::Mi => daymark_reel::Units::Mi,
    }
}

/// The result has the watermark, and no credit for a map.
pub fn describe_reel(
    state: &AppState,
    trip: &PublishedTrip,
    title: String,
    subtitle: String,
    units: Units,
) -> anyhow::Result<ReelDescription> {
    let cover_id = trip.select_cover().map(|photo| photo.id);
    let mut photos: Vec<_> = (trip.days.iter())
        .flat_map(|day| day.photos.iter().map(|photo| (day.number, photo)))
        .collect();
    photos.sort_by_key(|(_, photo)| Some(photo.id) != cover_id);
    let photos = photos.into_iter().map(|(day_number, photo)| Photo {
        path: get_image_path(state, &photo.directory, ImageSize::Display),
        position: photo.position.map(convert_position),
        day_index: day_number.try_into().ok(),
    });
    let totals = sum_day_totals(trip.days.iter());
    let moving_time = Duration::try_from_secs_f64(totals.moving_time_s)?;
    Ok(ReelDescription {
        title,
        subtitle,
        days: (trip.days.iter().map(describe_day)).collect::<anyhow::Result<_>>()?,
        passive_lines: convert_lines(&trip.passive_lines),
        totals: Totals {
            distance_m: totals.distance_m,
            climb_m: totals.climb_m,
            moving_time_s: moving_time.as_secs().try_into().unwrap_or(u32::MAX),
            max_altitude_m: totals.max_alt_m,
        },
        photos: photos.collect(),
        units: convert_units(units),
        has_watermark: true,
        attribution: String::new(),
    })
}

fn describe_day(day: &PublishedDay) -> anyhow::Result<Day> {
    let label = day.end_place.as_ref().map(|place| format!("to {place}"));
    Ok(Day {
        index: day.number.try_into()?,
        label: label.unwrap_or_default(),
        lines: convert_lines(&day.lines),
        distance_m: day.totals.distance_m,
        climb_m: day.totals.climb_m,
    })
}

fn convert_lines(lines: &[LineString]) -> Vec<Vec<Position>> {
    (lines.iter())
        .map(|line| line.coords().copied().map(convert_position).collect())
        .collect()
}

fn convert_position(Coord { x: lon, y: lat }: Coord) -> Position {
    Position { lat, lon }
}
