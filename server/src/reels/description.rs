use axum::http::StatusCode;
use daymark_reel::ReelDescription;

use super::types::ReelRequest;
use crate::error::{ApiError, ApiResult};
use crate::privacy::{PrivacyRules, describe_reel, publish_trip};
use crate::state::AppState;
use crate::trips::Trip;
use crate::users::User;

/// Fails with 409 if none of the requested days is ended and fully uploaded.
pub async fn load_description(
    state: &AppState,
    user: &User,
    trip: Trip,
    request: &ReelRequest,
) -> ApiResult<ReelDescription> {
    let rules = PrivacyRules::load(&state.pool, trip.id).await?;
    let published_trip = publish_trip(&state.pool, &rules, request.day_id).await?;
    let scope = match published_trip.days.as_slice() {
        [] => {
            let message = "a reel needs a day of this trip that is ended and fully uploaded";
            return Err(ApiError::new(StatusCode::CONFLICT, "no_ended_day", message));
        }
        [day] => format!("Day {}", day.number),
        days => format!("{} days", days.len()),
    };
    let subtitle = format!("{scope} · {}", published_trip.format_dates());
    let units = request.units.unwrap_or(user.units);
    let attribution = state.settings.reels.reel_tile_attribution.clone();
    Ok(ReelDescription {
        has_watermark: !user.is_pro,
        attribution: attribution.unwrap_or_default(),
        ..describe_reel(state, &published_trip, trip.name, subtitle, units)?
    })
}
