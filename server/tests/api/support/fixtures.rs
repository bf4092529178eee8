//! Request bodies, and trips and days created through the API.

use std::ops::RangeInclusive;

use serde_json::{Value, json};
use uuid::Uuid;

use super::Client;

pub const START_TIME: &str = "2026-05-01T06:00:00Z";
pub const START_TIME_MS: i64 = 1_777_615_200_000;

/// A trip or day that exists on the server.
pub struct Entity {
    pub id: Uuid,
    /// As in `/trips/{id}`.
    pub path: String,
}

/// Returns `base` with the top-level fields of `overrides`.
pub fn override_fields(mut base: Value, overrides: &Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

pub fn build_trip() -> Value {
    json!({ "name": "Camino", "startedAt": START_TIME, "tripMode": false })
}

pub fn build_day(trip: &Entity) -> Value {
    json!({
        "tripId": trip.id,
        "installationId": "first-phone",
        "startedAt": START_TIME,
        "timeZone": "Europe/Madrid",
    })
}

/// A point of a walk due north from 43 N, 2 W: 11 m, 5 s and 1 m of climb per sequence.
pub fn build_point(sequence: i32) -> Value {
    json!({
        "sequence": sequence,
        "segmentIndex": 0,
        "lat": 43.0 + f64::from(sequence) * 0.0001,
        "lon": -2.0,
        "altM": f64::from(100 + sequence % 1000),
        "timeMs": START_TIME_MS + i64::from(sequence) * 5000,
        "accuracyM": 5.0,
    })
}

pub fn build_points(sequences: RangeInclusive<i32>) -> Vec<Value> {
    sequences.map(build_point).collect()
}

/// Totals of 10 m, 5 s and 1 m of climb per point.
pub fn build_totals(point_count: i32) -> Value {
    let count = f64::from(point_count);
    json!({
        "pointCount": point_count,
        "distanceM": count * 10.0,
        "movingTimeS": count * 5.0,
        "climbM": count,
        "maxAltM": 100.0 + count % 1000.0,
    })
}

/// A batch whose totals and latest fix are those of its last point.
pub fn build_batch(points: &[Value]) -> Value {
    let point_count = points
        .last()
        .map_or(0, |point| point["sequence"].as_i64().unwrap());
    json!({
        "points": points,
        "totals": build_totals(point_count.try_into().unwrap()),
        "latestFix": points.last(),
        "batteryPercent": 80,
    })
}

impl Client {
    pub async fn create_trip(&self) -> Entity {
        self.create_entity("trips", build_trip()).await
    }

    pub async fn create_day(&self, trip: &Entity) -> Entity {
        self.create_entity("days", build_day(trip)).await
    }

    pub async fn create_trip_with_day(&self) -> (Entity, Entity) {
        let trip = self.create_trip().await;
        let day = self.create_day(&trip).await;
        (trip, day)
    }

    pub async fn create_entity(&self, collection: &str, body: Value) -> Entity {
        let id = Uuid::new_v4();
        let path = format!("/{collection}/{id}");
        assert_eq!(self.put(&path, body).await.expect_ok()["id"], json!(id));
        Entity { id, path }
    }

    /// Uploads `points` in batches of 1,000.
    pub async fn upload_points(&self, day: &Entity, points: &[Value]) {
        for batch in points.chunks(1000) {
            self.post(&format!("{}/points", day.path), build_batch(batch))
                .await
                .expect_ok();
        }
    }

    pub async fn end_day(&self, day: &Entity, final_point_count: i32) -> Value {
        let fields = json!({ "state": "ended", "finalPointCount": final_point_count });
        self.change_fields(&day.path, 100, fields).await
    }

    /// Sends a PATCH of a change made `offset_s` after `START_TIME`, and returns the entity.
    pub async fn change_fields(&self, path: &str, offset_s: i64, mut fields: Value) -> Value {
        fields["changedAtMs"] = json!(START_TIME_MS + offset_s * 1000);
        self.patch(path, fields).await.expect_ok()
    }
}
