use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::types::{InboxMessage, PAGE_SIZE, PushPayload};

/// Does nothing if the account was deleted.
pub async fn insert_message(
    pool: &PgPool,
    user_id: Uuid,
    payload: &PushPayload,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH recipient AS (UPDATE users SET has_unread_messages = true WHERE id = $1 RETURNING id)
         INSERT INTO inbox_messages (user_id, payload, created_at) SELECT id, $2, $3 FROM recipient",
        user_id,
        Json(payload) as _,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_messages(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<InboxMessage>> {
    sqlx::query!(
        r#"SELECT id, created_at, payload AS "payload: Json<PushPayload>"
           FROM inbox_messages WHERE user_id = $1 ORDER BY id LIMIT $2"#,
        user_id,
        i64::from(PAGE_SIZE),
    )
    .map(|row| InboxMessage {
        id: row.id,
        created_at: row.created_at,
        payload: row.payload.0,
    })
    .fetch_all(pool)
    .await
}

pub async fn delete_messages(pool: &PgPool, user_id: Uuid, ids: &[i64]) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Waits for a concurrent insert, so that the next statement sees its message.
    crate::users::queries::lock_user(&mut transaction, user_id).await?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM inbox_messages WHERE user_id = $1 AND id = ANY($2))
         UPDATE users SET has_unread_messages =
             EXISTS (SELECT FROM inbox_messages WHERE user_id = $1 AND id <> ALL($2))
         WHERE id = $1",
        user_id,
        ids,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

pub async fn delete_messages_before(pool: &PgPool, time: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM inbox_messages WHERE created_at < $1", time)
        .execute(pool)
        .await?;
    Ok(())
}
