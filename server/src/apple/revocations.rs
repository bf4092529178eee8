//! Revokes the Apple tokens of deleted accounts.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::state::AppState;

const RETRY_DELAY: TimeDelta = TimeDelta::minutes(10);
const RETRY_PERIOD: TimeDelta = TimeDelta::days(7);

/// Call this in the transaction that deletes the account.
pub async fn schedule_revocations(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO apple_revocations (subject, refresh_token, due_at, expires_at)
         SELECT subject, refresh_token, $2, $3 FROM apple_identities WHERE user_id = $1
         ON CONFLICT DO NOTHING",
        user_id,
        now,
        now + RETRY_PERIOD,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Claiming a row postpones it, so a failed or interrupted attempt is repeated.
pub async fn revoke_due_tokens(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    sqlx::query!("DELETE FROM apple_revocations WHERE expires_at <= $1", now)
        .execute(&state.pool)
        .await?;
    let Some(client) = &state.apple else {
        return Ok(());
    };
    let refresh_tokens = sqlx::query_scalar!(
        "UPDATE apple_revocations SET due_at = $2 WHERE due_at <= $1 RETURNING refresh_token",
        now,
        now + RETRY_DELAY,
    );
    for token in refresh_tokens.fetch_all(&state.pool).await? {
        if let Err(error) = client.revoke_token(&token).await {
            tracing::warn!("cannot revoke an Apple token: {error:#}");
            continue;
        }
        sqlx::query!(
            "DELETE FROM apple_revocations WHERE refresh_token = $1",
            token
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}
