//! These tests find the tables and the operations themselves, so they cover a new feature too.

use std::collections::BTreeMap;

use daymark_dev::run_due_work;
use daymark_server::users::delete_account_by_email;
use serde_json::json;

use crate::apple::sign_in_with_apple;
use crate::authorization::{collect_rules, send_request};
use crate::support::fixtures::build_points;
use crate::support::{Client, TestApp};

const EMAIL: &str = "owner@example.com";

/// Calls every operation of the API except the deletions.
async fn use_every_feature(app: &TestApp) -> Client {
    let owner = app.sign_in(EMAIL).await;
    let claims = json!({ "sub": EMAIL, "email": EMAIL });
    sign_in_with_apple(app, claims).await.expect_ok();
    for rule in collect_rules(app, &owner).await {
        if !rule.operation.starts_with("DELETE") {
            assert_eq!(send_request(&owner, &rule).await, 200, "{}", rule.operation);
        }
    }
    owner
        .delete(&owner.create_trip().await.path)
        .await
        .expect_ok();
    view_public_page(app, &owner).await;
    owner
}

/// Viewing a track that enters a privacy zone caches its redacted geometry.
async fn view_public_page(app: &TestApp, owner: &Client) {
    let (trip, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, &build_points(1..=500)).await;
    owner.end_day(&day, 500).await;
    let page = owner.get(&format!("{}/public-page", trip.path)).await;
    let url: url::Url = page.expect_ok()["url"].as_str().unwrap().parse().unwrap();
    assert_eq!(app.anonymous.get(url.path()).await.status, 200);
}

async fn count_rows_by_table(app: &TestApp) -> BTreeMap<String, i32> {
    let query = sqlx::query_as(
        "SELECT tablename::text, (xpath('//count/text()', query_to_xml(
             format('SELECT count(*) FROM %I.%I', schemaname, tablename), false, false, ''
         )))[1]::text::integer
         FROM pg_tables WHERE schemaname = 'public' OR (schemaname, tablename) = ('apalis', 'jobs')",
    );
    query
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
        .into_iter()
        .collect()
}

async fn list_texts(app: &TestApp, statement: &'static str) -> Vec<String> {
    let query = sqlx::query_scalar(statement);
    query.fetch_all(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn the_fixture_fills_every_table_that_an_account_writes_to() {
    let app = TestApp::start().await;

    use_every_feature(&app).await;

    let mut counts = count_rows_by_table(&app).await;
    counts.retain(|_, count| *count == 0);
    let expected = ["apple_revocations", "deletion_notices", "places"];
    assert_eq!(counts.keys().collect::<Vec<_>>(), expected);
}

#[tokio::test]
async fn no_row_or_file_names_a_deleted_account_or_its_trips() {
    let app = TestApp::start().await;
    let owner = use_every_feature(&app).await;
    let identifiers = list_texts(
        &app,
        "SELECT unnest(ARRAY[email, users.id::text, trips.id::text, days.id::text])
         FROM users JOIN trips ON owner_id = users.id JOIN days ON trip_id = trips.id
         WHERE email = 'owner@example.com'",
    )
    .await;
    let media_path = app
        .state
        .settings
        .media
        .media_directory
        .join(&identifiers[1]);
    assert!(media_path.exists());

    owner.delete("/me").await.expect_ok();
    run_due_work(&app.state).await.unwrap();

    let rows = app.database.dump_rows().await;
    for identifier in identifiers {
        assert!(!rows.contains(&identifier), "{identifier} is in {rows}");
    }
    assert!(!media_path.exists());
}

#[tokio::test]
async fn deleting_every_account_leaves_only_ended_links_and_sign_in_attempts() {
    let app = TestApp::start().await;
    let initial_counts = count_rows_by_table(&app).await;
    use_every_feature(&app).await;

    for email in list_texts(&app, "SELECT email FROM users").await {
        delete_account_by_email(&app.state, &email).await.unwrap();
    }
    assert_eq!(count_rows_by_table(&app).await["jobs"], 0);
    run_due_work(&app.state).await.unwrap();

    let mut counts = count_rows_by_table(&app).await;
    counts.retain(|table, count| *count != initial_counts[table]);
    assert_eq!(
        counts.keys().collect::<Vec<_>>(),
        ["apple_sign_ins", "shares"]
    );
    assert_eq!(app.directory.count_files(), 0);
}
