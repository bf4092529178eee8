use daymark_server::database::run_migrations;
use serde_json::{Value, json};

use super::{find_route, find_route_entity, pluck_field};
use crate::support::{Client, TestApp};

async fn list_routes(client: &Client, query: &str) -> Value {
    client.get(&format!("/routes?{query}")).await.expect_ok()
}

#[tokio::test]
async fn a_fresh_install_lists_at_least_40_routes_with_thumbnails_and_credits() {
    let (_app, client) = TestApp::start_signed_in().await;

    let list = list_routes(&client, "").await;

    let routes = list["routes"].as_array().unwrap();
    assert!(routes.len() >= 40);
    for route in routes {
        assert_eq!(route["source"], "library");
        assert!(route["thumbnailLines"][0].is_string() && route["attribution"].is_string());
    }
}

#[tokio::test]
async fn an_overview_is_labelled_and_has_its_published_length() {
    let (_app, client) = TestApp::start_signed_in().await;

    let overview = find_route(&client, "camino+frances").await;

    assert_eq!(overview["isOverview"], true);
    assert_eq!(overview["lengthM"], 780_000.0);
    assert_eq!(find_route(&client, "langtang").await["isOverview"], false);
}

#[tokio::test]
async fn the_detail_has_the_listed_version_and_unsimplified_lines() {
    let (_app, client) = TestApp::start_signed_in().await;
    let route = find_route_entity(&client, "langtang").await;

    let detail = client.get(&route.path).await.expect_ok();

    assert_eq!(
        detail["version"],
        find_route(&client, "langtang").await["version"]
    );
    let line = polyline::decode_polyline(detail["lines"][0].as_str().unwrap(), 5).unwrap();
    assert!(line.0.len() > 1000);
}

#[tokio::test]
async fn search_ignores_accents_case_punctuation_and_word_order() {
    let (_app, client) = TestApp::start_signed_in().await;

    for (search, slug) in [
        ("FRANCES+camino", "camino-frances"),
        ("Franc%C3%A9s", "camino-frances"),
        ("gr20", "gr20"),
        ("hadrian%E2%80%99s", "hadrians-wall-path"),
        ("kyanjin", "langtang-valley-trek"),
    ] {
        let list = list_routes(&client, &format!("search={search}")).await;
        assert_eq!(
            pluck_field(&list["routes"], "slug"),
            json!([slug]),
            "{search}"
        );
    }
}

#[tokio::test]
async fn a_wildcard_in_a_search_is_not_a_pattern() {
    let (_app, client) = TestApp::start_signed_in().await;

    for search in ["lang_ang", "lang%25ng"] {
        assert_eq!(find_route(&client, search).await, Value::Null);
    }
}

#[tokio::test]
async fn filters_combine_and_match_any_country_of_a_route() {
    let (_app, client) = TestApp::start_signed_in().await;

    let list = list_routes(&client, "network=Caminos+de+Santiago&country=PT").await;

    assert_eq!(
        pluck_field(&list["routes"], "slug"),
        json!(["camino-portugues"])
    );
}

#[tokio::test]
async fn a_facet_is_narrowed_by_the_other_filter_but_not_by_its_own() {
    let (_app, client) = TestApp::start_signed_in().await;

    let list = list_routes(&client, "country=NP").await;

    assert_eq!(
        list["networks"],
        json!([{ "value": "Himalayan treks", "routeCount": 3 }])
    );
    assert_eq!(
        list["countries"],
        list_routes(&client, "").await["countries"]
    );
}

#[tokio::test]
async fn pages_cover_the_list_once() {
    let (_app, client) = TestApp::start_signed_in().await;

    let first = list_routes(&client, "country=NP&limit=2").await;
    let second = list_routes(&client, "country=NP&limit=2&offset=2").await;

    let expected_slugs = json!(["annapurna-circuit", "everest-base-camp-trek"]);
    assert_eq!(pluck_field(&first["routes"], "slug"), expected_slugs);
    assert_eq!(first["nextOffset"], 2);
    assert_eq!(
        pluck_field(&second["routes"], "slug"),
        json!(["langtang-valley-trek"])
    );
    assert_eq!(second["nextOffset"], Value::Null);
}

#[tokio::test]
async fn migrating_again_changes_nothing() {
    let app = TestApp::start().await;
    let rows = app.database.dump_rows().await;

    run_migrations(&app.state.pool).await.unwrap();

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn migrating_updates_a_route_of_an_older_library() {
    let (app, client) = TestApp::start_signed_in().await;
    let expected = find_route(&client, "gr20").await;
    let statement = sqlx::query("UPDATE routes SET name = 'Old', version = '' WHERE slug = 'gr20'");
    statement.execute(&app.state.pool).await.unwrap();

    run_migrations(&app.state.pool).await.unwrap();

    assert_eq!(find_route(&client, "gr20").await, expected);
}

#[tokio::test]
async fn an_account_cannot_change_or_delete_a_library_route() {
    let (app, client) = TestApp::start_signed_in().await;
    let route = find_route_entity(&client, "gr20").await;
    let rows = app.database.dump_rows().await;

    client
        .put(&route.path, super::build_route(&[super::NORTHWARD_LINE]))
        .await
        .expect_ok();
    client
        .delete(&route.path)
        .await
        .expect_error(404, "not_found");

    assert_eq!(app.database.dump_rows().await, rows);
}
