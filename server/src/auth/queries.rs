use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

pub struct SendCounts {
    pub address_count: i64,
    pub client_count: i64,
}

pub struct CodeAttempt {
    pub id: i64,
    pub code_hash: String,
    pub attempt_count: i32,
}

pub struct Session {
    pub user_id: Uuid,
    pub expires_at: DateTime<Utc>,
}

/// Serialises the limit check and the insert across instances, until the transaction ends.
pub async fn lock_code_issuance(transaction: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('sign_in_codes'))")
        .execute(transaction)
        .await?;
    Ok(())
}

pub async fn count_sends(
    executor: impl PgExecutor<'_>,
    email: &str,
    client_network: &str,
) -> sqlx::Result<SendCounts> {
    sqlx::query_as!(
        SendCounts,
        r#"SELECT (SELECT count(*) FROM sign_in_codes WHERE email = $1) AS "address_count!",
                  (SELECT count(*) FROM sign_in_codes WHERE client_network = $2) AS "client_count!""#,
        email,
        client_network,
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_code(
    executor: impl PgExecutor<'_>,
    email: &str,
    client_network: &str,
    code_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO sign_in_codes (email, client_network, code_hash, created_at)
         VALUES ($1, $2, $3, $4) RETURNING id",
        email,
        client_network,
        code_hash,
        now,
    )
    .fetch_one(executor)
    .await
}

/// An undelivered code does not count towards the limits, unless someone has guessed at it.
pub async fn delete_unattempted_code(executor: impl PgExecutor<'_>, id: i64) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE id = $1 AND attempt_count = 0",
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_codes_before(
    executor: impl PgExecutor<'_>,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE created_at <= $1", cutoff)
        .execute(executor)
        .await?;
    Ok(())
}

/// Counts an attempt on the newest code of `email`, if it is unused and newer than `cutoff`.
pub async fn record_attempt(
    executor: impl PgExecutor<'_>,
    email: &str,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Option<CodeAttempt>> {
    sqlx::query_as!(
        CodeAttempt,
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1)
           AND NOT is_used AND created_at > $2
         RETURNING id, code_hash, attempt_count",
        email,
        cutoff,
    )
    .fetch_optional(executor)
    .await
}

/// Returns false if a concurrent request used the code first.
pub async fn mark_code_used(executor: impl PgExecutor<'_>, id: i64) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes SET is_used = true WHERE id = $1 AND NOT is_used",
        id
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING id",
        user_id,
        now,
        expires_at,
    )
    .fetch_one(executor)
    .await
}

pub async fn find_session(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Session>> {
    sqlx::query_as!(
        Session,
        "SELECT user_id, expires_at FROM sessions WHERE id = $1",
        id
    )
    .fetch_optional(executor)
    .await
}

pub async fn renew_session(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        id,
        expires_at
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_session(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!("DELETE FROM sessions WHERE id = $1", id)
        .execute(executor)
        .await?;
    Ok(result.rows_affected() > 0)
}
