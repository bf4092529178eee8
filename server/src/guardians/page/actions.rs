use chrono::{DateTime, Utc};
use serde::Deserialize;

use crate::alerts::SafetyTransaction;
use crate::guardians::GuardianAnswer;
use crate::guardians::queries::GuardianContext;
use crate::inbox::PushPayload;
use crate::state::AppState;

#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
enum Action {
    Accept,
    Decline,
    Acknowledge,
}

#[derive(Deserialize)]
pub struct GuardianForm {
    action: Action,
    /// When the page was rendered. An alert raised since then has not been seen.
    #[serde(default, with = "chrono::serde::ts_milliseconds")]
    rendered_at_ms: DateTime<Utc>,
}

pub async fn apply_form(
    state: &AppState,
    guardian: &GuardianContext,
    form: &GuardianForm,
) -> anyhow::Result<()> {
    let mut transaction = SafetyTransaction::begin(state, guardian.owner_id).await?;
    match form.action {
        Action::Accept => {
            record_answer(&mut transaction, guardian, GuardianAnswer::Accepted).await?;
        }
        Action::Decline => {
            record_answer(&mut transaction, guardian, GuardianAnswer::Declined).await?;
        }
        Action::Acknowledge => {
            mark_alerts_seen(&mut transaction, guardian, form.rendered_at_ms).await?;
        }
    }
    transaction.commit().await
}

/// A decline, and its withdrawal, apply to all of the traveller's trips.
async fn record_answer(
    transaction: &mut SafetyTransaction<'_>,
    guardian: &GuardianContext,
    answer: GuardianAnswer,
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        r#"UPDATE guardians SET answer = $4
           WHERE owner_id = $1 AND contact = $2 AND answer IS DISTINCT FROM $4
             AND (id = $3 OR 'declined' IN (answer, $4))
           RETURNING trip_id, is_guardian_active(guardians) AS "is_active!""#,
        guardian.owner_id,
        guardian.contact,
        guardian.id,
        answer as GuardianAnswer,
    )
    .fetch_all(&mut *transaction.connection)
    .await?;
    for row in rows.into_iter().filter(|row| row.is_active) {
        let trip_id = row.trip_id;
        transaction.notify_owner(PushPayload::GuardianAnswered { trip_id });
    }
    Ok(())
}

async fn mark_alerts_seen(
    transaction: &mut SafetyTransaction<'_>,
    guardian: &GuardianContext,
    rendered_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let alert_ids = sqlx::query_scalar!(
        "UPDATE deliveries SET seen_at = $3 FROM alerts
         WHERE alerts.id = alert_id AND guardian_id = $1 AND seen_at IS NULL AND state = 'sent'
           AND date_trunc('milliseconds', raised_at) <= $2
         RETURNING alerts.id",
        guardian.id,
        rendered_at,
        transaction.now,
    )
    .fetch_all(&mut *transaction.connection)
    .await?;
    for alert_id in alert_ids {
        transaction.notify_owner(PushPayload::AlertChanged { alert_id });
    }
    Ok(())
}
