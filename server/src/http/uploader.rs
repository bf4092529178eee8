//! Bounds the memory that the bodies of large uploads take. A request that has to wait leaves its
//! body unread, so waiting costs no memory.

use std::collections::BTreeMap;
use std::sync::{Arc, Weak};

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use tokio::sync::{Mutex, OwnedSemaphorePermit, Semaphore, SemaphorePermit};
use uuid::Uuid;

use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The largest body of any route.
pub const MAX_UPLOAD_BYTES: usize = 20 * 1024 * 1024;
const MAX_BUFFERED_BYTES: usize = 200 * 1024 * 1024;
/// Keeps one account's stalled uploads from taking all of `MAX_BUFFERED_BYTES`.
const MAX_BUFFERED_BYTES_PER_ACCOUNT: usize = 2 * MAX_UPLOAD_BYTES;

static INSTANCE_BYTES: Semaphore = Semaphore::const_new(MAX_BUFFERED_BYTES);
static ACCOUNT_BYTES: Mutex<BTreeMap<Uuid, Weak<Semaphore>>> = Mutex::const_new(BTreeMap::new());

/// An [`AuthUser`] whose request may buffer its body until this value is dropped.
pub struct Uploader {
    pub id: Uuid,
    _account_permit: OwnedSemaphorePermit,
    _instance_permit: SemaphorePermit<'static>,
}

impl FromRequestParts<AppState> for Uploader {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let AuthUser { id } = AuthUser::from_request_parts(parts, state).await?;
        let byte_count = parse_content_length(&parts.headers)
            .map_or(MAX_UPLOAD_BYTES, |length| length.min(MAX_UPLOAD_BYTES))
            .try_into()?;
        let account_bytes = get_account_semaphore(id).await;
        Ok(Self {
            id,
            _account_permit: account_bytes.acquire_many_owned(byte_count).await?,
            _instance_permit: INSTANCE_BYTES.acquire_many(byte_count).await?,
        })
    }
}

/// The semaphore exists only while the account has an upload.
async fn get_account_semaphore(id: Uuid) -> Arc<Semaphore> {
    let mut semaphores = ACCOUNT_BYTES.lock().await;
    semaphores.retain(|_, semaphore| semaphore.strong_count() > 0);
    let semaphore = semaphores
        .get(&id)
        .and_then(Weak::upgrade)
        .unwrap_or_else(|| Arc::new(Semaphore::new(MAX_BUFFERED_BYTES_PER_ACCOUNT)));
    semaphores.insert(id, Arc::downgrade(&semaphore));
    semaphore
}

pub fn parse_content_length(headers: &HeaderMap) -> Option<usize> {
    let value = headers.get(header::CONTENT_LENGTH)?;
    value.to_str().ok()?.parse().ok()
}
