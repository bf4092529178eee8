//! Who is out now. Queries read the SQL function `current_presences(at_time)`, which applies
//! consent, the end of the day and expiry.

pub mod queries;

use crate::state::AppState;

/// Replaces the name of a traveller who is anonymous.
pub const ANONYMOUS_NAME: &str = "Traveller";

/// Keeps nearest-neighbour scans from visiting rows that `current_presences` would discard.
pub async fn delete_expired_presences(state: AppState) -> anyhow::Result<()> {
    Ok(queries::delete_expired_presences(&state.pool, state.clock.now()).await?)
}
