//! The days of a trip.

mod handlers;
mod load;
pub mod queries;
mod types;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
use crate::tombstones::EntityKind;

pub use load::{
    attach_geometries, load_days, load_days_of_trips, load_days_with_stale_day, require_day,
};
pub use types::{Day, DayDetail, DayState, DayTotals};

pub const DAY: EntityKind = EntityKind("day");

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        handlers::get_day,
        handlers::create_day,
        handlers::update_day,
        handlers::delete_day,
    ))
}
