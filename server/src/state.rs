use std::sync::Arc;

use sqlx::PgPool;

use crate::apple::AppleClient;
use crate::auth::TokenSigner;
use crate::clock::Clock;
use crate::coalescer::Coalescer;
use crate::config::Settings;
use crate::entitlements::ReceiptVerifier;
use crate::inbox::PushSender;
use crate::mail::Mailer;
use crate::pals::{self, NearbyPal, PalListRequest};
use crate::points::{self, PointUpload, UploadOutcome};
use crate::shares::{self, Poll, PollRequest};
use crate::sms::SmsSender;

/// What handlers depend on. The release binary supplies real services, `daymark-dev` fakes.
#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub coalescers: Arc<Coalescers>,
    pub settings: Arc<Settings>,
    pub token_signer: Arc<TokenSigner>,
    pub clock: Arc<dyn Clock>,
    pub apple: Option<Arc<AppleClient>>,
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub push_sender: Arc<dyn PushSender>,
}

/// The most frequent statements.
pub struct Coalescers {
    pub uploads: Coalescer<PointUpload, UploadOutcome>,
    pub polls: Coalescer<PollRequest, Poll>,
    pub pal_lists: Coalescer<PalListRequest, Vec<NearbyPal>>,
}

impl Coalescers {
    pub fn spawn(pool: &PgPool) -> Self {
        Self {
            uploads: Coalescer::spawn(pool.clone(), points::append_new_points),
            polls: Coalescer::spawn(pool.clone(), shares::poll_shares),
            pal_lists: Coalescer::spawn(pool.clone(), pals::list_nearby_pals),
        }
    }
}
