//! Reads the lines of a `GeoJSON` feature collection, grouped into routes.

use std::collections::BTreeMap;

use anyhow::{Context, bail, ensure};
use geo::{Coord, LineString};
use serde::Deserialize;

use super::properties::RouteProperties;
use crate::validation::validate_text;

#[derive(Deserialize)]
struct FeatureCollection {
    features: Vec<Feature>,
}

#[derive(Deserialize)]
struct Feature {
    properties: Option<RouteProperties>,
    geometry: Option<Geometry>,
}

/// Longitude, latitude and an optional altitude.
type Position = Vec<f64>;

#[derive(Deserialize)]
#[serde(tag = "type", content = "coordinates")]
enum Geometry {
    LineString(Vec<Position>),
    MultiLineString(Vec<Vec<Position>>),
}

#[derive(Default)]
pub struct RouteDraft {
    pub properties: RouteProperties,
    pub lines: Vec<LineString>,
}

/// Returns the routes by slug, with their lines in file order. `overrides` take precedence over
/// properties, and an earlier feature's properties over a later one's.
pub fn parse_routes(
    geojson: &[u8],
    overrides: &RouteProperties,
) -> anyhow::Result<BTreeMap<String, RouteDraft>> {
    let deserializer = &mut serde_json::Deserializer::from_slice(geojson);
    let collection: FeatureCollection = serde_path_to_error::deserialize(deserializer)
        .context("file is not a GeoJSON FeatureCollection of lines")?;

    let mut routes = BTreeMap::<String, RouteDraft>::new();
    for (index, feature) in collection.features.into_iter().enumerate() {
        let lines = read_lines(feature.geometry).with_context(|| format!("features[{index}]"))?;
        if lines.is_empty() {
            continue;
        }
        let mut properties = feature.properties.unwrap_or_default();
        // Features that an option groups are stages, whose names are not the route's.
        properties.name.take_if(|_| overrides.slug.is_some());
        let properties = overrides.clone().merge_fallback(properties);
        let Some(slug) = properties.slug.clone() else {
            bail!("features[{index}] has no slug: pass --slug or set the property");
        };
        // The slug is used in a query before the other properties are validated.
        validate_text(&slug, &()).with_context(|| format!("features[{index}].slug"))?;
        let route = routes.entry(slug).or_default();
        route.properties = std::mem::take(&mut route.properties).merge_fallback(properties);
        route.lines.extend(lines);
    }
    ensure!(!routes.is_empty(), "file has no line of 2 or more points");
    Ok(routes)
}

fn read_lines(geometry: Option<Geometry>) -> anyhow::Result<Vec<LineString>> {
    let lines = match geometry {
        Some(Geometry::LineString(line)) => vec![line],
        Some(Geometry::MultiLineString(lines)) => lines,
        None => Vec::new(),
    };
    lines
        .iter()
        .filter(|line| line.len() >= 2)
        .map(|line| line.iter().map(|position| read_coord(position)).collect())
        .collect()
}

fn read_coord(position: &[f64]) -> anyhow::Result<Coord> {
    match *position {
        [x, y, ..] if x.abs() <= 180.0 && y.abs() <= 90.0 => Ok(Coord { x, y }),
        _ => bail!(
            "position {position:?} is not a longitude and latitude: \
             convert the file with ogr2ogr -t_srs EPSG:4326"
        ),
    }
}
