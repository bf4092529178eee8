use std::sync::Arc;

use sqlx::PgPool;

use crate::apple::AppleClient;
use crate::auth::TokenSigner;
use crate::clock::Clock;
use crate::config::Settings;
use crate::entitlements::ReceiptVerifier;
use crate::inbox::PushSender;
use crate::mail::Mailer;
use crate::sms::SmsSender;

/// What handlers depend on. The release binary supplies real services, `daymark-dev` fakes.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub settings: Arc<Settings>,
    pub token_signer: Arc<TokenSigner>,
    pub clock: Arc<dyn Clock>,
    pub apple: Option<Arc<AppleClient>>,
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub push_sender: Arc<dyn PushSender>,
}
