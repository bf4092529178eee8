use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::support::{LAT, LON, Traveller, advance_clock, start_with_pair};
use crate::routes::pluck_field;

async fn assert_no_positions(request: &Value, travellers: [&Traveller; 2]) {
    for traveller in travellers {
        assert_eq!(
            traveller.get_meeting(request).await["position"],
            Value::Null
        );
    }
}

#[tokio::test]
async fn a_request_reaches_the_inbox_and_shares_nothing_yet() {
    let (_app, maya, jonas) = start_with_pair().await;

    let request = jonas.ask_nearest().await;

    let received = &maya.list_requests().await[0];
    assert_eq!(received["name"], "Jonas");
    assert_eq!(received["message"], "Tea at one?");
    assert_eq!(received["palId"], maya.get_nearest_id().await);
    assert_eq!(maya.list_push_types().await, json!(["meetRequested"]));
    assert_no_positions(&request, [&maya, &jonas]).await;
}

#[tokio::test]
async fn repeating_a_request_changes_nothing() {
    let (_app, maya, jonas) = start_with_pair().await;
    let body =
        json!({ "id": Uuid::new_v4(), "palId": jonas.get_nearest_id().await, "message": "" });

    let first = jonas.client.post("/meet", body.clone()).await.expect_ok();

    assert_eq!(jonas.client.post("/meet", body).await.expect_ok(), first);
    assert_eq!(maya.list_push_types().await, json!(["meetRequested"]));
}

#[tokio::test]
async fn a_message_may_have_200_characters() {
    let (_app, _, jonas) = start_with_pair().await;
    let pal_id = jonas.get_nearest_id().await;

    jonas
        .send_request(&pal_id, &"é".repeat(201))
        .await
        .expect_invalid_field("message");
    jonas
        .send_request(&pal_id, &"é".repeat(200))
        .await
        .expect_ok();
}

#[tokio::test]
async fn accepting_shows_each_the_others_position() {
    let (_app, maya, jonas) = start_with_pair().await;

    let request = jonas.start_meeting(&maya).await;

    let position = &jonas.get_meeting(&request).await["position"];
    assert_eq!(
        (&position["lat"], &position["lon"]),
        (&json!(LAT), &json!(LON))
    );
    assert_eq!(
        maya.get_meeting(&request).await["position"]["lat"],
        LAT + 0.01
    );
    assert_eq!(jonas.list_push_types().await, json!(["meetAccepted"]));
}

#[tokio::test]
async fn the_asker_cannot_accept_their_own_request() {
    let (_app, _, jonas) = start_with_pair().await;

    assert_eq!(jonas.start_meeting(&jonas).await["state"], "pending");
}

#[tokio::test]
async fn a_position_is_rounded_if_its_owner_is_or_was_anonymous() {
    let (app, maya, jonas) = start_with_pair().await;
    maya.change_profile(json!({ "anonymousDefault": true }))
        .await;
    let request = jonas.start_meeting(&maya).await;
    let position = jonas.get_meeting(&request).await["position"].clone();

    maya.change_profile(json!({ "anonymousDefault": false }))
        .await;
    maya.move_to(&app, LAT + 0.0001, LON).await;
    jonas
        .change_profile(json!({ "anonymousDefault": true }))
        .await;

    assert_ne!(position["lat"], LAT);
    assert_eq!(jonas.get_meeting(&request).await["position"], position);
    assert_ne!(
        maya.get_meeting(&request).await["position"]["lat"],
        LAT + 0.01
    );
}

#[tokio::test]
async fn positions_are_hidden_both_ways_between_end_day_and_the_next_day() {
    let (app, mut maya, jonas) = start_with_pair().await;
    let request = jonas.start_meeting(&maya).await;

    maya.end_day().await;
    assert_no_positions(&request, [&maya, &jonas]).await;

    maya.start_next_day(&app).await;
    assert_eq!(jonas.get_meeting(&request).await["position"]["lat"], LAT);
}

