//! The Guardian's page. Only a POST changes anything, since mail scanners follow links.

mod actions;
mod view;

use askama::Template;
use axum::Form;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Redirect, Response};
use sqlx::PgPool;

use super::queries::{GuardianContext, get_guardian_context};
use crate::alerts::wording::{DISCLAIMER, Wording, format_age};
use crate::error::ApiResult;
use crate::pages::{render_not_found, render_page};
use crate::state::AppState;
use crate::validation::validate_text;
use actions::GuardianForm;
use view::View;

#[derive(Template)]
#[template(path = "pages/guardian.html")]
struct GuardianPage {
    view: View,
    wording: Wording,
    conditions: Vec<String>,
    last_contact_age: String,
    rendered_at_ms: i64,
    tiles: String,
}

pub async fn render_guardian_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> ApiResult<Response> {
    let now = state.clock.now();
    let Some(guardian) = find_guardian_by_token(&state.pool, &token).await? else {
        return render_not_found(&state);
    };
    let wording = Wording::new(&guardian, None);
    let page = GuardianPage {
        view: view::load_view(&state.pool, &guardian, now).await?,
        conditions: wording.list_alert_conditions(&guardian),
        wording,
        last_contact_age: format_age(now - guardian.last_contact_at),
        rendered_at_ms: now.timestamp_millis(),
        tiles: state.settings.pages.tiles.serialize_for_page(),
    };
    render_page(&state, StatusCode::OK, &page)
}

/// Redirects to the page, so that reloading it does not submit the form again.
pub async fn submit_guardian_form(
    State(state): State<AppState>,
    Path(token): Path<String>,
    Form(form): Form<GuardianForm>,
) -> ApiResult<Response> {
    let Some(guardian) = find_guardian_by_token(&state.pool, &token).await? else {
        return render_not_found(&state);
    };
    actions::apply_form(&state, &guardian, &form).await?;
    Ok(Redirect::to(&format!("/guardian/{}", guardian.token)).into_response())
}

async fn find_guardian_by_token(
    pool: &PgPool,
    token: &str,
) -> sqlx::Result<Option<GuardianContext>> {
    if validate_text(token, &()).is_err() {
        return Ok(None);
    }
    let query = sqlx::query_scalar!("SELECT id FROM guardians WHERE token = $1", token);
    match query.fetch_optional(pool).await? {
        Some(id) => get_guardian_context(pool, id).await.map(Some),
        None => Ok(None),
    }
}
