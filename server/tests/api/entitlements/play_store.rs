//! The release verifier, against a loopback mock of Google's token and Play Developer APIs.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::{Path, State};
use axum::http::{HeaderMap, StatusCode};
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};

use super::{build_fake_receipt, install_release_verifier, post_receipt};
use crate::support::fixtures::override_fields;
use crate::support::{Client, Response, TestApp};

const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/app.daymark.mobile/purchases";

#[derive(Default)]
struct MockState {
    public_key_pem: String,
    token_url: String,
    subscriptions: HashMap<String, Value>,
    acknowledgements: Vec<String>,
    is_acknowledgement_failing: bool,
}

type SharedMock = Arc<Mutex<MockState>>;

async fn issue_token(
    State(mock): State<SharedMock>,
    Form(form): Form<HashMap<String, String>>,
) -> Json<Value> {
    let mock = mock.lock().unwrap();
    let key = DecodingKey::from_rsa_pem(mock.public_key_pem.as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[&mock.token_url]);
    validation.set_issuer(&["verifier@example.com"]);
    let assertion = jsonwebtoken::decode::<Value>(&form["assertion"], &key, &validation).unwrap();
    assert_eq!(
        assertion.claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    Json(json!({ "access_token": "access", "expires_in": 3599 }))
}

async fn get_subscription(
    State(mock): State<SharedMock>,
    Path(token): Path<String>,
    headers: HeaderMap,
) -> Result<Json<Value>, StatusCode> {
    assert_eq!(headers["authorization"], "Bearer access");
    let subscription = mock.lock().unwrap().subscriptions.get(&token).cloned();
    subscription.map(Json).ok_or(StatusCode::BAD_REQUEST)
}

async fn acknowledge_purchase(
    State(mock): State<SharedMock>,
    Path(path): Path<String>,
) -> StatusCode {
    let mut mock = mock.lock().unwrap();
    if mock.is_acknowledgement_failing {
        return StatusCode::SERVICE_UNAVAILABLE;
    }
    mock.acknowledgements.push(path);
    StatusCode::OK
}

async fn start_with_mock() -> (TestApp, Client, SharedMock) {
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    let key = KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap();
    let token_url = format!("{base_url}/token");
    let key_file = json!({
        "client_email": "verifier@example.com", "private_key": key.serialize_pem(), "token_uri": token_url,
    });
    let mock = Arc::new(Mutex::new(MockState {
        public_key_pem: key.public_key_pem(),
        token_url,
        ..MockState::default()
    }));
    let router = Router::new()
        .route("/token", post(issue_token))
        .route(
            &format!("{PURCHASES_PATH}/subscriptionsv2/tokens/{{token}}"),
            get(get_subscription),
        )
        .route(
            &format!("{PURCHASES_PATH}/subscriptions/{{*path}}"),
            post(acknowledge_purchase),
        )
        .with_state(mock.clone());
    tokio::spawn(axum::serve(listener, router).into_future());

    let mut app = TestApp::start().await;
    let path = app.directory.path.join("service-account.json");
    std::fs::write(&path, key_file.to_string()).unwrap();
    let options = [
        "--play-package-name=app.daymark.mobile",
        "--play-api-url",
        &base_url,
        "--play-service-account-file",
        path.to_str().unwrap(),
    ];
    let client = install_release_verifier(&mut app, &options).await;
    (app, client, mock)
}

/// Stores a new yearly subscription with the top-level fields of `overrides`.
fn set_subscription(mock: &SharedMock, token: &str, overrides: &Value) {
    let subscription = json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "lineItems": [{ "productId": "pro_yearly", "expiryTime": "2027-05-01T06:00:00Z" }],
    });
    let subscription = override_fields(subscription, overrides);
    mock.lock()
        .unwrap()
        .subscriptions
        .insert(token.to_owned(), subscription);
}

async fn post_token(client: &Client, token: &str) -> Response {
    post_receipt(client, json!({ "store": "playStore", "token": token })).await
}

#[tokio::test]
async fn a_new_purchase_grants_pro_and_is_acknowledged() {
    let (_app, client, mock) = start_with_mock().await;
    set_subscription(&mock, "new", &json!({}));

    let entitlements = post_token(&client, "new").await.expect_ok();

    assert_eq!(entitlements["proExpiresAt"], "2027-05-01T06:00:00Z");
    assert_eq!(
        mock.lock().unwrap().acknowledgements,
        ["pro_yearly/tokens/new:acknowledge"]
    );
}

#[tokio::test]
async fn a_revoked_subscription_ends_pro_when_it_is_verified_again() {
    let (_app, client, mock) = start_with_mock().await;
    set_subscription(&mock, "token", &json!({}));
    post_token(&client, "token").await.expect_ok();

    let revocation = json!({
        "subscriptionState": "SUBSCRIPTION_STATE_EXPIRED",
        "lineItems": [{ "productId": "pro_yearly", "expiryTime": "2026-05-01T05:00:00Z" }],
    });
    set_subscription(&mock, "token", &revocation);

    assert_eq!(
        post_token(&client, "token").await.expect_ok()["isPro"],
        false
    );
}

#[tokio::test]
async fn a_change_of_plan_ends_the_purchase_that_it_replaces() {
    let (app, first_account, mock) = start_with_mock().await;
    set_subscription(&mock, "old", &json!({}));
    post_token(&first_account, "old").await.expect_ok();

    set_subscription(&mock, "new", &json!({ "linkedPurchaseToken": "old" }));
    post_token(&app.sign_in("other@example.com").await, "new")
        .await
        .expect_ok();

    assert_eq!(
        first_account.get("/entitlements").await.expect_ok()["isPro"],
        false
    );
}

#[tokio::test]
async fn a_pending_payment_grants_nothing_and_is_not_acknowledged() {
    let (_app, client, mock) = start_with_mock().await;
    set_subscription(
        &mock,
        "token",
        &json!({ "subscriptionState": "SUBSCRIPTION_STATE_PENDING" }),
    );

    post_token(&client, "token")
        .await
        .expect_error(409, "payment_pending");

    assert!(mock.lock().unwrap().acknowledgements.is_empty());
}

#[tokio::test]
async fn a_fake_token_or_a_second_spelling_of_a_real_one_is_refused() {
    let (_app, client, mock) = start_with_mock().await;
    set_subscription(&mock, "real", &json!({}));
    let fake_receipt = build_fake_receipt("pro_monthly", "fake", 30);

    for token in [
        fake_receipt["token"].as_str().unwrap(),
        "x/../real",
        "real?x",
        "real#x",
        "re%61l",
        "re\nal",
        "real\t",
    ] {
        post_token(&client, token)
            .await
            .expect_error(422, "invalid_receipt");
    }
}

#[tokio::test]
async fn a_failed_acknowledgement_can_be_retried() {
    let (_app, client, mock) = start_with_mock().await;
    set_subscription(&mock, "token", &json!({}));
    mock.lock().unwrap().is_acknowledgement_failing = true;

    post_token(&client, "token")
        .await
        .expect_error(503, "store_unavailable");

    mock.lock().unwrap().is_acknowledgement_failing = false;
    assert_eq!(
        post_token(&client, "token").await.expect_ok()["isPro"],
        true
    );
}
