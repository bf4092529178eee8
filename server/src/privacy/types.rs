use chrono::{Datelike, NaiveDate};
use geo::{Coord, LineString};
use uuid::Uuid;

use crate::geometry::Profile;
use crate::trips::TripTotals;

/// What strangers may see of a trip, apart from the ids, which stay on the server.
pub struct PublishedTrip {
    pub is_active: bool,
    /// The days that are ended and fully uploaded, in order.
    pub days: Vec<PublishedDay>,
    pub passive_lines: Vec<LineString>,
}

pub struct PublishedDay {
    pub id: Uuid,
    pub number: i64,
    /// In the day's own time zone.
    pub date: NaiveDate,
    pub start_place: Option<String>,
    pub end_place: Option<String>,
    pub note: Option<String>,
    pub lines: Vec<LineString>,
    /// `None` if the day ends in a zone.
    pub end: Option<Coord>,
    /// Of the visible part, as the profile is.
    pub totals: TripTotals,
    pub profile: Profile,
    /// True for an active trip's latest ended day, whose figures and profile the page leaves out.
    pub is_latest: bool,
    /// Oldest first.
    pub photos: Vec<PublishedPhoto>,
}

pub struct PublishedPhoto {
    pub id: Uuid,
    pub directory: String,
    pub is_landscape: bool,
    /// `None` if the photo was taken too far from every visible track.
    pub position: Option<Coord>,
}

impl PublishedTrip {
    /// Prefers a landscape photo from the trail, on the day that reached highest.
    pub fn select_cover(&self) -> Option<&PublishedPhoto> {
        let candidates = self.days.iter().flat_map(|day| {
            let max_alt_m = day.profile.altitudes_m.iter().max();
            day.photos.iter().map(move |photo| (photo, max_alt_m))
        });
        candidates
            .rev()
            .max_by_key(|&(photo, alt_m)| (photo.position.is_some(), photo.is_landscape, alt_m))
            .map(|(photo, _)| photo)
    }

    /// Such as "12–15 October 2026". Empty without a day.
    pub fn format_dates(&self) -> String {
        let (Some(first), Some(last)) = (self.days.first(), self.days.last()) else {
            return String::new();
        };
        let start_format = if first.date.year() != last.date.year() {
            "%-d %B %Y – "
        } else if first.date.month() != last.date.month() {
            "%-d %B – "
        } else if first.date != last.date {
            "%-d–"
        } else {
            ""
        };
        let start = first.date.format(start_format);
        format!("{start}{}", last.date.format("%-d %B %Y"))
    }
}

pub fn sum_day_totals<'a>(days: impl Iterator<Item = &'a PublishedDay> + Clone) -> TripTotals {
    let totals = days.map(|day| &day.totals);
    TripTotals {
        distance_m: totals.clone().map(|totals| totals.distance_m).sum(),
        moving_time_s: totals.clone().map(|totals| totals.moving_time_s).sum(),
        climb_m: totals.clone().map(|totals| totals.climb_m).sum(),
        max_alt_m: totals
            .filter_map(|totals| totals.max_alt_m)
            .reduce(f64::max),
    }
}
