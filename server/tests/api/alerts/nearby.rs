use serde_json::{Value, json};

use super::{ALERT_ID, LAT, LON};
use crate::guardians::support::Journey;
use crate::inbox::list_payloads;
use crate::presence::{create_visible_pal, upload_fix};
use crate::support::Client;

pub const DEGREES_PER_KM: f64 = 1.0 / 110.82;

pub async fn create_pal_at_km(journey: &Journey, distance_km: f64) -> Client {
    let email = format!("pal{distance_km}@example.com");
    let lat = LAT + distance_km * DEGREES_PER_KM;
    create_visible_pal(&journey.app, &email, lat, LON).await.0
}

pub async fn get_nearby_alert(pal: &Client) -> Value {
    let path = format!("/nearby-alerts/{ALERT_ID}");
    pal.get(&path).await.expect_ok()
}

#[tokio::test]
async fn only_visible_pals_within_10_km_are_told() {
    let journey = Journey::start_without_guardian().await;
    create_visible_pal(&journey.app, "owner@example.com", LAT, LON).await;
    let near_pal = create_pal_at_km(&journey, 9.9).await;
    let far_pal = create_pal_at_km(&journey, 11.0).await;
    let hidden_pal = create_pal_at_km(&journey, 1.0).await;
    let fields = json!({ "isVisibleToPals": false });
    hidden_pal.change_fields("/me", 2, fields).await;

    let alert = journey.send_sos(json!({ "alertPals": true })).await;

    assert_eq!(alert["pals"]["sentCount"], 1);
    let expected = json!({ "type": "nearbyAlert", "alertId": ALERT_ID });
    assert_eq!(list_payloads(&near_pal).await, [expected]);
    for client in [&far_pal, &hidden_pal, &journey.owner] {
        assert!(list_payloads(client).await.is_empty());
    }
}

#[tokio::test]
async fn a_pal_sees_the_position_and_distance_until_the_alert_is_resolved() {
    let journey = Journey::start_without_guardian().await;
    let pal = create_pal_at_km(&journey, 2.0).await;
    journey.send_sos(json!({ "alertPals": true })).await;
    let alert = pal.get("/nearby-alerts").await.expect_ok()["alerts"][0].clone();
    assert_eq!(alert["name"], "Maya");
    assert_eq!(alert["position"]["lat"], LAT);
    assert_eq!(alert["distanceM"], 2000.0);

    journey.send_sos(json!({ "state": "resolved" })).await;

    let alert = get_nearby_alert(&pal).await;
    assert!(alert["position"].is_null() && alert["distanceM"].is_null());
    assert_eq!(list_payloads(&pal).await[1]["type"], "nearbyAlertResolved");
}

#[tokio::test]
async fn an_anonymous_traveller_is_not_named_to_pals() {
    let journey = Journey::start_without_guardian().await;
    let pal = create_pal_at_km(&journey, 2.0).await;
    let fields = json!({ "anonymousDefault": true });
    journey.owner.change_fields("/me", 1, fields).await;

    journey.send_sos(json!({ "alertPals": true })).await;

    assert_eq!(get_nearby_alert(&pal).await["name"], "Traveller");
}

#[tokio::test]
async fn a_pal_who_comes_into_range_is_told_during_the_first_day_only() {
    let journey = Journey::start_without_guardian().await;
    let (pal, day) = create_visible_pal(&journey.app, "pal@example.com", LAT + 1.0, LON).await;
    let alert = journey.send_sos(json!({ "alertPals": true })).await;
    assert_eq!(alert["pals"]["foundCount"], 0);

    upload_fix(&journey.app, &pal, &day, LAT, LON).await;
    journey.advance_minutes(1).await;
    assert_eq!(list_payloads(&pal).await.len(), 1);

    journey.advance_minutes(24 * 60).await;
    let late_pal = create_pal_at_km(&journey, 1.0).await;
    journey.run_jobs().await;
    assert!(list_payloads(&late_pal).await.is_empty());
}

#[tokio::test]
async fn without_alert_pals_only_an_sos_outside_a_trip_goes_to_pals() {
    for (has_trip, expected_count) in [(true, 0), (false, 1)] {
        let journey = Journey::start_without_guardian().await;
        create_pal_at_km(&journey, 1.0).await;

        let trip_id = has_trip.then_some(journey.trip.id);
        let alert = journey.send_sos(json!({ "tripId": trip_id, "alertPals": null }));

        assert_eq!(alert.await["pals"]["sentCount"], expected_count);
    }
}
