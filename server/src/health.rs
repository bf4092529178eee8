use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// The server's release.
    version: &'static str,
}

/// Answers 200 while the database is reachable, else 503.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::raw_sql("SELECT 1")
        .execute(&state.pool)
        .await
        .map_err(|error| {
            tracing::error!("health check failed: {error}");
            ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "database_unavailable",
                "database is unreachable",
            )
        })?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
