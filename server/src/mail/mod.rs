//! Outgoing e-mail. Templates are in `templates/email/` and extend `layout.html` or `layout.txt`.

mod smtp;

use async_trait::async_trait;

pub use smtp::SmtpMailer;

#[derive(Clone)]
pub struct Email {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Makes one delivery attempt. The error is safe to log: it does not hold the recipient.
    async fn send(&self, email: Email) -> anyhow::Result<()>;
}
