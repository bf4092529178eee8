//! The `routes import` command.

use daymark_server::database::run_migrations;
use daymark_server::routes::LIBRARY_GEOJSON;
use serde_json::{Value, json};

use super::{encode_line, find_route, find_route_entity};
use crate::support::{TestApp, create_command};

const SURVEY_OPTIONS: [&str; 2] = ["--slug=gr20", "--attribution=Survey"];

/// Returns standard output on success, and standard error on failure.
async fn run_import(app: &TestApp, features: &[Value], options: &[&str]) -> Result<String, String> {
    let path = app.directory.path.join("routes.geojson");
    let collection = json!({ "type": "FeatureCollection", "features": features });
    std::fs::write(&path, collection.to_string()).unwrap();
    let mut command = create_command(&app.database);
    let output = command
        .args(["routes", "import"])
        .arg(path)
        .args(options)
        .output()
        .await
        .unwrap();
    if output.status.success() {
        Ok(String::from_utf8(output.stdout).unwrap())
    } else {
        Err(String::from_utf8(output.stderr).unwrap())
    }
}

fn build_feature(properties: &Value, positions: &Value) -> Value {
    json!({
        "type": "Feature",
        "properties": properties,
        "geometry": { "type": "LineString", "coordinates": positions },
    })
}

fn build_named_feature(slug: &str) -> Value {
    let properties = json!({ "slug": slug, "name": slug, "attribution": "Survey", "osm_id": "1" });
    build_feature(&properties, &json!([[0, 0], [0.01, 0, 120]]))
}

fn get_overview() -> Value {
    let library: Value = serde_json::from_str(LIBRARY_GEOJSON).unwrap();
    let mut features = library["features"].as_array().unwrap().iter();
    features
        .find(|feature| feature["properties"]["slug"] == "gr20")
        .unwrap()
        .clone()
}

/// A stage that passes through up to `point_count` points of the overview.
fn build_survey(point_count: usize) -> Value {
    let overview = get_overview();
    let positions = overview["geometry"]["coordinates"][0].as_array().unwrap();
    let positions = positions.iter().take(point_count).cloned().collect();
    build_feature(&json!({ "name": "Stage 1" }), &positions)
}

#[tokio::test]
async fn features_become_routes_by_slug_with_progress_and_measured_lengths() {
    let (app, client) = TestApp::start_signed_in().await;
    let features = [build_named_feature("test-a"), build_named_feature("test-b")];

    let output = run_import(&app, &features, &[]).await.unwrap();

    assert!(output.contains("[1/2] test-a: added") && output.contains("[2/2] test-b: added"));
    assert_eq!(find_route(&client, "test-b").await["lengthM"], 1113.0);
}

#[tokio::test]
async fn separate_lines_are_not_joined_and_the_gap_has_no_length() {
    let (app, client) = TestApp::start_signed_in().await;
    let lines = [[(0.0, 0.0), (0.01, 0.0)], [(5.0, 0.0), (5.01, 0.0)]];
    let features = lines.map(|line| build_feature(&Value::Null, &json!(line)));

    let options = ["--slug=ferry", "--name=Ferry", "--attribution=Survey"];
    run_import(&app, &features, &options).await.unwrap();

    let detail = client
        .get(&find_route_entity(&client, "ferry").await.path)
        .await
        .expect_ok();
    assert_eq!(detail["lines"], json!(lines.map(|line| encode_line(&line))));
    assert_eq!(detail["lengthM"], 2226.0);
}

#[tokio::test]
async fn a_survey_replaces_the_lines_and_credit_but_keeps_the_description() {
    let (app, client) = TestApp::start_signed_in().await;
    let overview = find_route(&client, "gr20").await;

    run_import(&app, &[build_survey(usize::MAX)], &SURVEY_OPTIONS)
        .await
        .unwrap();

    let survey = find_route(&client, "gr20").await;
    assert_eq!(survey["isOverview"], false);
    assert_eq!(survey["attribution"], "Survey");
    assert_ne!(survey["version"], overview["version"]);
    for field in ["id", "name", "network", "countries", "lengthM"] {
        assert_eq!(survey[field], overview[field], "{field}");
    }
}

#[tokio::test]
async fn a_repeated_import_changes_nothing() {
    let app = TestApp::start().await;
    let features = [build_survey(usize::MAX)];
    run_import(&app, &features, &SURVEY_OPTIONS).await.unwrap();
    let rows = app.database.dump_rows().await;

    let output = run_import(&app, &features, &SURVEY_OPTIONS).await.unwrap();

    assert!(output.contains("gr20: unchanged"), "{output}");
    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn no_overview_replaces_a_survey() {
    let app = TestApp::start().await;
    run_import(&app, &[build_survey(usize::MAX)], &SURVEY_OPTIONS)
        .await
        .unwrap();
    let rows = app.database.dump_rows().await;

    run_migrations(&app.state.pool).await.unwrap();
    run_import(&app, &[get_overview()], &[]).await.unwrap();

    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn a_survey_of_part_of_a_route_is_refused() {
    let app = TestApp::start().await;
    let rows = app.database.dump_rows().await;

    let error = run_import(&app, &[build_survey(6)], &SURVEY_OPTIONS)
        .await
        .unwrap_err();

    assert!(error.contains("--partial"), "{error}");
    assert_eq!(app.database.dump_rows().await, rows);
}

#[tokio::test]
async fn a_survey_declared_partial_is_labelled_and_keeps_the_published_length() {
    let (app, client) = TestApp::start_signed_in().await;
    let overview = find_route(&client, "gr20").await;

    let options = [&SURVEY_OPTIONS[..], &["--partial"]].concat();
    run_import(&app, &[build_survey(6)], &options)
        .await
        .unwrap();

    let survey = find_route(&client, "gr20").await;
    assert_eq!(survey["isPartial"], true);
    assert_eq!(survey["lengthM"], overview["lengthM"]);
    assert!(
        run_import(&app, &[build_survey(6)], &SURVEY_OPTIONS)
            .await
            .is_err()
    );
}

#[tokio::test]
async fn a_bad_feature_is_explained_and_nothing_is_imported() {
    let app = TestApp::start().await;
    let rows = app.database.dump_rows().await;
    let line = json!([[0, 0], [1, 1]]);

    for (feature, expected) in [
        (build_feature(&json!({}), &line), "features[1] has no slug"),
        (
            build_feature(&json!({ "slug": "z", "name": "Z" }), &line),
            "attribution is required",
        ),
        (
            build_feature(&json!({ "slug": "z", "attribution": "Z" }), &line),
            "name is required",
        ),
        (build_named_feature("z z"), "slug: must have only"),
        (
            build_feature(&json!({}), &json!([[400_000, 0], [0, 0]])),
            "EPSG:4326",
        ),
        (
            json!({ "geometry": { "type": "Point", "coordinates": [0, 0] } }),
            "features[1].geometry",
        ),
    ] {
        let error = run_import(&app, &[build_named_feature("a"), feature], &[])
            .await
            .unwrap_err();
        assert!(error.contains(expected), "{error}");
    }

    assert_eq!(app.database.dump_rows().await, rows);
}
