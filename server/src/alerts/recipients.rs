//! Chooses who gets an alert. Adding a recipient twice has no effect.

use chrono::TimeDelta;
use uuid::Uuid;

use super::{SafetyTransaction, deadlines, pal_position};
use crate::state::AppState;

/// 10 km, plus the farthest that a pal can be from their cell's centre. Cells are compared, so that
/// the count of pals found reveals no exact position.
const PAL_RADIUS_M: f64 = 10_000.0 + 355.0;
const MAX_PALS_PER_SEARCH: i64 = 50;
/// An alert that nobody resolves must not keep showing a position to new strangers.
const PAL_SEARCH_DURATION: TimeDelta = TimeDelta::hours(24);

/// Periodically updates each open alert's anchor, and finds the pals who have come into range.
pub async fn alert_arriving_pals(state: AppState) -> anyhow::Result<()> {
    let owner_ids = sqlx::query_scalar!(
        "SELECT DISTINCT owner_id FROM alerts WHERE state = 'sent' AND alert_pals AND raised_at > $1",
        state.clock.now() - PAL_SEARCH_DURATION,
    )
    .fetch_all(&state.pool)
    .await?;
    deadlines::update_travellers(&state, owner_ids).await
}

pub(super) async fn add_missing_recipients(
    transaction: &mut SafetyTransaction<'_>,
) -> sqlx::Result<()> {
    let alerts = sqlx::query!(
        r#"SELECT id, alert_pals AND raised_at > $2 AS "needs_pals!"
           FROM alerts WHERE owner_id = $1 AND state = 'sent'"#,
        transaction.owner_id,
        transaction.now - PAL_SEARCH_DURATION,
    )
    .fetch_all(&mut *transaction.connection)
    .await?;
    for alert in alerts {
        add_guardian(transaction, alert.id).await?;
        if alert.needs_pals {
            pal_position::update_anchor(transaction, alert.id).await?;
            add_nearby_pals(transaction, alert.id).await?;
        }
    }
    Ok(())
}

/// An alert without a trip adopts that of the traveller's active Guardian, if there is one.
pub(super) async fn add_guardian(
    transaction: &mut SafetyTransaction<'_>,
    alert_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE alerts SET trip_id = (
             SELECT trip_id FROM guardians
             WHERE owner_id = alerts.owner_id AND is_guardian_active(guardians)
             ORDER BY get_last_contact_at(guardians) DESC LIMIT 1
         ) WHERE id = $1 AND trip_id IS NULL",
        alert_id,
    )
    .execute(&mut *transaction.connection)
    .await?;
    sqlx::query!(
        "INSERT INTO deliveries (kind, alert_id, guardian_id, created_at, due_at)
         SELECT 'alert', alerts.id, guardians.id, $2, $2
         FROM alerts JOIN guardians USING (owner_id, trip_id)
         WHERE alerts.id = $1 AND is_current
         ON CONFLICT (alert_id, guardian_id) DO UPDATE SET due_at = $2
             -- Skipped while they were removed or had declined, which no longer holds.
             WHERE deliveries.sent_count = 0 AND deliveries.seen_at IS NULL
               AND coalesce(deliveries.leased_until, deliveries.due_at) IS NULL
               AND (SELECT answer IS DISTINCT FROM 'declined' FROM guardians
                    WHERE id = deliveries.guardian_id)",
        alert_id,
        transaction.now,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

async fn add_nearby_pals(
    transaction: &mut SafetyTransaction<'_>,
    alert_id: Uuid,
) -> sqlx::Result<()> {
    let shared =
        pal_position::find_pal_position(&mut transaction.connection, alert_id, transaction.now);
    let shared = shared.await?.filter(|shared| !shared.has_moved_away);
    let Some(position) = shared.map(|shared| shared.position) else {
        return Ok(());
    };
    sqlx::query!(
        "INSERT INTO deliveries (kind, alert_id, pal_id, created_at, due_at)
         SELECT 'alert', $1, user_id, $3, $3 FROM current_presences($3)
         WHERE user_id <> $2 AND ST_DWithin(cell, ST_Point($5, $4, 4326)::geography, $6)
           AND may_interact($2, user_id)
         ORDER BY cell <-> ST_Point($5, $4, 4326)::geography LIMIT $7
         ON CONFLICT DO NOTHING",
        alert_id,
        transaction.owner_id,
        transaction.now,
        position.lat,
        position.lon,
        PAL_RADIUS_M,
        MAX_PALS_PER_SEARCH,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}
