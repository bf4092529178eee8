//! Simplified lines and altitude profiles, stored per day so that opening a trip reads no points.

mod extend;
pub mod lines;
pub mod profile;
pub mod queries;
mod refresh;
mod simplify;
mod types;

use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

pub use extend::load_current_geometry;
pub use refresh::refresh_geometry;
pub use types::{DayGeometry, Profile, Resolution};

const TRIP_THUMBNAIL_POINT_BUDGET: usize = 150;

/// Returns, by trip id, the stored lines of all of a trip's days, simplified together.
pub async fn load_thumbnail_lines(
    pool: &PgPool,
    trip_ids: &[Uuid],
) -> anyhow::Result<HashMap<Uuid, Vec<String>>> {
    let trip_lines = queries::list_trip_lines(pool, trip_ids, Resolution::Thumbnail).await?;
    let thumbnails = trip_lines.into_iter().map(|(trip_id, encoded_lines)| {
        let day_lines = lines::decode_lines(&encoded_lines)?;
        let thumbnail_lines = lines::simplify_lines(day_lines, TRIP_THUMBNAIL_POINT_BUDGET);
        Ok((trip_id, lines::encode_lines(&thumbnail_lines)?))
    });
    tokio::task::spawn_blocking(|| thumbnails.collect()).await?
}
