use serde_json::json;

use super::support::{Journey, build_guardian};
use crate::support::{Client, TestApp};

#[tokio::test]
async fn an_invalid_value_is_refused_with_its_field() {
    let journey = Journey::start_without_guardian().await;

    for (field, value) in [
        ("name", json!(" ")),
        ("contact", json!("tom@example")),
        ("contact", json!("07700 900123")),
        ("contact", json!("tom@example.com\r\nBcc: eve@example.com")),
        ("returnAt", json!("2026-05-01T05:59:00Z")),
        ("inactivityMin", json!(14)),
        ("inactivityMin", json!(181)),
        ("noContactH", json!(23)),
        ("noContactH", json!(169)),
        ("timeZone", json!("Mars/Olympus")),
    ] {
        let body = build_guardian(0, &json!({ field: value }));
        let response = journey.owner.put(&journey.get_guardian_path(), body).await;
        response.expect_invalid_field(field);
    }

    assert!(journey.get_guardian().await.is_null());
}

#[tokio::test]
async fn a_return_time_round_trips_from_another_zone() {
    let journey = Journey::start(json!({ "returnAt": "2026-05-01T18:00:00+05:45" })).await;

    let guardian = journey.get_guardian().await;

    assert_eq!(guardian["returnAt"], "2026-05-01T12:15:00Z");
}

#[tokio::test]
async fn the_newest_save_or_removal_wins_in_any_order() {
    let journey = Journey::start_without_guardian().await;

    journey.remove_guardian(20).await;
    assert!(journey.save_guardian(10, json!({})).await.is_null());

    journey.save_guardian(40, json!({ "name": "Newer" })).await;
    journey.save_guardian(30, json!({ "name": "Older" })).await;
    journey.remove_guardian(35).await;
    assert_eq!(journey.get_guardian().await["name"], "Newer");
}

#[tokio::test]
async fn other_fields_can_change_after_the_return_time() {
    let journey = Journey::start(json!({})).await;

    let guardian = journey
        .save_guardian(11 * 3600, json!({ "inactivityMin": 60 }))
        .await;

    assert_eq!(guardian["inactivityMin"], 60);
}

#[tokio::test]
async fn a_server_without_an_sms_sender_says_so_and_refuses_a_number() {
    let mut app = TestApp::start().await;
    app.state.sms_sender = None;
    app.anonymous = Client::new(daymark_server::app::build_router(app.state.clone()));
    let journey = Journey::start_in(app).await;

    let capabilities = journey.app.anonymous.get("/capabilities").await;
    let body = build_guardian(0, &json!({ "contact": "+447700900123" }));
    let response = journey.owner.put(&journey.get_guardian_path(), body).await;

    assert_eq!(capabilities.expect_ok()["canSendSms"], false);
    response.expect_error(422, "sms_unavailable");
}

#[tokio::test]
async fn the_guardian_of_a_deleted_trip_is_erased() {
    let journey = Journey::start(json!({})).await;
    journey.owner.delete(&journey.trip.path).await.expect_ok();

    journey.advance_minutes(25 * 60).await;

    assert_eq!(journey.app.count_rows("guardians").await, 0);
    assert!(journey.list_subjects().is_empty());
}

#[tokio::test]
async fn a_change_time_after_the_return_time_from_a_wrong_clock_is_accepted() {
    let journey = Journey::start_without_guardian().await;
    let guardian = journey.save_guardian(365 * 24 * 3600, json!({})).await;
    assert_eq!(guardian["name"], "Tom");
}

#[tokio::test]
async fn a_save_from_a_clock_a_year_ahead_does_not_block_later_saves() {
    let journey = Journey::start_without_guardian().await;
    journey.save_guardian(365 * 24 * 3600, json!({})).await;
    journey.advance_minutes(10).await;

    let guardian = journey.save_guardian(600, json!({ "name": "Later" })).await;

    assert_eq!(guardian["name"], "Later");
}
