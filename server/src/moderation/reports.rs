use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::subject::{ModerationSubject, SubjectType, require_author};
use crate::auth::AuthUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidJson;
use crate::state::AppState;
use crate::users::queries::lock_user;
use crate::validation::validate_text;

const MAX_REPORTS_PER_HOUR: i64 = 20;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_reason", rename_all = "lowercase")]
pub enum ReportReason {
    Harassment,
    Unsafe,
    Offensive,
    Misleading,
    Other,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct NewReport {
    id: Uuid,
    subject: ModerationSubject,
    reason: ReportReason,
    #[garde(length(chars, max = 500), custom(validate_text))]
    note: String,
}

#[derive(Serialize, ToSchema)]
pub struct SentReport {
    id: Uuid,
}

/// Reports the subject to the operator. Its author is not told. Repeating it changes nothing.
#[utoipa::path(post, path = "/reports", request_body = NewReport, responses((status = OK, body = SentReport)))]
pub async fn create_report(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(report): ValidJson<NewReport>,
) -> ApiResult<Json<SentReport>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let history = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE id = $2) > 0 AS "is_stored!",
                  count(*) FILTER (WHERE created_at > $3) AS "recent_count!"
           FROM reports WHERE reporter_id = $1"#,
        user.id,
        report.id,
        now - TimeDelta::hours(1),
    )
    .fetch_one(&mut *transaction)
    .await?;
    if history.is_stored {
        return Ok(Json(SentReport { id: report.id }));
    }
    if history.recent_count >= MAX_REPORTS_PER_HOUR {
        // A 429 would be retried, and hold up the phone's queue for an hour.
        return Err(ApiError::new(
            StatusCode::UNPROCESSABLE_ENTITY,
            "too_many_reports",
            format!("an account may send {MAX_REPORTS_PER_HOUR} reports an hour"),
        ));
    }
    let author = require_author(&mut *transaction, user.id, report.subject).await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO reports (
             id, reporter_id, reported_id, subject_type, subject_id, name, content, reason, note,
             created_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT (id) DO NOTHING RETURNING id",
        report.id,
        user.id,
        author.id,
        report.subject.r#type as SubjectType,
        report.subject.id,
        author.name,
        author.content,
        report.reason as ReportReason,
        report.note.trim(),
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("report"))?;
    transaction.commit().await?;
    Ok(Json(SentReport { id }))
}
