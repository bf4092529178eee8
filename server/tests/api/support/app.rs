use clap::Parser;
use daymark_dev::{FakeClock, Fakes};
use daymark_server::config::Settings;
use daymark_server::state::AppState;
use serde_json::json;

use super::fixtures::START_TIME;
use super::{Client, TestDatabase, TestDirectory};

pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    pub database: TestDatabase,
    /// Holds `MEDIA_DIRECTORY` as `media`, and `WEB_DIRECTORY` as `web`.
    pub directory: TestDirectory,
    /// A client without a session.
    pub anonymous: Client,
}

impl TestApp {
    /// Starts with the release's default settings, and a clock frozen at `START_TIME`.
    pub async fn start() -> Self {
        Self::start_with_options(&[]).await
    }

    /// Takes further settings as command-line options, such as `--mapbox-token=pk.1`.
    pub async fn start_with_options(options: &[&str]) -> Self {
        let database = TestDatabase::create().await;
        let fakes = Fakes::new(FakeClock::frozen_at(START_TIME.parse().unwrap()));
        let directory = TestDirectory::create();
        let required_options = [
            "test",
            "--public-url=https://daymark.example",
            "--operator-name=Example & Co",
            "--contact-email=help@daymark.example",
        ];
        let mut settings = Settings::parse_from([&required_options, options].concat());
        settings.media.media_directory = directory.path.join("media");
        settings.pages.web_directory = directory.path.join("web");
        let state = fakes.create_state(database.pool.clone(), settings).unwrap();
        let anonymous = Client::new(daymark_dev::build_router(state.clone(), fakes.clone()));
        Self {
            state,
            fakes,
            database,
            directory,
            anonymous,
        }
    }

    /// Starts with one account signed in.
    pub async fn start_signed_in() -> (Self, Client) {
        let app = Self::start().await;
        let client = app.sign_in("owner@example.com").await;
        (app, client)
    }

    /// Opens a new session, as another phone would.
    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.request_code(email).await;
        let body = json!({ "email": email, "code": code });
        let sign_in = self
            .anonymous
            .post("/auth/email/verify", body)
            .await
            .expect_ok();
        self.anonymous
            .with_token(sign_in["token"].as_str().unwrap())
    }

    pub async fn request_code(&self, email: &str) -> String {
        self.anonymous
            .post("/auth/email/start", json!({ "email": email }))
            .await
            .expect_ok();
        extract_code(
            &self
                .fakes
                .mailer
                .list_emails(Some(email.trim()))
                .last()
                .unwrap()
                .subject,
        )
    }

    pub async fn wait_until_lock_is_awaited(&self) {
        let waiting_backends =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        let wait = async { while self.count_rows(waiting_backends).await == 0 {} };
        let result = tokio::time::timeout(std::time::Duration::from_mins(1), wait).await;
        result.expect("no statement waits for a lock");
    }

    pub async fn count_rows(&self, table: &'static str) -> i64 {
        let statement = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(statement)
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}

pub fn extract_code(subject: &str) -> String {
    subject.chars().filter(char::is_ascii_digit).collect()
}
