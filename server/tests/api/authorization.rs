//! Checks every operation of the API description against the rule that its test module supplies.

use std::collections::BTreeMap;

use crate::openapi::list_operations;
use crate::support::{Access, AccessRule, Client, TestApp};

/// The owner's requests run in this order, so a module lists a deletion after the rules that need
/// the entity, and `sessions`, which signs the owner out, stays last.
pub async fn collect_rules(app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let mut rules = Vec::new();
    rules.extend(crate::alerts::list_access_rules(app, owner).await);
    rules.extend(crate::apple::list_access_rules(app, owner).await);
    rules.extend(crate::auth::list_access_rules(app).await);
    rules.extend(crate::closures::list_access_rules(app, owner).await);
    rules.extend(crate::days::list_access_rules(owner).await);
    rules.extend(crate::entitlements::list_access_rules(app, owner).await);
    rules.extend(crate::guardians::list_access_rules(app, owner).await);
    rules.extend(crate::health::list_access_rules());
    rules.extend(crate::inbox::list_access_rules());
    rules.extend(crate::media::list_access_rules(app, owner).await);
    rules.extend(crate::pals::list_access_rules(app, owner).await);
    rules.extend(crate::passive_points::list_access_rules(app, owner).await);
    rules.extend(crate::points::list_access_rules(owner).await);
    rules.extend(crate::public_trips::list_access_rules(app, owner).await);
    rules.extend(crate::reels::list_access_rules(app, owner).await);
    rules.extend(crate::routes::list_access_rules(app, owner).await);
    rules.extend(crate::shares::list_access_rules(app, owner).await);
    rules.extend(crate::trips::list_access_rules(owner).await);
    rules.extend(crate::users::list_access_rules());
    rules.extend(crate::sessions::list_access_rules());
    rules
}

pub async fn send_request(client: &Client, rule: &AccessRule) -> u16 {
    let (method, _) = rule.operation.split_once(' ').unwrap();
    let client = client.with_header("content-type", &rule.content_type);
    client
        .send(method, &rule.path, rule.body.clone())
        .await
        .status
        .as_u16()
}

#[tokio::test]
async fn every_operation_has_a_rule_that_agrees_with_its_declared_security() {
    let (app, owner) = TestApp::start_signed_in().await;
    let rules = collect_rules(&app, &owner).await;

    let actual: BTreeMap<_, _> = rules
        .iter()
        .map(|rule| (rule.operation.to_owned(), rule.access == Access::Public))
        .collect();

    let expected: BTreeMap<_, _> = list_operations()
        .into_iter()
        .map(|(name, operation)| (name, operation["security"] == serde_json::json!([{}])))
        .collect();
    assert_eq!(actual, expected);
}

#[tokio::test]
async fn a_missing_malformed_or_revoked_token_is_refused_and_changes_nothing() {
    let (app, owner) = TestApp::start_signed_in().await;
    let rules = collect_rules(&app, &owner).await;
    owner.delete("/auth/session").await.expect_ok();
    let rows = app.database.dump_rows().await;

    for rule in rules.iter().filter(|rule| rule.access != Access::Public) {
        for client in [
            &app.anonymous,
            &app.anonymous.with_token("not-a-token"),
            &owner,
        ] {
            assert_eq!(send_request(client, rule).await, 401, "{}", rule.operation);
        }
    }

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn another_account_is_refused_and_changes_nothing() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;
    let rules = collect_rules(&app, &owner).await;
    let rows = app.database.dump_rows().await;

    for rule in rules.iter().filter(|rule| rule.access == Access::Owner) {
        assert_eq!(
            send_request(&other_account, rule).await,
            404,
            "{}",
            rule.operation
        );
    }

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn the_same_requests_succeed_for_the_permitted_caller() {
    let (app, owner) = TestApp::start_signed_in().await;

    for rule in collect_rules(&app, &owner).await {
        let client = if rule.access == Access::Public {
            &app.anonymous
        } else if rule.operation == "DELETE /me" {
            &app.sign_in("deleted@example.com").await
        } else {
            &owner
        };
        assert_eq!(send_request(client, &rule).await, 200, "{}", rule.operation);
    }
}
