use serde_json::{Value, json};

use super::{SharedTrip, get_live_path};
use crate::media::get_photo_path;
use crate::support::fixtures::{build_point, build_points, override_fields};

fn count_line_points(live: &Value) -> Vec<usize> {
    let lines = live["track"].as_array().unwrap().iter();
    lines
        .map(|line| {
            polyline::decode_polyline(line.as_str().unwrap(), 5)
                .unwrap()
                .0
                .len()
        })
        .collect()
}

/// Returns the shared trip and a first response, after `point_count` points on a winding line.
async fn start_viewing(point_count: i32) -> (SharedTrip, Value) {
    let shared = SharedTrip::start().await;
    let points = (1..=point_count).map(|sequence| {
        let lon = -2.0 + f64::from(sequence * sequence % 97) * 0.000_01;
        override_fields(build_point(sequence), &json!({ "lon": lon }))
    });
    shared
        .owner
        .upload_points(&shared.day, &points.collect::<Vec<_>>())
        .await;
    let live = shared.load_live().await;
    (shared, live)
}

#[tokio::test]
async fn a_poll_with_nothing_new_has_no_track_or_snapshot() {
    let (shared, first) = start_viewing(10).await;

    let live = shared.poll_after(&first).await;

    assert_eq!(
        (&live["track"], &live["snapshot"]),
        (&json!([]), &Value::Null)
    );
}

#[tokio::test]
async fn new_points_continue_the_line_and_a_new_segment_starts_another() {
    let (shared, first) = start_viewing(10).await;
    let mut points = build_points(11..=14);
    points[2..]
        .iter_mut()
        .for_each(|point| point["segmentIndex"] = json!(1));
    shared.owner.upload_points(&shared.day, &points).await;

    let live = shared.poll_after(&first).await;

    assert_eq!(count_line_points(&live), [3, 2]);
    assert_eq!(live["snapshot"], Value::Null);
}

#[tokio::test]
async fn another_viewers_first_load_causes_no_snapshot() {
    let (shared, first) = start_viewing(10).await;
    shared
        .owner
        .upload_points(&shared.day, &build_points(11..=12))
        .await;

    shared.load_live().await;

    assert_eq!(shared.poll_after(&first).await["snapshot"], Value::Null);
}

#[tokio::test]
async fn a_5000_point_day_loads_in_25_kb_and_polls_in_1_kb() {
    let (shared, first) = start_viewing(5000).await;
    shared
        .owner
        .upload_points(&shared.day, &build_points(5001..=5079))
        .await;

    let poll = shared.poll_after(&first).await;

    assert!(first.to_string().len() < 25_000);
    assert!(poll.to_string().len() < 1000);
}

#[tokio::test]
async fn a_long_backlog_or_a_filled_gap_gives_the_whole_track() {
    let (shared, mut live) = start_viewing(10).await;

    for (sequences, expected_count) in [(21..=220, 210), (11..=20, 220)] {
        shared
            .owner
            .upload_points(&shared.day, &build_points(sequences))
            .await;
        live = shared.poll_after(&live).await;
        assert!(live["snapshot"].is_object());
        assert_eq!(count_line_points(&live), [expected_count]);
    }
}

#[tokio::test]
async fn each_change_outside_the_track_reaches_a_polling_viewer() {
    let (shared, mut live) = start_viewing(10).await;
    let SharedTrip {
        owner, trip, day, ..
    } = &shared;
    let mut expect_snapshot = async |pointer: &str, expected: Value| {
        live = shared.poll_after(&live).await;
        assert_eq!(
            live["snapshot"].pointer(pointer),
            Some(&expected),
            "{pointer}"
        );
    };

    owner
        .change_fields("/me", 1, json!({ "displayName": "Walker" }))
        .await;
    expect_snapshot("/displayName", json!("Walker")).await;
    owner
        .change_fields(&trip.path, 1, json!({ "name": "Norte" }))
        .await;
    expect_snapshot("/tripName", json!("Norte")).await;
    owner
        .change_fields(&day.path, 1, json!({ "startPlace": "Irun" }))
        .await;
    expect_snapshot("/today/startPlace", json!("Irun")).await;
    owner.share_trip(trip, json!({ "anonymous": true })).await;
    expect_snapshot("/displayName", Value::Null).await;
    let photo = owner.create_photo(trip, &json!({})).await;
    expect_snapshot("/photos/0/lat", json!(43.0)).await;
    owner.delete(&get_photo_path(&photo)).await.expect_ok();
    expect_snapshot("/photos", json!([])).await;
    owner.end_day(day, 20).await;
    let next_day = shared.start_next_day().await;
    expect_snapshot("/today/dayNumber", json!(2)).await;
    owner.upload_points(day, &build_points(11..=20)).await;
    expect_snapshot("/earlierTotals/distanceM", json!(200.0)).await;
    owner.delete(&next_day.path).await.expect_ok();
    expect_snapshot("/today/dayNumber", json!(1)).await;
}

#[tokio::test]
async fn a_malformed_cursor_gives_a_snapshot() {
    let shared = SharedTrip::start().await;

    let live = shared
        .app
        .anonymous
        .get(&format!("{}?cursor=1.x", get_live_path(&shared.share)))
        .await;

    assert!(live.expect_ok()["snapshot"].is_object());
}
