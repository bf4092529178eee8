//! Sends messages to Guardians and pals, at least once. A job claims its row with a lease, decides
//! from the current state what to send, makes one attempt, and stores when the row is next due.

mod attempt;
mod compose;
mod message;
mod queries;

use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::inbox::{self, PushPayload};
use crate::jobs::JobQueue;
use crate::state::AppState;
use attempt::Attempt;

/// Longer than `ATTEMPT_TIMEOUT`, so that a live attempt is never repeated by another instance.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(60);
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(40);
/// A row whose job has not started by then is enqueued again, in case the job was lost.
const REQUEUE_DELAY: TimeDelta = TimeDelta::seconds(15);

pub static GUARDIAN_QUEUE: JobQueue = JobQueue {
    name: "alerts",
    concurrency: 32,
    run: |state, id| Box::pin(run_delivery(state, id)),
};

/// One alert can go to dozens of pals, whose messages must not delay the next Guardian's.
pub static PAL_QUEUE: JobQueue = JobQueue {
    name: "pal-alerts",
    concurrency: 32,
    run: |state, id| Box::pin(run_delivery(state, id)),
};

/// Periodically finds retries, repeats and expired leases.
pub async fn enqueue_due_deliveries(state: AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    enqueue_due_rows(&mut transaction, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn enqueue_due_rows(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let due = queries::mark_due_rows(&mut *connection, now, now - REQUEUE_DELAY).await?;
    GUARDIAN_QUEUE
        .enqueue_jobs(connection, &due.for_guardians)
        .await?;
    PAL_QUEUE.enqueue_jobs(connection, &due.for_pals).await
}

async fn run_delivery(state: AppState, id: Uuid) -> anyhow::Result<()> {
    let lease_end = state.clock.now() + LEASE_DURATION;
    let Some(delivery) = queries::claim_delivery(&state.pool, id, lease_end).await? else {
        return Ok(());
    };
    let attempt = tokio::time::timeout(ATTEMPT_TIMEOUT, attempt::send_message(&state, &delivery));
    let result = attempt.await.context("attempt timed out").flatten();
    let now = state.clock.now();
    match result {
        Ok(Attempt::Skipped) => queries::release_delivery(&state.pool, id).await?,
        Ok(Attempt::Sent { repeat_delay }) => {
            let due_at = repeat_delay.map(|delay| now + delay);
            queries::record_success(&state.pool, id, now, due_at).await?;
        }
        Err(error) => {
            tracing::warn!("delivery {id} failed: {error:#}");
            let due_at = get_retry_delay(delivery.failure_count).map(|delay| now + delay);
            queries::record_failure(&state.pool, id, due_at).await?;
            if delivery.failure_count == 0
                && let Some((alert_id, owner_id)) = delivery.alert_id.zip(delivery.alert_owner_id)
            {
                inbox::send_or_log(&state, owner_id, PushPayload::AlertChanged { alert_id }).await;
            }
        }
    }
    Ok(())
}

/// Doubles from 5 s, stays at 2 minutes for about an hour, then at 30 minutes for about a week.
fn get_retry_delay(previous_failure_count: i32) -> Option<TimeDelta> {
    match previous_failure_count {
        ..5 => Some(TimeDelta::seconds(5 << previous_failure_count)),
        5..35 => Some(TimeDelta::minutes(2)),
        35..370 => Some(TimeDelta::minutes(30)),
        _ => None,
    }
}
