use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::{Email, Mailer};

const SEND_TIMEOUT: Duration = Duration::from_secs(20);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not an smtp:// or smtps:// address")?
            .build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.parse()?))
            .subject(email.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(email.text, email.html))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP relay timed out")?
            // The text of a relay's reply often quotes the recipient.
            .map_err(|error| match error.status() {
                Some(status) => anyhow!("SMTP relay refused the message with status {status}"),
                None => anyhow!("SMTP transport failed: {error}"),
            })?;
        Ok(())
    }
}
