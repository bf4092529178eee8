use chrono::{DateTime, TimeDelta, Utc};

const MAX_CHANGE_TIME_LEAD: TimeDelta = TimeDelta::minutes(5);

/// The only source of time. Queries take it as a parameter and never call SQL's `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;

    /// Limits a client's `changedAtMs`, so that a clock in the future cannot outrank later changes.
    /// The result is monotonic in `changed_at_ms` and in time, which keeps one client's order.
    fn clamp_change_time_ms(&self, changed_at_ms: i64) -> i64 {
        changed_at_ms.min((self.now() + MAX_CHANGE_TIME_LEAD).timestamp_millis())
    }
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}
