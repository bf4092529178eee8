use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::TimeDelta;
use uuid::Uuid;

use super::{SessionClaims, SignIn, queries};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users;

/// Counted from the last use, so that a session never expires in the middle of a trip.
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(365);
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<SignIn> {
    let now = state.clock.now();
    let session_id =
        queries::insert_session(&state.pool, user_id, now, now + SESSION_LIFETIME).await?;
    Ok(SignIn {
        token: state.token_signer.sign_token(&SessionClaims {
            session_id,
            user_id,
        })?,
        user: users::queries::get_user(&state.pool, user_id, now).await?,
    })
}

/// The account of a session that is neither revoked nor expired.
pub struct AuthUser {
    pub id: Uuid,
}

impl AuthUser {
    pub async fn from_claims(state: &AppState, claims: &SessionClaims) -> ApiResult<Self> {
        let now = state.clock.now();
        let session = queries::find_session(&state.pool, claims.session_id)
            .await?
            .filter(|session| session.expires_at > now)
            .ok_or_else(ApiError::unauthorized)?;
        let renewed_expiry = now + SESSION_LIFETIME;
        if renewed_expiry - session.expires_at > RENEWAL_INTERVAL {
            queries::renew_session(&state.pool, claims.session_id, renewed_expiry).await?;
        }
        Ok(Self {
            id: session.user_id,
        })
    }
}

impl FromRequestParts<AppState> for AuthUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = SessionClaims::from_request_parts(parts, state).await?;
        Self::from_claims(state, &claims).await
    }
}

/// The account of an unrevoked session, expired or not, for requests that safety depends on.
pub struct AuthUserAllowingExpired {
    pub id: Uuid,
}

impl FromRequestParts<AppState> for AuthUserAllowingExpired {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = SessionClaims::from_request_parts(parts, state).await?;
        let session = queries::find_session(&state.pool, claims.session_id).await?;
        session
            .map(|session| Self {
                id: session.user_id,
            })
            .ok_or_else(ApiError::unauthorized)
    }
}
