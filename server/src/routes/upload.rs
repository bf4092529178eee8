use axum::Json;
use axum::extract::{Request, State};
use sqlx::PgConnection;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::storage::{Origin, RouteContent, RouteGeometry, store_route};
use super::types::{NewRoute, Route, RouteMetadata};
use super::{ROUTE, queries, require_route};
use crate::error::{ApiError, ApiResult};
use crate::geometry::lines::{count_encoded_points, decode_lines};
use crate::http::extract::{parse_valid_json, read_body};
use crate::http::{Uploader, ValidPath};
use crate::quotas::{QuotaSettings, require_within_quota};
use crate::state::AppState;
use crate::tombstones;

/// A GPX point takes at least 24 bytes, so a 10 MiB file has at most 436,906.
const MAX_POINT_COUNT: usize = 450_000;

/// The densest body takes about 300 MB to parse, and the longest route seconds to store.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(1);

struct ParsedRoute {
    metadata: RouteMetadata,
    geometry: RouteGeometry,
    point_count: i32,
}

/// Creates the private route if it does not exist, and otherwise changes nothing.
#[utoipa::path(
    put, path = "/routes/{id}", params(("id" = Uuid, Path)), request_body = NewRoute,
    responses((status = OK, body = Route)),
)]
pub async fn create_route(
    State(state): State<AppState>,
    user: Uploader,
    ValidPath(id): ValidPath<Uuid>,
    request: Request,
) -> ApiResult<Json<Route>> {
    let body = read_body(request).await?;
    let permit = PROCESSING_PERMITS.acquire().await?;
    // The task outlives a cancelled request, and so must its permit.
    let (route, _permit) =
        tokio::task::spawn_blocking(move || (parse_route(&body), permit)).await?;
    let route = route?;
    if let Some(existing) = queries::find_route(&state.pool, user.id, id).await? {
        return Ok(Json(existing));
    }

    let mut transaction = state.pool.begin().await?;
    tombstones::require_not_deleted(&mut *transaction, ROUTE, user.id, id).await?;
    let quotas = &state.settings.quotas;
    require_capacity(&mut transaction, quotas, user.id, route.point_count).await?;
    let content = RouteContent {
        origin: Origin::Account(user.id),
        metadata: &route.metadata,
        has_published_length: false,
        geometry: &route.geometry,
    };
    store_route(&mut transaction, id, &content).await?;
    queries::insert_point_count(&mut *transaction, user.id, id, route.point_count).await?;
    tombstones::require_not_deleted(&mut *transaction, ROUTE, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(require_route(&state.pool, user.id, id).await?))
}

async fn require_capacity(
    transaction: &mut PgConnection,
    quotas: &QuotaSettings,
    user_id: Uuid,
    point_count: i32,
) -> ApiResult<()> {
    let usage = queries::measure_usage(transaction, user_id).await?;
    require_within_quota("routes", usage.route_count + 1, quotas.routes_per_account)?;
    require_within_quota(
        "route points",
        usage.point_count + i64::from(point_count),
        quotas.route_points_per_account,
    )
}

fn parse_route(body: &[u8]) -> ApiResult<ParsedRoute> {
    let route: NewRoute = parse_valid_json(body)?;
    let point_count = count_encoded_points(&route.lines);
    Ok(ParsedRoute {
        geometry: parse_geometry(&route.lines, point_count)
            .map_err(|error| ApiError::invalid_field("lines", error))?,
        metadata: RouteMetadata {
            name: route.name.trim().to_owned(),
            length_m: route.length_m,
            ..RouteMetadata::default()
        },
        point_count: point_count.try_into()?,
    })
}

fn parse_geometry(encoded_lines: &[String], point_count: usize) -> anyhow::Result<RouteGeometry> {
    // Checked first, since decoded lines take up to eight times the memory of their text.
    anyhow::ensure!(
        point_count <= MAX_POINT_COUNT,
        "must have at most {MAX_POINT_COUNT} points, got {point_count}"
    );
    anyhow::ensure!(
        point_count >= 2 * encoded_lines.len(),
        "each line must have at least 2 points"
    );
    RouteGeometry::new(&decode_lines(encoded_lines)?)
}
