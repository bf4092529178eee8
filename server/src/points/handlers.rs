use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::queries;
use super::ranges::SEQUENCE_RANGE;
use super::types::{
    MAX_PAGE_SIZE, PointBatch, PointBatchAcknowledgement, PointPage, PointPageQuery,
};
use super::upload::store_batch;
use crate::auth::{AuthUser, SessionClaims};
use crate::days::require_day;
use crate::error::ApiResult;
use crate::geometry;
use crate::http::{ValidJson, ValidPath, ValidQuery};
use crate::presence;
use crate::state::AppState;

/// Stores a batch of points. Batches may be repeated, reordered, or sent after the day has ended.
#[utoipa::path(
    post, path = "/days/{id}/points", params(("id" = Uuid, Path)), request_body = PointBatch,
    responses((status = OK, body = PointBatchAcknowledgement)),
)]
pub async fn upload_points(
    State(state): State<AppState>,
    claims: SessionClaims,
    ValidPath(day_id): ValidPath<Uuid>,
    ValidJson(mut batch): ValidJson<PointBatch>,
) -> ApiResult<Json<PointBatchAcknowledgement>> {
    let acknowledged_sequence = batch
        .points
        .iter()
        .map(|point| point.sequence)
        .max()
        .unwrap_or(0);
    let rejected_points = batch.remove_invalid_values();

    let outcome = store_batch(&state, &claims, day_id, batch).await?;
    if !rejected_points.is_empty() {
        let sequences = rejected_points.iter().map(|point| point.sequence);
        let sequences: Vec<i32> = sequences
            .filter(|sequence| SEQUENCE_RANGE.contains(sequence))
            .collect();
        queries::record_rejected_sequences(&state.pool, day_id, &sequences).await?;
    }
    if outcome.is_presence_outdated {
        presence::queries::refresh_day_presence(&state.pool, day_id, state.clock.now()).await?;
    }
    if outcome.is_fully_uploaded {
        geometry::refresh_geometry(&state.pool, day_id).await?;
    }
    Ok(Json(PointBatchAcknowledgement {
        day_id,
        acknowledged_sequence,
        rejected_points,
        has_unread_messages: outcome.has_unread_messages,
    }))
}

/// Returns a page of the day's points, in order of sequence.
#[utoipa::path(
    get, path = "/days/{id}/points", params(("id" = Uuid, Path), PointPageQuery),
    responses((status = OK, body = PointPage)),
)]
pub async fn list_points(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(day_id): ValidPath<Uuid>,
    ValidQuery(query): ValidQuery<PointPageQuery>,
) -> ApiResult<Json<PointPage>> {
    require_day(&state.pool, user.id, day_id).await?;
    let limit = query.limit.unwrap_or(MAX_PAGE_SIZE);
    let after_sequence = query.after_sequence.unwrap_or(0);
    // One extra row shows whether another page follows.
    let mut points =
        queries::list_points(&state.pool, day_id, after_sequence, i64::from(limit) + 1).await?;
    let has_next_page = points.len() > limit.into();
    points.truncate(limit.into());
    let next_after_sequence = points
        .last()
        .filter(|_| has_next_page)
        .map(|point| point.sequence);
    Ok(Json(PointPage {
        day_id,
        points,
        next_after_sequence,
    }))
}
