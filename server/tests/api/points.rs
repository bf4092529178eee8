use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::fixtures::{
    Entity, START_TIME_MS, build_batch, build_point, build_points, build_totals, override_fields,
};
use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(owner: &Client) -> Vec<AccessRule> {
    let (_, day) = owner.create_trip_with_day().await;
    let create_rule = |operation| {
        AccessRule::new(Access::Owner, operation).with_path(&format!("{}/points", day.path))
    };
    vec![
        create_rule("GET /days/{id}/points"),
        create_rule("POST /days/{id}/points").with_json(&build_batch(&build_points(1..=3))),
    ]
}

async fn start_with_day() -> (TestApp, Client, Entity) {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    (app, owner, day)
}

async fn send_batch(client: &Client, day: &Entity, batch: Value) -> Value {
    client
        .post(&format!("{}/points", day.path), batch)
        .await
        .expect_ok()
}

async fn list_sequences(client: &Client, day: &Entity) -> Vec<i64> {
    let mut sequences = Vec::new();
    let mut after_sequence = Some(0);
    while let Some(cursor) = after_sequence {
        let page = client
            .get(&format!("{}/points?afterSequence={cursor}", day.path))
            .await
            .expect_ok();
        let points = page["points"].as_array().unwrap();
        sequences.extend(
            points
                .iter()
                .map(|point| point["sequence"].as_i64().unwrap()),
        );
        after_sequence = page["nextAfterSequence"].as_i64();
    }
    sequences
}

