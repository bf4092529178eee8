use geo::{Bearing, Distance, Euclidean, Geodesic, Point};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use super::journey::{Journey, OffsetM, list_attribute_values, list_page_lines, list_photo_paths};
use crate::support::TestApp;

const HOME: OffsetM = (0.0, 0.0);
const HUT: OffsetM = (0.0, 10_000.0);
const CAMP: OffsetM = (0.0, 25_000.0);

fn list_circles(settings: &Value) -> Vec<(Point, f64)> {
    let zones = settings["hidden"]["zones"].as_array().unwrap().iter();
    zones
        .map(|zone| {
            let [lon, lat, radius_m] =
                ["lon", "lat", "radiusM"].map(|key| zone[key].as_f64().unwrap());
            (Point::new(lon, lat), radius_m)
        })
        .collect()
}

async fn fix_privacy_seeds(app: &TestApp) {
    sqlx::query("UPDATE users SET privacy_seed = md5(email)::uuid")
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn no_published_position_of_a_random_trip_lies_in_a_zone() {
    let app = TestApp::start().await;
    let mut rng = StdRng::seed_from_u64(7);
    let origins = [(-2.0, 43.0), (179.995, 0.0), (-179.99, -17.0), (15.6, 78.2)];
    let mut position_count = 0;

    for (index, origin) in origins.into_iter().cycle().take(12).enumerate() {
        let mut journey = Journey::start_for(&app, &format!("{index}@example.com")).await;
        journey.origin = origin.into();
        fix_privacy_seeds(&app).await;
        let mut draw_offset = || {
            (
                rng.random_range(-1500.0..1500.0),
                rng.random_range(-1500.0..1500.0),
            )
        };
        let mut stop = HOME;
        for _ in 0..3 {
            let waypoints = [stop, draw_offset(), draw_offset(), draw_offset()];
            stop = waypoints[3];
            journey.record_day(&waypoints).await;
            journey
                .record_evening(&[draw_offset(), draw_offset(), HOME])
                .await;
            journey.add_photo(draw_offset(), 60).await;
        }
        if index % 3 > 0 {
            journey.finish_trip().await;
        }

        let circles = list_circles(&journey.load_settings().await);
        let sites = [HOME, stop].map(|site| journey.get_point(site));
        assert_eq!(circles.len(), sites.len());
        let positions = journey.list_published_positions().await;
        for (&(centre, radius_m), site) in circles.iter().zip(sites) {
            assert!(
                Geodesic.distance(centre, site) < radius_m * 0.51,
                "trip {index}"
            );
            let is_outside = |&at: &Point| Geodesic.distance(centre, at) >= radius_m;
            assert!(positions.iter().all(is_outside), "trip {index}");
        }
        position_count += positions.len();
    }
    assert!(position_count > 1000);
}

#[tokio::test]
async fn a_line_from_home_is_cut_at_the_circle() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    journey.finish_trip().await;

    let (centre, radius_m) = list_circles(&journey.load_settings().await)[0];
    let start = list_page_lines(&journey.load_html().await, "data-lines")[0][0];

    assert!((radius_m - 400.0).abs() < f64::EPSILON);
    assert!((400.0..410.0).contains(&Geodesic.distance(centre, start)));
}

#[tokio::test]
async fn an_account_keeps_its_offset_from_trip_to_trip_and_another_has_its_own() {
    let app = TestApp::start().await;
    let mut circles = Vec::new();
    for email in ["a@example.com", "a@example.com", "b@example.com"] {
        let mut journey = Journey::start_for(&app, email).await;
        journey.record_day(&[HOME, (0.0, 1000.0)]).await;
        circles.push(list_circles(&journey.load_settings().await));
    }

    assert_eq!(circles[0], circles[1]);
    assert_ne!(circles[0], circles[2]);
}

/// Returns the step in metres from `site` to the centre of its zone, the `index`th of the trip.
async fn measure_shift_m(journey: &Journey<'_>, index: usize, site: OffsetM) -> Point {
    let (centre, _) = list_circles(&journey.load_settings().await)[index];
    let site = journey.get_point(site);
    let direction = Geodesic.bearing(site, centre).to_radians().sin_cos();
    Point::from(direction) * Geodesic.distance(site, centre)
}

async fn start_seeded_journey(app: &TestApp) -> Journey<'_> {
    let journey = Journey::start(app).await;
    fix_privacy_seeds(app).await;
    journey
}

