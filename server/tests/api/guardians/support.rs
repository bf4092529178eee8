use chrono::TimeDelta;
use daymark_dev::{SentEmail, run_due_work};
use serde_json::{Value, json};

use crate::support::fixtures::{Entity, START_TIME_MS, build_day, override_fields};
use crate::support::{Client, TestApp};

pub const GUARDIAN_ADDRESS: &str = "tom@example.com";

/// Settings saved `offset_s` after `START_TIME`, with a return time 10 hours after `START_TIME`.
pub fn build_guardian(offset_s: i64, overrides: &Value) -> Value {
    let settings = json!({
        "changedAtMs": START_TIME_MS + offset_s * 1000,
        "name": "Tom",
        "contact": GUARDIAN_ADDRESS,
        "returnAt": "2026-05-01T16:00:00Z",
        "timeZone": "Europe/Madrid",
        "inactivityMin": 45,
    });
    override_fields(settings, overrides)
}

/// Maya on a trip with an open day.
pub struct Journey {
    pub app: TestApp,
    pub owner: Client,
    pub trip: Entity,
    pub day: Entity,
}

impl Journey {
    pub async fn start_without_guardian() -> Self {
        Self::start_in(TestApp::start().await).await
    }

    pub async fn start_in(app: TestApp) -> Self {
        let owner = app.sign_in("owner@example.com").await;
        let profile = json!({ "displayName": "Maya" });
        owner.change_fields("/me", 0, profile).await;
        let (trip, day) = owner.create_trip_with_day().await;
        Self {
            app,
            owner,
            trip,
            day,
        }
    }

    /// Starts with Tom saved and invited.
    pub async fn start(overrides: Value) -> Self {
        let journey = Self::start_without_guardian().await;
        journey.save_guardian(0, overrides).await;
        journey.run_jobs().await;
        journey
    }

    pub fn get_guardian_path(&self) -> String {
        format!("{}/guardian", self.trip.path)
    }

    pub async fn save_guardian(&self, offset_s: i64, overrides: Value) -> Value {
        let body = build_guardian(offset_s, &overrides);
        let response = self.owner.put(&self.get_guardian_path(), body).await;
        response.expect_ok()["guardian"].clone()
    }

    pub async fn remove_guardian(&self, offset_s: i64) {
        let changed_at_ms = START_TIME_MS + offset_s * 1000;
        let path = format!("{}?changedAtMs={changed_at_ms}", self.get_guardian_path());
        self.owner.delete(&path).await.expect_ok();
    }

    pub async fn get_guardian(&self) -> Value {
        self.owner.get(&self.get_guardian_path()).await.expect_ok()["guardian"].clone()
    }

    /// Adds an ended day from a file, which starts a minute after the open day.
    pub async fn import_day(&self, installation_id: &str) {
        let fields = json!({
            "installationId": installation_id,
            "startedAt": "2026-05-01T06:01:00Z",
            "isImported": true,
        });
        let body = override_fields(build_day(&self.trip), &fields);
        let day = self.owner.create_entity("days", body).await;
        self.owner.end_day(&day, 0).await;
        self.run_jobs().await;
    }

    pub async fn run_jobs(&self) {
        run_due_work(&self.app.state).await.unwrap();
    }

    /// Advances the clock, then runs what has become due.
    pub async fn advance_minutes(&self, minutes: i64) {
        self.app.fakes.clock.advance(TimeDelta::minutes(minutes));
        self.run_jobs().await;
    }

    pub fn list_emails(&self) -> Vec<SentEmail> {
        self.app.fakes.mailer.list_emails(Some(GUARDIAN_ADDRESS))
    }

    pub fn get_last_email(&self) -> SentEmail {
        self.list_emails().pop().unwrap()
    }

    /// Returns the subjects of Tom's e-mails other than invitations, oldest first.
    pub fn list_subjects(&self) -> Vec<String> {
        let subjects = self.list_emails().into_iter().map(|email| email.subject);
        subjects
            .filter(|subject| !subject.contains("has named you"))
            .collect()
    }

    /// Returns the path of the link in Tom's last e-mail.
    pub fn get_page_path(&self) -> String {
        let text = self.get_last_email().text;
        let mut lines = text.lines();
        let path = lines.find_map(|line| line.strip_prefix("https://daymark.example"));
        path.unwrap().to_owned()
    }

    pub async fn get_page(&self) -> String {
        let response = self.app.anonymous.get(&self.get_page_path()).await;
        assert_eq!(response.status, 200);
        response.get_text()
    }

    /// Submits the page's form as it would be rendered now.
    pub async fn press_button(&self, action: &str) {
        let rendered_at_ms = self.app.state.clock.now().timestamp_millis();
        self.submit_form(format!("action={action}&rendered_at_ms={rendered_at_ms}"))
            .await;
    }

    pub async fn submit_form(&self, body: String) {
        let content_type = "application/x-www-form-urlencoded";
        let browser = self.app.anonymous.with_header("content-type", content_type);
        let response = browser.send("POST", &self.get_page_path(), body).await;
        assert_eq!(response.status, 303);
    }
}

#[track_caller]
pub fn assert_contains(text: &str, expected_parts: &[&str]) {
    for part in expected_parts {
        assert!(text.contains(part), "expected {part:?} in:\n{text}");
    }
}
