use daymark_server::app::build_router;
use serde_json::json;

use super::{REDIRECT_URI, request_start, start_attempt};
use crate::support::{Client, Response, TestApp};

async fn post_callback(app: &TestApp, form: String) -> Response {
    let path = "/auth/apple/callback";
    app.anonymous.send("POST", path, form).await
}

#[tokio::test]
async fn the_authorization_url_asks_for_a_form_post_and_omits_the_verifier() {
    let attempt = start_attempt(&TestApp::start().await).await;

    assert_eq!(attempt.get_parameter("response_mode"), "form_post");
    assert_eq!(attempt.get_parameter("state"), attempt.state);
    let expected = "https://daymark.example/auth/apple/callback";
    assert_eq!(attempt.get_parameter("redirect_uri"), expected);
    assert!(
        !attempt
            .authorization_url
            .as_str()
            .contains(&attempt.verifier)
    );
}

#[tokio::test]
async fn the_callback_passes_only_the_state_and_the_outcome_to_the_app() {
    let app = TestApp::start().await;
    let state = start_attempt(&app).await.state;

    for outcome in ["code=a%26b", "error=user_cancelled_authorize"] {
        let response = post_callback(&app, format!("state={state}&{outcome}&id_token=x")).await;

        assert_eq!(response.status, 303);
        let expected = format!("{REDIRECT_URI}?state={state}&{outcome}");
        assert_eq!(response.headers["location"], expected);
    }
}

#[tokio::test]
async fn a_callback_with_an_unknown_state_shows_a_notice() {
    let app = TestApp::start().await;

    let response = post_callback(&app, "state=unknown&code=a".to_owned()).await;

    assert_eq!(response.status, 410);
    assert!(response.get_text().contains("This sign-in has expired"));
}

#[tokio::test]
async fn a_code_is_useless_with_the_verifier_of_another_attempt() {
    let app = TestApp::start().await;
    let code = start_attempt(&app).await.issue_code(&app, &json!({}));

    let response = start_attempt(&app).await.submit_code(&app, &code).await;

    response.expect_error(422, "apple_refused");
}

#[tokio::test]
async fn starts_are_limited_per_client() {
    let app = TestApp::start().await;
    for _ in 0..100 {
        start_attempt(&app).await;
    }

    let response = request_start(&app.anonymous).await;

    response.expect_error(429, "rate_limited");
    let other_client = app.anonymous.with_peer("203.0.113.1");
    request_start(&other_client).await.expect_ok();
}

#[tokio::test]
async fn apple_sign_in_is_off_without_its_configuration() {
    let mut state = TestApp::start().await.state;
    state.apple = None;
    let client = Client::new(build_router(state));

    let methods = client.get("/auth/methods").await.expect_ok();

    assert_eq!(methods["hasApple"], false);
    let response = request_start(&client).await;
    response.expect_error(503, "apple_unavailable");
}
