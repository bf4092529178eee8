use sqlx::PgPool;
use uuid::Uuid;

use super::lines::{encode_lines, simplify_lines, split_into_lines};
use super::profile::{round_profile, simplify_profile, trace_profile};
use super::{DayGeometry, Resolution, queries};
use crate::places::queries::find_place_name;
use crate::points::{self, MAX_SEQUENCE, TrackPoint};

/// Recomputes the day's lines, profiles and gazetteer places, if points have arrived since.
pub async fn refresh_geometry(pool: &PgPool, day_id: Uuid) -> anyhow::Result<()> {
    if !queries::is_day_stale(pool, day_id).await? {
        return Ok(());
    }
    let points = points::queries::list_points(pool, day_id, 0, MAX_SEQUENCE.into()).await?;
    let (Some(first), Some(last)) = (points.first(), points.last()) else {
        return Ok(());
    };
    let start_place = find_place_name(pool, first.lat, first.lon).await?;
    let end_place = find_place_name(pool, last.lat, last.lon).await?;
    let (point_count, highest_sequence) = (i32::try_from(points.len())?, last.sequence);
    let geometries = tokio::task::spawn_blocking(move || compute_geometries(&points)).await??;

    let mut transaction = pool.begin().await?;
    if queries::mark_day_refreshed(
        &mut *transaction,
        day_id,
        point_count,
        highest_sequence,
        start_place,
        end_place,
    )
    .await?
    {
        for (resolution, geometry) in &geometries {
            queries::upsert_geometry(&mut *transaction, day_id, *resolution, geometry).await?;
        }
    }
    Ok(transaction.commit().await?)
}

fn compute_geometries(points: &[TrackPoint]) -> anyhow::Result<Vec<(Resolution, DayGeometry)>> {
    let mut lines = split_into_lines(points);
    let mut profile = trace_profile(points);
    let mut geometries = Vec::new();
    for resolution in Resolution::FINEST_FIRST {
        lines = simplify_lines(lines, resolution.get_line_point_budget());
        profile = simplify_profile(profile, resolution.get_profile_point_budget());
        geometries.push((
            resolution,
            DayGeometry {
                lines: encode_lines(&lines)?,
                profile: round_profile(&profile),
            },
        ));
    }
    Ok(geometries)
}
