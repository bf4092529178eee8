use serde_json::json;

use super::support::{Journey, assert_contains};
use crate::inbox::list_payloads;
use crate::presence::upload_fix;
use crate::support::TestApp;
use crate::support::fixtures::START_TIME_MS;

#[tokio::test]
async fn an_unknown_token_gets_a_404_page() {
    let app = TestApp::start().await;

    for path in ["/guardian/unknown", "/guardian/%00"] {
        assert_eq!(app.anonymous.get(path).await.status, 404);
    }
}

#[tokio::test]
async fn a_get_changes_nothing() {
    let journey = Journey::start(json!({})).await;
    journey.send_sos(json!({})).await;
    let rows = journey.app.database.dump_rows().await;

    for query in ["", "?action=decline", "?action=acknowledge"] {
        let path = journey.get_page_path() + query;
        assert_eq!(journey.app.anonymous.get(&path).await.status, 200);
    }

    assert_eq!(journey.app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn the_invitation_can_be_accepted() {
    let journey = Journey::start(json!({})).await;
    assert_contains(&journey.get_page().await, &["Will you be Maya’s Guardian?"]);

    journey.press_button("accept").await;

    assert_contains(&journey.get_page().await, &["You’re Maya’s Guardian"]);
    assert_eq!(journey.get_guardian().await["invitationState"], "accepted");
}

#[tokio::test]
async fn the_position_appears_only_while_an_alert_is_open() {
    let journey = Journey::start(json!({})).await;
    upload_fix(
        &journey.app,
        &journey.owner,
        &journey.day,
        28.18835,
        85.44549,
    )
    .await;
    journey.upload_prompt("pending").await;
    assert!(!journey.get_page().await.contains("28.18"));

    journey.send_sos(json!({})).await;
    let expected = [
        "Maya has sent an SOS",
        "28.18835° N, 85.44549° E",
        "2,828 m",
    ];
    assert_contains(&journey.get_page().await, &expected);

    journey.send_sos(json!({ "state": "resolved" })).await;
    let page = journey.get_page().await;
    assert_contains(&page, &["Maya is OK"]);
    assert!(!page.contains("28.18"));
}

#[tokio::test]
async fn a_replaced_guardian_sees_no_position_but_hears_the_outcome() {
    let journey = Journey::start(json!({})).await;
    journey.send_sos(json!({})).await;

    let replacement = json!({ "contact": "ann@example.com" });
    journey.save_guardian(1, replacement).await;
    journey.advance_minutes(15).await;
    assert!(!journey.get_page().await.contains("28.18"));

    journey.send_sos(json!({ "state": "resolved" })).await;
    let expected = ["Urgent: Maya has sent an SOS", "Maya is OK"];
    assert_eq!(journey.list_subjects(), expected);
}

#[tokio::test]
async fn acknowledging_stops_the_repeats_and_tells_the_traveller() {
    let journey = Journey::start(json!({})).await;
    let alert = journey.send_sos(json!({})).await;

    journey.press_button("acknowledge").await;
    journey.advance_minutes(15).await;

    assert_eq!(journey.list_subjects().len(), 1);
    assert_contains(&journey.get_page().await, &["You’ve seen this"]);
    assert_eq!(journey.get_alert().await["guardian"]["state"], "seen");
    let expected = json!({ "type": "alertChanged", "alertId": alert["id"] });
    assert_eq!(list_payloads(&journey.owner).await, [expected]);
}

#[tokio::test]
async fn a_page_from_before_the_alert_does_not_acknowledge_it() {
    let journey = Journey::start(json!({})).await;
    journey.advance_minutes(1).await;
    journey.send_sos(json!({})).await;

    let body = format!("action=acknowledge&rendered_at_ms={START_TIME_MS}");
    journey.submit_form(body).await;

    assert_eq!(journey.get_alert().await["guardian"]["state"], "sent");
}

#[tokio::test]
async fn withdrawing_a_decline_brings_the_open_alert() {
    let journey = Journey::start(json!({})).await;
    journey.press_button("decline").await;
    journey.send_sos(json!({})).await;
    let page = journey.get_page().await;
    assert_contains(&page, &["You’ve declined"]);
    assert!(!page.contains("28.18"));

    journey.press_button("accept").await;
    journey.run_jobs().await;

    assert_eq!(journey.list_subjects(), ["Urgent: Maya has sent an SOS"]);
}

#[tokio::test]
async fn markup_in_names_stays_text_in_the_page_and_e_mails() {
    let journey = Journey::start_without_guardian().await;
    let name = "<script>\"x\"</script> 🏔";
    let owner = &journey.owner;
    owner
        .change_fields("/me", 1, json!({ "displayName": name }))
        .await;
    owner
        .change_fields(&journey.trip.path, 1, json!({ "name": name }))
        .await;
    journey.save_guardian(0, json!({ "name": name })).await;
    journey.run_jobs().await;

    let mut documents = vec![journey.get_page().await];
    journey.send_sos(json!({})).await;
    documents.push(journey.get_page().await);
    documents.extend(journey.list_emails().into_iter().map(|email| email.html));

    for html in documents {
        assert!(!html.contains("<script>"));
        assert_contains(&html, &["&#60;script&#62;&#34;x&#34;&#60;/script&#62; 🏔"]);
    }
    assert_contains(&journey.get_last_email().text, &[name]);
}
