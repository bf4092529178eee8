use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{NewPhoto, Photo, PhotoMove, PhotoSource};
use crate::media::StoredImage;

/// Returns a trip's photos, oldest first. The caller has checked access to the trip.
pub async fn list_photos(executor: impl PgExecutor<'_>, trip_id: Uuid) -> sqlx::Result<Vec<Photo>> {
    select_photos(executor, trip_id, None).await
}

pub(super) async fn find_photo(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Photo>> {
    Ok(select_photos(executor, trip_id, Some(id)).await?.pop())
}

async fn select_photos(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        r#"SELECT id, trip_id, day_id, lat, lon, taken_at, source AS "source: PhotoSource",
                  fingerprint, width_px, height_px, directory,
                  format('/media/%s/display', id) AS "url!",
                  format('/media/%s/thumbnail', id) AS "thumbnail_url!"
           FROM photos WHERE trip_id = $1 AND coalesce(id = $2, true) ORDER BY taken_at, id"#,
        trip_id,
        id,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn find_owned_directory(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT directory FROM photos JOIN trips ON trips.id = trip_id
         WHERE owner_id = $1 AND photos.id = $2",
        owner_id,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn count_owned_photos(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM photos JOIN trips ON trips.id = trip_id
           WHERE owner_id = $1"#,
        owner_id,
    )
    .fetch_one(executor)
    .await
}

pub(super) struct TripImports {
    pub import_count: i64,
    pub has_fingerprint: bool,
}

pub(super) async fn summarize_imports(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    fingerprint: Option<&str>,
) -> sqlx::Result<TripImports> {
    sqlx::query_as!(
        TripImports,
        r#"SELECT count(*) FILTER (WHERE source = 'import') AS "import_count!",
                  coalesce(bool_or(fingerprint = $2), false) AS "has_fingerprint!"
           FROM photos WHERE trip_id = $1"#,
        trip_id,
        fingerprint,
    )
    .fetch_one(executor)
    .await
}

/// Prevents the day's deletion until the transaction ends. Returns false if the trip lacks the day.
pub(super) async fn lock_day(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    day_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM days WHERE trip_id = $1 AND id = $2 FOR KEY SHARE",
        trip_id,
        day_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.is_some())
}

pub(super) async fn insert_photo(
    executor: impl PgExecutor<'_>,
    photo: &NewPhoto,
    image: &StoredImage,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO photos
             (id, trip_id, day_id, lat, lon, taken_at, source, fingerprint, directory, width_px, height_px)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT (id) DO NOTHING",
        photo.id,
        photo.trip_id,
        photo.day_id,
        photo.lat,
        photo.lon,
        photo.taken_at,
        photo.source as PhotoSource,
        photo.fingerprint,
        image.directory,
        image.width_px,
        image.height_px,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn update_position(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
    change: &PhotoMove,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE photos SET lat = $4, lon = $5, position_changed_at_ms = $3
         WHERE trip_id = $1 AND id = $2 AND position_changed_at_ms <= $3",
        trip_id,
        id,
        change.changed_at_ms,
        change.lat,
        change.lon,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_photo(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM photos WHERE trip_id = $1 AND id = $2",
        trip_id,
        id
    )
    .execute(executor)
    .await?;
    Ok(())
}
