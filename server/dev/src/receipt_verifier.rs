use async_trait::async_trait;
use chrono::{DateTime, Utc};
use daymark_server::entitlements::{
    ProPlan, Receipt, ReceiptVerifier, VerificationError, VerifiedPurchase,
};
use serde::Deserialize;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FakeToken {
    fake_product_id: String,
    transaction_id: String,
    #[serde(rename = "expiresAtMs", with = "chrono::serde::ts_milliseconds")]
    expires_at: DateTime<Utc>,
}

/// Accepts a [`FakeToken`] as JSON text, for either store. A transaction's latest token applies.
pub struct FakeReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(
        &self,
        receipt: &Receipt,
    ) -> Result<VerifiedPurchase, VerificationError> {
        let token: FakeToken =
            serde_json::from_str(&receipt.token).map_err(VerificationError::invalid)?;
        Ok(VerifiedPurchase {
            purchase_id: token.transaction_id,
            replaced_purchase_id: None,
            plan: ProPlan::from_product_id(&token.fake_product_id)?,
            expires_at: token.expires_at,
            period_started_at: None,
            signed_at: None,
        })
    }
}
