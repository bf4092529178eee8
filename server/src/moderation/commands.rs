use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::reports::ReportReason;
use super::subject::SubjectType;
use crate::closures::remove_closure;
use crate::pals::close_requests;

#[derive(Clone, Copy, clap::Subcommand)]
pub enum ModerationCommand {
    /// Print the open reports, oldest first, as one JSON object a line
    Reports,
    /// Remove the reported closure, message or name, and close the report
    Remove { report_id: Uuid },
    /// Close a report without removing anything
    Dismiss { report_id: Uuid },
    /// Hide an account from pals and closures. Its recording and Guardian keep working
    Suspend { account_id: Uuid },
    /// End an account's suspension
    Reinstate { account_id: Uuid },
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct OpenReport {
    id: Uuid,
    created_at: DateTime<Utc>,
    reason: ReportReason,
    note: String,
    subject_type: SubjectType,
    name: Option<String>,
    content: Option<String>,
    /// Under `MEDIA_DIRECTORY`.
    photo_directory: Option<String>,
    account_id: Uuid,
    is_suspended: bool,
    /// How many accounts have ever reported this one.
    reporter_count: i64,
}

/// Returns the lines to print.
pub async fn run_command(
    pool: &PgPool,
    command: ModerationCommand,
    now: DateTime<Utc>,
) -> anyhow::Result<Vec<String>> {
    let mut transaction = pool.begin().await?;
    let lines = match command {
        ModerationCommand::Reports => list_open_reports(&mut transaction).await?,
        ModerationCommand::Remove { report_id } => {
            let report = close_report(&mut transaction, report_id, now).await?;
            remove_content(&mut transaction, &report, now).await?;
            vec![format!("removed the content of report {report_id}")]
        }
        ModerationCommand::Dismiss { report_id } => {
            close_report(&mut transaction, report_id, now).await?;
            vec![format!("dismissed report {report_id}")]
        }
        ModerationCommand::Suspend { account_id } => {
            set_suspension(&mut transaction, account_id, Some(now)).await?;
            close_requests(&mut *transaction, account_id, None, None).await?;
            vec![format!("suspended account {account_id}")]
        }
        ModerationCommand::Reinstate { account_id } => {
            set_suspension(&mut transaction, account_id, None).await?;
            vec![format!("reinstated account {account_id}")]
        }
    };
    transaction.commit().await?;
    Ok(lines)
}

/// JSON keeps line breaks and escape characters in users' text from reaching the terminal.
async fn list_open_reports(transaction: &mut PgConnection) -> anyhow::Result<Vec<String>> {
    let reports = sqlx::query_as!(
        OpenReport,
        r#"SELECT id, created_at, reason AS "reason: ReportReason", note,
                  subject_type AS "subject_type: SubjectType", name, content,
                  (SELECT directory FROM closures WHERE id = subject_id AND subject_type = 'closure')
                      AS photo_directory,
                  reported_id AS account_id, is_suspended(reported_id) AS "is_suspended!",
                  (SELECT count(DISTINCT reporter_id) FROM reports AS others
                   WHERE others.reported_id = reports.reported_id) AS "reporter_count!"
           FROM reports WHERE closed_at IS NULL ORDER BY created_at, id"#
    )
    .fetch_all(transaction)
    .await?;
    Ok(reports
        .iter()
        .map(serde_json::to_string)
        .collect::<Result<_, _>>()?)
}

struct ClosedReport {
    reported_id: Uuid,
    subject_type: SubjectType,
    subject_id: Uuid,
}

async fn close_report(
    transaction: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> anyhow::Result<ClosedReport> {
    sqlx::query_as!(
        ClosedReport,
        r#"UPDATE reports SET closed_at = coalesce(closed_at, $2) WHERE id = $1
           RETURNING reported_id, subject_type AS "subject_type: SubjectType", subject_id"#,
        id,
        now,
    )
    .fetch_optional(transaction)
    .await?
    .with_context(|| format!("no report has the id {id}"))
}

async fn remove_content(
    transaction: &mut PgConnection,
    report: &ClosedReport,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    match report.subject_type {
        SubjectType::Closure => {
            remove_closure(transaction, report.reported_id, report.subject_id).await?;
        }
        SubjectType::MeetRequest => {
            sqlx::query!(
                "UPDATE meet_requests SET message = '', is_stopped = true WHERE id = $1",
                report.subject_id
            )
            .execute(transaction)
            .await?;
        }
        // A name is the only content that these two have.
        SubjectType::Pal | SubjectType::Cheer => {
            sqlx::query!(
                "WITH cleared_cheers AS (UPDATE cheers SET from_name = NULL WHERE from_id = $1),
                      cleared_requests AS (
                          UPDATE meet_requests SET
                              from_name = CASE WHEN from_id <> $1 THEN from_name END,
                              to_name = CASE WHEN to_id <> $1 THEN to_name END
                          WHERE from_id = $1 OR to_id = $1
                      )
                 UPDATE users SET display_name = NULL, display_name_changed_at_ms = $2 WHERE id = $1",
                report.reported_id,
                now.timestamp_millis(),
            )
            .execute(transaction)
            .await?;
        }
    }
    Ok(())
}

async fn set_suspension(
    transaction: &mut PgConnection,
    account_id: Uuid,
    suspended_at: Option<DateTime<Utc>>,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "UPDATE users SET suspended_at = $2 WHERE id = $1",
        account_id,
        suspended_at
    )
    .execute(transaction)
    .await?;
    ensure!(
        result.rows_affected() > 0,
        "no account has the id {account_id}"
    );
    Ok(())
}
