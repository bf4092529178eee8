use serde_json::{Value, json};

use crate::support::fixtures::{
    START_TIME, build_batch, build_day, build_points, build_trip, override_fields,
};
use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(owner: &Client) -> Vec<AccessRule> {
    let (trip, _) = owner.create_trip_with_day().await;
    let create_rule = |operation| AccessRule::new(Access::Owner, operation).with_path(&trip.path);
    vec![
        AccessRule::new(Access::Account, "GET /trips"),
        create_rule("GET /trips/{id}"),
        create_rule("PUT /trips/{id}").with_json(&build_trip()),
        create_rule("PATCH /trips/{id}")
            .with_json(&json!({ "changedAtMs": 1, "name": "New", "state": "finished" })),
        create_rule("DELETE /trips/{id}"),
    ]
}

async fn get_only_trip(client: &Client) -> Value {
    client.get("/trips").await.expect_ok()["trips"][0].clone()
}

#[tokio::test]
async fn a_second_phone_sees_a_new_trip_with_zero_totals() {
    let (app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;

    let listed = get_only_trip(&app.sign_in("owner@example.com").await).await;

    assert_eq!(listed["id"], json!(trip.id));
    assert_eq!(listed["dayCount"], 0);
    assert_eq!(
        listed["totals"],
        json!({ "distanceM": 0.0, "movingTimeS": 0.0, "climbM": 0.0, "maxAltM": null })
    );
}

#[tokio::test]
async fn the_list_holds_nothing_of_another_account() {
    let (app, owner) = TestApp::start_signed_in().await;
    owner.create_trip().await;
    owner
        .delete(&owner.create_trip().await.path)
        .await
        .expect_ok();

    let list = app
        .sign_in("other@example.com")
        .await
        .get("/trips")
        .await
        .expect_ok();

    assert_eq!(list, json!({ "trips": [], "deletedTripIds": [] }));
}

#[tokio::test]
async fn totals_are_the_sums_of_the_days() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    for point_count in [30, 0, 20] {
        owner
            .upload_points(
                &owner.create_day(&trip).await,
                &build_points(1..=point_count),
            )
            .await;
    }

    let expected =
        json!({ "distanceM": 500.0, "movingTimeS": 250.0, "climbM": 50.0, "maxAltM": 130.0 });
    assert_eq!(owner.get(&trip.path).await.expect_ok()["totals"], expected);
    assert_eq!(get_only_trip(&owner).await["totals"], expected);
}

#[tokio::test]
async fn a_trip_is_stored_with_its_days_while_another_is_active() {
    let (app, owner) = TestApp::start_signed_in().await;
    owner.create_trip_with_day().await;

    let (trip, _) = app
        .sign_in("owner@example.com")
        .await
        .create_trip_with_day()
        .await;

    assert_eq!(owner.get(&trip.path).await.expect_ok()["dayCount"], 1);
    assert_eq!(app.count_rows("trips").await, 2);
}

#[tokio::test]
async fn a_repeated_creation_does_not_undo_a_rename() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    owner
        .change_fields(&trip.path, 1, json!({ "name": "Renamed" }))
        .await;

    assert_eq!(
        owner.put(&trip.path, build_trip()).await.expect_ok()["name"],
        "Renamed"
    );
}

#[tokio::test]
async fn a_delayed_change_does_not_undo_a_newer_one() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    let newer_fields = json!({ "name": "Newer", "state": "finished", "tripMode": true });
    let expected = owner.change_fields(&trip.path, 20, newer_fields).await;

    let older_fields = json!({ "name": "Older", "state": "active", "tripMode": false });

    assert_eq!(
        owner.change_fields(&trip.path, 10, older_fields).await,
        expected
    );
}

#[tokio::test]
async fn a_rename_and_a_finish_both_apply_in_either_order() {
    let (_app, owner) = TestApp::start_signed_in().await;

    for (rename_offset_s, finish_offset_s) in [(10, 20), (20, 10)] {
        let trip = owner.create_trip().await;
        owner
            .change_fields(&trip.path, finish_offset_s, json!({ "state": "finished" }))
            .await;
        let trip = owner
            .change_fields(&trip.path, rename_offset_s, json!({ "name": "New" }))
            .await;
        assert_eq!(
            (&trip["name"], &trip["state"]),
            (&json!("New"), &json!("finished"))
        );
    }
}

#[tokio::test]
async fn reopening_clears_the_end_time() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    let finished = owner
        .change_fields(&trip.path, 60, json!({ "state": "finished" }))
        .await;
    assert_eq!(finished["endedAt"], "2026-05-01T06:01:00Z");

    let reopened = owner
        .change_fields(&trip.path, 70, json!({ "state": "active" }))
        .await;

    assert_eq!(reopened["endedAt"], Value::Null);
}

#[tokio::test]
async fn a_finish_from_a_clock_that_was_set_back_ends_the_trip_at_its_start() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;

    let finished = owner
        .change_fields(&trip.path, -3600, json!({ "state": "finished" }))
        .await;

    assert_eq!(finished["endedAt"], START_TIME);
}

