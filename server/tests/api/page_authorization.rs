//! Access to the routes that the API description leaves out, and so `authorization` cannot list.

use std::collections::BTreeSet;

use serde_json::json;

use crate::authorization::{collect_rules, send_request};
use crate::guardians::support::{GUARDIAN_ADDRESS, build_guardian};
use crate::openapi::list_operations;
use crate::public_trips::journey::{Journey, list_photo_paths};
use crate::support::{Access, AccessRule, Client, TestApp};

/// These name nothing that belongs to an account.
const OPEN_PAGES: [&str; 9] = [
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /assets/{*path}",
    "GET /auth/apple/continue",
    "GET /contact",
    "GET /credits",
    "GET /delete-account",
    "GET /privacy",
    "GET /terms",
];

/// It passes its own query on, and reads nothing.
const APP_LINK: &str = "GET /auth/apple/return";

/// A route whose only credential is a secret in its path or body.
struct SecretRule {
    request: AccessRule,
    secret: String,
    accepted_status: u16,
    refused_status: u16,
}

impl SecretRule {
    fn for_link(operation: &'static str, path: &str) -> Self {
        Self {
            request: AccessRule::new(Access::Public, operation).with_path(path),
            secret: path.split('/').nth(2).unwrap().to_owned(),
            accepted_status: 200,
            refused_status: 404,
        }
    }

    /// An accepted form is answered with a redirect.
    fn with_form(mut self, form: String) -> Self {
        "application/x-www-form-urlencoded".clone_into(&mut self.request.content_type);
        self.request.body = form.into_bytes();
        self.accepted_status = 303;
        self
    }

    fn replace_secret(&mut self, secret: &str) {
        let form = String::from_utf8_lossy(&self.request.body).replace(&self.secret, secret);
        self.request.body = form.into_bytes();
        self.request.path = self.request.path.replace(&self.secret, secret);
        secret.clone_into(&mut self.secret);
    }
}

async fn invite_guardian(journey: &Journey<'_>) -> String {
    let path = format!("{}/guardian", journey.trip.path);
    let settings = build_guardian(0, &json!({}));
    journey.owner.put(&path, settings).await.expect_ok();
    sqlx::query_scalar("SELECT '/guardian/' || token FROM guardians WHERE contact = $1")
        .bind(GUARDIAN_ADDRESS)
        .fetch_one(&journey.app.state.pool)
        .await
        .unwrap()
}

async fn create_apple_rule(app: &TestApp) -> SecretRule {
    let body = json!({ "redirectUri": crate::apple::REDIRECT_URI });
    let start = app.anonymous.post("/auth/apple/start", body).await;
    let state = start.expect_ok()["state"].as_str().unwrap().to_owned();
    let form = format!("state={state}&code=1");
    let rule = SecretRule {
        request: AccessRule::new(Access::Public, "POST /auth/apple/callback"),
        secret: state,
        accepted_status: 303,
        refused_status: 410,
    };
    rule.with_form(form)
}

async fn collect_secret_rules(app: &TestApp) -> Vec<SecretRule> {
    let mut journey = Journey::start(app).await;
    journey.record_day(&[(0.0, 0.0), (0.0, 5000.0)]).await;
    journey.add_photo((0.0, 2500.0), 60).await;
    let page_path = journey.get_page_path().await;
    let preview_path = format!("{page_path}/preview.jpg");
    let photo_path = list_photo_paths(&journey.load_html().await).remove(0);
    let share = journey.owner.share_trip(&journey.trip, json!({})).await;
    let live_path = crate::shares::get_page_path(&share);
    let guardian_path = invite_guardian(&journey).await;
    vec![
        SecretRule::for_link("GET /public-trip/{slug}", &page_path),
        SecretRule::for_link("GET /public-trip/{slug}/preview.jpg", &preview_path),
        SecretRule::for_link("GET /public-trip/{slug}/photos/{key}/{size}", &photo_path),
        SecretRule::for_link("GET /live-map/{token}", &live_path),
        SecretRule::for_link("GET /guardian/{token}", &guardian_path),
        SecretRule::for_link("POST /guardian/{token}", &guardian_path)
            .with_form("action=accept".to_owned()),
        create_apple_rule(app).await,
    ]
}

