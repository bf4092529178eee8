use clap::Parser;
use daymark_server::config::Settings;
use serde_json::json;

use crate::shares::get_page_path;
use crate::support::{Response, TestApp};

async fn fetch_live_page(options: &[&str]) -> Response {
    let app = TestApp::start_with_options(options).await;
    let owner = app.sign_in("owner@example.com").await;
    let share = owner
        .share_trip(&owner.create_trip().await, json!({}))
        .await;
    app.anonymous.get(&get_page_path(&share)).await
}

fn get_policy(page: &Response) -> &str {
    page.headers["content-security-policy"].to_str().unwrap()
}

#[tokio::test]
async fn a_page_is_not_cached_indexed_or_named_in_referrers() {
    let page = fetch_live_page(&[]).await;

    assert_eq!(page.status, 200);
    assert_eq!(page.headers["cache-control"], "no-store");
    assert_eq!(page.headers["x-robots-tag"], "noindex");
    assert_eq!(page.headers["referrer-policy"], "no-referrer");
}

#[tokio::test]
async fn a_mapbox_token_selects_mapbox_tiles() {
    let page = fetch_live_page(&["--mapbox-token=pk.test"]).await;

    assert!(get_policy(&page).ends_with("connect-src 'self' https://api.mapbox.com"));
    assert!(page.get_text().contains("access_token=pk.test"));
}

#[tokio::test]
async fn a_tile_template_replaces_mapbox_as_the_only_other_origin() {
    let page = fetch_live_page(&[
        "--mapbox-token=pk.test",
        "--tile-url=https://tiles.example/{z}/{x}/{y}.png",
        "--tile-attribution=\"><b>",
    ])
    .await;

    assert!(get_policy(&page).ends_with("connect-src 'self' https://tiles.example"));
    assert!(!page.get_text().contains("mapbox") && !page.get_text().contains("<b>"));
}

#[test]
fn invalid_tile_settings_are_refused() {
    for (option, expected) in [
        ("--mapbox-token=sk.test", "public token"),
        ("--tile-url=https://tiles.example/", "{z}"),
        (
            "--tile-url=https://tiles.example/{z}/{x}/{y}",
            "--tile-attribution",
        ),
    ] {
        let result = Settings::try_parse_from(["test", "--public-url=https://a.example", option]);
        assert!(
            result.err().unwrap().to_string().contains(expected),
            "{option}"
        );
    }
}

#[tokio::test]
async fn only_assets_with_a_hashed_name_are_cached_without_revalidation() {
    let app = TestApp::start().await;
    let root = &app.state.settings.pages.web_directory;
    std::fs::create_dir_all(root.join("assets/hashed")).unwrap();

    for (path, expected) in [
        ("assets/main.js", "no-cache"),
        (
            "assets/hashed/chunk-A.js",
            "public, max-age=31536000, immutable",
        ),
    ] {
        std::fs::write(root.join(path), "content").unwrap();
        let response = app.anonymous.get(&format!("/{path}")).await;
        assert_eq!(response.get_text(), "content");
        assert_eq!(response.headers["cache-control"], expected);
    }
}
