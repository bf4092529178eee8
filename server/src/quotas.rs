//! Bounds on what one account may store, set far above what a traveller needs. Trips, days, points
//! and alerts have none. Concurrent uploads can pass a bound by their number, since no lock is held.

use axum::http::StatusCode;

use crate::error::{ApiError, ApiResult};

#[derive(clap::Args)]
pub struct QuotaSettings {
    /// Photos that one account may store
    #[arg(long, env, default_value_t = 50_000)]
    pub photos_per_account: u32,

    /// Private routes that one account may store
    #[arg(long, env, default_value_t = 2000)]
    pub routes_per_account: u32,

    /// Points that the private routes of one account may have in total
    #[arg(long, env, default_value_t = 20_000_000)]
    pub route_points_per_account: u32,

    /// Unexpired closures that one account may have
    #[arg(long, env, default_value_t = 200)]
    pub closures_per_account: u32,
}

/// `required_count` includes the upload. `items` is a plural noun for the error's message.
pub fn require_within_quota(items: &str, required_count: i64, quota: u32) -> ApiResult<()> {
    if required_count <= quota.into() {
        return Ok(());
    }
    Err(ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "quota_exceeded",
        format!("an account may store {quota} {items}, and this upload needs {required_count}"),
    ))
}
