use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::subject::{Author, ModerationSubject, SubjectType, require_author};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{ValidJson, ValidPath};
use crate::pals::close_requests;
use crate::state::AppState;
use crate::tombstones::{self, Deletion, EntityKind};
use crate::users::queries::lock_user;

const BLOCK: EntityKind = EntityKind("block");

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct NewBlock {
    id: Uuid,
    subject: ModerationSubject,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    id: Uuid,
    subject_type: SubjectType,
    subject_id: Uuid,
    /// The name that the subject showed. Null for an anonymous traveller or a closure's reporter.
    #[schema(required)]
    name: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct BlockList {
    /// Newest first.
    blocks: Vec<Block>,
}

/// Lists the blocks that the caller made.
#[utoipa::path(get, path = "/blocks", responses((status = OK, body = BlockList)))]
pub async fn list_blocks(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<BlockList>> {
    let blocks = select_blocks(&state.pool, user.id, None).await?;
    Ok(Json(BlockList { blocks }))
}

/// Blocks the subject's author in both directions, and closes any meet request between the two.
/// Returns the existing block, which can have another id, if the subject has one.
#[utoipa::path(post, path = "/blocks", request_body = NewBlock, responses((status = OK, body = Block)))]
pub async fn create_block(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(NewBlock { id, subject }): ValidJson<NewBlock>,
) -> ApiResult<Json<Block>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    tombstones::require_not_deleted(&mut *transaction, BLOCK, user.id, id).await?;
    if let Some(block) = select_blocks(&mut *transaction, user.id, Some(subject.id))
        .await?
        .pop()
    {
        return Ok(Json(block));
    }
    let author = require_author(&mut *transaction, user.id, subject).await?;
    let block = sqlx::query_as!(
        Block,
        r#"INSERT INTO blocks (
               id, blocker_id, blocked_id, subject_type, subject_id, pal_id, name, created_at
           )
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING
           RETURNING id, subject_type AS "subject_type: SubjectType", subject_id, name, created_at"#,
        id,
        user.id,
        author.id,
        subject.r#type as SubjectType,
        subject.id,
        author.pal_id,
        author.name,
        state.clock.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found(BLOCK.0))?;
    insert_unlisted_day(&mut *transaction, user.id, id).await?;
    close_requests_with_author(&mut transaction, user.id, &author).await?;
    transaction.commit().await?;
    Ok(Json(block))
}

/// Removes a block. Closed meet requests stay closed. Repeating it succeeds.
#[utoipa::path(delete, path = "/blocks/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Deletion)))]
pub async fn delete_block(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Deletion>> {
    let mut transaction = state.pool.begin().await?;
    insert_unlisted_day(&mut *transaction, user.id, id).await?;
    delete_unlisted_day(&mut *transaction, user.id, id).await?;
    let deleted_ids = sqlx::query_scalar!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND id = $2 RETURNING id",
        user.id,
        id
    )
    .fetch_all(&mut *transaction)
    .await?;
    tombstones::insert_tombstones(&mut *transaction, BLOCK, user.id, &deleted_ids).await?;
    transaction.commit().await?;
    Ok(Json(
        tombstones::confirm_deletion(&state.pool, BLOCK, user.id, id).await?,
    ))
}

/// An unaccepted request to another pal id of `author` is taken from its recipient but stays pending
/// for the blocker, who could otherwise ask any pal and then block to test for a link between ids.
async fn close_requests_with_author(
    transaction: &mut PgConnection,
    blocker_id: Uuid,
    author: &Author,
) -> sqlx::Result<()> {
    let request_ids = sqlx::query_scalar!(
        r#"WITH unaccepted AS (
               UPDATE meet_requests SET is_delivered = is_delivered AND answer IS NOT NULL
               WHERE from_id = $1 AND to_id = $2 AND to_pal_id IS DISTINCT FROM $3
                 AND answer IS DISTINCT FROM 'accepted'
               RETURNING id
           )
           SELECT id AS "id!" FROM viewed_meet_requests($1, NULL)
           WHERE other_id = $2 AND id NOT IN (SELECT id FROM unaccepted)"#,
        blocker_id,
        author.id,
        author.pal_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for request_id in request_ids {
        close_requests(&mut *transaction, blocker_id, None, Some(request_id)).await?;
    }
    Ok(())
}

/// Keeps the traveller whom `block_id` unlists off the blocker's list until their day ends.
async fn insert_unlisted_day(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    block_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO unlisted_days (blocker_id, day_id)
         SELECT $1, day_id FROM unlisting_blocks($1) WHERE block_id = $2 ON CONFLICT DO NOTHING",
        blocker_id,
        block_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Does nothing unless the traveller still has the blocked pal id, since their return under another
/// id would link the two.
async fn delete_unlisted_day(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    block_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM unlisted_days WHERE blocker_id = $1 AND day_id IN (
             SELECT day_id FROM unlisting_blocks($1) WHERE block_id = $2 AND is_current_pal_id
         )",
        blocker_id,
        block_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

async fn select_blocks(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
    subject_id: Option<Uuid>,
) -> sqlx::Result<Vec<Block>> {
    sqlx::query_as!(
        Block,
        r#"SELECT id, subject_type AS "subject_type: SubjectType", subject_id, name, created_at
           FROM blocks WHERE blocker_id = $1 AND ($2::uuid IS NULL OR subject_id = $2)
           ORDER BY created_at DESC, id"#,
        blocker_id,
        subject_id,
    )
    .fetch_all(executor)
    .await
}
