use serde_json::json;

use super::support::{Journey, assert_contains, build_guardian};
use crate::inbox::list_payloads;

#[tokio::test]
async fn a_contact_is_invited_once_however_often_it_is_saved() {
    let journey = Journey::start(json!({ "noContactH": 24 })).await;

    journey.remove_guardian(1).await;
    let guardian = journey
        .save_guardian(2, json!({ "contact": " Tom@Example.com" }))
        .await;
    journey.run_jobs().await;

    assert_eq!(guardian["invitationState"], "sent");
    assert_eq!(journey.list_emails().len(), 1);
    assert_contains(
        &journey.get_last_email().text,
        &[
            "Maya has named you as their Guardian",
            "Fri 1 May at 18:00 Maya’s time (UTC+02:00)",
            "silent for 24 hours",
            "doesn’t call emergency services",
        ],
    );
}

#[tokio::test]
async fn a_failed_invitation_is_reported_and_retried() {
    let journey = Journey::start_without_guardian().await;
    journey.app.fakes.mailer.set_failing(true);
    journey.save_guardian(0, json!({})).await;
    journey.run_jobs().await;
    assert_eq!(journey.get_guardian().await["invitationState"], "failed");

    journey.app.fakes.mailer.set_failing(false);
    journey.advance_minutes(1).await;

    assert_eq!(journey.get_guardian().await["invitationState"], "sent");
}

#[tokio::test]
async fn the_eleventh_invitation_of_an_account_waits_a_day_but_its_alert_does_not() {
    let journey = Journey::start_without_guardian().await;
    for index in 0..10 {
        let contact = format!("contact{index}@example.com");
        let guardian = journey.save_guardian(index, json!({ "contact": contact }));
        assert_eq!(guardian.await["invitationState"], "sending");
    }
    let guardian = journey.save_guardian(10, json!({})).await;
    assert_eq!(guardian["invitationState"], "delayed");

    journey.send_sos(json!({})).await;
    assert_eq!(journey.list_emails().len(), 1);
    assert_eq!(journey.list_subjects(), ["Urgent: Maya has sent an SOS"]);

    journey.advance_minutes(24 * 60).await;
    assert_eq!(journey.get_guardian().await["invitationState"], "sent");
}

#[tokio::test]
async fn a_contact_gets_five_invitations_a_day_from_all_accounts() {
    let journey = Journey::start(json!({})).await;

    for index in 0..5 {
        let account = journey.app.sign_in(&format!("a{index}@example.com")).await;
        let path = format!("{}/guardian", account.create_trip().await.path);
        let body = build_guardian(0, &json!({}));
        account.put(&path, body).await.expect_ok();
    }
    journey.run_jobs().await;

    assert_eq!(journey.list_emails().len(), 5);
}

#[tokio::test]
async fn a_contact_who_declined_gets_nothing_more_on_any_trip() {
    let mut journey = Journey::start(json!({})).await;
    journey.press_button("decline").await;
    let expected = json!({ "type": "guardianAnswered", "tripId": journey.trip.id });
    assert_eq!(list_payloads(&journey.owner).await, [expected]);

    journey.save_guardian(1, json!({})).await;
    journey.trip = journey.owner.create_trip().await;
    let guardian = journey.save_guardian(2, json!({})).await;
    let alert = journey.send_sos(json!({})).await;

    assert_eq!(guardian["invitationState"], "declined");
    assert_eq!(alert["guardian"]["state"], "declined");
    assert_eq!(journey.list_emails().len(), 1);
}

#[tokio::test]
async fn the_day_ended_message_is_sent_once_and_only_if_chosen() {
    for (notify_day_end, expected_count) in [(false, 0), (true, 1)] {
        let journey = Journey::start(json!({ "notifyDayEnd": notify_day_end })).await;

        journey.owner.end_day(&journey.day, 0).await;
        journey.run_jobs().await;
        journey.advance_minutes(7 * 60).await;
        journey.owner.end_day(&journey.day, 0).await;
        journey.run_jobs().await;

        let expected = vec!["Maya has finished for the day"; expected_count];
        assert_eq!(journey.list_subjects(), expected);
    }
}

#[tokio::test]
async fn a_phone_number_gets_its_messages_by_sms() {
    let journey = Journey::start(json!({ "contact": "+44 (0)7700 900-123" })).await;

    journey.send_sos(json!({})).await;

    let outbox = &journey.app.fakes.sms_sender;
    let messages = outbox.list_messages(Some("+447700900123"));
    assert_eq!(messages.len(), 2);
    assert!(messages.iter().all(|sms| sms.text.is_ascii()));
    assert_contains(
        &messages[1].text,
        &[
            "Maya has sent an SOS",
            "28.18835 N, 85.44549 E, taken just now. 58% battery.",
            "https://daymark.example/guardian/",
        ],
    );
}

#[tokio::test]
async fn an_imported_day_sends_no_day_ended_message() {
    let journey = Journey::start(json!({ "notifyDayEnd": true })).await;

    journey.import_day("first-phone").await;

    assert!(journey.list_subjects().is_empty());
}

#[tokio::test]
async fn an_account_names_twenty_new_contacts_a_day_and_its_sos_still_goes() {
    let journey = Journey::start(json!({})).await;
    for index in 1..20 {
        let contact = json!({ "contact": format!("contact{index}@example.com") });
        journey.save_guardian(index, contact).await;
    }
    journey.save_guardian(20, json!({})).await;
    let excess = build_guardian(21, &json!({ "contact": "stranger@example.com" }));
    let path = journey.get_guardian_path();

    let response = journey.owner.put(&path, excess.clone()).await;
    journey.send_sos(json!({ "guardian": excess })).await;

    response.expect_invalid_field("contact");
    assert_eq!(journey.list_subjects(), ["Urgent: Maya has sent an SOS"]);
    journey.advance_minutes(24 * 60).await;
    journey.owner.put(&path, excess).await.expect_ok();
}
