mod jobs;
mod requests;

use std::os::unix::fs::PermissionsExt;

use serde_json::{Value, json};

use crate::public_trips::journey::Journey;
use crate::support::{Access, AccessRule, Client, TestApp, TestDirectory};

async fn record_journey(app: &TestApp) -> Journey<'_> {
    let mut journey = Journey::start(app).await;
    journey.record_day(&[(0.0, 0.0), (0.0, 5000.0)]).await;
    journey
}

fn get_reel_path(reel: &Value) -> String {
    format!("/reels/{}", reel["id"].as_str().unwrap())
}

/// Writes a shell script named `ffmpeg`, and returns the option that makes it the encoder.
pub fn write_encoder_script(directory: &TestDirectory, script: &str) -> String {
    let path = directory.path.join("ffmpeg");
    std::fs::write(&path, format!("#!/bin/sh\n{script}\n")).unwrap();
    std::fs::set_permissions(&path, PermissionsExt::from_mode(0o700)).unwrap();
    format!("--ffmpeg-path={}", path.display())
}

/// Marks every reel as ready with `contents` as its video, and returns the file's path.
async fn store_video(app: &TestApp, contents: &str) -> std::path::PathBuf {
    let directory = app.state.settings.media.media_directory.join("video");
    std::fs::create_dir_all(&directory).unwrap();
    std::fs::write(directory.join("reel.mp4"), contents).unwrap();
    sqlx::query("UPDATE reels SET state = 'ready', directory = 'video'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    directory.join("reel.mp4")
}

pub async fn list_access_rules(app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let (trip, day) = owner.create_trip_with_day().await;
    owner.end_day(&day, 0).await;
    let request_path = format!("{}/reels", trip.path);
    let reel_path = get_reel_path(&owner.post(&request_path, json!({})).await.expect_ok());
    store_video(app, "video").await;
    vec![
        AccessRule::new(Access::Owner, "POST /trips/{id}/reels")
            .with_path(&request_path)
            .with_json(&json!({})),
        AccessRule::new(Access::Owner, "GET /reels/{id}").with_path(&reel_path),
        AccessRule::new(Access::Owner, "GET /reels/{id}/video")
            .with_path(&format!("{reel_path}/video")),
    ]
}
