use chrono::TimeDelta;
use serde_json::json;

use super::{get_reel_path, record_journey, store_video};
use crate::public_trips::journey::Journey;
use crate::support::TestApp;

#[tokio::test]
async fn an_unchanged_reel_is_not_rendered_twice() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let reel = journey.request_reel(json!({})).await;

    assert_eq!(journey.request_reel(json!({})).await, reel);
    assert_eq!(app.count_rows("apalis.jobs").await, 1);
}

#[tokio::test]
async fn a_change_of_content_gives_a_new_reel() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let reel = journey.request_reel(json!({})).await;

    journey.add_photo((0.0, 2500.0), 60).await;

    assert_ne!(journey.request_reel(json!({})).await["id"], reel["id"]);
}

#[tokio::test]
async fn only_an_account_with_pro_gets_no_watermark() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let request = json!({ "hasWatermark": false });
    assert_eq!(journey.request_reel(request).await["hasWatermark"], true);

    sqlx::query("UPDATE users SET pro_expires_at = '2027-01-01'")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(
        journey.load_reel_description(json!({})).await["has_watermark"],
        false
    );
}

#[tokio::test]
async fn a_day_reel_shows_that_day_in_the_units_of_the_account() {
    let app = TestApp::start().await;
    let mut journey = record_journey(&app).await;
    let day = journey.record_day(&[(0.0, 5000.0), (0.0, 9000.0)]).await;
    journey
        .owner
        .change_fields("/me", 1, json!({ "units": "mi" }))
        .await;

    let description = journey
        .load_reel_description(json!({ "dayId": day.id }))
        .await;

    assert_eq!(description["subtitle"], "Day 2 · 2 May 2026");
    assert_eq!(description["units"], "mi");
}

#[tokio::test]
async fn an_open_day_or_a_day_of_another_trip_has_no_reel() {
    let app = TestApp::start().await;
    let mut journey = record_journey(&app).await;
    let (open_day, _) = journey.start_day(&[(0.0, 5000.0), (0.0, 6000.0)]).await;
    let mut other_journey = Journey::start_for(&app, "other@example.com").await;
    let other_day = other_journey.record_day(&[(0.0, 0.0), (0.0, 900.0)]).await;

    for day in [open_day, other_day] {
        let path = format!("{}/reels", journey.trip.path);
        let response = journey.owner.post(&path, json!({ "dayId": day.id })).await;
        response.expect_error(409, "no_ended_day");
    }
}

#[tokio::test]
async fn the_render_limit_lasts_a_day_and_spares_existing_reels() {
    let app = TestApp::start_with_options(&["--reel-renders-per-account=1"]).await;
    let journey = record_journey(&app).await;
    let reel = journey.request_reel(json!({})).await;

    let path = format!("{}/reels", journey.trip.path);
    let response = journey.owner.post(&path, json!({ "units": "mi" })).await;
    response.expect_error(429, "rate_limited");
    assert_eq!(journey.request_reel(json!({})).await, reel);

    app.fakes.clock.advance(TimeDelta::hours(24));
    assert_eq!(
        journey.request_reel(json!({ "units": "mi" })).await["state"],
        "queued"
    );
}

#[tokio::test]
async fn the_video_is_served_in_ranges_once_it_is_ready() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let path = format!(
        "{}/video",
        get_reel_path(&journey.request_reel(json!({})).await)
    );
    journey
        .owner
        .get(&path)
        .await
        .expect_error(404, "not_found");
    store_video(&app, "0123456789").await;

    let response = journey
        .owner
        .with_header("range", "bytes=2-4")
        .get(&path)
        .await;

    assert_eq!(
        (response.status.as_u16(), response.get_text()),
        (206, "234".to_owned())
    );
    assert_eq!(response.headers["content-type"], "video/mp4");
}
