//! Keeps `MEDIA_DIRECTORY` in step with the rows that name its directories.

use std::io::ErrorKind;

use anyhow::Context;
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::state::AppState;

/// Longer than any request or job that writes into a reserved directory.
const RESERVATION_LIFETIME: TimeDelta = TimeDelta::hours(1);
const RETRY_DELAY: TimeDelta = TimeDelta::minutes(10);
const SWEEP_BATCH_SIZE: i64 = 500;

/// Creates the empty directory `owner_id/parent/RANDOM_ID`, and returns that relative path. It is
/// removed after an hour, unless [`retain_directory`] commits first.
pub async fn reserve_directory(
    state: &AppState,
    owner_id: Uuid,
    parent: &str,
) -> anyhow::Result<String> {
    let directory = format!("{owner_id}/{parent}/{}", Uuid::new_v4());
    sqlx::query!(
        "INSERT INTO media_deletions (directory, due_at) VALUES ($1, $2)",
        directory,
        state.clock.now() + RESERVATION_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    tokio::fs::create_dir_all(state.settings.media.media_directory.join(&directory))
        .await
        .context("cannot write to MEDIA_DIRECTORY")?;
    Ok(directory)
}

/// Call this in the transaction that stores `directory` in a row.
pub async fn retain_directory(
    transaction: &mut PgConnection,
    directory: &str,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "DELETE FROM media_deletions WHERE directory = $1",
        directory
    )
    .execute(transaction)
    .await?;
    anyhow::ensure!(
        result.rows_affected() == 1,
        "reservation of media directory {directory} has expired"
    );
    Ok(())
}

/// Removes up to 500 directories that are due. One that cannot be removed is retried later.
pub async fn sweep_deleted_media(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let directories = sqlx::query_scalar!(
        "DELETE FROM media_deletions WHERE directory IN (
             SELECT directory FROM media_deletions WHERE due_at <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED
         ) RETURNING directory",
        now,
        SWEEP_BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for directory in directories {
        let path = state.settings.media.media_directory.join(&directory);
        if let Err(error) = tokio::fs::remove_dir_all(path).await
            && error.kind() != ErrorKind::NotFound
        {
            tracing::error!("cannot remove media directory {directory}: {error}");
            sqlx::query!(
                "INSERT INTO media_deletions (directory, due_at) VALUES ($1, $2)",
                directory,
                now + RETRY_DELAY,
            )
            .execute(&mut *transaction)
            .await?;
        }
    }
    Ok(transaction.commit().await?)
}
