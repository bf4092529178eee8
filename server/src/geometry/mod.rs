//! Simplified lines and altitude profiles, stored per day so that opening a trip reads no points.

pub mod lines;
mod profile;
pub mod queries;
mod refresh;
mod simplify;
mod types;

use sqlx::PgPool;
use uuid::Uuid;

pub use refresh::refresh_geometry;
pub use types::{DayGeometry, Profile, Resolution};

const TRIP_THUMBNAIL_POINT_BUDGET: usize = 150;

/// Returns the stored lines of all of a trip's days, simplified together.
pub async fn load_thumbnail_lines(pool: &PgPool, trip_id: Uuid) -> anyhow::Result<Vec<String>> {
    let encoded_lines = queries::list_trip_lines(pool, trip_id, Resolution::Thumbnail).await?;
    let day_lines = lines::decode_lines(&encoded_lines)?;
    lines::encode_lines(&lines::simplify_lines(
        day_lines,
        TRIP_THUMBNAIL_POINT_BUDGET,
    ))
}
