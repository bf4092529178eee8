//! Every queue and periodic task of the server.

use std::time::Duration;

use super::{JobQueue, PeriodicTask};
use crate::alerts;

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

const SECOND: Duration = Duration::from_secs(1);
const MINUTE: Duration = Duration::from_mins(1);
const HOUR: Duration = Duration::from_hours(1);

pub static JOB_QUEUES: &[&JobQueue] = &[
    &alerts::delivery::GUARDIAN_QUEUE,
    &alerts::delivery::PAL_QUEUE,
    &crate::reels::RENDER_QUEUE,
];

pub static PERIODIC_TASKS: &[PeriodicTask] = &[
    run_every!(SECOND, alerts::deadlines::raise_due_alerts),
    run_every!(
        Duration::from_secs(5),
        alerts::deadlines::resolve_overdue_alerts
    ),
    run_every!(MINUTE, alerts::alert_arriving_pals),
    run_every!(SECOND, alerts::delivery::enqueue_due_deliveries),
    run_every!(HOUR, alerts::retention::delete_guardians_of_deleted_trips),
    run_every!(HOUR, crate::closures::delete_expired_closures),
    run_every!(HOUR, crate::inbox::delete_expired_messages),
    run_every!(MINUTE, crate::media::sweep_deleted_media),
    run_every!(HOUR, crate::pals::delete_old_messages),
    run_every!(MINUTE, crate::presence::delete_expired_presences),
    run_every!(MINUTE, crate::reels::recover_interrupted_reels),
    run_every!(HOUR, crate::reels::delete_expired_reels),
    run_every!(HOUR, super::queue::delete_finished_jobs),
    run_every!(MINUTE, crate::apple::revoke_due_tokens),
    run_every!(Duration::from_secs(5), crate::users::send_deletion_notices),
];
