use geo::{Geodesic, Length, LineString, Point};
use serde_json::json;

use super::journey::{Journey, list_attribute_values, list_page_lines, list_photo_paths};
use crate::support::TestApp;

async fn record_two_days(app: &TestApp) -> Journey<'_> {
    let mut journey = Journey::start(app).await;
    journey
        .change_settings(1, json!({ "hasZones": false }))
        .await;
    journey.record_day(&[(0.0, 0.0), (0.0, 8000.0)]).await;
    journey.record_day(&[(0.0, 8000.0), (0.0, 11_000.0)]).await;
    journey
}

#[tokio::test]
async fn an_open_day_and_its_photos_are_not_published() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.start_day(&[(0.0, 0.0), (0.0, 5000.0)]).await;
    journey.add_photo((0.0, 2500.0), 60).await;

    let html = journey.load_html().await;

    assert!(html.contains("No days to show yet"));
    assert!(!html.contains("data-lines") && !html.contains("/photos/"));
}

#[tokio::test]
async fn a_photo_from_after_the_latest_day_waits_for_the_finish() {
    let app = TestApp::start().await;
    let journey = record_two_days(&app).await;
    journey.add_photo((0.0, 4000.0), 12 * 3600).await;
    assert!(list_photo_paths(&journey.load_html().await).is_empty());

    journey.finish_trip().await;

    assert_eq!(list_photo_paths(&journey.load_html().await).len(), 1);
}

#[tokio::test]
async fn the_latest_day_of_an_active_trip_has_no_figures_or_profile() {
    let app = TestApp::start().await;
    let journey = record_two_days(&app).await;

    let html = journey.load_html().await;

    assert!(html.contains("2 days · 8.0 km · 1–2 May 2026"));
    let (_, latest_day) = html.split_once("id=\"day-2\"").unwrap();
    assert!(!latest_day.contains("<dd>") && !latest_day.contains("profile"));
    assert!(!html.contains("2,100"));
    assert_eq!(html.matches("class=\"profile-line\"").count(), 2);
}

#[tokio::test]
async fn a_finished_trip_counts_every_day_in_the_chosen_units() {
    let app = TestApp::start().await;
    let journey = record_two_days(&app).await;
    journey.finish_trip().await;

    let path = format!("{}?units=mi&fbclid=1", journey.get_page_path().await);

    assert!(journey.load_html().await.contains("11.0<small>km"));
    assert!(
        app.anonymous
            .get(&path)
            .await
            .get_text()
            .contains("6.8<small>mi")
    );
}

#[tokio::test]
async fn a_day_has_the_date_of_its_own_time_zone() {
    let app = TestApp::start().await;
    let journey = Journey::start(&app).await;
    let day = json!({
        "tripId": journey.trip.id, "installationId": "phone",
        "startedAt": "2026-05-01T18:20:00Z", "timeZone": "Asia/Kathmandu",
    });
    let day = journey.owner.create_entity("days", day).await;
    let end = json!({ "state": "ended", "finalPointCount": 0 });
    journey.owner.change_fields(&day.path, 86_400, end).await;

    assert!(journey.load_html().await.contains("Sat 2 May"));
}

#[tokio::test]
async fn markup_in_names_and_notes_stays_text() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let text = "\"'><script>x</script>\n🏔️";
    let fields = json!({ "note": text, "endPlace": text });
    journey
        .record_day_with(&[(0.0, 0.0), (0.0, 3000.0)], fields)
        .await;
    journey
        .change_settings(1, json!({ "hasZones": false }))
        .await;
    let owner = &journey.owner;
    (owner.change_fields(&journey.trip.path, 1, json!({ "name": text }))).await;
    owner
        .change_fields("/me", 1, json!({ "displayName": text }))
        .await;

    let html = journey.load_html().await;

    let escaped = "&#34;&#39;&#62;&#60;script&#62;x&#60;/script&#62;\n🏔️";
    assert_eq!(html.matches(escaped).count(), 6);
    assert!(!html.contains("<script>"));
}

#[tokio::test]
async fn the_page_holds_no_id_and_is_not_indexed() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let day = journey.record_day(&[(0.0, 0.0), (0.0, 3000.0)]).await;

    let response = app.anonymous.get(&journey.get_page_path().await).await;

    assert_eq!(response.headers["x-robots-tag"], "noindex");
    for id in [journey.trip.id, day.id] {
        assert!(!response.get_text().contains(&id.to_string()));
    }
}

#[tokio::test]
async fn a_line_across_the_antimeridian_stays_short() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.origin = Point::new(179.99, 0.0);
    journey.record_day(&[(0.0, 0.0), (2226.0, 0.0)]).await;
    journey.finish_trip().await;

    let html = journey.load_html().await;

    let lines = list_page_lines(&html, "data-lines");
    assert_eq!(lines.len(), 1);
    let length_m = Geodesic.length(&LineString::from(lines[0].clone()));
    assert!((1000.0..1900.0).contains(&length_m), "{length_m}");
    let sketch = list_attribute_values(&html, "d").remove(2);
    assert!(
        sketch.starts_with("M0,") || sketch.starts_with("M-0,"),
        "{sketch}"
    );
}

#[tokio::test]
async fn the_link_preview_is_an_image_with_or_without_days() {
    let app = TestApp::start().await;
    let with_days = record_two_days(&app).await;
    with_days.add_photo((0.0, 9000.0), 60).await;

    for journey in [with_days, Journey::start(&app).await] {
        let path = format!("{}/preview.jpg", journey.get_page_path().await);
        let tag = format!("\"og:image\" content=\"https://daymark.example{path}\"");
        assert!(journey.load_html().await.contains(&tag));
        let image = image::load_from_memory(&app.anonymous.get(&path).await.body).unwrap();
        assert_eq!((image.width(), image.height()), (1200, 630));
    }
}

#[tokio::test]
async fn the_live_page_receives_passive_lines_as_they_arrive() {
    let app = TestApp::start().await;
    let journey = record_two_days(&app).await;
    let share = journey.owner.share_trip(&journey.trip, json!({})).await;
    let live_path = crate::shares::get_live_path(&share);
    let previous = app.anonymous.get(&live_path).await.expect_ok();

    journey.record_evening(&[(5000.0, 11_000.0)]).await;

    let poll_path = format!(
        "{live_path}?cursor={}",
        previous["cursor"].as_str().unwrap()
    );
    let update = app.anonymous.get(&poll_path).await.expect_ok();
    assert_eq!(
        update["snapshot"]["passiveLines"].as_array().unwrap().len(),
        1
    );
}
