mod erasure;
mod notices;

use serde_json::json;

use crate::shares::get_page_path;
use crate::support::TestApp;

#[tokio::test]
async fn every_session_of_a_deleted_account_is_refused() {
    let (app, owner) = TestApp::start_signed_in().await;
    let second_phone = app.sign_in("owner@example.com").await;

    owner.delete("/me").await.expect_ok();

    for client in [owner, second_phone] {
        client.get("/me").await.expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_repeated_deletion_succeeds_and_spares_a_new_account_with_the_same_address() {
    let (app, owner) = TestApp::start_signed_in().await;
    let expected = owner.delete("/me").await.expect_ok();
    let new_account = app.sign_in("owner@example.com").await;

    assert_eq!(owner.delete("/me").await.expect_ok(), expected);

    new_account.get("/me").await.expect_ok();
}

#[tokio::test]
async fn the_live_link_of_a_deleted_account_has_ended() {
    let (app, owner) = TestApp::start_signed_in().await;
    let share = owner
        .share_trip(&owner.create_trip().await, json!({}))
        .await;

    owner.delete("/me").await.expect_ok();

    assert_eq!(app.anonymous.get(&get_page_path(&share)).await.status, 410);
}

#[tokio::test]
async fn another_account_keeps_its_trip() {
    let (app, owner) = TestApp::start_signed_in().await;
    let other_account = app.sign_in("other@example.com").await;
    let (trip, _) = other_account.create_trip_with_day().await;
    let expected = other_account.get(&trip.path).await.expect_ok();

    owner.delete("/me").await.expect_ok();

    assert_eq!(other_account.get(&trip.path).await.expect_ok(), expected);
}
