use serde_json::json;

use super::SharedTrip;
use crate::support::fixtures::START_TIME_MS;

async fn set_default(shared: &SharedTrip, offset_s: i64, anonymous: bool) {
    let fields = json!({ "anonymousDefault": anonymous, "displayName": "Maya" });
    shared.owner.change_fields("/me", offset_s, fields).await;
}

#[tokio::test]
async fn switching_the_default_on_hides_the_name_on_an_open_live_page() {
    let shared = SharedTrip::start().await;
    set_default(&shared, 1, false).await;
    let previous = shared.load_live().await;
    assert!(previous.to_string().contains("Maya"));

    let fields = json!({ "anonymousDefault": true });
    shared.owner.change_fields("/me", 2, fields).await;

    let update = shared.poll_after(&previous).await;
    assert!(update["snapshot"].is_object() && !update.to_string().contains("Maya"));
}

#[tokio::test]
async fn switching_the_default_off_leaves_a_link_anonymous() {
    let shared = SharedTrip::start().await;
    set_default(&shared, 1, true).await;

    set_default(&shared, 2, false).await;

    assert!(!shared.load_live().await.to_string().contains("Maya"));
}

#[tokio::test]
async fn a_delayed_default_does_not_undo_a_newer_choice_for_the_link() {
    let shared = SharedTrip::start().await;
    let request = json!({ "anonymous": false, "changedAtMs": START_TIME_MS + 2000 });
    shared.owner.share_trip(&shared.trip, request).await;

    set_default(&shared, 1, true).await;

    assert!(shared.load_live().await.to_string().contains("Maya"));
}

#[tokio::test]
async fn a_link_that_was_requested_before_the_default_and_arrives_after_it_is_anonymous() {
    let shared = SharedTrip::start().await;
    let trip = shared.owner.create_trip().await;
    set_default(&shared, 2, true).await;

    let request = json!({ "anonymous": false, "changedAtMs": START_TIME_MS + 1000 });
    let share = shared.owner.share_trip(&trip, request).await;

    assert_eq!(share["anonymous"], true);
}
