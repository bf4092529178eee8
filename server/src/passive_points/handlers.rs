use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::queries;
use super::types::{PassivePointBatch, PassivePointBatchAcknowledgement};
use crate::alerts::SafetyTransaction;
use crate::auth::AuthUser;
use crate::error::ApiResult;
use crate::guardians;
use crate::http::{ValidJson, ValidPath};
use crate::points::{RejectedPoint, TrackPoint};
use crate::state::AppState;
use crate::trips::require_locked_trip;

const MAX_ACCURACY_M: f64 = 500.0;

/// Stores a batch of passive points, even if trip mode is now off or Pro has lapsed. Batches may be
/// repeated or reordered.
#[utoipa::path(
    post, path = "/trips/{id}/passive-points", params(("id" = Uuid, Path)), request_body = PassivePointBatch,
    responses((status = OK, body = PassivePointBatchAcknowledgement)),
)]
pub async fn upload_passive_points(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(PassivePointBatch { mut points }): ValidJson<PassivePointBatch>,
) -> ApiResult<Json<PassivePointBatchAcknowledgement>> {
    let acknowledged_sequence = points.iter().map(|point| point.sequence).max().unwrap_or(0);
    let rejected_points = points.iter().filter_map(find_rejection).collect();
    points.retain(|point| find_rejection(point).is_none());

    let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
    require_locked_trip(&mut transaction.connection, user.id, trip_id).await?;
    queries::insert_points(&mut *transaction.connection, trip_id, &points).await?;
    guardians::changes::record_contact(&mut transaction, trip_id).await?;
    transaction.commit().await?;
    Ok(Json(PassivePointBatchAcknowledgement {
        trip_id,
        acknowledged_sequence,
        rejected_points,
    }))
}

fn find_rejection(point: &TrackPoint) -> Option<RejectedPoint> {
    let field = point
        .find_invalid_field()
        .or((point.accuracy_m > MAX_ACCURACY_M).then_some("accuracyM"))?;
    Some(RejectedPoint {
        sequence: point.sequence,
        field,
    })
}