#[tokio::test]
async fn the_shift_of_a_past_camp_does_not_hold_for_the_next() {
    let app = TestApp::start().await;
    let mut journey = start_seeded_journey(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    let first_shift_m = measure_shift_m(&journey, 1, HUT).await;

    let next_camp = (0.0, 20_000.0);
    journey.record_day(&[HUT, next_camp]).await;

    let next_shift_m = measure_shift_m(&journey, 1, next_camp).await;
    assert!(Euclidean.distance(first_shift_m, next_shift_m) > 20.0);
}

#[tokio::test]
async fn the_shift_at_a_known_end_does_not_hold_for_the_home() {
    let app = TestApp::start().await;
    let mut journey = start_seeded_journey(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    journey.finish_trip().await;

    let home_shift_m = measure_shift_m(&journey, 0, HOME).await;
    let end_shift_m = measure_shift_m(&journey, 1, HUT).await;

    assert!(Euclidean.distance(home_shift_m, end_shift_m) > 20.0);
}

#[tokio::test]
async fn the_shift_at_a_station_across_town_does_not_hold_for_the_home() {
    let app = TestApp::start().await;
    let mut journey = start_seeded_journey(&app).await;
    let (home, station) = ((500.0, 500.0), (2000.0, 500.0));
    journey.record_day(&[home, HUT, station]).await;
    journey.finish_trip().await;

    let home_shift_m = measure_shift_m(&journey, 0, home).await;
    let station_shift_m = measure_shift_m(&journey, 1, station).await;

    assert!(Euclidean.distance(home_shift_m, station_shift_m) > 20.0);
}

/// Two circles at one site would otherwise show that it lies on a known meridian or parallel.
#[tokio::test]
async fn the_shift_does_not_change_at_round_coordinates() {
    let app = TestApp::start().await;
    let mut journey = start_seeded_journey(&app).await;
    let (start, end) = ((-5.0, -5.0), (5.0, 5.0));
    journey.record_day(&[start, HUT, end]).await;
    journey.finish_trip().await;

    let start_shift_m = measure_shift_m(&journey, 0, start).await;
    let end_shift_m = measure_shift_m(&journey, 1, end).await;

    assert!(Euclidean.distance(start_shift_m, end_shift_m) < 2.0);
}

#[tokio::test]
async fn the_camp_zone_is_a_tenth_of_the_day_within_its_limits() {
    let app = TestApp::start().await;
    for (distance_m, expected) in [(3000.0, 500.0), (12_000.0, 1200.0), (30_000.0, 2000.0)] {
        let mut journey = Journey::start(&app).await;
        journey.record_day(&[HOME, (0.0, distance_m)]).await;

        let zone = journey.load_settings().await["hidden"]["zones"][1].take();

        assert_eq!(
            (&zone["kind"], &zone["radiusM"]),
            (&json!("camp"), &json!(expected))
        );
    }
}

#[tokio::test]
async fn a_camp_is_hidden_until_the_next_day_is_fully_uploaded() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    let (day, point_count) = journey.start_day(&[HUT, CAMP]).await;
    assert!(journey.measure_clearance_m(HUT).await > 500.0);

    journey.end_day(&day, point_count + 1, json!({})).await;
    assert!(journey.measure_clearance_m(HUT).await > 500.0);

    journey.end_day(&day, point_count, json!({})).await;
    assert!(journey.measure_clearance_m(HUT).await < 5.0);
    assert!(journey.measure_clearance_m(CAMP).await > 750.0);
}

#[tokio::test]
async fn day_walks_hide_their_base_camp_on_every_day() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    let places =
        json!({ "startPlace": "Base Camp", "endPlace": "Base Camp", "note": "Tent by the lake" });
    for turning_point in [(4000.0, 10_000.0), (-200.0, 10_000.0)] {
        (journey.record_day_with(&[HUT, turning_point, HUT], places.clone())).await;
    }

    let html = journey.load_html().await;

    assert!(journey.measure_clearance_m(HUT).await > 500.0);
    assert!(!html.contains("Base Camp") && !html.contains("Tent by the lake"));
}

#[tokio::test]
async fn the_start_of_an_open_day_is_hidden_where_an_earlier_day_passes_it() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    let tent = (0.0, 5000.0);
    journey.start_day(&[tent, (1000.0, 5000.0)]).await;

    assert!(journey.measure_clearance_m(tent).await > 250.0);
}

