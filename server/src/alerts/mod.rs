//! SOS, inactivity, overdue and no-contact alerts. `docs/safety.md` gives the rules.

pub mod deadlines;
pub mod delivery;
mod handlers;
mod nearby;
mod pal_position;
mod position;
mod recipients;
pub mod report;
mod request;
pub mod retention;
mod status;
mod transaction;
mod transitions;
mod types;
mod upload;
pub mod wording;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use recipients::alert_arriving_pals;
pub use transaction::SafetyTransaction;
pub use types::{AlertKind, AlertResolution, AlertState};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::upload_alert, handlers::list_open_alerts))
        .routes(routes!(handlers::get_alert))
        .routes(routes!(nearby::list_nearby_alerts))
        .routes(routes!(nearby::get_nearby_alert))
}
