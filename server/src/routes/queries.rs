use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{Route, RouteDetail, RouteFacet, RouteListItem, RouteMetadata};

pub(super) struct RouteFilter<'a> {
    pub user_id: Uuid,
    pub search_patterns: &'a [String],
    pub network: Option<&'a str>,
    pub country: Option<&'a str>,
}

pub(super) async fn find_route(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Route>> {
    sqlx::query!(
        r#"SELECT route_metadata(routes) AS "metadata!: Json<RouteMetadata>", version
           FROM routes WHERE id = $2 AND (owner_id IS NULL OR owner_id = $1)"#,
        user_id,
        id,
    )
    .map(|row| Route::new(id, row.metadata.0, row.version))
    .fetch_optional(executor)
    .await
}

pub(super) async fn find_route_detail(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<RouteDetail>> {
    sqlx::query!(
        r#"SELECT route_metadata(routes) AS "metadata!: Json<RouteMetadata>", version, lines
           FROM routes WHERE id = $2 AND (owner_id IS NULL OR owner_id = $1)"#,
        user_id,
        id,
    )
    .map(|row| RouteDetail {
        route: Route::new(id, row.metadata.0, row.version),
        lines: row.lines,
    })
    .fetch_optional(executor)
    .await
}

pub(super) async fn list_routes(
    executor: impl PgExecutor<'_>,
    filter: &RouteFilter<'_>,
    offset: i64,
    limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<RouteListItem>> {
    sqlx::query!(
        r#"SELECT id AS "id!", route_metadata(route) AS "metadata!: Json<RouteMetadata>",
                  version AS "version!", thumbnail_lines AS "thumbnail_lines!",
                  (SELECT count(*) FROM route_closure_ids(id, $7) AS closure_id WHERE may_see_closure(
                      $1, (SELECT reporter_id FROM closures WHERE id = closure_id)
                  )) AS "closure_count!"
           FROM matching_routes($1, $2, $3, $4) AS route
           ORDER BY owner_id IS NULL, search_text COLLATE "C", id OFFSET $5 LIMIT $6"#,
        filter.user_id,
        filter.search_patterns,
        filter.network,
        filter.country,
        offset,
        limit,
        now,
    )
    .map(|row| RouteListItem {
        route: Route::new(row.id, row.metadata.0, row.version),
        thumbnail_lines: row.thumbnail_lines,
        closure_count: row.closure_count,
    })
    .fetch_all(executor)
    .await
}

pub(super) async fn list_network_facets(
    executor: impl PgExecutor<'_>,
    filter: &RouteFilter<'_>,
) -> sqlx::Result<Vec<RouteFacet>> {
    sqlx::query_as!(
        RouteFacet,
        r#"SELECT network AS "value!", count(*) AS "route_count!"
           FROM matching_routes($1, $2, NULL, $3) WHERE network IS NOT NULL
           GROUP BY 1 ORDER BY 2 DESC, 1"#,
        filter.user_id,
        filter.search_patterns,
        filter.country,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn list_country_facets(
    executor: impl PgExecutor<'_>,
    filter: &RouteFilter<'_>,
) -> sqlx::Result<Vec<RouteFacet>> {
    sqlx::query_as!(
        RouteFacet,
        r#"SELECT country AS "value!", count(*) AS "route_count!"
           FROM matching_routes($1, $2, $3, NULL), unnest(countries) AS country
           GROUP BY 1 ORDER BY 2 DESC, 1"#,
        filter.user_id,
        filter.search_patterns,
        filter.network,
    )
    .fetch_all(executor)
    .await
}

pub async fn is_near_route(
    executor: impl PgExecutor<'_>,
    route_id: Uuid,
    lat: f64,
    lon: f64,
    range_m: f64,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM route_sections
               WHERE route_id = $1 AND ST_DWithin(line, ST_Point($3, $2, 4326)::geography, $4)
           ) AS "is_near!""#,
        route_id,
        lat,
        lon,
        range_m,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn delete_route(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM routes WHERE owner_id = $1 AND id = $2",
        owner_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// What an account's private routes count towards its quotas.
pub(super) struct RouteUsage {
    pub route_count: i64,
    pub point_count: i64,
}

pub(super) async fn measure_usage(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<RouteUsage> {
    sqlx::query_as!(
        RouteUsage,
        r#"SELECT count(*) AS "route_count!", coalesce(sum(point_count), 0) AS "point_count!"
           FROM routes LEFT JOIN route_point_counts ON route_id = id WHERE owner_id = $1"#,
        owner_id,
    )
    .fetch_one(executor)
    .await
}

/// Does nothing unless `owner_id` has the route, and it has no count yet.
pub(super) async fn insert_point_count(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
    point_count: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO route_point_counts (route_id, point_count)
         SELECT id, $3 FROM routes WHERE owner_id = $1 AND id = $2 ON CONFLICT DO NOTHING",
        owner_id,
        id,
        point_count,
    )
    .execute(executor)
    .await?;
    Ok(())
}
