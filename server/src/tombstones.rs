//! Records deletions, so that a delayed write gets 410 instead of recreating the entity.

use axum::http::StatusCode;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The `kind` column of a tombstone, which also names the entity in error messages.
#[derive(Clone, Copy)]
pub struct EntityKind(pub &'static str);

/// The acknowledgement of a deletion.
#[derive(Serialize, ToSchema)]
pub struct Deletion {
    pub id: Uuid,
}

pub async fn insert_tombstones(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tombstones (kind, owner_id, id) SELECT $1, $2, unnest($3::uuid[])
         ON CONFLICT DO NOTHING",
        kind.0,
        owner_id,
        ids,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Leaves a tombstone for a trip, day, route or closure that is not stored: the caller has just
/// deleted it, or its creation is delayed. Does nothing while `id` is stored for another owner.
pub async fn record_deletion(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tombstones (kind, owner_id, id) SELECT $1, $2, $3
         WHERE NOT EXISTS (
             SELECT FROM trips WHERE id = $3 UNION ALL SELECT FROM days WHERE id = $3
             UNION ALL SELECT FROM routes WHERE id = $3 UNION ALL SELECT FROM closures WHERE id = $3
         )
         ON CONFLICT DO NOTHING",
        kind.0,
        owner_id,
        id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_deleted_ids(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM tombstones WHERE kind = $1 AND owner_id = $2 ORDER BY id",
        kind.0,
        owner_id,
    )
    .fetch_all(executor)
    .await
}

async fn find_owner_id(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT owner_id FROM tombstones WHERE kind = $1 AND id = $2",
        kind.0,
        id
    )
    .fetch_optional(executor)
    .await
}

/// Fails if `id` was deleted: with 410 for its owner and 404 for anyone else.
///
/// A creation calls this after its insert, in the same transaction. The insert waits for a
/// concurrent deletion to commit, so only a later statement is certain to see the tombstone.
pub async fn require_not_deleted(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    match find_owner_id(executor, kind, id).await? {
        None => Ok(()),
        Some(owner_id) if owner_id == user_id => Err(ApiError::new(
            StatusCode::GONE,
            "deleted",
            format!("{} {id} was deleted", kind.0),
        )),
        Some(_) => Err(ApiError::not_found(kind.0)),
    }
}

/// Chooses between 410 and 404 after a query scoped to `user_id` found no row.
pub async fn explain_missing_entity(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    user_id: Uuid,
    id: Uuid,
) -> ApiError {
    let result = require_not_deleted(executor, kind, user_id, id).await;
    result.err().unwrap_or_else(|| ApiError::not_found(kind.0))
}

/// Acknowledges a first or repeated deletion, and fails with 404 if `user_id` never owned `id`.
pub async fn confirm_deletion(
    executor: impl PgExecutor<'_>,
    kind: EntityKind,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<Deletion> {
    if find_owner_id(executor, kind, id).await? == Some(user_id) {
        Ok(Deletion { id })
    } else {
        Err(ApiError::not_found(kind.0))
    }
}
