use geo::{Coord, Line};

use super::PublishedDay;
use super::plane::{convert_to_degrees, intersect_circle, wrap_longitude};

const MAX_TRACK_DISTANCE_M: f64 = 2000.0;
const CHUNK_SEGMENT_COUNT: usize = 64;

/// Consecutive segments, with the latitudes that lie within reach of them.
struct Chunk {
    south: f64,
    north: f64,
    /// Every vertex is within `lon_spread` degrees of this longitude.
    origin_lon: f64,
    lon_spread: f64,
    segments: Vec<Line>,
}

/// The ground within 2 km of a visible track, which is where other positions may be published.
pub struct TrackCorridor(Vec<Chunk>);

impl TrackCorridor {
    pub fn new(days: &[PublishedDay]) -> Self {
        let reach_deg = convert_to_degrees((0.0, MAX_TRACK_DISTANCE_M).into(), 0.0).y;
        let lines = days.iter().flat_map(|day| &day.lines);
        let segments: Vec<Line> = lines.flat_map(geo::LineString::lines).collect();
        let chunks = segments.chunks(CHUNK_SEGMENT_COUNT).map(|segments| {
            let latitudes = segments.iter().flat_map(|line| [line.start.y, line.end.y]);
            let longitudes = segments.iter().flat_map(|line| [line.start.x, line.end.x]);
            let origin_lon = segments[0].start.x;
            let offsets = longitudes.map(|lon| wrap_longitude(lon - origin_lon).abs());
            Chunk {
                origin_lon,
                lon_spread: offsets.fold(0.0, f64::max),
                south: latitudes.clone().fold(f64::INFINITY, f64::min) - reach_deg,
                north: latitudes.fold(f64::NEG_INFINITY, f64::max) + reach_deg,
                segments: segments.to_vec(),
            }
        });
        Self(chunks.collect())
    }

    pub fn contains(&self, position: Coord) -> bool {
        let lon_reach = convert_to_degrees((MAX_TRACK_DISTANCE_M, 0.0).into(), position.y).x;
        self.0
            .iter()
            .filter(|chunk| (chunk.south..=chunk.north).contains(&position.y))
            .filter(|chunk| {
                wrap_longitude(position.x - chunk.origin_lon).abs() <= chunk.lon_spread + lon_reach
            })
            .flat_map(|chunk| &chunk.segments)
            .any(|&segment| intersect_circle(segment, position, MAX_TRACK_DISTANCE_M).is_some())
    }
}
