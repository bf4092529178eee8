use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::ROUTE;
use super::queries::{self, RouteFilter};
use super::search::build_search_patterns;
use super::types::{MAX_PAGE_SIZE, RouteDetail, RouteList, RouteQuery};
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::http::{ValidPath, ValidQuery};
use crate::state::AppState;
use crate::tombstones::{self, Deletion};

/// Lists the account's private routes and the library, with the values of each filter.
#[utoipa::path(get, path = "/routes", params(RouteQuery), responses((status = OK, body = RouteList)))]
pub async fn list_routes(
    State(state): State<AppState>,
    user: AuthUser,
    ValidQuery(query): ValidQuery<RouteQuery>,
) -> ApiResult<Json<RouteList>> {
    let filter = RouteFilter {
        user_id: user.id,
        search_patterns: &build_search_patterns(&query.search.unwrap_or_default()),
        network: query.network.as_deref(),
        country: query.country.as_deref(),
    };
    let offset = query.offset.unwrap_or(0);
    let limit = query.limit.unwrap_or(MAX_PAGE_SIZE);
    let (pool, now) = (&state.pool, state.clock.now());
    // The extra row shows whether another page follows.
    let row_limit = i64::from(limit) + 1;
    let mut routes = queries::list_routes(pool, &filter, offset.into(), row_limit, now).await?;
    let next_offset = (routes.len() > limit.into()).then(|| offset + u32::from(limit));
    routes.truncate(limit.into());
    Ok(Json(RouteList {
        routes,
        next_offset,
        networks: queries::list_network_facets(pool, &filter).await?,
        countries: queries::list_country_facets(pool, &filter).await?,
        deleted_route_ids: tombstones::list_deleted_ids(pool, ROUTE, user.id).await?,
    }))
}

/// Returns a library route or one of the account's private routes, with its lines.
#[utoipa::path(get, path = "/routes/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = RouteDetail)))]
pub async fn get_route(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<RouteDetail>> {
    match queries::find_route_detail(&state.pool, user.id, id).await? {
        Some(detail) => Ok(Json(detail)),
        None => Err(tombstones::explain_missing_entity(&state.pool, ROUTE, user.id, id).await),
    }
}

/// Deletes a private route, after which its trips have no route. Repeating it succeeds.
#[utoipa::path(delete, path = "/routes/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Deletion)))]
pub async fn delete_route(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_route(&mut *transaction, user.id, id).await?;
    tombstones::record_deletion(&mut *transaction, ROUTE, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(
        tombstones::confirm_deletion(&state.pool, ROUTE, user.id, id).await?,
    ))
}
