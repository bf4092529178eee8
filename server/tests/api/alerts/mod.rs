mod cluster;
mod deadlines;
mod delivery;
mod nearby;
mod pal_position;
mod prompts;
mod sos;
mod workers;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::guardians::support::Journey;
use crate::presence::create_visible_pal;
use crate::support::fixtures::override_fields;
use crate::support::{Access, AccessRule, Client, TestApp};

const ALERT_ID: Uuid = Uuid::from_u128(1);
const SOS_SUBJECT: &str = "Urgent: Maya has sent an SOS";
const LAT: f64 = 28.18835;
const LON: f64 = 85.44549;

pub async fn list_access_rules(app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let own_sos = json!({ "id": Uuid::new_v4(), "kind": "sos", "state": "sent" });
    let own_alert = owner.post("/alerts", own_sos.clone()).await.expect_ok();

    create_visible_pal(app, "owner@example.com", LAT, LON).await;
    let stranger = app.sign_in("stranger@example.com").await;
    let nearby_sos = json!({ "id": ALERT_ID, "kind": "sos", "state": "sent", "fix": { "lat": LAT, "lon": LON } });
    stranger.post("/alerts", nearby_sos).await.expect_ok();
    vec![
        AccessRule::new(Access::Owner, "POST /alerts").with_json(&own_sos),
        AccessRule::new(Access::Account, "GET /alerts"),
        AccessRule::new(Access::Owner, "GET /alerts/{id}")
            .with_path(&format!("/alerts/{}", own_alert["id"].as_str().unwrap())),
        AccessRule::new(Access::Account, "GET /nearby-alerts"),
        AccessRule::new(Access::Owner, "GET /nearby-alerts/{id}")
            .with_path(&format!("/nearby-alerts/{ALERT_ID}")),
    ]
}

impl Journey {
    /// An SOS made now by a phone with a correct clock and a current fix.
    pub fn build_sos(&self, overrides: &Value) -> Value {
        let now = self.app.state.clock.now();
        let time_ms = now.timestamp_millis();
        let sos = json!({
            "id": ALERT_ID,
            "kind": "sos",
            "state": "sent",
            "tripId": self.trip.id,
            "occurredAt": now,
            "sentAt": now,
            "alertPals": false,
            "fix": { "lat": LAT, "lon": LON, "altM": 2828, "accuracyM": 8, "timeMs": time_ms },
            "batteryPercent": 58,
            "timeZone": "Asia/Kathmandu",
        });
        override_fields(sos, overrides)
    }

    /// Uploads an alert without running its jobs.
    pub async fn upload_alert(&self, overrides: Value) -> Value {
        let body = self.build_sos(&overrides);
        self.owner.post("/alerts", body).await.expect_ok()
    }

    /// Uploads an alert, runs its jobs, and returns the resulting state of `ALERT_ID`.
    pub async fn send_sos(&self, overrides: Value) -> Value {
        self.upload_alert(overrides).await;
        self.run_jobs().await;
        self.get_alert().await
    }

    pub async fn upload_prompt(&self, state: &str) -> Value {
        self.send_sos(json!({ "kind": "inactivity", "state": state, "secondsRemaining": 300 }))
            .await
    }

    pub async fn get_alert(&self) -> Value {
        let path = format!("/alerts/{ALERT_ID}");
        self.owner.get(&path).await.expect_ok()
    }

    pub async fn list_open_alerts(&self) -> Vec<Value> {
        let list = self.owner.get("/alerts").await.expect_ok();
        list["alerts"].as_array().unwrap().clone()
    }
}
