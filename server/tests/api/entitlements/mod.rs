mod app_store;
mod play_store;
mod purchases;
mod trip_mode;
mod trip_stats;

use std::sync::Arc;

use clap::Parser;
use daymark_server::entitlements::{StoreConfig, StoreVerifier};
use serde_json::{Value, json};

use crate::support::fixtures::START_TIME_MS;
use crate::support::{Access, AccessRule, Client, Response, TestApp};

pub const DAY_MS: i64 = 86_400_000;

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    purchase_pro(owner, 30).await;
    let trip = owner.create_trip().await;
    vec![
        AccessRule::new(Access::Account, "GET /entitlements"),
        AccessRule::new(Access::Account, "POST /entitlements/verify")
            .with_json(&build_fake_receipt("pro_monthly", "first", 30)),
        AccessRule::new(Access::Owner, "GET /trips/{id}/stats")
            .with_path(&format!("{}/stats", trip.path)),
    ]
}

/// A receipt that expires `day_count` days after `START_TIME`.
fn build_fake_receipt(product_id: &str, transaction_id: &str, day_count: i64) -> Value {
    let token = json!({
        "fakeProductId": product_id,
        "transactionId": transaction_id,
        "expiresAtMs": START_TIME_MS + day_count * DAY_MS,
    });
    json!({ "store": "appStore", "token": token.to_string() })
}

async fn post_receipt(client: &Client, receipt: Value) -> Response {
    client.post("/entitlements/verify", receipt).await
}

/// Buys or renews Pro until `day_count` days after `START_TIME`.
pub async fn purchase_pro(client: &Client, day_count: i64) -> Value {
    let user = client.get("/me").await.expect_ok();
    let receipt = build_fake_receipt("pro_monthly", user["id"].as_str().unwrap(), day_count);
    post_receipt(client, receipt).await.expect_ok()
}

/// Replaces the fake verifier with the release's, configured by command-line options, and signs in.
async fn install_release_verifier(app: &mut TestApp, options: &[&str]) -> Client {
    let config = StoreConfig::parse_from([&["test"], options].concat());
    app.state.receipt_verifier = Arc::new(StoreVerifier::new(&config).unwrap());
    app.anonymous = Client::new(daymark_server::app::build_router(app.state.clone()));
    app.sign_in("owner@example.com").await
}
