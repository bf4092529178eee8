//! Pro purchases, and the free trip that has trip mode without one.

mod app_store;
mod handlers;
mod play_store;
pub mod queries;
mod stores;
mod types;
mod verifier;

use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub use stores::{StoreConfig, StoreVerifier};
pub use types::{ProPlan, Receipt};
pub use verifier::{ReceiptVerifier, VerificationError, VerifiedPurchase};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_entitlements))
        .routes(routes!(handlers::verify_purchase))
}

/// Fails with 402 unless the account has Pro.
pub async fn require_pro(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let entitlements = queries::get_entitlements(&state.pool, user_id, state.clock.now()).await?;
    if entitlements.is_pro {
        return Ok(());
    }
    let message = "this request needs an account with Pro";
    Err(ApiError::new(
        StatusCode::PAYMENT_REQUIRED,
        "pro_required",
        message,
    ))
}

/// Returns whether trip mode may be switched on. Without Pro, this uses an unused allowance.
pub async fn authorize_trip_mode(
    transaction: &mut PgConnection,
    user_id: Uuid,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let entitlements = queries::get_entitlements(&mut *transaction, user_id, now).await?;
    Ok(entitlements.is_pro || queries::claim_free_trip(transaction, user_id, trip_id).await?)
}
