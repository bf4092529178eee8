//! In-memory stand-ins for the server's outside services, for development and tests.

mod clock;
mod mailer;
mod routes;

use std::sync::Arc;

use axum::Router;
use daymark_server::auth::TokenSigner;
use daymark_server::config::Settings;
use daymark_server::state::AppState;
use sqlx::PgPool;
use tower_http::cors::CorsLayer;

pub use clock::FakeClock;
pub use mailer::{FakeMailer, SentEmail};

/// Constant, so that development sessions survive a restart.
const SESSION_SECRET: &str = "daymark-development-session-secret";

#[derive(Clone)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
}

impl Fakes {
    pub fn new(clock: FakeClock) -> Self {
        let clock = Arc::new(clock);
        Self {
            mailer: Arc::new(FakeMailer::new(clock.clone())),
            clock,
        }
    }

    pub fn create_state(&self, pool: PgPool, settings: Settings) -> anyhow::Result<AppState> {
        Ok(AppState {
            pool,
            settings: Arc::new(settings),
            token_signer: Arc::new(TokenSigner::new(SESSION_SECRET)?),
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
        })
    }
}

/// The real router, with the `/dev` routes and open to any origin.
pub fn build_router(state: AppState, fakes: Fakes) -> Router {
    daymark_server::app::build_router(state)
        .merge(routes::router(fakes))
        .layer(CorsLayer::very_permissive())
}
