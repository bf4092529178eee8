use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::{Guardian, GuardianAnswer, InvitationState};

pub(super) async fn find_guardian(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    trip_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Guardian>> {
    sqlx::query!(
        r#"SELECT guardians.id, changed_at_ms, name, contact, return_at, time_zone, inactivity_min,
                  no_contact_h, alert_pals, notify_day_end, answer AS "answer: GuardianAnswer",
                  invited_at, sent_count, failure_count,
                  get_last_contact_at(guardians) AS "last_contact_at!",
                  get_no_contact_deadline(guardians) AS no_contact_deadline_at
           FROM guardians
           JOIN guardian_changes USING (owner_id, trip_id)
           JOIN deliveries ON guardian_id = guardians.id AND kind = 'invitation'
           WHERE owner_id = $1 AND trip_id = $2 AND is_current"#,
        owner_id,
        trip_id,
    )
    .map(|row| Guardian {
        id: row.id,
        changed_at_ms: row.changed_at_ms,
        name: row.name,
        contact: row.contact,
        return_at: row.return_at,
        time_zone: row.time_zone,
        inactivity_min: row.inactivity_min,
        no_contact_h: row.no_contact_h,
        alert_pals: row.alert_pals,
        notify_day_end: row.notify_day_end,
        invitation_state: match row.answer {
            Some(GuardianAnswer::Accepted) => InvitationState::Accepted,
            Some(GuardianAnswer::Declined) => InvitationState::Declined,
            None if row.sent_count > 0 => InvitationState::Sent,
            None if row.failure_count > 0 => InvitationState::Failed,
            None if row.invited_at > now => InvitationState::Delayed,
            None => InvitationState::Sending,
        },
        last_contact_at: row.last_contact_at,
        no_contact_deadline_at: row.no_contact_deadline_at,
    })
    .fetch_optional(executor)
    .await
}

pub(super) async fn find_recording_installation_id(
    executor: impl PgExecutor<'_>,
    trip_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT installation_id FROM days WHERE trip_id = $1 AND NOT is_imported
         ORDER BY started_at DESC LIMIT 1",
        trip_id,
    )
    .fetch_optional(executor)
    .await
}

/// A Guardian with what messages and the page say about their traveller.
pub struct GuardianContext {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub trip_id: Uuid,
    pub name: String,
    pub contact: String,
    pub token: String,
    pub answer: Option<GuardianAnswer>,
    pub is_current: bool,
    /// Current, on a trip that is neither finished nor deleted.
    pub is_active: bool,
    pub return_at: DateTime<Utc>,
    pub inactivity_min: i32,
    pub no_contact_h: Option<i32>,
    pub last_contact_at: DateTime<Utc>,
    /// That of the trip's latest recorded day, else the one saved with the Guardian.
    pub time_zone: String,
    pub traveller_name: String,
    /// `None` if the trip has not arrived yet, or was deleted.
    pub trip_name: Option<String>,
    pub day_count: i64,
}

pub async fn get_guardian_context(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<GuardianContext> {
    sqlx::query_as!(
        GuardianContext,
        r#"SELECT g.id, g.owner_id, g.trip_id, g.name, contact, token, is_current, return_at,
                  answer AS "answer: GuardianAnswer", inactivity_min, no_contact_h,
                  is_guardian_active(g) AS "is_active!",
                  get_last_contact_at(g) AS "last_contact_at!",
                  coalesce(
                      (SELECT time_zone FROM days WHERE trip_id = trips.id AND NOT is_imported
                       ORDER BY started_at DESC LIMIT 1),
                      g.time_zone
                  ) AS "time_zone!",
                  coalesce(users.display_name, users.email, 'Your traveller') AS "traveller_name!",
                  trips.name AS "trip_name?",
                  (SELECT count(*) FROM days WHERE trip_id = trips.id) AS "day_count!"
           FROM guardians g
           JOIN users ON users.id = g.owner_id
           LEFT JOIN trips ON trips.id = g.trip_id AND trips.owner_id = g.owner_id
           WHERE g.id = $1"#,
        id,
    )
    .fetch_one(executor)
    .await
}
