use std::sync::Arc;

use async_trait::async_trait;
use sqlx::PgPool;
use uuid::Uuid;

use super::{PushPayload, queries};
use crate::clock::Clock;

#[async_trait]
pub trait PushSender: Send + Sync {
    /// Makes one delivery attempt. Call it outside any transaction, since it takes a connection.
    async fn send(&self, user_id: Uuid, payload: PushPayload) -> anyhow::Result<()>;
}

/// Stores the message, and flags it in the response to the user's next point upload.
pub struct InboxPushSender {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
}

#[async_trait]
impl PushSender for InboxPushSender {
    async fn send(&self, user_id: Uuid, payload: PushPayload) -> anyhow::Result<()> {
        Ok(queries::insert_message(&self.pool, user_id, &payload, self.clock.now()).await?)
    }
}
