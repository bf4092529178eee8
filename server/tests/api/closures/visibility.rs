use serde_json::{Value, json};

use super::{create_closure, get_path, list_closures, start_with_route};
use crate::routes::{create_route, find_route, find_route_entity};
use crate::support::fixtures::{START_TIME, override_fields};
use crate::support::{Client, TestApp};

/// Reports a closure on a new private route that starts at the position.
async fn report_on_private_route(client: &Client, lon: f64, lat: f64) -> (String, Value) {
    let route = create_route(client, &[&[(lon, lat), (lon, lat + 0.01)]]).await;
    let closure = create_closure(client, &route, &json!({ "lat": lat, "lon": lon })).await;
    (route.path, closure)
}

#[tokio::test]
async fn another_account_sees_a_closure_and_its_photo_but_not_its_reporter() {
    let (app, reporter) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;
    let route = find_route_entity(&reporter, "langtang").await;

    let closure =
        create_closure(&reporter, &route, &json!({ "lat": 28.166, "lon": 85.3432 })).await;

    let expected = json!({
        "id": closure["id"], "lat": 28.166, "lon": 85.3432, "note": "Bridge down", "widthPx": 16,
        "heightPx": 8, "isMine": false, "createdAt": START_TIME, "expiresAt": "2026-05-15T06:00:00Z",
    });
    assert_eq!(
        list_closures(&other_account, &route).await,
        json!([expected])
    );
    let own_view = override_fields(expected, &json!({ "isMine": true }));
    assert_eq!(list_closures(&reporter, &route).await, json!([own_view]));
    let photo = other_account
        .get(&format!("{}/photo/thumbnail", get_path(&closure)))
        .await;
    assert_eq!(photo.headers["content-type"], "image/jpeg");
    assert_eq!(
        find_route(&other_account, "langtang").await["closureCount"],
        1
    );
}

#[tokio::test]
async fn a_closure_shows_on_other_routes_within_100_m_of_their_segments() {
    let (app, owner, route) = start_with_route().await;
    let reporter = app.sign_in("other@example.com").await;

    // 88 m and 110 m east of the line, far from its vertices.
    let (_, near) = report_on_private_route(&reporter, 20.0008, 10.05).await;
    report_on_private_route(&reporter, 20.001, 10.05).await;

    let expected = override_fields(near, &json!({ "isMine": false }));
    assert_eq!(list_closures(&owner, &route).await, json!([expected]));
    assert_eq!(find_route(&owner, "weekend").await["closureCount"], 1);
}

#[tokio::test]
async fn a_closure_in_the_gap_between_two_lines_does_not_show() {
    let (_app, client) = TestApp::start_signed_in().await;
    let lines: [&[_]; 2] = [&[(0.0, 0.0), (0.1, 0.0)], &[(0.3, 0.0), (0.4, 0.0)]];
    let route = create_route(&client, &lines).await;

    report_on_private_route(&client, 0.2, 0.0).await;

    assert_eq!(list_closures(&client, &route).await, json!([]));
}

#[tokio::test]
async fn a_closure_shows_on_a_segment_that_crosses_the_antimeridian() {
    let (_app, client) = TestApp::start_signed_in().await;
    let route = create_route(&client, &[&[(179.99, -16.8), (-179.99, -16.8)]]).await;

    let (_, closure) = report_on_private_route(&client, 179.999, -16.8).await;

    assert_eq!(list_closures(&client, &route).await, json!([closure]));
}

#[tokio::test]
async fn an_overview_does_not_show_the_closures_of_other_routes() {
    let (_app, client) = TestApp::start_signed_in().await;

    // The overview's vertex at Burgos.
    report_on_private_route(&client, -3.7018, 42.3411).await;

    assert_eq!(
        find_route(&client, "camino+frances").await["closureCount"],
        0
    );
}

#[tokio::test]
async fn a_closure_outlives_the_private_route_that_it_was_reported_on() {
    let (_app, client, route) = start_with_route().await;
    let (reported_route_path, closure) = report_on_private_route(&client, 20.0, 10.05).await;

    client.delete(&reported_route_path).await.expect_ok();

    assert_eq!(list_closures(&client, &route).await, json!([closure]));
}
