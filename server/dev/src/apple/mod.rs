//! A stand-in for Sign in with Apple, which the real `AppleClient` calls over loopback. Its tokens
//! are signed with generated keys.

mod api;
mod page;
mod signing_key;

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use daymark_server::apple::{AppleClient, AppleOptions, ISSUER};
use daymark_server::clock::Clock;
use jsonwebtoken::EncodingKey;
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use crate::FakeClock;

pub use page::router;

const CLIENT_ID: &str = "app.daymark.sign-in";
const TEAM_ID: &str = "DEVELOPMENT";
const TOKEN_LIFETIME_S: i64 = 600;

/// What tests set and inspect.
#[derive(Default)]
pub struct FakeAppleState {
    /// Every request is answered with 503.
    pub is_unavailable: bool,
    /// Which of the two keys the key set holds.
    pub published_key_index: usize,
    pub signing_key_index: usize,
    /// Makes tokens name this key instead of the one that signs them.
    pub named_key_index: Option<usize>,
    pub key_request_count: usize,
    pub issued_refresh_tokens: Vec<String>,
    pub revoked_refresh_tokens: Vec<String>,
    claims_by_code: HashMap<String, Value>,
}

pub struct FakeApple {
    clock: Arc<FakeClock>,
    state: Mutex<FakeAppleState>,
}

impl FakeApple {
    pub fn new(clock: Arc<FakeClock>) -> Self {
        Self {
            clock,
            state: Mutex::default(),
        }
    }

    pub fn lock_state(&self) -> MutexGuard<'_, FakeAppleState> {
        self.state.lock().unwrap_or_else(PoisonError::into_inner)
    }

    /// The claims of a valid identity token. The subject follows from the address.
    pub fn build_claims(&self, email: &str, nonce: &str) -> Value {
        let now_s = self.clock.now().timestamp();
        json!({
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": format!("apple-{email}"),
            "iat": now_s,
            "exp": now_s + TOKEN_LIFETIME_S,
            "nonce": nonce,
            "email": email,
            "email_verified": true,
        })
    }

    /// Returns a single-use code, which is exchanged for an identity token with `claims`.
    pub fn issue_code(&self, claims: Value) -> String {
        let code = Uuid::new_v4().to_string();
        self.lock_state()
            .claims_by_code
            .insert(code.clone(), claims);
        code
    }

    /// Serves the API on a free loopback port, and returns a client of it.
    pub(crate) fn start_api(self: &Arc<Self>, public_url: &Url) -> anyhow::Result<AppleClient> {
        let client_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256)?;
        let listener = std::net::TcpListener::bind("127.0.0.1:0")?;
        listener.set_nonblocking(true)?;
        let options = AppleOptions {
            client_id: CLIENT_ID.to_owned(),
            team_id: TEAM_ID.to_owned(),
            key_id: "development".to_owned(),
            private_key: EncodingKey::from_ec_pem(client_key.serialize_pem().as_bytes())?,
            authorization_url: public_url.join(page::PATH)?,
            api_url: format!("http://{}", listener.local_addr()?).parse()?,
            // The browser build returns to a page on its own origin, whose port varies.
            is_any_redirect_uri_allowed: true,
        };
        let router = api::build_router(self.clone(), &client_key.public_key_pem())?;
        let listener = tokio::net::TcpListener::from_std(listener)?;
        tokio::spawn(axum::serve(listener, router).into_future());
        let http = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Ok(AppleClient::new(options, http)?)
    }
}
