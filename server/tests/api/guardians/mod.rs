mod messages;
mod page;
mod settings;
pub mod support;

use serde_json::json;

use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let trip = owner.create_trip().await;
    let path = format!("{}/guardian", trip.path);
    vec![
        AccessRule::new(Access::Public, "GET /capabilities"),
        AccessRule::new(Access::Owner, "PUT /trips/{id}/guardian")
            .with_path(&path)
            .with_json(&support::build_guardian(0, &json!({}))),
        AccessRule::new(Access::Owner, "GET /trips/{id}/guardian").with_path(&path),
        AccessRule::new(Access::Owner, "POST /trips/{id}/contact")
            .with_path(&format!("{}/contact", trip.path))
            .with_json(&json!({ "installationId": "first-phone" })),
        AccessRule::new(Access::Owner, "DELETE /trips/{id}/guardian")
            .with_path(&format!("{path}?changedAtMs=1")),
    ]
}
