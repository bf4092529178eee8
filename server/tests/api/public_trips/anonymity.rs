use serde_json::{Value, json};

use super::journey::Journey;
use crate::support::TestApp;
use crate::support::fixtures::START_TIME_MS;

async fn set_default(journey: &Journey<'_>, offset_s: i64, anonymous: bool) {
    let fields = json!({ "anonymousDefault": anonymous });
    journey.owner.change_fields("/me", offset_s, fields).await;
}

async fn share_trip(journey: &Journey<'_>, offset_s: i64, anonymous: bool) {
    let body = json!({ "anonymous": anonymous, "changedAtMs": START_TIME_MS + offset_s * 1000 });
    journey.owner.share_trip(&journey.trip, body).await;
}

async fn show_name(journey: &Journey<'_>, offset_s: i64) -> Value {
    (journey.change_settings(offset_s, json!({ "anonymous": false }))).await
}

#[tokio::test]
async fn hiding_the_name_on_the_live_share_hides_it_on_an_existing_page() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    show_name(&journey, 1).await;

    share_trip(&journey, 2, true).await;

    assert!(!journey.load_html().await.contains("Camino"));
}

#[tokio::test]
async fn switching_the_default_on_hides_the_name_on_an_existing_page() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    show_name(&journey, 1).await;

    set_default(&journey, 2, true).await;

    assert!(!journey.load_html().await.contains("Camino"));
}

#[tokio::test]
async fn showing_the_name_elsewhere_leaves_the_page_anonymous() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    set_default(&journey, 1, true).await;
    journey.load_settings().await;

    set_default(&journey, 2, false).await;
    share_trip(&journey, 3, false).await;

    assert!(!journey.load_html().await.contains("Camino"));
}

#[tokio::test]
async fn a_delayed_change_elsewhere_does_not_undo_a_newer_choice_for_the_page() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    let expected = show_name(&journey, 3).await;

    set_default(&journey, 1, true).await;
    share_trip(&journey, 2, true).await;

    assert_eq!(journey.load_settings().await, expected);
}
