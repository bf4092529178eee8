//! The bound on buffered bodies. A request without `Content-Length` counts as the largest upload.

use std::time::Duration;

use axum::body::Body;
use serde_json::json;
use tokio::io::{AsyncWriteExt, DuplexStream};
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use crate::support::fixtures::build_points;
use crate::support::{Client, TestApp};

/// Resolves once the server is reading the body, which ends when the result is dropped.
async fn start_stalled_upload(client: &Client) -> DuplexStream {
    let (mut writer, reader) = tokio::io::duplex(1);
    let (client, path) = (client.clone(), format!("/routes/{}", Uuid::new_v4()));
    let body = Body::from_stream(ReaderStream::new(reader));
    tokio::spawn(async move { client.send("PUT", &path, body).await });
    writer.write_all(b"  ").await.unwrap();
    writer
}

async fn exhaust_account_bytes(client: &Client) -> [DuplexStream; 2] {
    [
        start_stalled_upload(client).await,
        start_stalled_upload(client).await,
    ]
}

#[tokio::test]
async fn a_third_body_of_one_account_is_read_only_after_an_earlier_one_ends() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let uploads = exhaust_account_bytes(&owner).await;

    let mut third_upload = Box::pin(start_stalled_upload(&owner));
    let wait = tokio::time::timeout(Duration::from_millis(500), &mut third_upload);
    assert!(wait.await.is_err());

    drop(uploads);
    third_upload.await;
}

#[tokio::test]
async fn stalled_uploads_delay_neither_points_nor_another_accounts_photo() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    let other_account = app.sign_in("other@example.com").await;
    let other_trip = other_account.create_trip().await;
    let _uploads = exhaust_account_bytes(&owner).await;

    owner.upload_points(&day, &build_points(1..=3)).await;
    other_account.create_photo(&other_trip, &json!({})).await;

    assert_eq!(app.count_rows("photos").await, 1);
}
