use chrono::TimeDelta;
use serde_json::json;

use super::{build_fake_receipt, install_release_verifier, post_receipt, purchase_pro};
use crate::support::TestApp;

#[tokio::test]
async fn a_purchase_makes_the_account_pro() {
    let (_app, client) = TestApp::start_signed_in().await;

    let entitlements = purchase_pro(&client, 30).await;

    let expected = json!({
        "isPro": true, "proExpiresAt": "2026-05-31T06:00:00Z", "plan": "monthly", "freeTripId": null,
    });
    assert_eq!(entitlements, expected);
    assert_eq!(client.get("/entitlements").await.expect_ok(), expected);
    assert_eq!(client.get("/me").await.expect_ok()["isPro"], true);
}

#[tokio::test]
async fn pro_lapses_at_its_expiry_and_returns_with_a_renewal() {
    let (app, client) = TestApp::start_signed_in().await;
    purchase_pro(&client, 30).await;

    app.fakes.clock.advance(TimeDelta::days(30));

    assert_eq!(
        client.get("/entitlements").await.expect_ok()["isPro"],
        false
    );
    assert_eq!(purchase_pro(&client, 30).await["isPro"], false);
    assert_eq!(purchase_pro(&client, 60).await["isPro"], true);
}

#[tokio::test]
async fn the_purchase_that_expires_last_applies() {
    let (_app, client) = TestApp::start_signed_in().await;
    let receipt = build_fake_receipt("pro_yearly", "yearly", 365);
    let yearly = post_receipt(&client, receipt).await.expect_ok();

    assert_eq!(purchase_pro(&client, 30).await, yearly);
    assert_eq!(yearly["plan"], "yearly");
}

#[tokio::test]
async fn a_purchase_is_bound_to_its_first_account() {
    let (app, buyer) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;
    post_receipt(&buyer, build_fake_receipt("pro_monthly", "shared", 30))
        .await
        .expect_ok();
    let rows = app.database.dump_rows().await;

    let response = post_receipt(
        &other_account,
        build_fake_receipt("pro_monthly", "shared", 60),
    )
    .await;

    response.expect_error(409, "purchase_in_use");
    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn an_unconfigured_release_accepts_no_receipt() {
    let mut app = TestApp::start().await;
    let client = install_release_verifier(&mut app, &[]).await;

    for store in ["appStore", "playStore"] {
        let mut receipt = build_fake_receipt("pro_monthly", "fake", 30);
        receipt["store"] = json!(store);
        post_receipt(&client, receipt)
            .await
            .expect_error(503, "store_not_configured");
    }
}
