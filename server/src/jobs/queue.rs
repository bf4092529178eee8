use std::time::Duration;

use apalis::prelude::{BackendExt, TaskBuilder, WorkerBuilder, WorkerBuilderExt};
use apalis_postgres::{Config, PostgresStorage, queries::push_tasks};
use sqlx::PgConnection;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{BoxFuture, WorkFuture, run_isolated};
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_millis(250);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEAT_LIMIT: usize = 6;
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// A queue with a worker of its own. A job's payload is the id of the row to process.
pub struct JobQueue {
    pub name: &'static str,
    /// Jobs that one instance runs at a time.
    pub concurrency: usize,
    pub run: fn(AppState, Uuid) -> WorkFuture,
}

impl JobQueue {
    /// Call this in the transaction that writes the rows.
    pub async fn enqueue_jobs(
        &self,
        connection: &mut PgConnection,
        ids: &[Uuid],
    ) -> anyhow::Result<()> {
        if ids.is_empty() {
            return Ok(());
        }
        let tasks = ids
            .iter()
            .map(|id| Ok(TaskBuilder::new(serde_json::to_vec(id)?).build()))
            .collect::<serde_json::Result<_>>()?;
        Ok(push_tasks(connection, self.name, tasks).await?)
    }

    /// An apalis worker ends at its first database error, so it is replaced until `shutdown`.
    pub(super) async fn supervise_worker(
        &'static self,
        state: AppState,
        shutdown: CancellationToken,
    ) {
        while !shutdown.is_cancelled() {
            run_isolated(self.name, self.run_worker(state.clone(), shutdown.clone())).await;
            let delay = tokio::time::sleep(RESTART_DELAY);
            shutdown.run_until_cancelled(delay).await;
        }
    }

    fn run_worker(&'static self, state: AppState, shutdown: CancellationToken) -> WorkFuture {
        let config = Config::default()
            .queue(self.name)
            .batch_size(self.concurrency)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);
        let backend = PostgresStorage::<Uuid>::new(&state.pool)
            .with_config(config)
            .poll_with_interval(POLL_INTERVAL);
        let run_job = move |id: Uuid| -> WorkFuture {
            let work = (self.run)(state.clone(), id);
            Box::pin(async move {
                run_isolated(self.name, work).await;
                Ok(())
            })
        };
        let stop_signal: BoxFuture<std::io::Result<()>> = Box::pin(async {
            shutdown.cancelled_owned().await;
            Ok(())
        });
        // A name cannot be registered again while its previous worker seems alive.
        let worker = WorkerBuilder::new(format!("{}-{}", self.name, Uuid::new_v4()))
            .backend(backend)
            .concurrency(self.concurrency)
            .build(run_job)
            .run_until(stop_signal);
        // Boxed first, because rustc cannot prove `Send` for apalis's future inside an async block.
        let worker: BoxFuture<_> = Box::pin(worker);
        Box::pin(async { Ok(worker.await?) })
    }
}

/// apalis keeps finished jobs and stopped workers, and has no call that deletes them.
pub(super) async fn delete_finished_jobs(state: AppState) -> anyhow::Result<()> {
    // apalis stamps its rows with the database's time, not with the injected clock.
    sqlx::raw_sql(
        "DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed');
         DELETE FROM apalis.workers WHERE last_seen < now() - interval '1 day'
             AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
