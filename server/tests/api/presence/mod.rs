use chrono::TimeDelta;
use daymark_dev::run_due_work;
use serde_json::json;

use crate::support::fixtures::{Entity, build_batch};
use crate::support::{Client, TestApp};

/// Uploads a fix taken at the clock's time.
pub async fn upload_fix(app: &TestApp, client: &Client, day: &Entity, lat: f64, lon: f64) {
    let mut batch = build_batch(&[]);
    let time_ms = app.state.clock.now().timestamp_millis();
    batch["latestFix"] =
        json!({ "lat": lat, "lon": lon, "altM": 2828, "accuracyM": 8, "timeMs": time_ms });
    let path = format!("{}/points", day.path);
    client.post(&path, batch).await.expect_ok();
}

/// Signs in an account that is visible to pals and has an open day at the position.
pub async fn create_visible_pal(
    app: &TestApp,
    email: &str,
    lat: f64,
    lon: f64,
) -> (Client, Entity) {
    let pal = app.sign_in(email).await;
    set_visibility(&pal, 1, true).await;
    let (_, day) = pal.create_trip_with_day().await;
    upload_fix(app, &pal, &day, lat, lon).await;
    (pal, day)
}

async fn set_visibility(client: &Client, offset_s: i64, is_visible: bool) {
    let fields = json!({ "isVisibleToPals": is_visible });
    client.change_fields("/me", offset_s, fields).await;
}

/// Returns each current presence's exact latitude, and its cell.
async fn list_presences(app: &TestApp) -> Vec<(f64, String)> {
    sqlx::query_as("SELECT lat, ST_AsText(cell) FROM current_presences($1)")
        .bind(app.state.clock.now())
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn a_traveller_is_present_only_after_consenting() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    upload_fix(&app, &owner, &day, 43.0, -2.0).await;
    assert!(owner.get("/me").await.expect_ok()["isVisibleToPals"].is_null());
    assert_eq!(app.count_rows("presences").await, 0);

    set_visibility(&owner, 1, true).await;

    assert_eq!(list_presences(&app).await.len(), 1);
}

#[tokio::test]
async fn a_delayed_consent_does_not_undo_its_withdrawal() {
    let app = TestApp::start().await;
    let (pal, _) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;

    set_visibility(&pal, 20, false).await;
    set_visibility(&pal, 10, true).await;

    assert_eq!(list_presences(&app).await, []);
}

#[tokio::test]
async fn presence_ends_with_the_day() {
    let app = TestApp::start().await;
    let (pal, day) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;

    pal.end_day(&day, 0).await;
    upload_fix(&app, &pal, &day, 43.1, -2.0).await;

    assert_eq!(list_presences(&app).await, []);
}

#[tokio::test]
async fn presence_expires_after_two_hours_and_returns_with_the_next_fix() {
    let app = TestApp::start().await;
    let (pal, day) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;
    app.fakes.clock.advance(TimeDelta::minutes(119));
    run_due_work(&app.state).await.unwrap();
    assert_eq!(list_presences(&app).await.len(), 1);

    app.fakes.clock.advance(TimeDelta::minutes(1));
    assert_eq!(list_presences(&app).await, []);
    run_due_work(&app.state).await.unwrap();
    assert_eq!(app.count_rows("presences").await, 0);

    upload_fix(&app, &pal, &day, 43.0, -2.0).await;
    assert_eq!(list_presences(&app).await.len(), 1);
}

#[tokio::test]
async fn an_upload_moves_the_presence_only_when_the_cell_changes() {
    let app = TestApp::start().await;
    let (pal, day) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;
    let (_, cell) = list_presences(&app).await.remove(0);

    upload_fix(&app, &pal, &day, 43.0001, -2.0).await;
    assert_eq!(list_presences(&app).await, [(43.0001, cell.clone())]);

    upload_fix(&app, &pal, &day, 43.01, -2.0).await;
    assert_ne!(list_presences(&app).await[0].1, cell);
}

/// Holds a transaction that has run `statement` until `request` waits for one of its locks.
async fn interleave_request(app: &TestApp, statement: &'static str, request: impl Future) {
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query(statement)
        .execute(&mut *transaction)
        .await
        .unwrap();
    tokio::join!(request, async {
        app.wait_until_lock_is_awaited().await;
        transaction.commit().await.unwrap();
    });
}

#[tokio::test]
async fn an_upload_renews_a_presence_that_was_locked() {
    let app = TestApp::start().await;
    let (pal, day) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;
    app.fakes.clock.advance(TimeDelta::minutes(119));

    let upload = upload_fix(&app, &pal, &day, 43.0, -2.0);
    interleave_request(&app, "SELECT FROM presences FOR UPDATE", upload).await;

    app.fakes.clock.advance(TimeDelta::minutes(119));
    assert_eq!(pal.get("/presence").await.expect_ok()["state"], "present");
}

#[tokio::test]
async fn consenting_while_the_day_ends_leaves_no_presence() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    upload_fix(&app, &owner, &day, 43.0, -2.0).await;

    let end_day = "UPDATE days SET state = 'ended', ended_at = started_at";
    interleave_request(&app, end_day, set_visibility(&owner, 1, true)).await;

    assert_eq!(app.count_rows("presences").await, 0);
}

#[tokio::test]
async fn an_upload_within_the_cell_renews_the_presence() {
    let app = TestApp::start().await;
    let (pal, day) = create_visible_pal(&app, "pal@example.com", 43.0, -2.0).await;
    app.fakes.clock.advance(TimeDelta::minutes(119));

    upload_fix(&app, &pal, &day, 43.0, -2.0).await;

    app.fakes.clock.advance(TimeDelta::minutes(119));
    assert_eq!(pal.get("/presence").await.expect_ok()["state"], "present");
}

#[tokio::test]
async fn every_position_is_within_half_a_diagonal_of_its_cell() {
    let app = TestApp::start().await;

    let max_distance_m: f64 = sqlx::query_scalar(
        "SELECT max(ST_Distance(snap_to_grid(lat, lon), ST_Point(lon, lat, 4326)::geography))
         FROM generate_series(-90, 90, 1.2) lat, generate_series(-180, 180, 7.2) lon",
    )
    .fetch_one(&app.state.pool)
    .await
    .unwrap();

    assert!((300.0..510.0).contains(&max_distance_m), "{max_distance_m}");
}
