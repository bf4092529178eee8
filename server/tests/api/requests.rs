//! How the API answers malformed requests.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::fixtures::{build_batch, build_day, build_points, build_trip};

/// Returns `body` with `value` at a field path such as `points[1].lat`.
fn replace_field(body: &Value, field: &str, value: Value) -> Value {
    let pointer = format!("/{}", field.replace(['.', '['], "/").replace(']', ""));
    let mut body = body.clone();
    *body.pointer_mut(&pointer).unwrap() = value;
    body
}

#[tokio::test]
async fn an_invalid_field_is_named_and_nothing_is_stored() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    let new_trip = ("PUT", format!("/trips/{}", Uuid::new_v4()), build_trip());
    let new_day = ("PUT", format!("/days/{}", Uuid::new_v4()), build_day(&trip));
    let batch = (
        "POST",
        format!("{}/points", day.path),
        build_batch(&build_points(1..=3)),
    );
    let trip_patch = (
        "PATCH",
        trip.path,
        json!({ "changedAtMs": 1, "name": "New", "state": "active", "endedAt": "2026-05-02T00:00:00Z" }),
    );
    let day_patch = (
        "PATCH",
        day.path,
        json!({ "changedAtMs": 1, "note": "Rain", "state": "ended", "finalPointCount": 1 }),
    );
    let user_patch = (
        "PATCH",
        "/me".to_owned(),
        json!({ "changedAtMs": 1, "displayName": "New", "units": "mi" }),
    );
    let rows = app.database.dump_rows().await;

    for ((method, path, body), field, value) in [
        (&new_trip, "name", json!("  ")),
        (&new_trip, "name", json!("x".repeat(61))),
        (&new_trip, "name", json!("a\0b")),
        (&new_trip, "startedAt", json!("yesterday")),
        (&new_trip, "startedAt", json!("0001-01-01T00:00:00Z")),
        (&new_trip, "tripMode", json!("yes")),
        (&trip_patch, "name", json!("")),
        (&trip_patch, "state", json!("paused")),
        (&trip_patch, "state", Value::Null),
        (&trip_patch, "changedAtMs", json!(-1)),
        (&new_day, "tripId", json!("1")),
        (&new_day, "timeZone", json!("Mars/Olympus")),
        (&day_patch, "note", json!("x".repeat(5001))),
        (&day_patch, "finalPointCount", json!(-1)),
        (&day_patch, "state", Value::Null),
        (&batch, "points", json!(build_points(1..=1001))),
        (&batch, "points[1].lat", json!("north")),
        (&batch, "totals.distanceM", json!(-1)),
        (&user_patch, "displayName", json!("")),
        (&user_patch, "units", json!("leagues")),
    ] {
        let body = replace_field(body, field, value);
        owner
            .send(method, path, body.to_string())
            .await
            .expect_invalid_field(field);
    }

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn a_missing_field_is_named() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let path = format!("/days/{}/points", Uuid::new_v4());

    owner
        .post(&path, json!({}))
        .await
        .expect_invalid_field("points");
    owner
        .post(&path, json!({ "points": [{}] }))
        .await
        .expect_invalid_field("points[0].sequence");
}

#[tokio::test]
async fn an_invalid_path_or_query_parameter_is_named() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let path = format!("/days/{}/points", Uuid::new_v4());

    owner.get("/trips/1").await.expect_invalid_field("id");
    owner
        .get(&format!("{path}?afterSequence=x"))
        .await
        .expect_invalid_field("afterSequence");
    owner
        .get(&format!("{path}?limit=5001"))
        .await
        .expect_invalid_field("limit");
}

#[tokio::test]
async fn a_body_that_is_not_a_json_object_is_refused() {
    let app = TestApp::start().await;

    for body in ["", "{", "null", "<html>"] {
        app.anonymous
            .send("POST", "/auth/email/start", body)
            .await
            .expect_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn an_oversized_body_is_refused() {
    let app = TestApp::start().await;

    let response = app
        .anonymous
        .send("POST", "/auth/email/start", " ".repeat(600_000))
        .await;

    response.expect_error(413, "body_too_large");
}

#[tokio::test]
async fn unknown_routes_and_methods_use_the_error_format() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/unknown")
        .await
        .expect_error(404, "unknown_route");
    app.anonymous
        .delete("/health")
        .await
        .expect_error(405, "unknown_route");
}

#[tokio::test]
async fn responses_are_not_cacheable() {
    let (_app, owner) = TestApp::start_signed_in().await;

    assert_eq!(
        owner.get("/trips").await.headers["cache-control"],
        "no-store"
    );
}
