//! Homes that are not at the published trip's own start or end.

use serde_json::json;

use super::journey::{Journey, OffsetM, list_attribute_values};
use crate::support::TestApp;

const HOME: OffsetM = (0.0, 0.0);
const WEST: OffsetM = (-5000.0, 0.0);
const EAST: OffsetM = (5000.0, 0.0);
const NORTH: OffsetM = (0.0, 5000.0);

async fn record_finished_trip<'a>(app: &'a TestApp, waypoints: &[OffsetM]) -> Journey<'a> {
    let mut journey = Journey::start(app).await;
    journey.record_day(waypoints).await;
    journey.finish_trip().await;
    journey
}

#[tokio::test]
async fn a_trip_hides_the_home_where_another_started_or_ended() {
    for waypoints in [[HOME, NORTH], [NORTH, HOME]] {
        let app = TestApp::start().await;
        record_finished_trip(&app, &waypoints).await;
        let mut journey = Journey::start(&app).await;
        (journey.record_day_with(&[WEST, HOME], json!({ "endPlace": "Hometown" }))).await;
        journey.add_photo(HOME, 60).await;
        journey.record_day(&[HOME, EAST]).await;
        journey.finish_trip().await;

        assert!(journey.measure_clearance_m(HOME).await > 200.0);
        assert!(!journey.load_html().await.contains("Hometown"));
    }
}

#[tokio::test]
async fn the_owner_sees_only_the_other_zones_that_the_trip_enters() {
    let app = TestApp::start().await;
    record_finished_trip(&app, &[HOME, NORTH]).await;
    let journey = record_finished_trip(&app, &[WEST, EAST]).await;

    let settings = journey.load_settings().await;

    let zones = settings["hidden"]["zones"].as_array().unwrap();
    let kinds: Vec<_> = zones.iter().map(|zone| &zone["kind"]).collect();
    assert_eq!(kinds, ["start", "end", "otherTrip"]);
}

#[tokio::test]
async fn an_active_trip_or_another_account_leaves_no_gap_in_a_page() {
    let app = TestApp::start().await;
    let journey = record_finished_trip(&app, &[WEST, EAST]).await;
    Journey::start(&app).await.record_day(&[HOME, NORTH]).await;
    let mut stranger = Journey::start_for(&app, "stranger@example.com").await;
    stranger.record_day(&[HOME, NORTH]).await;
    stranger.finish_trip().await;

    assert!(journey.measure_clearance_m(HOME).await < 25.0);
}

#[tokio::test]
async fn a_photo_from_before_or_after_the_trip_has_a_position_only_on_the_track() {
    let app = TestApp::start().await;
    let journey = record_finished_trip(&app, &[WEST, EAST]).await;
    let house = (4000.0, 1000.0);
    journey.add_photo(house, -3600).await;
    journey.add_photo(house, 10 * 3600).await;
    journey.add_photo((1000.0, 0.0), 11 * 3600).await;

    let positions = list_attribute_values(&journey.load_html().await, "data-position");

    let has_positions: Vec<_> = positions.iter().map(|text| !text.is_empty()).collect();
    assert_eq!(has_positions, [false, false, true]);
}
