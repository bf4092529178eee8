//! Alerts as their traveller sees them.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::types::{Alert, DeliveryState, GuardianDelivery, PalDelivery};
use super::{AlertKind, AlertResolution, AlertState};

pub async fn list_open_alert_ids(pool: &PgPool, owner_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM alerts WHERE owner_id = $1 AND state IN ('pending', 'sent')
         ORDER BY occurred_at, id",
        owner_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_alert(
    pool: &PgPool,
    owner_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Alert>> {
    let row = sqlx::query!(
        r#"SELECT trip_id, kind AS "kind: AlertKind", is_no_contact, state AS "state: AlertState",
                  alert_pals, occurred_at, deadline_at, raised_at, resolved_at,
                  resolution AS "resolution: AlertResolution",
                  found_count AS "found_count!", sent_count AS "sent_count!", sent_at
           FROM alerts, (
               SELECT count(*) AS found_count, count(*) FILTER (WHERE sent_count > 0) AS sent_count,
                      min(first_sent_at) FILTER (WHERE sent_count > 0) AS sent_at
               FROM deliveries WHERE alert_id = $2 AND pal_id IS NOT NULL
           ) AS pals
           WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        id,
    )
    .fetch_optional(pool)
    .await?;
    let Some(row) = row else { return Ok(None) };
    Ok(Some(Alert {
        id,
        trip_id: row.trip_id,
        kind: row.kind,
        is_no_contact: row.is_no_contact,
        state: row.state,
        alert_pals: row.alert_pals,
        occurred_at: row.occurred_at,
        seconds_remaining: (row.state == AlertState::Pending)
            .then(|| (row.deadline_at - now).num_seconds().max(0)),
        raised_at: row.raised_at,
        resolved_at: row.resolved_at,
        resolution: row.resolution,
        guardian: find_guardian_delivery(pool, id).await?,
        pals: PalDelivery {
            found_count: row.found_count,
            sent_count: row.sent_count,
            sent_at: row.sent_at,
        },
    }))
}

/// An alert that became an SOS has a `sent_count` of 0 until the SOS itself is sent.
async fn find_guardian_delivery(
    pool: &PgPool,
    alert_id: Uuid,
) -> sqlx::Result<Option<GuardianDelivery>> {
    sqlx::query!(
        r#"SELECT name, coalesce(answer = 'declined', false) AS "is_declined!", failure_count,
                  CASE WHEN sent_count > 0 THEN first_sent_at END AS sent_at, seen_at
           FROM deliveries JOIN guardians ON guardians.id = guardian_id
           WHERE alert_id = $1 AND is_current"#,
        alert_id,
    )
    .map(|row| GuardianDelivery {
        name: row.name,
        state: if row.is_declined {
            DeliveryState::Declined
        } else if row.seen_at.is_some() {
            DeliveryState::Seen
        } else if row.sent_at.is_some() {
            DeliveryState::Sent
        } else if row.failure_count > 0 {
            DeliveryState::Failed
        } else {
            DeliveryState::Sending
        },
        sent_at: row.sent_at,
        seen_at: row.seen_at,
    })
    .fetch_optional(pool)
    .await
}
