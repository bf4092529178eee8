//! Verifies an App Store signed transaction against Apple's root certificate, with no request.

use std::path::PathBuf;

use anyhow::Context;
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::jws_transaction_decoded_payload::JWSTransactionDecodedPayload;
use app_store_server_library::signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError};

use super::{ProPlan, VerificationError, VerifiedPurchase};

#[derive(clap::Args)]
pub struct AppStoreConfig {
    /// Bundle id of the iOS app. Enables App Store purchases
    #[arg(
        long = "app-store-bundle-id",
        env = "APP_STORE_BUNDLE_ID",
        requires_all = ["app_id", "root_certificate"]
    )]
    bundle_id: Option<String>,

    /// Numeric Apple ID of the app
    #[arg(
        long = "app-store-app-id",
        env = "APP_STORE_APP_ID",
        requires = "bundle_id"
    )]
    app_id: Option<i64>,

    /// Path of Apple Root CA - G3, in DER format
    #[arg(
        long = "app-store-root-certificate",
        env = "APP_STORE_ROOT_CERTIFICATE",
        requires = "bundle_id"
    )]
    root_certificate: Option<PathBuf>,

    /// Also accept sandbox purchases, which testers and App Review make without paying
    #[arg(long = "app-store-accept-sandbox", env = "APP_STORE_ACCEPT_SANDBOX")]
    accept_sandbox: bool,
}

/// The library skips the signature check in its other environments, so they are never used.
pub struct AppStoreVerifier {
    production: SignedDataVerifier,
    sandbox: Option<SignedDataVerifier>,
}

impl AppStoreVerifier {
    pub fn from_config(config: &AppStoreConfig) -> anyhow::Result<Option<Self>> {
        let (Some(bundle_id), Some(path)) = (&config.bundle_id, &config.root_certificate) else {
            return Ok(None);
        };
        let certificate = std::fs::read(path).with_context(|| {
            format!("cannot read APP_STORE_ROOT_CERTIFICATE {}", path.display())
        })?;
        let create_verifier = |environment| {
            let roots = vec![certificate.clone()];
            SignedDataVerifier::new(roots, environment, bundle_id.clone(), config.app_id, false)
        };
        Ok(Some(Self {
            production: create_verifier(Environment::Production)?,
            sandbox: config
                .accept_sandbox
                .then(|| create_verifier(Environment::Sandbox))
                .transpose()?,
        }))
    }

    pub fn verify_transaction(&self, jws: &str) -> Result<VerifiedPurchase, VerificationError> {
        let result = self.production.verify_and_decode_signed_transaction(jws);
        let result = match (result, &self.sandbox) {
            (Err(SignedDataVerifierError::InvalidEnvironment), Some(sandbox)) => {
                sandbox.verify_and_decode_signed_transaction(jws)
            }
            (result, _) => result,
        };
        let JWSTransactionDecodedPayload {
            original_transaction_id: Some(purchase_id),
            product_id: Some(product_id),
            expires_date: Some(expires_at),
            purchase_date: Some(period_started_at),
            signed_date: Some(signed_at),
            revocation_date,
            ..
        } = result.map_err(VerificationError::invalid)?
        else {
            return Err(VerificationError::invalid(
                "transaction is not a subscription",
            ));
        };
        Ok(VerifiedPurchase {
            purchase_id,
            replaced_purchase_id: None,
            plan: ProPlan::from_product_id(&product_id)?,
            expires_at: revocation_date.map_or(expires_at, |revoked_at| revoked_at.min(expires_at)),
            period_started_at: Some(period_started_at),
            signed_at: Some(signed_at),
        })
    }
}
