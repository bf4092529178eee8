use chrono::TimeDelta;
use daymark_dev::run_due_work;
use serde_json::json;
use uuid::Uuid;

use super::support::{advance_clock, start_with_pair};
use crate::routes::pluck_field;

#[tokio::test]
async fn a_cheer_shows_for_both_travellers_and_is_pushed() {
    let (_app, maya, jonas) = start_with_pair().await;

    jonas.cheer_nearest().await;

    assert_eq!(jonas.list_pals().await[0]["isCheered"], true);
    assert_eq!(
        pluck_field(&maya.list_cheers().await, "name"),
        json!(["Jonas"])
    );
    assert_eq!(maya.list_push_types().await, json!(["cheered"]));
}

#[tokio::test]
async fn repeating_a_cheer_stores_it_once() {
    let (app, _, jonas) = start_with_pair().await;
    let cheer = json!({ "id": Uuid::new_v4(), "palId": jonas.get_nearest_id().await });

    jonas
        .client
        .post("/cheers", cheer.clone())
        .await
        .expect_ok();
    jonas.client.post("/cheers", cheer).await.expect_ok();

    assert_eq!(app.count_rows("cheers").await, 1);
}

#[tokio::test]
async fn one_travellers_cheers_reach_another_once_an_hour() {
    let (app, maya, jonas) = start_with_pair().await;
    tokio::join!(jonas.cheer_nearest(), jonas.cheer_nearest());
    assert_eq!(maya.list_push_types().await, json!(["cheered"]));

    advance_clock(&app, TimeDelta::hours(1), &[&maya, &jonas]).await;
    assert_eq!(jonas.list_pals().await[0]["isCheered"], false);
    jonas.cheer_nearest().await;

    assert_eq!(maya.list_push_types().await, json!(["cheered", "cheered"]));
}

#[tokio::test]
async fn the_thirty_first_cheer_in_an_hour_is_refused() {
    let (_app, _, jonas) = start_with_pair().await;
    let pal_id = jonas.get_nearest_id().await;
    for _ in 0..30 {
        jonas.send_cheer(&pal_id).await.expect_ok();
    }

    jonas
        .send_cheer(&pal_id)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_hidden_traveller_cannot_cheer() {
    let (_app, _, jonas) = start_with_pair().await;
    let pal_id = jonas.get_nearest_id().await;

    jonas
        .change_profile(json!({ "isVisibleToPals": false }))
        .await;

    jonas
        .send_cheer(&pal_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn cheers_and_requests_are_deleted_after_seven_days() {
    let (app, maya, jonas) = start_with_pair().await;
    jonas.cheer_nearest().await;
    jonas.ask_nearest().await;

    app.fakes.clock.advance(TimeDelta::days(7));
    run_due_work(&app.state).await.unwrap();

    assert_eq!(
        maya.get_json("/pals/inbox").await,
        json!({ "requests": [], "cheers": [] })
    );
}
