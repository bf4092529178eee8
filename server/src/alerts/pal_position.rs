//! Decides how much of an alert's position pals see. Helpers need it, but an alert that nobody
//! resolves must not let strangers follow the traveller to where they sleep.
//!
//! The alert's anchor follows the traveller for a limited time and then stays fixed. Pals see the
//! newest position while it is near the anchor, and otherwise the anchor.

use chrono::{DateTime, TimeDelta, Utc};
use geo::{Distance, Geodesic, Point};
use sqlx::PgConnection;
use uuid::Uuid;

use super::SafetyTransaction;
use super::position::{AlertPosition, find_position};

const SOS_FOLLOW_DURATION: TimeDelta = TimeDelta::hours(3);
/// Long enough for a current fix to replace a stale one.
const AUTOMATIC_FOLLOW_DURATION: TimeDelta = TimeDelta::minutes(30);
const ANCHOR_RADIUS_M: f64 = 500.0;
/// After this time from `raised_at`, pals see no position.
pub const VISIBILITY_DURATION: TimeDelta = TimeDelta::hours(48);

pub struct PalPosition {
    pub position: AlertPosition,
    /// The traveller has left the anchor, and `position` is the anchor.
    pub has_moved_away: bool,
}

/// Moves the anchor to the newest position, if it is unset or its follow duration has not passed.
pub async fn update_anchor(
    transaction: &mut SafetyTransaction<'_>,
    alert_id: Uuid,
) -> sqlx::Result<()> {
    let now = transaction.now;
    let Some(position) = find_position(&mut *transaction.connection, alert_id, now).await? else {
        return Ok(());
    };
    sqlx::query!(
        "UPDATE alerts
         SET anchor_lat = $2, anchor_lon = $3, anchor_accuracy_m = $4, anchor_fixed_at = $5
         WHERE id = $1 AND (anchor_lat IS NULL
             OR raised_at > CASE WHEN kind = 'sos' THEN $6::timestamptz ELSE $7 END)",
        alert_id,
        position.lat,
        position.lon,
        position.accuracy_m,
        position.fixed_at,
        now - SOS_FOLLOW_DURATION,
        now - AUTOMATIC_FOLLOW_DURATION,
    )
    .execute(&mut *transaction.connection)
    .await?;
    Ok(())
}

/// Returns `None` unless the alert is open, has an anchor and is within `VISIBILITY_DURATION`.
pub async fn find_pal_position(
    connection: &mut PgConnection,
    alert_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<PalPosition>> {
    let anchor = sqlx::query_as!(
        AlertPosition,
        r#"SELECT anchor_lat AS "lat!", anchor_lon AS "lon!", NULL::float8 AS alt_m,
                  anchor_accuracy_m AS accuracy_m, anchor_fixed_at AS fixed_at
           FROM alerts WHERE id = $1 AND anchor_lat IS NOT NULL AND raised_at > $2"#,
        alert_id,
        now - VISIBILITY_DURATION,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let newest = find_position(connection, alert_id, now).await?;
    Ok(anchor.zip(newest).map(|(anchor, newest)| {
        let has_moved_away =
            Geodesic.distance(Point::from(&anchor), Point::from(&newest)) > ANCHOR_RADIUS_M;
        PalPosition {
            position: if has_moved_away { anchor } else { newest },
            has_moved_away,
        }
    }))
}
