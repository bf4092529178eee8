//! A first load while the day's stored geometry lacks its newest points.

use serde_json::{Value, json};

use super::SharedTrip;
use crate::support::fixtures::{build_points, override_fields};

/// Returns a shared trip whose stored geometry covers `points`.
async fn start_with_geometry(points: &[Value]) -> SharedTrip {
    let shared = SharedTrip::start().await;
    shared.owner.upload_points(&shared.day, points).await;
    shared.load_live().await;
    shared
}

async fn get_geometry_point_count(shared: &SharedTrip) -> i32 {
    sqlx::query_scalar("SELECT geometry_point_count FROM days")
        .fetch_one(&shared.app.state.pool)
        .await
        .unwrap()
}

/// The owner's request recomputes the geometry from all points.
async fn assert_matches_recomputed_geometry(shared: &SharedTrip, live: &Value) {
    let day = shared.owner.get(&shared.day.path).await.expect_ok();
    assert_eq!(live["track"], day["lines"]);
    let profile = &live["snapshot"]["today"]["profile"];
    assert_eq!(profile["altitudesM"], day["profile"]["altitudesM"]);
    let get_length_m = |profile: &Value| {
        let distances_m = profile["distancesM"].as_array().unwrap();
        distances_m.last().unwrap().as_i64().unwrap()
    };
    assert!((get_length_m(profile) - get_length_m(&day["profile"])).abs() <= 1);
}

#[tokio::test]
async fn a_few_new_points_extend_the_line_and_profile_without_recomputing_them() {
    let shared = start_with_geometry(&build_points(1..=10)).await;
    let mut points = build_points(11..=16);
    for point in &mut points[3..] {
        *point = override_fields(point.take(), &json!({ "segmentIndex": 1 }));
    }
    shared.owner.upload_points(&shared.day, &points).await;

    let live = shared.load_live().await;

    assert_eq!(get_geometry_point_count(&shared).await, 10);
    assert_matches_recomputed_geometry(&shared, &live).await;
}

#[tokio::test]
async fn points_that_fill_a_gap_are_drawn_in_sequence() {
    let shared = start_with_geometry(&[build_points(1..=4), build_points(8..=10)].concat()).await;
    let points = [build_points(5..=7), build_points(11..=13)].concat();
    shared.owner.upload_points(&shared.day, &points).await;

    let live = shared.load_live().await;

    assert_matches_recomputed_geometry(&shared, &live).await;
}

#[tokio::test]
async fn over_500_new_points_are_simplified_and_stored() {
    let shared = start_with_geometry(&build_points(1..=10)).await;
    let points = build_points(11..=511);
    shared.owner.upload_points(&shared.day, &points).await;

    shared.load_live().await;

    assert_eq!(get_geometry_point_count(&shared).await, 511);
}
