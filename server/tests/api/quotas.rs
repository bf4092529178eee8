use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use crate::closures::{build_closure, create_closure, post_closure};
use crate::media::get_photo_path;
use crate::routes::{NORTHWARD_LINE, build_route, create_route};
use crate::support::fixtures::build_points;
use crate::support::images::build_photo;
use crate::support::{Client, Response, TestApp};

async fn start_with_quota(option: &str) -> (TestApp, Client) {
    let app = TestApp::start_with_options(&[option]).await;
    let owner = app.sign_in("owner@example.com").await;
    (app, owner)
}

async fn put_new_route(client: &Client, lines: &[&[(f64, f64)]]) -> Response {
    let path = format!("/routes/{}", Uuid::new_v4());
    client.put(&path, build_route(lines)).await
}

#[tokio::test]
async fn the_photo_quota_spans_trips_and_a_deletion_frees_it() {
    let (_app, owner) = start_with_quota("--photos-per-account=1").await;
    let (first_trip, second_trip) = (owner.create_trip().await, owner.create_trip().await);
    let stored = owner.create_photo(&first_trip, &json!({})).await;
    let fields = build_photo(&second_trip, &json!({}));

    let response = owner.post_photo(&fields).await;
    response.expect_error(422, "quota_exceeded");

    owner.delete(&get_photo_path(&stored)).await.expect_ok();
    owner.post_photo(&fields).await.expect_ok();
}

#[tokio::test]
async fn a_repeated_photo_is_acknowledged_at_the_quota() {
    let (_app, owner) = start_with_quota("--photos-per-account=1").await;
    let fields = build_photo(&owner.create_trip().await, &json!({}));

    let stored = owner.post_photo(&fields).await.expect_ok();

    assert_eq!(owner.post_photo(&fields).await.expect_ok(), stored);
}

#[tokio::test]
async fn a_full_photo_quota_affects_neither_points_nor_alerts_nor_another_account() {
    let (app, owner) = start_with_quota("--photos-per-account=1").await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.create_photo(&trip, &json!({})).await;

    owner.upload_points(&day, &build_points(1..=3)).await;
    let sos = json!({ "id": Uuid::new_v4(), "kind": "sos", "state": "sent" });
    owner.post("/alerts", sos).await.expect_ok();
    let other_account = app.sign_in("other@example.com").await;
    let other_trip = other_account.create_trip().await;
    other_account.create_photo(&other_trip, &json!({})).await;

    assert_eq!(app.count_rows("photos").await, 2);
}

#[tokio::test]
async fn the_route_quota_refuses_a_new_route_and_acknowledges_a_repeated_one() {
    let (_app, owner) = start_with_quota("--routes-per-account=1").await;
    let stored = create_route(&owner, &[NORTHWARD_LINE]).await;

    let response = put_new_route(&owner, &[NORTHWARD_LINE]).await;

    response.expect_error(422, "quota_exceeded");
    let body = build_route(&[NORTHWARD_LINE]);
    owner.put(&stored.path, body).await.expect_ok();
}

#[tokio::test]
async fn the_route_point_quota_spans_routes_and_a_deletion_frees_it() {
    let (_app, owner) = start_with_quota("--route-points-per-account=5").await;
    let stored = create_route(&owner, &[NORTHWARD_LINE]).await;
    let lines = [NORTHWARD_LINE, NORTHWARD_LINE];

    let response = put_new_route(&owner, &lines).await;
    response.expect_error(422, "quota_exceeded");

    owner.delete(&stored.path).await.expect_ok();
    put_new_route(&owner, &lines).await.expect_ok();
}

#[tokio::test]
async fn the_migration_counts_a_stored_routes_points_as_an_upload_does() {
    let (app, owner) = TestApp::start_signed_in().await;
    let long_line: Vec<_> = (0..200)
        .map(|index| (f64::from(index) / 1e3, 0.0))
        .collect();
    create_route(&owner, &[&long_line, NORTHWARD_LINE]).await;
    let rows = app.database.dump_rows().await;

    let statements = concat!(
        "DROP TABLE route_point_counts;",
        include_str!("../../migrations/0031_route_point_counts.sql"),
    );
    let query = sqlx::raw_sql(statements);
    query.execute(&app.state.pool).await.unwrap();

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn the_closure_quota_counts_only_unexpired_closures() {
    let (app, owner) = start_with_quota("--closures-per-account=1").await;
    let route = create_route(&owner, &[NORTHWARD_LINE]).await;
    create_closure(&owner, &route, &json!({})).await;

    let response = post_closure(&owner, &build_closure(&route, &json!({}))).await;
    response.expect_error(422, "quota_exceeded");

    app.fakes.clock.advance(TimeDelta::days(15));
    let overrides = json!({ "createdAt": app.state.clock.now() });
    create_closure(&owner, &route, &overrides).await;
}
