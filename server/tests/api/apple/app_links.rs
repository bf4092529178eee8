use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn the_ios_association_names_the_app_of_the_team() {
    let app = TestApp::start().await;

    let path = "/.well-known/apple-app-site-association";
    let association = app.anonymous.get(path).await.expect_ok();

    let expected = json!({ "webcredentials": { "apps": ["DEVELOPMENT.app.daymark.mobile"] } });
    assert_eq!(association, expected);
}

#[tokio::test]
async fn a_browser_that_loads_the_app_link_gets_a_button_to_it() {
    let app = TestApp::start().await;

    let redirect = app.anonymous.get("/auth/apple/return?state=s&code=c").await;
    let page_path = redirect.headers["location"].to_str().unwrap();
    let html = app.anonymous.get(page_path).await.get_text();

    assert!(html.contains("href=\"/auth/apple/return?state=s&#38;code=c\""));
}
