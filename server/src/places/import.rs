use std::path::Path;

use anyhow::{Context, ensure};
use serde::de::IgnoredAny;
use sqlx::PgPool;

use super::queries::{self, Place};

const INSERT_BATCH_SIZE: usize = 10_000;
const POPULATED_PLACE_CLASS: &str = "P";

/// The leading columns of a dump: id, name, ASCII name, other names, latitude, longitude, class.
type GeonameColumns = (i64, String, IgnoredAny, IgnoredAny, f64, f64, String);

/// Adds or updates the populated places of a geonames.org dump, all or none. Returns their count.
pub async fn import_places(pool: &PgPool, path: &Path) -> anyhow::Result<usize> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .has_headers(false)
        .quoting(false)
        .from_path(path)
        .with_context(|| format!("cannot open {}", path.display()))?;
    let mut transaction = pool.begin().await?;
    let mut batch = Vec::new();
    let mut place_count = 0;
    for columns in reader.deserialize::<GeonameColumns>() {
        let (geoname_id, name, _, _, lat, lon, feature_class) =
            columns.with_context(|| format!("{} is not a GeoNames dump", path.display()))?;
        ensure!(
            lat.abs() <= 90.0 && lon.abs() <= 180.0,
            "place {geoname_id} is out of range: latitude {lat}, longitude {lon}"
        );
        if feature_class == POPULATED_PLACE_CLASS {
            batch.push(Place {
                geoname_id,
                name,
                lat,
                lon,
            });
            place_count += 1;
        }
        if batch.len() == INSERT_BATCH_SIZE {
            queries::upsert_places(&mut *transaction, &batch).await?;
            batch.clear();
        }
    }
    queries::upsert_places(&mut *transaction, &batch).await?;
    sqlx::raw_sql("ANALYZE places")
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(place_count)
}
