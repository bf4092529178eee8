use chrono::{DateTime, TimeDelta};
use serde_json::{Value, json};

use crate::entitlements::purchase_pro;
use crate::routes::encode_line;
use crate::support::fixtures::{Entity, START_TIME_MS, build_day, build_point, override_fields};
use crate::support::{Access, AccessRule, Client, TestApp};

const HOUR_MS: i64 = 3_600_000;

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let trip = owner.create_trip().await;
    vec![
        AccessRule::new(Access::Owner, "POST /trips/{id}/passive-points")
            .with_path(&format!("{}/passive-points", trip.path))
            .with_json(&json!({ "points": build_hourly_points(&[1]) })),
    ]
}

pub async fn upload_passive_points(client: &Client, trip: &Entity, points: &[Value]) -> Value {
    let path = format!("{}/passive-points", trip.path);
    client
        .post(&path, json!({ "points": points }))
        .await
        .expect_ok()
}

/// A traveller on the equator moves one degree east per hour after `START_TIME`.
fn build_hourly_points(hours: &[i32]) -> Vec<Value> {
    let points = hours.iter().map(|&hour| {
        let time_ms = START_TIME_MS + i64::from(hour) * HOUR_MS;
        let fields = json!({ "lat": 0, "lon": hour, "timeMs": time_ms, "accuracyM": 500 });
        override_fields(build_point(hour), &fields)
    });
    points.collect()
}

fn encode_hourly_line(hours: &[i32]) -> String {
    encode_line(
        &hours
            .iter()
            .map(|&hour| (f64::from(hour), 0.0))
            .collect::<Vec<_>>(),
    )
}

/// Records an ended day with a track point at each of its two ends.
async fn record_day(client: &Client, trip: &Entity, start_hour: i32, end_hour: i32) {
    let started_at =
        DateTime::from_timestamp_millis(START_TIME_MS + i64::from(start_hour) * HOUR_MS);
    let body = override_fields(build_day(trip), &json!({ "startedAt": started_at }));
    let day = client.create_entity("days", body).await;
    client
        .upload_points(&day, &build_hourly_points(&[start_hour, end_hour]))
        .await;
    client
        .change_fields(
            &day.path,
            i64::from(end_hour) * 3600,
            json!({ "state": "ended" }),
        )
        .await;
}

/// The clock is two days after `START_TIME`, so that every point and change is in the past.
async fn start_with_trip() -> (TestApp, Client, Entity) {
    let (app, client) = TestApp::start_signed_in().await;
    app.fakes.clock.advance(TimeDelta::days(2));
    let trip = client.create_trip().await;
    (app, client, trip)
}

async fn get_passive_lines(client: &Client, trip: &Entity) -> Value {
    client.get(&trip.path).await.expect_ok()["passiveLines"].clone()
}

#[tokio::test]
async fn each_gap_with_points_is_one_line_that_connects_its_days() {
    let (_app, client, trip) = start_with_trip().await;
    for start_hour in [1, 11, 21] {
        record_day(&client, &trip, start_hour, start_hour + 3).await;
    }

    upload_passive_points(&client, &trip, &build_hourly_points(&[5, 6, 25])).await;

    let expected = json!([
        encode_hourly_line(&[4, 5, 6, 11]),
        encode_hourly_line(&[24, 25])
    ]);
    assert_eq!(get_passive_lines(&client, &trip).await, expected);
}

#[tokio::test]
async fn points_within_a_day_or_after_the_finish_are_not_drawn() {
    let (_app, client, trip) = start_with_trip().await;
    record_day(&client, &trip, 1, 4).await;
    client
        .change_fields(&trip.path, 6 * 3600, json!({ "state": "finished" }))
        .await;

    upload_passive_points(&client, &trip, &build_hourly_points(&[2, 5, 7])).await;

    assert_eq!(
        get_passive_lines(&client, &trip).await,
        json!([encode_hourly_line(&[4, 5])])
    );
}

#[tokio::test]
async fn repeated_and_reordered_batches_give_the_same_line() {
    let (_app, client, trip) = start_with_trip().await;

    for hours in [[3, 4], [2, 1], [3, 4], [2, 2]] {
        upload_passive_points(&client, &trip, &build_hourly_points(&hours)).await;
    }

    assert_eq!(
        get_passive_lines(&client, &trip).await,
        json!([encode_hourly_line(&[1, 2, 3, 4])])
    );
}

#[tokio::test]
async fn a_second_phone_can_reuse_a_sequence() {
    let (_app, client, trip) = start_with_trip().await;

    for mut point in build_hourly_points(&[1, 2]) {
        point["sequence"] = json!(1);
        upload_passive_points(&client, &trip, &[point]).await;
    }

    assert_eq!(
        get_passive_lines(&client, &trip).await,
        json!([encode_hourly_line(&[1, 2])])
    );
}

#[tokio::test]
async fn an_invalid_or_too_coarse_point_does_not_cost_its_batch() {
    let (app, client, trip) = start_with_trip().await;
    let mut points = build_hourly_points(&[1, 2, 3]);
    points[0]["lat"] = json!(91);
    points[2]["accuracyM"] = json!(501);

    let acknowledgement = upload_passive_points(&client, &trip, &points).await;

    let expected = json!({
        "tripId": trip.id,
        "acknowledgedSequence": 3,
        "rejectedPoints": [{ "sequence": 1, "field": "lat" }, { "sequence": 3, "field": "accuracyM" }],
    });
    assert_eq!(acknowledgement, expected);
    assert_eq!(app.count_rows("passive_points").await, 1);
}

#[tokio::test]
async fn passive_points_change_the_version_but_not_the_totals() {
    let (_app, client, trip) = start_with_trip().await;
    record_day(&client, &trip, 1, 4).await;
    let before = client.get(&trip.path).await.expect_ok();

    upload_passive_points(&client, &trip, &build_hourly_points(&[5, 6])).await;

    let after = client.get(&trip.path).await.expect_ok();
    assert_ne!(after["version"], before["version"]);
    assert_eq!(
        (&after["totals"], &after["days"]),
        (&before["totals"], &before["days"])
    );
    assert_eq!(
        client.get("/trips").await.expect_ok()["trips"][0]["version"],
        after["version"]
    );
}

#[tokio::test]
async fn points_uploaded_after_a_lapse_are_drawn_up_to_it_and_in_full_after_a_renewal() {
    let (_app, client, _free_trip) = start_with_trip().await;
    purchase_pro(&client, 1).await;
    let trip = client.create_trip().await;

    upload_passive_points(&client, &trip, &build_hourly_points(&[22, 23, 25])).await;

    assert_eq!(
        get_passive_lines(&client, &trip).await,
        json!([encode_hourly_line(&[22, 23])])
    );
    purchase_pro(&client, 30).await;
    assert_eq!(
        get_passive_lines(&client, &trip).await,
        json!([encode_hourly_line(&[22, 23, 25])])
    );
}

#[tokio::test]
async fn deleting_a_trip_removes_its_passive_points_and_refuses_late_ones() {
    let (app, client, trip) = start_with_trip().await;
    let points = build_hourly_points(&[1, 2]);
    upload_passive_points(&client, &trip, &points).await;

    client.delete(&trip.path).await.expect_ok();

    let path = format!("{}/passive-points", trip.path);
    client
        .post(&path, json!({ "points": points }))
        .await
        .expect_error(410, "deleted");
    assert_eq!(app.count_rows("passive_points").await, 0);
}
