use serde_json::{Value, json};
use uuid::Uuid;

use super::{NORTHWARD_LINE, build_route, create_route, encode_line, find_route};
use crate::support::TestApp;
use crate::support::fixtures::override_fields;

#[tokio::test]
async fn separate_lines_come_back_unchanged() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let lines = [NORTHWARD_LINE, &[(179.99, -0.5), (-179.99, -0.500_01)]];

    let detail = owner
        .get(&create_route(&owner, &lines).await.path)
        .await
        .expect_ok();

    assert_eq!(detail["lines"], build_route(&lines)["lines"]);
    assert_eq!(detail["source"], "gpx");
}

#[tokio::test]
async fn it_is_listed_first_and_only_for_its_owner() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;

    let route = create_route(&owner, &[NORTHWARD_LINE]).await;

    assert_eq!(find_route(&owner, "").await["id"], json!(route.id));
    assert_eq!(find_route(&other_account, "weekend").await, Value::Null);
}

#[tokio::test]
async fn a_repeated_creation_changes_nothing() {
    let (app, owner) = TestApp::start_signed_in().await;
    let route = create_route(&owner, &[NORTHWARD_LINE]).await;
    let rows = app.database.dump_rows().await;

    owner
        .put(&route.path, build_route(&[&[(1.0, 1.0), (2.0, 2.0)]]))
        .await
        .expect_ok();

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn a_creation_that_arrives_after_its_deletion_is_refused() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let path = format!("/routes/{}", uuid::Uuid::new_v4());

    owner.delete(&path).await.expect_ok();

    let response = owner.put(&path, build_route(&[NORTHWARD_LINE])).await;
    response.expect_error(410, "deleted");
}

#[tokio::test]
async fn a_delayed_creation_does_not_undo_a_deletion() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let route = create_route(&owner, &[NORTHWARD_LINE]).await;
    owner.delete(&route.path).await.expect_ok();

    owner
        .put(&route.path, build_route(&[NORTHWARD_LINE]))
        .await
        .expect_error(410, "deleted");

    owner.get(&route.path).await.expect_error(410, "deleted");
    owner.delete(&route.path).await.expect_ok();
    assert_eq!(
        owner.get("/routes").await.expect_ok()["deletedRouteIds"],
        json!([route.id])
    );
}

#[tokio::test]
async fn unusable_lines_are_refused() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let path = format!("/routes/{}", Uuid::new_v4());

    for lines in [
        json!([]),
        json!([""]),
        json!([encode_line(&[(1.0, 1.0)])]),
        json!([encode_line(&[(0.0, 0.0), (180.0, 0.0)])]),
        json!(["not a polyline\u{0}"]),
        json!(["????~~~~~~~~~~~~~~~~~~~~~~~~??"]),
        json!(["??".repeat(450_001)]),
    ] {
        let body = override_fields(build_route(&[]), &json!({ "lines": lines }));
        owner.put(&path, body).await.expect_invalid_field("lines");
    }
}

#[tokio::test]
async fn a_route_at_the_point_limit_is_stored_with_a_small_thumbnail() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let line = encode_line(&[(20.0, 10.0)]) + &"AA".repeat(449_999);

    let body = override_fields(build_route(&[]), &json!({ "lines": [line] }));
    owner.create_entity("routes", body).await;

    assert!(
        find_route(&owner, "weekend").await["thumbnailLines"]
            .to_string()
            .len()
            < 2000
    );
}
