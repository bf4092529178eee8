use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Redirect, Response};
use chrono::TimeDelta;
use sha2::{Digest, Sha256};
use url::Url;

use super::identity::{describe_outage, describe_refusal, verify_identity_token};
use super::queries::{self, NewSignIn};
use super::types::{AppleAuthorization, AppleCallback, AppleSignInCompletion, AppleSignInStart};
use super::{APP_LINK_PATH, AppleClient, CALLBACK_PATH};
use crate::auth::{SignIn, create_session};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::parse_form;
use crate::http::{ClientNetwork, ValidJson, generate_url_token};
use crate::pages::render_notice;
use crate::state::AppState;

const SIGN_IN_VALIDITY: TimeDelta = TimeDelta::minutes(15);
/// Within `SIGN_IN_VALIDITY`.
const MAX_STARTS_PER_CLIENT: i64 = 100;

/// Starts an Apple sign-in, valid for 15 minutes. Errors: `apple_unavailable`, `rate_limited`.
#[utoipa::path(
    post, path = "/auth/apple/start", security(()), request_body = AppleSignInStart,
    responses((status = OK, body = AppleAuthorization)),
)]
pub async fn start_apple_sign_in(
    State(state): State<AppState>,
    ClientNetwork(client_network): ClientNetwork,
    ValidJson(body): ValidJson<AppleSignInStart>,
) -> ApiResult<Json<AppleAuthorization>> {
    let client = require_client(&state)?;
    let app_link = state.settings.public_url.join(APP_LINK_PATH)?;
    if body.redirect_uri != app_link.as_str() && !client.options.is_any_redirect_uri_allowed {
        let message = format!("must be {app_link}");
        return Err(ApiError::invalid_field("redirectUri", message));
    }
    let now = state.clock.now();
    queries::delete_sign_ins_before(&state.pool, now - SIGN_IN_VALIDITY).await?;
    let verifier = generate_url_token();
    let sign_in = NewSignIn {
        state: generate_url_token(),
        nonce: derive_nonce(&verifier),
        redirect_uri: body.redirect_uri,
        client_network: client_network.to_string(),
        created_at: now,
    };
    if !queries::insert_sign_in(&state.pool, &sign_in, MAX_STARTS_PER_CLIENT).await? {
        return Err(ApiError::rate_limited(format!(
            "at most {MAX_STARTS_PER_CLIENT} unexpired sign-ins per client"
        )));
    }
    let callback_url = build_callback_url(&state)?;
    let url = client.build_authorization_url(&callback_url, &sign_in.state, &sign_in.nonce);
    Ok(Json(AppleAuthorization {
        authorization_url: url.into(),
        state: sign_in.state,
        verifier,
    }))
}

/// The redirect's address can reach a browser's history, so it carries no token.
pub async fn redirect_to_app(State(state): State<AppState>, form: String) -> ApiResult<Response> {
    let callback: AppleCallback = parse_form(&form)?;
    let Some(redirect_uri) = queries::find_redirect_uri(&state.pool, &callback.state).await? else {
        return render_notice(
            &state,
            StatusCode::GONE,
            "This sign-in has expired",
            "Close this page and try again in Daymark.",
        );
    };
    let outcome = match callback.code {
        Some(code) => ("code", code),
        None => ("error", callback.error.unwrap_or_default()),
    };
    let url = Url::parse_with_params(&redirect_uri, [("state", callback.state), outcome])?;
    Ok(Redirect::to(url.as_str()).into_response())
}

/// Exchanges Apple's code for a session, and creates the account at its first sign-in. A verifier
/// works once. Errors: `apple_refused`, `apple_unavailable`.
#[utoipa::path(
    post, path = "/auth/apple", security(()), request_body = AppleSignInCompletion,
    responses((status = OK, body = SignIn)),
)]
pub async fn complete_apple_sign_in(
    State(state): State<AppState>,
    ValidJson(body): ValidJson<AppleSignInCompletion>,
) -> ApiResult<Json<SignIn>> {
    let client = require_client(&state)?;
    let (nonce, now) = (derive_nonce(&body.verifier), state.clock.now());
    if !queries::mark_nonce_used(&state.pool, &nonce, now - SIGN_IN_VALIDITY).await? {
        return Err(describe_refusal("verifier is unknown, used or expired"));
    }
    let tokens = client
        .exchange_code(&body.code, &build_callback_url(&state)?)
        .await
        .map_err(|error| describe_outage(&error))?
        .ok_or_else(|| describe_refusal("code is unknown, used or expired"))?;
    let identity = verify_identity_token(client, &tokens.id_token, &nonce, now).await?;
    let user_id =
        queries::link_identity(&state.pool, &identity, &tokens.refresh_token, now).await?;
    Ok(Json(create_session(&state, user_id).await?))
}

fn require_client(state: &AppState) -> ApiResult<&AppleClient> {
    state.apple.as_deref().ok_or_else(|| {
        let message = "Apple sign-in is not configured";
        ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "apple_unavailable",
            message,
        )
    })
}

fn build_callback_url(state: &AppState) -> Result<Url, url::ParseError> {
    state.settings.public_url.join(CALLBACK_PATH)
}

fn derive_nonce(verifier: &str) -> String {
    hex::encode(Sha256::digest(verifier))
}
