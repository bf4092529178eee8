use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex, MutexGuard};

use chrono::{DateTime, Utc};
use daymark_server::clock::Clock;

/// Keeps messages instead of sending them.
pub struct Outbox<Message> {
    clock: Arc<dyn Clock>,
    messages: Mutex<Vec<(String, Message)>>,
    is_failing: AtomicBool,
}

impl<Message: Clone> Outbox<Message> {
    pub fn new(clock: Arc<dyn Clock>) -> Self {
        Self {
            clock,
            messages: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }

    /// Simulates an outage of the service.
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    /// Returns the messages sent to `recipient`, or to anyone if it is `None`, oldest first.
    pub fn list_messages(&self, recipient: Option<&str>) -> Vec<Message> {
        self.lock_messages()
            .iter()
            .filter(|(to, _)| recipient.is_none_or(|address| to.eq_ignore_ascii_case(address)))
            .map(|(_, message)| message.clone())
            .collect()
    }

    pub(crate) fn store_message(
        &self,
        recipient: String,
        build_message: impl FnOnce(DateTime<Utc>) -> Message,
    ) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "simulated outage");
        self.lock_messages()
            .push((recipient, build_message(self.clock.now())));
        Ok(())
    }

    fn lock_messages(&self) -> MutexGuard<'_, Vec<(String, Message)>> {
        self.messages.lock().expect("outbox mutex is poisoned")
    }
}
