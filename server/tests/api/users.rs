use chrono::TimeDelta;
use serde_json::json;

use crate::support::{Access, AccessRule, TestApp};

pub fn list_access_rules() -> Vec<AccessRule> {
    vec![
        AccessRule::new(Access::Account, "GET /me"),
        AccessRule::new(Access::Account, "DELETE /me"),
        AccessRule::new(Access::Account, "PATCH /me")
            .with_json(&json!({ "changedAtMs": 1, "units": "mi" })),
    ]
}

#[tokio::test]
async fn each_profile_field_keeps_its_newest_change() {
    let (_app, owner) = TestApp::start_signed_in().await;
    owner
        .change_fields("/me", 20, json!({ "displayName": " Newer " }))
        .await;

    let delayed_fields = json!({ "displayName": "Older", "units": "mi", "anonymousDefault": true });
    let user = owner.change_fields("/me", 10, delayed_fields).await;

    assert_eq!(user["displayName"], "Newer");
    assert_eq!(user["units"], "mi");
    assert_eq!(user["anonymousDefault"], true);
}

#[tokio::test]
async fn a_profile_change_affects_only_the_caller() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;

    owner
        .change_fields("/me", 0, json!({ "units": "mi" }))
        .await;

    assert_eq!(other_account.get("/me").await.expect_ok()["units"], "km");
}

#[tokio::test]
async fn is_pro_lapses_at_the_expiry_time() {
    let (app, owner) = TestApp::start_signed_in().await;
    sqlx::query("UPDATE users SET pro_expires_at = created_at + '1 hour'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(owner.get("/me").await.expect_ok()["isPro"], true);

    app.fakes.clock.advance(TimeDelta::hours(1));

    assert_eq!(owner.get("/me").await.expect_ok()["isPro"], false);
}
