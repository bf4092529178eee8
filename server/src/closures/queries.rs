use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{Closure, NewClosure};
use super::{CLOSURE, LIFETIME};
use crate::media::StoredImage;

/// The caller has checked access to the route.
pub async fn list_closures(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    route_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Closure>> {
    sqlx::query_as!(
        Closure,
        r#"SELECT id, ST_Y(position::geometry) AS "lat!", ST_X(position::geometry) AS "lon!", note,
                  width_px, height_px, reporter_id = $1 AS "is_mine!", created_at, expires_at
           FROM closures
           WHERE id IN (SELECT * FROM route_closure_ids($2, $3))
             AND may_see_closure($1, reporter_id)
           ORDER BY created_at DESC, id"#,
        user_id,
        route_id,
        now,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_own_closure(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Closure>> {
    sqlx::query_as!(
        Closure,
        r#"SELECT id, ST_Y(position::geometry) AS "lat!", ST_X(position::geometry) AS "lon!", note,
                  width_px, height_px, true AS "is_mine!", created_at, expires_at
           FROM closures WHERE reporter_id = $1 AND id = $2"#,
        reporter_id,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_image_directory(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT directory FROM closures
         WHERE id = $1 AND expires_at > $2 AND may_see_closure($3, reporter_id)",
        id,
        now,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn count_unexpired_closures(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM closures WHERE reporter_id = $1 AND expires_at > $2"#,
        reporter_id,
        now,
    )
    .fetch_one(executor)
    .await
}

pub async fn count_submissions_since(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    since: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM closure_submissions
           WHERE reporter_id = $1 AND received_at > $2"#,
        reporter_id,
        since,
    )
    .fetch_one(executor)
    .await
}

/// Does nothing if the id is taken.
pub async fn insert_closure(
    transaction: &mut PgConnection,
    reporter_id: Uuid,
    closure: &NewClosure,
    image: &StoredImage,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let created_at = closure.created_at.min(now);
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO closures (
                 id, route_id, reporter_id, position, note, directory, width_px, height_px,
                 created_at, expires_at
             )
             VALUES ($1, $2, $3, ST_Point($5, $4, 4326), $6, $7, $8, $9, $10, $11)
             ON CONFLICT (id) DO NOTHING RETURNING reporter_id
         )
         INSERT INTO closure_submissions SELECT reporter_id, $12 FROM inserted",
        closure.id,
        closure.route_id,
        reporter_id,
        closure.lat,
        closure.lon,
        closure.note.trim(),
        image.directory,
        image.width_px,
        image.height_px,
        created_at,
        created_at + LIFETIME,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_closure(
    executor: impl PgExecutor<'_>,
    reporter_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM closures WHERE reporter_id = $1 AND id = $2",
        reporter_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Leaves tombstones, so that a delayed upload or deletion is answered as after any deletion.
pub async fn delete_expired_closures(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM closures WHERE expires_at <= $1 RETURNING id, reporter_id)
         INSERT INTO tombstones (kind, id, owner_id) SELECT $2, id, reporter_id FROM deleted",
        now,
        CLOSURE.0,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_submissions_before(
    executor: impl PgExecutor<'_>,
    time: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM closure_submissions WHERE received_at <= $1",
        time
    )
    .execute(executor)
    .await?;
    Ok(())
}
