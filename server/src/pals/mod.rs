//! Who is out now, cheers and meet requests. No response holds another account's user id, and only
//! an accepted request gives a position.

mod cheers;
mod contact;
mod inbox;
mod list;
mod list_queries;
mod meet;

use chrono::TimeDelta;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::presence::ANONYMOUS_NAME;
use crate::state::AppState;

pub use list_queries::{NearbyPal, PalListRequest, list_nearby_pals};
pub use meet::queries::close_requests;

const RETENTION: TimeDelta = TimeDelta::days(7);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::list_pals))
        .routes(routes!(cheers::send_cheer))
        .routes(routes!(inbox::get_pal_inbox))
        .routes(routes!(meet::handlers::ask_to_meet))
        .routes(routes!(meet::handlers::get_meeting))
        .routes(routes!(meet::handlers::answer_meet_request))
        .routes(routes!(meet::handlers::stop_meeting))
}

pub async fn delete_old_messages(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH deleted_cheers AS (DELETE FROM cheers WHERE created_at <= $1)
         DELETE FROM meet_requests WHERE created_at <= $1",
        state.clock.now() - RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn resolve_name(name: Option<String>) -> String {
    name.unwrap_or_else(|| ANONYMOUS_NAME.to_owned())
}
