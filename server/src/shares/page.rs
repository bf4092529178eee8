use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;

use super::live_queries::{Poll, poll_share};
use crate::error::ApiResult;
use crate::http::ValidPath;
use crate::pages::{render_not_found, render_notice, render_page};
use crate::state::AppState;

const ENDED_TITLE: &str = "This share has ended";
const ENDED_MESSAGE: &str = "The traveller has stopped sharing this map. Ask them for a new link.";

/// Holds no trip data, so a chat service that fetches the link for a preview learns nothing.
#[derive(Template)]
#[template(path = "pages/live.html")]
struct LivePage {
    token: String,
    tiles: String,
}

pub async fn get_live_page(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
) -> ApiResult<Response> {
    match poll_share(&state, &token, None).await? {
        None => render_not_found(&state),
        Some(Poll { trip_id: None, .. }) => {
            render_notice(&state, StatusCode::GONE, ENDED_TITLE, ENDED_MESSAGE)
        }
        Some(_) => {
            let tiles = state.settings.pages.tiles.serialize_for_page();
            render_page(&state, StatusCode::OK, &LivePage { token, tiles })
        }
    }
}
