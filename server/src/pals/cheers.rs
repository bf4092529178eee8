use axum::Json;
use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::contact::{Contact, require_contact};
use super::resolve_name;
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidJson;
use crate::inbox::{PushPayload, send_or_log};
use crate::state::AppState;
use crate::users::queries::lock_user;

/// One traveller's cheers reach another at most once in this time.
pub const CHEER_INTERVAL: TimeDelta = TimeDelta::hours(1);
const MAX_CHEERS_PER_INTERVAL: i64 = 30;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewCheer {
    id: Uuid,
    pal_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct SentCheer {
    id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cheer {
    id: Uuid,
    /// The sender's first name, or "Traveller".
    name: String,
    is_anonymous: bool,
    created_at: DateTime<Utc>,
}

/// Cheers a listed pal. Repeating it changes nothing.
#[utoipa::path(post, path = "/cheers", request_body = NewCheer, responses((status = OK, body = SentCheer)))]
pub async fn send_cheer(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(NewCheer { id, pal_id }): ValidJson<NewCheer>,
) -> ApiResult<Json<SentCheer>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let history = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE id = $2) > 0 AS "is_stored!",
                  count(*) FILTER (WHERE created_at > $3) AS "recent_count!"
           FROM cheers WHERE from_id = $1"#,
        user.id,
        id,
        now - CHEER_INTERVAL,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if history.is_stored {
        return Ok(Json(SentCheer { id }));
    }
    if history.recent_count >= MAX_CHEERS_PER_INTERVAL {
        return Err(ApiError::rate_limited(format!(
            "an account may send {MAX_CHEERS_PER_INTERVAL} cheers an hour"
        )));
    }
    let contact = require_contact(&mut transaction, user.id, pal_id, now).await?;
    let is_delivered = insert_cheer(&mut transaction, id, &contact, now)
        .await?
        .ok_or_else(|| ApiError::not_found("cheer"))?;
    transaction.commit().await?;
    if is_delivered {
        send_or_log(&state, contact.to_id, PushPayload::Cheered { cheer_id: id }).await;
    }
    Ok(Json(SentCheer { id }))
}

/// Returns whether the cheer is delivered, or `None` if `id` is taken. A repeat within the interval
/// is dropped rather than refused, since a refusal would link the recipient's pal ids.
async fn insert_cheer(
    transaction: &mut PgConnection,
    id: Uuid,
    contact: &Contact,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        "INSERT INTO cheers (
             id, from_id, from_name, to_id, to_pal_id, created_at, from_pal_id, is_delivered
         )
         VALUES ($1, $2, $3, $4, $5, $6, $8, may_interact($2, $4) AND NOT EXISTS (
             SELECT FROM cheers WHERE from_id = $2 AND to_id = $4 AND is_delivered AND created_at > $7
         ))
         ON CONFLICT (id) DO NOTHING RETURNING is_delivered",
        id,
        contact.from_id,
        contact.from_name,
        contact.to_id,
        contact.to_pal_id,
        now,
        now - CHEER_INTERVAL,
        contact.from_pal_id,
    )
    .fetch_optional(transaction)
    .await
}

/// Omits a blocked pal id's cheers only, since omitting the account's would link its pal ids.
pub async fn list_received_cheers(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Cheer>> {
    sqlx::query!(
        "SELECT id, from_name, created_at FROM cheers
         WHERE to_id = $1 AND is_delivered AND NOT (is_suspended(from_id) OR is_suspended(to_id))
           AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND pal_id = from_pal_id)
         ORDER BY created_at DESC, id LIMIT 50",
        user_id,
    )
    .map(|row| Cheer {
        id: row.id,
        is_anonymous: row.from_name.is_none(),
        name: resolve_name(row.from_name),
        created_at: row.created_at,
    })
    .fetch_all(pool)
    .await
}
