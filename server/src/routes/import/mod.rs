//! Loads library routes from `GeoJSON`: the embedded library, or an operator's file.

mod geojson;
mod properties;
mod queries;

use std::path::Path;

use anyhow::{Context, ensure};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::storage::{Origin, RouteContent, RouteGeometry, count_points, store_route};
use geojson::{RouteDraft, parse_routes};
use properties::RouteProperties;
use queries::StoredRoute;

pub const LIBRARY_GEOJSON: &str = include_str!("../../../data/route-library.geojson");

const MIN_COVERAGE_PERCENT: f64 = 90.0;
const MAX_COVERAGE_RANGE_M: f64 = 10_000.0;

#[derive(Default, clap::Args)]
pub struct ImportOptions {
    #[command(flatten)]
    overrides: RouteProperties,
    /// The lines cover only part of each route, and the app labels them so
    #[arg(long)]
    partial: bool,
}

/// Adds or updates the embedded library's routes, except those that an operator has imported.
pub async fn load_library(pool: &PgPool) -> anyhow::Result<()> {
    let (geojson, options) = (LIBRARY_GEOJSON.as_bytes(), ImportOptions::default());
    import_routes(pool, geojson, Origin::EmbeddedLibrary, &options, |_| ()).await
}

/// Adds or updates the routes of a file, all or none. Reports one line of text per route.
pub async fn import_file(
    pool: &PgPool,
    path: &Path,
    options: &ImportOptions,
    report_progress: impl FnMut(String),
) -> anyhow::Result<()> {
    let geojson = tokio::fs::read(path)
        .await
        .with_context(|| format!("cannot read {}", path.display()))?;
    import_routes(pool, &geojson, Origin::Operator, options, report_progress)
        .await
        .with_context(|| format!("nothing was imported from {}", path.display()))
}

async fn import_routes(
    pool: &PgPool,
    geojson: &[u8],
    origin: Origin,
    options: &ImportOptions,
    mut report_progress: impl FnMut(String),
) -> anyhow::Result<()> {
    let drafts = parse_routes(geojson, &options.overrides)?;
    let slugs: Vec<String> = drafts.keys().cloned().collect();
    let mut transaction = pool.begin().await?;
    let mut stored_routes = queries::lock_library(&mut transaction, &slugs).await?;
    for (number, (slug, draft)) in (1..).zip(drafts) {
        let (line_count, point_count) = (draft.lines.len(), count_points(&draft.lines));
        let stored = stored_routes.remove(&slug);
        let outcome = import_route(&mut transaction, draft, stored, origin, options.partial)
            .await
            .with_context(|| format!("route {slug}"))?;
        report_progress(format!(
            "[{number}/{}] {slug}: {outcome} (lines: {line_count}, points: {point_count})",
            slugs.len()
        ));
    }
    Ok(transaction.commit().await?)
}

/// Returns a description of what happened.
async fn import_route(
    transaction: &mut PgConnection,
    RouteDraft { properties, lines }: RouteDraft,
    stored: Option<StoredRoute>,
    origin: Origin,
    is_partial: bool,
) -> anyhow::Result<&'static str> {
    let stored_properties = stored.as_ref().map(|route| {
        RouteProperties::from_stored(route.metadata.0.clone(), route.has_published_length)
    });
    let properties = properties.merge_fallback(stored_properties.unwrap_or_default());
    let has_published_length = properties.has_published_length();
    let metadata = properties.into_metadata(&lines, is_partial)?;
    let geometry = RouteGeometry::new(&lines)?;
    let content = RouteContent {
        origin,
        metadata: &metadata,
        has_published_length,
        geometry: &geometry,
    };

    let Some(stored) = stored else {
        store_route(transaction, Uuid::new_v4(), &content).await?;
        return Ok("added");
    };
    if stored.version == geometry.compute_version(&metadata)? {
        return Ok("unchanged");
    }
    if origin == Origin::EmbeddedLibrary && !stored.is_embedded {
        return Ok("skipped, since an operator imported the stored route");
    }
    if metadata.is_overview && !stored.metadata.is_overview {
        return Ok("skipped, since an overview does not replace surveyed lines");
    }

    let reference_lines = queries::list_reference_lines(transaction, stored.id).await?;
    store_route(transaction, stored.id, &content).await?;
    if origin == Origin::Operator && !is_partial {
        require_coverage(transaction, &stored, &reference_lines).await?;
    }
    Ok("updated")
}

/// Fails unless the lines just written pass near almost all of the route's previous extent.
async fn require_coverage(
    transaction: &mut PgConnection,
    previous: &StoredRoute,
    reference_lines: &[String],
) -> anyhow::Result<()> {
    let range_m = (previous.metadata.length_m / 20.0).min(MAX_COVERAGE_RANGE_M);
    let percent =
        queries::measure_coverage_percent(transaction, previous.id, reference_lines, range_m)
            .await?;
    ensure!(
        percent >= MIN_COVERAGE_PERCENT,
        "the lines cover {percent:.0}% of the stored route, and {MIN_COVERAGE_PERCENT}% is \
         required: pass --partial to replace it anyway, or import them under a new --slug"
    );
    Ok(())
}
