//! Blocks, reports and the operator's commands. Other modules apply blocks and suspensions through
//! the SQL functions `may_interact` and `may_see_closure`.

mod blocks;
mod commands;
mod reports;
mod subject;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use commands::{ModerationCommand, run_command};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(blocks::list_blocks, blocks::create_block))
        .routes(routes!(blocks::delete_block))
        .routes(routes!(reports::create_report))
}
