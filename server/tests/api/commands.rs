//! The release binary as a process.

mod deployment;

use serde_json::{Value, json};
use tokio::io::{AsyncReadExt, AsyncWriteExt};

use crate::support::{
    ServerProcess, SmtpListener, TestDatabase, create_command, create_serve_command, extract_code,
};

#[tokio::test]
async fn a_sign_in_over_smtp_leaves_no_secret_in_the_log() {
    let (database, mut smtp) = (TestDatabase::create().await, SmtpListener::start().await);
    let server = ServerProcess::spawn(create_serve_command(&database, &smtp.url)).await;
    let http = reqwest::Client::builder().no_proxy().build().unwrap();
    let build_url = |path: &str| format!("{}{path}", server.base_url);
    let (email, trip_id) = ("walker@example.com", uuid::Uuid::new_v4().to_string());

    http.post(build_url("/auth/email/start"))
        .json(&json!({ "email": email }))
        .send()
        .await
        .unwrap()
        .error_for_status()
        .unwrap();
    let message = smtp.messages.recv().await.unwrap();
    let code = extract_code(
        message
            .lines()
            .find(|line| line.starts_with("Subject:"))
            .unwrap(),
    );
    let request = http
        .post(build_url("/auth/email/verify"))
        .json(&json!({ "email": email, "code": code }));
    let sign_in: Value = request.send().await.unwrap().json().await.unwrap();
    let token = sign_in["token"].as_str().unwrap();
    let response = http
        .get(build_url(&format!("/trips/{trip_id}?lat=43.21")))
        .bearer_auth(token)
        .send()
        .await
        .unwrap();
    assert_eq!(response.status(), 404);

    let log = server.terminate().await;
    assert!(log.contains("/trips/{id}"), "{log}");
    let words: Vec<&str> = log.split([' ', '=', '"', '\n']).collect();
    assert!(!words.contains(&code.as_str()), "{log}");
    for secret in [email, token, &trip_id, "lat="] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[tokio::test]
async fn shutdown_finishes_a_request_in_flight() {
    let (database, smtp) = (TestDatabase::create().await, SmtpListener::start().await);
    let server = ServerProcess::spawn(create_serve_command(&database, &smtp.url)).await;
    let address = server.base_url.replace("http://", "");
    let body = json!({ "email": "walker@example.com" }).to_string();
    let head = format!(
        "POST /auth/email/start HTTP/1.1\r\nExpect: 100-continue\r\nContent-Length: {}\r\n\r\n",
        body.len()
    );
    let mut stream = tokio::net::TcpStream::connect(&address).await.unwrap();
    stream.write_all(head.as_bytes()).await.unwrap();
    // The first byte of "100 Continue" shows that the handler is waiting for the body.
    stream.read_u8().await.unwrap();

    let shutdown = tokio::spawn(server.terminate());
    while tokio::net::TcpStream::connect(&address).await.is_ok() {
        tokio::time::sleep(std::time::Duration::from_millis(10)).await;
    }
    stream.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("200 OK"), "{response}");
    shutdown.await.unwrap();
}

#[tokio::test]
async fn an_invalid_setting_is_named_at_start_up() {
    let (database, smtp) = (TestDatabase::create().await, SmtpListener::start().await);

    for (name, value) in [
        ("SESSION_SECRET", "short"),
        ("SMTP_URL", "relay"),
        ("PUBLIC_URL", "ftp://daymark.example"),
        ("MAIL_FROM", "nobody"),
        ("DATABASE_URL", "database"),
        ("OPERATOR_NAME", ""),
        ("CONTACT_EMAIL", "nobody"),
    ] {
        let mut command = create_serve_command(&database, &smtp.url);
        command.env(name, value);

        let output = command.output().await.unwrap();

        assert!(!output.status.success());
        assert!(
            String::from_utf8(output.stderr).unwrap().contains(name),
            "{name}"
        );
    }
}

#[tokio::test]
async fn migrating_a_current_database_succeeds() {
    let database = TestDatabase::create().await;

    assert!(
        create_command(&database)
            .arg("migrate")
            .status()
            .await
            .unwrap()
            .success()
    );
}
