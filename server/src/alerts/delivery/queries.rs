use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

/// Has an alert, a day, or neither if it is an invitation.
pub struct Delivery {
    pub alert_id: Option<Uuid>,
    pub alert_owner_id: Option<Uuid>,
    pub is_alert_open: bool,
    pub day_id: Option<Uuid>,
    pub guardian_id: Option<Uuid>,
    pub pal_id: Option<Uuid>,
    pub failure_count: i32,
    pub sent_count: i32,
    pub was_ever_sent: bool,
    pub is_seen: bool,
}

pub struct DueDeliveryIds {
    pub for_guardians: Vec<Uuid>,
    pub for_pals: Vec<Uuid>,
}

/// Marks the rows that are due and have no job since `requeue_before`, and returns their ids.
pub async fn mark_due_rows(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
    requeue_before: DateTime<Utc>,
) -> sqlx::Result<DueDeliveryIds> {
    sqlx::query_as!(
        DueDeliveryIds,
        r#"WITH due AS (
               UPDATE deliveries SET enqueued_at = $1 WHERE id = ANY(ARRAY(
                   SELECT id FROM deliveries
                   WHERE coalesce(leased_until, due_at) <= $1 AND coalesce(enqueued_at <= $2, true)
                   FOR NO KEY UPDATE SKIP LOCKED
               )) RETURNING id, pal_id
           )
           SELECT ARRAY(SELECT id FROM due WHERE pal_id IS NULL) AS "for_guardians!",
                  ARRAY(SELECT id FROM due WHERE pal_id IS NOT NULL) AS "for_pals!""#,
        now,
        requeue_before,
    )
    .fetch_one(executor)
    .await
}

/// Returns `None` if another job has claimed the row since it was last enqueued.
pub async fn claim_delivery(
    pool: &PgPool,
    id: Uuid,
    lease_end: DateTime<Utc>,
) -> sqlx::Result<Option<Delivery>> {
    let claim = sqlx::query!(
        "UPDATE deliveries SET enqueued_at = NULL, due_at = NULL, leased_until = $2
         WHERE id = $1 AND enqueued_at IS NOT NULL",
        id,
        lease_end,
    );
    if claim.execute(pool).await?.rows_affected() == 0 {
        return Ok(None);
    }
    // A separate statement, which sees a resolution that the claim waited for.
    sqlx::query_as!(
        Delivery,
        r#"SELECT alert_id, alerts.owner_id AS "alert_owner_id?",
                  coalesce(alerts.state = 'sent', false) AS "is_alert_open!",
                  day_id, guardian_id, pal_id, failure_count, sent_count,
                  first_sent_at IS NOT NULL AS "was_ever_sent!", seen_at IS NOT NULL AS "is_seen!"
           FROM deliveries LEFT JOIN alerts ON alerts.id = alert_id WHERE deliveries.id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn release_delivery(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE deliveries SET leased_until = NULL WHERE id = $1",
        id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// If the alert changed during the attempt, the row stays due and the message is not counted.
pub async fn record_success(
    pool: &PgPool,
    id: Uuid,
    now: DateTime<Utc>,
    due_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE deliveries SET
             leased_until = NULL, enqueued_at = NULL, due_at = coalesce(due_at, $3),
             failure_count = 0,
             first_sent_at = CASE WHEN sent_count = 0 THEN $2 ELSE first_sent_at END,
             sent_count = sent_count + (due_at IS NULL OR kind <> 'alert')::integer
         WHERE id = $1",
        id,
        now,
        due_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn record_failure(
    pool: &PgPool,
    id: Uuid,
    due_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE deliveries SET leased_until = NULL, due_at = coalesce(due_at, $2),
                               failure_count = failure_count + 1
         WHERE id = $1",
        id,
        due_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn has_open_alert(pool: &PgPool, owner_id: Uuid, trip_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM alerts WHERE owner_id = $1 AND trip_id = $2 AND state = 'sent'
           ) AS "exists!""#,
        owner_id,
        trip_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn find_day_end(pool: &PgPool, day_id: Uuid) -> sqlx::Result<Option<DateTime<Utc>>> {
    let query = sqlx::query_scalar!("SELECT ended_at FROM days WHERE id = $1", day_id);
    Ok(query.fetch_optional(pool).await?.flatten())
}
