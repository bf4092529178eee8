use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{ALERT_ID, LAT, LON, SOS_SUBJECT};
use crate::guardians::support::{Journey, assert_contains, build_guardian};
use crate::presence::{create_visible_pal, upload_fix};
use crate::support::fixtures::START_TIME_MS;

#[tokio::test]
async fn the_message_says_who_what_when_where_and_what_to_do() {
    let journey = Journey::start(json!({})).await;
    let response = journey.upload_alert(json!({})).await;
    assert_eq!(response["guardian"]["state"], "sending");

    journey.run_jobs().await;

    assert_eq!(journey.get_alert().await["guardian"]["state"], "sent");
    let email = journey.get_last_email();
    for body in [email.text, email.html] {
        assert_contains(
            &body,
            &[
                "Maya has sent an SOS",
                "Fri 1 May at 11:45 Maya’s time (UTC+05:45), on day 1 of Camino",
                "28.18835° N, 85.44549° E",
                "aken just now",
                "58% battery",
                "No answer? Call emergency services",
                "https://daymark.example/guardian/",
                "doesn’t replace a satellite beacon",
            ],
        );
    }
}

#[tokio::test]
async fn an_sos_retried_ten_times_is_one_alert_and_one_message_per_recipient() {
    let journey = Journey::start(json!({})).await;
    create_visible_pal(&journey.app, "pal@example.com", LAT, LON).await;

    for _ in 0..5 {
        let upload = || journey.upload_alert(json!({ "alertPals": true }));
        tokio::join!(upload(), upload());
        journey.run_jobs().await;
    }

    assert_eq!(journey.app.count_rows("alerts").await, 1);
    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    assert_eq!(journey.app.fakes.push_outbox.list_messages(None).len(), 1);
}

#[tokio::test]
async fn an_sos_without_a_fix_gives_the_last_known_position_and_its_age() {
    let journey = Journey::start(json!({ "returnAt": "2026-06-01T00:00:00Z" })).await;
    upload_fix(&journey.app, &journey.owner, &journey.day, -33.5, -70.25).await;
    journey.advance_minutes(5 * 24 * 60).await;

    journey.send_sos(json!({ "fix": null })).await;

    let expected = ["33.50000° S, 70.25000° W (±8 m), taken 5 days ago"];
    assert_contains(&journey.get_last_email().text, &expected);
}

#[tokio::test]
async fn an_old_fix_from_a_backlog_or_a_retry_does_not_move_the_position_back() {
    let journey = Journey::start(json!({})).await;
    upload_fix(&journey.app, &journey.owner, &journey.day, 10.0, 10.0).await;
    journey.advance_minutes(60).await;
    journey.send_sos(json!({})).await;

    let old_fix = json!({ "lat": 20, "lon": 20, "timeMs": START_TIME_MS + 1000 });
    journey.send_sos(json!({ "fix": old_fix })).await;
    journey.advance_minutes(15).await;

    assert_contains(&journey.get_last_email().text, &["28.18835° N"]);
}

#[tokio::test]
async fn a_repeat_has_the_newest_uploaded_position() {
    let journey = Journey::start(json!({})).await;
    journey.send_sos(json!({})).await;
    journey.advance_minutes(5).await;

    upload_fix(&journey.app, &journey.owner, &journey.day, 28.2, 85.5).await;
    journey.advance_minutes(10).await;

    let expected = ["28.20000° N, 85.50000° E (±8 m), taken 10 minutes ago"];
    assert_contains(&journey.get_last_email().text, &expected);
}

#[tokio::test]
async fn bad_optional_fields_do_not_stop_an_sos() {
    let journey = Journey::start(json!({})).await;
    let body = format!(
        r#"{{"id": "{ALERT_ID}", "kind": "sos", "state": "sent", "tripId": "x", "occurredAt": 5,
            "sentAt": "9999-01-01T00:00:00Z", "secondsRemaining": 1e999, "alertPals": "yes",
            "fix": {{"lat": 91, "lon": 0}}, "batteryPercent": -100, "timeZone": "\ud83d",
            "guardian": {{"name": 1}}, "guardianRemovedAtMs": -1}}"#
    );

    journey
        .owner
        .send("POST", "/alerts", body)
        .await
        .expect_ok();
    journey.run_jobs().await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    assert_contains(&journey.get_last_email().text, &["No position is known"]);
}

#[tokio::test]
async fn a_bad_altitude_or_accuracy_does_not_cost_the_position() {
    let journey = Journey::start(json!({})).await;

    let fix = json!({ "lat": LAT, "lon": LON, "altM": 1e6, "accuracyM": -1, "timeMs": null });
    journey.send_sos(json!({ "fix": fix })).await;

    let expected = ["28.18835° N, 85.44549° E, taken at an unknown time"];
    assert_contains(&journey.get_last_email().text, &expected);
}

#[tokio::test]
async fn an_expired_session_can_send_an_sos() {
    let journey = Journey::start(json!({ "returnAt": "2028-01-01T00:00:00Z" })).await;
    journey.app.fakes.clock.advance(TimeDelta::days(400));
    assert_eq!(journey.owner.get("/me").await.status, 401);

    journey.send_sos(json!({})).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
}

