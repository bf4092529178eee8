use chrono::TimeDelta;
use serde_json::{Value, json};

use super::purchase_pro;
use crate::passive_points::upload_passive_points;
use crate::support::fixtures::{Entity, build_points, build_trip, override_fields};
use crate::support::{Client, TestApp};

/// Requests a new trip with trip mode on. Returns it with its stored `tripMode`.
async fn request_trip_mode(client: &Client) -> (Entity, bool) {
    let body = override_fields(build_trip(), &json!({ "tripMode": true }));
    let trip = client.create_entity("trips", body).await;
    let trip_mode = client.get(&trip.path).await.expect_ok()["tripMode"] == true;
    (trip, trip_mode)
}

async fn switch_trip_mode_on(client: &Client, trip: &Entity) -> bool {
    client
        .change_fields(&trip.path, 10, json!({ "tripMode": true }))
        .await["tripMode"]
        == true
}

async fn get_free_trip_id(client: &Client) -> Value {
    client.get("/entitlements").await.expect_ok()["freeTripId"].clone()
}

#[tokio::test]
async fn only_the_first_trip_of_a_free_account_gets_trip_mode() {
    let (_app, client) = TestApp::start_signed_in().await;
    assert_eq!(get_free_trip_id(&client).await, Value::Null);

    let (first, first_trip_mode) = request_trip_mode(&client).await;
    let (second, second_trip_mode) = request_trip_mode(&client).await;

    assert!(first_trip_mode && !second_trip_mode);
    assert!(!switch_trip_mode_on(&client, &second).await);
    assert_eq!(get_free_trip_id(&client).await, json!(first.id));
}

#[tokio::test]
async fn the_first_trip_is_the_free_one_even_with_trip_mode_off() {
    let (_app, client) = TestApp::start_signed_in().await;

    let first = client.create_trip().await;

    assert!(!request_trip_mode(&client).await.1);
    assert!(switch_trip_mode_on(&client, &first).await);
}

#[tokio::test]
async fn concurrent_trips_share_one_allowance() {
    let (_app, client) = TestApp::start_signed_in().await;

    let (first, second) = tokio::join!(request_trip_mode(&client), request_trip_mode(&client));

    assert_ne!(first.1, second.1);
}

#[tokio::test]
async fn deleting_the_empty_free_trip_returns_the_allowance() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (first, _) = client.create_trip_with_day().await;
    let second = client.create_trip().await;

    client.delete(&first.path).await.expect_ok();

    assert_eq!(get_free_trip_id(&client).await, Value::Null);
    assert!(switch_trip_mode_on(&client, &second).await);
    assert_eq!(get_free_trip_id(&client).await, json!(second.id));
}

#[tokio::test]
async fn deleting_a_free_trip_that_has_track_points_does_not() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (first, day) = client.create_trip_with_day().await;
    client.upload_points(&day, &build_points(1..=2)).await;

    client.delete(&first.path).await.expect_ok();

    assert!(!request_trip_mode(&client).await.1);
}

#[tokio::test]
async fn deleting_a_free_trip_that_has_passive_points_does_not() {
    let (_app, client) = TestApp::start_signed_in().await;
    let first = client.create_trip().await;
    upload_passive_points(&client, &first, &build_points(1..=2)).await;

    client.delete(&first.path).await.expect_ok();

    assert!(!request_trip_mode(&client).await.1);
}

#[tokio::test]
async fn pro_allows_trip_mode_on_any_trip_until_it_lapses() {
    let (app, client) = TestApp::start_signed_in().await;
    client.create_trip().await;
    purchase_pro(&client, 30).await;

    assert!(request_trip_mode(&client).await.1);
    assert!(switch_trip_mode_on(&client, &client.create_trip().await).await);

    app.fakes.clock.advance(TimeDelta::days(30));
    assert!(!request_trip_mode(&client).await.1);
}
