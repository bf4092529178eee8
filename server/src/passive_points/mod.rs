//! Trip mode's coarse positions between days. They count towards no statistic.

mod handlers;
pub mod queries;
mod types;

use geo::LineString;
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::geometry::lines::{encode_lines, simplify_lines};
use crate::state::AppState;

const POINT_BUDGET: usize = 3000;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::upload_passive_points))
}

/// Returns one line per gap between days that has passive points, oldest first. A line runs from
/// the previous day's last point to the next day's first. The caller has checked access to the
/// trip, and applies the privacy rules: these lines are exact.
pub async fn load_passive_lines(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<Vec<LineString>> {
    let mut lines = queries::list_gap_lines(pool, trip_id).await?;
    lines.retain(|line| line.0.len() >= 2);
    Ok(lines)
}

/// Simplifies passive lines and encodes them as polylines.
pub fn encode_passive_lines(lines: Vec<LineString>) -> anyhow::Result<Vec<String>> {
    encode_lines(&simplify_lines(lines, POINT_BUDGET))
}
