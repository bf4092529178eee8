//! Verifies and acknowledges a Play purchase token with the Google Play Developer API.

mod service_account;

use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use reqwest::{Method, RequestBuilder, StatusCode};
use serde::Deserialize;
use url::Url;

use super::{ProPlan, VerificationError, VerifiedPurchase};
use service_account::ServiceAccount;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
/// A token is part of a primary key, and `PostgreSQL` limits the size of an index entry.
const MAX_TOKEN_BYTES: usize = 2048;

#[derive(clap::Args)]
pub struct PlayStoreConfig {
    /// Package name of the Android app. Enables Play purchases
    #[arg(
        long = "play-package-name",
        env = "PLAY_PACKAGE_NAME",
        requires = "service_account_file"
    )]
    package_name: Option<String>,

    /// Path of the JSON key of a service account that may view and manage the app's orders
    #[arg(
        long = "play-service-account-file",
        env = "PLAY_SERVICE_ACCOUNT_FILE",
        requires = "package_name"
    )]
    service_account_file: Option<PathBuf>,

    /// Address of the Google Play Developer API
    #[arg(
        long = "play-api-url",
        env = "PLAY_API_URL",
        default_value = "https://androidpublisher.googleapis.com"
    )]
    api_url: Url,
}

/// The fields of a `SubscriptionPurchaseV2` that decide the entitlement.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Subscription {
    #[serde(rename = "subscriptionState")]
    state: String,
    acknowledgement_state: Option<String>,
    linked_purchase_token: Option<String>,
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    /// Covers a grace period, and is in the past while on hold, paused, expired or revoked.
    expiry_time: Option<DateTime<Utc>>,
}

pub struct PlayStoreVerifier {
    http: reqwest::Client,
    account: ServiceAccount,
    api_url: Url,
    package_name: String,
}

impl PlayStoreVerifier {
    pub fn from_config(config: &PlayStoreConfig) -> anyhow::Result<Option<Self>> {
        let (Some(package_name), Some(path)) = (&config.package_name, &config.service_account_file)
        else {
            return Ok(None);
        };
        ensure!(config.api_url.has_host(), "PLAY_API_URL must have a host");
        Ok(Some(Self {
            http: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            account: ServiceAccount::read_key_file(path).with_context(|| {
                format!("cannot read PLAY_SERVICE_ACCOUNT_FILE {}", path.display())
            })?,
            api_url: config.api_url.clone(),
            package_name: package_name.clone(),
        }))
    }

    pub async fn verify_token(&self, token: &str) -> Result<VerifiedPurchase, VerificationError> {
        // URLs drop tabs and line breaks, which would let one purchase have several ids.
        if token.len() > MAX_TOKEN_BYTES || !token.bytes().all(|byte| byte.is_ascii_graphic()) {
            let reason =
                format!("a Play token has at most {MAX_TOKEN_BYTES} visible ASCII characters");
            return Err(VerificationError::invalid(reason));
        }
        let subscription = self
            .fetch_subscription(token)
            .await
            .map_err(VerificationError::StoreUnavailable)?
            .ok_or_else(|| VerificationError::invalid("Play has no such purchase"))?;
        let is_running = match subscription.state.as_str() {
            "SUBSCRIPTION_STATE_PENDING" => return Err(VerificationError::PaymentPending),
            "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED" => {
                return Err(VerificationError::invalid("payment was cancelled"));
            }
            state => state != "SUBSCRIPTION_STATE_EXPIRED",
        };
        let items = subscription.line_items.into_iter();
        let (expires_at, product_id) = items
            .filter_map(|item| Some((item.expiry_time?, item.product_id)))
            .max()
            .ok_or_else(|| VerificationError::invalid("purchase has no expiry time"))?;
        let plan = ProPlan::from_product_id(&product_id)?;

        // Play refunds a purchase that is not acknowledged within three days.
        let acknowledgement_state = subscription.acknowledgement_state.as_deref();
        if is_running && acknowledgement_state == Some("ACKNOWLEDGEMENT_STATE_PENDING") {
            self.acknowledge_purchase(&product_id, token)
                .await
                .map_err(VerificationError::StoreUnavailable)?;
        }
        Ok(VerifiedPurchase {
            purchase_id: token.to_owned(),
            replaced_purchase_id: subscription.linked_purchase_token,
            plan,
            expires_at,
            period_started_at: None,
            signed_at: None,
        })
    }

    /// Returns `None` if Play refuses the token. Errors omit the URL, which holds the token.
    async fn fetch_subscription(&self, token: &str) -> anyhow::Result<Option<Subscription>> {
        let path = ["subscriptionsv2", "tokens", token];
        let request = self.build_request(Method::GET, &path).await?;
        let result = async {
            let response = request.send().await?;
            match response.status() {
                StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => Ok(None),
                _ => response.error_for_status()?.json().await.map(Some),
            }
        };
        Ok(result.await.map_err(reqwest::Error::without_url)?)
    }

    async fn acknowledge_purchase(&self, product_id: &str, token: &str) -> anyhow::Result<()> {
        let path = [
            "subscriptions",
            product_id,
            "tokens",
            &format!("{token}:acknowledge"),
        ];
        let request = self.build_request(Method::POST, &path).await?;
        let result = request.json(&serde_json::json!({})).send().await;
        result
            .and_then(reqwest::Response::error_for_status)
            .map_err(reqwest::Error::without_url)?;
        Ok(())
    }

    /// Each of `path_segments` is percent-encoded, so a token cannot change the path.
    async fn build_request(
        &self,
        method: Method,
        path_segments: &[&str],
    ) -> anyhow::Result<RequestBuilder> {
        let mut url = self.api_url.clone();
        url.path_segments_mut()
            .ok()
            .context("PLAY_API_URL cannot have a path")?
            .pop_if_empty()
            .extend(["androidpublisher", "v3", "applications"])
            .extend([&self.package_name, "purchases"])
            .extend(path_segments);
        let access_token = self.account.get_access_token(&self.http).await?;
        Ok(self.http.request(method, url).bearer_auth(access_token))
    }
}
