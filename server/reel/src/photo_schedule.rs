//! Which photos appear on the map, and when.

use std::path::Path;

use vello_cpu::kurbo::Point;

use crate::description::{Photo, ReelDescription};
use crate::projection::project_position;
use crate::route::{Route, RouteDay};
use crate::timeline::{TITLE_END_S, TOTALS_START_S, find_arrival_time_s, interpolate};

/// A card closes this long after the next one arrives.
const OVERLAP_S: f64 = 0.35;
const MAX_CARD_DURATION_S: f64 = 2.4;
const FIRST_ARRIVAL_S: f64 = TITLE_END_S + 0.5;
const LAST_ARRIVAL_S: f64 = TOTALS_START_S - 1.4;
const MIN_INTERVAL_S: f64 = 1.15;

pub struct ScheduledPhoto<'a> {
    pub path: &'a Path,
    pub arrival_s: f64,
    /// When the card has become a pin.
    pub end_s: f64,
    /// Where it was taken, in world coordinates.
    pub point: Option<Point>,
}

/// Returns the photos that fit the time available, in order of arrival.
pub fn schedule_photos<'a>(
    description: &'a ReelDescription,
    route: &Route,
) -> Vec<ScheduledPhoto<'a>> {
    let photo_count = description.photos.len() as f64;
    let mut candidates: Vec<ScheduledPhoto> = (0_u32..)
        .zip(&description.photos)
        .map(|(offset, photo)| {
            let days = find_photo_days(photo, description, route);
            let (progress, point) = locate_photo(photo, days, route).map_or_else(
                || {
                    let fraction = (f64::from(offset) + 0.5) / photo_count;
                    (
                        interpolate(days[0].span.start, days[days.len() - 1].span.end, fraction),
                        None,
                    )
                },
                |(progress, point)| (progress, Some(point)),
            );
            let arrival_s = find_arrival_time_s(progress).clamp(FIRST_ARRIVAL_S, LAST_ARRIVAL_S);
            ScheduledPhoto {
                path: &photo.path,
                arrival_s,
                end_s: TOTALS_START_S,
                point,
            }
        })
        .collect();
    candidates.sort_by(|left, right| left.arrival_s.total_cmp(&right.arrival_s));

    // Of the photos that the line has passed, the latest is the nearest to the head.
    let mut schedule: Vec<ScheduledPhoto> = Vec::new();
    let mut candidates = candidates.into_iter().peekable();
    let mut available_s = FIRST_ARRIVAL_S;
    while let Some(photo) = candidates.next() {
        let is_superseded = !schedule.is_empty()
            && candidates
                .peek()
                .is_some_and(|next| next.arrival_s <= available_s);
        let arrival_s = photo.arrival_s.max(available_s);
        if !is_superseded && arrival_s <= LAST_ARRIVAL_S {
            if let Some(previous) = schedule.last_mut() {
                previous.end_s = previous.end_s.min(arrival_s + OVERLAP_S);
            }
            schedule.push(ScheduledPhoto {
                arrival_s,
                end_s: photo.end_s.min(arrival_s + MAX_CARD_DURATION_S),
                ..photo
            });
            available_s = arrival_s + MIN_INTERVAL_S;
        }
    }
    schedule
}

/// Returns the photo's own day, or every day if it has none.
fn find_photo_days<'a>(
    photo: &Photo,
    description: &ReelDescription,
    route: &'a Route,
) -> &'a [RouteDay] {
    let offset = description
        .days
        .iter()
        .position(|day| Some(day.index) == photo.day_index);
    offset.map_or(&route.days, |offset| &route.days[offset..=offset])
}

/// Returns the progress at which `days` pass nearest to the photo, and the photo's own point.
fn locate_photo(photo: &Photo, days: &[RouteDay], route: &Route) -> Option<(f64, Point)> {
    let position = photo.position.filter(|_| route.is_geographic)?;
    let point = project_position(position, route.bounds.center().x);
    let nearest = days
        .iter()
        .flat_map(RouteDay::iter_vertices)
        .min_by(|left, right| {
            left.point
                .distance_squared(point)
                .total_cmp(&right.point.distance_squared(point))
        })?;
    Some((nearest.progress, point))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::fixtures::{build_photo, build_trip};

    #[test]
    fn a_photo_arrives_as_the_line_passes_it() {
        let mut description = build_trip(2, 0.05);
        description.photos = vec![build_photo(&description.days[1], 0)];
        let schedule = schedule_photos(&description, &Route::new(&description));
        assert!((schedule[0].arrival_s - find_arrival_time_s(0.5)).abs() < 0.05);
    }

    #[test]
    fn many_photos_are_reduced_to_six_at_intervals() {
        let mut description = build_trip(140, 0.2);
        description.photos = description
            .days
            .iter()
            .map(|day| build_photo(day, 10))
            .collect();
        let schedule = schedule_photos(&description, &Route::new(&description));
        assert_eq!(schedule.len(), 6);
        assert!(
            schedule
                .windows(2)
                .all(|pair| pair[1].arrival_s - pair[0].arrival_s > 1.1)
        );
    }

    #[test]
    fn a_card_stays_open_until_the_next_one_has_arrived() {
        let mut description = build_trip(1, 0.05);
        let day = &description.days[0];
        description.photos = vec![build_photo(day, 10), build_photo(day, 17)];
        let schedule = schedule_photos(&description, &Route::new(&description));
        assert!((schedule[0].end_s - schedule[1].arrival_s - OVERLAP_S).abs() < 1e-9);
    }

    #[test]
    fn a_photo_without_a_position_arrives_during_its_day_without_a_pin() {
        let mut description = build_trip(2, 0.05);
        description.photos = vec![Photo {
            position: None,
            ..build_photo(&description.days[1], 0)
        }];
        let schedule = schedule_photos(&description, &Route::new(&description));
        assert!(schedule[0].arrival_s > find_arrival_time_s(0.5));
        assert_eq!(schedule[0].point, None);
    }
}
