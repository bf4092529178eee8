//! Nights in the middle of a trip, any of which may be spent at home.

use serde_json::json;

use super::journey::{Journey, OffsetM, list_attribute_values};
use crate::support::TestApp;
use crate::support::fixtures::{build_batch, build_point, override_fields};

const WEST: OffsetM = (-5000.0, 0.0);
const STOP: OffsetM = (0.0, 0.0);
const EAST: OffsetM = (5000.0, 0.0);
/// Beside the track, and within 2 km of it.
const HOUSE: OffsetM = (0.0, 1600.0);

async fn record_first_day(app: &TestApp) -> Journey<'_> {
    let mut journey = Journey::start(app).await;
    let fields = json!({ "endPlace": "Hometown" });
    journey.record_day_with(&[WEST, STOP], fields).await;
    journey
}

async fn record_last_day(journey: &mut Journey<'_>, waypoints: &[OffsetM]) {
    journey.record_day(waypoints).await;
    journey.finish_trip().await;
}

#[tokio::test]
async fn a_passive_line_stops_short_of_a_night_beside_the_track() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    // The phone reports a position every 500 m, so the last one is not at the door.
    (journey.record_evening(&[(0.0, 250.0), (0.0, 750.0), (0.0, 1250.0)])).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(HOUSE).await > 1000.0);
}

#[tokio::test]
async fn a_night_is_hidden_when_the_phone_reports_positions_throughout() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    let offsets = [[HOUSE; 14].as_slice(), &[STOP]].concat();
    journey.record_passive_points(&offsets, 3600).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(HOUSE).await > 1000.0);
}

#[tokio::test]
async fn a_photo_beside_the_track_has_a_position_only_if_taken_during_a_day() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    journey.add_photo((-2000.0, 1000.0), 3600).await;
    journey.add_photo(HOUSE, 12 * 3600).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    let positions = list_attribute_values(&journey.load_html().await, "data-position");

    let has_positions: Vec<_> = positions.iter().map(|text| !text.is_empty()).collect();
    assert_eq!(has_positions, [true, false]);
}

#[tokio::test]
async fn a_photo_from_a_day_that_was_paused_overnight_has_no_position_beside_the_track() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let (day, point_count) = journey.start_day(&[WEST, EAST]).await;
    journey.add_photo(HOUSE, 12 * 3600).await;
    journey.skip_day();
    journey.end_day(&day, point_count, json!({})).await;
    journey.finish_trip().await;

    assert!(journey.measure_clearance_m(HOUSE).await > 1500.0);
}

#[tokio::test]
async fn two_nights_at_a_site_hide_it_and_its_name() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    journey.skip_day();
    record_last_day(&mut journey, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
    assert!(!journey.load_html().await.contains("Hometown"));
}

#[tokio::test]
async fn a_day_that_starts_elsewhere_after_two_nights_has_its_start_hidden() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    journey.skip_day();
    record_last_day(&mut journey, &[HOUSE, EAST]).await;

    assert!(journey.measure_clearance_m(HOUSE).await > 200.0);
}

#[tokio::test]
async fn a_base_camp_stays_hidden_after_the_traveller_moves_on() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    journey.record_day(&[STOP, (0.0, 4000.0), STOP]).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
}

#[tokio::test]
async fn a_single_night_is_hidden_once_another_trip_spends_one_there() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;
    assert!(journey.measure_clearance_m(STOP).await < 5.0);

    record_last_day(&mut record_first_day(&app).await, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
}

#[tokio::test]
async fn a_night_at_a_days_start_counts_on_other_trips() {
    let app = TestApp::start().await;
    record_last_day(&mut record_first_day(&app).await, &[HOUSE, EAST]).await;

    let mut journey = record_first_day(&app).await;
    record_last_day(&mut journey, &[HOUSE, EAST]).await;

    assert!(journey.measure_clearance_m(HOUSE).await > 200.0);
}

/// The phone sends the trip's newest fix with every batch, also with an earlier day's backlog.
#[tokio::test]
async fn a_night_counts_on_other_trips_when_its_day_was_uploaded_late() {
    let app = TestApp::start().await;
    let mut late_journey = Journey::start(&app).await;
    let day = late_journey.record_day(&[WEST, STOP]).await;
    let mut batch = build_batch(&[]);
    let (lon, lat) = late_journey.get_point(EAST).x_y();
    batch["latestFix"] = override_fields(build_point(5000), &json!({ "lat": lat, "lon": lon }));
    let path = format!("{}/points", day.path);
    late_journey.owner.post(&path, batch).await.expect_ok();
    record_last_day(&mut late_journey, &[HOUSE, EAST]).await;

    let mut journey = record_first_day(&app).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
}

#[tokio::test]
async fn reopening_a_trip_keeps_its_nights_counted_on_other_trips() {
    let app = TestApp::start().await;
    let mut reopened_journey = record_first_day(&app).await;
    record_last_day(&mut reopened_journey, &[STOP, EAST]).await;
    let mut journey = record_first_day(&app).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;

    reopened_journey.reopen_trip().await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
}

#[tokio::test]
async fn a_night_since_a_trip_was_reopened_leaves_no_gap_in_another_page() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    record_last_day(&mut journey, &[STOP, EAST]).await;
    let mut reopened_journey = Journey::start(&app).await;
    record_last_day(&mut reopened_journey, &[WEST, HOUSE]).await;
    reopened_journey.reopen_trip().await;

    reopened_journey.record_day(&[HOUSE, STOP]).await;
    reopened_journey.record_day(&[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await < 5.0);
}

#[tokio::test]
async fn the_former_end_of_a_reopened_trip_stays_hidden() {
    let app = TestApp::start().await;
    let mut journey = record_first_day(&app).await;
    journey.finish_trip().await;

    journey.reopen_trip().await;
    journey.record_day(&[STOP, EAST]).await;

    assert!(journey.measure_clearance_m(STOP).await > 200.0);
}

#[tokio::test]
async fn reopening_a_trip_keeps_its_ends_hidden_on_other_trips() {
    let app = TestApp::start().await;
    let reopened_journey = record_first_day(&app).await;
    reopened_journey.finish_trip().await;
    let mut journey = Journey::start(&app).await;
    record_last_day(&mut journey, &[(-9000.0, 0.0), EAST]).await;

    reopened_journey.reopen_trip().await;

    for site in [WEST, STOP] {
        assert!(journey.measure_clearance_m(site).await > 200.0);
    }
}
