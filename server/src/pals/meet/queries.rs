use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::LIFETIME;
use super::types::{MeetAnswer, MeetRequest, MeetState, MeetingPosition, NewMeetRequest};
use crate::pals::contact::Contact;
use crate::pals::resolve_name;

struct RequestRow {
    id: Uuid,
    is_incoming: bool,
    pal_id: Uuid,
    name: Option<String>,
    message: String,
    state: MeetState,
    created_at: DateTime<Utc>,
    expires_at: DateTime<Utc>,
}

impl From<RequestRow> for MeetRequest {
    fn from(row: RequestRow) -> Self {
        Self {
            id: row.id,
            is_incoming: row.is_incoming,
            pal_id: row.pal_id,
            is_anonymous: row.name.is_none(),
            name: resolve_name(row.name),
            message: row.message,
            state: row.state,
            created_at: row.created_at,
            expires_at: row.expires_at,
        }
    }
}

/// Keeps the user's own request to someone who blocked them, so that the block is not announced.
/// Omits a blocked pal id's requests only, since omitting the account's would link its pal ids.
pub async fn list_requests(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<MeetRequest>> {
    sqlx::query_as!(
        RequestRow,
        r#"SELECT id AS "id!", is_incoming AS "is_incoming!", pal_id AS "pal_id!", name,
                  message AS "message!", state AS "state!: MeetState", created_at AS "created_at!",
                  expires_at AS "expires_at!"
           FROM viewed_meet_requests($1, $2)
           WHERE NOT (is_incoming AND is_suspended(other_id)) AND pal_id NOT IN (
               SELECT pal_id FROM blocks WHERE blocker_id = $1 AND pal_id IS NOT NULL
           )
           ORDER BY state = 'accepted' DESC, state = 'pending' DESC, created_at DESC, id LIMIT 100"#,
        user_id,
        now,
    )
    .map(MeetRequest::from)
    .fetch_all(pool)
    .await
}

pub async fn find_request(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<MeetRequest>> {
    sqlx::query_as!(
        RequestRow,
        r#"SELECT id AS "id!", is_incoming AS "is_incoming!", pal_id AS "pal_id!", name,
                  message AS "message!", state AS "state!: MeetState", created_at AS "created_at!",
                  expires_at AS "expires_at!"
           FROM viewed_meet_requests($1, $2) WHERE id = $3"#,
        user_id,
        now,
        id,
    )
    .map(MeetRequest::from)
    .fetch_optional(executor)
    .await
}

/// The position is rounded if its owner is anonymous now, or was when the request was made.
pub async fn find_position(
    pool: &PgPool,
    user_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<MeetingPosition>> {
    sqlx::query_as!(
        MeetingPosition,
        r#"SELECT CASE WHEN is_rounded THEN ST_Y(cell::geometry) ELSE lat END AS "lat!",
                  CASE WHEN is_rounded THEN ST_X(cell::geometry) ELSE lon END AS "lon!",
                  is_rounded AS "is_rounded!", updated_at AS "updated_at!"
           FROM viewed_meet_requests($1, $2)
           JOIN current_presences($2) ON user_id = other_id,
           LATERAL (SELECT is_anonymous OR name IS NULL AS is_rounded) AS rounding
           WHERE id = $3 AND state = 'accepted' AND may_interact($1, other_id)
             AND EXISTS (SELECT FROM current_presences($2) WHERE user_id = $1)"#,
        user_id,
        now,
        id,
    )
    .fetch_optional(pool)
    .await
}

/// Counts only what the user can see for themselves, so that a refusal reveals nothing.
pub struct RequestHistory {
    pub sent_count: i64,
    pub sent_to_pal_count: i64,
    pub has_open_request: bool,
}

pub async fn get_history(
    transaction: &mut PgConnection,
    user_id: Uuid,
    pal_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<RequestHistory> {
    sqlx::query_as!(
        RequestHistory,
        r#"SELECT count(*) FILTER (WHERE NOT is_incoming AND created_at > $4) AS "sent_count!",
                  count(*) FILTER (WHERE NOT is_incoming AND created_at > $4 AND pal_id = $3)
                      AS "sent_to_pal_count!",
                  count(*) FILTER (WHERE pal_id = $3 AND state IN ('pending', 'accepted')) > 0
                      AS "has_open_request!"
           FROM viewed_meet_requests($1, $2)"#,
        user_id,
        now,
        pal_id,
        now - LIFETIME,
    )
    .fetch_one(transaction)
    .await
}

/// Returns whether the request is delivered, or `None` if its id is taken. It is not delivered while
/// an earlier one from the same account is waiting, or was declined and is still stored.
pub async fn insert_request(
    transaction: &mut PgConnection,
    request: &NewMeetRequest,
    contact: &Contact,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        "INSERT INTO meet_requests (
             id, from_id, from_pal_id, from_name, to_id, to_pal_id, to_name, message, created_at,
             expires_at, is_delivered
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, may_interact($2, $5) AND NOT EXISTS (
             SELECT FROM viewed_meet_requests($5, $9)
             WHERE is_incoming AND other_id = $2 AND state IN ('pending', 'declined')
         ))
         ON CONFLICT (id) DO NOTHING RETURNING is_delivered",
        request.id,
        contact.from_id,
        contact.from_pal_id,
        contact.from_name,
        contact.to_id,
        contact.to_pal_id,
        contact.to_name,
        request.message.trim(),
        now,
        now + LIFETIME,
    )
    .fetch_optional(transaction)
    .await
}

/// Returns the asker's id, or `None` if the request is not pending for `to_id`.
pub async fn answer_request(
    pool: &PgPool,
    to_id: Uuid,
    id: Uuid,
    answer: MeetAnswer,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE meet_requests SET answer = $3, expires_at = coalesce($5, expires_at)
         WHERE to_id = $1 AND id = $2 AND is_delivered AND answer IS NULL AND NOT is_stopped
           AND expires_at > $4
         RETURNING from_id",
        to_id,
        id,
        answer as MeetAnswer,
        now,
        (answer == MeetAnswer::Accepted).then(|| now + LIFETIME),
    )
    .fetch_optional(pool)
    .await
}

/// Closes the requests that involve `user_id` and match each filter that is given. One that awaits
/// their answer is declined, which its sender cannot tell from silence. Any other is stopped.
pub async fn close_requests(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    other_id: Option<Uuid>,
    id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE meet_requests SET
             answer = CASE WHEN to_id = $1 THEN coalesce(answer, 'declined') ELSE answer END,
             is_stopped = is_stopped OR from_id = $1 OR answer IS NOT DISTINCT FROM 'accepted'
         WHERE (from_id = $1 OR to_id = $1)
           AND ($2::uuid IS NULL OR $2 IN (from_id, to_id)) AND ($3::uuid IS NULL OR id = $3)",
        user_id,
        other_id,
        id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
