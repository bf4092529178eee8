use serde_json::json;

use super::nearby::{DEGREES_PER_KM, create_pal_at_km, get_nearby_alert};
use super::{LAT, LON};
use crate::guardians::support::{Journey, assert_contains};
use crate::inbox::list_payloads;
use crate::support::Client;

/// Raises an alert of `kind` that a pal 2 km away is sent.
async fn raise_alert(kind: &str) -> (Journey, Client) {
    let journey = Journey::start(json!({ "alertPals": true })).await;
    let pal = create_pal_at_km(&journey, 2.0).await;
    journey
        .send_sos(json!({ "kind": kind, "alertPals": true }))
        .await;
    (journey, pal)
}

/// Uploads the open alert with a fix `distance_km` north of its first, and returns the latitude.
async fn move_traveller(journey: &Journey, distance_km: f64) -> f64 {
    let lat = ((LAT + distance_km * DEGREES_PER_KM) * 1e5).round() / 1e5;
    let time_ms = journey.app.state.clock.now().timestamp_millis();
    let fix = json!({ "lat": lat, "lon": LON, "timeMs": time_ms });
    // This kind leaves the stored kind unchanged.
    journey
        .send_sos(json!({ "kind": "inactivity", "fix": fix }))
        .await;
    lat
}

#[tokio::test]
async fn a_pal_follows_an_sos_for_three_hours_and_then_keeps_the_last_position() {
    let (journey, pal) = raise_alert("sos").await;
    journey.advance_minutes(179).await;
    let followed_lat = move_traveller(&journey, 3.0).await;
    assert_eq!(get_nearby_alert(&pal).await["hasMovedAway"], false);

    journey.advance_minutes(2).await;
    move_traveller(&journey, 4.0).await;

    let alert = get_nearby_alert(&pal).await;
    assert_eq!(alert["position"]["lat"], followed_lat);
    assert_eq!(alert["hasMovedAway"], true);
}

#[tokio::test]
async fn after_half_an_hour_an_automatic_alert_reveals_no_distant_position() {
    let (journey, pal) = raise_alert("inactivity").await;
    journey.advance_minutes(31).await;

    move_traveller(&journey, 0.6).await;

    let alert = get_nearby_alert(&pal).await;
    assert_eq!(alert["position"]["lat"], LAT);
    assert_eq!(alert["distanceM"], 2000.0);
}

#[tokio::test]
async fn the_position_of_a_traveller_who_stays_in_the_area_keeps_updating() {
    let (journey, pal) = raise_alert("inactivity").await;
    journey.advance_minutes(47 * 60).await;

    let lat = move_traveller(&journey, 0.4).await;

    assert_eq!(get_nearby_alert(&pal).await["position"]["lat"], lat);
}

#[tokio::test]
async fn no_new_pal_is_told_once_the_traveller_has_moved_away() {
    let (journey, _) = raise_alert("inactivity").await;
    journey.advance_minutes(31).await;
    move_traveller(&journey, 5.0).await;

    let late_pal = create_pal_at_km(&journey, 5.0).await;
    journey.advance_minutes(1).await;

    assert!(list_payloads(&late_pal).await.is_empty());
}

#[tokio::test]
async fn after_48_hours_a_pal_sees_no_position() {
    let (journey, pal) = raise_alert("sos").await;

    journey.advance_minutes(48 * 60).await;

    assert!(get_nearby_alert(&pal).await["position"].is_null());
    let list = pal.get("/nearby-alerts").await.expect_ok();
    assert_eq!(list["alerts"], json!([]));
}

#[tokio::test]
async fn the_guardian_still_follows_a_traveller_who_has_moved_away() {
    let (journey, _) = raise_alert("inactivity").await;
    journey.advance_minutes(31).await;

    let lat = move_traveller(&journey, 5.0).await;

    assert_contains(&journey.get_page().await, &[&format!("{lat:.5}° N")]);
}

#[tokio::test]
async fn resolving_an_alert_erases_its_anchor() {
    let (journey, _) = raise_alert("sos").await;

    journey.send_sos(json!({ "state": "resolved" })).await;

    let query =
        sqlx::query_scalar::<_, i32>("SELECT num_nonnulls(anchor_lat, anchor_lon) FROM alerts");
    assert_eq!(query.fetch_one(&journey.app.state.pool).await.unwrap(), 0);
}
