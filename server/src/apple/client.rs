//! The Sign in with Apple REST API.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::jwk::JwkSet;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header};
use reqwest::{Response, StatusCode};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

use super::ISSUER;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const CLIENT_SECRET_LIFETIME_S: u64 = 300;
/// Bounds how long a key that Apple has withdrawn stays trusted.
const KEY_SET_LIFETIME: TimeDelta = TimeDelta::days(1);

pub struct AppleOptions {
    pub client_id: String,
    pub team_id: String,
    pub key_id: String,
    pub private_key: EncodingKey,
    /// The page on which the user signs in.
    pub authorization_url: Url,
    pub api_url: Url,
    /// Whether the callback may send the browser elsewhere than to the app's verified link.
    pub is_any_redirect_uri_allowed: bool,
}

#[derive(Deserialize)]
pub(super) struct AppleTokens {
    pub id_token: String,
    pub refresh_token: String,
}

#[derive(Deserialize)]
struct ErrorBody {
    error: String,
}

struct CachedKeySet {
    keys: JwkSet,
    expires_at: DateTime<Utc>,
}

pub struct AppleClient {
    pub(super) options: AppleOptions,
    http: reqwest::Client,
    cached_key_set: Mutex<Option<CachedKeySet>>,
}

impl AppleClient {
    pub fn new(options: AppleOptions, http: reqwest::ClientBuilder) -> reqwest::Result<Self> {
        Ok(Self {
            options,
            http: http.timeout(REQUEST_TIMEOUT).build()?,
            cached_key_set: Mutex::default(),
        })
    }

    pub(super) fn build_authorization_url(
        &self,
        callback_url: &Url,
        state: &str,
        nonce: &str,
    ) -> Url {
        let mut url = self.options.authorization_url.clone();
        url.query_pairs_mut().extend_pairs([
            ("client_id", self.options.client_id.as_str()),
            ("redirect_uri", callback_url.as_str()),
            ("response_type", "code"),
            // Apple requires this mode once a scope is requested.
            ("response_mode", "form_post"),
            ("scope", "email"),
            ("state", state),
            ("nonce", nonce),
        ]);
        url
    }

    /// Returns `None` if `code` is unknown, used or expired.
    pub(super) async fn exchange_code(
        &self,
        code: &str,
        callback_url: &Url,
    ) -> anyhow::Result<Option<AppleTokens>> {
        let fields = [
            ("grant_type", "authorization_code"),
            ("code", code),
            ("redirect_uri", callback_url.as_str()),
        ];
        let response = self.post_form("auth/token", &fields).await?;
        if response.status() == StatusCode::BAD_REQUEST {
            let ErrorBody { error } = response.json().await?;
            anyhow::ensure!(error == "invalid_grant", "token endpoint answered {error}");
            return Ok(None);
        }
        Ok(Some(response.error_for_status()?.json().await?))
    }

    pub(super) async fn revoke_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        let fields = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        let response = self.post_form("auth/revoke", &fields).await?;
        response.error_for_status()?;
        Ok(())
    }

    /// Fetches the key set again if the cached one is old or lacks `key_id`.
    pub(super) async fn find_public_key(
        &self,
        key_id: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<Option<DecodingKey>> {
        let mut cache = self.cached_key_set.lock().await;
        let is_cached = cache
            .as_ref()
            .is_some_and(|set| now < set.expires_at && set.keys.find(key_id).is_some());
        if !is_cached {
            let request = self.http.get(self.options.api_url.join("auth/keys")?);
            *cache = Some(CachedKeySet {
                keys: request.send().await?.error_for_status()?.json().await?,
                expires_at: now + KEY_SET_LIFETIME,
            });
        }
        let key = cache.as_ref().and_then(|set| set.keys.find(key_id));
        Ok(key.map(DecodingKey::from_jwk).transpose()?)
    }

    async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> anyhow::Result<Response> {
        let client_secret = self.sign_client_secret()?;
        let credentials = [
            ("client_id", self.options.client_id.as_str()),
            ("client_secret", &client_secret),
        ];
        let request = self.http.post(self.options.api_url.join(path)?);
        let request = request.form(&[&credentials, fields].concat());
        Ok(request.send().await?)
    }

    /// Uses the system's time, since Apple compares it with its own.
    pub(super) fn sign_client_secret(&self) -> jsonwebtoken::errors::Result<String> {
        let now_s = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.options.team_id,
            "sub": self.options.client_id,
            "aud": ISSUER,
            "iat": now_s,
            "exp": now_s + CLIENT_SECRET_LIFETIME_S,
        });
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.options.key_id.clone());
        jsonwebtoken::encode(&header, &claims, &self.options.private_key)
    }
}
