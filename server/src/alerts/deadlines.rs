//! Raises the alerts that no phone has to send: expired prompts, overdue and no contact.

use uuid::Uuid;

use super::{AlertResolution, AlertState, SafetyTransaction, transitions};
use crate::inbox::PushPayload;
use crate::state::AppState;

pub async fn raise_due_alerts(state: AppState) -> anyhow::Result<()> {
    let owner_ids = sqlx::query_scalar!(
        r#"SELECT owner_id AS "owner_id!" FROM alerts WHERE state = 'pending' AND deadline_at <= $1
           UNION
           SELECT owner_id FROM guardians
           WHERE is_current AND least(overdue_check_at, no_contact_check_at) <= $1"#,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    update_travellers(&state, owner_ids).await
}

/// Notices the causes of resolution that open no `SafetyTransaction`, such as a point upload.
pub async fn resolve_overdue_alerts(state: AppState) -> anyhow::Result<()> {
    let owner_ids = sqlx::query_scalar!(
        "SELECT DISTINCT owner_id FROM alerts
         WHERE state = 'sent' AND kind = 'overdue' AND find_overdue_resolution(alerts) IS NOT NULL"
    )
    .fetch_all(&state.pool)
    .await?;
    update_travellers(&state, owner_ids).await
}

/// Brings each traveller's alerts up to date. One failure does not hold up the others.
pub(super) async fn update_travellers(
    state: &AppState,
    owner_ids: Vec<Uuid>,
) -> anyhow::Result<()> {
    let mut result = Ok(());
    for owner_id in owner_ids {
        result = result.and(update_traveller(state, owner_id).await);
    }
    result
}

async fn update_traveller(state: &AppState, owner_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = SafetyTransaction::begin(state, owner_id).await?;
    sqlx::query_file!(
        "src/alerts/insert_overdue_alerts.sql",
        owner_id,
        transaction.now
    )
    .execute(&mut *transaction.connection)
    .await?;
    let due_ids = sqlx::query_scalar!(
        "SELECT id FROM alerts WHERE owner_id = $1 AND state = 'pending' AND deadline_at <= $2",
        owner_id,
        transaction.now,
    )
    .fetch_all(&mut *transaction.connection)
    .await?;
    for alert_id in due_ids {
        let resolution = AlertResolution::Ok;
        transitions::advance_alert(&mut transaction, alert_id, AlertState::Sent, resolution)
            .await?;
        transaction.notify_owner(PushPayload::AlertChanged { alert_id });
    }
    transaction.commit().await
}
