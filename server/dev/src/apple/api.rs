//! The key, token and revocation endpoints.

use std::sync::Arc;

use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::middleware::{Next, from_fn_with_state};
use axum::response::{IntoResponse, Response};
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use daymark_server::apple::ISSUER;
use daymark_server::error::ApiResult;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::signing_key::{build_public_key, sign_token};
use super::{CLIENT_ID, FakeApple, TEAM_ID};

#[derive(Clone)]
struct ApiState {
    apple: Arc<FakeApple>,
    client_key: DecodingKey,
}

#[derive(Deserialize)]
struct TokenForm {
    client_id: String,
    client_secret: String,
    /// The authorisation code, or the refresh token to revoke.
    #[serde(alias = "code")]
    token: String,
}

pub fn build_router(apple: Arc<FakeApple>, client_key_pem: &str) -> anyhow::Result<Router> {
    let client_key = DecodingKey::from_ec_pem(client_key_pem.as_bytes())?;
    let state = ApiState { apple, client_key };
    Ok(Router::new()
        .route("/auth/keys", get(list_keys))
        .route("/auth/token", post(exchange_code))
        .route("/auth/revoke", post(revoke_token))
        .layer(from_fn_with_state(state.clone(), simulate_outage))
        .with_state(state))
}

async fn simulate_outage(State(api): State<ApiState>, request: Request, next: Next) -> Response {
    if api.apple.lock_state().is_unavailable {
        return StatusCode::SERVICE_UNAVAILABLE.into_response();
    }
    next.run(request).await
}

async fn list_keys(State(api): State<ApiState>) -> ApiResult<Json<Value>> {
    let mut state = api.apple.lock_state();
    state.key_request_count += 1;
    let key = build_public_key(state.published_key_index)?;
    Ok(Json(json!({ "keys": [key] })))
}

async fn exchange_code(
    State(api): State<ApiState>,
    Form(form): Form<TokenForm>,
) -> ApiResult<Response> {
    if !is_client_authentic(&api, &form) {
        return Ok(build_refusal("invalid_client"));
    }
    let mut state = api.apple.lock_state();
    let Some(claims) = state.claims_by_code.remove(&form.token) else {
        return Ok(build_refusal("invalid_grant"));
    };
    let key_index = state.signing_key_index;
    let id_token = sign_token(
        key_index,
        state.named_key_index.unwrap_or(key_index),
        &claims,
    )?;
    let refresh_token = Uuid::new_v4().to_string();
    state.issued_refresh_tokens.push(refresh_token.clone());
    Ok(Json(json!({ "id_token": id_token, "refresh_token": refresh_token })).into_response())
}

async fn revoke_token(State(api): State<ApiState>, Form(form): Form<TokenForm>) -> Response {
    if !is_client_authentic(&api, &form) {
        return build_refusal("invalid_client");
    }
    api.apple
        .lock_state()
        .revoked_refresh_tokens
        .push(form.token);
    StatusCode::OK.into_response()
}

fn is_client_authentic(api: &ApiState, form: &TokenForm) -> bool {
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_required_spec_claims(&["iss", "aud", "sub", "exp"]);
    validation.set_issuer(&[TEAM_ID]);
    validation.set_audience(&[ISSUER]);
    validation.sub = Some(CLIENT_ID.to_owned());
    form.client_id == CLIENT_ID
        && jsonwebtoken::decode::<Value>(&form.client_secret, &api.client_key, &validation).is_ok()
}

fn build_refusal(error: &str) -> Response {
    (StatusCode::BAD_REQUEST, Json(json!({ "error": error }))).into_response()
}
