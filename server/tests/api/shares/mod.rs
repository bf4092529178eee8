mod default_anonymity;
mod lifecycle;
mod live;
mod open_day;
mod polling;

use serde_json::{Value, json};

use crate::support::fixtures::Entity;
use crate::support::{Access, AccessRule, Client, TestApp};

impl Client {
    /// Returns the `share` of the response.
    pub async fn share_trip(&self, trip: &Entity, request: Value) -> Value {
        self.post(&format!("{}/share", trip.path), request)
            .await
            .expect_ok()["share"]
            .take()
    }
}

pub fn get_live_path(share: &Value) -> String {
    format!("/live/{}", share["token"].as_str().unwrap())
}

pub fn get_page_path(share: &Value) -> String {
    format!("/live-map/{}", share["token"].as_str().unwrap())
}

/// A shared trip with one open day.
pub struct SharedTrip {
    pub app: TestApp,
    pub owner: Client,
    pub trip: Entity,
    pub day: Entity,
    pub share: Value,
}

impl SharedTrip {
    pub async fn start() -> Self {
        let (app, owner) = TestApp::start_signed_in().await;
        let (trip, day) = owner.create_trip_with_day().await;
        let share = owner.share_trip(&trip, json!({})).await;
        Self {
            app,
            owner,
            trip,
            day,
            share,
        }
    }

    pub async fn load_live(&self) -> Value {
        self.app
            .anonymous
            .get(&get_live_path(&self.share))
            .await
            .expect_ok()
    }

    pub async fn poll_after(&self, previous: &Value) -> Value {
        let cursor = previous["cursor"].as_str().unwrap();
        let path = format!("{}?cursor={cursor}", get_live_path(&self.share));
        self.app.anonymous.get(&path).await.expect_ok()
    }
}

pub async fn list_access_rules(app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let trip = owner.create_trip().await;
    owner.create_photo(&trip, &json!({})).await;
    let live_path = get_live_path(&owner.share_trip(&trip, json!({})).await);
    let live = app.anonymous.get(&live_path).await.expect_ok();
    let share_path = format!("{}/share", trip.path);
    vec![
        AccessRule::new(Access::Public, "GET /live/{token}").with_path(&live_path),
        AccessRule::new(Access::Public, "GET /live/{token}/photos/{key}/{size}")
            .with_path(live["snapshot"]["photos"][0]["url"].as_str().unwrap()),
        AccessRule::new(Access::Account, "GET /shares"),
        AccessRule::new(Access::Owner, "GET /trips/{id}/share").with_path(&share_path),
        AccessRule::new(Access::Owner, "POST /trips/{id}/share")
            .with_path(&share_path)
            .with_json(&json!({ "anonymous": true })),
        AccessRule::new(Access::Owner, "DELETE /trips/{id}/share").with_path(&share_path),
    ]
}
