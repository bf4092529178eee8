//! Names, times and figures as a Guardian reads them.

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;

use crate::guardians::queries::GuardianContext;

pub const DISCLAIMER: &str =
    "Daymark doesn’t call emergency services and doesn’t replace a satellite beacon.";

/// Each name is on one line, so that it cannot add a header or pose as a paragraph of ours.
pub struct Wording {
    pub traveller: String,
    pub guardian: String,
    pub trip: Option<String>,
    time_zone: Tz,
}

impl Wording {
    /// `time_zone` overrides the Guardian's.
    pub fn new(guardian: &GuardianContext, time_zone: Option<&str>) -> Self {
        let zone_name = time_zone.unwrap_or(&guardian.time_zone);
        Self {
            traveller: join_lines(&guardian.traveller_name),
            guardian: join_lines(&guardian.name),
            trip: guardian.trip_name.as_deref().map(join_lines),
            time_zone: zone_name.parse().unwrap_or(Tz::UTC),
        }
    }

    /// As in "Fri 1 May at 12:31", in the traveller's zone.
    pub fn format_time(&self, time: DateTime<Utc>) -> String {
        let local_time = time.with_timezone(&self.time_zone);
        local_time.format("%a %-d %b at %H:%M").to_string()
    }

    /// As in "Fri 1 May at 12:31 Maya’s time (UTC+05:45)".
    pub fn format_time_with_zone(&self, time: DateTime<Utc>) -> String {
        format!(
            "{} {}’s time (UTC{})",
            self.format_time(time),
            self.traveller,
            time.with_timezone(&self.time_zone).format("%:z"),
        )
    }

    /// Completes the sentence "We’ll tell you if".
    pub fn list_alert_conditions(&self, guardian: &GuardianContext) -> Vec<String> {
        let name = &self.traveller;
        let mut conditions = vec![
            format!("{name} sends an SOS"),
            format!(
                "{name} stops for {} minutes and doesn’t answer our check",
                guardian.inactivity_min
            ),
            format!(
                "{name} isn’t back within half an hour of {}",
                self.format_time_with_zone(guardian.return_at)
            ),
        ];
        conditions.extend(guardian.no_contact_h.map(|hours| {
            let duration = format_duration(TimeDelta::hours(hours.into()));
            format!("{name}’s phone is silent for {duration}")
        }));
        conditions
    }
}

fn join_lines(text: &str) -> String {
    let words = text.split(|character: char| character.is_whitespace() || character.is_control());
    let words: Vec<_> = words.filter(|word| !word.is_empty()).collect();
    words.join(" ")
}

fn format_duration(duration: TimeDelta) -> String {
    match duration.num_minutes() {
        ..2 => "1 minute".to_owned(),
        minutes @ 2..120 => format!("{minutes} minutes"),
        120..4320 => format!("{} hours", duration.num_hours()),
        _ => format!("{} days", duration.num_days()),
    }
}

pub fn format_age(age: TimeDelta) -> String {
    if age < TimeDelta::minutes(1) {
        "just now".to_owned()
    } else {
        format!("{} ago", format_duration(age))
    }
}

pub fn format_coordinates(lat: f64, lon: f64) -> String {
    let north_south = if lat < 0.0 { 'S' } else { 'N' };
    let east_west = if lon < 0.0 { 'W' } else { 'E' };
    format!(
        "{:.5}° {north_south}, {:.5}° {east_west}",
        lat.abs(),
        lon.abs()
    )
}

/// For values under a million.
pub fn format_metres(metres: f64) -> String {
    let mut text = format!("{metres:.0}");
    if metres.abs().round() >= 1000.0 {
        text.insert(text.len() - 3, ',');
    }
    text + " m"
}
