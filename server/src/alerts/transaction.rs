use chrono::{DateTime, Utc};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{delivery, recipients, transitions};
use crate::inbox::{self, PushPayload};
use crate::state::AppState;

/// A change to one traveller's Guardians and alerts. These run one at a time for each traveller,
/// across instances, so an alert and a Guardian that arrive together cannot miss each other.
pub struct SafetyTransaction<'a> {
    pub connection: PgTransaction<'static>,
    pub owner_id: Uuid,
    pub now: DateTime<Utc>,
    pub state: &'a AppState,
    notifications: Vec<PushPayload>,
}

impl<'a> SafetyTransaction<'a> {
    pub async fn begin(state: &'a AppState, owner_id: Uuid) -> sqlx::Result<Self> {
        let mut connection = state.pool.begin().await?;
        sqlx::query!(
            "SELECT FROM pg_advisory_xact_lock(uuid_hash_extended($1, 0))",
            owner_id
        )
        .execute(&mut *connection)
        .await?;
        Ok(Self {
            connection,
            owner_id,
            now: state.clock.now(),
            state,
            notifications: Vec::new(),
        })
    }

    /// The traveller's phone gets `payload` after the commit.
    pub fn notify_owner(&mut self, payload: PushPayload) {
        self.notifications.push(payload);
    }

    /// Brings the traveller's alerts in line with the change, and commits them together with their
    /// deliveries and jobs.
    pub async fn commit(mut self) -> anyhow::Result<()> {
        transitions::resolve_obsolete_alerts(&mut self).await?;
        recipients::add_missing_recipients(&mut self).await?;
        delivery::enqueue_due_rows(&mut self.connection, self.now).await?;
        self.connection.commit().await?;
        for payload in self.notifications {
            inbox::send_or_log(self.state, self.owner_id, payload).await;
        }
        Ok(())
    }
}
