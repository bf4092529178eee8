use serde_json::{Value, json};
use uuid::Uuid;

use super::support::{LAT, LON, Traveller, build_subject, start_with_pair};
use crate::guardians::support::build_guardian;
use crate::support::{Response, TestApp, create_command};

fn build_report(subject: &Value) -> Value {
    json!({ "id": Uuid::new_v4(), "subject": subject, "reason": "harassment", "note": "\u{1b}[2J\nAgain" })
}

async fn send_report(reporter: &Traveller, subject: &Value) -> Response {
    reporter
        .client
        .post("/reports", build_report(subject))
        .await
}

/// Runs `daymark-server moderation`, asserts success, and returns its output.
async fn run_moderation(app: &TestApp, subcommand: &str, id: &Value) -> String {
    let mut command = create_command(&app.database);
    let output = command
        .args(["moderation", subcommand])
        .args(id.as_str())
        .output()
        .await
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

async fn list_reports(app: &TestApp) -> Vec<Value> {
    let output = run_moderation(app, "reports", &Value::Null).await;
    output
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

async fn remove_content(app: &TestApp, reporter: &Traveller, subject: &Value) {
    let report = send_report(reporter, subject).await.expect_ok();
    run_moderation(app, "remove", &report["id"]).await;
}

async fn suspend_account(app: &TestApp, traveller: &Traveller) {
    run_moderation(app, "suspend", &traveller.get_json("/me").await["id"]).await;
}

#[tokio::test]
async fn a_report_is_listed_once_with_its_content_until_it_is_dismissed() {
    let (app, maya, jonas) = start_with_pair().await;
    let subject = build_subject("meetRequest", &jonas.ask_nearest().await);
    let report = build_report(&subject);
    maya.block_subject(subject).await;
    for _ in 0..2 {
        maya.client
            .post("/reports", report.clone())
            .await
            .expect_ok();
    }

    let reports = list_reports(&app).await;

    assert_eq!(reports.len(), 1);
    assert_eq!(reports[0]["content"], "Tea at one?");
    assert_eq!(reports[0]["note"], report["note"]);
    assert_eq!(reports[0]["accountId"], jonas.get_json("/me").await["id"]);
    run_moderation(&app, "dismiss", &report["id"]).await;
    assert!(list_reports(&app).await.is_empty());
}

#[tokio::test]
async fn the_twenty_first_report_in_an_hour_is_refused() {
    let (_app, maya, _) = start_with_pair().await;
    let subject = build_subject("pal", &maya.list_pals().await[0]);
    for _ in 0..20 {
        send_report(&maya, &subject).await.expect_ok();
    }

    send_report(&maya, &subject)
        .await
        .expect_error(422, "too_many_reports");
}

#[tokio::test]
async fn removing_deletes_a_reported_closure() {
    let (app, maya, jonas) = start_with_pair().await;
    let route = jonas.create_route().await;
    let closure = jonas.report_closure(&route).await;

    remove_content(&app, &maya, &build_subject("closure", &closure)).await;

    assert_eq!(jonas.list_closure_ids(&route).await, json!([]));
}

#[tokio::test]
async fn removing_erases_a_reported_message() {
    let (app, maya, jonas) = start_with_pair().await;
    let request = jonas.ask_nearest().await;

    remove_content(&app, &maya, &build_subject("meetRequest", &request)).await;

    assert_eq!(maya.get_meeting(&request).await["message"], "");
}

#[tokio::test]
async fn removing_erases_a_reported_name_everywhere() {
    let (app, maya, jonas) = start_with_pair().await;
    jonas.ask_nearest().await;

    remove_content(
        &app,
        &maya,
        &build_subject("cheer", &jonas.cheer_nearest().await),
    )
    .await;

    assert_eq!(maya.list_pal_names().await, json!(["Traveller"]));
    assert!(
        !maya
            .get_json("/pals/inbox")
            .await
            .to_string()
            .contains("Jonas")
    );
}

#[tokio::test]
async fn a_suspended_account_disappears_from_pals_and_closures_until_reinstated() {
    let (app, maya, jonas) = start_with_pair().await;
    let route = maya.create_route().await;
    let closure = jonas.report_closure(&jonas.create_route().await).await;
    let request = jonas.start_meeting(&maya).await;

    suspend_account(&app, &jonas).await;
    maya.send_sos().await;

    assert_eq!(
        jonas.get_json("/presence").await,
        json!({ "state": "suspended", "pals": [] })
    );
    assert_eq!(jonas.get_meeting(&request).await["position"], Value::Null);
    assert_eq!(jonas.list_nearby_alerts().await, json!([]));
    assert_eq!(maya.list_pals().await, json!([]));
    assert_eq!(maya.list_requests().await, json!([]));
    assert_eq!(maya.list_closure_ids(&route).await, json!([]));

    run_moderation(&app, "reinstate", &jonas.get_json("/me").await["id"]).await;
    assert_eq!(maya.list_pal_names().await, json!(["Jonas"]));
    assert_eq!(maya.list_closure_ids(&route).await, json!([closure["id"]]));
}

#[tokio::test]
async fn a_suspended_account_still_records_and_alerts_its_guardian() {
    let (app, _, jonas) = start_with_pair().await;
    let guardian = build_guardian(0, &json!({ "contact": "guardian@example.com" }));
    jonas
        .client
        .put(&format!("{}/guardian", jonas.trip.path), guardian)
        .await
        .expect_ok();

    suspend_account(&app, &jonas).await;
    jonas.move_to(&app, LAT, LON).await;
    jonas.send_sos().await;
    daymark_dev::run_due_work(&app.state).await.unwrap();

    let emails = app.fakes.mailer.list_emails(Some("guardian@example.com"));
    assert!(emails.iter().any(|email| email.subject.contains("SOS")));
}

#[tokio::test]
async fn a_command_fails_for_an_unknown_id() {
    let app = TestApp::start().await;

    let mut command = create_command(&app.database);
    let output = command
        .args(["moderation", "suspend", &Uuid::nil().to_string()])
        .output()
        .await
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("no account has the id"));
}
