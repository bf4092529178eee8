//! Writes to a trip's Guardian. Committing the transaction updates the traveller's alerts to match.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::GuardianSettings;
use super::contact::normalize_contact;
use crate::alerts::SafetyTransaction;
use crate::http::generate_url_token;

const DAILY_INVITATIONS_PER_ACCOUNT: i64 = 10;
const DAILY_INVITATIONS_PER_CONTACT: i64 = 5;
pub const DAILY_NEW_CONTACTS_PER_ACCOUNT: i64 = 20;
/// A return time that arrives late waits this long for an Extend or Finish queued behind it.
const LATE_ARRIVAL_DELAY: TimeDelta = TimeDelta::minutes(2);

/// Does nothing if the trip has a newer save or removal. The trip need not exist yet.
pub async fn save_guardian(
    transaction: &mut SafetyTransaction<'_>,
    trip_id: Uuid,
    settings: &GuardianSettings,
) -> sqlx::Result<()> {
    if !remove_guardian(transaction, trip_id, settings.changed_at_ms).await? {
        return Ok(());
    }
    let contact = normalize_contact(&settings.contact);
    let invited_at = find_invitation_time(transaction, &contact).await?;
    sqlx::query_file!(
        "src/guardians/upsert_guardian.sql",
        transaction.owner_id,
        trip_id,
        contact,
        generate_url_token(),
        invited_at,
        settings.name.trim(),
        settings.return_at,
        settings.time_zone,
        settings.inactivity_min,
        settings.no_contact_h,
        settings.alert_pals,
        settings.notify_day_end,
        transaction.now,
        transaction.now + LATE_ARRIVAL_DELAY,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Alerts have no limit, so this bounds the number of strangers that one account can write to.
pub async fn may_name_contact(
    transaction: &mut SafetyTransaction<'_>,
    contact: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(bool_or(contact = $2), false) OR count(DISTINCT contact)
                  FILTER (WHERE created_at > $3::timestamptz - interval '24 hours') < $4
                  AS "is_allowed!"
           FROM guardians JOIN deliveries ON guardian_id = guardians.id AND kind = 'invitation'
           WHERE owner_id = $1"#,
        transaction.owner_id,
        normalize_contact(contact),
        transaction.now,
        DAILY_NEW_CONTACTS_PER_ACCOUNT,
    )
    .fetch_one(&mut *transaction.connection)
    .await
}

/// Returns false, and changes nothing, if the trip has a change newer than `changed_at_ms`.
pub async fn remove_guardian(
    transaction: &mut SafetyTransaction<'_>,
    trip_id: Uuid,
    changed_at_ms: i64,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"WITH change AS (
               INSERT INTO guardian_changes (owner_id, trip_id, changed_at_ms) VALUES ($1, $2, $3)
               ON CONFLICT (owner_id, trip_id) DO UPDATE SET changed_at_ms = $3
                   WHERE guardian_changes.changed_at_ms <= $3
               RETURNING true
           ),
           removed AS (
               UPDATE guardians SET is_current = false
               WHERE owner_id = $1 AND trip_id = $2 AND is_current AND EXISTS (SELECT FROM change)
           )
           SELECT EXISTS (SELECT FROM change) AS "is_newest!""#,
        transaction.owner_id,
        trip_id,
        transaction.state.clock.clamp_change_time_ms(changed_at_ms),
    )
    .fetch_one(&mut *transaction.connection)
    .await
}

pub async fn record_contact(
    transaction: &mut SafetyTransaction<'_>,
    trip_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE guardians SET
             last_contact_at = greatest(last_contact_at, $3),
             no_contact_check_at = $3 + make_interval(hours => no_contact_h)
         WHERE owner_id = $1 AND trip_id = $2 AND is_current",
        transaction.owner_id,
        trip_id,
        transaction.now,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Ending a day is contact, and may be announced. Neither applies to an imported day.
pub async fn record_day_end(
    transaction: &mut SafetyTransaction<'_>,
    day_id: Uuid,
) -> sqlx::Result<()> {
    let trip_id = sqlx::query_scalar!(
        "SELECT trip_id FROM days WHERE id = $1 AND NOT is_imported",
        day_id
    )
    .fetch_optional(&mut *transaction.connection)
    .await?;
    let Some(trip_id) = trip_id else {
        return Ok(());
    };
    record_contact(transaction, trip_id).await?;
    announce_day_end(transaction, day_id).await
}

/// Schedules the "day ended" message if the Guardian gets them. Days that ended over 12 hours ago
/// are skipped, and at most one message goes in 6 hours, so that a backlog sends no burst.
async fn announce_day_end(
    transaction: &mut SafetyTransaction<'_>,
    day_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO deliveries (kind, day_id, guardian_id, created_at, due_at)
         SELECT 'day_ended', days.id, guardians.id, $3, $3
         FROM days JOIN guardians USING (owner_id, trip_id)
         WHERE owner_id = $1 AND days.id = $2 AND is_current AND notify_day_end
           AND days.ended_at > $3::timestamptz - interval '12 hours'
           AND NOT EXISTS (
               SELECT FROM deliveries WHERE guardian_id = guardians.id AND kind = 'day_ended'
                   AND created_at > $3 - interval '6 hours'
           )
         ON CONFLICT DO NOTHING",
        transaction.owner_id,
        day_id,
        transaction.now,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Returns the earliest time at which one more invitation stays within both daily limits. A limit
/// delays the invitation instead of refusing the save, which would leave the traveller unguarded.
async fn find_invitation_time(
    transaction: &mut SafetyTransaction<'_>,
    contact: &str,
) -> sqlx::Result<DateTime<Utc>> {
    // Several accounts can name one contact at the same time.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        contact
    )
    .execute(&mut *transaction.connection)
    .await?;
    sqlx::query_scalar!(
        r#"SELECT greatest($1, interval '24 hours' + greatest(
               (SELECT invited_at FROM guardians WHERE owner_id = $2
                ORDER BY invited_at DESC OFFSET $3 LIMIT 1),
               (SELECT invited_at FROM guardians WHERE contact = $4
                ORDER BY invited_at DESC OFFSET $5 LIMIT 1)
           )) AS "invited_at!""#,
        transaction.now,
        transaction.owner_id,
        DAILY_INVITATIONS_PER_ACCOUNT - 1,
        contact,
        DAILY_INVITATIONS_PER_CONTACT - 1,
    )
    .fetch_one(&mut *transaction.connection)
    .await
}
