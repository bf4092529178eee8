//! The binary as an operator runs it: in a directory outside the checkout, with a mail relay.

use std::fs;
use std::time::Duration;

use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384, SignatureAlgorithm};
use reqwest::{Method, Response};
use serde_json::{Value, json};
use tokio::process::Command;
use uuid::Uuid;

use crate::legal::PAGE_PATHS;
use crate::support::fixtures::{
    Entity, START_TIME_MS, build_batch, build_day, build_points, build_trip,
};
use crate::support::{
    ServerProcess, SmtpListener, TestDatabase, TestDirectory, create_command, create_serve_command,
    extract_code,
};

const EMAIL: &str = "walker@example.com";

struct Host {
    database: TestDatabase,
    directory: TestDirectory,
    smtp: SmtpListener,
}

impl Host {
    async fn create() -> Self {
        Self {
            database: TestDatabase::create().await,
            directory: TestDirectory::create(),
            smtp: SmtpListener::start().await,
        }
    }

    fn create_command(&self) -> Command {
        let mut command = create_serve_command(&self.database, &self.smtp.url);
        command
            .current_dir(&self.directory.path)
            .env("PATH", std::env::var_os("PATH").unwrap())
            .envs([("MEDIA_DIRECTORY", "media"), ("WEB_DIRECTORY", "web")]);
        command
    }

    fn create_apple_command(&self, algorithm: &'static SignatureAlgorithm) -> Command {
        let pem = KeyPair::generate_for(algorithm).unwrap().serialize_pem();
        fs::write(self.directory.path.join("key.p8"), pem).unwrap();
        let mut command = self.create_command();
        command.envs([
            ("APPLE_CLIENT_ID", "app.daymark.sign-in"),
            ("APPLE_TEAM_ID", "TEAM"),
            ("APPLE_KEY_ID", "KEY"),
            ("APPLE_PRIVATE_KEY_FILE", "key.p8"),
        ]);
        command
    }

    async fn start_signed_in(&mut self) -> HttpClient {
        let mut client = HttpClient::start(self.create_command()).await;
        let body = json!({ "email": EMAIL });
        client
            .send_json(Method::POST, "/auth/email/start", body)
            .await;
        let message = self.smtp.messages.recv().await.unwrap();
        let subject = message.lines().find(|line| line.starts_with("Subject:"));
        let body = json!({ "email": EMAIL, "code": extract_code(subject.unwrap()) });
        let sign_in = client
            .send_json(Method::POST, "/auth/email/verify", body)
            .await;
        client.token = sign_in["token"].as_str().unwrap().to_owned();
        client
    }
}

struct HttpClient {
    server: ServerProcess,
    http: reqwest::Client,
    token: String,
}

impl HttpClient {
    async fn start(command: Command) -> Self {
        Self {
            server: ServerProcess::spawn(command).await,
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
            token: String::new(),
        }
    }

    async fn send(&self, method: Method, path: &str, body: Value) -> Response {
        let request = self
            .http
            .request(method, format!("{}{path}", self.server.base_url));
        request
            .bearer_auth(&self.token)
            .json(&body)
            .send()
            .await
            .unwrap()
    }

    async fn get(&self, path: &str) -> Response {
        self.send(Method::GET, path, Value::Null).await
    }

    async fn send_json(&self, method: Method, path: &str, body: Value) -> Value {
        let response = self.send(method, path, body).await;
        response.error_for_status().unwrap().json().await.unwrap()
    }

    /// Returns the path of a trip with one ended day of 500 points.
    async fn record_trip(&self) -> String {
        let id = Uuid::new_v4();
        let trip = Entity {
            id,
            path: format!("/trips/{id}"),
        };
        let day_path = format!("/days/{}", Uuid::new_v4());
        self.send_json(Method::PUT, &trip.path, build_trip()).await;
        self.send_json(Method::PUT, &day_path, build_day(&trip))
            .await;
        let batch = build_batch(&build_points(1..=500));
        self.send_json(Method::POST, &format!("{day_path}/points"), batch)
            .await;
        let changed_at_ms = START_TIME_MS + 3_600_000;
        let end = json!({ "state": "ended", "finalPointCount": 500, "changedAtMs": changed_at_ms });
        self.send_json(Method::PATCH, &day_path, end).await;
        trip.path
    }
}

async fn assert_refuses_to_start(mut command: Command, expected_name: &str) {
    let output = command.output().await.unwrap();
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success());
    assert!(
        message.contains(expected_name),
        "{expected_name} is not in {message}"
    );
}

#[tokio::test]
async fn a_recorded_trip_is_served_to_its_owner_and_on_its_live_page() {
    let mut host = Host::create().await;
    let client = host.start_signed_in().await;

    let trip_path = client.record_trip().await;

    let trip = client.send_json(Method::GET, &trip_path, Value::Null).await;
    assert_eq!(trip["totals"]["distanceM"], 5000.0);
    let share = json!({ "id": Uuid::new_v4(), "anonymous": false, "changedAtMs": START_TIME_MS });
    let share = client
        .send_json(Method::POST, &format!("{trip_path}/share"), share)
        .await;
    let url: url::Url = share["share"]["url"].as_str().unwrap().parse().unwrap();
    assert_eq!(client.get(url.path()).await.status(), 200);
}

