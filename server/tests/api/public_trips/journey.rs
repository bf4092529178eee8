//! Trips laid out in metres east and north of an origin, and everything that they publish.

use chrono::DateTime;
use geo::{Destination, Distance, Geodesic, InterpolatePoint, Point};
use serde_json::{Value, json};

use crate::support::fixtures::{
    Entity, START_TIME_MS, build_batch, build_day, build_point, override_fields,
};
use crate::support::{Client, TestApp};

pub type OffsetM = (f64, f64);

pub const DAY_S: i64 = 86_400;
const WALK_S: i64 = 8 * 3600;
const POINT_SPACING_M: f64 = 50.0;

pub struct Journey<'a> {
    pub app: &'a TestApp,
    pub owner: Client,
    pub trip: Entity,
    pub origin: Point,
    day_count: i64,
}

pub fn format_time(offset_s: i64) -> Value {
    json!(DateTime::from_timestamp_millis(
        START_TIME_MS + offset_s * 1000
    ))
}

impl<'a> Journey<'a> {
    pub async fn start(app: &'a TestApp) -> Self {
        Self::start_for(app, "owner@example.com").await
    }

    pub async fn start_for(app: &'a TestApp, email: &str) -> Self {
        let owner = app.sign_in(email).await;
        let trip = json!({ "name": "Camino", "startedAt": format_time(0), "tripMode": true });
        Self {
            app,
            trip: owner.create_entity("trips", trip).await,
            owner,
            origin: Point::new(-2.0, 43.0),
            day_count: 0,
        }
    }

    pub fn get_point(&self, (east_m, north_m): OffsetM) -> Point {
        let bearing = east_m.atan2(north_m).to_degrees();
        Geodesic.destination(self.origin, bearing, east_m.hypot(north_m))
    }

    /// Starts the next day and uploads a walk through `waypoints`, whose altitude is 1,000 m plus a
    /// tenth of its northing. Returns the day and its number of points.
    pub async fn start_day(&mut self, waypoints: &[OffsetM]) -> (Entity, i32) {
        let started_at = json!({ "startedAt": format_time(self.day_count * DAY_S) });
        let body = override_fields(build_day(&self.trip), &started_at);
        let day = self.owner.create_entity("days", body).await;
        self.day_count += 1;

        let (mut offsets, mut distance_m) = (waypoints[..1].to_vec(), 0.0);
        for &[start, end] in waypoints.array_windows() {
            let length_m = (end.0 - start.0).hypot(end.1 - start.1);
            let fractions = (1..1000).map(|step| f64::from(step) * POINT_SPACING_M / length_m);
            for fraction in fractions.take_while(|&value| value < 1.0).chain([1.0]) {
                let interpolate = |from: f64, to: f64| from + (to - from) * fraction;
                offsets.push((interpolate(start.0, end.0), interpolate(start.1, end.1)));
            }
            distance_m += length_m;
        }
        let points: Vec<Value> = (offsets.iter().zip(1..))
            .map(|(&offset, sequence)| {
                let (lon, lat) = self.get_point(offset).x_y();
                let fields = json!({ "lat": lat, "lon": lon, "altM": 1000.0 + offset.1 / 10.0 });
                override_fields(build_point(sequence), &fields)
            })
            .collect();
        let mut batch = build_batch(&points);
        batch["totals"]["distanceM"] = json!(distance_m);
        let path = format!("{}/points", day.path);
        self.owner.post(&path, batch).await.expect_ok();
        (day, points.len().try_into().unwrap())
    }

    /// Ends the latest day, with further `fields`.
    pub async fn end_day(&self, day: &Entity, point_count: i32, fields: Value) {
        let ended_at = format_time((self.day_count - 1) * DAY_S + WALK_S);
        let end = json!({ "state": "ended", "endedAt": ended_at, "finalPointCount": point_count });
        let fields = override_fields(end, &fields);
        self.owner.change_fields(&day.path, 1, fields).await;
    }

    pub async fn record_day_with(&mut self, waypoints: &[OffsetM], fields: Value) -> Entity {
        let (day, point_count) = self.start_day(waypoints).await;
        self.end_day(&day, point_count, fields).await;
        day
    }

    pub async fn record_day(&mut self, waypoints: &[OffsetM]) -> Entity {
        self.record_day_with(waypoints, json!({})).await
    }

    /// Lets a day pass without a recording.
    pub fn skip_day(&mut self) {
        self.day_count += 1;
    }

    /// Uploads passive points for the evening of the latest day, a minute apart.
    pub async fn record_evening(&self, offsets: &[OffsetM]) {
        self.record_passive_points(offsets, 60).await;
    }

    pub async fn record_passive_points(&self, offsets: &[OffsetM], interval_s: i64) {
        let start_ms = START_TIME_MS + ((self.day_count - 1) * DAY_S + WALK_S) * 1000;
        let points: Vec<Value> = (offsets.iter().zip(1..))
            .map(|(&offset, index)| {
                let (lon, lat) = self.get_point(offset).x_y();
                let (sequence, time_ms) = (self.day_count * 100 + index, start_ms + index * interval_s * 1000);
                json!({ "sequence": sequence, "segmentIndex": 0, "timeMs": time_ms, "lat": lat, "lon": lon, "accuracyM": 100 })
            })
            .collect();
        let path = format!("{}/passive-points", self.trip.path);
        let response = self.owner.post(&path, json!({ "points": points })).await;
        response.expect_ok();
    }