async fn create_revoked_client(app: &TestApp) -> Client {
    let client = app.sign_in("owner@example.com").await;
    client.delete("/auth/session").await.expect_ok();
    client
}

/// The owner, another account, no session and a revoked session.
async fn list_callers(app: &TestApp) -> [Client; 4] {
    [
        app.sign_in("owner@example.com").await,
        app.sign_in("other@example.com").await,
        app.anonymous.clone(),
        create_revoked_client(app).await,
    ]
}

/// axum lists a router's paths only in its debug output, and each path's methods only in a 405.
async fn list_served_operations(app: &TestApp) -> BTreeSet<String> {
    let router = daymark_server::app::build_router(app.state.clone());
    let description = format!("{router:?}");
    let client = Client::new(router);
    let mut operations = BTreeSet::new();
    for template in description.split('"').filter(|text| text.starts_with('/')) {
        let path = template.replace(['{', '}', '*'], "");
        for method in ["GET", "POST", "PUT", "PATCH", "DELETE"] {
            let response = client.send(method, &path, "").await;
            if !response.get_text().contains("unknown_route") {
                operations.insert(format!("{method} {template}"));
            }
        }
    }
    operations
}

#[tokio::test]
async fn every_served_route_is_in_the_api_description_or_has_a_rule_here() {
    let app = TestApp::start().await;
    let rules = collect_secret_rules(&app).await;

    let expected: BTreeSet<String> = (rules.iter().map(|rule| rule.request.operation))
        .chain(OPEN_PAGES)
        .chain([APP_LINK])
        .map(str::to_owned)
        .chain(list_operations().into_iter().map(|(name, _)| name))
        .collect();

    assert_eq!(list_served_operations(&app).await, expected);
}

#[tokio::test]
async fn a_secret_admits_every_caller() {
    let app = TestApp::start().await;
    let callers = list_callers(&app).await;

    for rule in collect_secret_rules(&app).await {
        for caller in &callers {
            let status = send_request(caller, &rule.request).await;
            assert_eq!(status, rule.accepted_status, "{}", rule.request.operation);
        }
    }
}

#[tokio::test]
async fn a_wrong_secret_is_refused_for_every_caller_and_changes_nothing() {
    let app = TestApp::start().await;
    let callers = list_callers(&app).await;
    let rules = collect_secret_rules(&app).await;
    let rows = app.database.dump_rows().await;

    for mut rule in rules {
        rule.replace_secret(&"A".repeat(rule.secret.len()));
        for caller in &callers {
            let status = send_request(caller, &rule.request).await;
            assert_eq!(status, rule.refused_status, "{}", rule.request.operation);
        }
    }

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn the_secret_of_one_kind_of_link_opens_no_other() {
    let app = TestApp::start().await;
    let rules = collect_secret_rules(&app).await;
    let secrets: BTreeSet<String> = rules.iter().map(|rule| rule.secret.clone()).collect();

    for mut rule in rules {
        let own_secret = rule.secret.clone();
        for secret in secrets.iter().filter(|&secret| *secret != own_secret) {
            rule.replace_secret(secret);
            let status = send_request(&app.anonymous, &rule.request).await;
            assert_eq!(status, rule.refused_status, "{}", rule.request.operation);
        }
    }
}

#[tokio::test]
async fn an_open_page_is_served_to_every_caller() {
    let app = TestApp::start().await;
    let asset_directory = app.state.settings.pages.web_directory.join("assets");
    std::fs::create_dir_all(&asset_directory).unwrap();
    std::fs::write(asset_directory.join("page.css"), "").unwrap();

    for caller in list_callers(&app).await {
        for operation in OPEN_PAGES {
            let path = operation.replace("GET ", "").replace("{*path}", "page.css");
            assert_eq!(caller.get(&path).await.status, 200, "{operation}");
        }
    }
}

#[tokio::test]
async fn a_public_operation_ignores_a_revoked_token() {
    let (app, owner) = TestApp::start_signed_in().await;
    let revoked_client = create_revoked_client(&app).await;
    let rules = collect_rules(&app, &owner).await;

    for rule in rules.iter().filter(|rule| rule.access == Access::Public) {
        let status = send_request(&revoked_client, rule).await;
        assert_eq!(status, 200, "{}", rule.operation);
    }
}
