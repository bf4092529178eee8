use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;

use super::types::{Entitlements, Receipt};
use super::{VerificationError, queries};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidJson;
use crate::state::AppState;
use crate::users::queries::lock_user;

/// Returns the account's subscription and its free trip.
#[utoipa::path(get, path = "/entitlements", responses((status = OK, body = Entitlements)))]
pub async fn get_entitlements(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<Entitlements>> {
    Ok(Json(
        queries::get_entitlements(&state.pool, user.id, state.clock.now()).await?,
    ))
}

/// Verifies a new, renewed or restored purchase, and binds it to the account. It can be repeated.
#[utoipa::path(
    post, path = "/entitlements/verify", request_body = Receipt,
    responses((status = OK, body = Entitlements)),
)]
pub async fn verify_purchase(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(receipt): ValidJson<Receipt>,
) -> ApiResult<Json<Entitlements>> {
    let verification = state.receipt_verifier.verify_receipt(&receipt).await;
    let purchase = verification.map_err(VerificationError::into_api_error)?;

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let bound_user_id =
        queries::upsert_purchase(&mut transaction, user.id, receipt.store, &purchase).await?;
    if bound_user_id != user.id {
        let message = "this purchase belongs to another account";
        return Err(ApiError::new(
            StatusCode::CONFLICT,
            "purchase_in_use",
            message,
        ));
    }
    if let Some(replaced_id) = &purchase.replaced_purchase_id
        && let Some(previous_user_id) =
            queries::expire_purchase(&mut *transaction, receipt.store, replaced_id, now).await?
    {
        queries::refresh_pro_expiry(&mut *transaction, previous_user_id).await?;
    }
    queries::refresh_pro_expiry(&mut *transaction, user.id).await?;
    let entitlements = queries::get_entitlements(&mut *transaction, user.id, now).await?;
    transaction.commit().await?;
    Ok(Json(entitlements))
}
