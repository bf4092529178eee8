//! Alerts as the pals who were sent them see them.

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use geo::{Distance, Geodesic, Point};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::pal_position::{VISIBILITY_DURATION, find_pal_position};
use super::position::AlertPosition;
use super::{AlertKind, AlertState};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidPath;
use crate::presence::ANONYMOUS_NAME;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearbyAlert {
    id: Uuid,
    kind: AlertKind,
    is_no_contact: bool,
    /// `sent` or `resolved`.
    state: AlertState,
    /// "Traveller" if they share anonymously.
    name: String,
    occurred_at: DateTime<Utc>,
    #[schema(required)]
    resolved_at: Option<DateTime<Utc>>,
    /// Exact, even for an anonymous traveller. Null once the alert is resolved or 48 hours old.
    #[schema(required)]
    position: Option<AlertPosition>,
    /// The traveller has left the area of the alert, and `position` no longer follows them.
    has_moved_away: bool,
    /// In a straight line from the caller's newest uploaded fix.
    #[schema(required)]
    distance_m: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct NearbyAlertList {
    /// Newest first.
    alerts: Vec<NearbyAlert>,
}

/// Lists the open alerts of the last 48 hours that the caller was sent as a nearby pal.
#[utoipa::path(get, path = "/nearby-alerts", responses((status = OK, body = NearbyAlertList)))]
pub async fn list_nearby_alerts(
    State(state): State<AppState>,
    user: AuthUser,
) -> ApiResult<Json<NearbyAlertList>> {
    let ids = sqlx::query_scalar!(
        "SELECT alerts.id FROM deliveries JOIN alerts ON alerts.id = alert_id
         WHERE pal_id = $1 AND state = 'sent' AND raised_at > $2
         ORDER BY raised_at DESC LIMIT 50",
        user.id,
        state.clock.now() - VISIBILITY_DURATION,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut alerts = Vec::new();
    for id in ids {
        alerts.extend(find_nearby_alert(&state, user.id, id).await?);
    }
    Ok(Json(NearbyAlertList { alerts }))
}

/// Returns an alert that the caller was sent as a nearby pal.
#[utoipa::path(
    get, path = "/nearby-alerts/{id}", params(("id" = Uuid, Path)),
    responses((status = OK, body = NearbyAlert)),
)]
pub async fn get_nearby_alert(
    State(state): State<AppState>,
    user: AuthUser,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<NearbyAlert>> {
    let alert = find_nearby_alert(&state, user.id, id).await?;
    alert.map(Json).ok_or_else(|| ApiError::not_found("alert"))
}

async fn find_nearby_alert(
    state: &AppState,
    pal_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<NearbyAlert>> {
    let row = sqlx::query!(
        r#"SELECT alerts.kind AS "kind: AlertKind", is_no_contact, state AS "state: AlertState",
                  CASE WHEN NOT anonymous_default THEN display_name END AS name,
                  occurred_at, resolved_at, pal.fix_lat AS "pal_lat?", pal.fix_lon AS "pal_lon?"
           FROM deliveries
           JOIN alerts ON alerts.id = alert_id
           JOIN users ON users.id = alerts.owner_id
           LEFT JOIN (
               SELECT fix_lat, fix_lon FROM trips JOIN days ON days.trip_id = trips.id
               WHERE trips.owner_id = $1 AND fix_time_ms IS NOT NULL
               ORDER BY fix_time_ms DESC LIMIT 1
           ) AS pal ON true
           WHERE pal_id = $1 AND alert_id = $2 AND may_interact($1, alerts.owner_id)"#,
        pal_id,
        id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(None) };
    let mut connection = state.pool.acquire().await?;
    let shared = find_pal_position(&mut connection, id, state.clock.now()).await?;
    let has_moved_away = shared.as_ref().is_some_and(|shared| shared.has_moved_away);
    let position = shared.map(|shared| shared.position);
    let pal_point = row.pal_lon.zip(row.pal_lat).map(Point::from);
    Ok(Some(NearbyAlert {
        id,
        kind: row.kind,
        is_no_contact: row.is_no_contact,
        state: row.state,
        name: row.name.unwrap_or_else(|| ANONYMOUS_NAME.to_owned()),
        occurred_at: row.occurred_at,
        resolved_at: row.resolved_at,
        distance_m: pal_point
            .zip(position.as_ref())
            .map(|(from, to)| Geodesic.distance(from, Point::from(to)).round()),
        position,
        has_moved_away,
    }))
}
