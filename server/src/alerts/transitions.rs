//! The only writes to an alert's state.

use uuid::Uuid;

use super::{AlertResolution, AlertState, SafetyTransaction};
use crate::inbox::PushPayload;

/// Moves an open alert forward to `target`, and otherwise does nothing. Cancelling an alert that
/// was already raised resolves it, so that its recipients are told.
pub async fn advance_alert(
    transaction: &mut SafetyTransaction<'_>,
    id: Uuid,
    target: AlertState,
    resolution: AlertResolution,
) -> sqlx::Result<()> {
    sqlx::query_file!(
        "src/alerts/advance_alert.sql",
        id,
        target as AlertState,
        resolution as AlertResolution,
        transaction.now,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Sends a raised alert again as if it were new, because it has become an SOS.
pub async fn restart_deliveries(
    transaction: &mut SafetyTransaction<'_>,
    alert_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH alert AS (UPDATE alerts SET raised_at = $2, occurred_at = $2 WHERE id = $1)
         UPDATE deliveries SET due_at = $2, sent_count = 0, seen_at = NULL WHERE alert_id = $1",
        alert_id,
        transaction.now,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Resolves the overdue and no-contact alerts whose cause has gone.
pub async fn resolve_obsolete_alerts(transaction: &mut SafetyTransaction<'_>) -> sqlx::Result<()> {
    let alerts = sqlx::query!(
        r#"SELECT id, find_overdue_resolution(alerts) AS "resolution: AlertResolution"
           FROM alerts WHERE owner_id = $1 AND state = 'sent' AND kind = 'overdue'"#,
        transaction.owner_id,
    )
    .fetch_all(&mut *transaction.connection)
    .await?;
    for alert in alerts {
        if let Some(resolution) = alert.resolution {
            advance_alert(transaction, alert.id, AlertState::Resolved, resolution).await?;
            transaction.notify_owner(PushPayload::AlertChanged { alert_id: alert.id });
        }
    }
    Ok(())
}
