mod anonymity;
mod content;
mod homes;
pub mod journey;
mod nights;
mod settings;
mod zones;

use serde_json::json;

use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let path = format!("{}/public-page", owner.create_trip().await.path);
    vec![
        AccessRule::new(Access::Owner, "GET /trips/{id}/public-page").with_path(&path),
        AccessRule::new(Access::Owner, "PATCH /trips/{id}/public-page")
            .with_path(&path)
            .with_json(&json!({ "changedAtMs": 1, "hasZones": false })),
    ]
}
