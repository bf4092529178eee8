//! The `/dev` routes, through which the simulator and browser tests reach the fakes.

use askama::Template;
use axum::extract::State;
use axum::response::Html;
use axum::routing::{get, post};
use axum::{Json, Router};
use chrono::TimeDelta;
use daymark_server::clock::Clock;
use daymark_server::error::ApiResult;
use daymark_server::http::{ValidJson, ValidQuery};
use garde::Validate;
use serde::{Deserialize, Serialize};

use crate::{Fakes, SentEmail, SentSms};

const OUTBOX_PAGE_SIZE: usize = 50;

pub fn router(fakes: Fakes) -> Router {
    Router::new()
        .route("/dev/outbox", get(render_outbox))
        .route("/dev/outbox.json", get(list_outbox))
        .route("/dev/sms-outbox.json", get(list_sms_outbox))
        .route("/dev/clock", get(get_clock))
        .route("/dev/clock/advance", post(advance_clock))
        .with_state(fakes)
}

#[derive(Deserialize, Validate)]
struct OutboxQuery {
    #[garde(skip)]
    to: Option<String>,
}

#[derive(Template)]
#[template(path = "outbox.html")]
struct OutboxPage {
    emails: Vec<SentEmail>,
    text_messages: Vec<SentSms>,
}

#[derive(Deserialize, Validate)]
struct ClockAdvance {
    #[garde(range(min = 0.0, max = 1e9))]
    seconds: f64,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct ClockReading {
    now_ms: i64,
}

async fn render_outbox(
    State(fakes): State<Fakes>,
    ValidQuery(query): ValidQuery<OutboxQuery>,
) -> ApiResult<Html<String>> {
    let page = OutboxPage {
        emails: take_newest(fakes.mailer.list_emails(query.to.as_deref())),
        text_messages: take_newest(fakes.sms_sender.list_messages(query.to.as_deref())),
    };
    Ok(Html(page.render()?))
}

fn take_newest<Message>(messages: Vec<Message>) -> Vec<Message> {
    messages.into_iter().rev().take(OUTBOX_PAGE_SIZE).collect()
}

async fn list_sms_outbox(
    State(fakes): State<Fakes>,
    ValidQuery(query): ValidQuery<OutboxQuery>,
) -> Json<Vec<SentSms>> {
    Json(fakes.sms_sender.list_messages(query.to.as_deref()))
}

async fn list_outbox(
    State(fakes): State<Fakes>,
    ValidQuery(query): ValidQuery<OutboxQuery>,
) -> Json<Vec<SentEmail>> {
    Json(fakes.mailer.list_emails(query.to.as_deref()))
}

async fn get_clock(State(fakes): State<Fakes>) -> Json<ClockReading> {
    Json(ClockReading {
        now_ms: fakes.clock.now().timestamp_millis(),
    })
}

async fn advance_clock(
    State(fakes): State<Fakes>,
    ValidJson(body): ValidJson<ClockAdvance>,
) -> ApiResult<Json<ClockReading>> {
    fakes
        .clock
        .advance(TimeDelta::from_std(std::time::Duration::from_secs_f64(
            body.seconds,
        ))?);
    Ok(get_clock(State(fakes)).await)
}
