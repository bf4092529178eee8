use serde_json::json;

use crate::guardians::support::{Journey, assert_contains};
use crate::inbox::list_payloads;
use crate::presence::create_visible_pal;

const SUBJECT: &str = "Maya has deleted their Daymark account";

async fn delete_account(journey: &Journey) {
    journey.owner.delete("/me").await.expect_ok();
    journey.run_jobs().await;
}

#[tokio::test]
async fn the_guardian_of_an_open_alert_is_told_to_make_contact() {
    let journey = Journey::start(json!({})).await;
    journey.send_sos(json!({})).await;

    delete_account(&journey).await;

    let email = journey.get_last_email();
    assert_eq!(email.subject, SUBJECT);
    assert_contains(&email.html, &["does not tell us that they are safe"]);
}

#[tokio::test]
async fn the_guardian_of_a_trip_under_way_is_told_once() {
    let journey = Journey::start(json!({})).await;

    delete_account(&journey).await;
    journey.advance_minutes(24 * 60).await;

    assert_eq!(journey.list_subjects(), [SUBJECT]);
    assert_contains(
        &journey.get_last_email().text,
        &["no longer their Guardian"],
    );
}

#[tokio::test]
async fn a_guardian_with_a_phone_number_gets_a_text_message() {
    let journey = Journey::start(json!({ "contact": "+447700900123" })).await;

    delete_account(&journey).await;

    let messages = journey.app.fakes.sms_sender.list_messages(None);
    assert_contains(&messages.last().unwrap().text, &[SUBJECT]);
}

#[tokio::test]
async fn a_guardian_who_declined_or_was_removed_is_not_told() {
    let declined = Journey::start(json!({})).await;
    declined.press_button("decline").await;
    let removed = Journey::start(json!({})).await;
    removed.remove_guardian(1).await;

    for journey in [declined, removed] {
        delete_account(&journey).await;

        assert!(journey.list_subjects().is_empty());
    }
}

#[tokio::test]
async fn a_notice_is_retried_after_a_mail_outage() {
    let journey = Journey::start(json!({})).await;
    journey.app.fakes.mailer.set_failing(true);
    delete_account(&journey).await;
    journey.app.fakes.mailer.set_failing(false);

    journey.advance_minutes(2).await;

    assert_eq!(journey.list_subjects(), [SUBJECT]);
}

#[tokio::test]
async fn an_alerted_pal_is_told_that_the_alert_is_over() {
    let journey = Journey::start_without_guardian().await;
    let (pal, _) = create_visible_pal(&journey.app, "pal@example.com", 28.19, 85.45).await;
    journey.send_sos(json!({ "alertPals": true })).await;

    delete_account(&journey).await;

    assert_eq!(list_payloads(&pal).await[1]["type"], "nearbyAlertResolved");
}
