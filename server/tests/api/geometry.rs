use daymark_server::geometry::lines::decode_lines;
use geo::LineString;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::fixtures::{build_point, build_points, override_fields};

fn parse_lines(encoded_lines: &Value) -> Vec<LineString> {
    decode_lines(&serde_json::from_value::<Vec<String>>(encoded_lines.clone()).unwrap()).unwrap()
}

/// A seeded random walk with steps of about 20 m.
fn build_winding_points(point_count: i32) -> Vec<Value> {
    let mut rng = StdRng::seed_from_u64(1);
    let (mut lat, mut lon, mut alt_m, mut heading) = (43.0, -2.0, 2000.0, 0.0_f64);
    let points = (1..=point_count).map(|sequence| {
        heading = heading * 0.95 + rng.random_range(-0.6..0.6);
        lat += heading.cos() * 0.0002;
        lon += heading.sin() * 0.0002;
        alt_m += rng.random_range(-5.0..5.0);
        override_fields(
            build_point(sequence),
            &json!({ "lat": lat, "lon": lon, "altM": alt_m }),
        )
    });
    points.collect()
}

async fn get_day_with_points(points: &[Value]) -> Value {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, points).await;
    owner.get(&day.path).await.expect_ok()
}

#[tokio::test]
async fn segments_are_separate_lines_and_their_gap_has_no_length() {
    let mut points = build_points(1..=10);
    points.extend(
        (2001..=2010)
            .map(|sequence| override_fields(build_point(sequence), &json!({ "segmentIndex": 1 }))),
    );

    let day = get_day_with_points(&points).await;

    assert_eq!(parse_lines(&day["lines"]).len(), 2);
    assert_eq!(
        day["profile"]["distancesM"]
            .as_array()
            .unwrap()
            .last()
            .unwrap(),
        200
    );
}

#[tokio::test]
async fn missing_altitudes_and_a_spike_stay_out_of_the_profile() {
    let mut points = build_points(1..=6);
    points[0]["altM"] = Value::Null;
    points[3]["altM"] = json!(2104);

    let day = get_day_with_points(&points).await;

    assert_eq!(
        day["profile"]["altitudesM"],
        json!([102, 103, 105, 106, 106])
    );
}

#[tokio::test]
async fn a_straight_line_across_the_antimeridian_simplifies_to_its_ends() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    let points = (0..=200).map(|index| {
        let lon = 179.99 + f64::from(index) * 0.0001;
        let position = json!({ "lat": f64::from(index) * 0.00001, "lon": if lon > 180.0 { lon - 360.0 } else { lon } });
        override_fields(build_point(index + 1), &position)
    });
    owner.upload_points(&day, &points.collect::<Vec<_>>()).await;

    let list = owner.get("/trips").await.expect_ok();
    let day = owner.get(&day.path).await.expect_ok();

    let expected_line = LineString::from(vec![(179.99, 0.0), (-179.99, 0.002)]);
    assert_eq!(
        parse_lines(&list["trips"][0]["thumbnailLines"]),
        [expected_line]
    );
    let length_m = day["profile"]["distancesM"]
        .as_array()
        .unwrap()
        .last()
        .unwrap()
        .as_i64()
        .unwrap();
    assert!((2200..2250).contains(&length_m), "{length_m}");
}

#[tokio::test]
async fn late_points_refresh_the_line() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, &build_points(1..=3)).await;
    owner.end_day(&day, 3).await;

    owner.upload_points(&day, &build_points(4..=5)).await;

    let detail = owner.get(&trip.path).await.expect_ok();
    assert_eq!(parse_lines(&detail["days"][0]["lines"])[0].0.len(), 5);
}

#[tokio::test]
async fn a_completed_day_is_served_without_reading_its_points() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.end_day(&day, 3).await;
    owner.upload_points(&day, &build_points(1..=3)).await;

    sqlx::query("DELETE FROM track_points")
        .execute(&app.state.pool)
        .await
        .unwrap();

    let detail = owner.get(&trip.path).await.expect_ok();
    assert_eq!(parse_lines(&detail["days"][0]["lines"])[0].0.len(), 3);
}

#[tokio::test]
async fn a_trip_of_up_to_140_long_days_stays_under_300_kb() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, first_day) = owner.create_trip_with_day().await;
    owner
        .upload_points(&first_day, &build_winding_points(7200))
        .await;
    owner.end_day(&first_day, 7200).await;

    for day_count in 2..=140 {
        // Copying the geometry avoids uploading a million points.
        let day = owner.create_day(&trip).await;
        sqlx::query(
            "INSERT INTO day_geometries SELECT $1, resolution, lines, profile_distances_m, profile_altitudes_m
             FROM day_geometries WHERE day_id = $2",
        )
        .bind(day.id)
        .bind(first_day.id)
        .execute(&app.state.pool)
        .await
        .unwrap();
        if [10, 50, 140].contains(&day_count) {
            let byte_count = owner.get(&trip.path).await.body.len();
            assert!(
                (100_000..300_000).contains(&byte_count),
                "{day_count} days: {byte_count} bytes"
            );
        }
    }
}
