//! Background work: apalis queues, and periodic tasks that find due rows by the injected clock.
//!
//! A job is a hint that a row is due, and is never retried by the queue. Its handler claims the row
//! with a lease and stores the result, and a periodic task enqueues rows that are due again. To add
//! a queue or a task, add a line to `registry.rs`.

mod periodic;
mod queue;
mod registry;

use std::pin::Pin;

use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use crate::state::AppState;

pub use periodic::PeriodicTask;
pub use queue::JobQueue;
pub use registry::{JOB_QUEUES, PERIODIC_TASKS};

type BoxFuture<T> = Pin<Box<dyn Future<Output = T> + Send>>;
pub type WorkFuture = BoxFuture<anyhow::Result<()>>;

/// Runs every queue and periodic task, each independently of the others. Returns after `shutdown`
/// is cancelled and the jobs in progress have finished.
pub async fn run_workers(state: AppState, shutdown: CancellationToken) {
    let mut workers = JoinSet::new();
    for queue in JOB_QUEUES {
        workers.spawn(queue.supervise_worker(state.clone(), shutdown.clone()));
    }
    for task in PERIODIC_TASKS {
        workers.spawn(task.repeat_until_shutdown(state.clone(), shutdown.clone()));
    }
    workers.join_all().await;
}

/// Runs `work` as its own tokio task, and logs its error or panic instead of propagating it.
async fn run_isolated(name: &str, work: impl Future<Output = anyhow::Result<()>> + Send + 'static) {
    let result = tokio::spawn(work).await;
    if let Err(error) = result.unwrap_or_else(|error| Err(error.into())) {
        tracing::error!("{name} failed: {error:#}");
    }
}
