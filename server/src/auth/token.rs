use axum::extract::FromRequestParts;
use axum::http::{header, request::Parts};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The contents of a session token. Its expiry is in the session row, where use extends it.
///
/// As an extractor it checks only the signature. Handlers take `AuthUser` instead, unless their own
/// statement checks the session row.
#[derive(Serialize, Deserialize)]
pub struct SessionClaims {
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    /// Lets a repeated account deletion succeed after the session row has gone.
    #[serde(rename = "sub")]
    pub user_id: Uuid,
}

impl FromRequestParts<AppState> for SessionClaims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .and_then(|token| state.token_signer.verify_token(token))
            .ok_or_else(ApiError::unauthorized)
    }
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub(super) fn sign_token(&self, claims: &SessionClaims) -> anyhow::Result<String> {
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            claims,
            &self.encoding_key,
        )?)
    }

    fn verify_token(&self, token: &str) -> Option<SessionClaims> {
        Some(
            jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
                .ok()?
                .claims,
        )
    }
}
