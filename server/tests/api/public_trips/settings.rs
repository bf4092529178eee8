use serde_json::json;

use super::journey::{DAY_S, Journey, list_photo_paths};
use crate::support::TestApp;

/// Returns the journey, and the addresses of its page, photo and preview.
async fn publish_journey(app: &TestApp) -> (Journey<'_>, [String; 3]) {
    let mut journey = Journey::start(app).await;
    journey.record_day(&[(0.0, 0.0), (0.0, 5000.0)]).await;
    journey.add_photo((0.0, 2500.0), 60).await;
    let page_path = journey.get_page_path().await;
    let photo_path = list_photo_paths(&journey.load_html().await).remove(0);
    let preview_path = format!("{page_path}/preview.jpg");
    (journey, [page_path, photo_path, preview_path])
}

async fn expect_status(app: &TestApp, paths: &[String], expected: u16) {
    for path in paths {
        assert_eq!(app.anonymous.get(path).await.status, expected, "{path}");
    }
}

#[tokio::test]
async fn a_trip_has_one_unguessable_address_with_zones_on() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;

    let page = journey.load_settings().await;

    let slug = page["slug"].as_str().unwrap();
    assert_eq!(slug.len(), 22);
    assert_eq!(
        page["url"],
        format!("https://daymark.example/public-trip/{slug}")
    );
    assert_eq!(page["hasZones"], true);
    assert_eq!(journey.load_settings().await, page);
}

#[tokio::test]
async fn switching_off_hides_the_page_and_its_images_until_it_is_switched_on() {
    let app = TestApp::start().await;
    let (journey, paths) = publish_journey(&app).await;

    journey
        .change_settings(1, json!({ "isEnabled": false }))
        .await;
    expect_status(&app, &paths, 404).await;

    journey
        .change_settings(2, json!({ "isEnabled": true }))
        .await;
    expect_status(&app, &paths, 200).await;
}

#[tokio::test]
async fn a_repeated_reset_replaces_the_address_once() {
    let app = TestApp::start().await;
    let (journey, paths) = publish_journey(&app).await;
    let reset = json!({ "revokedSlug": journey.load_settings().await["slug"] });

    let page = journey.change_settings(1, reset.clone()).await;

    assert_eq!(journey.change_settings(1, reset).await, page);
    expect_status(&app, &paths, 404).await;
    expect_status(&app, &list_photo_paths(&journey.load_html().await), 200).await;
}

#[tokio::test]
async fn deleting_the_trip_removes_its_page() {
    let app = TestApp::start().await;
    let (journey, paths) = publish_journey(&app).await;

    journey.owner.delete(&journey.trip.path).await.expect_ok();

    expect_status(&app, &paths, 404).await;
}

#[tokio::test]
async fn a_delayed_change_does_not_undo_a_newer_one() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    let newer = json!({ "isEnabled": false, "hasZones": true, "anonymous": true });
    let expected = journey.change_settings(2, newer).await;

    let older = json!({ "isEnabled": true, "hasZones": false, "anonymous": false });

    assert_eq!(journey.change_settings(1, older).await, expected);
}

#[tokio::test]
async fn the_page_follows_the_default_anonymity_until_the_owner_chooses() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    let account = json!({ "displayName": "Walker", "anonymousDefault": true });
    journey.owner.change_fields("/me", 1, account).await;
    let html = journey.load_html().await;
    assert!(!html.contains("Walker") && !html.contains("Camino"));

    journey
        .change_settings(1, json!({ "anonymous": false }))
        .await;

    let html = journey.load_html().await;
    assert!(html.contains("Walker") && html.contains("Camino"));
}

#[tokio::test]
async fn a_trip_that_is_shared_anonymously_gets_an_anonymous_page() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    (journey
        .owner
        .share_trip(&journey.trip, json!({ "anonymous": true })))
    .await;

    assert_eq!(journey.load_settings().await["anonymous"], true);
}

#[tokio::test]
async fn a_change_from_a_clock_in_the_future_does_not_block_later_ones() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    journey
        .change_settings(365 * DAY_S, json!({ "hasZones": false }))
        .await;
    app.fakes.clock.advance(chrono::TimeDelta::days(2));

    let page = journey
        .change_settings(2 * DAY_S, json!({ "hasZones": true }))
        .await;

    assert_eq!(page["hasZones"], true);
}
