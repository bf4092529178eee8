//! The content of the public page, worded for its template.

use daymark_reel::figures::format_distance;
use geo::{Coord, LineString};

use super::charts::{DayPath, ProfilePath, draw_profiles, draw_route};
use super::figures::{Stat, list_stats};
use super::images::derive_photo_key;
use super::queries::PageRecord;
use crate::geometry::lines::encode_lines;
use crate::privacy::{PublishedDay, PublishedPhoto, PublishedTrip, convert_units, sum_day_totals};
use crate::users::Units;

const UNNAMED_TRAVELLER: &str = "Traveller";
const UNNAMED_TRIP: &str = "A traveller’s journey";
const FEATURED_PHOTO_COUNT: usize = 3;

pub struct Story {
    pub title: String,
    pub traveller_name: String,
    pub dates: String,
    pub summary: String,
    pub is_active: bool,
    pub cover: Option<StoryPhoto>,
    /// Empty if no day's figures are shown.
    pub stats: Vec<Stat>,
    pub profile: Vec<ProfilePath>,
    pub route: Vec<DayPath>,
    pub passive_lines: String,
    pub days: Vec<StoryDay>,
}

pub struct StoryDay {
    pub number: i64,
    pub date: String,
    pub iso_date: String,
    pub title: String,
    pub note: Option<String>,
    /// Empty for an active trip's latest day, as `profile` is.
    pub stats: Vec<Stat>,
    pub profile: Vec<ProfilePath>,
    /// Encoded polylines, separated by spaces.
    pub lines: String,
    pub end: String,
    pub featured_photos: Vec<StoryPhoto>,
    pub other_photos: Vec<StoryPhoto>,
}

pub struct StoryPhoto {
    /// Without the size.
    pub path: String,
    /// "LON,LAT", or empty.
    pub position: String,
}

impl Story {
    pub fn new(page: &PageRecord, trip: &PublishedTrip, units: Units) -> anyhow::Result<Self> {
        let counted_days = list_counted_days(trip);
        let mut stats = list_stats(&sum_day_totals(counted_days.iter().copied()), units);
        stats.retain(|_| !counted_days.is_empty());
        let days = (trip.days.iter()).map(|day| StoryDay::new(&page.slug, day, units));
        Ok(Self {
            title: format_title(page),
            traveller_name: (page.display_name.as_deref().unwrap_or(UNNAMED_TRAVELLER)).to_owned(),
            dates: trip.format_dates(),
            summary: format_summary(trip, units),
            is_active: trip.is_active,
            cover: (trip.select_cover()).map(|photo| StoryPhoto::new(&page.slug, photo)),
            stats,
            profile: draw_profiles(&counted_days),
            route: draw_route(&trip.days),
            passive_lines: format_lines(&trip.passive_lines)?,
            days: days.collect::<anyhow::Result<_>>()?,
        })
    }
}

impl StoryDay {
    fn new(slug: &str, day: &PublishedDay, units: Units) -> anyhow::Result<Self> {
        let (mut stats, profile) = if day.is_latest {
            (Vec::new(), Vec::new())
        } else {
            (list_stats(&day.totals, units), draw_profiles(&[day]))
        };
        stats.retain(|stat| stat.label != "Highest");
        let mut photos = day.photos.iter().map(|photo| StoryPhoto::new(slug, photo));
        Ok(Self {
            number: day.number,
            date: day.date.format("%a %-d %b").to_string(),
            iso_date: day.date.to_string(),
            title: format_day_title(day),
            note: day.note.clone(),
            stats,
            profile,
            lines: format_lines(&day.lines)?,
            end: format_position(day.end),
            featured_photos: photos.by_ref().take(FEATURED_PHOTO_COUNT).collect(),
            other_photos: photos.collect(),
        })
    }
}

impl StoryPhoto {
    fn new(slug: &str, photo: &PublishedPhoto) -> Self {
        let key = derive_photo_key(slug, photo.id);
        Self {
            path: format!("/public-trip/{slug}/photos/{key}"),
            position: format_position(photo.position),
        }
    }
}

fn list_counted_days(trip: &PublishedTrip) -> Vec<&PublishedDay> {
    trip.days.iter().filter(|day| !day.is_latest).collect()
}

pub fn format_title(page: &PageRecord) -> String {
    page.trip_name.as_deref().unwrap_or(UNNAMED_TRIP).to_owned()
}

/// Such as "4 days · 29.2 km · 12–15 October 2026".
pub fn format_summary(trip: &PublishedTrip, units: Units) -> String {
    let mut parts = match trip.days.len() {
        0 => return "A journey on Daymark".to_owned(),
        1 => vec!["1 day".to_owned()],
        day_count => vec![format!("{day_count} days")],
    };
    let distance_m = sum_day_totals(list_counted_days(trip).into_iter()).distance_m;
    if distance_m > 0.0 {
        let figure = format_distance(distance_m, distance_m, convert_units(units));
        parts.extend(figure.iter().map(|(value, unit)| format!("{value} {unit}")));
    }
    parts.push(trip.format_dates());
    parts.join(" · ")
}

fn format_day_title(day: &PublishedDay) -> String {
    match (&day.start_place, &day.end_place) {
        (Some(start), Some(end)) if start == end => format!("Around {start}"),
        (Some(start), Some(end)) => format!("{start} to {end}"),
        (Some(start), None) => format!("From {start}"),
        (None, Some(end)) => format!("To {end}"),
        (None, None) => format!("Day {}", day.number),
    }
}

fn format_lines(lines: &[LineString]) -> anyhow::Result<String> {
    Ok(encode_lines(lines)?.join(" "))
}

fn format_position(position: Option<Coord>) -> String {
    position.map_or_else(String::new, |Coord { x, y }| format!("{x:.5},{y:.5}"))
}
