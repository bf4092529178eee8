use sqlx::PgExecutor;

const MAX_PLACE_DISTANCE_M: f64 = 3000.0;

pub(super) struct Place {
    pub geoname_id: i64,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
}

/// Returns the name of the nearest place within 3 km.
pub async fn find_place_name(
    executor: impl PgExecutor<'_>,
    lat: f64,
    lon: f64,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT name FROM places
         WHERE ST_DWithin(location, ST_Point($2, $1, 4326)::geography, $3)
         ORDER BY ST_Distance(location, ST_Point($2, $1, 4326)::geography) LIMIT 1",
        lat,
        lon,
        MAX_PLACE_DISTANCE_M,
    )
    .fetch_optional(executor)
    .await
}

pub async fn has_places(executor: impl PgExecutor<'_>) -> sqlx::Result<bool> {
    sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM places) AS "exists!""#)
        .fetch_one(executor)
        .await
}

pub(super) async fn upsert_places(
    executor: impl PgExecutor<'_>,
    places: &[Place],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO places (geoname_id, name, location)
         SELECT DISTINCT ON (geoname_id) geoname_id, name, ST_Point(lon, lat, 4326)::geography
         FROM unnest($1::bigint[], $2::text[], $3::float8[], $4::float8[])
             AS place (geoname_id, name, lat, lon)
         ON CONFLICT (geoname_id) DO UPDATE SET name = excluded.name, location = excluded.location",
        &places
            .iter()
            .map(|place| place.geoname_id)
            .collect::<Vec<_>>(),
        &places
            .iter()
            .map(|place| place.name.clone())
            .collect::<Vec<_>>(),
        &places.iter().map(|place| place.lat).collect::<Vec<_>>(),
        &places.iter().map(|place| place.lon).collect::<Vec<_>>(),
    )
    .execute(executor)
    .await?;
    Ok(())
}
