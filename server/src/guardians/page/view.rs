use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::alerts::report::{AlertReport, Outcome, load_report};
use crate::guardians::GuardianAnswer;
use crate::guardians::queries::GuardianContext;

/// How long the page reports an alert's outcome.
const OUTCOME_DURATION: TimeDelta = TimeDelta::hours(24);

pub enum View {
    Invitation,
    NoAlert,
    Alert {
        report: Box<AlertReport>,
        is_seen: bool,
    },
    Resolved(Outcome),
    TripOver,
    /// The traveller removed this Guardian or named another.
    Removed,
    Declined,
}

pub async fn load_view(
    pool: &PgPool,
    guardian: &GuardianContext,
    now: DateTime<Utc>,
) -> sqlx::Result<View> {
    if guardian.answer == Some(GuardianAnswer::Declined) {
        return Ok(View::Declined);
    }
    // An open alert comes before a resolved one, and an open SOS before any other.
    let alert = sqlx::query!(
        r#"SELECT alerts.id, bool_and(seen_at IS NOT NULL OR state <> 'sent') OVER () AS "is_seen!"
           FROM deliveries JOIN alerts ON alerts.id = alert_id
           WHERE guardian_id = $1 AND (state = 'sent' OR resolved_at > $2)
           ORDER BY resolved_at DESC NULLS FIRST, alerts.kind = 'sos' DESC, raised_at DESC LIMIT 1"#,
        guardian.id,
        now - OUTCOME_DURATION,
    )
    .fetch_optional(pool)
    .await?;
    if let Some(alert) = alert {
        let mut report = Box::new(load_report(pool, alert.id, guardian, now).await?);
        if let Some(outcome) = report.outcome.take() {
            return Ok(View::Resolved(outcome));
        }
        if guardian.is_current {
            let is_seen = alert.is_seen;
            return Ok(View::Alert { report, is_seen });
        }
    }
    Ok(if !guardian.is_current {
        View::Removed
    } else if !guardian.is_active {
        View::TripOver
    } else if guardian.answer.is_none() {
        View::Invitation
    } else {
        View::NoAlert
    })
}
