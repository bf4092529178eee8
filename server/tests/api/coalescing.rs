//! On a test's single thread, requests that are joined reach their coalescer together.

use serde_json::{Value, json};

use crate::presence::create_visible_pal;
use crate::shares::{SharedTrip, get_live_path};
use crate::support::fixtures::{Entity, build_batch, build_points, build_totals};
use crate::support::{Client, Response, TestApp};

async fn upload_batch(client: &Client, day: &Entity, first: i32, last: i32) -> Response {
    let batch = build_batch(&build_points(first..=last));
    client.post(&format!("{}/points", day.path), batch).await
}

async fn get_count_and_totals(client: &Client, day: &Entity) -> (Value, Value) {
    let mut day = client.get(&day.path).await.expect_ok();
    (day["storedPointCount"].take(), day["totals"].take())
}

#[tokio::test]
async fn uploads_to_different_days_share_a_transaction_and_keep_their_own_values() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other = app.sign_in("other@example.com").await;
    let (_, day) = owner.create_trip_with_day().await;
    let (_, other_day) = other.create_trip_with_day().await;

    let (response, other_response) = tokio::join!(
        upload_batch(&owner, &day, 1, 3),
        upload_batch(&other, &other_day, 1, 5)
    );

    response.expect_ok();
    other_response.expect_ok();
    let transactions = "(SELECT DISTINCT xmin::text FROM track_points) AS transactions";
    assert_eq!(app.count_rows(transactions).await, 1);
    assert_eq!(
        get_count_and_totals(&owner, &day).await,
        (json!(3), build_totals(3))
    );
    assert_eq!(
        get_count_and_totals(&other, &other_day).await,
        (json!(5), build_totals(5))
    );
}

#[tokio::test]
async fn overlapping_uploads_to_one_day_store_and_count_each_point_once() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;

    let responses = tokio::join!(
        upload_batch(&owner, &day, 4, 6),
        upload_batch(&owner, &day, 1, 4),
        upload_batch(&owner, &day, 4, 6),
        upload_batch(&owner, &day, 7, 9)
    );

    for response in <[Response; 4]>::from(responses) {
        response.expect_ok();
    }
    assert_eq!(app.count_rows("track_points").await, 9);
    assert_eq!(
        get_count_and_totals(&owner, &day).await,
        (json!(9), build_totals(9))
    );
}

#[tokio::test]
async fn another_accounts_upload_is_refused_beside_the_owners() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other = app.sign_in("other@example.com").await;
    let (_, day) = owner.create_trip_with_day().await;

    let (refused, accepted) = tokio::join!(
        upload_batch(&other, &day, 1, 5),
        upload_batch(&owner, &day, 1, 3)
    );

    refused.expect_error(404, "not_found");
    accepted.expect_ok();
    assert_eq!(app.count_rows("track_points").await, 3);
}

#[tokio::test]
async fn a_locked_day_delays_only_its_own_upload() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, locked_day) = owner.create_trip_with_day().await;
    let day = owner.create_day(&trip).await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    let lock = sqlx::query("SELECT FROM days WHERE id = $1 FOR UPDATE").bind(locked_day.id);
    lock.execute(&mut *transaction).await.unwrap();

    let (delayed, ()) = tokio::join!(upload_batch(&owner, &locked_day, 1, 5), async {
        upload_batch(&owner, &day, 1, 3).await.expect_ok();
        transaction.commit().await.unwrap();
    });

    delayed.expect_ok();
    assert_eq!(app.count_rows("track_points").await, 8);
}

#[tokio::test]
async fn each_poll_gets_the_answer_for_its_own_token() {
    let shared = SharedTrip::start().await;
    let (owner, viewer) = (&shared.owner, &shared.app.anonymous);
    owner.upload_points(&shared.day, &build_points(1..=3)).await;
    let revoked_trip = owner.create_trip().await;
    let revoked_path = get_live_path(&owner.share_trip(&revoked_trip, json!({})).await);
    let share_path = format!("{}/share", revoked_trip.path);
    owner.delete(&share_path).await.expect_ok();

    let (unknown, malformed, revoked, live) = tokio::join!(
        viewer.get("/live/unknown"),
        viewer.get("/live/%00"),
        viewer.get(&revoked_path),
        shared.load_live()
    );

    unknown.expect_error(404, "not_found");
    malformed.expect_error(404, "not_found");
    revoked.expect_error(410, "share_ended");
    assert_eq!(live["todayTotals"]["distanceM"], 30.0);
}

#[tokio::test]
async fn each_caller_gets_their_own_pals() {
    let app = TestApp::start().await;
    let (south, _) = create_visible_pal(&app, "south@example.com", 43.0, -2.0).await;
    let (middle, _) = create_visible_pal(&app, "middle@example.com", 43.009, -2.0).await;
    let (north, _) = create_visible_pal(&app, "north@example.com", 43.09, -2.0).await;
    middle.delete("/auth/session").await.expect_ok();

    let (signed_out, south_list, north_list) = tokio::join!(
        middle.get("/presence"),
        south.get("/presence"),
        north.get("/presence")
    );

    signed_out.expect_error(401, "unauthorized");
    assert_eq!(south_list.expect_ok()["pals"][0]["distanceM"], 1000.0);
    assert_eq!(north_list.expect_ok()["pals"][0]["distanceM"], 9000.0);
}
