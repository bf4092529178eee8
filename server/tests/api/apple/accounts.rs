use chrono::TimeDelta;
use daymark_dev::run_due_work;
use serde_json::{Value, json};

use super::{EMAIL, sign_in_with_apple};
use crate::support::TestApp;

async fn fetch_user(app: &TestApp, claim_overrides: Value) -> Value {
    sign_in_with_apple(app, claim_overrides).await.expect_ok()["user"].clone()
}

/// Signs in with Apple, deletes the account during an outage at Apple, and ends the outage.
async fn delete_account_during_outage() -> TestApp {
    let app = TestApp::start().await;
    let sign_in = sign_in_with_apple(&app, json!({})).await.expect_ok();
    let owner = app.anonymous.with_token(sign_in["token"].as_str().unwrap());
    app.fakes.apple.lock_state().is_unavailable = true;
    owner.delete("/me").await.expect_ok();
    run_due_work(&app.state).await.unwrap();
    app.fakes.apple.lock_state().is_unavailable = false;
    app
}

async fn list_revoked_tokens_after(app: &TestApp, delay: TimeDelta) -> Vec<String> {
    app.fakes.clock.advance(delay);
    run_due_work(&app.state).await.unwrap();
    assert_eq!(app.count_rows("apple_revocations").await, 0);
    app.fakes.apple.lock_state().revoked_refresh_tokens.clone()
}

#[tokio::test]
async fn a_subject_keeps_its_account_when_its_address_changes() {
    let app = TestApp::start().await;
    let user = fetch_user(&app, json!({})).await;

    for email in [json!("changed@example.com"), Value::Null] {
        assert_eq!(fetch_user(&app, json!({ "email": email })).await, user);
    }
}

#[tokio::test]
async fn a_verified_address_joins_the_existing_account() {
    let app = TestApp::start().await;
    let expected = app.sign_in(EMAIL).await.get("/me").await.expect_ok();

    for (subject, is_verified) in [("first", json!(true)), ("second", json!("true"))] {
        let email = EMAIL.to_uppercase();
        let claims = json!({ "sub": subject, "email": email, "email_verified": is_verified });
        assert_eq!(fetch_user(&app, claims).await, expected);
    }
}

#[tokio::test]
async fn an_unverified_address_gets_a_separate_account_without_it() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;

    for is_verified in [json!(false), json!("false"), Value::Null] {
        let claims = json!({ "sub": is_verified.to_string(), "email_verified": is_verified });
        assert_eq!(fetch_user(&app, claims).await["email"], Value::Null);
    }
}

#[tokio::test]
async fn the_token_of_a_deleted_account_is_revoked_after_an_outage() {
    let app = delete_account_during_outage().await;

    let revoked_tokens = list_revoked_tokens_after(&app, TimeDelta::minutes(10)).await;

    let expected = app.fakes.apple.lock_state().issued_refresh_tokens.clone();
    assert_eq!(revoked_tokens, expected);
}

#[tokio::test]
async fn a_pending_revocation_is_dropped_after_a_week() {
    let app = delete_account_during_outage().await;

    assert!(
        list_revoked_tokens_after(&app, TimeDelta::days(7))
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn signing_in_again_cancels_a_pending_revocation() {
    let app = delete_account_during_outage().await;

    fetch_user(&app, json!({})).await;

    assert!(
        list_revoked_tokens_after(&app, TimeDelta::hours(1))
            .await
            .is_empty()
    );
}
