mod files;
mod images;
mod photos;

use serde_json::{Value, json};

use crate::support::fixtures::START_TIME_MS;
use crate::support::images::{build_jpeg, build_photo};
use crate::support::{Access, AccessRule, Client, TestApp};

pub async fn list_access_rules(_app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    let trip = owner.create_trip().await;
    let photo = owner.create_photo(&trip, &json!({})).await;
    let photo_path = get_photo_path(&photo);
    vec![
        AccessRule::new(Access::Owner, "POST /media")
            .with_image(&build_photo(&trip, &json!({})), &build_jpeg(16, 8)),
        AccessRule::new(Access::Owner, "GET /media/{id}/{size}")
            .with_path(photo["url"].as_str().unwrap()),
        AccessRule::new(Access::Owner, "GET /trips/{id}/photos")
            .with_path(&format!("{}/photos", trip.path)),
        AccessRule::new(Access::Owner, "PATCH /trips/{id}/photos/{photoId}")
            .with_path(&photo_path)
            .with_json(&json!({ "changedAtMs": START_TIME_MS, "lat": 1, "lon": 2 })),
        AccessRule::new(Access::Owner, "DELETE /trips/{id}/photos/{photoId}")
            .with_path(&photo_path),
    ]
}

pub fn get_photo_path(photo: &Value) -> String {
    let (trip_id, id) = (photo["tripId"].as_str(), photo["id"].as_str());
    format!("/trips/{}/photos/{}", trip_id.unwrap(), id.unwrap())
}
