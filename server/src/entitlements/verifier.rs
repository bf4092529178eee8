use async_trait::async_trait;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};

use super::types::{ProPlan, Receipt};
use crate::error::ApiError;

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    /// Succeeds for any authentic Pro subscription, including one that has expired.
    async fn verify_receipt(
        &self,
        receipt: &Receipt,
    ) -> Result<VerifiedPurchase, VerificationError>;
}

pub struct VerifiedPurchase {
    /// Stays the same across renewals.
    pub purchase_id: String,
    /// The purchase that this one supersedes, after a change of plan.
    pub replaced_purchase_id: Option<String>,
    pub plan: ProPlan,
    /// For a refunded purchase, the time of the refund.
    pub expires_at: DateTime<Utc>,
    /// With `signed_at`, orders receipts that can be outdated. `None` if the store was just asked.
    pub period_started_at: Option<DateTime<Utc>>,
    pub signed_at: Option<DateTime<Utc>>,
}

pub enum VerificationError {
    StoreNotConfigured,
    Invalid(String),
    PaymentPending,
    /// The cause must not hold the token, since it is logged.
    StoreUnavailable(anyhow::Error),
}

impl VerificationError {
    pub fn invalid(reason: impl std::fmt::Display) -> Self {
        Self::Invalid(format!("token is not a Pro receipt: {reason}"))
    }

    pub(super) fn into_api_error(self) -> ApiError {
        match self {
            Self::StoreNotConfigured => ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "store_not_configured",
                "this server has no configuration for store",
            ),
            Self::Invalid(message) => {
                ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, "invalid_receipt", message)
            }
            Self::PaymentPending => ApiError::new(
                StatusCode::CONFLICT,
                "payment_pending",
                "the store has not received the payment yet",
            ),
            Self::StoreUnavailable(cause) => {
                tracing::error!("receipt verification failed: {cause:#}");
                ApiError::new(
                    StatusCode::SERVICE_UNAVAILABLE,
                    "store_unavailable",
                    "the store did not answer",
                )
            }
        }
    }
}
