use axum::Json;
use axum::extract::State;
use uuid::Uuid;

use super::types::{ContactReport, GuardianRemoval, GuardianSettings, TripGuardian};
use super::{changes, queries, require_reachable_contact};
use crate::alerts::SafetyTransaction;
use crate::auth::{AuthUser, AuthUserAllowingExpired};
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath, ValidQuery};
use crate::state::AppState;
use crate::trips::{require_own_or_uncreated_trip, require_trip};

/// Returns the trip's Guardian, or null if it has none.
#[utoipa::path(
    get, path = "/trips/{id}/guardian", params(("id" = Uuid, Path)),
    responses((status = OK, body = TripGuardian)),
)]
pub async fn get_guardian(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
) -> ApiResult<Json<TripGuardian>> {
    require_trip(&state.pool, user.id, trip_id).await?;
    load_trip_guardian(&state, user.id, trip_id).await
}

/// Sets the trip's Guardian, unless it has a newer change, and invites a contact that is new.
#[utoipa::path(
    put, path = "/trips/{id}/guardian", params(("id" = Uuid, Path)),
    request_body = GuardianSettings, responses((status = OK, body = TripGuardian)),
)]
pub async fn save_guardian(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(settings): ValidJson<GuardianSettings>,
) -> ApiResult<Json<TripGuardian>> {
    require_trip(&state.pool, user.id, trip_id).await?;
    require_reachable_contact(&state, &settings.contact)?;
    let changed_at_ms = state.clock.clamp_change_time_ms(settings.changed_at_ms);
    if settings.return_at.timestamp_millis() <= changed_at_ms {
        let stored = queries::find_guardian(&state.pool, user.id, trip_id, state.clock.now());
        if stored.await?.map(|guardian| guardian.return_at) != Some(settings.return_at) {
            return Err(ApiError::invalid_field(
                "returnAt",
                "must be after changedAtMs",
            ));
        }
    }
    let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
    if !changes::may_name_contact(&mut transaction, &settings.contact).await? {
        let limit = changes::DAILY_NEW_CONTACTS_PER_ACCOUNT;
        let message = format!("must not exceed the limit of {limit} new contacts in 24 hours");
        return Err(ApiError::invalid_field("contact", message));
    }
    changes::save_guardian(&mut transaction, trip_id, &settings).await?;
    transaction.commit().await?;
    load_trip_guardian(&state, user.id, trip_id).await
}

/// Removes the trip's Guardian, unless it has a newer change. Repeating it succeeds.
#[utoipa::path(
    delete, path = "/trips/{id}/guardian", params(("id" = Uuid, Path), GuardianRemoval),
    responses((status = OK, body = TripGuardian)),
)]
pub async fn remove_guardian(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidQuery(removal): ValidQuery<GuardianRemoval>,
) -> ApiResult<Json<TripGuardian>> {
    require_trip(&state.pool, user.id, trip_id).await?;
    let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
    changes::remove_guardian(&mut transaction, trip_id, removal.changed_at_ms).await?;
    transaction.commit().await?;
    load_trip_guardian(&state, user.id, trip_id).await
}

/// Tells the server that the phone works, which moves the no-contact deadline and resolves its alert.
#[utoipa::path(
    post, path = "/trips/{id}/contact", params(("id" = Uuid, Path)),
    request_body = ContactReport, responses((status = OK, body = TripGuardian)),
)]
pub async fn report_contact(
    State(state): State<AppState>,
    user: AuthUserAllowingExpired,
    ValidPath(trip_id): ValidPath<Uuid>,
    ValidJson(report): ValidJson<ContactReport>,
) -> ApiResult<Json<TripGuardian>> {
    // An alert can bring the Guardian, and so the deadline, before the trip arrives.
    require_own_or_uncreated_trip(&state.pool, user.id, trip_id).await?;
    let recorder_id = queries::find_recording_installation_id(&state.pool, trip_id).await?;
    if recorder_id.is_none_or(|id| id == report.installation_id) {
        let mut transaction = SafetyTransaction::begin(&state, user.id).await?;
        changes::record_contact(&mut transaction, trip_id).await?;
        transaction.commit().await?;
    }
    load_trip_guardian(&state, user.id, trip_id).await
}

async fn load_trip_guardian(
    state: &AppState,
    owner_id: Uuid,
    trip_id: Uuid,
) -> ApiResult<Json<TripGuardian>> {
    let server_time = state.clock.now();
    Ok(Json(TripGuardian {
        trip_id,
        guardian: queries::find_guardian(&state.pool, owner_id, trip_id, server_time).await?,
        server_time,
    }))
}
