//! Writes a route with the data that is derived from its lines.

use anyhow::ensure;
use geo::{Distance, Haversine, Length, LineString};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use super::search::build_search_text;
use super::types::RouteMetadata;
use crate::geometry::lines::{encode_lines, simplify_lines};

const SECTION_SEGMENT_COUNT: usize = 64;
const THUMBNAIL_LINE_LIMIT: usize = 300;
const THUMBNAIL_INNER_POINT_BUDGET: usize = 100;
/// Bounds the cost of simplification, which is quadratic in the worst case.
const THUMBNAIL_SAMPLE_COUNT: usize = 2000;
/// `PostGIS` refuses a segment between antipodal points, whose path is undefined.
const MAX_SEGMENT_LENGTH_M: f64 = 19_900_000.0;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Origin {
    EmbeddedLibrary,
    Operator,
    Account(Uuid),
}

/// A route's lines in each stored form, as encoded polylines.
pub struct RouteGeometry {
    lines: Vec<String>,
    thumbnail_lines: Vec<String>,
    sections: Vec<String>,
}

impl RouteGeometry {
    pub fn new(lines: &[LineString]) -> anyhow::Result<Self> {
        for (index, line) in lines.iter().enumerate() {
            ensure!(
                line.0.len() >= 2,
                "line {index} must have at least 2 points"
            );
            ensure!(
                line.lines().all(|segment| {
                    let (start, end) = segment.points();
                    Haversine.distance(start, end) <= MAX_SEGMENT_LENGTH_M
                }),
                "line {index} has consecutive points over {MAX_SEGMENT_LENGTH_M} m apart"
            );
        }
        let sections: Vec<LineString> = lines.iter().flat_map(split_into_sections).collect();
        Ok(Self {
            lines: encode_lines(lines)?,
            thumbnail_lines: encode_lines(&build_thumbnail(lines))?,
            sections: encode_lines(&sections)?,
        })
    }

    pub fn compute_version(&self, metadata: &RouteMetadata) -> serde_json::Result<String> {
        let digest = Sha256::digest(serde_json::to_vec(&(metadata, &self.lines))?);
        let prefix = digest.first_chunk().copied().unwrap_or_default();
        Ok(format!("{:016x}", u64::from_be_bytes(prefix)))
    }
}

/// Consecutive sections share a point, so that no segment is lost.
fn split_into_sections(line: &LineString) -> impl Iterator<Item = LineString> {
    let last_index = line.0.len() - 1;
    (0..last_index)
        .step_by(SECTION_SEGMENT_COUNT)
        .map(move |start| {
            let end = last_index.min(start + SECTION_SEGMENT_COUNT);
            LineString::new(line.0[start..=end].to_vec())
        })
}

fn build_thumbnail(lines: &[LineString]) -> Vec<LineString> {
    let stride = count_points(lines).div_ceil(THUMBNAIL_SAMPLE_COUNT);
    let mut measured_lines: Vec<(f64, LineString)> = lines
        .iter()
        .map(|line| {
            let samples = line.0[..line.0.len() - 1].iter().step_by(stride);
            let thinned_line: LineString = samples.chain(line.0.last()).copied().collect();
            (Haversine.length(&thinned_line), thinned_line)
        })
        .collect();
    if measured_lines.len() > THUMBNAIL_LINE_LIMIT {
        measured_lines.sort_by(|(first_m, _), (second_m, _)| second_m.total_cmp(first_m));
        measured_lines.truncate(THUMBNAIL_LINE_LIMIT);
    }
    let point_budget = THUMBNAIL_INNER_POINT_BUDGET + 2 * measured_lines.len();
    let kept_lines = measured_lines.into_iter().map(|(_, line)| line).collect();
    simplify_lines(kept_lines, point_budget)
}

pub fn count_points(lines: &[LineString]) -> usize {
    lines.iter().map(|line| line.0.len()).sum()
}

pub struct RouteContent<'a> {
    pub origin: Origin,
    pub metadata: &'a RouteMetadata,
    pub has_published_length: bool,
    pub geometry: &'a RouteGeometry,
}

/// Inserts a route, or replaces a library route. An account's write never changes a stored route.
pub async fn store_route(
    transaction: &mut PgConnection,
    id: Uuid,
    content: &RouteContent<'_>,
) -> anyhow::Result<()> {
    let RouteContent {
        origin,
        metadata,
        has_published_length,
        geometry,
    } = *content;
    let owner_id = match origin {
        Origin::Account(owner_id) => Some(owner_id),
        Origin::EmbeddedLibrary | Origin::Operator => None,
    };
    let result = sqlx::query!(
        "INSERT INTO routes (
             id, owner_id, is_embedded, slug, name, network, countries, activity, start_place,
             end_place, attribution, length_m, is_overview, is_partial, search_text, version, lines,
             thumbnail_lines, reference_lines, has_published_length
         )
         VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $18, $19
         )
         ON CONFLICT (id) DO UPDATE SET
             is_embedded = $3, name = $5, network = $6, countries = $7, activity = $8,
             start_place = $9, end_place = $10, attribution = $11, length_m = $12, is_overview = $13,
             is_partial = $14, search_text = $15, version = $16, lines = $17, thumbnail_lines = $18,
             reference_lines = CASE WHEN $14 THEN routes.reference_lines ELSE $18 END,
             has_published_length = $19
         WHERE routes.slug = excluded.slug",
        id,
        owner_id,
        origin == Origin::EmbeddedLibrary,
        metadata.slug,
        metadata.name,
        metadata.network,
        &metadata.countries,
        metadata.activity as _,
        metadata.start_place,
        metadata.end_place,
        metadata.attribution,
        metadata.length_m,
        metadata.is_overview,
        metadata.is_partial,
        build_search_text(metadata),
        geometry.compute_version(metadata)?,
        &geometry.lines,
        &geometry.thumbnail_lines,
        has_published_length,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        sqlx::query!(
            "WITH deleted AS (DELETE FROM route_sections WHERE route_id = $1)
             INSERT INTO route_sections (route_id, line)
             SELECT $1, ST_LineFromEncodedPolyline(unnest($2::text[]))",
            id,
            &geometry.sections,
        )
        .execute(transaction)
        .await?;
    }
    Ok(())
}