#[tokio::test]
async fn a_weekend_at_home_in_trip_mode_publishes_no_position_there() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let house = (30_000.0, 10_000.0);
    journey.record_day(&[HOME, HUT]).await;
    journey
        .record_evening(&[(1000.0, 10_000.0), house, house])
        .await;
    journey.add_photo(house, 10 * 3600).await;
    journey.record_day(&[HUT, CAMP]).await;
    journey.finish_trip().await;

    let html = journey.load_html().await;

    assert!(journey.measure_clearance_m(house).await > 28_000.0);
    assert_eq!(list_page_lines(&html, "data-passive-lines").len(), 1);
    assert_eq!(list_attribute_values(&html, "data-position"), [""]);
}

#[tokio::test]
async fn passive_lines_wait_for_the_finish_and_never_follow_the_last_day() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let (shop, inn) = ((1000.0, 10_000.0), (5000.0, 10_000.0));
    let house = (1500.0, 24_000.0);
    journey.record_day(&[HOME, HUT]).await;
    journey.record_evening(&[shop, inn]).await;
    journey.record_day(&[HUT, CAMP]).await;
    journey.record_evening(&[(1000.0, 24_000.0), house]).await;
    assert!(journey.measure_clearance_m(shop).await > 990.0);

    journey.finish_trip().await;

    assert!(journey.measure_clearance_m(shop).await < 5.0);
    assert!(journey.measure_clearance_m(house).await > 1490.0);
}

#[tokio::test]
async fn a_photo_that_falls_into_a_zone_is_neither_listed_nor_served() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;
    journey.add_photo(HOME, 60).await;
    journey
        .change_settings(1, json!({ "hasZones": false }))
        .await;
    let photo_path = list_photo_paths(&journey.load_html().await).remove(0);
    assert_eq!(app.anonymous.get(&photo_path).await.status, 200);

    let settings = journey
        .change_settings(2, json!({ "hasZones": true }))
        .await;

    assert!(!journey.load_html().await.contains("/photos/"));
    app.anonymous
        .get(&photo_path)
        .await
        .expect_error(404, "not_found");
    assert_eq!(settings["hidden"]["hiddenPhotoCount"], 1);
}

#[tokio::test]
async fn a_hidden_place_is_named_by_no_day_note_or_reel() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let first =
        json!({ "startPlace": "Hometown", "endPlace": "Rimche", "note": "Tomorrow to KYANJIN" });
    journey.record_day_with(&[HOME, HUT], first).await;
    let second = json!({ "startPlace": "Rimche", "endPlace": "Kyanjin" });
    journey.record_day_with(&[HUT, CAMP], second).await;

    let reel = journey.load_reel_description(json!({})).await;
    for text in [journey.load_html().await, reel.to_string()] {
        let text = text.to_lowercase();
        assert!(text.contains("to rimche"));
        assert!(!text.contains("kyanjin") && !text.contains("hometown"));
    }
}

#[tokio::test]
async fn figures_measure_only_the_visible_line() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    let day = journey.record_day(&[HOME, HUT]).await;

    let line = list_page_lines(&journey.load_html().await, "data-lines").remove(0);
    let reel = journey
        .load_reel_description(json!({ "dayId": day.id }))
        .await;

    let (start, end) = (line[0], *line.last().unwrap());
    let distance_m = reel["totals"]["distance_m"].as_f64().unwrap();
    assert!((distance_m - Geodesic.distance(start, end)).abs() < 10.0);
    let end_alt_m = 1000.0 + Geodesic.distance(journey.origin, end) / 10.0;
    assert!(reel["totals"]["max_altitude_m"].as_f64().unwrap() <= end_alt_m + 1.0);
}

#[tokio::test]
async fn the_owner_is_told_when_zones_hide_most_of_the_trip() {
    let app = TestApp::start().await;
    for (distance_m, expected) in [(700.0, true), (5000.0, false)] {
        let mut journey = Journey::start(&app).await;
        journey.record_day(&[HOME, (0.0, distance_m)]).await;

        assert_eq!(
            journey.load_settings().await["hidden"]["isMostlyHidden"],
            expected
        );
    }
}

#[tokio::test]
async fn without_zones_the_whole_line_is_published() {
    let app = TestApp::start().await;
    let mut journey = Journey::start(&app).await;
    journey.record_day(&[HOME, HUT]).await;

    let settings = journey
        .change_settings(1, json!({ "hasZones": false }))
        .await;

    assert_eq!(settings["hidden"]["zones"], json!([]));
    assert!(journey.measure_clearance_m(HOME).await < 2.0);
}
