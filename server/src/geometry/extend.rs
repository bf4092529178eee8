//! Serves an open day's geometry without simplifying all of its points after each upload.

use geo::{Coord, LineString, Translate};
use sqlx::PgPool;
use uuid::Uuid;

use super::lines::{decode_lines, encode_lines, split_into_lines};
use super::profile::{round_profile, simplify_profile, trace_profile};
use super::{DayGeometry, Resolution, queries, refresh_geometry};
use crate::points::TrackPoint;

/// Adds at most a fifth to the finest lines.
const MAX_APPENDED_POINT_COUNT: i32 = 500;

/// Returns the day's finest geometry with all of its points, and leaves its start place current.
pub async fn load_current_geometry(pool: &PgPool, day_id: Uuid) -> anyhow::Result<DayGeometry> {
    if let Some((geometry, points)) =
        queries::find_extensible_geometry(pool, day_id, MAX_APPENDED_POINT_COUNT).await?
    {
        return extend_geometry(geometry, &points);
    }
    refresh_geometry(pool, day_id).await?;
    let mut geometries = queries::find_geometries(pool, &[day_id], Resolution::Fine).await?;
    Ok(geometries.remove(&day_id).unwrap_or_default())
}

/// `points` start with the last one that `geometry` covers.
fn extend_geometry(geometry: DayGeometry, points: &[TrackPoint]) -> anyhow::Result<DayGeometry> {
    if points.len() <= 1 {
        return Ok(geometry);
    }
    let mut lines = decode_lines(&geometry.lines)?;
    let mut new_lines = split_into_lines(points).into_iter();
    if let (Some(last_line), Some(continuation)) = (lines.last_mut(), new_lines.next()) {
        last_line.0.extend(continuation.into_iter().skip(1));
    }
    lines.extend(new_lines);

    let stored_profile = geometry.profile;
    let mut profile: LineString = (stored_profile.distances_m.into_iter())
        .zip(stored_profile.altitudes_m)
        .map(|(distance_m, alt_m)| Coord::from((f64::from(distance_m), f64::from(alt_m))))
        .collect();
    let length_m = profile.0.last().map_or(0.0, |sample| sample.x);
    let new_samples = trace_profile(points).translate(length_m, 0.0).into_iter();
    profile
        .0
        .extend(new_samples.filter(|sample| sample.x > length_m));
    let profile = simplify_profile(profile, Resolution::Fine.get_profile_point_budget());

    Ok(DayGeometry {
        lines: encode_lines(&lines)?,
        profile: round_profile(&profile),
    })
}
