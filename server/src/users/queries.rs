use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{Units, User, UserPatch};

/// Returns the id of the account with this normalised address, creating the account if need be.
/// Without an address it always creates one.
pub async fn upsert_user(
    executor: impl PgExecutor<'_>,
    email: Option<&str>,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (email, created_at) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
        email,
        now,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn has_user(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query_scalar!("SELECT id FROM users WHERE id = $1", id);
    Ok(query.fetch_optional(executor).await?.is_some())
}

pub async fn get_user(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, display_name, units AS "units: Units", anonymous_default,
                  is_visible_to_pals,
                  coalesce(pro_expires_at > $2, false) AS "is_pro!", pro_expires_at, created_at
           FROM users WHERE id = $1"#,
        id,
        now,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn update_user(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    patch: &UserPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             display_name = CASE WHEN $2 >= display_name_changed_at_ms
                 THEN coalesce($3, display_name) ELSE display_name END,
             display_name_changed_at_ms = greatest(display_name_changed_at_ms,
                 CASE WHEN $3 IS NOT NULL THEN $2 END),
             units = CASE WHEN $2 >= units_changed_at_ms THEN coalesce($4, units) ELSE units END,
             units_changed_at_ms = greatest(units_changed_at_ms,
                 CASE WHEN $4 IS NOT NULL THEN $2 END),
             anonymous_default = CASE WHEN $2 >= anonymous_default_changed_at_ms
                 THEN coalesce($5, anonymous_default) ELSE anonymous_default END,
             anonymous_default_changed_at_ms = greatest(anonymous_default_changed_at_ms,
                 CASE WHEN $5 IS NOT NULL THEN $2 END),
             is_visible_to_pals = CASE WHEN $2 >= is_visible_to_pals_changed_at_ms
                 THEN coalesce($6, is_visible_to_pals) ELSE is_visible_to_pals END,
             is_visible_to_pals_changed_at_ms = greatest(is_visible_to_pals_changed_at_ms,
                 CASE WHEN $6 IS NOT NULL THEN $2 END)
         WHERE id = $1",
        id,
        patch.changed_at_ms,
        patch.display_name.as_deref().map(str::trim),
        patch.units as Option<Units>,
        patch.anonymous_default,
        patch.is_visible_to_pals,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Serialises the account's writes until the transaction ends.
pub async fn lock_user(transaction: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_optional(transaction)
        .await?;
    Ok(())
}
