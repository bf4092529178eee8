//! The one structure of every message to a Guardian, and its three renderings.

use askama::Template;

use crate::alerts::report::AlertReport;
use crate::alerts::wording::DISCLAIMER;
use crate::mail::Email;
use crate::sms::Sms;

pub struct GuardianMessage {
    pub subject: String,
    pub headline: String,
    pub introduction: String,
    /// Listed under "We’ll tell you if".
    pub conditions: Vec<String>,
    /// Set for an open alert.
    pub report: Option<AlertReport>,
    pub link_label: &'static str,
    pub traveller: String,
}

#[derive(Template)]
#[template(path = "email/guardian_message.html")]
struct HtmlBody<'a> {
    message: &'a GuardianMessage,
    page_url: &'a str,
}

#[derive(Template)]
#[template(path = "email/guardian_message.txt")]
struct TextBody<'a> {
    message: &'a GuardianMessage,
    page_url: &'a str,
}

#[derive(Template)]
#[template(path = "sms/guardian_message.txt")]
struct SmsBody<'a> {
    message: &'a GuardianMessage,
    page_url: &'a str,
}

impl GuardianMessage {
    pub fn render_email(&self, to: String, page_url: &str) -> askama::Result<Email> {
        let message = self;
        Ok(Email {
            to,
            subject: self.subject.clone(),
            text: TextBody { message, page_url }.render()?,
            html: HtmlBody { message, page_url }.render()?,
        })
    }

    /// Keeps our own text within the GSM alphabet, since one other character would double the
    /// number of parts that have to arrive.
    pub fn render_sms(&self, to: String, page_url: &str) -> askama::Result<Sms> {
        let message = self;
        let text = SmsBody { message, page_url }.render()?;
        Ok(Sms {
            to,
            text: text
                .replace('’', "'")
                .replace(['“', '”'], "\"")
                .replace('°', ""),
        })
    }
}
