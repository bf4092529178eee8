use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::list_queries::{NearbyPal, PalListRequest};
use super::meet::is_within_meeting_range;
use super::resolve_name;
use crate::auth::{AuthUser, SessionClaims};
use crate::error::ApiResult;
use crate::state::AppState;

const DISTANCE_STEP_M: f64 = 500.0;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(clippy::struct_excessive_bools, reason = "the flags are independent")]
pub struct Pal {
    /// Differs from trip to trip, and between the named and the anonymous traveller.
    id: Uuid,
    /// The first name, or "Traveller".
    name: String,
    is_anonymous: bool,
    /// Between the centres of the two grid cells, rounded to 500 m.
    distance_m: f64,
    day_number: i32,
    last_seen_min: i64,
    /// Both follow the same library route. A private route never counts.
    is_same_route: bool,
    can_ask_to_meet: bool,
    /// The caller cheered this pal within the last hour.
    is_cheered: bool,
}

/// The caller's own presence. Only a present caller gets any pals.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PresenceState {
    Present,
    /// Visible, but without an open day that has a recent fix.
    Absent,
    Hidden,
    Suspended,
}

#[derive(Serialize, ToSchema)]
pub struct PalList {
    state: PresenceState,
    /// The nearest 50, nearest first.
    pals: Vec<Pal>,
}

/// Lists the travellers who are out now.
#[utoipa::path(get, path = "/presence", responses((status = OK, body = PalList)))]
pub async fn list_pals(
    State(state): State<AppState>,
    claims: SessionClaims,
) -> ApiResult<Json<PalList>> {
    let now = state.clock.now();
    let request = PalListRequest {
        session_id: claims.session_id,
        received_at: now,
    };
    let Some(mut pals) = state.coalescers.pal_lists.execute(request).await? else {
        let user = AuthUser::from_claims(&state, &claims).await?;
        return Ok(Json(PalList {
            state: explain_absence(&state.pool, user.id).await?,
            pals: Vec::new(),
        }));
    };
    pals.sort_by(|first, second| {
        (first.distance_m.total_cmp(&second.distance_m)).then(first.id.cmp(&second.id))
    });
    Ok(Json(PalList {
        state: PresenceState::Present,
        pals: pals.into_iter().map(|pal| describe_pal(pal, now)).collect(),
    }))
}

fn describe_pal(pal: NearbyPal, now: DateTime<Utc>) -> Pal {
    Pal {
        id: pal.id,
        is_anonymous: pal.name.is_none(),
        name: resolve_name(pal.name),
        distance_m: (pal.distance_m / DISTANCE_STEP_M).round() * DISTANCE_STEP_M,
        day_number: pal.day_number,
        last_seen_min: (now - pal.updated_at).num_minutes().max(0),
        is_same_route: pal.is_same_route,
        can_ask_to_meet: is_within_meeting_range(pal.is_same_route, pal.distance_m),
        is_cheered: pal.is_cheered,
    }
}

async fn explain_absence(pool: &PgPool, user_id: Uuid) -> sqlx::Result<PresenceState> {
    let user = sqlx::query!(
        "SELECT suspended_at, is_visible_to_pals FROM users WHERE id = $1",
        user_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(if user.suspended_at.is_some() {
        PresenceState::Suspended
    } else if user.is_visible_to_pals != Some(true) {
        PresenceState::Hidden
    } else {
        PresenceState::Absent
    })
}
