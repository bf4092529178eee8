//! Account deletion. Foreign keys remove the account's rows, and triggers queue its media for removal.

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::deletion_notices::schedule_deletion_notices;
use crate::alerts::SafetyTransaction;
use crate::apple;
use crate::inbox::{self, PushPayload};
use crate::state::AppState;

struct AlertedPal {
    pal_id: Uuid,
    alert_id: Uuid,
}

pub async fn delete_account(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = SafetyTransaction::begin(state, user_id).await?;
    let (connection, now) = (&mut *transaction.connection, transaction.now);
    let alerted_pals = list_alerted_pals(connection, user_id).await?;
    schedule_deletion_notices(connection, user_id, now).await?;
    apple::schedule_revocations(connection, user_id, now).await?;
    delete_jobs(connection, user_id).await?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)",
        user_id,
    )
    .execute(connection)
    .await?;
    transaction.commit().await?;

    for AlertedPal { pal_id, alert_id } in alerted_pals {
        inbox::send_or_log(state, pal_id, PushPayload::NearbyAlertResolved { alert_id }).await;
    }
    Ok(())
}

pub async fn delete_account_by_email(state: &AppState, email: &str) -> anyhow::Result<()> {
    let email = super::normalize_email(email);
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email)
        .fetch_optional(&state.pool)
        .await?
        .with_context(|| format!("no account has the address {email}"))?;
    delete_account(state, user_id).await
}

/// The pals who got one of the account's alerts, and have not been told that it is over.
async fn list_alerted_pals(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<AlertedPal>> {
    sqlx::query_as!(
        AlertedPal,
        r#"SELECT pal_id AS "pal_id!", alerts.id AS alert_id
           FROM alerts JOIN deliveries ON alert_id = alerts.id
           WHERE owner_id = $1 AND pal_id IS NOT NULL
             AND coalesce(first_sent_at, leased_until) IS NOT NULL
             AND (state = 'sent' OR coalesce(leased_until, due_at) IS NOT NULL)"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// A job's payload is a row's id, with no foreign key. A running job finds its row gone and ends.
async fn delete_jobs(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    // Not a macro, since apalis creates its schema outside the migrations.
    sqlx::query(
        "DELETE FROM apalis.jobs WHERE status <> 'Running' AND job IN (
             SELECT convert_to(to_json(id)::text, 'UTF8') FROM (
                 SELECT id FROM deliveries
                 WHERE pal_id = $1
                    OR alert_id IN (SELECT id FROM alerts WHERE owner_id = $1)
                    OR guardian_id IN (SELECT id FROM guardians WHERE owner_id = $1)
                 UNION ALL SELECT id FROM reels WHERE owner_id = $1
             ) AS job_rows
         )",
    )
    .bind(user_id)
    .execute(connection)
    .await?;
    Ok(())
}
