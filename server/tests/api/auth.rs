use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{Access, AccessRule, TestApp};

const EMAIL: &str = "walker@example.com";
const START: &str = "/auth/email/start";
const VERIFY: &str = "/auth/email/verify";

pub async fn list_access_rules(app: &TestApp) -> Vec<AccessRule> {
    let code = app.request_code(EMAIL).await;
    vec![
        AccessRule::new(Access::Public, "POST /auth/email/verify")
            .with_json(&build_verification(&code)),
        AccessRule::new(Access::Public, "POST /auth/email/start")
            .with_json(&json!({ "email": EMAIL })),
    ]
}

fn build_verification(code: &str) -> Value {
    json!({ "email": EMAIL, "code": code })
}

fn build_wrong_verification(code: &str) -> Value {
    build_verification(if code == "000000" { "000001" } else { "000000" })
}

#[tokio::test]
async fn the_first_sign_in_creates_an_account_without_a_name() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let sign_in = app
        .anonymous
        .post(VERIFY, build_verification(&code))
        .await
        .expect_ok();

    assert_eq!(sign_in["user"]["email"], EMAIL);
    assert_eq!(sign_in["user"].get("displayName"), Some(&Value::Null));
}

#[tokio::test]
async fn the_code_is_mailed_in_both_bodies_and_stored_only_as_a_hash() {
    let app = TestApp::start().await;

    let code = app.request_code(EMAIL).await;

    let email = app.fakes.mailer.list_emails(Some(EMAIL)).remove(0);
    assert_eq!(code.len(), 6);
    assert!(email.text.contains(&code) && email.html.contains(&code));
    let rows = app.database.dump_rows().await;
    assert!(rows.contains("$argon2id$") && !rows.contains(&format!(">{code}<")));
}

#[tokio::test]
async fn case_and_spaces_in_the_address_lead_to_the_same_account() {
    let app = TestApp::start().await;

    app.sign_in(EMAIL).await;
    app.sign_in(" Walker@Example.com ").await;

    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn a_code_works_once_even_in_parallel() {
    let app = TestApp::start().await;
    let body = build_verification(&app.request_code(EMAIL).await);

    let (first, second) = tokio::join!(
        app.anonymous.post(VERIFY, body.clone()),
        app.anonymous.post(VERIFY, body.clone())
    );

    assert_ne!(first.status.is_success(), second.status.is_success());
    app.anonymous
        .post(VERIFY, body)
        .await
        .expect_error(422, "code_expired");
}

#[tokio::test]
async fn a_code_is_valid_for_ten_minutes() {
    let app = TestApp::start().await;

    for (age_s, expected_status) in [(599, 200), (600, 422)] {
        let code = app.request_code(EMAIL).await;
        app.fakes.clock.advance(TimeDelta::seconds(age_s));
        assert_eq!(
            app.anonymous
                .post(VERIFY, build_verification(&code))
                .await
                .status,
            expected_status
        );
    }
}

#[tokio::test]
async fn a_superseded_code_stays_invalid_after_the_new_one_is_used() {
    let app = TestApp::start().await;
    let old_code = app.request_code(EMAIL).await;

    app.sign_in(EMAIL).await;

    app.anonymous
        .post(VERIFY, build_verification(&old_code))
        .await
        .expect_error(422, "code_expired");
}

#[tokio::test]
async fn a_code_does_not_sign_in_another_address() {
    let app = TestApp::start().await;

    let code = app.request_code("other@example.com").await;

    app.anonymous
        .post(VERIFY, build_verification(&code))
        .await
        .expect_error(422, "code_expired");
}

#[tokio::test]
async fn a_code_allows_five_attempts() {
    let app = TestApp::start().await;

    for (wrong_attempt_count, expected_status) in [(4, 200), (5, 429)] {
        let code = app.request_code(EMAIL).await;
        for _ in 0..wrong_attempt_count {
            app.anonymous
                .post(VERIFY, build_wrong_verification(&code))
                .await
                .expect_error(422, "invalid_code");
        }
        assert_eq!(
            app.anonymous
                .post(VERIFY, build_verification(&code))
                .await
                .status,
            expected_status
        );
    }
}

#[tokio::test]
async fn an_address_gets_five_codes_an_hour() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.request_code(EMAIL).await;
    }

    app.anonymous
        .post(START, json!({ "email": EMAIL }))
        .await
        .expect_error(429, "rate_limited");

    app.fakes.clock.advance(TimeDelta::hours(1));
    app.request_code(EMAIL).await;
}

#[tokio::test]
async fn the_client_limit_follows_the_address_that_a_trusted_proxy_reports() {
    let app = TestApp::start().await;
    let forward_for = |addresses| app.anonymous.with_header("x-forwarded-for", addresses);
    for index in 0..30 {
        let body = json!({ "email": format!("walker{index}@example.com") });
        forward_for("2001:db8::1")
            .post(START, body)
            .await
            .expect_ok();
    }

    for (client, expected_status) in [
        (forward_for("2001:db8::2"), 429),
        (forward_for("192.0.2.9, 2001:db8::1, 10.0.0.5"), 429),
        (forward_for("192.0.2.9").with_peer("2001:db8::1"), 429),
        (forward_for("192.0.2.9"), 200),
    ] {
        assert_eq!(
            client.post(START, json!({ "email": EMAIL })).await.status,
            expected_status
        );
    }
}

#[tokio::test]
async fn a_mail_outage_is_reported_and_leaves_the_delivered_code_valid() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    app.fakes.mailer.set_failing(true);

    app.anonymous
        .post(START, json!({ "email": EMAIL }))
        .await
        .expect_error(503, "mail_unavailable");

    app.anonymous
        .post(VERIFY, build_verification(&code))
        .await
        .expect_ok();
}

#[tokio::test]
async fn a_malformed_address_is_refused() {
    let app = TestApp::start().await;

    for email in [
        "",
        "walker",
        "walker@example",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "\"a\0\"@example.com",
    ] {
        app.anonymous
            .post(START, json!({ "email": email }))
            .await
            .expect_invalid_field("email");
    }

    assert!(app.fakes.mailer.list_emails(None).is_empty());
}
