use chrono_tz::Tz;
use geo::LineString;
use sqlx::PgPool;
use uuid::Uuid;

use super::figures::{copy_totals, scale_totals};
use super::passive_lines::publish_passive_lines;
use super::photos::publish_photos;
use super::plane::measure_length_m;
use super::proximity::Vicinity;
use super::redaction::load_redacted_geometry;
use super::wording::TextFilter;
use super::zone::{ZoneSet, clip_lines, enters_zone};
use super::{PrivacyRules, PublishedDay, PublishedTrip};
use crate::days::Day;
use crate::geometry::lines::{decode_lines, simplify_lines};
use crate::geometry::{self, DayGeometry, Profile, Resolution};
use crate::media::photos;
use crate::trips::TripTotals;

/// Shorter remains of a line, as position noise at a circle leaves, would only outline the zone.
const MIN_CLIPPED_LINE_M: f64 = 10.0;
/// Passive points and photo positions are published only this close to a visible line.
const MAX_TRACK_DISTANCE_M: f64 = 2000.0;

/// Applies `rules` to the whole trip or, with `day_id`, to that day alone.
pub async fn publish_trip(
    pool: &PgPool,
    rules: &PrivacyRules,
    day_id: Option<Uuid>,
) -> anyhow::Result<PublishedTrip> {
    let mut days = publish_days(pool, rules, day_id).await?;
    let lines = days.iter().flat_map(|day| &day.lines);
    let corridor = Vicinity::from_lines(lines, MAX_TRACK_DISTANCE_M);
    let photos = photos::queries::list_photos(pool, rules.trip_id).await?;
    publish_photos(rules, &corridor, photos, &mut days);
    let passive_lines = if rules.is_active || day_id.is_some() {
        Vec::new()
    } else {
        publish_passive_lines(pool, rules, &corridor).await?
    };
    Ok(PublishedTrip {
        is_active: rules.is_active,
        days,
        passive_lines,
    })
}

/// The days have no photos yet.
pub(super) async fn publish_days(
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
                .filter(|&end| !track.lines.is_empty() && !rules.zones.contains(end)),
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
    all_zones: &ZoneSet,
    resolution: Resolution,
) -> anyhow::Result<PublishedTrack> {
    let mut lines = decode_lines(&geometry.lines)?;
    lines.retain(|line| line.lines().any(|segment| segment.start != segment.end));
    let zones = &all_zones.list_nearby(&lines);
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
