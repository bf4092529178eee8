use std::collections::HashMap;

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::routes::types::RouteMetadata;

pub struct StoredRoute {
    pub id: Uuid,
    pub slug: String,
    pub metadata: Json<RouteMetadata>,
    pub version: String,
    pub is_embedded: bool,
    pub has_published_length: bool,
}

/// Returns the stored routes by slug, and excludes other imports until the transaction ends.
pub async fn lock_library(
    transaction: &mut PgConnection,
    slugs: &[String],
) -> sqlx::Result<HashMap<String, StoredRoute>> {
    sqlx::raw_sql("SELECT pg_advisory_xact_lock(hashtext('route_library'))")
        .execute(&mut *transaction)
        .await?;
    let routes = sqlx::query_as!(
        StoredRoute,
        r#"SELECT id, slug AS "slug!", route_metadata(routes) AS "metadata!: Json<RouteMetadata>",
                  version, is_embedded, has_published_length
           FROM routes WHERE slug = ANY($1)"#,
        slugs,
    )
    .fetch_all(transaction)
    .await?;
    let entries = routes.into_iter().map(|route| (route.slug.clone(), route));
    Ok(entries.collect())
}

pub async fn list_reference_lines(
    transaction: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT reference_lines FROM routes WHERE id = $1", id)
        .fetch_one(transaction)
        .await
}

/// Returns the percentage of the points of `encoded_lines` within `range_m` of the stored route.
pub async fn measure_coverage_percent(
    transaction: &mut PgConnection,
    id: Uuid,
    encoded_lines: &[String],
    range_m: f64,
) -> sqlx::Result<f64> {
    sqlx::query_scalar!(
        r#"SELECT 100 * avg((EXISTS (
               SELECT FROM route_sections
               WHERE route_id = $1 AND ST_DWithin(line, point.geom::geography, $3)
           ))::int)::float8 AS "percent!"
           FROM unnest($2::text[]) AS encoded_line,
                ST_DumpPoints(ST_LineFromEncodedPolyline(encoded_line)) AS point"#,
        id,
        encoded_lines,
        range_m,
    )
    .fetch_one(transaction)
    .await
}
