use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{SharedTrip, get_live_path, get_page_path};
use crate::support::TestApp;

impl SharedTrip {
    async fn revoke_id(&self, id: &Value) -> Value {
        let path = format!("{}/share?shareId={}", self.trip.path, id.as_str().unwrap());
        self.owner.delete(&path).await.expect_ok()["share"].take()
    }

    async fn post_share(&self, request: Value) -> Value {
        self.owner.share_trip(&self.trip, request).await
    }

    async fn expect_ended(&self) {
        let response = self.app.anonymous.get(&get_live_path(&self.share)).await;
        response.expect_error(410, "share_ended");
    }
}

#[tokio::test]
async fn a_link_has_a_22_character_token_at_the_public_address() {
    let SharedTrip { share, .. } = SharedTrip::start().await;

    let token = share["token"].as_str().unwrap();
    assert_eq!(
        token.chars().filter(char::is_ascii_alphanumeric).count(),
        22
    );
    assert_eq!(
        share["url"],
        format!("https://daymark.example/live-map/{token}")
    );
}

#[tokio::test]
async fn a_repeated_request_returns_the_same_link() {
    let shared = SharedTrip::start().await;

    assert_eq!(shared.post_share(json!({})).await, shared.share);
    assert_eq!(
        shared.post_share(json!({ "id": shared.share["id"] })).await,
        shared.share
    );
}

#[tokio::test]
async fn a_new_share_takes_the_accounts_default_anonymity() {
    let (_app, owner) = TestApp::start_signed_in().await;
    owner
        .change_fields("/me", 1, json!({ "anonymousDefault": true }))
        .await;

    let share = owner
        .share_trip(&owner.create_trip().await, json!({}))
        .await;

    assert_eq!(share["anonymous"], true);
}

#[tokio::test]
async fn anonymity_keeps_its_newest_change() {
    let shared = SharedTrip::start().await;
    let id = &shared.share["id"];

    shared
        .post_share(json!({ "id": id, "anonymous": true, "changedAtMs": 20 }))
        .await;
    let share = shared
        .post_share(json!({ "id": id, "anonymous": false, "changedAtMs": 10 }))
        .await;

    assert_eq!(share["anonymous"], true);
}

#[tokio::test]
async fn revoking_ends_the_page_the_data_and_the_photos() {
    let shared = SharedTrip::start().await;
    shared.owner.create_photo(&shared.trip, &json!({})).await;
    let live = shared.load_live().await;

    shared
        .owner
        .delete(&format!("{}/share", shared.trip.path))
        .await
        .expect_ok();

    shared.expect_ended().await;
    let viewer = &shared.app.anonymous;
    let photo_path = live["snapshot"]["photos"][0]["url"].as_str().unwrap();
    viewer
        .get(photo_path)
        .await
        .expect_error(410, "share_ended");
    let page = viewer.get(&get_page_path(&shared.share)).await;
    assert_eq!(page.status, 410);
    assert!(page.get_text().contains("This share has ended"));
}

#[tokio::test]
async fn a_delayed_creation_does_not_undo_a_revocation() {
    let shared = SharedTrip::start().await;
    let undelivered_id = json!(Uuid::new_v4());

    for id in [&shared.share["id"], &undelivered_id] {
        shared.revoke_id(id).await;
        assert_eq!(shared.post_share(json!({ "id": id })).await, Value::Null);
    }
}

#[tokio::test]
async fn a_delayed_revocation_does_not_end_a_newer_share() {
    let shared = SharedTrip::start().await;
    shared.revoke_id(&shared.share["id"]).await;
    let newer = shared.post_share(json!({ "id": Uuid::new_v4() })).await;

    assert_eq!(shared.revoke_id(&shared.share["id"]).await, newer);
    assert_eq!(newer["tripId"], json!(shared.trip.id));
    shared.expect_ended().await;
}

#[tokio::test]
async fn a_second_phone_lists_the_share() {
    let shared = SharedTrip::start().await;
    let second_phone = shared.app.sign_in("owner@example.com").await;
    let stranger = shared.app.sign_in("other@example.com").await;

    assert_eq!(
        second_phone.get("/shares").await.expect_ok()["shares"],
        json!([shared.share])
    );
    assert_eq!(
        stranger.get("/shares").await.expect_ok()["shares"],
        json!([])
    );
}

#[tokio::test]
async fn a_second_phones_creation_keeps_the_link_and_its_anonymity() {
    let shared = SharedTrip::start().await;
    let expected = shared.post_share(json!({ "anonymous": true })).await;

    let share = shared
        .post_share(json!({ "id": Uuid::new_v4(), "anonymous": false }))
        .await;

    assert_eq!(share, expected);
}

#[tokio::test]
async fn a_second_phone_revokes_the_link_by_its_own_id() {
    let shared = SharedTrip::start().await;
    let id = json!(Uuid::new_v4());
    shared.post_share(json!({ "id": id })).await;

    shared.revoke_id(&id).await;

    shared.expect_ended().await;
}

#[tokio::test]
async fn a_share_ends_24_hours_after_its_trip_finishes_and_reopening_does_not_revive_it() {
    let shared = SharedTrip::start().await;
    let (owner, path) = (&shared.owner, &shared.trip.path);
    owner
        .change_fields(path, 0, json!({ "state": "finished" }))
        .await;

    shared
        .app
        .fakes
        .clock
        .advance(TimeDelta::hours(24) - TimeDelta::seconds(1));
    assert_eq!(shared.load_live().await["state"], "finished");
    shared.app.fakes.clock.advance(TimeDelta::seconds(1));
    shared.expect_ended().await;
    owner
        .change_fields(path, 24 * 3600, json!({ "state": "active" }))
        .await;

    shared.expect_ended().await;
}

#[tokio::test]
async fn deleting_the_trip_ends_its_share() {
    let shared = SharedTrip::start().await;

    shared.owner.delete(&shared.trip.path).await.expect_ok();

    shared.expect_ended().await;
}
