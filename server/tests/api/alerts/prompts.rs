use chrono::TimeDelta;
use serde_json::json;

use super::{LAT, LON, SOS_SUBJECT};
use crate::guardians::support::{Journey, assert_contains};

const INACTIVITY_SUBJECT: &str = "Urgent: Maya isn’t answering";

#[tokio::test]
async fn the_alert_goes_at_the_deadline_if_the_phone_vanishes_after_the_prompt() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;
    journey.advance_minutes(4).await;
    assert!(journey.list_subjects().is_empty());

    journey.advance_minutes(1).await;

    assert_eq!(journey.list_subjects(), [INACTIVITY_SUBJECT]);
    let expected = ["no movement for 45 minutes", "28.18835° N, 85.44549° E"];
    assert_contains(&journey.get_last_email().text, &expected);
}

#[tokio::test]
async fn the_phone_and_the_server_raise_one_alert_between_them() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;
    journey.advance_minutes(5).await;

    journey.upload_prompt("sent").await;

    assert_eq!(journey.list_subjects(), [INACTIVITY_SUBJECT]);
}

#[tokio::test]
async fn a_cancelled_prompt_sends_nothing_whichever_request_arrives_first() {
    for states in [["pending", "cancelled"], ["cancelled", "pending"]] {
        let journey = Journey::start(json!({})).await;

        for state in states {
            journey.upload_prompt(state).await;
        }
        journey.advance_minutes(10).await;

        assert_eq!(journey.get_alert().await["state"], "cancelled");
        assert!(journey.list_subjects().is_empty());
    }
}

#[tokio::test]
async fn a_cancellation_that_arrives_late_resolves_the_alert() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;
    journey.advance_minutes(5).await;

    let alert = journey.upload_prompt("cancelled").await;

    assert_eq!(alert["state"], "resolved");
    assert_eq!(journey.list_subjects(), [INACTIVITY_SUBJECT, "Maya is OK"]);
}

#[tokio::test]
async fn a_repeated_request_does_not_postpone_the_deadline() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;
    journey.advance_minutes(3).await;

    let alert = journey.upload_prompt("pending").await;

    assert_eq!(alert["secondsRemaining"], 120);
}

#[tokio::test]
async fn a_phone_clock_that_is_an_hour_wrong_changes_no_deadline_time_or_age() {
    for error_h in [-1, 1] {
        let journey = Journey::start(json!({})).await;
        let phone_time = journey.app.state.clock.now() + TimeDelta::hours(error_h);
        let prompt = json!({
            "kind": "inactivity", "state": "pending", "secondsRemaining": 120,
            "occurredAt": phone_time, "sentAt": phone_time,
            "fix": { "lat": LAT, "lon": LON, "timeMs": phone_time.timestamp_millis() },
        });
        journey.upload_alert(prompt).await;
        journey.advance_minutes(1).await;
        assert!(journey.list_subjects().is_empty());

        journey.advance_minutes(1).await;

        let expected = ["at 11:45 Maya’s time", "taken 2 minutes ago"];
        assert_contains(&journey.get_last_email().text, &expected);
    }
}

#[tokio::test]
async fn send_help_turns_a_prompt_into_an_sos_at_once() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;

    journey.send_sos(json!({})).await;
    let alert = journey.upload_prompt("pending").await;

    assert_eq!(alert["kind"], "sos");
    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
}

#[tokio::test]
async fn send_help_reaches_a_guardian_who_has_seen_the_inactivity_alert() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("sent").await;
    journey.press_button("acknowledge").await;

    journey.send_sos(json!({})).await;

    assert_eq!(journey.list_subjects(), [INACTIVITY_SUBJECT, SOS_SUBJECT]);
}

#[tokio::test]
async fn send_help_is_not_reported_as_sent_because_the_inactivity_alert_was() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("sent").await;
    journey.app.fakes.mailer.set_failing(true);

    let undelivered = journey.send_sos(json!({})).await;
    journey.app.fakes.mailer.set_failing(false);
    journey.advance_minutes(1).await;

    assert_eq!(undelivered["guardian"]["state"], "failed");
    let delivered = journey.get_alert().await;
    assert_eq!(delivered["guardian"]["sentAt"], "2026-05-01T06:01:00Z");
}
