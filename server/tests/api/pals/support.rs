use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::presence::upload_fix;
use crate::routes::pluck_field;
use crate::support::fixtures::{Entity, build_day, override_fields};
use crate::support::{Client, Response, TestApp};

pub const LAT: f64 = 43.012_34;
pub const LON: f64 = -2.056_78;

/// An account that is visible to pals and has an open day.
pub struct Traveller {
    pub client: Client,
    pub trip: Entity,
    pub day: Entity,
    lat: f64,
}

/// Starts with Maya at `LAT`, and Jonas about 1.1 km north of her.
pub async fn start_with_pair() -> (TestApp, Traveller, Traveller) {
    let app = TestApp::start().await;
    let maya = Traveller::create(&app, "Maya", LAT).await;
    let jonas = Traveller::create(&app, "Jonas", LAT + 0.01).await;
    (app, maya, jonas)
}

/// Advances the clock, and keeps the travellers present.
pub async fn advance_clock(app: &TestApp, delta: TimeDelta, travellers: &[&Traveller]) {
    app.fakes.clock.advance(delta);
    for traveller in travellers {
        traveller.move_to(app, traveller.lat, LON).await;
    }
}

pub fn build_subject(subject_type: &str, entity: &Value) -> Value {
    json!({ "type": subject_type, "id": entity["id"] })
}

pub fn get_path(collection: &str, entity: &Value) -> String {
    format!("/{collection}/{}", entity["id"].as_str().unwrap())
}

impl Traveller {
    pub async fn create(app: &TestApp, first_name: &str, lat: f64) -> Self {
        let client = app.sign_in(&format!("{first_name}@example.com")).await;
        let fields = json!({ "displayName": format!("{first_name} Surname") });
        client.change_fields("/me", 1, fields).await;
        Self::start_day(app, client, lat).await
    }

    /// Starts the first day of a new trip.
    pub async fn start_day(app: &TestApp, client: Client, lat: f64) -> Self {
        client
            .change_fields("/me", 1, json!({ "isVisibleToPals": true }))
            .await;
        let (trip, day) = client.create_trip_with_day().await;
        upload_fix(app, &client, &day, lat, LON).await;
        Self {
            client,
            trip,
            day,
            lat,
        }
    }

    pub async fn start_next_day(&mut self, app: &TestApp) {
        self.end_day().await;
        app.fakes.clock.advance(TimeDelta::minutes(10));
        let day = override_fields(
            build_day(&self.trip),
            &json!({ "startedAt": app.state.clock.now() }),
        );
        self.day = self.client.create_entity("days", day).await;
        self.move_to(app, self.lat, LON).await;
    }

    pub async fn end_day(&self) {
        self.client.end_day(&self.day, 0).await;
    }

    pub async fn move_to(&self, app: &TestApp, lat: f64, lon: f64) {
        upload_fix(app, &self.client, &self.day, lat, lon).await;
    }

    pub async fn change_profile(&self, fields: Value) {
        self.client.change_fields("/me", 2, fields).await;
    }

    pub async fn follow_route(&self, route: &Entity) {
        self.client
            .change_fields(&self.trip.path, 2, json!({ "routeId": route.id }))
            .await;
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.client.get(path).await.expect_ok()
    }

    pub async fn list_pals(&self) -> Value {
        self.get_json("/presence").await["pals"].clone()
    }

    pub async fn list_pal_names(&self) -> Value {
        pluck_field(&self.list_pals().await, "name")
    }

    pub async fn get_nearest_id(&self) -> Value {
        self.list_pals().await[0]["id"].clone()
    }

    pub async fn list_requests(&self) -> Value {
        self.get_json("/pals/inbox").await["requests"].clone()
    }

    pub async fn list_cheers(&self) -> Value {
        self.get_json("/pals/inbox").await["cheers"].clone()
    }

    pub async fn list_push_types(&self) -> Value {
        let payloads = pluck_field(&self.get_json("/inbox").await["messages"], "payload");
        pluck_field(&payloads, "type")
    }

    pub async fn send_cheer(&self, pal_id: &Value) -> Response {
        self.client
            .post("/cheers", json!({ "id": Uuid::new_v4(), "palId": pal_id }))
            .await
    }

    pub async fn cheer_nearest(&self) -> Value {
        self.send_cheer(&self.get_nearest_id().await)
            .await
            .expect_ok()
    }

    pub async fn send_request(&self, pal_id: &Value, message: &str) -> Response {
        let request = json!({ "id": Uuid::new_v4(), "palId": pal_id, "message": message });
        self.client.post("/meet", request).await
    }

    pub async fn ask_nearest(&self) -> Value {
        self.send_request(&self.get_nearest_id().await, "Tea at one?")
            .await
            .expect_ok()
    }

    pub async fn answer_request(&self, request: &Value, answer: &str) -> Value {
        let path = format!("{}/answer", get_path("meet", request));
        self.client
            .post(&path, json!({ "answer": answer }))
            .await
            .expect_ok()
    }

    pub async fn stop_meeting(&self, request: &Value) -> Value {
        let path = format!("{}/stop", get_path("meet", request));
        self.client.post(&path, json!({})).await.expect_ok()
    }

    pub async fn get_meeting(&self, request: &Value) -> Value {
        self.get_json(&get_path("meet", request)).await
    }

    /// Asks the nearest pal, who must be `other`, and has them accept.
    pub async fn start_meeting(&self, other: &Self) -> Value {
        other
            .answer_request(&self.ask_nearest().await, "accepted")
            .await
    }

    pub async fn block_subject(&self, subject: Value) -> Value {
        let block = json!({ "id": Uuid::new_v4(), "subject": subject });
        self.client.post("/blocks", block).await.expect_ok()
    }

    pub async fn block_nearest(&self) -> Value {
        self.block_subject(build_subject("pal", &self.list_pals().await[0]))
            .await
    }

    pub async fn send_sos(&self) {
        let sos = json!({
            "id": Uuid::new_v4(), "kind": "sos", "state": "sent", "alertPals": true,
            "fix": { "lat": self.lat, "lon": LON },
        });
        self.client.post("/alerts", sos).await.expect_ok();
    }

    pub async fn list_nearby_alerts(&self) -> Value {
        self.get_json("/nearby-alerts").await["alerts"].clone()
    }

    pub async fn report_closure(&self, route: &Entity) -> Value {
        crate::closures::create_closure(&self.client, route, &json!({})).await
    }

    pub async fn list_closure_ids(&self, route: &Entity) -> Value {
        let list = self.get_json(&format!("{}/closures", route.path)).await;
        pluck_field(&list["closures"], "id")
    }

    /// A private route along the line on which `report_closure` puts its closure.
    pub async fn create_route(&self) -> Entity {
        crate::routes::create_route(&self.client, &[crate::routes::NORTHWARD_LINE]).await
    }
}
