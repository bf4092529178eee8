use serde_json::{Value, json};

use super::support::{LAT, LON, Traveller, build_subject, get_path, start_with_pair};
use crate::support::TestApp;

/// Everything that `stranger` can obtain about `target` without her accepting a request.
async fn collect_responses(stranger: &Traveller, target: &Traveller) -> String {
    target.cheer_nearest().await;
    let received = target.ask_nearest().await;
    let mut responses = vec![
        stranger.get_json("/presence").await,
        stranger.cheer_nearest().await,
        stranger.get_meeting(&received).await,
        stranger.answer_request(&received, "declined").await,
    ];
    let sent = stranger.ask_nearest().await;
    let inbox = stranger.get_json("/pals/inbox").await;
    responses.extend([
        stranger.get_meeting(&sent).await,
        stranger.get_json("/inbox").await,
        stranger.block_nearest().await,
        stranger
            .block_subject(build_subject("cheer", &inbox["cheers"][0]))
            .await,
        stranger
            .block_subject(build_subject("meetRequest", &received))
            .await,
        stranger.get_json("/blocks").await,
        inbox,
        sent,
    ]);
    Value::from(responses).to_string()
}

#[tokio::test]
async fn no_response_gives_a_stranger_coordinates_a_surname_or_an_entity_id() {
    let (_app, maya, jonas) = start_with_pair().await;
    let user_id = maya.get_json("/me").await["id"]
        .as_str()
        .unwrap()
        .to_owned();

    let text = collect_responses(&jonas, &maya).await;

    assert!(text.contains("Maya"));
    let (trip_id, day_id) = (maya.trip.id.to_string(), maya.day.id.to_string());
    for secret in [
        "\"lat\"", "43.0", "-2.0", "Surname", "@", &user_id, &trip_id, &day_id,
    ] {
        assert!(!text.contains(secret), "{secret} in {text}");
    }
}

#[tokio::test]
async fn no_response_gives_an_anonymous_travellers_name_or_named_id() {
    let (_app, maya, jonas) = start_with_pair().await;
    let named_id = jonas.get_nearest_id().await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;

    let text = collect_responses(&jonas, &maya).await;

    assert!(text.contains("Traveller"));
    assert!(
        !text.contains("Maya") && !text.contains(named_id.as_str().unwrap()),
        "{text}"
    );
}

#[tokio::test]
async fn nothing_links_a_traveller_to_their_next_trip() {
    let (app, maya, jonas) = start_with_pair().await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;
    let first_id = jonas.get_nearest_id().await;
    jonas.cheer_nearest().await;
    jonas.ask_nearest().await;

    maya.end_day().await;
    Traveller::start_day(&app, maya.client, LAT).await;

    let pal = &jonas.list_pals().await[0];
    assert_ne!(pal["id"], first_id);
    assert_eq!(pal["isCheered"], false);
    jonas
        .send_cheer(&first_id)
        .await
        .expect_error(404, "not_found");
    jonas.cheer_nearest().await;
    assert_eq!(jonas.ask_nearest().await["state"], "pending");
}

#[tokio::test]
async fn a_named_id_stops_working_when_its_traveller_becomes_anonymous() {
    let (_app, maya, jonas) = start_with_pair().await;
    let named_id = jonas.get_nearest_id().await;

    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;

    jonas
        .send_cheer(&named_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn blocking_an_earlier_trips_id_does_not_show_who_is_behind_an_anonymous_one() {
    let (app, maya, jonas) = start_with_pair().await;
    let named_subject = build_subject("pal", &jonas.list_pals().await[0]);
    maya.end_day().await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;
    let mut maya = Traveller::start_day(&app, maya.client, LAT).await;
    let expected = jonas.list_pals().await;

    jonas.block_subject(named_subject).await;

    assert_eq!(jonas.list_pals().await, expected);
    assert_eq!(maya.list_pals().await, json!([]));
    maya.start_next_day(&app).await;
    assert_eq!(jonas.list_pals().await, json!([]));
}

#[tokio::test]
async fn unblocking_a_named_id_does_not_show_who_is_behind_an_anonymous_one() {
    let (app, mut maya, jonas) = start_with_pair().await;
    let block = jonas.block_nearest().await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;
    maya.start_next_day(&app).await;

    jonas
        .client
        .delete(&get_path("blocks", &block))
        .await
        .expect_ok();

    assert_eq!(jonas.list_pals().await, json!([]));
    maya.start_next_day(&app).await;
    assert_eq!(jonas.list_pal_names().await, json!(["Traveller"]));
}

#[tokio::test]
async fn blocking_an_anonymous_id_leaves_the_named_ids_cheers_and_requests() {
    let (_app, maya, jonas) = start_with_pair().await;
    maya.cheer_nearest().await;
    jonas.stop_meeting(&jonas.ask_nearest().await).await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;
    let expected = jonas.get_json("/pals/inbox").await;

    jonas.block_nearest().await;

    assert_eq!(jonas.get_json("/pals/inbox").await, expected);
}

/// Returns the stranger's list from each of 25 positions around the target.
async fn measure_distances(app: &TestApp, stranger: &Traveller) -> Vec<Value> {
    let offsets = [-0.047, -0.006, 0.0, 0.003, 0.031];
    let mut lists = Vec::new();
    for lat_offset in offsets {
        for lon_offset in offsets {
            stranger
                .move_to(app, LAT + lat_offset, LON + lon_offset)
                .await;
            lists.push(stranger.list_pals().await);
        }
    }
    lists
}

#[tokio::test]
async fn measuring_from_many_positions_gives_the_same_result_anywhere_in_a_cell() {
    let (app, maya, jonas) = start_with_pair().await;
    let (cell_lat, cell_lon): (f64, f64) = sqlx::query_as(
        "SELECT ST_Y(cell::geometry), ST_X(cell::geometry) FROM snap_to_grid($1, $2) cell",
    )
    .bind(LAT)
    .bind(LON)
    .fetch_one(&app.state.pool)
    .await
    .unwrap();
    // A second pal in the cell would expose an order that came from exact positions.
    Traveller::create(&app, "Lena", LAT).await;
    let expected = measure_distances(&app, &jonas).await;

    for (lat_offset, lon_offset) in [(0.0022, 0.003), (-0.0022, -0.003), (0.0022, -0.003)] {
        maya.move_to(&app, cell_lat + lat_offset, cell_lon + lon_offset)
            .await;
        assert_eq!(measure_distances(&app, &jonas).await, expected);
    }

    maya.move_to(&app, cell_lat + 0.0045, cell_lon).await;
    assert_ne!(measure_distances(&app, &jonas).await, expected);
}
