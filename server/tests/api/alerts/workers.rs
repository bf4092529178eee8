//! These tests run the real apalis workers, where the others call `run_due_work`.

use std::sync::Arc;
use std::time::Duration;

use async_trait::async_trait;
use chrono::TimeDelta;
use daymark_dev::FakeMailer;
use daymark_server::config::DatabaseConfig;
use daymark_server::database::{connect_pool, run_migrations};
use daymark_server::jobs::run_workers;
use daymark_server::mail::{Email, Mailer};
use daymark_server::state::AppState;
use serde_json::json;
use tokio::sync::{Notify, Semaphore};
use tokio::task::JoinHandle;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::SOS_SUBJECT;
use super::cluster::TestCluster;
use crate::guardians::support::Journey;
use crate::reels::write_encoder_script;
use crate::support::{Client, TestApp, TestDirectory};

const WAIT_TIMEOUT: Duration = Duration::from_mins(1);

struct Workers {
    shutdown: CancellationToken,
    task: JoinHandle<()>,
}

impl Workers {
    fn start(state: &AppState) -> Self {
        let shutdown = CancellationToken::new();
        let task = tokio::spawn(run_workers(state.clone(), shutdown.clone()));
        Self { shutdown, task }
    }

    async fn stop(self) {
        self.shutdown.cancel();
        self.task.await.unwrap();
    }
}

/// Holds each e-mail until it gets a permit, and panics on a subject that contains `panic_text`.
struct BlockingMailer {
    outbox: Arc<FakeMailer>,
    attempt_started: Notify,
    permits: Semaphore,
    panic_text: Option<&'static str>,
}

#[async_trait]
impl Mailer for BlockingMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        self.attempt_started.notify_one();
        let must_panic = self
            .panic_text
            .is_some_and(|text| email.subject.contains(text));
        assert!(!must_panic, "simulated panic");
        self.permits.acquire().await?.forget();
        self.outbox.send(email).await
    }
}

fn start_blocking_workers(
    journey: &Journey,
    panic_text: Option<&'static str>,
) -> (Workers, Arc<BlockingMailer>) {
    let mailer = Arc::new(BlockingMailer {
        outbox: journey.app.fakes.mailer.clone(),
        attempt_started: Notify::new(),
        permits: Semaphore::new(0),
        panic_text,
    });
    let mut state = journey.app.state.clone();
    state.mailer = mailer.clone();
    (Workers::start(&state), mailer)
}

async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(50)).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    result.expect("condition was not met within WAIT_TIMEOUT");
}

async fn wait_for_subject_count(journey: &Journey, count: usize) {
    wait_until(async || journey.list_subjects().len() >= count).await;
}

#[tokio::test]
async fn two_instances_send_each_alert_once() {
    let journey = Journey::start(json!({})).await;
    let instances = [(); 2].map(|()| Workers::start(&journey.app.state));

    for _ in 0..10 {
        journey.upload_alert(json!({ "id": Uuid::new_v4() })).await;
        let prompt = json!({ "id": Uuid::new_v4(), "kind": "inactivity", "state": "pending" });
        journey.upload_alert(prompt).await;
    }
    journey.app.fakes.clock.advance(TimeDelta::minutes(5));
    wait_for_subject_count(&journey, 20).await;
    for workers in instances {
        workers.stop().await;
    }
    journey.run_jobs().await;

    assert_eq!(journey.list_subjects().len(), 20);
}

#[tokio::test]
async fn a_panicking_job_stops_no_later_alert_and_is_retried() {
    let journey = Journey::start(json!({})).await;
    let (workers, mailer) = start_blocking_workers(&journey, Some("answering"));
    mailer.permits.add_permits(1);
    let prompt = json!({ "id": Uuid::new_v4(), "kind": "inactivity" });
    journey.upload_alert(prompt).await;
    mailer.attempt_started.notified().await;

    journey.upload_alert(json!({})).await;
    wait_for_subject_count(&journey, 1).await;
    workers.stop().await;
    journey.advance_minutes(1).await;

    let expected = [SOS_SUBJECT, "Urgent: Maya isn’t answering"];
    assert_eq!(journey.list_subjects(), expected);
}

#[tokio::test]
async fn an_attempt_that_never_finishes_is_taken_over_when_its_lease_expires() {
    let journey = Journey::start(json!({})).await;
    let (workers, mailer) = start_blocking_workers(&journey, None);
    journey.upload_alert(json!({})).await;
    mailer.attempt_started.notified().await;
    // The instance takes no further job, and never records this one.
    workers.shutdown.cancel();

    let restarted_workers = Workers::start(&journey.app.state);
    journey.run_jobs().await;
    assert!(journey.list_subjects().is_empty());
    journey.app.fakes.clock.advance(TimeDelta::minutes(1));
    wait_for_subject_count(&journey, 1).await;
    restarted_workers.stop().await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
}

