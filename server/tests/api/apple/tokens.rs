use chrono::TimeDelta;
use serde_json::json;

use super::{sign_in_with_apple, start_attempt};
use crate::support::fixtures::START_TIME_MS;
use crate::support::{Response, TestApp};

async fn sign_in(app: &TestApp) -> Response {
    sign_in_with_apple(app, json!({})).await
}

#[tokio::test]
async fn a_token_with_a_wrong_claim_is_refused() {
    let app = TestApp::start().await;

    for overrides in [
        json!({ "aud": "com.example.other" }),
        json!({ "aud": null }),
        json!({ "iss": "https://example.com" }),
        json!({ "exp": START_TIME_MS / 1000 }),
        json!({ "nonce": "other" }),
        json!({ "nonce": null }),
    ] {
        let response = sign_in_with_apple(&app, overrides).await;
        response.expect_error(422, "apple_refused");
    }

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn a_token_signed_by_an_unpublished_key_is_refused() {
    let app = TestApp::start().await;
    app.fakes.apple.lock_state().signing_key_index = 1;

    for named_key_index in [None, Some(0)] {
        app.fakes.apple.lock_state().named_key_index = named_key_index;
        sign_in(&app).await.expect_error(422, "apple_refused");
    }
}

#[tokio::test]
async fn a_nonce_works_once() {
    let app = TestApp::start().await;
    let attempt = start_attempt(&app).await;
    let codes = [(); 2].map(|()| attempt.issue_code(&app, &json!({})));
    attempt.submit_code(&app, &codes[0]).await.expect_ok();

    let response = attempt.submit_code(&app, &codes[1]).await;

    response.expect_error(422, "apple_refused");
}

#[tokio::test]
async fn a_nonce_expires_after_15_minutes() {
    let app = TestApp::start().await;
    let attempt = start_attempt(&app).await;
    app.fakes.clock.advance(TimeDelta::minutes(15));

    let code = attempt.issue_code(&app, &json!({}));

    let response = attempt.submit_code(&app, &code).await;
    response.expect_error(422, "apple_refused");
}

#[tokio::test]
async fn an_unknown_code_is_refused() {
    let app = TestApp::start().await;

    let response = start_attempt(&app).await.submit_code(&app, "unknown").await;

    response.expect_error(422, "apple_refused");
}

#[tokio::test]
async fn the_key_set_is_cached_for_a_day() {
    let app = TestApp::start().await;
    sign_in(&app).await.expect_ok();
    sign_in(&app).await.expect_ok();
    assert_eq!(app.fakes.apple.lock_state().key_request_count, 1);

    app.fakes.apple.lock_state().published_key_index = 1;
    app.fakes.clock.advance(TimeDelta::days(1));

    sign_in(&app).await.expect_error(422, "apple_refused");
}

#[tokio::test]
async fn a_rotated_key_is_fetched_at_once() {
    let app = TestApp::start().await;
    sign_in(&app).await.expect_ok();

    app.fakes.apple.lock_state().published_key_index = 1;
    app.fakes.apple.lock_state().signing_key_index = 1;

    sign_in(&app).await.expect_ok();
}

#[tokio::test]
async fn an_outage_at_apple_is_not_a_refusal() {
    let app = TestApp::start().await;

    app.fakes.apple.lock_state().is_unavailable = true;

    sign_in(&app).await.expect_error(503, "apple_unavailable");
}
