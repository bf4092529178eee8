//! Decides what a claimed delivery sends now, and sends it.

use anyhow::Context;
use chrono::TimeDelta;
use uuid::Uuid;

use super::compose;
use super::message::GuardianMessage;
use super::queries::{self, Delivery};
use crate::alerts::report::load_report;
use crate::guardians::queries::{GuardianContext, get_guardian_context};
use crate::guardians::{GuardianAnswer, is_phone_number};
use crate::inbox::PushPayload;
use crate::state::AppState;

const REPEAT_INTERVAL: TimeDelta = TimeDelta::minutes(15);
const MAX_REPEAT_COUNT: i32 = 4;

pub enum Attempt {
    /// The message no longer applies.
    Skipped,
    Sent {
        repeat_delay: Option<TimeDelta>,
    },
}

pub async fn send_message(state: &AppState, delivery: &Delivery) -> anyhow::Result<Attempt> {
    if let Some((pal_id, alert_id)) = delivery.pal_id.zip(delivery.alert_id) {
        return send_to_pal(state, delivery, pal_id, alert_id).await;
    }
    let guardian_id = delivery.guardian_id.context("delivery has no recipient")?;
    let guardian = get_guardian_context(&state.pool, guardian_id).await?;
    let Some(message) = choose_message(state, delivery, &guardian).await? else {
        return Ok(Attempt::Skipped);
    };
    let page_url = state
        .settings
        .public_url
        .join(&format!("guardian/{}", guardian.token))?;
    if is_phone_number(&guardian.contact) {
        let sender = state.sms_sender.as_ref().context("no SMS sender")?;
        let sms = message.render_sms(guardian.contact, page_url.as_str())?;
        sender.send(sms).await?;
    } else {
        let email = message.render_email(guardian.contact, page_url.as_str())?;
        state.mailer.send(email).await?;
    }
    let is_repeated = delivery.is_alert_open && delivery.sent_count < MAX_REPEAT_COUNT;
    Ok(Attempt::Sent {
        repeat_delay: is_repeated.then_some(REPEAT_INTERVAL),
    })
}

async fn send_to_pal(
    state: &AppState,
    delivery: &Delivery,
    pal_id: Uuid,
    alert_id: Uuid,
) -> anyhow::Result<Attempt> {
    let payload = if delivery.is_alert_open {
        PushPayload::NearbyAlert { alert_id }
    } else if delivery.was_ever_sent {
        PushPayload::NearbyAlertResolved { alert_id }
    } else {
        return Ok(Attempt::Skipped);
    };
    state.push_sender.send(pal_id, payload).await?;
    Ok(Attempt::Sent { repeat_delay: None })
}

async fn choose_message(
    state: &AppState,
    delivery: &Delivery,
    guardian: &GuardianContext,
) -> sqlx::Result<Option<GuardianMessage>> {
    if guardian.answer == Some(GuardianAnswer::Declined) {
        return Ok(None);
    }
    let has_open_alert =
        || queries::has_open_alert(&state.pool, guardian.owner_id, guardian.trip_id);
    if let Some(alert_id) = delivery.alert_id {
        let report = load_report(&state.pool, alert_id, guardian, state.clock.now()).await?;
        if delivery.is_alert_open {
            // If it was resolved since the claim, the row is due again for the notice.
            let is_needed = report.outcome.is_none() && guardian.is_current && !delivery.is_seen;
            let is_repeat = delivery.sent_count > 0;
            return Ok(is_needed.then(|| compose::compose_alert(guardian, report, is_repeat)));
        }
        let is_needed = guardian.is_current || delivery.was_ever_sent;
        let has_other_alert = guardian.is_current && has_open_alert().await?;
        let outcome = report.outcome.filter(|_| is_needed);
        return Ok(
            outcome.map(|outcome| compose::compose_resolution(guardian, outcome, has_other_alert))
        );
    }
    if let Some(day_id) = delivery.day_id {
        // A reassuring message must not follow an alert.
        let is_needed = guardian.is_current && !has_open_alert().await?;
        let ended_at = queries::find_day_end(&state.pool, day_id).await?;
        let ended_at = ended_at.filter(|_| is_needed);
        return Ok(ended_at.map(|time| compose::compose_day_end(guardian, time)));
    }
    let is_needed = guardian.is_active && !delivery.was_ever_sent;
    Ok(is_needed.then(|| compose::compose_invitation(guardian)))
}
