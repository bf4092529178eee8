//! The release's verifier, which passes a receipt to the store that issued it.

use async_trait::async_trait;

use super::app_store::{AppStoreConfig, AppStoreVerifier};
use super::play_store::{PlayStoreConfig, PlayStoreVerifier};
use super::types::{Receipt, Store};
use super::{ReceiptVerifier, VerificationError, VerifiedPurchase};

#[derive(clap::Parser)]
pub struct StoreConfig {
    #[command(flatten)]
    app_store: AppStoreConfig,
    #[command(flatten)]
    play_store: PlayStoreConfig,
}

pub struct StoreVerifier {
    app_store: Option<AppStoreVerifier>,
    play_store: Option<PlayStoreVerifier>,
}

impl StoreVerifier {
    pub fn new(config: &StoreConfig) -> anyhow::Result<Self> {
        Ok(Self {
            app_store: AppStoreVerifier::from_config(&config.app_store)?,
            play_store: PlayStoreVerifier::from_config(&config.play_store)?,
        })
    }
}

#[async_trait]
impl ReceiptVerifier for StoreVerifier {
    async fn verify_receipt(
        &self,
        receipt: &Receipt,
    ) -> Result<VerifiedPurchase, VerificationError> {
        match (receipt.store, &self.app_store, &self.play_store) {
            (Store::AppStore, Some(verifier), _) => verifier.verify_transaction(&receipt.token),
            (Store::PlayStore, _, Some(verifier)) => verifier.verify_token(&receipt.token).await,
            _ => Err(VerificationError::StoreNotConfigured),
        }
    }
}
