use async_trait::async_trait;
use chrono::{DateTime, Utc};
use daymark_server::sms::{Sms, SmsSender};
use serde::Serialize;

use crate::Outbox;

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SentSms {
    pub to: String,
    pub text: String,
    pub sent_at: DateTime<Utc>,
}

pub type FakeSmsSender = Outbox<SentSms>;

#[async_trait]
impl SmsSender for FakeSmsSender {
    async fn send(&self, sms: Sms) -> anyhow::Result<()> {
        self.store_message(sms.to.clone(), |sent_at| SentSms {
            to: sms.to,
            text: sms.text,
            sent_at,
        })
    }
}
