use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use chrono::TimeDelta;
use daymark_dev::run_due_work;
use serde_json::json;

use super::{get_reel_path, record_journey, store_video, write_encoder_script};
use crate::support::images::build_jpeg;
use crate::support::{TestApp, TestDirectory};

/// Serves one image for every path, until the test's runtime ends. Returns the tile option.
async fn start_tile_server(request_count: Arc<AtomicUsize>) -> String {
    let router = axum::Router::new().fallback(async move || {
        request_count.fetch_add(1, Ordering::Relaxed);
        build_jpeg(8, 8)
    });
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(async { axum::serve(listener, router).await });
    format!("--reel-tile-url=http://{address}/{{z}}/{{x}}/{{y}}")
}

async fn execute_sql(app: &TestApp, statement: &'static str) {
    sqlx::query(statement)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn a_job_fetches_tiles_and_renders_a_video_that_is_then_reused() {
    let request_count = Arc::new(AtomicUsize::new(0));
    let tile_option = start_tile_server(request_count.clone()).await;
    let app = TestApp::start_with_options(&[&tile_option, "--reel-tile-attribution=Tiles"]).await;
    let journey = record_journey(&app).await;
    let id = journey.request_reel(json!({})).await["id"].take();

    run_due_work(&app.state).await.unwrap();

    let reel = journey.request_reel(json!({})).await;
    assert_eq!((&reel["id"], &reel["state"]), (&id, &json!("ready")));
    let video = journey.owner.get(reel["videoUrl"].as_str().unwrap()).await;
    assert_eq!(&video.body[4..8], b"ftyp");
    assert!(request_count.load(Ordering::Relaxed) > 0);
    assert_eq!(app.count_rows("media_deletions").await, 0);
}

#[tokio::test]
async fn a_reel_whose_tiles_time_out_is_rendered_without_them_and_not_reused() {
    // Connections wait in the listener's backlog, and get no response.
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    let app = TestApp::start_with_options(&[
        &format!("--reel-tile-url=http://{address}/{{z}}/{{x}}/{{y}}"),
        "--reel-tile-attribution=Tiles",
        "--reel-tile-timeout-s=1",
    ])
    .await;
    let journey = record_journey(&app).await;
    let path = get_reel_path(&journey.request_reel(json!({})).await);

    run_due_work(&app.state).await.unwrap();

    assert_eq!(journey.owner.get(&path).await.expect_ok()["state"], "ready");
    assert_eq!(journey.request_reel(json!({})).await["state"], "queued");
}

#[tokio::test]
async fn a_hung_encoder_fails_the_reel_and_a_new_request_retries_it() {
    let directory = TestDirectory::create();
    let ffmpeg_option = write_encoder_script(&directory, "exec sleep 600");
    let app = TestApp::start_with_options(&[&ffmpeg_option, "--reel-timeout-s=1"]).await;
    let journey = record_journey(&app).await;
    let path = get_reel_path(&journey.request_reel(json!({})).await);

    run_due_work(&app.state).await.unwrap();

    assert_eq!(
        journey.owner.get(&path).await.expect_ok()["state"],
        "failed"
    );
    assert_eq!(journey.request_reel(json!({})).await["state"], "queued");
}

#[tokio::test]
async fn the_directory_of_a_failed_render_is_removed_after_an_hour() {
    let app = TestApp::start_with_options(&["--ffmpeg-path=false"]).await;
    let journey = record_journey(&app).await;
    journey.request_reel(json!({})).await;
    run_due_work(&app.state).await.unwrap();
    let directory: String = sqlx::query_scalar("SELECT directory FROM media_deletions")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    let path = app.state.settings.media.media_directory.join(directory);
    std::fs::write(path.join("video.partial"), "video").unwrap();

    app.fakes.clock.advance(TimeDelta::hours(1));
    run_due_work(&app.state).await.unwrap();

    assert!(!path.exists());
}

#[tokio::test]
async fn a_render_whose_server_died_fails_when_its_lease_expires() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let path = get_reel_path(&journey.request_reel(json!({})).await);
    execute_sql(&app, "UPDATE reels SET state = 'rendering'").await;

    app.fakes.clock.advance(TimeDelta::minutes(1));
    run_due_work(&app.state).await.unwrap();

    assert_eq!(
        journey.owner.get(&path).await.expect_ok()["state"],
        "failed"
    );
}

#[tokio::test]
async fn a_queued_reel_whose_job_was_lost_gets_another() {
    let app = TestApp::start().await;
    record_journey(&app).await.request_reel(json!({})).await;
    execute_sql(&app, "DELETE FROM apalis.jobs").await;

    app.fakes.clock.advance(TimeDelta::minutes(1));
    (daymark_server::reels::recover_interrupted_reels(app.state.clone()).await).unwrap();

    assert_eq!(app.count_rows("apalis.jobs").await, 1);
}

#[tokio::test]
async fn a_reel_and_its_file_are_removed_after_a_week() {
    let app = TestApp::start().await;
    let journey = record_journey(&app).await;
    let path = get_reel_path(&journey.request_reel(json!({})).await);
    let video_path = store_video(&app, "video").await;

    app.fakes.clock.advance(TimeDelta::days(8));
    // The first run deletes the row, and the second sweeps its directory.
    run_due_work(&app.state).await.unwrap();
    run_due_work(&app.state).await.unwrap();

    journey
        .owner
        .get(&path)
        .await
        .expect_error(404, "not_found");
    assert!(!video_path.exists());
}
