use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::cheers::CHEER_INTERVAL;
use crate::coalescer::Outputs;

pub struct PalListRequest {
    pub session_id: Uuid,
    pub received_at: DateTime<Utc>,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "record")]
pub struct NearbyPal {
    pub id: Uuid,
    pub name: Option<String>,
    pub distance_m: f64,
    pub day_number: i32,
    pub updated_at: DateTime<Utc>,
    pub is_same_route: bool,
    pub is_cheered: bool,
}

/// Returns each caller's nearest pals, in no particular order.
pub async fn list_nearby_pals(
    pool: PgPool,
    requests: Vec<PalListRequest>,
) -> sqlx::Result<Outputs<Vec<NearbyPal>>> {
    let (session_ids, times): (Vec<_>, Vec<_>) = requests
        .into_iter()
        .map(|request| (request.session_id, request.received_at))
        .unzip();
    let lists = sqlx::query_file!(
        "src/pals/list_pals.sql",
        &session_ids,
        &times,
        CHEER_INTERVAL as _
    )
    .map(|row| (row.position, row.pals))
    .fetch_all(&pool)
    .await?;
    Ok(lists.into_iter().collect())
}
