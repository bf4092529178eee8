use std::sync::Arc;

use daymark_server::mail::SmtpMailer;
use serde_json::json;

use super::{ALERT_ID, SOS_SUBJECT};
use crate::guardians::support::Journey;
use crate::inbox::list_payloads;
use crate::support::SmtpListener;

#[tokio::test]
async fn the_message_repeats_every_15_minutes_four_times() {
    let journey = Journey::start(json!({})).await;
    journey.send_sos(json!({})).await;
    journey.advance_minutes(14).await;
    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);

    for minutes in [1, 15, 15, 15, 15, 15] {
        journey.advance_minutes(minutes).await;
        journey.send_sos(json!({})).await;
    }

    let expected = ["Still open: Maya has sent an SOS"; 4];
    assert_eq!(journey.list_subjects()[1..], expected);
}

#[tokio::test]
async fn an_alert_is_delivered_after_the_mail_relay_was_down_for_ten_minutes() {
    let journey = Journey::start(json!({})).await;
    journey.app.fakes.mailer.set_failing(true);
    journey.send_sos(json!({})).await;
    for _ in 0..10 {
        journey.advance_minutes(1).await;
    }
    assert_eq!(journey.get_alert().await["guardian"]["state"], "failed");
    let expected = json!({ "type": "alertChanged", "alertId": ALERT_ID });
    assert_eq!(list_payloads(&journey.owner).await, [expected]);

    journey.app.fakes.mailer.set_failing(false);
    journey.advance_minutes(2).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    assert_eq!(journey.get_alert().await["guardian"]["state"], "sent");
}

#[tokio::test]
async fn a_queued_job_rechecks_that_its_alert_is_open() {
    let journey = Journey::start(json!({})).await;
    journey.upload_alert(json!({})).await;

    journey.send_sos(json!({ "state": "resolved" })).await;
    journey.advance_minutes(15).await;

    assert_eq!(journey.list_subjects(), ["Maya is OK"]);
}

#[tokio::test]
async fn a_lost_job_is_enqueued_again() {
    let journey = Journey::start(json!({})).await;
    journey.upload_alert(json!({})).await;
    let deletion = sqlx::query("DELETE FROM apalis.jobs");
    deletion.execute(&journey.app.state.pool).await.unwrap();

    journey.advance_minutes(1).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
}

#[tokio::test]
async fn line_breaks_in_a_name_add_no_header_to_the_smtp_message() {
    let mut journey = Journey::start(json!({})).await;
    let mut relay = SmtpListener::start().await;
    let sender = "hello@daymark.example".parse().unwrap();
    journey.app.state.mailer = Arc::new(SmtpMailer::new(&relay.url, sender).unwrap());
    let profile = json!({ "displayName": "Maya\r\nBcc: eve@example.com\r\n\r\n🏔" });
    journey.owner.change_fields("/me", 1, profile).await;

    journey.send_sos(json!({})).await;

    let message = relay.messages.recv().await.unwrap();
    let (headers, _) = message.split_once("\n\n").unwrap();
    assert!(headers.contains("\nSubject: Urgent: Maya Bcc: eve@example.com "));
    assert!(headers.contains("multipart/alternative"));
    assert!(!headers.contains("\nBcc:"));
}
