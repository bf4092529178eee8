use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::types::PublicPagePatch;
use crate::http::generate_url_token;
use crate::users::Units;

pub struct PageRecord {
    pub trip_id: Uuid,
    pub slug: String,
    pub is_enabled: bool,
    pub has_zones: bool,
    pub anonymous: bool,
    /// `None` if the page is anonymous, as `trip_name` is, which often holds the traveller's.
    pub display_name: Option<String>,
    pub trip_name: Option<String>,
    pub units: Units,
}

pub async fn find_trip_page(pool: &PgPool, trip_id: Uuid) -> sqlx::Result<Option<PageRecord>> {
    select_page(pool, Some(trip_id), None).await
}

/// Returns `None` for a slug that is unknown or switched off.
pub async fn find_enabled_page(pool: &PgPool, slug: &str) -> sqlx::Result<Option<PageRecord>> {
    // PostgreSQL refuses text that contains U+0000.
    if slug.contains('\0') {
        return Ok(None);
    }
    let page = select_page(pool, None, Some(slug)).await?;
    Ok(page.filter(|page| page.is_enabled))
}

async fn select_page(
    pool: &PgPool,
    trip_id: Option<Uuid>,
    slug: Option<&str>,
) -> sqlx::Result<Option<PageRecord>> {
    sqlx::query_as!(
        PageRecord,
        r#"SELECT pages.trip_id, slug, is_enabled, has_zones, anonymous,
                  CASE WHEN NOT anonymous THEN display_name END AS display_name,
                  CASE WHEN NOT anonymous THEN name END AS trip_name, units AS "units: Units"
           FROM public_pages AS pages
           JOIN trips ON trips.id = pages.trip_id JOIN users ON users.id = owner_id
           WHERE pages.trip_id = $1 OR slug = $2"#,
        trip_id,
        slug,
    )
    .fetch_optional(pool)
    .await
}

/// Does nothing if the trip has a page. A trip that is shared anonymously gets an anonymous page.
pub async fn insert_page(executor: impl PgExecutor<'_>, trip_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO public_pages (trip_id, slug, anonymous)
         SELECT trips.id, $2,
                anonymous_default OR EXISTS (SELECT FROM shares WHERE trip_id = $1 AND anonymous)
         FROM trips JOIN users ON users.id = owner_id WHERE trips.id = $1
         ON CONFLICT (trip_id) DO NOTHING",
        trip_id,
        generate_url_token(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_page(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
    patch: &PublicPagePatch,
) -> sqlx::Result<()> {
    sqlx::query_file!(
        "src/public_trips/update_page.sql",
        trip_id,
        patch.changed_at_ms,
        patch.is_enabled,
        patch.has_zones,
        patch.anonymous,
        patch.revoked_slug,
        generate_url_token(),
    )
    .execute(executor)
    .await?;
    Ok(())
}
