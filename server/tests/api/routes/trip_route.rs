use serde_json::{Value, json};
use uuid::Uuid;

use super::{NORTHWARD_LINE, create_route};
use crate::support::fixtures::{Entity, build_trip, override_fields};
use crate::support::{Client, TestApp};

async fn create_trip_on_route(client: &Client, route_id: Uuid) -> Entity {
    let body = override_fields(build_trip(), &json!({ "routeId": route_id }));
    client.create_entity("trips", body).await
}

#[tokio::test]
async fn a_trip_keeps_a_route_id_that_is_not_uploaded_yet() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let route_id = Uuid::new_v4();

    let trip = create_trip_on_route(&owner, route_id).await;

    assert_eq!(
        owner.get(&trip.path).await.expect_ok()["routeId"],
        json!(route_id)
    );
}

#[tokio::test]
async fn a_trip_on_a_deleted_route_has_no_route() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let route = create_route(&owner, &[NORTHWARD_LINE]).await;
    let earlier_trip = create_trip_on_route(&owner, route.id).await;

    owner.delete(&route.path).await.expect_ok();

    for trip in [earlier_trip, create_trip_on_route(&owner, route.id).await] {
        assert_eq!(
            owner.get(&trip.path).await.expect_ok()["routeId"],
            Value::Null
        );
    }
}

#[tokio::test]
async fn the_route_keeps_its_own_newest_change() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (trip, route_id) = (owner.create_trip().await, json!(Uuid::new_v4()));

    for (offset_s, fields, expected) in [
        (90, json!({ "name": "Renamed" }), &Value::Null),
        (20, json!({ "routeId": route_id }), &route_id),
        (10, json!({ "routeId": null }), &route_id),
        (95, json!({ "name": "Renamed again" }), &route_id),
        (30, json!({ "routeId": null }), &Value::Null),
    ] {
        let changed = owner.change_fields(&trip.path, offset_s, fields).await;
        assert_eq!(&changed["routeId"], expected, "change at {offset_s} s");
    }
}