#[tokio::test]
async fn either_side_can_stop_sharing_for_good() {
    let (_app, maya, jonas) = start_with_pair().await;
    for stopper in [&maya, &jonas] {
        let request = jonas.start_meeting(&maya).await;

        stopper.stop_meeting(&request).await;

        assert_eq!(
            maya.answer_request(&request, "accepted").await["state"],
            "ended"
        );
        assert_no_positions(&request, [&maya, &jonas]).await;
    }
}

#[tokio::test]
async fn sharing_ends_24_hours_after_the_first_acceptance() {
    let (app, maya, jonas) = start_with_pair().await;
    let request = jonas.ask_nearest().await;
    app.fakes.clock.advance(TimeDelta::hours(5));
    maya.answer_request(&request, "accepted").await;

    advance_clock(&app, TimeDelta::minutes(24 * 60 - 1), &[&maya, &jonas]).await;
    maya.answer_request(&request, "accepted").await;
    assert_eq!(jonas.get_meeting(&request).await["position"]["lat"], LAT);

    app.fakes.clock.advance(TimeDelta::minutes(1));
    assert_no_positions(&request, [&maya, &jonas]).await;
}

#[tokio::test]
async fn a_request_cannot_be_accepted_after_24_hours() {
    let (app, maya, jonas) = start_with_pair().await;
    let request = jonas.ask_nearest().await;

    app.fakes.clock.advance(TimeDelta::hours(24));

    assert_eq!(
        maya.answer_request(&request, "accepted").await["state"],
        "expired"
    );
}

#[tokio::test]
async fn a_withdrawn_request_cannot_be_accepted() {
    let (_app, maya, jonas) = start_with_pair().await;
    let request = jonas.ask_nearest().await;

    jonas.stop_meeting(&request).await;

    assert_eq!(
        maya.answer_request(&request, "accepted").await["state"],
        "expired"
    );
}

#[tokio::test]
async fn the_asker_cannot_tell_a_decline_from_no_answer() {
    let (app, maya, jonas) = start_with_pair().await;
    let request = jonas.ask_nearest().await;

    assert_eq!(
        maya.answer_request(&request, "declined").await["state"],
        "declined"
    );

    assert_eq!(jonas.list_requests().await, json!([request]));
    assert_eq!(jonas.list_push_types().await, json!([]));
    app.fakes.clock.advance(TimeDelta::hours(24));
    assert_eq!(jonas.get_meeting(&request).await["state"], "expired");
}

#[tokio::test]
async fn asking_again_after_a_decline_does_not_reach_the_recipient() {
    let (app, maya, jonas) = start_with_pair().await;
    maya.answer_request(&jonas.ask_nearest().await, "declined")
        .await;
    advance_clock(&app, TimeDelta::days(2), &[&maya, &jonas]).await;

    assert_eq!(jonas.ask_nearest().await["state"], "pending");

    assert_eq!(
        pluck_field(&maya.list_requests().await, "state"),
        json!(["declined"])
    );
    assert_eq!(maya.list_push_types().await, json!(["meetRequested"]));
}

#[tokio::test]
async fn two_travellers_have_one_open_request_at_a_time() {
    let (_app, maya, jonas) = start_with_pair().await;
    jonas.ask_nearest().await;

    for traveller in [&maya, &jonas] {
        let pal_id = traveller.get_nearest_id().await;
        traveller
            .send_request(&pal_id, "")
            .await
            .expect_error(409, "already_asked");
    }
}

#[tokio::test]
async fn the_fourth_request_to_one_pal_in_a_day_is_refused() {
    let (_app, _, jonas) = start_with_pair().await;
    for _ in 0..3 {
        jonas.stop_meeting(&jonas.ask_nearest().await).await;
    }

    let response = jonas.send_request(&jonas.get_nearest_id().await, "").await;

    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn the_eleventh_request_in_a_day_is_refused() {
    let (app, mut maya, jonas) = start_with_pair().await;
    for _ in 0..10 {
        jonas.ask_nearest().await;
        maya = Traveller::start_day(&app, maya.client, LAT).await;
    }

    let response = jonas.send_request(&jonas.get_nearest_id().await, "").await;

    response.expect_error(429, "rate_limited");
}
