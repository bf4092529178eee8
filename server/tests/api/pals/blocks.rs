use serde_json::{Value, json};

use super::support::{build_subject, get_path, start_with_pair};
use crate::routes::{find_route, pluck_field};

#[tokio::test]
async fn a_block_hides_each_from_the_other_until_it_is_removed() {
    let (_app, maya, jonas) = start_with_pair().await;

    let block = maya.block_nearest().await;
    assert_eq!(maya.list_pals().await, json!([]));
    assert_eq!(jonas.list_pals().await, json!([]));
    assert_eq!(jonas.get_json("/blocks").await["blocks"], json!([]));

    maya.client
        .delete(&get_path("blocks", &block))
        .await
        .expect_ok();
    assert_eq!(jonas.list_pal_names().await, json!(["Maya"]));
}

#[tokio::test]
async fn a_block_follows_a_traveller_who_becomes_anonymous() {
    let (_app, maya, jonas) = start_with_pair().await;
    maya.block_nearest().await;

    jonas
        .change_profile(json!({ "anonymousDefault": true }))
        .await;

    assert_eq!(maya.list_pals().await, json!([]));
}

#[tokio::test]
async fn a_block_from_a_cheer_unlists_its_sender_at_once() {
    let (_app, maya, jonas) = start_with_pair().await;
    let cheer = jonas.cheer_nearest().await;

    maya.block_subject(build_subject("cheer", &cheer)).await;

    assert_eq!(maya.list_pals().await, json!([]));
}

#[tokio::test]
async fn unblocking_the_current_pal_id_lists_it_at_once() {
    let (_app, maya, _) = start_with_pair().await;
    let block = maya.block_nearest().await;

    maya.client
        .delete(&get_path("blocks", &block))
        .await
        .expect_ok();

    assert_eq!(maya.list_pal_names().await, json!(["Jonas"]));
}

