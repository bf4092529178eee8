use daymark_server::jobs::{JOB_QUEUES, PERIODIC_TASKS};
use daymark_server::state::AppState;

/// Does what the workers would do at the clock's time, in order and without polling: runs every
/// periodic task once, then the queued jobs until none is left.
pub async fn run_due_work(state: &AppState) -> anyhow::Result<()> {
    for task in PERIODIC_TASKS {
        (task.run)(state.clone()).await?;
    }
    for queue in JOB_QUEUES {
        while let Some(payload) = take_next_job(state, queue.name).await? {
            (queue.run)(state.clone(), serde_json::from_slice(&payload)?).await?;
        }
    }
    Ok(())
}

async fn take_next_job(state: &AppState, queue_name: &str) -> sqlx::Result<Option<Vec<u8>>> {
    sqlx::query_scalar(
        "DELETE FROM apalis.jobs WHERE id = (
             SELECT id FROM apalis.jobs WHERE job_type = $1 AND status = 'Pending'
             ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
         ) RETURNING job",
    )
    .bind(queue_name)
    .fetch_optional(&state.pool)
    .await
}
