use serde_json::json;

use crate::support::fixtures::{START_TIME, START_TIME_MS};
use crate::support::{Client, TestApp};

#[tokio::test]
async fn the_outbox_is_filtered_by_recipient() {
    let app = TestApp::start().await;
    app.request_code("first@example.com").await;
    app.request_code("second@example.com").await;

    let emails = app
        .anonymous
        .get("/dev/outbox.json?to=second%40example.com")
        .await
        .expect_ok();

    assert_eq!(emails.as_array().unwrap().len(), 1);
    assert_eq!(emails[0]["to"], "second@example.com");
    assert_eq!(emails[0]["sentAt"], START_TIME);
}

#[tokio::test]
async fn the_outbox_page_shows_a_sent_code() {
    let app = TestApp::start().await;

    let code = app.request_code("first@example.com").await;

    assert!(
        app.anonymous
            .get("/dev/outbox")
            .await
            .get_text()
            .contains(&code)
    );
}

#[tokio::test]
async fn the_clock_can_be_advanced() {
    let app = TestApp::start().await;

    app.anonymous
        .post("/dev/clock/advance", json!({ "seconds": 90 }))
        .await
        .expect_ok();

    assert_eq!(
        app.anonymous.get("/dev/clock").await.expect_ok()["nowMs"],
        START_TIME_MS + 90_000
    );
}

#[tokio::test]
async fn the_release_router_has_no_dev_routes() {
    let app = TestApp::start().await;

    let client = Client::new(daymark_server::app::build_router(app.state.clone()));

    client
        .get("/dev/outbox.json")
        .await
        .expect_error(404, "unknown_route");
}
