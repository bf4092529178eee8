use async_trait::async_trait;
use chrono::{DateTime, Utc};
use daymark_server::mail::{Email, Mailer};
use serde::Serialize;

use crate::Outbox;

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SentEmail {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub sent_at: DateTime<Utc>,
}

pub type FakeMailer = Outbox<SentEmail>;

impl FakeMailer {
    pub fn list_emails(&self, recipient: Option<&str>) -> Vec<SentEmail> {
        self.list_messages(recipient)
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        self.store_message(email.to.clone(), |sent_at| SentEmail {
            to: email.to,
            subject: email.subject,
            text: email.text,
            html: email.html,
            sent_at,
        })
    }
}
