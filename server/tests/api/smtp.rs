use daymark_server::mail::{Email, Mailer, SmtpMailer};

use crate::support::SmtpListener;

async fn send_email(listener: &SmtpListener, to: &str, subject: &str) -> anyhow::Result<()> {
    let mailer = SmtpMailer::new(&listener.url, "Daymark <hello@daymark.example>".parse()?)?;
    let email = Email {
        to: to.to_owned(),
        subject: subject.to_owned(),
        text: "Plain body".to_owned(),
        html: "<p>Rich body</p>".to_owned(),
    };
    mailer.send(email).await
}

#[tokio::test]
async fn a_message_arrives_with_both_bodies() {
    let mut listener = SmtpListener::start().await;

    send_email(&listener, "walker@example.com", "Hello")
        .await
        .unwrap();

    let message = listener.messages.recv().await.unwrap();
    for expected in [
        "From: Daymark <hello@daymark.example>",
        "To: walker@example.com",
        "Message-ID: ",
        "Plain body",
        "<p>Rich body</p>",
    ] {
        assert!(
            message.contains(expected),
            "{expected} is missing from {message}"
        );
    }
}

#[tokio::test]
async fn a_line_break_in_the_subject_does_not_start_a_header() {
    let mut listener = SmtpListener::start().await;

    send_email(
        &listener,
        "walker@example.com",
        "Hello\r\nBcc: other@example.com",
    )
    .await
    .unwrap();

    assert!(!listener.messages.recv().await.unwrap().contains("\nBcc:"));
}

#[tokio::test]
async fn a_refusal_is_reported_without_the_recipient() {
    let listener = SmtpListener::start().await;

    let error = send_email(&listener, SmtpListener::REFUSED_ADDRESS, "Hello")
        .await
        .unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "SMTP relay refused the message with status 550"
    );
}
