use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::{MAX_TIME_MS, validate_non_blank_text};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "units", rename_all = "lowercase")]
pub enum Units {
    Km,
    Mi,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    #[schema(required)]
    pub email: Option<String>,
    /// Null until the user sets it.
    #[schema(required)]
    pub display_name: Option<String>,
    pub units: Units,
    pub anonymous_default: bool,
    /// Whether pals see the traveller while a day is open. Null until the user has been asked.
    #[schema(required)]
    pub is_visible_to_pals: Option<bool>,
    pub is_pro: bool,
    #[schema(required)]
    pub pro_expires_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UserPatch {
    /// When the user made the change. Each field keeps its newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    #[garde(length(chars, max = 60), inner(custom(validate_non_blank_text)))]
    pub display_name: Option<String>,
    pub units: Option<Units>,
    pub anonymous_default: Option<bool>,
    pub is_visible_to_pals: Option<bool>,
}
