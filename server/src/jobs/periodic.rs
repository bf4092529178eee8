use std::time::Duration;

use tokio_util::sync::CancellationToken;

use super::{WorkFuture, run_isolated};
use crate::state::AppState;

/// A run may take its interval or this long, so that a dead connection cannot stall the task.
const MIN_TIMEOUT: Duration = Duration::from_secs(30);

/// Work that every instance runs at start-up and then repeatedly, so runs may be concurrent.
pub struct PeriodicTask {
    pub name: &'static str,
    pub interval: Duration,
    pub run: fn(AppState) -> WorkFuture,
}

impl PeriodicTask {
    pub(super) async fn repeat_until_shutdown(&self, state: AppState, shutdown: CancellationToken) {
        let timeout = self.interval.max(MIN_TIMEOUT);
        let repetition = async {
            loop {
                let work = tokio::time::timeout(timeout, (self.run)(state.clone()));
                run_isolated(self.name, async { work.await? }).await;
                tokio::time::sleep(self.interval).await;
            }
        };
        shutdown.run_until_cancelled(repetition).await;
    }
}
