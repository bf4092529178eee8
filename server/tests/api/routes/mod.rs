mod import;
mod library;
mod private_routes;
mod trip_route;

use geo::LineString;
use serde_json::{Value, json};

use crate::support::fixtures::Entity;
use crate::support::{Access, AccessRule, Client, TestApp};

/// Longitudes and latitudes of an 11 km line due north.
pub const NORTHWARD_LINE: &[(f64, f64)] = &[(20.0, 10.0), (20.0, 10.1)];

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let route = create_route(owner, &[NORTHWARD_LINE]).await;
    let create_rule = |operation| AccessRule::new(Access::Owner, operation).with_path(&route.path);
    vec![
        AccessRule::new(Access::Account, "GET /routes"),
        create_rule("GET /routes/{id}"),
        create_rule("PUT /routes/{id}").with_json(&build_route(&[NORTHWARD_LINE])),
        create_rule("DELETE /routes/{id}"),
    ]
}

pub fn encode_line(positions: &[(f64, f64)]) -> String {
    polyline::encode_coordinates(LineString::from(positions.to_vec()), 5).unwrap()
}

pub fn build_route(lines: &[&[(f64, f64)]]) -> Value {
    let lines: Vec<String> = lines.iter().map(|line| encode_line(line)).collect();
    json!({ "name": "Weekend ride", "lengthM": 11_060.0, "lines": lines })
}

pub async fn create_route(client: &Client, lines: &[&[(f64, f64)]]) -> Entity {
    client.create_entity("routes", build_route(lines)).await
}

/// Returns the first route that the search finds.
pub async fn find_route(client: &Client, search: &str) -> Value {
    client
        .get(&format!("/routes?search={search}"))
        .await
        .expect_ok()["routes"][0]
        .clone()
}

pub async fn find_route_entity(client: &Client, search: &str) -> Entity {
    let id = serde_json::from_value(find_route(client, search).await["id"].clone()).unwrap();
    Entity {
        id,
        path: format!("/routes/{id}"),
    }
}

/// Returns one field of every element of a JSON array.
pub fn pluck_field(items: &Value, field: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}
