use std::sync::Arc;

use sqlx::PgPool;

use crate::auth::TokenSigner;
use crate::clock::Clock;
use crate::config::Settings;
use crate::mail::Mailer;

/// What handlers depend on. The release binary supplies real services, `daymark-dev` fakes.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub settings: Arc<Settings>,
    pub token_signer: Arc<TokenSigner>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
}
