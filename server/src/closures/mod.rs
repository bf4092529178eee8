//! Travellers' reports that a route is closed. No response names a reporter.

mod handlers;
mod queries;
mod report;
mod types;

use chrono::TimeDelta;
use sqlx::PgConnection;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::media::create_upload_limit;
use crate::state::AppState;
use crate::tombstones::{self, EntityKind};

const CLOSURE: EntityKind = EntityKind("closure");
const LIFETIME: TimeDelta = TimeDelta::days(14);
const RATE_LIMIT_WINDOW: TimeDelta = TimeDelta::hours(1);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(report::report_closure).layer(create_upload_limit()))
        .routes(routes!(handlers::list_closures))
        .routes(routes!(handlers::get_closure_image))
        .routes(routes!(handlers::delete_closure))
}

/// Does nothing if the closure is another reporter's.
pub async fn remove_closure(
    transaction: &mut PgConnection,
    reporter_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    queries::delete_closure(&mut *transaction, reporter_id, id).await?;
    tombstones::record_deletion(transaction, CLOSURE, reporter_id, id).await
}

/// A trigger queues the deleted closures' files for removal.
pub async fn delete_expired_closures(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    queries::delete_expired_closures(&state.pool, now).await?;
    Ok(queries::delete_submissions_before(&state.pool, now - RATE_LIMIT_WINDOW).await?)
}