#[tokio::test]
async fn a_reel_is_rendered_and_served() {
    let mut host = Host::create().await;
    let client = host.start_signed_in().await;
    let request_path = format!("{}/reels", client.record_trip().await);

    let mut reel = client
        .send_json(Method::POST, &request_path, json!({}))
        .await;
    while reel["state"] == "queued" || reel["state"] == "rendering" {
        tokio::time::sleep(Duration::from_millis(250)).await;
        let path = format!("/reels/{}", reel["id"].as_str().unwrap());
        reel = client.send_json(Method::GET, &path, Value::Null).await;
    }

    assert_eq!(reel["state"], "ready");
    let video = client.get(reel["videoUrl"].as_str().unwrap()).await;
    assert_eq!(&video.bytes().await.unwrap()[4..8], b"ftyp");
}

#[tokio::test]
async fn the_legal_pages_and_the_assets_are_served() {
    let host = Host::create().await;
    fs::create_dir_all(host.directory.path.join("web/assets")).unwrap();
    fs::write(host.directory.path.join("web/assets/mark.svg"), "<svg/>").unwrap();
    let client = HttpClient::start(host.create_command()).await;

    for path in PAGE_PATHS.into_iter().chain(["/assets/mark.svg"]) {
        assert_eq!(client.get(path).await.status(), 200, "{path}");
    }
}

#[tokio::test]
async fn no_development_route_exists() {
    let host = Host::create().await;
    let client = HttpClient::start(host.create_command()).await;

    for name in [
        "outbox",
        "outbox.json",
        "sms-outbox.json",
        "clock",
        "clock/advance",
        "apple/authorize",
    ] {
        assert_eq!(client.get(&format!("/dev/{name}")).await.status(), 404);
    }
}

#[tokio::test]
async fn start_up_fails_without_each_required_setting() {
    let host = Host::create().await;

    for name in [
        "DATABASE_URL",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
        "OPERATOR_NAME",
        "CONTACT_EMAIL",
        "APPLE_CLIENT_ID",
        "APPLE_TEAM_ID",
        "APPLE_KEY_ID",
        "APPLE_PRIVATE_KEY_FILE",
    ] {
        let mut command = host.create_apple_command(&PKCS_ECDSA_P256_SHA256);
        command.env_remove(name);
        assert_refuses_to_start(command, name).await;
    }
}

#[tokio::test]
async fn start_up_fails_with_an_apple_key_that_cannot_sign() {
    let host = Host::create().await;

    let command = host.create_apple_command(&PKCS_ECDSA_P384_SHA384);

    assert_refuses_to_start(command, "APPLE_PRIVATE_KEY_FILE").await;
}

#[tokio::test]
async fn apple_sign_in_returns_only_to_the_app() {
    let host = Host::create().await;
    let client = HttpClient::start(host.create_apple_command(&PKCS_ECDSA_P256_SHA256)).await;

    for (uri, expected) in [
        ("https://daymark.example/auth/apple/return", 200),
        ("daymark://apple-sign-in", 422),
        ("https://example.com/auth/apple/return", 422),
    ] {
        let body = json!({ "redirectUri": uri });
        let response = client.send(Method::POST, "/auth/apple/start", body).await;
        assert_eq!(response.status(), expected);
    }
}

#[tokio::test]
async fn the_android_association_names_the_configured_package_and_certificate() {
    let host = Host::create().await;
    let mut command = host.create_command();
    command
        .env("DAYMARK_APPLICATION_ID", "com.example.trips")
        .env("ANDROID_CERTIFICATE_FINGERPRINTS", ["ab"; 32].join(":"));
    let client = HttpClient::start(command).await;

    let response = client.get("/.well-known/assetlinks.json").await;

    let expected = json!({
        "namespace": "android_app",
        "package_name": "com.example.trips",
        "sha256_cert_fingerprints": [(["AB"; 32].join(":"))],
    });
    let statements: serde_json::Value = response.json().await.unwrap();
    assert_eq!(statements[0]["target"], expected);
}

#[tokio::test]
async fn start_up_fails_with_a_malformed_android_fingerprint() {
    let host = Host::create().await;
    let mut command = host.create_command();
    command.env("ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD");

    assert_refuses_to_start(command, "ANDROID_CERTIFICATE_FINGERPRINTS").await;
}

#[tokio::test]
async fn the_operator_can_delete_an_account_by_its_address() {
    let mut host = Host::create().await;
    let client = host.start_signed_in().await;
    let serve_command = host.create_command();
    let variables = serve_command.as_std().get_envs();
    let mut command = create_command(&host.database);
    command
        .args(["delete-account", EMAIL])
        .envs(variables.filter_map(|(name, value)| Some((name, value?))));

    assert!(command.output().await.unwrap().status.success());

    assert_eq!(client.get("/me").await.status(), 401);
}