#[tokio::test]
async fn the_version_changes_with_the_detail_and_only_then() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    let mut versions = std::collections::HashSet::new();
    let mut is_version_new = async || {
        let version = get_only_trip(&owner).await["version"].clone();
        assert_eq!(owner.get(&trip.path).await.expect_ok()["version"], version);
        versions.insert(version.to_string())
    };

    assert!(is_version_new().await);
    owner.upload_points(&day, &build_points(4..=6)).await;
    assert!(is_version_new().await);
    owner.upload_points(&day, &build_points(4..=6)).await;
    assert!(!is_version_new().await);
    owner.upload_points(&day, &build_points(1..=3)).await;
    assert!(is_version_new().await);
    owner
        .change_fields(&day.path, 1, json!({ "note": "Rain" }))
        .await;
    assert!(is_version_new().await);
    owner
        .change_fields(&trip.path, 1, json!({ "name": "New" }))
        .await;
    assert!(is_version_new().await);
    owner.delete(&day.path).await.expect_ok();
    assert!(is_version_new().await);
}

#[tokio::test]
async fn deletion_removes_days_and_points_and_is_listed() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.upload_points(&day, &build_points(1..=3)).await;
    owner.end_day(&day, 3).await;

    for _ in 0..2 {
        assert_eq!(
            owner.delete(&trip.path).await.expect_ok()["id"],
            json!(trip.id)
        );
    }

    assert_eq!(
        owner.get("/trips").await.expect_ok(),
        json!({ "trips": [], "deletedTripIds": [trip.id] })
    );
    for table in ["days", "track_points", "day_geometries"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn a_delayed_write_does_not_recreate_a_deleted_trip() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    owner.delete(&trip.path).await.expect_ok();
    let rows = app.database.dump_rows().await;

    for response in [
        owner.put(&trip.path, build_trip()).await,
        owner
            .patch(&trip.path, json!({ "changedAtMs": 1, "name": "New" }))
            .await,
        owner.put(&day.path, build_day(&trip)).await,
        owner
            .post(
                &format!("{}/points", day.path),
                build_batch(&build_points(1..=3)),
            )
            .await,
    ] {
        response.expect_error(410, "deleted");
    }

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn a_creation_that_arrives_after_its_deletion_is_refused() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let path = format!("/trips/{}", uuid::Uuid::new_v4());

    owner.delete(&path).await.expect_ok();

    let response = owner.put(&path, build_trip()).await;
    response.expect_error(410, "deleted");
}

#[tokio::test]
async fn another_account_does_not_learn_of_a_deletion() {
    let (app, owner) = TestApp::start_signed_in().await;
    let trip = owner.create_trip().await;
    owner.delete(&trip.path).await.expect_ok();

    let other_account = app.sign_in("other@example.com").await;

    other_account
        .put(&trip.path, build_trip())
        .await
        .expect_error(404, "not_found");
    other_account
        .delete(&trip.path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn markup_quotes_and_emoji_in_a_name_stay_text() {
    let (_app, owner) = TestApp::start_signed_in().await;

    for name in ["<b>\"It's\"</b>\n; -- कैलाश".to_owned(), "🥾".repeat(60)] {
        let trip = owner
            .create_entity(
                "trips",
                override_fields(build_trip(), &json!({ "name": name })),
            )
            .await;
        assert_eq!(owner.get(&trip.path).await.expect_ok()["name"], name);
    }
}

#[tokio::test]
async fn a_trip_starts_with_an_earlier_day_until_that_day_is_deleted() {
    let app = TestApp::start().await;
    let client = app.sign_in("maya@example.com").await;
    let trip = client.create_trip().await;
    let day_start = "2026-04-20T06:00:00Z";
    let body = override_fields(build_day(&trip), &json!({ "startedAt": day_start }));

    let day = client.create_entity("days", body).await;
    let list = client.get("/trips").await.expect_ok();
    assert_eq!(list["trips"][0]["startedAt"], day_start);

    client.delete(&day.path).await.expect_ok();
    let detail = client.get(&trip.path).await.expect_ok();
    assert_eq!(detail["startedAt"], START_TIME);
}

#[tokio::test]
async fn a_finished_trip_ends_with_a_later_day_until_that_day_is_deleted() {
    let (_app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;
    let finish = json!({ "state": "finished", "endedAt": START_TIME });
    client.change_fields(&trip.path, 1, finish).await;
    let day_end = "2026-05-03T17:00:00Z";

    let day = client.create_day(&trip).await;
    let fields = json!({ "state": "ended", "endedAt": day_end });
    client.change_fields(&day.path, 2, fields).await;
    let list = client.get("/trips").await.expect_ok();
    assert_eq!(list["trips"][0]["endedAt"], day_end);

    client.delete(&day.path).await.expect_ok();
    let detail = client.get(&trip.path).await.expect_ok();
    assert_eq!(detail["endedAt"], START_TIME);
}

#[tokio::test]
async fn an_active_trip_with_an_ended_day_has_no_end() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (trip, day) = client.create_trip_with_day().await;

    client.end_day(&day, 0).await;

    let detail = client.get(&trip.path).await.expect_ok();
    assert_eq!(detail["endedAt"], Value::Null);
}
