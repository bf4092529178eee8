//! The routes that a viewer calls with a share's token.

use axum::Json;
use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use chrono::DateTime;
use geo::LineString;
use uuid::Uuid;

use super::cursor::Cursor;
use super::live_queries::{self, Poll, PolledPoint};
use super::live_types::{LivePosition, LiveQuery, LiveState, LiveUpdate};
use super::snapshot::load_snapshot;
use crate::days::DayState;
use crate::error::{ApiError, ApiResult};
use crate::geometry::lines::encode_lines;
use crate::http::{ValidPath, ValidQuery};
use crate::media::{ImageSize, JpegFile, serve_image};
use crate::state::AppState;
use crate::trips::TripTotals;

/// Returns everything that the live page shows or, with a cursor, what has changed since.
#[utoipa::path(
    get, path = "/live/{token}", params(("token" = String, Path), LiveQuery), security(()),
    responses((status = OK, body = LiveUpdate)),
)]
pub async fn get_live_update(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
    ValidQuery(query): ValidQuery<LiveQuery>,
) -> ApiResult<Json<LiveUpdate>> {
    let previous = query.cursor.as_deref().and_then(Cursor::parse);
    let from_sequence = previous.map(|cursor| cursor.highest_sequence);
    let (trip_id, poll) = require_share(&state, &token, from_sequence).await?;
    let cursor = Cursor {
        revision: poll.revision,
        highest_sequence: poll.highest_sequence,
        point_count: poll.point_count,
    };

    let new_points = poll
        .points
        .iter()
        .filter(|(sequence, ..)| Some(*sequence) > from_sequence);
    let (track, snapshot) = if previous
        .is_some_and(|previous| previous.can_advance_to(cursor, new_points.count()))
    {
        (encode_points(&poll.points)?, None)
    } else {
        let (track, snapshot) = load_snapshot(&state.pool, &token, trip_id, poll.day_id).await?;
        (track, Some(snapshot))
    };

    Ok(Json(LiveUpdate {
        cursor: cursor.to_string(),
        state: get_live_state(&poll),
        position: poll
            .fix_lat
            .zip(poll.fix_lon)
            .map(|(lat, lon)| LivePosition {
                lat,
                lon,
                alt_m: poll.fix_alt_m,
            }),
        updated_at: poll.fix_time_ms.and_then(DateTime::from_timestamp_millis),
        server_time: state.clock.now(),
        battery_percent: poll.battery_percent,
        today_totals: TripTotals {
            distance_m: poll.distance_m,
            moving_time_s: poll.moving_time_s,
            climb_m: poll.climb_m,
            max_alt_m: poll.max_alt_m,
        },
        track,
        snapshot,
    }))
}

/// Returns the image of a photo that the live data lists.
#[utoipa::path(
    get, path = "/live/{token}/photos/{key}/{size}", security(()),
    params(("token" = String, Path), ("key" = String, Path), ("size" = inline(ImageSize), Path)),
    responses((status = OK, body = JpegFile, content_type = "image/jpeg")),
)]
pub async fn get_live_photo(
    State(state): State<AppState>,
    ValidPath((token, key, size)): ValidPath<(String, String, ImageSize)>,
    request: Request,
) -> ApiResult<Response> {
    let (trip_id, _) = require_share(&state, &token, None).await?;
    let directory = live_queries::find_photo_directory(&state.pool, &token, trip_id, &key)
        .await?
        .ok_or_else(|| ApiError::not_found("photo"))?;
    serve_image(&state, &directory, size, request).await
}

pub fn describe_ended_share() -> ApiError {
    ApiError::new(StatusCode::GONE, "share_ended", "share has ended")
}

/// Returns the shared trip's id and its poll. Fails with 404 or 410 unless the link works.
async fn require_share(
    state: &AppState,
    token: &str,
    from_sequence: Option<i32>,
) -> ApiResult<(Uuid, Poll)> {
    let poll = live_queries::poll_share(state, token, from_sequence)
        .await?
        .ok_or_else(|| ApiError::not_found("share"))?;
    Ok((poll.trip_id.ok_or_else(describe_ended_share)?, poll))
}

fn get_live_state(poll: &Poll) -> LiveState {
    match poll.day_state {
        _ if poll.is_finished => LiveState::Finished,
        Some(DayState::Ended) => LiveState::DayEnded,
        Some(DayState::Paused) if poll.fix_time_ms.is_some() => LiveState::Paused,
        Some(DayState::Recording) if poll.fix_time_ms.is_some() => LiveState::Recording,
        _ => LiveState::Waiting,
    }
}

fn encode_points(points: &[PolledPoint]) -> anyhow::Result<Vec<String>> {
    let lines: Vec<LineString> = points
        .chunk_by(|(_, previous_index, ..), (_, segment_index, ..)| previous_index == segment_index)
        .map(|segment| segment.iter().map(|&(_, _, lon, lat)| (lon, lat)).collect())
        .collect();
    encode_lines(&lines)
}
