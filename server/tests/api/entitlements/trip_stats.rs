use chrono::TimeDelta;
use serde_json::{Value, json};

use super::purchase_pro;
use crate::routes::pluck_field;
use crate::support::TestApp;
use crate::support::fixtures::{build_day, build_points, override_fields};

/// Returns the statistics of a trip whose days have these numbers of 10 m points.
async fn get_stats(point_counts: &[i32]) -> Value {
    let (_app, client) = TestApp::start_signed_in().await;
    purchase_pro(&client, 30).await;
    let trip = client.create_trip().await;
    for (date, &point_count) in (1..).zip(point_counts) {
        let start = json!({ "startedAt": format!("2026-05-0{date}T06:00:00Z") });
        let day = client
            .create_entity("days", override_fields(build_day(&trip), &start))
            .await;
        client
            .upload_points(&day, &build_points(1..=point_count))
            .await;
    }
    client
        .get(&format!("{}/stats", trip.path))
        .await
        .expect_ok()
}

#[tokio::test]
async fn stats_need_current_pro() {
    let (app, client) = TestApp::start_signed_in().await;
    let path = format!("{}/stats", client.create_trip().await.path);
    client.get(&path).await.expect_error(402, "pro_required");

    purchase_pro(&client, 30).await;
    client.get(&path).await.expect_ok();

    app.fakes.clock.advance(TimeDelta::days(30));
    client.get(&path).await.expect_error(402, "pro_required");
}

#[tokio::test]
async fn days_have_their_own_and_cumulative_figures() {
    let days = &get_stats(&[100, 0, 300]).await["days"];

    assert_eq!(pluck_field(days, "distanceM"), json!([1000.0, 0.0, 3000.0]));
    assert_eq!(pluck_field(days, "climbM"), json!([100.0, 0.0, 300.0]));
    assert_eq!(
        pluck_field(days, "cumulativeDistanceM"),
        json!([1000.0, 1000.0, 4000.0])
    );
}

#[tokio::test]
async fn averages_leave_out_days_with_no_distance() {
    let expected = json!({ "distanceM": 2000.0, "climbM": 200.0, "movingTimeS": 1000.0, "movingSpeedMps": 2.0 });

    assert_eq!(get_stats(&[100, 0, 300]).await["averages"], expected);
}

#[tokio::test]
async fn a_record_names_the_earliest_day_that_reached_it() {
    let records = &get_stats(&[100, 300, 300]).await["records"];

    for (name, value) in [
        ("distanceM", 3000.0),
        ("climbM", 300.0),
        ("movingTimeS", 1500.0),
        ("maxAltM", 400.0),
    ] {
        assert_eq!(records[name]["dayIndex"], 2, "{name}");
        assert_eq!(records[name]["value"], value, "{name}");
    }
}

#[tokio::test]
async fn the_profile_runs_through_all_days_to_the_total_distance() {
    let profile = &get_stats(&[100, 200]).await["profile"];

    let distances_m: Vec<f64> = serde_json::from_value(profile["distancesM"].clone()).unwrap();
    assert!(distances_m.is_sorted());
    let last_index = distances_m.len() - 1;
    let get_sample = |index: usize| {
        json!([
            distances_m[index],
            profile["altitudesM"][index],
            profile["dayIndices"][index]
        ])
    };
    assert_eq!(get_sample(0), json!([0.0, 101, 1]));
    assert_eq!(get_sample(last_index), json!([3000.0, 300, 2]));
}

#[tokio::test]
async fn an_empty_trip_has_no_records_or_averages() {
    let stats = get_stats(&[0]).await;

    assert_eq!(stats["averages"], Value::Null);
    assert!(
        stats["records"]
            .as_object()
            .unwrap()
            .values()
            .all(Value::is_null)
    );
}
