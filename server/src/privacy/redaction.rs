//! Recomputes the lines and profile of a day that enters a zone. The stored profile has no
//! positions, so only the points tell which of its altitudes are hidden.

use sqlx::PgPool;

use super::zone::{clip_lines, is_hidden};
use super::{PrivacyZone, queries};
use crate::days::Day;
use crate::geometry::lines::{encode_lines, simplify_lines, split_into_lines};
use crate::geometry::profile::{round_profile, simplify_profile, trace_profile};
use crate::geometry::{DayGeometry, Resolution};
use crate::points::{self, MAX_SEQUENCE, TrackPoint};

pub async fn load_redacted_geometry(
    pool: &PgPool,
    day: &Day,
    zones: &[PrivacyZone],
    resolution: Resolution,
) -> anyhow::Result<DayGeometry> {
    let cache_key = serde_json::to_string(&(day.stored_point_count, zones))?;
    if let Some(geometry) =
        queries::find_redacted_geometry(pool, day.id, resolution, &cache_key).await?
    {
        return Ok(geometry);
    }
    let points = points::queries::list_points(pool, day.id, 0, MAX_SEQUENCE.into()).await?;
    let zones = zones.to_vec();
    let geometry =
        tokio::task::spawn_blocking(move || redact_points(points, &zones, resolution)).await??;
    queries::upsert_redacted_geometry(pool, day.id, resolution, &cache_key, &geometry).await?;
    Ok(geometry)
}

fn redact_points(
    points: Vec<TrackPoint>,
    zones: &[PrivacyZone],
    resolution: Resolution,
) -> anyhow::Result<DayGeometry> {
    // Clipping comes first, since a simplified line would point straight at its hidden end.
    let lines = clip_lines(zones, &split_into_lines(&points));
    let lines = simplify_lines(lines, resolution.get_line_point_budget());
    let profile = trace_profile(&remove_hidden_points(points, zones));
    let profile = simplify_profile(profile, resolution.get_profile_point_budget());
    Ok(DayGeometry {
        lines: encode_lines(&lines)?,
        profile: round_profile(&profile),
    })
}

/// A new segment starts after each removed point, so hidden stretches have no length.
fn remove_hidden_points(mut points: Vec<TrackPoint>, zones: &[PrivacyZone]) -> Vec<TrackPoint> {
    let mut hidden_count = 0;
    points.retain_mut(|point| {
        let is_visible = !is_hidden(zones, (point.lon, point.lat).into());
        hidden_count += i32::from(!is_visible);
        point.segment_index = point.segment_index.wrapping_add(hidden_count);
        is_visible
    });
    points
}
