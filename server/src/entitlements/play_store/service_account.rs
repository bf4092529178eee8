//! Exchanges a Google service account's key for access tokens (RFC 7523).

use std::path::Path;
use std::time::{Duration, Instant};

use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME_S: u64 = 3600;

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u64,
}

struct CachedToken {
    access_token: String,
    refresh_at: Instant,
}

pub struct ServiceAccount {
    email: String,
    key: EncodingKey,
    token_url: Url,
    cached_token: Mutex<Option<CachedToken>>,
}

impl ServiceAccount {
    pub fn read_key_file(path: &Path) -> anyhow::Result<Self> {
        let file: KeyFile = serde_json::from_slice(&std::fs::read(path)?)?;
        Ok(Self {
            email: file.client_email,
            key: EncodingKey::from_rsa_pem(file.private_key.as_bytes())?,
            token_url: file.token_uri,
            cached_token: Mutex::default(),
        })
    }

    pub async fn get_access_token(&self, http: &reqwest::Client) -> anyhow::Result<String> {
        let mut cached_token = self.cached_token.lock().await;
        if let Some(token) = cached_token.as_ref()
            && Instant::now() < token.refresh_at
        {
            return Ok(token.access_token.clone());
        }
        let form = [
            ("grant_type", GRANT_TYPE),
            ("assertion", &self.sign_assertion()?),
        ];
        let response = http.post(self.token_url.clone()).form(&form).send().await?;
        let token: TokenResponse = response.error_for_status()?.json().await?;
        *cached_token = Some(CachedToken {
            access_token: token.access_token.clone(),
            refresh_at: Instant::now() + Duration::from_secs(token.expires_in / 2),
        });
        Ok(token.access_token)
    }

    /// Uses the system's time, since Google compares it with its own.
    fn sign_assertion(&self) -> jsonwebtoken::errors::Result<String> {
        let now_s = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now_s,
            "exp": now_s + ASSERTION_LIFETIME_S,
        });
        jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.key)
    }
}
