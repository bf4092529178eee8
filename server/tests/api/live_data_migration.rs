use daymark_server::database::MIGRATOR;
use daymark_server::geometry::{lines::count_encoded_points, load_current_geometry};
use sqlx::PgPool;

use crate::support::TestDatabase;

async fn create_database_at_version_22() -> TestDatabase {
    let database = TestDatabase::create_at_version(22).await;
    let rows = sqlx::raw_sql(include_str!("../data/schema_22_rows.sql"));
    rows.execute(&database.pool).await.unwrap();
    database
}

/// The list at intervals over which first one presence expires, and then the other.
async fn list_pals_over_time(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT (at_time, pal)::text
         FROM generate_series(timestamptz '2026-05-01 06:00Z', '2026-05-01 08:00Z', '30 minutes') at_time,
              current_pals(at_time) pal
         ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn stored_presences_are_listed_and_expire_as_before() {
    let database = create_database_at_version_22().await;
    let expected = list_pals_over_time(&database.pool).await;

    MIGRATOR.run(&database.pool).await.unwrap();

    assert_eq!(expected.len(), 5);
    assert_eq!(list_pals_over_time(&database.pool).await, expected);
}

#[tokio::test]
async fn an_open_day_with_a_stale_geometry_is_drawn_with_all_its_points() {
    let database = create_database_at_version_22().await;
    let pool = &database.pool;
    let open_day = sqlx::query_scalar("SELECT id FROM days WHERE state = 'recording' LIMIT 1");
    let day_id = open_day.fetch_one(pool).await.unwrap();

    MIGRATOR.run(pool).await.unwrap();

    let geometry = load_current_geometry(pool, day_id).await.unwrap();
    assert_eq!(count_encoded_points(&geometry.lines), 3);
}
