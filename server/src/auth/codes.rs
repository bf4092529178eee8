//! The life cycle of a sign-in code: limits, generation, hashing and redemption.

use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash};
use axum::http::StatusCode;
use chrono::TimeDelta;
use tokio::sync::Semaphore;

use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const CODE_VALIDITY: TimeDelta = TimeDelta::minutes(10);
const SEND_LIMIT_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_ATTEMPT_COUNT: i32 = 5;

/// Each argon2 hash holds 19 MiB.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct IssuedCode {
    pub id: i64,
    pub code: String,
}

/// Stores a new code for `email`, which supersedes its earlier ones.
pub async fn issue_code(
    state: &AppState,
    email: &str,
    client_network: &str,
) -> ApiResult<IssuedCode> {
    let now = state.clock.now();
    queries::delete_codes_before(&state.pool, now - SEND_LIMIT_WINDOW).await?;
    // Checked before hashing so that a refusal is cheap, and again under the lock.
    check_send_limits(state, &state.pool, email, client_network).await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_bytes = code.clone().into_bytes();
    let code_hash = run_argon2(move |argon2| argon2.hash_password(&code_bytes))
        .await??
        .to_string();

    let mut transaction = state.pool.begin().await?;
    queries::lock_code_issuance(&mut transaction).await?;
    check_send_limits(state, &mut *transaction, email, client_network).await?;
    let id =
        queries::insert_code(&mut *transaction, email, client_network, &code_hash, now).await?;
    transaction.commit().await?;
    Ok(IssuedCode { id, code })
}

/// Marks the newest code of `email` as used, if it equals `code`.
pub async fn redeem_code(state: &AppState, email: &str, code: String) -> ApiResult<()> {
    let refuse = |error_code, message: &str| {
        ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, error_code, message).with_field("code")
    };
    let refuse_as_expired = || refuse("code_expired", "email has no unused, unexpired code");

    // The attempt is counted first, so that parallel guesses cannot exceed the limit.
    let attempt = queries::record_attempt(&state.pool, email, state.clock.now() - CODE_VALIDITY)
        .await?
        .ok_or_else(refuse_as_expired)?;
    if attempt.attempt_count > MAX_ATTEMPT_COUNT {
        let message = format!("a code allows {MAX_ATTEMPT_COUNT} attempts; request a new one");
        return Err(ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            "too_many_attempts",
            message,
        ));
    }
    let code_hash = PasswordHash::new(&attempt.code_hash)?;
    if run_argon2(move |argon2| argon2.verify_password(code.as_bytes(), &code_hash))
        .await?
        .is_err()
    {
        return Err(refuse("invalid_code", "code does not match"));
    }
    if !queries::mark_code_used(&state.pool, attempt.id).await? {
        return Err(refuse_as_expired());
    }
    Ok(())
}

async fn check_send_limits(
    state: &AppState,
    executor: impl sqlx::PgExecutor<'_>,
    email: &str,
    client_network: &str,
) -> ApiResult<()> {
    let counts = queries::count_sends(executor, email, client_network).await?;
    for (scope, count, limit) in [
        (
            "address",
            counts.address_count,
            state.settings.sign_in_sends_per_address,
        ),
        (
            "client",
            counts.client_count,
            state.settings.sign_in_sends_per_client,
        ),
    ] {
        if count >= i64::from(limit) {
            return Err(ApiError::rate_limited(format!(
                "at most {limit} codes an hour per {scope}"
            )));
        }
    }
    Ok(())
}

async fn run_argon2<T: Send + 'static>(
    operation: impl FnOnce(Argon2<'static>) -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = HASH_PERMITS.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        // The task outlives a cancelled request, so it owns the permit.
        let _permit = permit;
        operation(Argon2::default())
    });
    Ok(task.await?)
}
