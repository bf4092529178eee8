use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::validation::{validate_non_blank_text, validate_text};

pub const MAX_TEXT_LENGTH: usize = 200;
pub const MAX_LENGTH_M: f64 = 1e13;
pub const MAX_PAGE_SIZE: u16 = 200;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "route_activity", rename_all = "lowercase")]
pub enum RouteActivity {
    Walking,
    Cycling,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum RouteSource {
    Library,
    /// Private to the account that imported it.
    Gpx,
}

// Queries read this through the SQL function `route_metadata`.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteMetadata {
    /// Null for a private route.
    #[schema(required)]
    pub slug: Option<String>,
    pub name: String,
    #[schema(required)]
    pub network: Option<String>,
    /// ISO 3166-1 alpha-2 codes.
    pub countries: Vec<String>,
    #[schema(required)]
    pub activity: Option<RouteActivity>,
    #[schema(required)]
    pub start_place: Option<String>,
    #[schema(required)]
    pub end_place: Option<String>,
    /// The credit to show with the route's lines.
    #[schema(required)]
    pub attribution: Option<String>,
    /// The published length if there is one, which can differ from the length of the lines.
    pub length_m: f64,
    /// The lines run straight between stages, and must not be used for nudges.
    pub is_overview: bool,
    /// The lines are surveyed, but cover only part of the route.
    pub is_partial: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    pub id: Uuid,
    pub source: RouteSource,
    #[serde(flatten)]
    pub metadata: RouteMetadata,
    /// How far from the lines a closure may be reported.
    pub closure_range_m: f64,
    /// Opaque. Changes whenever anything in the route's detail changes.
    pub version: String,
}

impl Route {
    pub(super) fn new(id: Uuid, metadata: RouteMetadata, version: String) -> Self {
        Self {
            id,
            source: match metadata.slug {
                Some(_) => RouteSource::Library,
                None => RouteSource::Gpx,
            },
            // The longer a route is, the farther apart its overview's stages are.
            closure_range_m: if metadata.is_overview {
                (metadata.length_m / 50.0).max(15_000.0)
            } else {
                2_000.0
            },
            metadata,
            version,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteListItem {
    #[serde(flatten)]
    pub route: Route,
    /// Encoded polylines (precision 5).
    pub thumbnail_lines: Vec<String>,
    pub closure_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteFacet {
    pub value: String,
    /// The number of routes that match this value, the search and the other filter.
    pub route_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteList {
    /// The account's private routes, then the library, each by name.
    pub routes: Vec<RouteListItem>,
    /// The `offset` of the next page, or null on the last page.
    #[schema(required)]
    pub next_offset: Option<u32>,
    pub networks: Vec<RouteFacet>,
    pub countries: Vec<RouteFacet>,
    pub deleted_route_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct RouteDetail {
    #[serde(flatten)]
    pub route: Route,
    /// Unsimplified encoded polylines (precision 5, about 1 m). They are never joined.
    pub lines: Vec<String>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RouteQuery {
    /// Every word must occur in the name, network or end places. Ignores case and accents.
    #[garde(length(chars, max = MAX_TEXT_LENGTH))]
    pub search: Option<String>,
    #[garde(inner(custom(validate_text)))]
    pub network: Option<String>,
    /// An ISO 3166-1 alpha-2 code, in upper case.
    #[garde(inner(custom(validate_text)))]
    pub country: Option<String>,
    #[garde(range(max = 1_000_000))]
    pub offset: Option<u32>,
    /// At most 200, which is the default.
    #[garde(range(min = 1, max = MAX_PAGE_SIZE))]
    pub limit: Option<u16>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewRoute {
    #[garde(length(chars, max = MAX_TEXT_LENGTH), custom(validate_non_blank_text))]
    pub name: String,
    /// As the phone measured it.
    #[garde(range(min = 0.0, max = MAX_LENGTH_M))]
    pub length_m: f64,
    /// Encoded polylines (precision 5) of at least 2 points each, and at most 450,000 in all.
    #[garde(length(min = 1))]
    pub lines: Vec<String>,
}
