use chrono::TimeDelta;
use daymark_server::media::{store_image, sweep_deleted_media};
use serde_json::json;
use uuid::Uuid;

use super::get_photo_path;
use crate::support::TestApp;
use crate::support::images::{build_jpeg, build_photo};

const FILES_PER_IMAGE: usize = 2;

async fn count_swept_images(app: &TestApp) -> usize {
    sweep_deleted_media(app.state.clone()).await.unwrap();
    app.directory.count_files() / FILES_PER_IMAGE
}

#[tokio::test]
async fn files_are_removed_with_their_photo_day_trip_or_account() {
    let (app, client) = TestApp::start_signed_in().await;
    let (trip, day) = client.create_trip_with_day().await;
    let photo = client.create_photo(&trip, &json!({})).await;
    client
        .create_photo(&trip, &json!({ "dayId": day.id }))
        .await;
    client.create_photo(&trip, &json!({})).await;
    client
        .create_photo(&client.create_trip().await, &json!({}))
        .await;

    for (path, expected_count) in [(get_photo_path(&photo), 3), (day.path, 2), (trip.path, 1)] {
        client.delete(&path).await.expect_ok();
        assert_eq!(count_swept_images(&app).await, expected_count, "{path}");
    }
    sqlx::query("DELETE FROM users")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(count_swept_images(&app).await, 0);
    assert_eq!(app.count_rows("media_deletions").await, 0);
}

#[tokio::test]
async fn only_files_whose_row_never_committed_are_removed_after_an_hour() {
    let (app, client) = TestApp::start_signed_in().await;
    client
        .create_photo(&client.create_trip().await, &json!({}))
        .await;
    store_image(&app.state, Uuid::new_v4(), "test", build_jpeg(8, 8).into())
        .await
        .unwrap();
    assert_eq!(count_swept_images(&app).await, 2);

    app.fakes.clock.advance(TimeDelta::hours(1));

    assert_eq!(count_swept_images(&app).await, 1);
}

#[tokio::test]
async fn an_unwritable_directory_is_a_server_error_that_a_retry_recovers_from() {
    let (app, client) = TestApp::start_signed_in().await;
    let fields = build_photo(&client.create_trip().await, &json!({}));
    let media_directory = &app.state.settings.media.media_directory;
    std::fs::write(media_directory, "a file where the directory should be").unwrap();

    client
        .post_photo(&fields)
        .await
        .expect_error(500, "internal");
    std::fs::remove_file(media_directory).unwrap();

    let photo = client.post_photo(&fields).await.expect_ok();
    assert_eq!(client.get(photo["url"].as_str().unwrap()).await.status, 200);
}