    /// Adds a photo taken `offset_s` after the start of the latest day.
    pub async fn add_photo(&self, offset: OffsetM, offset_s: i64) {
        let (lon, lat) = self.get_point(offset).x_y();
        let taken_at = format_time((self.day_count - 1) * DAY_S + offset_s);
        let fields = json!({ "lat": lat, "lon": lon, "takenAt": taken_at });
        self.owner.create_photo(&self.trip, &fields).await;
    }

    pub async fn finish_trip(&self) {
        let ended_at = format_time(self.day_count * DAY_S);
        let fields = json!({ "state": "finished", "endedAt": ended_at });
        self.owner.change_fields(&self.trip.path, 1, fields).await;
    }

    pub async fn reopen_trip(&self) {
        let fields = json!({ "state": "active" });
        self.owner.change_fields(&self.trip.path, 2, fields).await;
    }

    pub async fn load_settings(&self) -> Value {
        let path = format!("{}/public-page", self.trip.path);
        self.owner.get(&path).await.expect_ok()
    }

    pub async fn change_settings(&self, offset_s: i64, fields: Value) -> Value {
        let path = format!("{}/public-page", self.trip.path);
        self.owner.change_fields(&path, offset_s, fields).await
    }

    pub async fn get_page_path(&self) -> String {
        let settings = self.load_settings().await;
        format!("/public-trip/{}", settings["slug"].as_str().unwrap())
    }

    pub async fn load_html(&self) -> String {
        let response = self.app.anonymous.get(&self.get_page_path().await).await;
        assert_eq!(response.status, 200);
        response.get_text()
    }

    pub async fn request_reel(&self, request: Value) -> Value {
        let path = format!("{}/reels", self.trip.path);
        self.owner.post(&path, request).await.expect_ok()
    }

    /// Requests a reel, and returns what the renderer will be given.
    pub async fn load_reel_description(&self, request: Value) -> Value {
        let reel = self.request_reel(request).await;
        sqlx::query_scalar("SELECT description FROM reels WHERE id::text = $1")
            .bind(reel["id"].as_str())
            .fetch_one(&self.app.state.pool)
            .await
            .unwrap()
    }

    /// Returns every position of the page and of the trip's reel, with points along each line.
    pub async fn list_published_positions(&self) -> Vec<Point> {
        let html = self.load_html().await;
        let mut lines = list_page_lines(&html, "data-lines");
        lines.extend(list_page_lines(&html, "data-passive-lines"));
        for attribute in ["data-end", "data-position"] {
            let pairs = list_attribute_values(&html, attribute);
            lines.extend(pairs.iter().filter_map(|pair| {
                let (lon, lat) = pair.split_once(',')?;
                Some(vec![Point::new(lon.parse().unwrap(), lat.parse().unwrap())])
            }));
        }
        collect_reel_lines(&self.load_reel_description(json!({})).await, &mut lines);

        let segments = lines.iter().flat_map(|line| line.array_windows());
        let samples =
            segments.flat_map(|&[start, end]| Geodesic.points_along_line(start, end, 25.0, false));
        lines.iter().flatten().copied().chain(samples).collect()
    }

    pub async fn measure_clearance_m(&self, offset: OffsetM) -> f64 {
        let positions = self.list_published_positions().await;
        let site = self.get_point(offset);
        (positions.iter().map(|&at| Geodesic.distance(site, at))).fold(f64::INFINITY, f64::min)
    }
}

/// The renderer's positions are objects, and only its lines are arrays of them.
fn collect_reel_lines(value: &Value, lines: &mut Vec<Vec<Point>>) {
    let parse_point =
        |value: &Value| Some(Point::new(value["lon"].as_f64()?, value["lat"].as_f64()?));
    match value {
        Value::Array(items) => match items.iter().map(parse_point).collect() {
            Some(line) => lines.push(line),
            None => items
                .iter()
                .for_each(|item| collect_reel_lines(item, lines)),
        },
        Value::Object(fields) => {
            lines.extend(parse_point(value).map(|point| vec![point]));
            fields
                .values()
                .for_each(|field| collect_reel_lines(field, lines));
        }
        _ => {}
    }
}

pub fn list_attribute_values(html: &str, name: &str) -> Vec<String> {
    let marker = format!(" {name}=\"");
    let tails = html.split(&marker).skip(1);
    tails
        .map(|tail| tail.split('"').next().unwrap().to_owned())
        .collect()
}

pub fn list_page_lines(html: &str, attribute: &str) -> Vec<Vec<Point>> {
    let values = list_attribute_values(html, attribute);
    (values.iter().flat_map(|value| value.split_whitespace()))
        .map(|line| polyline::decode_polyline(line, 5).unwrap().into_points())
        .collect()
}

/// Returns the page's photo addresses at display size.
pub fn list_photo_paths(html: &str) -> Vec<String> {
    let mut paths = list_attribute_values(html, "href");
    paths.retain(|path| path.contains("/photos/"));
    paths
}
