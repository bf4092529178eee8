//! Tells Guardians that their traveller's account is gone, since they would read silence as safety.

use anyhow::Context;
use askama::Template;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::alerts::wording::Wording;
use crate::guardians::is_phone_number;
use crate::guardians::queries::get_guardian_context;
use crate::mail::Email;
use crate::sms::Sms;
use crate::state::AppState;

const RETRY_DELAY: TimeDelta = TimeDelta::minutes(2);
const RETRY_PERIOD: TimeDelta = TimeDelta::days(7);

struct DeletionNotice {
    id: Uuid,
    contact: String,
    traveller_name: String,
    had_open_alert: bool,
}

#[derive(Template)]
#[template(path = "email/account_deleted.html")]
struct HtmlBody<'a> {
    headline: &'a str,
    message: &'a str,
}

/// Covers the Guardians who were invited to a trip under way, and those waiting for an alert's end.
pub async fn schedule_deletion_notices(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let recipients = sqlx::query!(
        r#"SELECT DISTINCT ON (contact) guardians.id, alerts.id IS NOT NULL AS "had_open_alert!"
           FROM guardians
           JOIN deliveries ON guardian_id = guardians.id
           LEFT JOIN alerts ON alerts.id = alert_id
               AND (alerts.state = 'sent' OR coalesce(leased_until, due_at) IS NOT NULL)
           WHERE guardians.owner_id = $1 AND answer IS DISTINCT FROM 'declined'
             AND (alerts.id IS NOT NULL OR is_guardian_active(guardians))
             AND (coalesce(first_sent_at, leased_until) IS NOT NULL
                  OR (alerts.id IS NOT NULL AND is_current))
           ORDER BY contact, alerts.id NULLS LAST"#,
        user_id,
    );
    for recipient in recipients.fetch_all(&mut *transaction).await? {
        let guardian = get_guardian_context(&mut *transaction, recipient.id).await?;
        sqlx::query!(
            "INSERT INTO deletion_notices (contact, traveller_name, had_open_alert, due_at, expires_at)
             VALUES ($1, $2, $3, $4, $5)",
            guardian.contact,
            Wording::new(&guardian, None).traveller,
            recipient.had_open_alert,
            now,
            now + RETRY_PERIOD,
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(())
}

/// Claiming a row postpones it, so a failed or interrupted attempt is repeated.
pub async fn send_deletion_notices(state: AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let notices = sqlx::query_as!(
        DeletionNotice,
        "WITH expired AS (DELETE FROM deletion_notices WHERE expires_at <= $1)
         UPDATE deletion_notices SET due_at = $2 WHERE due_at <= $1 AND expires_at > $1
         RETURNING id, contact, traveller_name, had_open_alert",
        now,
        now + RETRY_DELAY,
    );
    for notice in notices.fetch_all(&state.pool).await? {
        if let Err(error) = send_notice(&state, &notice).await {
            tracing::warn!("deletion notice {} failed: {error:#}", notice.id);
            continue;
        }
        sqlx::query!("DELETE FROM deletion_notices WHERE id = $1", notice.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}

async fn send_notice(state: &AppState, notice: &DeletionNotice) -> anyhow::Result<()> {
    let name = &notice.traveller_name;
    let headline = format!("{name} has deleted their Daymark account");
    let message = if notice.had_open_alert {
        format!(
            "There was an alert for {name}, and we can send no more news of it. This does not \
             tell us that they are safe, so please contact them yourself."
        )
    } else {
        format!(
            "You are no longer their Guardian, and will not be alerted if something seems wrong. \
             If {name} is still travelling, agree another way to keep in touch."
        )
    };
    let to = notice.contact.clone();
    let text = format!("{headline}. {message}");
    if is_phone_number(&to) {
        let sender = state.sms_sender.as_ref().context("no SMS sender")?;
        return sender.send(Sms { to, text }).await;
    }
    let body = HtmlBody {
        headline: &headline,
        message: &message,
    };
    let email = Email {
        to,
        text,
        html: body.render()?,
        subject: headline,
    };
    state.mailer.send(email).await
}
