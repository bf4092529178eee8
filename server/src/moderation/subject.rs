use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "subject_type", rename_all = "snake_case")]
pub enum SubjectType {
    Pal,
    Cheer,
    MeetRequest,
    Closure,
}

/// Names another traveller by something of theirs that the caller was shown.
#[derive(Clone, Copy, Deserialize, ToSchema)]
pub struct ModerationSubject {
    pub r#type: SubjectType,
    pub id: Uuid,
}

pub struct Author {
    pub id: Uuid,
    /// The id under which the subject was shown. Null for a closure.
    pub pal_id: Option<Uuid>,
    /// Null unless the subject showed it.
    pub name: Option<String>,
    pub content: Option<String>,
}

/// Ignores presence and blocks, so that a traveller who has left or was blocked can be reported.
pub async fn require_author(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    subject: ModerationSubject,
) -> ApiResult<Author> {
    let author = sqlx::query_as!(
        Author,
        r#"SELECT author_id AS "id!", pal_id, name, content FROM (
               SELECT 'pal'::subject_type, owner_id, $3::uuid,
                      CASE WHEN named_pal_id = $3 THEN get_first_name(display_name) END, NULL
               FROM trips JOIN users ON users.id = owner_id
               WHERE $3 IN (named_pal_id, anonymous_pal_id)
               UNION ALL
               SELECT 'cheer', from_id, from_pal_id, from_name, NULL
               FROM cheers WHERE id = $3 AND to_id = $1
               UNION ALL
               SELECT 'meet_request', other_id, pal_id, name, CASE WHEN is_incoming THEN message END
               FROM viewed_meet_requests($1, NULL) WHERE id = $3
               UNION ALL
               SELECT 'closure', reporter_id, NULL, NULL, note FROM closures WHERE id = $3
           ) AS authors (subject_type, author_id, pal_id, name, content)
           WHERE subject_type = $2 AND author_id <> $1"#,
        user_id,
        subject.r#type as SubjectType,
        subject.id,
    )
    .fetch_optional(executor)
    .await?;
    author.ok_or_else(|| ApiError::not_found("subject"))
}
