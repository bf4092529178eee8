use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cheers::CHEER_INTERVAL;
use super::meet::is_within_meeting_range;
use super::resolve_name;
use crate::auth::AuthUser;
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
pub async fn list_pals(State(state): State<AppState>, user: AuthUser) -> ApiResult<Json<PalList>> {
    let now = state.clock.now();
    let pals = sqlx::query_file!("src/pals/list_pals.sql", user.id, now, now - CHEER_INTERVAL)
        .map(|row| Pal {
            id: row.id,
            is_anonymous: row.name.is_none(),
            name: resolve_name(row.name),
            distance_m: (row.distance_m / DISTANCE_STEP_M).round() * DISTANCE_STEP_M,
            day_number: row.day_number,
            last_seen_min: (now - row.updated_at).num_minutes().max(0),
            is_same_route: row.is_same_route,
            can_ask_to_meet: is_within_meeting_range(row.is_same_route, row.distance_m),
            is_cheered: row.is_cheered,
        })
        .fetch_all(&state.pool)
        .await?;
    let presence_state = if pals.is_empty() {
        get_presence_state(&state.pool, user.id, now).await?
    } else {
        PresenceState::Present
    };
    Ok(Json(PalList {
        state: presence_state,
        pals,
    }))
}

async fn get_presence_state(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<PresenceState> {
    let user = sqlx::query!(
        r#"SELECT suspended_at, is_visible_to_pals,
                  EXISTS (SELECT FROM current_presences($2) WHERE user_id = $1) AS "is_present!"
           FROM users WHERE id = $1"#,
        user_id,
        now,
    )
    .fetch_one(pool)
    .await?;
    Ok(if user.suspended_at.is_some() {
        PresenceState::Suspended
    } else if user.is_visible_to_pals != Some(true) {
        PresenceState::Hidden
    } else if user.is_present {
        PresenceState::Present
    } else {
        PresenceState::Absent
    })
}
