use serde_json::{Value, json};
use tokio::task::JoinSet;

use super::get_photo_path;
use crate::support::fixtures::Entity;
use crate::support::images::build_photo;
use crate::support::{Client, TestApp};

async fn import_photos(client: &Client, trip: &Entity, count: usize) {
    for _ in 0..count {
        client
            .create_photo(trip, &json!({ "source": "import" }))
            .await;
    }
}

async fn list_photos(client: &Client, trip: &Entity) -> Value {
    client
        .get(&format!("{}/photos", trip.path))
        .await
        .expect_ok()["photos"]
        .take()
}

#[tokio::test]
async fn a_photo_keeps_its_day_and_its_southern_and_western_coordinates() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (trip, day) = client.create_trip_with_day().await;
    let fields = json!({ "dayId": day.id, "lat": -50.94, "lon": -73.41 });

    client.create_photo(&trip, &fields).await;

    let photo = &list_photos(&client, &trip).await[0];
    assert_eq!(
        json!({ "dayId": photo["dayId"], "lat": photo["lat"], "lon": photo["lon"] }),
        fields
    );
}

#[tokio::test]
async fn a_repeated_upload_stores_one_photo() {
    let (app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;
    let fields = build_photo(&trip, &json!({ "fingerprint": "same" }));

    let first = client.post_photo(&fields).await.expect_ok();
    let second = client.post_photo(&fields).await.expect_ok();

    assert_eq!(first, second);
    assert_eq!(app.directory.count_files(), 2);
}

#[tokio::test]
async fn a_fingerprint_is_refused_a_second_time_in_the_same_trip_only() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (trip, other_trip) = (client.create_trip().await, client.create_trip().await);
    let fields = json!({ "source": "import", "fingerprint": "same" });
    client.create_photo(&trip, &fields).await;

    client
        .post_photo(&build_photo(&trip, &fields))
        .await
        .expect_error(409, "duplicate_photo");
    client.create_photo(&other_trip, &fields).await;
}

#[tokio::test]
async fn concurrent_imports_of_a_free_account_stop_at_twenty() {
    let (app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;
    import_photos(&client, &trip, 18).await;

    let mut uploads = JoinSet::new();
    for _ in 0..5 {
        let (client, fields) = (
            client.clone(),
            build_photo(&trip, &json!({ "source": "import" })),
        );
        uploads.spawn(async move { client.post_photo(&fields).await.status.as_u16() });
    }
    let mut statuses = uploads.join_all().await;

    statuses.sort_unstable();
    assert_eq!(statuses, [200, 200, 402, 402, 402]);
    assert_eq!(app.count_rows("photos").await, 20);
}

#[tokio::test]
async fn camera_photos_are_outside_the_import_limit() {
    let (_app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;

    client.create_photo(&trip, &json!({})).await;
    import_photos(&client, &trip, 20).await;
    client.create_photo(&trip, &json!({})).await;

    assert_eq!(
        list_photos(&client, &trip).await.as_array().unwrap().len(),
        22
    );
}

#[tokio::test]
async fn pro_lifts_the_import_limit() {
    let (app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;
    import_photos(&client, &trip, 20).await;
    let fields = build_photo(&trip, &json!({ "source": "import" }));
    client
        .post_photo(&fields)
        .await
        .expect_error(402, "pro_required");

    let statement = sqlx::query("UPDATE users SET pro_expires_at = '2030-01-01'");
    statement.execute(&app.state.pool).await.unwrap();

    client.post_photo(&fields).await.expect_ok();
}

#[tokio::test]
async fn a_delayed_move_does_not_undo_a_newer_one() {
    let (_app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;
    let path = get_photo_path(&client.create_photo(&trip, &json!({})).await);

    client
        .change_fields(&path, 20, json!({ "lat": 2, "lon": 2 }))
        .await;
    let photo = client
        .change_fields(&path, 10, json!({ "lat": 1, "lon": 1 }))
        .await;

    assert_eq!(photo["lat"], 2.0);
}

#[tokio::test]
async fn an_upload_that_arrives_after_its_deletion_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;
    let fields = build_photo(&client.create_trip().await, &json!({}));

    client.delete(&get_photo_path(&fields)).await.expect_ok();

    client
        .post_photo(&fields)
        .await
        .expect_error(410, "deleted");
}

#[tokio::test]
async fn a_day_of_another_trip_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;
    let (_, day) = client.create_trip_with_day().await;
    let fields = build_photo(&client.create_trip().await, &json!({ "dayId": day.id }));

    client
        .post_photo(&fields)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn an_invalid_part_is_named() {
    let (_app, client) = TestApp::start_signed_in().await;
    let trip = client.create_trip().await;

    for (field, value) in [
        ("lat", "NaN"),
        ("lon", "181"),
        ("takenAt", "today"),
        ("fingerprint", "\0"),
    ] {
        let fields = build_photo(&trip, &json!({ field: value }));
        client.post_photo(&fields).await.expect_invalid_field(field);
    }
}
