//! The real `AppleClient`, against the stand-in of `daymark-dev`.

mod accounts;
mod app_links;
mod callback;
mod tokens;

use serde_json::{Value, json};
use url::Url;

use crate::support::fixtures::override_fields;
use crate::support::{Access, AccessRule, Client, Response, TestApp};

const EMAIL: &str = "walker@example.com";
pub const REDIRECT_URI: &str = "https://daymark.example/auth/apple/return";

pub async fn list_access_rules(app: &TestApp, _owner: &Client) -> Vec<AccessRule> {
    let attempt = start_attempt(app).await;
    let code = attempt.issue_code(app, &json!({}));
    vec![
        AccessRule::new(Access::Public, "GET /auth/methods"),
        AccessRule::new(Access::Public, "POST /auth/apple/start")
            .with_json(&json!({ "redirectUri": REDIRECT_URI })),
        AccessRule::new(Access::Public, "POST /auth/apple")
            .with_json(&json!({ "code": code, "verifier": attempt.verifier })),
    ]
}

struct Attempt {
    authorization_url: Url,
    state: String,
    verifier: String,
}

impl Attempt {
    fn get_parameter(&self, name: &str) -> String {
        let mut pairs = self.authorization_url.query_pairs();
        pairs.find(|(key, _)| key == name).unwrap().1.into_owned()
    }

    fn issue_code(&self, app: &TestApp, claim_overrides: &Value) -> String {
        let apple = &app.fakes.apple;
        let claims = apple.build_claims(EMAIL, &self.get_parameter("nonce"));
        apple.issue_code(override_fields(claims, claim_overrides))
    }

    async fn submit_code(&self, app: &TestApp, code: &str) -> Response {
        let body = json!({ "code": code, "verifier": self.verifier });
        app.anonymous.post("/auth/apple", body).await
    }
}

async fn request_start(client: &Client) -> Response {
    let body = json!({ "redirectUri": REDIRECT_URI });
    client.post("/auth/apple/start", body).await
}

async fn start_attempt(app: &TestApp) -> Attempt {
    let body = request_start(&app.anonymous).await.expect_ok();
    let get_field = |name: &str| body[name].as_str().unwrap().to_owned();
    Attempt {
        authorization_url: get_field("authorizationUrl").parse().unwrap(),
        state: get_field("state"),
        verifier: get_field("verifier"),
    }
}

pub async fn sign_in_with_apple(app: &TestApp, claim_overrides: Value) -> Response {
    let attempt = start_attempt(app).await;
    let code = attempt.issue_code(app, &claim_overrides);
    attempt.submit_code(app, &code).await
}
