use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex, MutexGuard};

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use daymark_server::clock::Clock;
use daymark_server::mail::{Email, Mailer};
use serde::Serialize;

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SentEmail {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub sent_at: DateTime<Utc>,
}

/// Keeps e-mails in an outbox instead of sending them.
pub struct FakeMailer {
    clock: Arc<dyn Clock>,
    outbox: Mutex<Vec<SentEmail>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn new(clock: Arc<dyn Clock>) -> Self {
        Self {
            clock,
            outbox: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }

    /// Returns the e-mails sent to `recipient`, or to anyone if it is `None`, oldest first.
    pub fn list_emails(&self, recipient: Option<&str>) -> Vec<SentEmail> {
        self.lock_outbox()
            .iter()
            .filter(|email| recipient.is_none_or(|address| email.to.eq_ignore_ascii_case(address)))
            .cloned()
            .collect()
    }

    /// Simulates an outage of the mail relay.
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    fn lock_outbox(&self) -> MutexGuard<'_, Vec<SentEmail>> {
        self.outbox.lock().expect("outbox mutex is poisoned")
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        anyhow::ensure!(
            !self.is_failing.load(Ordering::SeqCst),
            "simulated mail outage"
        );
        let Email {
            to,
            subject,
            text,
            html,
        } = email;
        self.lock_outbox().push(SentEmail {
            to,
            subject,
            text,
            html,
            sent_at: self.clock.now(),
        });
        Ok(())
    }
}
