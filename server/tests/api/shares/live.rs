use serde_json::{Value, json};

use super::{SharedTrip, get_live_path, get_page_path};
use crate::support::TestApp;
use crate::support::fixtures::{Entity, build_day, build_points, override_fields};

impl SharedTrip {
    pub async fn start_next_day(&self) -> Entity {
        let fields = json!({ "startedAt": "2026-05-02T06:00:00Z" });
        self.owner
            .create_entity("days", override_fields(build_day(&self.trip), &fields))
            .await
    }
}

#[tokio::test]
async fn a_plain_request_returns_position_track_photos_and_figures() {
    let shared = SharedTrip::start().await;
    shared
        .owner
        .change_fields("/me", 1, json!({ "displayName": "Walker" }))
        .await;
    shared
        .owner
        .upload_points(&shared.day, &build_points(1..=12))
        .await;
    shared
        .owner
        .create_photo(&shared.trip, &json!({ "dayId": shared.day.id }))
        .await;

    let live = shared.load_live().await;

    assert_eq!(
        live["position"],
        json!({ "lat": 43.0012, "lon": -2.0, "altM": 112.0 })
    );
    assert_eq!(live["updatedAt"], "2026-05-01T06:01:00Z");
    assert_eq!(live["batteryPercent"], 80.0);
    assert_eq!(live["todayTotals"]["distanceM"], 120.0);
    assert_eq!(live["track"].as_array().unwrap().len(), 1);
    assert_eq!(live["snapshot"]["displayName"], "Walker");
    assert_eq!(live["snapshot"]["photos"][0]["timeZone"], "Europe/Madrid");
}

#[tokio::test]
async fn the_state_follows_the_latest_day() {
    let shared = SharedTrip::start().await;
    assert_eq!(shared.load_live().await["state"], "waiting");
    shared
        .owner
        .upload_points(&shared.day, &build_points(1..=2))
        .await;

    for (day_state, expected) in [
        ("recording", "recording"),
        ("paused", "paused"),
        ("ended", "dayEnded"),
    ] {
        shared
            .owner
            .change_fields(&shared.day.path, 1, json!({ "state": day_state }))
            .await;
        assert_eq!(shared.load_live().await["state"], expected);
    }
}

#[tokio::test]
async fn a_new_day_without_a_fix_keeps_the_previous_position() {
    let shared = SharedTrip::start().await;
    shared
        .owner
        .upload_points(&shared.day, &build_points(1..=10))
        .await;
    shared.start_next_day().await;

    let live = shared.load_live().await;

    assert_eq!(live["position"]["lat"], 43.001);
    assert_eq!(live["track"], json!([]));
    assert_eq!(live["snapshot"]["earlierTotals"]["distanceM"], 100.0);
    assert_eq!(
        live["snapshot"]["earlierLines"].as_array().unwrap().len(),
        1
    );
}

#[tokio::test]
async fn a_backlog_moves_neither_the_dot_nor_its_time_back() {
    let shared = SharedTrip::start().await;
    let today = shared.start_next_day().await;
    shared
        .owner
        .upload_points(&today, &build_points(500..=510))
        .await;
    let expected = shared.load_live().await;

    shared
        .owner
        .upload_points(&shared.day, &build_points(1..=50))
        .await;
    shared
        .owner
        .upload_points(&today, &build_points(100..=499))
        .await;

    let live = shared.poll_after(&expected).await;
    assert_eq!(live["position"], expected["position"]);
    assert_eq!(live["updatedAt"], expected["updatedAt"]);
}

#[tokio::test]
async fn an_anonymous_share_reveals_no_name_or_id() {
    let shared = SharedTrip::start().await;
    let SharedTrip {
        app,
        owner,
        trip,
        day,
        share,
    } = &shared;
    let user = owner
        .change_fields("/me", 1, json!({ "displayName": "Walker" }))
        .await;
    owner.upload_points(day, &build_points(1..=3)).await;
    let photo = owner.create_photo(trip, &json!({ "dayId": day.id })).await;
    owner.share_trip(trip, json!({ "anonymous": true })).await;

    let page = app.anonymous.get(&get_page_path(share)).await.get_text();
    let text = shared.load_live().await.to_string() + &page;

    let secrets = json!([
        "Walker",
        "Camino",
        user["id"],
        trip.id,
        day.id,
        photo["id"],
        share["id"]
    ]);
    for secret in secrets.as_array().unwrap().iter().filter_map(Value::as_str) {
        assert!(!text.contains(secret), "{secret}");
    }
}

#[tokio::test]
async fn a_token_opens_no_photo_of_another_share() {
    let shared = SharedTrip::start().await;
    shared.owner.create_photo(&shared.trip, &json!({})).await;
    let other_trip = shared.owner.create_trip().await;
    let other_share = shared.owner.share_trip(&other_trip, json!({})).await;
    let live = shared.load_live().await;

    let path = live["snapshot"]["photos"][0]["url"].as_str().unwrap();
    let path = path.replace(&get_live_path(&shared.share), &get_live_path(&other_share));

    shared
        .app
        .anonymous
        .get(&path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn an_unknown_token_is_not_found() {
    let app = TestApp::start().await;

    for token in ["unknown", "%00"] {
        app.anonymous
            .get(&format!("/live/{token}"))
            .await
            .expect_error(404, "not_found");
        let page = app.anonymous.get(&format!("/live-map/{token}")).await;
        assert_eq!(page.status, 404);
        assert!(page.get_text().contains("This link doesn’t work"));
    }
}
