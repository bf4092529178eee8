mod reports;
mod visibility;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::routes::{NORTHWARD_LINE, create_route};
use crate::support::fixtures::{Entity, START_TIME, override_fields};
use crate::support::images::build_jpeg;
use crate::support::{Access, AccessRule, Client, Response, TestApp};

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let route = create_route(owner, &[NORTHWARD_LINE]).await;
    let path = get_path(&create_closure(owner, &route, &json!({})).await);
    vec![
        AccessRule::new(Access::Owner, "POST /closures")
            .with_image(&build_closure(&route, &json!({})), &build_jpeg(16, 8)),
        AccessRule::new(Access::Owner, "GET /routes/{id}/closures")
            .with_path(&format!("{}/closures", route.path)),
        AccessRule::new(Access::Account, "GET /closures/{id}/photo/{size}")
            .with_path(&format!("{path}/photo/display")),
        AccessRule::new(Access::Owner, "DELETE /closures/{id}").with_path(&path),
    ]
}

/// Starts with one account that has a private route along `NORTHWARD_LINE`.
async fn start_with_route() -> (TestApp, Client, Entity) {
    let (app, client) = TestApp::start_signed_in().await;
    let route = create_route(&client, &[NORTHWARD_LINE]).await;
    (app, client, route)
}

/// A new closure halfway along `NORTHWARD_LINE`, with the top-level fields of `overrides`.
pub fn build_closure(route: &Entity, overrides: &Value) -> Value {
    let closure = json!({
        "id": Uuid::new_v4(),
        "routeId": route.id,
        "lat": 10.05,
        "lon": 20.0,
        "note": "Bridge down",
        "createdAt": START_TIME,
    });
    override_fields(closure, overrides)
}

pub async fn post_closure(client: &Client, fields: &Value) -> Response {
    client
        .post_image("/closures", fields, &build_jpeg(16, 8))
        .await
}

pub async fn create_closure(client: &Client, route: &Entity, overrides: &Value) -> Value {
    post_closure(client, &build_closure(route, overrides))
        .await
        .expect_ok()
}

async fn list_closures(client: &Client, route: &Entity) -> Value {
    client
        .get(&format!("{}/closures", route.path))
        .await
        .expect_ok()["closures"]
        .clone()
}

fn get_path(closure: &Value) -> String {
    format!("/closures/{}", closure["id"].as_str().unwrap())
}
