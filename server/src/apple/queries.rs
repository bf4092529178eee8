use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::identity::Identity;
use crate::users;

pub struct NewSignIn {
    pub state: String,
    pub nonce: String,
    pub redirect_uri: String,
    pub client_network: String,
    pub created_at: DateTime<Utc>,
}

/// Returns false if the client already has `max_row_count` rows.
pub async fn insert_sign_in(
    pool: &PgPool,
    sign_in: &NewSignIn,
    max_row_count: i64,
) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "INSERT INTO apple_sign_ins (state, nonce, redirect_uri, client_network, created_at)
         SELECT $1, $2, $3, $4, $5
         WHERE (SELECT count(*) FROM apple_sign_ins WHERE client_network = $4) < $6",
        sign_in.state,
        sign_in.nonce,
        sign_in.redirect_uri,
        sign_in.client_network,
        sign_in.created_at,
        max_row_count,
    );
    Ok(query.execute(pool).await?.rows_affected() > 0)
}

pub async fn delete_sign_ins_before(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM apple_sign_ins WHERE created_at <= $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn find_redirect_uri(pool: &PgPool, state: &str) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT redirect_uri FROM apple_sign_ins WHERE state = $1 AND NOT is_used",
        state
    )
    .fetch_optional(pool)
    .await
}

/// Returns false unless `nonce` is unused and newer than `cutoff`.
pub async fn mark_nonce_used(
    pool: &PgPool,
    nonce: &str,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "UPDATE apple_sign_ins SET is_used = true WHERE nonce = $1 AND NOT is_used AND created_at > $2",
        nonce,
        cutoff,
    );
    Ok(query.execute(pool).await?.rows_affected() > 0)
}

/// Returns the subject's account. A new subject joins the account of its verified address, or gets
/// a new one.
pub async fn link_identity(
    pool: &PgPool,
    identity: &Identity,
    refresh_token: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let subject = &identity.subject;
    let mut transaction = pool.begin().await?;
    // A revocation left by a deleted account would withdraw the consent that was just given.
    sqlx::query!("DELETE FROM apple_revocations WHERE subject = $1", subject)
        .execute(&mut *transaction)
        .await?;
    let email = identity.verified_email.as_deref();
    let user_id = match find_linked_user(&mut transaction, subject).await? {
        Some(user_id) => user_id,
        None => users::queries::upsert_user(&mut *transaction, email, now).await?,
    };
    sqlx::query!(
        "INSERT INTO apple_identities (subject, user_id, refresh_token) VALUES ($1, $2, $3)
         ON CONFLICT (subject) DO UPDATE SET refresh_token = $3",
        subject,
        user_id,
        refresh_token,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(user_id)
}

/// Locks `subject` until the transaction ends, so that two first sign-ins create one account.
async fn find_linked_user(
    transaction: &mut PgConnection,
    subject: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        subject
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        "SELECT user_id FROM apple_identities WHERE subject = $1",
        subject
    )
    .fetch_optional(transaction)
    .await
}
