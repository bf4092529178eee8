use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// A sender and a recipient who are both out now, as each appears to the other.
pub struct Contact {
    pub from_id: Uuid,
    pub from_pal_id: Uuid,
    pub from_name: Option<String>,
    pub to_id: Uuid,
    pub to_pal_id: Uuid,
    pub to_name: Option<String>,
    pub distance_m: f64,
    pub is_same_route: bool,
}

/// Gives the same 404 whether the sender is not present, or the pal is unknown, gone or blocked.
pub async fn require_contact(
    connection: &mut PgConnection,
    from_id: Uuid,
    to_pal_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Contact> {
    let contact = sqlx::query_as!(
        Contact,
        r#"SELECT sender.user_id AS "from_id!", sender.pal_id AS "from_pal_id!",
                  sender.name AS from_name, recipient.user_id AS "to_id!",
                  recipient.pal_id AS "to_pal_id!", recipient.name AS to_name,
                  recipient.cell <-> sender.cell AS "distance_m!",
                  EXISTS (SELECT FROM routes WHERE id = sender.route_id AND id = recipient.route_id
                          AND owner_id IS NULL) AS "is_same_route!"
           FROM current_pals($3) AS sender, current_pals($3) AS recipient
           WHERE sender.user_id = $1 AND recipient.pal_id = $2
             AND recipient.user_id =
                 (SELECT owner_id FROM trips WHERE $2 IN (named_pal_id, anonymous_pal_id))
             AND recipient.user_id NOT IN (SELECT * FROM unlisted_users($1))"#,
        from_id,
        to_pal_id,
        now,
    )
    .fetch_optional(connection)
    .await?;
    contact.ok_or_else(|| ApiError::not_found("pal"))
}
