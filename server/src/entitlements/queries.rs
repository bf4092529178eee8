use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::VerifiedPurchase;
use super::types::{Entitlements, ProPlan, Store};

pub(super) async fn get_entitlements(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Entitlements> {
    sqlx::query_as!(
        Entitlements,
        r#"SELECT coalesce(pro_expires_at > $2, false) AS "is_pro!", pro_expires_at, free_trip_id,
                  (SELECT plan FROM purchases WHERE user_id = $1 ORDER BY expires_at DESC LIMIT 1)
                      AS "plan?: ProPlan"
           FROM users WHERE id = $1"#,
        user_id,
        now,
    )
    .fetch_one(executor)
    .await
}

/// Stores the purchase unless a newer receipt of it is stored. Returns the account it is bound to.
pub(super) async fn upsert_purchase(
    transaction: &mut PgConnection,
    user_id: Uuid,
    store: Store,
    purchase: &VerifiedPurchase,
) -> sqlx::Result<Uuid> {
    sqlx::query!(
        "INSERT INTO purchases AS stored
             (store, purchase_id, user_id, plan, expires_at, period_started_at, signed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (store, purchase_id) DO UPDATE
         SET plan = $4, expires_at = $5, period_started_at = $6, signed_at = $7
         WHERE stored.user_id = $3
           AND coalesce(($6, $7) >= (stored.period_started_at, stored.signed_at), true)",
        store as Store,
        purchase.purchase_id,
        user_id,
        purchase.plan as ProPlan,
        purchase.expires_at,
        purchase.period_started_at,
        purchase.signed_at,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        "SELECT user_id FROM purchases WHERE store = $1 AND purchase_id = $2",
        store as Store,
        purchase.purchase_id,
    )
    .fetch_one(transaction)
    .await
}

/// Ends the purchase at `now` at the latest. Returns its account, if it is stored.
pub(super) async fn expire_purchase(
    executor: impl PgExecutor<'_>,
    store: Store,
    purchase_id: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE purchases SET expires_at = least(expires_at, $3)
         WHERE store = $1 AND purchase_id = $2 RETURNING user_id",
        store as Store,
        purchase_id,
        now,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn refresh_pro_expiry(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET pro_expires_at = (SELECT max(expires_at) FROM purchases WHERE user_id = $1)
         WHERE id = $1",
        user_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Makes `trip_id` the free trip if the allowance is unused. Returns whether it is the free trip.
pub async fn claim_free_trip(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    trip_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET free_trip_id = $2 WHERE id = $1 AND coalesce(free_trip_id = $2, true)",
        user_id,
        trip_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the allowance if `trip_id` is the free trip and has no track or passive points.
pub async fn release_empty_free_trip(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    trip_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET free_trip_id = NULL
         WHERE id = $1 AND free_trip_id = $2
           AND NOT EXISTS (SELECT FROM days WHERE trip_id = $2 AND stored_point_count > 0)
           AND NOT EXISTS (SELECT FROM passive_points WHERE trip_id = $2)",
        user_id,
        trip_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
