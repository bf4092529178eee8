use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use garde::Validate;
use serde::Deserialize;

use super::story::Story;
use super::{format_page_url, queries};
use crate::error::ApiResult;
use crate::http::{ValidPath, ValidQuery};
use crate::pages::{render_not_found, render_page};
use crate::privacy::{PrivacyRules, publish_trip};
use crate::state::AppState;
use crate::users::Units;

#[derive(Template)]
#[template(path = "pages/public_trip.html")]
struct StoryPage {
    story: Story,
    url: String,
    units: Units,
    tiles: String,
}

#[derive(Deserialize, Validate)]
#[garde(allow_unvalidated)]
pub struct StoryQuery {
    /// Defaults to the traveller's.
    units: Option<Units>,
}

pub async fn get_story(
    State(state): State<AppState>,
    ValidPath(slug): ValidPath<String>,
    ValidQuery(query): ValidQuery<StoryQuery>,
) -> ApiResult<Response> {
    let Some(page) = queries::find_enabled_page(&state.pool, &slug).await? else {
        return render_not_found(&state);
    };
    let rules = PrivacyRules::load(&state.pool, page.trip_id).await?;
    let trip = publish_trip(&state.pool, &rules, None).await?;
    let units = query.units.unwrap_or(page.units);
    let story_page = StoryPage {
        story: Story::new(&page, &trip, units)?,
        url: format_page_url(&state, &slug),
        units,
        tiles: state.settings.pages.tiles.serialize_for_page(),
    };
    render_page(&state, StatusCode::OK, &story_page)
}
