use chrono::TimeDelta;
use serde_json::json;

use super::support::{LAT, Traveller, advance_clock, start_with_pair};
use crate::routes::{find_route_entity, pluck_field};

#[tokio::test]
async fn pals_are_listed_nearest_first_with_rounded_distances() {
    let (app, maya, _) = start_with_pair().await;
    Traveller::create(&app, "Kofi", LAT + 0.09).await;
    Traveller::create(&app, "Lena", LAT).await;

    let pals = maya.list_pals().await;

    assert_eq!(pluck_field(&pals, "name"), json!(["Lena", "Jonas", "Kofi"]));
    assert_eq!(
        pluck_field(&pals, "distanceM"),
        json!([0.0, 1000.0, 10_000.0])
    );
}

#[tokio::test]
async fn a_pal_has_a_day_number_and_the_minutes_since_their_last_upload() {
    let (app, maya, mut jonas) = start_with_pair().await;
    jonas.start_next_day(&app).await;
    app.fakes.clock.advance(TimeDelta::seconds(200));

    let pal = &maya.list_pals().await[0];

    assert_eq!(
        (&pal["dayNumber"], &pal["lastSeenMin"]),
        (&json!(2), &json!(3))
    );
}

#[tokio::test]
async fn a_hidden_traveller_neither_sees_nor_is_seen() {
    let (_app, maya, jonas) = start_with_pair().await;

    maya.change_profile(json!({ "isVisibleToPals": false }))
        .await;

    assert_eq!(
        maya.get_json("/presence").await,
        json!({ "state": "hidden", "pals": [] })
    );
    assert_eq!(
        jonas.get_json("/presence").await,
        json!({ "state": "present", "pals": [] })
    );
}

#[tokio::test]
async fn a_traveller_whose_day_has_ended_neither_sees_nor_is_seen() {
    let (_app, maya, jonas) = start_with_pair().await;

    maya.end_day().await;

    assert_eq!(
        maya.get_json("/presence").await,
        json!({ "state": "absent", "pals": [] })
    );
    assert_eq!(jonas.list_pals().await, json!([]));
}

#[tokio::test]
async fn a_pal_leaves_the_list_after_two_hours_without_an_update() {
    let (app, maya, _) = start_with_pair().await;

    advance_clock(&app, TimeDelta::minutes(119), &[&maya]).await;
    assert_eq!(maya.list_pal_names().await, json!(["Jonas"]));

    advance_clock(&app, TimeDelta::minutes(1), &[&maya]).await;
    assert_eq!(maya.list_pals().await, json!([]));
}

#[tokio::test]
async fn a_distant_pal_can_be_asked_to_meet_only_on_the_same_library_route() {
    let (app, maya, _) = start_with_pair().await;
    let kofi = Traveller::create(&app, "Kofi", LAT + 0.1).await;
    let pals = maya.list_pals().await;
    assert_eq!(pluck_field(&pals, "canAskToMeet"), json!([true, false]));
    maya.send_request(&pals[1]["id"], "")
        .await
        .expect_error(422, "too_far_to_meet");

    let route = find_route_entity(&maya.client, "langtang").await;
    maya.follow_route(&route).await;
    kofi.follow_route(&route).await;

    assert_eq!(
        pluck_field(&maya.list_pals().await, "isSameRoute"),
        json!([false, true])
    );
    maya.send_request(&pals[1]["id"], "").await.expect_ok();
}

#[tokio::test]
async fn a_private_route_is_never_the_same_route() {
    let (_app, maya, jonas) = start_with_pair().await;
    let route_id = uuid::Uuid::new_v4();
    for traveller in [&maya, &jonas] {
        let fields = json!({ "routeId": route_id });
        traveller
            .client
            .change_fields(&traveller.trip.path, 2, fields)
            .await;
    }
    let line = crate::routes::encode_line(crate::routes::NORTHWARD_LINE);
    let route = json!({ "name": "Home loop", "lengthM": 11_060.0, "lines": [line] });
    maya.client
        .put(&format!("/routes/{route_id}"), route)
        .await
        .expect_ok();

    assert_eq!(jonas.list_pals().await[0]["isSameRoute"], false);
}
