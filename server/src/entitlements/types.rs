use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::VerificationError;
use crate::validation::validate_non_blank_text;

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "app_store", rename_all = "camelCase")]
pub enum Store {
    AppStore,
    PlayStore,
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "pro_plan", rename_all = "lowercase")]
pub enum ProPlan {
    Monthly,
    Yearly,
}

impl ProPlan {
    pub fn from_product_id(product_id: &str) -> Result<Self, VerificationError> {
        match product_id {
            "pro_monthly" => Ok(Self::Monthly),
            "pro_yearly" => Ok(Self::Yearly),
            _ => Err(VerificationError::invalid(
                "product must be pro_monthly or pro_yearly",
            )),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct Receipt {
    pub store: Store,
    /// An App Store signed transaction or a Play purchase token, of at most 16,384 bytes.
    #[garde(length(max = 16_384), custom(validate_non_blank_text))]
    pub token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlements {
    pub is_pro: bool,
    /// In the past once Pro has lapsed, and null if the account never had it.
    #[schema(required)]
    pub pro_expires_at: Option<DateTime<Utc>>,
    /// Of the purchase that expires last.
    #[schema(required)]
    pub plan: Option<ProPlan>,
    /// The trip that has trip mode without Pro. It can be a deleted one. Null while the allowance
    /// is unused, in which case the next trip to be created, or to have trip mode switched on, gets it.
    #[schema(required)]
    pub free_trip_id: Option<Uuid>,
}
