//! The values that describe an imported route, and their precedence.

use anyhow::Context;
use garde::Validate;
use geo::{Geodesic, Length, LineString};
use serde::Deserialize;

use crate::routes::types::{MAX_LENGTH_M, MAX_TEXT_LENGTH, RouteActivity, RouteMetadata};
use crate::validation::{validate_condition, validate_non_blank_text, validate_number};

/// Each value is both a command-line option and a feature property.
#[derive(Clone, Default, Deserialize, Validate, clap::Args)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RouteProperties {
    /// Identifier of the route that all features belong to [default: each feature's slug property]
    #[arg(long)]
    #[garde(length(min = 1, max = MAX_TEXT_LENGTH), inner(custom(validate_slug)))]
    pub slug: Option<String>,
    /// Display name, required for a new route
    #[arg(long)]
    #[garde(length(chars, max = MAX_TEXT_LENGTH), inner(custom(validate_non_blank_text)))]
    pub name: Option<String>,
    /// Credit that the data's licence requires
    #[arg(long)]
    #[garde(length(chars, max = 1000), inner(custom(validate_non_blank_text)))]
    attribution: Option<String>,
    /// Network that the route is listed under
    #[arg(long)]
    #[garde(length(chars, max = MAX_TEXT_LENGTH), inner(custom(validate_non_blank_text)))]
    network: Option<String>,
    /// Comma-separated ISO 3166-1 alpha-2 codes
    #[arg(long, value_delimiter = ',')]
    #[garde(inner(inner(custom(validate_country))))]
    countries: Option<Vec<String>>,
    /// How the route is travelled
    #[arg(long)]
    activity: Option<RouteActivity>,
    /// Name of the start
    #[arg(long)]
    #[garde(length(chars, max = MAX_TEXT_LENGTH), inner(custom(validate_non_blank_text)))]
    start_place: Option<String>,
    /// Name of the end
    #[arg(long)]
    #[garde(length(chars, max = MAX_TEXT_LENGTH), inner(custom(validate_non_blank_text)))]
    end_place: Option<String>,
    /// Published length in metres [default: the stored published length, else that of the lines]
    #[arg(long)]
    #[garde(range(min = 1.0, max = MAX_LENGTH_M), inner(custom(validate_number)))]
    length_m: Option<f64>,
    #[arg(skip)]
    is_overview: Option<bool>,
}

impl RouteProperties {
    /// Takes each missing value from `fallback`.
    pub fn merge_fallback(self, fallback: Self) -> Self {
        Self {
            slug: self.slug.or(fallback.slug),
            name: self.name.or(fallback.name),
            attribution: self.attribution.or(fallback.attribution),
            network: self.network.or(fallback.network),
            countries: self.countries.or(fallback.countries),
            activity: self.activity.or(fallback.activity),
            start_place: self.start_place.or(fallback.start_place),
            end_place: self.end_place.or(fallback.end_place),
            length_m: self.length_m.or(fallback.length_m),
            is_overview: self.is_overview.or(fallback.is_overview),
        }
    }

    /// The stored values that outlast their geometry. The attribution describes the old lines.
    pub fn from_stored(metadata: RouteMetadata, has_published_length: bool) -> Self {
        Self {
            name: Some(metadata.name),
            network: metadata.network,
            countries: Some(metadata.countries),
            activity: metadata.activity,
            start_place: metadata.start_place,
            end_place: metadata.end_place,
            length_m: has_published_length.then_some(metadata.length_m),
            ..Self::default()
        }
    }

    pub fn has_published_length(&self) -> bool {
        self.length_m.is_some()
    }

    pub fn into_metadata(
        self,
        lines: &[LineString],
        is_partial: bool,
    ) -> anyhow::Result<RouteMetadata> {
        self.validate()?;
        let attribution = self
            .attribution
            .context("attribution is required: pass --attribution or set the property")?;
        let measure_lines = || lines.iter().map(|line| Geodesic.length(line)).sum::<f64>();
        Ok(RouteMetadata {
            slug: self.slug,
            name: self
                .name
                .context("name is required for a new route: pass --name")?,
            network: self.network,
            countries: self.countries.unwrap_or_default(),
            activity: self.activity,
            start_place: self.start_place,
            end_place: self.end_place,
            attribution: Some(attribution),
            length_m: self.length_m.unwrap_or_else(measure_lines).round(),
            is_overview: self.is_overview.unwrap_or(false),
            is_partial,
        })
    }
}

fn validate_slug<C>(slug: &str, _context: &C) -> garde::Result {
    let is_valid = slug
        .bytes()
        .all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-'));
    validate_condition(is_valid, "must have only a-z, 0-9 and hyphens")
}

fn validate_country<C>(code: &str, _context: &C) -> garde::Result {
    let is_valid = code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_uppercase());
    validate_condition(is_valid, "must be two upper-case letters")
}
