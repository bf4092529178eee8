use crate::state::AppState;

/// Erases the Guardians of deleted trips, once no open alert, unsent message or invitation limit
/// needs them. One who declined is kept, since that row is what stops further messages.
pub async fn delete_guardians_of_deleted_trips(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM guardians
         WHERE is_trip_deleted(owner_id, trip_id) AND answer IS DISTINCT FROM 'declined'
           AND invited_at < $1::timestamptz - interval '24 hours'
           AND NOT EXISTS (
               SELECT FROM alerts WHERE owner_id = guardians.owner_id
                   AND trip_id = guardians.trip_id AND state IN ('pending', 'sent')
           )
           AND NOT EXISTS (
               SELECT FROM deliveries
               WHERE guardian_id = guardians.id AND coalesce(leased_until, due_at) IS NOT NULL
           )",
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
