use chrono::TimeDelta;
use daymark_dev::run_due_work;
use daymark_server::inbox::PushPayload;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::fixtures::build_batch;
use crate::support::{Access, AccessRule, Client, TestApp};

pub fn list_access_rules() -> Vec<AccessRule> {
    vec![
        AccessRule::new(Access::Account, "GET /inbox"),
        AccessRule::new(Access::Account, "POST /inbox/acknowledge")
            .with_json(&json!({ "messageIds": [1] })),
    ]
}

/// Returns the payloads of the unacknowledged messages, oldest first.
pub async fn list_payloads(client: &Client) -> Vec<Value> {
    let inbox = client.get("/inbox").await.expect_ok();
    let messages = inbox["messages"].as_array().unwrap();
    messages
        .iter()
        .map(|item| item["payload"].clone())
        .collect()
}

async fn send_message(app: &TestApp, recipient: &Client) -> Value {
    let user = recipient.get("/me").await.expect_ok();
    let user_id = user["id"].as_str().unwrap().parse().unwrap();
    let alert_id = Uuid::new_v4();
    let payload = PushPayload::NearbyAlert { alert_id };
    app.state.push_sender.send(user_id, payload).await.unwrap();
    json!({ "type": "nearbyAlert", "alertId": alert_id })
}

async fn acknowledge_oldest_message(client: &Client) {
    let inbox = client.get("/inbox").await.expect_ok();
    let body = json!({ "messageIds": [inbox["messages"][0]["id"]] });
    client.post("/inbox/acknowledge", body).await.expect_ok();
}

#[tokio::test]
async fn a_message_stays_until_it_is_acknowledged() {
    let (app, owner) = TestApp::start_signed_in().await;
    let first = send_message(&app, &owner).await;
    let second = send_message(&app, &owner).await;
    assert_eq!(list_payloads(&owner).await, [first, second.clone()]);

    acknowledge_oldest_message(&owner).await;

    assert_eq!(list_payloads(&owner).await, [second]);
}

#[tokio::test]
async fn uploads_report_unread_messages_until_the_last_is_acknowledged() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    send_message(&app, &owner).await;
    send_message(&app, &owner).await;

    for expected in [true, false] {
        acknowledge_oldest_message(&owner).await;
        let path = format!("{}/points", day.path);
        let response = owner.post(&path, build_batch(&[])).await.expect_ok();
        assert_eq!(response["hasUnreadMessages"], expected);
    }
}

#[tokio::test]
async fn another_account_can_neither_read_nor_acknowledge_a_message() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;
    let payload = send_message(&app, &owner).await;
    let message_id = owner.get("/inbox").await.expect_ok()["messages"][0]["id"].clone();

    let body = json!({ "messageIds": [message_id] });
    let response = other_account.post("/inbox/acknowledge", body).await;

    assert_eq!(response.expect_ok()["messages"], json!([]));
    assert_eq!(list_payloads(&owner).await, [payload]);
}

#[tokio::test]
async fn a_message_expires_after_a_week() {
    let (app, owner) = TestApp::start_signed_in().await;
    send_message(&app, &owner).await;
    app.fakes.clock.advance(TimeDelta::days(6));
    let recent_payload = send_message(&app, &owner).await;

    app.fakes.clock.advance(TimeDelta::days(2));
    run_due_work(&app.state).await.unwrap();

    assert_eq!(list_payloads(&owner).await, [recent_payload]);
}
