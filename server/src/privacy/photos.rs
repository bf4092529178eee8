use std::collections::HashMap;

use chrono::TimeDelta;
use geo::Coord;

use super::proximity::Vicinity;
use super::{PrivacyRules, PublishedDay, PublishedPhoto};
use crate::media::photos::Photo;

const MAX_ON_TRACK_DISTANCE_M: f64 = 50.0;
/// A longer day was paused for a night.
const MAX_DAYTIME_DURATION: TimeDelta = TimeDelta::hours(20);

/// Adds the visible `photos` to their `days`. A position is published only in `corridor`.
pub fn publish_photos(
    rules: &PrivacyRules,
    corridor: &Vicinity,
    photos: Vec<Photo>,
    days: &mut [PublishedDay],
) {
    let lines = days.iter().flat_map(|day| &day.lines);
    let track = Vicinity::from_lines(lines, MAX_ON_TRACK_DISTANCE_M);
    let mut days_by_id: HashMap<_, _> = days.iter_mut().map(|day| (day.id, day)).collect();
    for photo in photos {
        let publishing_day = rules.find_publishing_day(&photo);
        let Some(day) = publishing_day.and_then(|day| days_by_id.get_mut(&day.id)) else {
            continue;
        };
        // Between days, a position beside the track is where the traveller sleeps.
        let allowed_area = if is_taken_while_recording(rules, &photo) {
            corridor
        } else {
            &track
        };
        let position = Coord::from((photo.lon, photo.lat));
        day.photos.push(PublishedPhoto {
            id: photo.id,
            is_landscape: photo.width_px > photo.height_px,
            position: allowed_area.contains(position).then_some(position),
            directory: photo.directory,
        });
    }
}

fn is_taken_while_recording(rules: &PrivacyRules, photo: &Photo) -> bool {
    rules.find_day_at(photo.taken_at).is_some_and(|day| {
        day.ended_at.is_some_and(|ended_at| {
            (day.started_at..=ended_at).contains(&photo.taken_at)
                && ended_at - day.started_at <= MAX_DAYTIME_DURATION
        })
    })
}