#[tokio::test]
async fn a_resolved_notice_follows_an_alert_that_is_being_sent() {
    let journey = Journey::start(json!({})).await;
    let (workers, mailer) = start_blocking_workers(&journey, None);
    journey.upload_alert(json!({})).await;
    mailer.attempt_started.notified().await;

    journey.send_sos(json!({ "state": "resolved" })).await;
    mailer.permits.add_permits(2);
    wait_for_subject_count(&journey, 2).await;
    workers.stop().await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT, "Maya is OK"]);
}

#[tokio::test]
async fn shutdown_waits_for_the_job_in_progress() {
    let journey = Journey::start(json!({})).await;
    let (workers, mailer) = start_blocking_workers(&journey, None);
    journey.upload_alert(json!({})).await;
    mailer.attempt_started.notified().await;

    workers.shutdown.cancel();
    tokio::time::sleep(Duration::from_millis(500)).await;
    assert!(!workers.task.is_finished());
    mailer.permits.add_permits(1);
    workers.stop().await;

    assert_eq!(journey.get_alert().await["guardian"]["state"], "sent");
}

#[tokio::test]
async fn a_failing_periodic_task_does_not_hold_up_a_deadline() {
    let journey = Journey::start(json!({})).await;
    journey.upload_prompt("pending").await;
    let breakage = sqlx::query("DROP TABLE inbox_messages, presences");
    breakage.execute(&journey.app.state.pool).await.unwrap();
    let workers = Workers::start(&journey.app.state);

    journey.app.fakes.clock.advance(TimeDelta::minutes(5));
    wait_for_subject_count(&journey, 1).await;
    workers.stop().await;

    assert_eq!(journey.list_subjects(), ["Urgent: Maya isn’t answering"]);
}

#[tokio::test(flavor = "multi_thread", worker_threads = 2)]
async fn alerts_are_delivered_after_postgresql_restarts_under_idle_workers() {
    let cluster = TestCluster::create();
    let mut app = TestApp::start().await;
    let config = DatabaseConfig {
        database_url: cluster.url.clone(),
        database_max_connections: 4,
    };
    app.state.pool = connect_pool(&config).await.unwrap();
    run_migrations(&app.state.pool).await.unwrap();
    app.anonymous = Client::new(daymark_server::app::build_router(app.state.clone()));
    let journey = Journey::start_in(app).await;
    let workers = Workers::start(&journey.app.state);
    journey.save_guardian(0, json!({})).await;
    wait_until(async || journey.get_guardian().await["invitationState"] == "sent").await;

    cluster.stop();
    tokio::time::sleep(Duration::from_secs(1)).await;
    cluster.start();
    // A deadline needs both the periodic task and the worker. The upload is retried, as by a phone.
    let prompt = journey.build_sos(&json!({ "kind": "inactivity", "state": "pending" }));
    wait_until(async || journey.owner.post("/alerts", prompt.clone()).await.status == 200).await;
    journey.app.fakes.clock.advance(TimeDelta::minutes(5));
    wait_for_subject_count(&journey, 1).await;
    workers.stop().await;

    assert_eq!(journey.list_subjects(), ["Urgent: Maya isn’t answering"]);
}

#[tokio::test]
async fn an_sos_is_sent_while_a_render_blocks_the_reel_queue() {
    let directory = TestDirectory::create();
    // The encoder runs until the test deletes its script.
    let script = r#"touch "$0.started"; while [ -e "$0" ]; do sleep 0.1; done; exit 1"#;
    let ffmpeg_option = write_encoder_script(&directory, script);
    let journey = Journey::start_in(TestApp::start_with_options(&[&ffmpeg_option]).await).await;
    journey.save_guardian(0, json!({})).await;
    journey.run_jobs().await;
    journey.owner.end_day(&journey.day, 0).await;
    let reels_path = format!("{}/reels", journey.trip.path);
    let request_reel = async || journey.owner.post(&reels_path, json!({})).await.expect_ok();
    request_reel().await;
    let workers = Workers::start(&journey.app.state);
    wait_until(async || directory.path.join("ffmpeg.started").exists()).await;

    journey.upload_alert(json!({})).await;
    wait_for_subject_count(&journey, 1).await;

    assert_eq!(journey.list_subjects(), [SOS_SUBJECT]);
    assert_eq!(request_reel().await["state"], "rendering");
    drop(directory);
    workers.stop().await;
}
