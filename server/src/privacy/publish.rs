use chrono_tz::Tz;
use geo::{Coord, LineString};
use sqlx::PgPool;
use uuid::Uuid;

use super::figures::{copy_totals, scale_totals};
use super::passive_lines::filter_passive_lines;
use super::plane::{intersect_circle, measure_length_m};
use super::proximity::TrackCorridor;
use super::redaction::load_redacted_geometry;
use super::wording::TextFilter;
use super::zone::{clip_lines, enters_zone, is_hidden};
use super::{PrivacyRules, PrivacyZone, PublishedDay, PublishedPhoto, PublishedTrip};
use crate::days::Day;
use crate::geometry::lines::{decode_lines, simplify_lines};
use crate::geometry::{self, DayGeometry, Profile, Resolution};
use crate::media::photos;
use crate::passive_points::load_passive_lines;
use crate::trips::TripTotals;

/// Shorter remains of a line, as position noise at a circle leaves, would only outline the zone.
const MIN_CLIPPED_LINE_M: f64 = 10.0;
const MAX_ON_TRACK_DISTANCE_M: f64 = 50.0;

/// Applies `rules` to the whole trip or, with `day_id`, to that day alone.
pub async fn publish_trip(
    pool: &PgPool,
    rules: &PrivacyRules,
    day_id: Option<Uuid>,
) -> anyhow::Result<PublishedTrip> {
    let mut days = publish_days(pool, rules, day_id).await?;
    let corridor = TrackCorridor::new(&days);

    for photo in photos::queries::list_photos(pool, rules.trip_id).await? {
        let position = Coord::from((photo.lon, photo.lat));
        // Before the first day and after the last, a position beside the track may be a home.
        let has_position = corridor.contains(position)
            && (rules.is_taken_during_trip(&photo) || is_on_track(&days, position));
        let publishing_day_id = rules.find_publishing_day(&photo).map(|day| day.id);
        if let Some(day) = (days.iter_mut()).find(|day| Some(day.id) == publishing_day_id) {
            day.photos.push(PublishedPhoto {
                id: photo.id,
                is_landscape: photo.width_px > photo.height_px,
                position: has_position.then_some(position),
                directory: photo.directory,
            });
        }
    }

    let passive_lines = if rules.is_active || day_id.is_some() {
        Vec::new()
    } else {
        let lines = load_passive_lines(pool, rules.trip_id).await?;
        filter_passive_lines(rules, &corridor, &lines)
    };
    Ok(PublishedTrip {
        is_active: rules.is_active,
        days,
        passive_lines,
    })
}

fn is_on_track(days: &[PublishedDay], position: Coord) -> bool {
    (days.iter().flat_map(|day| &day.lines))
        .flat_map(LineString::lines)
        .any(|segment| intersect_circle(segment, position, MAX_ON_TRACK_DISTANCE_M).is_some())
}

async fn publish_days(
    pool: &PgPool,
    rules: &PrivacyRules,
    day_id: Option<Uuid>,
) -> anyhow::Result<Vec<PublishedDay>> {
    let selected_days: Vec<_> = (rules.days.iter().zip(&rules.outlines))
        .filter(|(day, _)| day.is_fully_uploaded && day_id.is_none_or(|id| id == day.id))
        .collect();
    let day_ids: Vec<Uuid> = selected_days.iter().map(|(day, _)| day.id).collect();
    let resolution = Resolution::for_day_count(day_ids.len());
    let mut geometries = geometry::queries::find_geometries(pool, &day_ids, resolution).await?;
    let latest_ended_day = rules.days.iter().rfind(|day| day.ended_at.is_some());
    let text_filter = TextFilter::new(rules);

    let mut days = Vec::new();
    for (day, outline) in selected_days {
        let geometry = geometries.remove(&day.id).unwrap_or_default();
        let track = publish_track(pool, day, geometry, &rules.zones, resolution).await?;
        let time_zone: Tz = day.time_zone.parse()?;
        days.push(PublishedDay {
            id: day.id,
            number: day.index,
            date: day.started_at.with_timezone(&time_zone).date_naive(),
            start_place: text_filter.filter_text(day.start_place.as_deref()),
            end_place: text_filter.filter_text(day.end_place.as_deref()),
            note: text_filter.filter_note(day),
            end: (outline.list_ends().pop())
                .filter(|&end| !track.lines.is_empty() && !is_hidden(&rules.zones, end)),
            lines: track.lines,
            totals: track.totals,
            profile: track.profile,
            is_latest: rules.is_active && latest_ended_day.is_some_and(|last| last.id == day.id),
            photos: Vec::new(),
        });
    }
    Ok(days)
}

struct PublishedTrack {
    lines: Vec<LineString>,
    profile: Profile,
    totals: TripTotals,
}

async fn publish_track(
    pool: &PgPool,
    day: &Day,
    geometry: DayGeometry,
    zones: &[PrivacyZone],
    resolution: Resolution,
) -> anyhow::Result<PublishedTrack> {
    let mut lines = decode_lines(&geometry.lines)?;
    lines.retain(|line| measure_length_m([line]) > 0.0);
    if !enters_zone(zones, &lines) {
        return Ok(PublishedTrack {
            lines,
            profile: geometry.profile,
            totals: copy_totals(&day.totals),
        });
    }
    let redacted = load_redacted_geometry(pool, day, zones, resolution).await?;
    // Simplified coarsely, so that position noise at a stop adds no length.
    let outline = simplify_lines(lines, Resolution::Coarse.get_line_point_budget());
    let visible_ratio = measure_length_m(&clip_lines(zones, &outline)) / measure_length_m(&outline);
    // A simplified line can cut the corner of a zone that its points go round.
    let mut lines = clip_lines(zones, &decode_lines(&redacted.lines)?);
    lines.retain(|line| measure_length_m([line]) > MIN_CLIPPED_LINE_M);
    Ok(PublishedTrack {
        lines,
        totals: scale_totals(
            &day.totals,
            visible_ratio,
            &geometry.profile,
            &redacted.profile,
        ),
        profile: redacted.profile,
    })
}
