//! Applies the state that a phone uploads.

use chrono::TimeDelta;
use uuid::Uuid;

use super::request::AlertUpload;
use super::{AlertKind, AlertResolution, AlertState, SafetyTransaction, recipients, transitions};
use crate::error::{ApiError, ApiResult};
use crate::guardians::{changes, require_reachable_contact};
use crate::state::AppState;

const PROMPT_DURATION_S: f64 = 300.0;

pub async fn apply_upload(state: &AppState, owner_id: Uuid, upload: &AlertUpload) -> ApiResult<()> {
    let mut transaction = SafetyTransaction::begin(state, owner_id).await?;
    apply_guardian_changes(&mut transaction, upload).await?;
    let Some(previous) = insert_or_find_alert(&mut transaction, upload).await? else {
        return Err(ApiError::not_found("alert"));
    };
    update_open_alert(&mut transaction, upload).await?;

    let is_sos = upload.kind == AlertKind::Sos;
    if is_sos && previous.kind != AlertKind::Sos && previous.state == AlertState::Sent {
        transitions::restart_deliveries(&mut transaction, upload.id).await?;
    }
    let target = match upload.state {
        AlertState::Pending if is_sos || get_seconds_remaining(upload) <= 0.0 => AlertState::Sent,
        state => state,
    };
    transitions::advance_alert(&mut transaction, upload.id, target, AlertResolution::Ok).await?;
    if previous.state == AlertState::Pending && target == AlertState::Resolved {
        // Raised and resolved offline: the Guardian's one message is the resolved notice.
        recipients::add_guardian(&mut transaction, upload.id).await?;
    }
    Ok(transaction.commit().await?)
}

fn get_seconds_remaining(upload: &AlertUpload) -> f64 {
    let seconds = upload.seconds_remaining.unwrap_or(PROMPT_DURATION_S);
    seconds.clamp(0.0, PROMPT_DURATION_S)
}

/// The server's clock minus the phone's.
fn get_clock_offset(transaction: &SafetyTransaction<'_>, upload: &AlertUpload) -> TimeDelta {
    transaction.now - upload.sent_at.unwrap_or(transaction.now)
}

async fn apply_guardian_changes(
    transaction: &mut SafetyTransaction<'_>,
    upload: &AlertUpload,
) -> sqlx::Result<()> {
    let Some(trip_id) = upload.trip_id else {
        return Ok(());
    };
    if let Some(changed_at_ms) = upload.guardian_removed_at_ms {
        changes::remove_guardian(transaction, trip_id, changed_at_ms).await?;
    }
    if let Some(settings) = &upload.guardian
        && require_reachable_contact(transaction.state, &settings.contact).is_ok()
        && changes::may_name_contact(transaction, &settings.contact).await?
    {
        changes::save_guardian(transaction, trip_id, settings).await?;
    }
    changes::record_contact(transaction, trip_id).await
}

struct StoredAlert {
    kind: AlertKind,
    state: AlertState,
}

/// A new alert starts as pending. Returns `None` if the id belongs to another account.
async fn insert_or_find_alert(
    transaction: &mut SafetyTransaction<'_>,
    upload: &AlertUpload,
) -> sqlx::Result<Option<StoredAlert>> {
    let now = transaction.now;
    let clock_offset = get_clock_offset(transaction, upload);
    // Without alertPals, a trip whose Guardian may still be queued never alerts strangers.
    sqlx::query!(
        "INSERT INTO alerts (id, owner_id, trip_id, kind, alert_pals, occurred_at, deadline_at)
         VALUES ($1, $2, $3, $4, coalesce(
             $5,
             (SELECT alert_pals FROM guardians WHERE owner_id = $2 AND trip_id = $3 AND is_current),
             $3::uuid IS NULL
         ), $6, $7::timestamptz + make_interval(secs => $8))
         ON CONFLICT DO NOTHING",
        upload.id,
        transaction.owner_id,
        upload.trip_id,
        upload.kind as AlertKind,
        upload.alert_pals,
        upload
            .occurred_at
            .map_or(now, |time| now.min(time + clock_offset)),
        now,
        PROMPT_DURATION_S,
    )
    .execute(&mut *transaction.connection)
    .await?;
    sqlx::query_as!(
        StoredAlert,
        r#"SELECT kind AS "kind: AlertKind", state AS "state: AlertState"
           FROM alerts WHERE id = $1 AND owner_id = $2"#,
        upload.id,
        transaction.owner_id,
    )
    .fetch_optional(&mut *transaction.connection)
    .await
}

/// A repeated or delayed upload moves neither the deadline later nor the position back.
async fn update_open_alert(
    transaction: &mut SafetyTransaction<'_>,
    upload: &AlertUpload,
) -> sqlx::Result<()> {
    let clock_offset = get_clock_offset(transaction, upload);
    sqlx::query!(
        "UPDATE alerts SET
             kind = CASE WHEN $2 THEN 'sos' ELSE kind END,
             trip_id = coalesce(trip_id, $3),
             alert_pals = alert_pals OR coalesce($4, false),
             deadline_at = CASE WHEN state = 'pending'
                 THEN least(deadline_at, $5::timestamptz + make_interval(secs => $6))
                 ELSE deadline_at END,
             battery_percent = coalesce($7, battery_percent),
             time_zone = coalesce($8, time_zone),
             clock_offset_ms = $9
         WHERE id = $1 AND state IN ('pending', 'sent')",
        upload.id,
        upload.kind == AlertKind::Sos,
        upload.trip_id,
        upload.alert_pals,
        transaction.now,
        get_seconds_remaining(upload),
        upload.battery_percent,
        upload.time_zone,
        clock_offset.num_milliseconds(),
    )
    .execute(&mut *transaction.connection)
    .await?;
    let Some(fix) = upload.fix else { return Ok(()) };
    sqlx::query!(
        "UPDATE alerts SET fix_lat = $2, fix_lon = $3, fix_alt_m = $4, fix_accuracy_m = $5,
                           fix_time_ms = $6::float8
         WHERE id = $1 AND state IN ('pending', 'sent')
           AND (fix_time_ms IS NULL OR is_current_fix($6::float8::bigint, fix_time_ms, $7))",
        upload.id,
        fix.lat,
        fix.lon,
        fix.alt_m,
        fix.accuracy_m,
        fix.time_ms,
        (transaction.now - clock_offset + TimeDelta::minutes(1)).timestamp_millis(),
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}
