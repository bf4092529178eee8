//! In-memory stand-ins for the server's outside services, for development and tests.

mod apple;
mod clock;
mod jobs;
mod mailer;
mod outbox;
mod push_sender;
mod receipt_verifier;
mod routes;
mod sms_sender;

use std::sync::Arc;

use axum::Router;
use daymark_server::auth::TokenSigner;
use daymark_server::config::Settings;
use daymark_server::inbox::{InboxPushSender, PushPayload};
use daymark_server::state::{AppState, Coalescers};
use sqlx::PgPool;
use tower_http::cors::CorsLayer;

pub use apple::{FakeApple, FakeAppleState};
pub use clock::FakeClock;
pub use jobs::run_due_work;
pub use mailer::{FakeMailer, SentEmail};
pub use outbox::Outbox;
pub use sms_sender::{FakeSmsSender, SentSms};

/// Constant, so that development sessions survive a restart.
const SESSION_SECRET: &str = "daymark-development-session-secret";

#[derive(Clone)]
pub struct Fakes {
    pub apple: Arc<FakeApple>,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub sms_sender: Arc<FakeSmsSender>,
    /// Its recipients are user ids.
    pub push_outbox: Arc<Outbox<PushPayload>>,
}

impl Fakes {
    pub fn new(clock: FakeClock) -> Self {
        let clock = Arc::new(clock);
        Self {
            apple: Arc::new(FakeApple::new(clock.clone())),
            mailer: Arc::new(FakeMailer::new(clock.clone())),
            sms_sender: Arc::new(FakeSmsSender::new(clock.clone())),
            push_outbox: Arc::new(Outbox::new(clock.clone())),
            clock,
        }
    }

    pub fn create_state(&self, pool: PgPool, settings: Settings) -> anyhow::Result<AppState> {
        Ok(AppState {
            apple: Some(Arc::new(self.apple.start_api(&settings.public_url)?)),
            sms_sender: Some(self.sms_sender.clone()),
            push_sender: Arc::new(push_sender::FakePushSender {
                outbox: self.push_outbox.clone(),
                inbox: InboxPushSender {
                    pool: pool.clone(),
                    clock: self.clock.clone(),
                },
            }),
            coalescers: Arc::new(Coalescers::spawn(&pool)),
            pool,
            settings: Arc::new(settings),
            token_signer: Arc::new(TokenSigner::new(SESSION_SECRET)?),
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            receipt_verifier: Arc::new(receipt_verifier::FakeReceiptVerifier),
        })
    }
}

/// The real router, with the `/dev` routes and open to any origin.
pub fn build_router(state: AppState, fakes: Fakes) -> Router {
    daymark_server::app::build_router(state)
        .merge(apple::router(fakes.apple.clone()))
        .merge(routes::router(fakes))
        .layer(CorsLayer::very_permissive())
}
