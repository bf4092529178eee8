use daymark_server::places::import_places;
use serde_json::{Value, json};

use crate::support::fixtures::{Entity, build_points};
use crate::support::{Client, TestApp, create_command};

/// Two villages beside the fixture walk, and a mountain at its start.
const PLACES_FILE: &str = "tests/data/places.tsv";

async fn start_with_walk(point_count: i32) -> (TestApp, Client, Entity) {
    let (app, owner) = TestApp::start_signed_in().await;
    import_places(&app.state.pool, PLACES_FILE.as_ref())
        .await
        .unwrap();
    let (_, day) = owner.create_trip_with_day().await;
    owner
        .upload_points(&day, &build_points(1..=point_count))
        .await;
    (app, owner, day)
}

#[tokio::test]
async fn a_day_is_named_by_the_nearest_places_and_has_an_end_place_once_ended() {
    let (_app, owner, day) = start_with_walk(300).await;

    let open_day = owner.get(&day.path).await.expect_ok();
    let ended_day = owner.end_day(&day, 300).await;

    assert_eq!(open_day["startPlace"], "Südhof");
    assert_eq!(open_day["endPlace"], Value::Null);
    assert_eq!(ended_day["endPlace"], "North \"Inn\"");
}

#[tokio::test]
async fn a_place_beyond_3_km_is_not_used() {
    let (_app, owner, day) = start_with_walk(580).await;

    assert_eq!(owner.end_day(&day, 580).await["endPlace"], Value::Null);
}

#[tokio::test]
async fn edited_and_cleared_places_survive_late_points() {
    let (_app, owner, day) = start_with_walk(100).await;
    owner.end_day(&day, 300).await;
    owner
        .change_fields(
            &day.path,
            1,
            json!({ "startPlace": null, "endPlace": "Wild camp" }),
        )
        .await;

    owner.upload_points(&day, &build_points(101..=300)).await;

    let day = owner.get(&day.path).await.expect_ok();
    assert_eq!(day["startPlace"], Value::Null);
    assert_eq!(day["endPlace"], "Wild camp");
}

#[tokio::test]
async fn the_import_command_can_be_repeated() {
    let app = TestApp::start().await;

    for _ in 0..2 {
        let output = create_command(&app.database)
            .args(["places", "import", PLACES_FILE])
            .output()
            .await
            .unwrap();
        assert_eq!(output.stdout, b"imported 2 places\n");
    }

    assert_eq!(app.count_rows("places").await, 2);
}

#[tokio::test]
async fn a_file_of_another_format_is_refused() {
    let app = TestApp::start().await;

    let error = import_places(&app.state.pool, "Cargo.toml".as_ref())
        .await
        .unwrap_err();

    assert_eq!(error.to_string(), "Cargo.toml is not a GeoNames dump");
}
