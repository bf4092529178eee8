use chrono::TimeDelta;
use daymark_dev::run_due_work;
use serde_json::json;

use super::{
    build_closure, create_closure, get_path, list_closures, post_closure, start_with_route,
};
use crate::routes::find_route_entity;
use crate::support::fixtures::START_TIME;

#[tokio::test]
async fn a_repeated_report_is_stored_once() {
    let (app, client, route) = start_with_route().await;
    let fields = build_closure(&route, &json!({}));

    let first = post_closure(&client, &fields).await.expect_ok();

    assert_eq!(post_closure(&client, &fields).await.expect_ok(), first);
    assert_eq!(list_closures(&client, &route).await, json!([first]));
    assert_eq!(app.directory.count_files(), 2);
}

#[tokio::test]
async fn a_note_of_280_characters_stays_text() {
    let (_app, client, route) = start_with_route().await;
    let note = format!("<b>'\"\n{}", "🚧".repeat(274));

    assert_eq!(
        create_closure(&client, &route, &json!({ "note": note })).await["note"],
        note
    );
}

#[tokio::test]
async fn an_invalid_field_is_named() {
    let (_app, client, route) = start_with_route().await;

    for (field, value) in [
        ("note", json!("a".repeat(281))),
        ("lat", json!("NaN")),
        ("lon", json!(181)),
    ] {
        let fields = build_closure(&route, &json!({ field: value }));
        post_closure(&client, &fields)
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn a_report_needs_a_photo() {
    let (app, client, route) = start_with_route().await;

    let response = client
        .post_image("/closures", &build_closure(&route, &json!({})), &[])
        .await;

    response.expect_error(422, "image_unsupported");
    assert_eq!(app.count_rows("closures").await, 0);
}

#[tokio::test]
async fn a_report_must_be_within_2_km_of_a_precise_line() {
    let (_app, client, route) = start_with_route().await;

    create_closure(&client, &route, &json!({ "lon": 20.018 })).await;

    let distant = build_closure(&route, &json!({ "lon": 20.019 }));
    post_closure(&client, &distant)
        .await
        .expect_error(422, "too_far_from_route");
}

#[tokio::test]
async fn an_overview_allows_for_its_straight_lines() {
    let (_app, client, _) = start_with_route().await;
    let route = find_route_entity(&client, "camino+frances").await;

    // 10 km north of Burgos.
    create_closure(&client, &route, &json!({ "lat": 42.43, "lon": -3.7 })).await;

    let distant = build_closure(&route, &json!({ "lat": 40.4, "lon": -3.7 }));
    post_closure(&client, &distant)
        .await
        .expect_error(422, "too_far_from_route");
}

#[tokio::test]
async fn a_queued_report_keeps_its_time_and_a_future_time_is_replaced() {
    let (_app, client, route) = start_with_route().await;

    let queued = create_closure(
        &client,
        &route,
        &json!({ "createdAt": "2026-04-28T06:00:00Z" }),
    )
    .await;
    let future = create_closure(
        &client,
        &route,
        &json!({ "createdAt": "2030-01-01T00:00:00Z" }),
    )
    .await;

    assert_eq!(queued["expiresAt"], "2026-05-12T06:00:00Z");
    assert_eq!(future["createdAt"], START_TIME);
}

#[tokio::test]
async fn a_closure_and_its_files_are_gone_after_14_days() {
    let (app, client, route) = start_with_route().await;
    let closure = create_closure(&client, &route, &json!({})).await;
    app.fakes
        .clock
        .advance(TimeDelta::days(14) - TimeDelta::seconds(1));
    assert_eq!(list_closures(&client, &route).await, json!([closure]));

    app.fakes.clock.advance(TimeDelta::seconds(1));

    assert_eq!(list_closures(&client, &route).await, json!([]));
    let photo_path = format!("{}/photo/display", get_path(&closure));
    client.get(&photo_path).await.expect_error(404, "not_found");
    run_due_work(&app.state).await.unwrap();
    assert_eq!(app.count_rows("closures").await, 0);
    assert_eq!(app.directory.count_files(), 0);
}

#[tokio::test]
async fn a_report_that_arrives_after_its_deletion_is_refused() {
    let (_app, client, route) = start_with_route().await;
    let fields = build_closure(&route, &json!({}));

    client.delete(&get_path(&fields)).await.expect_ok();

    let response = post_closure(&client, &fields).await;
    response.expect_error(410, "deleted");
}

#[tokio::test]
async fn a_deleted_closure_loses_its_files_and_is_not_recreated() {
    let (app, client, route) = start_with_route().await;
    let fields = build_closure(&route, &json!({}));
    let path = get_path(&post_closure(&client, &fields).await.expect_ok());

    client.delete(&path).await.expect_ok();

    post_closure(&client, &fields)
        .await
        .expect_error(410, "deleted");
    client.delete(&path).await.expect_ok();
    run_due_work(&app.state).await.unwrap();
    assert_eq!(app.directory.count_files(), 0);
}

#[tokio::test]
async fn the_eleventh_report_in_an_hour_must_wait_even_after_deletions() {
    let (app, client, route) = start_with_route().await;
    for _ in 0..10 {
        let closure = create_closure(&client, &route, &json!({})).await;
        client.delete(&get_path(&closure)).await.expect_ok();
    }
    let fields = build_closure(&route, &json!({}));

    post_closure(&client, &fields)
        .await
        .expect_error(429, "rate_limited");

    app.fakes.clock.advance(TimeDelta::hours(1));
    post_closure(&client, &fields).await.expect_ok();
}