#[tokio::test]
async fn a_guardian_and_trip_made_offline_are_reached_and_no_pal_is() {
    let journey = Journey::start_without_guardian().await;
    create_visible_pal(&journey.app, "pal@example.com", LAT, LON).await;

    let guardian = build_guardian(0, &json!({}));
    let fields = json!({ "tripId": Uuid::new_v4(), "guardian": guardian });
    let alert = journey.send_sos(fields).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    assert_eq!(alert["pals"]["foundCount"], 0);
}

#[tokio::test]
async fn the_queued_save_that_follows_an_sos_repeats_no_message() {
    let journey = Journey::start_without_guardian().await;
    let guardian = build_guardian(0, &json!({}));
    journey.send_sos(json!({ "guardian": guardian })).await;

    journey.save_guardian(0, json!({})).await;
    journey.run_jobs().await;

    assert_eq!(journey.list_emails().len(), 2);
}

#[tokio::test]
async fn a_guardian_saved_while_an_alert_is_open_receives_it() {
    for overrides in [json!({}), json!({ "tripId": null })] {
        let journey = Journey::start_without_guardian().await;
        assert!(journey.send_sos(overrides).await["guardian"].is_null());

        journey.save_guardian(0, json!({})).await;
        journey.run_jobs().await;

        assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    }
}

#[tokio::test]
async fn a_guardian_removed_offline_is_not_told() {
    let journey = Journey::start(json!({})).await;

    let fields = json!({ "guardianRemovedAtMs": START_TIME_MS + 1 });
    journey.send_sos(fields).await;

    assert!(journey.list_subjects().is_empty());
}

#[tokio::test]
async fn naming_another_accounts_trip_reaches_neither_its_guardian_nor_its_position() {
    let journey = Journey::start(json!({})).await;
    upload_fix(&journey.app, &journey.owner, &journey.day, LAT, LON).await;
    let other_account = journey.app.sign_in("other@example.com").await;

    let guardian = build_guardian(1, &json!({ "contact": "ann@example.com" }));
    let body = journey.build_sos(&json!({ "fix": null, "guardian": guardian }));
    other_account.post("/alerts", body).await.expect_ok();
    journey.run_jobs().await;

    assert!(journey.list_subjects().is_empty());
    assert_eq!(journey.get_guardian().await["contact"], "tom@example.com");
    let emails = journey
        .app
        .fakes
        .mailer
        .list_emails(Some("ann@example.com"));
    assert_eq!(emails.len(), 2);
    for email in emails {
        assert!(!email.text.contains("28.18") && !email.text.contains("Camino"));
    }
}

#[tokio::test]
async fn an_sos_outlives_the_deletion_of_its_trip() {
    let journey = Journey::start(json!({})).await;
    journey.owner.delete(&journey.trip.path).await.expect_ok();

    journey.send_sos(json!({})).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
}

#[tokio::test]
async fn an_sos_raised_and_resolved_offline_arrives_as_one_resolved_notice() {
    let journey = Journey::start(json!({})).await;

    journey.send_sos(json!({ "state": "resolved" })).await;
    journey.send_sos(json!({ "state": "resolved" })).await;
    let alert = journey.send_sos(json!({ "state": "sent" })).await;

    assert_eq!(alert["state"], "resolved");
    assert_eq!(journey.list_subjects(), ["Maya is OK"]);
    assert_contains(&journey.get_last_email().text, &["The SOS of Fri 1 May"]);
}

#[tokio::test]
async fn a_passive_point_is_the_position_only_if_it_is_clearly_newer_than_the_last_fix() {
    for (delay_min, expected) in [
        (5, "28.18835° N"),
        (60, "29.00000° N, 86.00000° E (±500 m)"),
    ] {
        let journey = Journey::start(json!({})).await;
        upload_fix(&journey.app, &journey.owner, &journey.day, LAT, LON).await;
        journey.advance_minutes(delay_min).await;
        let time_ms = START_TIME_MS + delay_min * 60_000;
        let point = json!({
            "sequence": 1, "segmentIndex": 0, "lat": 29, "lon": 86, "accuracyM": 300, "timeMs": time_ms,
        });
        let path = format!("{}/passive-points", journey.trip.path);
        let response = journey.owner.post(&path, json!({ "points": [point] }));
        response.await.expect_ok();

        journey.send_sos(json!({ "fix": null })).await;

        assert_contains(&journey.get_last_email().text, &[expected]);
    }
}

#[tokio::test]
async fn the_email_gives_the_time_of_the_fix_and_a_map_link_that_needs_no_server() {
    let journey = Journey::start(json!({})).await;

    journey.send_sos(json!({})).await;

    let email = journey.get_last_email();
    let expected = [
        "just now, on Fri 1 May at 11:45",
        "https://www.openstreetmap.org/?mlat=28.18835",
    ];
    assert_contains(&email.text, &expected);
    assert_contains(&email.html, &expected);
}