#[tokio::test]
async fn a_blocked_traveller_cannot_cheer_or_ask() {
    let (_app, maya, jonas) = start_with_pair().await;
    let pal_id = jonas.get_nearest_id().await;

    maya.block_nearest().await;

    jonas
        .send_cheer(&pal_id)
        .await
        .expect_error(404, "not_found");
    jonas
        .send_request(&pal_id, "")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_block_empties_the_inbox_without_telling_the_asker() {
    let (_app, maya, jonas) = start_with_pair().await;
    jonas.cheer_nearest().await;
    let request = jonas.ask_nearest().await;

    maya.block_subject(build_subject("meetRequest", &request))
        .await;

    assert_eq!(
        maya.get_json("/pals/inbox").await,
        json!({ "requests": [], "cheers": [] })
    );
    assert_eq!(jonas.list_requests().await, json!([request]));
}

#[tokio::test]
async fn a_block_ends_a_meeting_that_unblocking_does_not_resume() {
    let (_app, maya, jonas) = start_with_pair().await;
    let request = jonas.start_meeting(&maya).await;

    let block = maya.block_nearest().await;
    maya.client
        .delete(&get_path("blocks", &block))
        .await
        .expect_ok();

    let meeting = jonas.get_meeting(&request).await;
    assert_eq!(
        (&meeting["state"], &meeting["position"]),
        (&json!("ended"), &Value::Null)
    );
}

#[tokio::test]
async fn a_block_hides_closures_both_ways() {
    let (_app, maya, jonas) = start_with_pair().await;
    let (maya_route, jonas_route) = (maya.create_route().await, jonas.create_route().await);
    let maya_closure = maya.report_closure(&maya_route).await;
    let jonas_closure = jonas.report_closure(&jonas_route).await;

    maya.block_subject(build_subject("closure", &jonas_closure))
        .await;

    assert_eq!(
        maya.list_closure_ids(&maya_route).await,
        json!([maya_closure["id"]])
    );
    assert_eq!(
        jonas.list_closure_ids(&jonas_route).await,
        json!([jonas_closure["id"]])
    );
    assert_eq!(
        find_route(&jonas.client, "weekend").await["closureCount"],
        1
    );
    let photo_path = format!("{}/photo/display", get_path("closures", &maya_closure));
    jonas
        .client
        .get(&photo_path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn blocking_a_closure_does_not_show_who_reported_it() {
    let (app, maya, mut jonas) = start_with_pair().await;
    let closure = jonas.report_closure(&jonas.create_route().await).await;

    let block = maya.block_subject(build_subject("closure", &closure)).await;

    assert_eq!(block["name"], Value::Null);
    assert_eq!(maya.list_pal_names().await, json!(["Jonas"]));
    maya.cheer_nearest().await;
    assert_eq!(jonas.list_cheers().await, json!([]));
    assert_eq!(jonas.list_pals().await, json!([]));
    jonas.start_next_day(&app).await;
    assert_eq!(maya.list_pals().await, json!([]));
}

#[tokio::test]
async fn blocking_a_pal_does_not_show_which_closures_are_theirs() {
    let (_app, maya, jonas) = start_with_pair().await;
    let route = maya.create_route().await;
    let closure = jonas.report_closure(&jonas.create_route().await).await;

    maya.block_nearest().await;

    assert_eq!(maya.list_closure_ids(&route).await, json!([closure["id"]]));
}

#[tokio::test]
async fn blocking_a_closure_leaves_a_request_to_its_reporter_pending_for_the_asker() {
    let (_app, maya, jonas) = start_with_pair().await;
    let closure = jonas.report_closure(&jonas.create_route().await).await;
    let request = maya.ask_nearest().await;

    maya.block_subject(build_subject("closure", &closure)).await;

    assert_eq!(maya.list_requests().await, json!([request]));
    assert_eq!(jonas.list_requests().await, json!([]));
}

#[tokio::test]
async fn blocking_a_closure_ends_a_meeting_with_its_reporter() {
    let (_app, maya, jonas) = start_with_pair().await;
    let closure = jonas.report_closure(&jonas.create_route().await).await;
    let request = maya.start_meeting(&jonas).await;

    maya.block_subject(build_subject("closure", &closure)).await;

    assert_eq!(jonas.get_meeting(&request).await["state"], "ended");
}

#[tokio::test]
async fn the_blocked_list_does_not_merge_a_named_and_an_anonymous_traveller() {
    let (_app, maya, jonas) = start_with_pair().await;
    let cheer = jonas.cheer_nearest().await;
    jonas
        .change_profile(json!({ "anonymousDefault": true }))
        .await;

    let anonymous_block = maya.block_nearest().await;
    let named_block = maya.block_subject(build_subject("cheer", &cheer)).await;

    assert_eq!(
        (&anonymous_block["name"], &named_block["name"]),
        (&Value::Null, &json!("Jonas"))
    );
    assert_eq!(
        maya.get_json("/blocks").await["blocks"]
            .as_array()
            .unwrap()
            .len(),
        2
    );
}

#[tokio::test]
async fn a_block_stops_nearby_alerts_both_ways_including_one_already_sent() {
    let (_app, maya, jonas) = start_with_pair().await;
    maya.send_sos().await;
    assert_eq!(
        pluck_field(&jonas.list_nearby_alerts().await, "kind"),
        json!(["sos"])
    );

    maya.block_nearest().await;
    jonas.send_sos().await;

    assert_eq!(jonas.list_nearby_alerts().await, json!([]));
    assert_eq!(maya.list_nearby_alerts().await, json!([]));
}

#[tokio::test]
async fn a_delayed_block_does_not_undo_its_removal() {
    let (_app, maya, _) = start_with_pair().await;
    let block = maya.block_nearest().await;
    maya.client
        .delete(&get_path("blocks", &block))
        .await
        .expect_ok();

    let body = json!({ "id": block["id"], "subject": { "type": "pal", "id": block["subjectId"] } });

    maya.client
        .post("/blocks", body)
        .await
        .expect_error(410, "deleted");
}
