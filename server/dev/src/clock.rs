use std::sync::atomic::{AtomicI64, Ordering};

use chrono::{DateTime, TimeDelta, Utc};
use daymark_server::clock::Clock;

/// A clock that can be advanced. By default it also runs with the system's.
#[derive(Default)]
pub struct FakeClock {
    frozen_time: Option<DateTime<Utc>>,
    offset_ms: AtomicI64,
}

impl FakeClock {
    /// Creates a clock that moves only when it is advanced.
    pub fn frozen_at(time: DateTime<Utc>) -> Self {
        Self {
            frozen_time: Some(time),
            ..Self::default()
        }
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.offset_ms
            .fetch_add(duration.num_milliseconds(), Ordering::SeqCst);
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        self.frozen_time.unwrap_or_else(Utc::now)
            + TimeDelta::milliseconds(self.offset_ms.load(Ordering::SeqCst))
    }
}
