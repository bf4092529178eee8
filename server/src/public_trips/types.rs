use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::privacy::HiddenContent;
use crate::validation::{MAX_TIME_MS, validate_text};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicPage {
    pub trip_id: Uuid,
    pub slug: String,
    pub url: String,
    /// While false, the page and its images answer 404.
    pub is_enabled: bool,
    /// Whether privacy zones apply to the page and to the trip's reels.
    pub has_zones: bool,
    /// Hiding the name on the trip's live share, or as the account's default, also sets it.
    pub anonymous: bool,
    pub hidden: HiddenContent,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PublicPagePatch {
    /// When the user made the change. Each switch keeps its newest change.
    #[garde(range(min = 1, max = MAX_TIME_MS))]
    pub changed_at_ms: i64,
    pub is_enabled: Option<bool>,
    pub has_zones: Option<bool>,
    pub anonymous: Option<bool>,
    /// If this is the page's slug, the page gets a new one. Repeating the request changes nothing.
    #[garde(length(max = 64), inner(custom(validate_text)))]
    pub revoked_slug: Option<String>,
}
