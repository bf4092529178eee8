use std::sync::Arc;

use async_trait::async_trait;
use daymark_server::inbox::{InboxPushSender, PushPayload, PushSender};
use uuid::Uuid;

use crate::Outbox;

/// Logs and keeps each message, then passes it to the real inbox so that the app receives it.
pub struct FakePushSender {
    pub outbox: Arc<Outbox<PushPayload>>,
    pub inbox: InboxPushSender,
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send(&self, user_id: Uuid, payload: PushPayload) -> anyhow::Result<()> {
        self.outbox
            .store_message(user_id.to_string(), |_| payload.clone())?;
        tracing::info!("push to {user_id}: {payload:?}");
        self.inbox.send(user_id, payload).await
    }
}