async fn get_fix_time_and_battery(app: &TestApp) -> (i64, f64) {
    sqlx::query_as("SELECT fix_time_ms, battery_percent FROM days")
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn a_batch_is_acknowledged_with_its_own_highest_sequence() {
    let (_app, owner, day) = start_with_day().await;
    owner.upload_points(&day, &build_points(4..=6)).await;

    let acknowledgement = send_batch(&owner, &day, build_batch(&build_points(1..=3))).await;

    let expected = json!({ "dayId": day.id, "acknowledgedSequence": 3, "rejectedPoints": [], "hasUnreadMessages": false });
    assert_eq!(acknowledgement, expected);
}

#[tokio::test]
async fn a_point_is_returned_as_sent_with_its_time_rounded() {
    let (_app, owner, day) = start_with_day().await;
    let point = override_fields(build_point(1), &json!({ "altM": null, "timeMs": 1000.6 }));
    owner
        .upload_points(&day, std::slice::from_ref(&point))
        .await;

    let page = owner.get(&format!("{}/points", day.path)).await.expect_ok();

    assert_eq!(
        page["points"],
        json!([override_fields(point, &json!({ "timeMs": 1001.0 }))])
    );
}

#[tokio::test]
async fn repeated_reordered_and_overlapping_batches_give_identical_rows_and_totals() {
    let (_app, owner, day) = start_with_day().await;

    for sequences in [7..=9, 1..=3, 7..=9, 3..=10, 1..=3] {
        owner.upload_points(&day, &build_points(sequences)).await;
    }
    owner
        .upload_points(&day, &[12, 11, 12, 12].map(build_point))
        .await;

    assert_eq!(
        list_sequences(&owner, &day).await,
        (1..=12).collect::<Vec<_>>()
    );
    let day = owner.get(&day.path).await.expect_ok();
    assert_eq!(day["totals"], build_totals(12));
    assert_eq!(day["storedPointCount"], 12);
}

#[tokio::test]
async fn concurrent_batches_store_and_count_each_point_once() {
    let (app, owner, day) = start_with_day().await;
    let mut uploads = tokio::task::JoinSet::new();

    for index in 0..12 {
        let (owner, path) = (owner.clone(), format!("{}/points", day.path));
        let batch = build_batch(&build_points(index / 2 * 100 + 1..=index / 2 * 100 + 500));
        uploads.spawn(async move { owner.post(&path, batch).await.expect_ok() });
    }
    uploads.join_all().await;

    assert_eq!(app.count_rows("track_points").await, 1000);
    let day = owner.get(&day.path).await.expect_ok();
    assert_eq!(day["storedPointCount"], 1000);
    assert_eq!(day["totals"], build_totals(1000));
}

#[tokio::test]
async fn an_upload_that_waits_for_a_deletion_leaves_no_points() {
    let (app, owner, day) = start_with_day().await;
    let mut deletion = app.state.pool.begin().await.unwrap();
    sqlx::query("DELETE FROM days")
        .execute(&mut *deletion)
        .await
        .unwrap();
    let path = format!("{}/points", day.path);
    let upload =
        tokio::spawn(async move { owner.post(&path, build_batch(&build_points(1..=3))).await });
    app.wait_until_lock_is_awaited().await;

    deletion.commit().await.unwrap();

    upload.await.unwrap().expect_error(404, "not_found");
    assert_eq!(app.count_rows("track_points").await, 0);
}

#[tokio::test]
async fn a_backlog_of_50_000_points_is_stored_in_order() {
    let (_app, owner, day) = start_with_day().await;

    owner.upload_points(&day, &build_points(1..=50_000)).await;

    assert_eq!(
        list_sequences(&owner, &day).await,
        (1..=50_000).collect::<Vec<_>>()
    );
}

#[tokio::test]
async fn an_out_of_range_point_does_not_cost_its_batch() {
    let (_app, owner) = TestApp::start_signed_in().await;

    for (field, value) in [
        ("lat", 91),
        ("lon", -181),
        ("altM", 99_999),
        ("timeMs", -1),
        ("accuracyM", -1),
        ("segmentIndex", -1),
    ] {
        let (_, day) = owner.create_trip_with_day().await;
        let mut points = build_points(1..=3);
        points[2][field] = json!(value);

        let acknowledgement = send_batch(&owner, &day, build_batch(&points)).await;

        assert_eq!(acknowledgement["acknowledgedSequence"], 3);
        assert_eq!(
            acknowledgement["rejectedPoints"],
            json!([{ "sequence": 3, "field": field }])
        );
        assert_eq!(list_sequences(&owner, &day).await, [1, 2]);
    }
}

#[tokio::test]
async fn a_rejected_point_counts_once_towards_a_full_upload() {
    let (_app, owner, day) = start_with_day().await;
    let invalid_point = override_fields(build_point(1), &json!({ "lat": 91 }));
    for _ in 0..2 {
        owner
            .upload_points(&day, std::slice::from_ref(&invalid_point))
            .await;
    }
    assert_eq!(owner.end_day(&day, 2).await["isFullyUploaded"], false);

    owner.upload_points(&day, &[build_point(2)]).await;

    assert_eq!(
        owner.get(&day.path).await.expect_ok()["isFullyUploaded"],
        true
    );
}

#[tokio::test]
async fn an_unknown_battery_level_or_wild_maximum_altitude_does_not_cost_the_batch() {
    let (_app, owner, day) = start_with_day().await;
    let mut batch = build_batch(&build_points(1..=3));
    batch["batteryPercent"] = json!(-100);
    batch["totals"]["maxAltM"] = json!(99_999);

    send_batch(&owner, &day, batch).await;

    let day = owner.get(&day.path).await.expect_ok();
    assert_eq!(day["storedPointCount"], 3);
    assert_eq!(day["totals"]["maxAltM"], Value::Null);
}

#[tokio::test]
async fn a_delayed_batch_does_not_move_the_latest_fix_or_battery_back() {
    let (app, owner, day) = start_with_day().await;
    let fields = json!({ "latestFix": build_point(100), "batteryPercent": 15 });
    send_batch(
        &owner,
        &day,
        override_fields(build_batch(&build_points(1..=3)), &fields),
    )
    .await;

    owner.upload_points(&day, &build_points(4..=6)).await;

    assert_eq!(
        get_fix_time_and_battery(&app).await,
        (START_TIME_MS + 500_000, 15.0)
    );
}

#[tokio::test]
async fn a_fix_from_a_clock_far_ahead_does_not_freeze_the_position() {
    let (app, owner, day) = start_with_day().await;
    let future_time_ms = START_TIME_MS + TimeDelta::days(365).num_milliseconds();
    owner
        .upload_points(
            &day,
            &[override_fields(
                build_point(1),
                &json!({ "timeMs": future_time_ms }),
            )],
        )
        .await;

    owner.upload_points(&day, &[build_point(2)]).await;

    assert_eq!(
        get_fix_time_and_battery(&app).await.0,
        START_TIME_MS + 10_000
    );
}

#[tokio::test]
async fn an_empty_batch_counts_as_contact() {
    let (app, owner, day) = start_with_day().await;
    app.fakes.clock.advance(TimeDelta::hours(3));

    assert_eq!(
        send_batch(&owner, &day, build_batch(&[])).await["acknowledgedSequence"],
        0
    );

    let last_contact_at: DateTime<Utc> = sqlx::query_scalar("SELECT last_contact_at FROM days")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(last_contact_at, app.state.clock.now());
}

#[tokio::test]
async fn the_acknowledgement_reports_unread_messages() {
    let (app, owner, day) = start_with_day().await;

    sqlx::query("UPDATE users SET has_unread_messages = true")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(
        send_batch(&owner, &day, build_batch(&[])).await["hasUnreadMessages"],
        true
    );
}
