use chrono::{DateTime, Utc};
use geo::Point;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertPosition {
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub alt_m: Option<f64>,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    /// When the fix was taken, by the server's clock. Null if the phone did not say.
    #[schema(required)]
    pub fixed_at: Option<DateTime<Utc>>,
}

impl From<&AlertPosition> for Point {
    fn from(position: &AlertPosition) -> Self {
        Self::new(position.lon, position.lat)
    }
}

/// Returns the newest fix of the alert or its trip, and `None` unless the alert is raised and open.
pub async fn find_position(
    executor: impl PgExecutor<'_>,
    alert_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<AlertPosition>> {
    sqlx::query_file_as!(AlertPosition, "src/alerts/find_position.sql", alert_id, now)
        .fetch_optional(executor)
        .await
}
