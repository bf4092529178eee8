mod blocks;
mod cheers;
mod list;
mod meet;
mod moderation;
mod privacy;
mod support;

use serde_json::json;
use uuid::Uuid;

use crate::support::{Access, AccessRule, Client, TestApp};
use support::{LAT, Traveller, build_subject, get_path};

pub async fn list_access_rules(app: &TestApp, owner: &Client) -> Vec<AccessRule> {
    // Far from the other modules' travellers, so that each of these two is the other's nearest.
    let recipient = Traveller::start_day(app, owner.clone(), -LAT).await;
    let asker = Traveller::create(app, "Jonas", -LAT).await;
    let request = asker.ask_nearest().await;
    let pal_id = recipient.get_nearest_id().await;
    let path = get_path("meet", &request);
    let subject = build_subject("meetRequest", &request);
    Traveller::create(app, "Kofi", -LAT - 0.1).await;
    let block = recipient
        .block_subject(build_subject("pal", &recipient.list_pals().await[1]))
        .await;
    vec![
        AccessRule::new(Access::Account, "GET /presence"),
        AccessRule::new(Access::Account, "GET /pals/inbox"),
        AccessRule::new(Access::Owner, "POST /cheers")
            .with_json(&json!({ "id": Uuid::new_v4(), "palId": pal_id })),
        AccessRule::new(Access::Owner, "GET /meet/{id}").with_path(&path),
        AccessRule::new(Access::Owner, "POST /meet/{id}/answer")
            .with_path(&format!("{path}/answer"))
            .with_json(&json!({ "answer": "accepted" })),
        AccessRule::new(Access::Owner, "POST /meet/{id}/stop").with_path(&format!("{path}/stop")),
        AccessRule::new(Access::Owner, "POST /meet")
            .with_json(&json!({ "id": Uuid::new_v4(), "palId": pal_id, "message": "" })),
        AccessRule::new(Access::Owner, "POST /reports").with_json(
            &json!({ "id": Uuid::new_v4(), "subject": subject, "reason": "other", "note": "" }),
        ),
        AccessRule::new(Access::Account, "GET /blocks"),
        AccessRule::new(Access::Owner, "POST /blocks")
            .with_json(&json!({ "id": Uuid::new_v4(), "subject": subject })),
        AccessRule::new(Access::Owner, "DELETE /blocks/{id}")
            .with_path(&get_path("blocks", &block)),
    ]
}
