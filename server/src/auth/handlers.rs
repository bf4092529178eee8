use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;

use super::codes::{self, CODE_VALIDITY};
use super::email::render_code_email;
use super::types::{
    EmailSignInStart, EmailSignInVerification, SignIn, SignInCodeSent, SignInMethods,
};
use super::{SessionClaims, create_session, queries};
use crate::error::{ApiError, ApiResult};
use crate::http::{ClientNetwork, ValidJson};
use crate::state::AppState;
use crate::tombstones::Deletion;
use crate::users;

/// Tells which ways to sign in this server has besides e-mail.
#[utoipa::path(get, path = "/auth/methods", security(()), responses((status = OK, body = SignInMethods)))]
pub async fn get_sign_in_methods(State(state): State<AppState>) -> Json<SignInMethods> {
    Json(SignInMethods {
        has_apple: state.apple.is_some(),
    })
}

/// E-mails a six-digit code. Errors: `rate_limited`, `mail_unavailable`.
#[utoipa::path(
    post, path = "/auth/email/start", security(()), request_body = EmailSignInStart,
    responses((status = OK, body = SignInCodeSent)),
)]
pub async fn start_email_sign_in(
    State(state): State<AppState>,
    ClientNetwork(client_network): ClientNetwork,
    ValidJson(body): ValidJson<EmailSignInStart>,
) -> ApiResult<Json<SignInCodeSent>> {
    let email = users::normalize_email(&body.email);
    let issued = codes::issue_code(&state, &email, &client_network.to_string()).await?;
    let message = render_code_email(&email, &issued.code, CODE_VALIDITY.num_minutes())?;
    if let Err(error) = state.mailer.send(message).await {
        tracing::error!("cannot send a sign-in code: {error:#}");
        queries::delete_unattempted_code(&state.pool, issued.id).await?;
        let message = "the mail relay did not accept the message";
        return Err(ApiError::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "mail_unavailable",
            message,
        ));
    }
    Ok(Json(SignInCodeSent {
        email,
        expires_in_s: CODE_VALIDITY.num_seconds(),
    }))
}

/// Exchanges a code for a session, and creates the account at its first sign-in.
/// Errors: `invalid_code`, `code_expired`, `too_many_attempts`.
#[utoipa::path(
    post, path = "/auth/email/verify", security(()), request_body = EmailSignInVerification,
    responses((status = OK, body = SignIn)),
)]
pub async fn verify_email_sign_in(
    State(state): State<AppState>,
    ValidJson(body): ValidJson<EmailSignInVerification>,
) -> ApiResult<Json<SignIn>> {
    let email = users::normalize_email(&body.email);
    codes::redeem_code(&state, &email, body.code).await?;
    let user_id = users::queries::upsert_user(&state.pool, Some(&email), state.clock.now()).await?;
    Ok(Json(create_session(&state, user_id).await?))
}

/// Revokes the calling session, even if it has expired.
#[utoipa::path(delete, path = "/auth/session", responses((status = OK, body = Deletion)))]
pub async fn delete_session(
    State(state): State<AppState>,
    claims: SessionClaims,
) -> ApiResult<Json<Deletion>> {
    if !queries::delete_session(&state.pool, claims.session_id).await? {
        return Err(ApiError::unauthorized());
    }
    Ok(Json(Deletion {
        id: claims.session_id,
    }))
}
