//! A home where one trip started or ended is hidden on the account's other trips too. Only finished
//! trips count, since a new gap in an old page would show where the traveller is now.

use geo::Coord;
use sqlx::PgPool;
use uuid::Uuid;

use super::placement::{list_line_ends, list_line_starts};
use super::queries;
use super::stays::Stay;
use crate::geometry::lines::decode_lines;
use crate::geometry::{self, Resolution};

/// The sites of the owner's trips that have zones and are, or once were, finished.
pub struct OtherTrips {
    pub termini: Vec<Coord>,
    pub stays: Vec<Stay>,
}

pub async fn load_other_trips(pool: &PgPool, trip_id: Uuid) -> anyhow::Result<OtherTrips> {
    Ok(OtherTrips {
        termini: load_termini(pool, trip_id).await?,
        stays: queries::list_other_stays(pool, trip_id).await?,
    })
}

async fn load_termini(pool: &PgPool, trip_id: Uuid) -> anyhow::Result<Vec<Coord>> {
    let days = queries::list_other_terminal_days(pool, trip_id).await?;
    for day in days.iter().filter(|day| day.is_stale) {
        geometry::refresh_geometry(pool, day.id).await?;
    }
    let day_ids: Vec<Uuid> = days.iter().map(|day| day.id).collect();
    let mut geometries =
        geometry::queries::find_geometries(pool, &day_ids, Resolution::Thumbnail).await?;

    let mut termini = Vec::new();
    for day in days {
        let lines = decode_lines(&geometries.remove(&day.id).unwrap_or_default().lines)?;
        if day.is_first {
            termini.extend(list_line_starts(&lines));
        }
        if day.is_last {
            termini.extend(list_line_ends(&lines));
        }
    }
    Ok(termini)
}
