//! Verification of Apple's identity token.

use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, Validation};
use serde::Deserialize;
use serde_json::Value;

use super::AppleClient;
use crate::error::{ApiError, ApiResult};
use crate::users::normalize_email;

pub const ISSUER: &str = "https://appleid.apple.com";

#[derive(Deserialize)]
struct IdentityClaims {
    sub: String,
    exp: i64,
    nonce: String,
    email: Option<String>,
    /// Apple sends a boolean or a string.
    #[serde(default)]
    email_verified: Value,
}

pub struct Identity {
    pub subject: String,
    pub verified_email: Option<String>,
}

pub fn describe_refusal(reason: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "apple_refused",
        reason.to_string(),
    )
}

pub fn describe_outage(error: &anyhow::Error) -> ApiError {
    tracing::error!("Apple sign-in failed: {error:#}");
    let message = "the request to Apple failed";
    ApiError::new(
        StatusCode::SERVICE_UNAVAILABLE,
        "apple_unavailable",
        message,
    )
}

pub async fn verify_identity_token(
    client: &AppleClient,
    token: &str,
    expected_nonce: &str,
    now: DateTime<Utc>,
) -> ApiResult<Identity> {
    let header = jsonwebtoken::decode_header(token).map_err(describe_refusal)?;
    let key = client
        .find_public_key(&header.kid.unwrap_or_default(), now)
        .await
        .map_err(|error| describe_outage(&error))?
        .ok_or_else(|| describe_refusal("kid is not in Apple's key set"))?;

    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_issuer(&[ISSUER]);
    validation.set_audience(&[&client.options.client_id]);
    validation.set_required_spec_claims(&["iss", "aud"]);
    // Checked below, by the injected clock.
    validation.validate_exp = false;
    let claims: IdentityClaims = jsonwebtoken::decode(token, &key, &validation)
        .map_err(describe_refusal)?
        .claims;
    if claims.exp <= now.timestamp() {
        return Err(describe_refusal("identity token has expired"));
    }
    if claims.nonce != expected_nonce {
        return Err(describe_refusal("nonce does not match verifier"));
    }

    let is_verified = claims.email_verified == true || claims.email_verified == "true";
    let verified_email = claims.email.as_deref().filter(|_| is_verified);
    Ok(Identity {
        subject: claims.sub,
        verified_email: verified_email.map(normalize_email),
    })
}
