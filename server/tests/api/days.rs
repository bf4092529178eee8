use serde_json::{Value, json};

use crate::support::fixtures::{build_day, build_points, override_fields};
use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(owner: &Client) -> Vec<AccessRule> {
    let (trip, day) = owner.create_trip_with_day().await;
    let create_rule = |operation| AccessRule::new(Access::Owner, operation).with_path(&day.path);
    let new_day_path = format!("/days/{}", uuid::Uuid::new_v4());
    vec![
        create_rule("GET /days/{id}"),
        create_rule("PUT /days/{id}")
            .with_path(&new_day_path)
            .with_json(&build_day(&trip)),
        create_rule("PATCH /days/{id}")
            .with_json(&json!({ "changedAtMs": 1, "note": "Rain", "state": "ended" })),
        create_rule("DELETE /days/{id}"),
    ]
}

#[tokio::test]
async fn another_account_cannot_move_a_day_into_its_own_trip() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    let other_account = app.sign_in("other@example.com").await;
    let other_trip = other_account.create_trip().await;

    other_account
        .put(&day.path, build_day(&other_trip))
        .await
        .expect_error(404, "not_found");

    assert_eq!(
        owner.get(&day.path).await.expect_ok()["tripId"],
        json!(trip.id)
    );
}

#[tokio::test]
async fn the_index_is_the_rank_by_start_time() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (trip, later_day) = owner.create_trip_with_day().await;
    let earlier_body = override_fields(
        build_day(&trip),
        &json!({ "startedAt": "2026-04-30T06:00:00Z" }),
    );

    let earlier_day = owner.create_entity("days", earlier_body).await;
    assert_eq!(owner.get(&later_day.path).await.expect_ok()["index"], 2);
    assert_eq!(
        owner.get(&trip.path).await.expect_ok()["days"][0]["id"],
        json!(earlier_day.id)
    );

    owner.delete(&earlier_day.path).await.expect_ok();
    assert_eq!(owner.get(&later_day.path).await.expect_ok()["index"], 1);
}

#[tokio::test]
async fn a_day_keeps_its_zone_and_instants_across_midnight_and_daylight_saving() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;

    for (time_zone, local_times, expected_times) in [
        (
            "Asia/Kathmandu",
            ["2026-04-10T22:00:00+05:45", "2026-04-11T06:30:00+05:45"],
            ["2026-04-10T16:15:00Z", "2026-04-11T00:45:00Z"],
        ),
        (
            "Europe/Madrid",
            ["2026-03-28T23:30:00+01:00", "2026-03-29T03:30:00+02:00"],
            ["2026-03-28T22:30:00Z", "2026-03-29T01:30:00Z"],
        ),
    ] {
        let fields = json!({ "timeZone": time_zone, "startedAt": local_times[0] });
        let day = owner
            .create_entity("days", override_fields(build_day(&trip), &fields))
            .await;

        let day = owner
            .change_fields(
                &day.path,
                0,
                json!({ "state": "ended", "endedAt": local_times[1] }),
            )
            .await;

        assert_eq!(day["timeZone"], time_zone);
        assert_eq!([&day["startedAt"], &day["endedAt"]], expected_times);
    }
}

#[tokio::test]
async fn a_delayed_pause_or_creation_does_not_reopen_an_ended_day() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    let expected = owner.end_day(&day, 0).await;

    assert_eq!(
        owner
            .change_fields(&day.path, 50, json!({ "state": "paused" }))
            .await,
        expected
    );
    assert_eq!(
        owner.put(&day.path, build_day(&trip)).await.expect_ok(),
        expected
    );
}

#[tokio::test]
async fn resuming_an_ended_day_clears_its_end() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    owner.end_day(&day, 0).await;

    let resumed = owner
        .change_fields(&day.path, 200, json!({ "state": "recording" }))
        .await;

    assert_eq!(resumed["endedAt"], Value::Null);
    assert_eq!(resumed["isFullyUploaded"], false);
}

#[tokio::test]
async fn a_day_is_fully_uploaded_when_its_late_points_arrive() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, &build_points(4..=6)).await;
    assert_eq!(owner.end_day(&day, 6).await["isFullyUploaded"], false);

    owner.upload_points(&day, &build_points(1..=3)).await;

    assert_eq!(
        owner.get(&day.path).await.expect_ok()["isFullyUploaded"],
        true
    );
}

#[tokio::test]
async fn a_note_is_kept_when_absent_and_cleared_by_null() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;

    for (offset_s, fields, expected_note) in [
        (1, json!({ "note": "Rain" }), json!("Rain")),
        (2, json!({ "startPlace": "Hut" }), json!("Rain")),
        (4, json!({ "note": null }), Value::Null),
        (3, json!({ "note": "Delayed" }), Value::Null),
    ] {
        assert_eq!(
            owner.change_fields(&day.path, offset_s, fields).await["note"],
            expected_note
        );
    }
}

#[tokio::test]
async fn a_creation_that_arrives_after_its_deletion_is_refused() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    let path = format!("/days/{}", uuid::Uuid::new_v4());

    owner.delete(&path).await.expect_ok();

    let response = owner.put(&path, build_day(&trip)).await;
    response.expect_error(410, "deleted");
}

#[tokio::test]
async fn a_deleted_day_loses_its_points_and_cannot_be_recreated() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, &build_points(1..=3)).await;

    owner.delete(&day.path).await.expect_ok();

    owner
        .put(&day.path, build_day(&trip))
        .await
        .expect_error(410, "deleted");
    owner
        .patch(&day.path, json!({ "changedAtMs": 1, "note": "Rain" }))
        .await
        .expect_error(410, "deleted");
    assert_eq!(app.count_rows("days").await, 0);
    assert_eq!(app.count_rows("track_points").await, 0);
}
