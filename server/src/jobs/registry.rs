//! Every queue and periodic task of the server.

use std::time::Duration;

use super::{JobQueue, PeriodicTask};

/// Takes an interval and an `async fn(AppState) -> anyhow::Result<()>`.
macro_rules! run_every {
    ($interval:expr, $function:path) => {
        PeriodicTask {
            name: stringify!($function),
            interval: $interval,
            run: |state| Box::pin($function(state)),
        }
    };
}

const MINUTE: Duration = Duration::from_mins(1);
const HOUR: Duration = Duration::from_hours(1);

pub static JOB_QUEUES: &[&JobQueue] = &[];

pub static PERIODIC_TASKS: &[PeriodicTask] = &[
    run_every!(HOUR, crate::inbox::delete_expired_messages),
    run_every!(MINUTE, crate::media::sweep_deleted_media),
    run_every!(MINUTE, crate::presence::delete_expired_presences),
    run_every!(HOUR, super::queue::delete_finished_jobs),
];
