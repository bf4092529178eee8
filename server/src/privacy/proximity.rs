use geo::{Coord, Line, LineString};

use super::plane::intersect_circle;
use super::spatial_index::{Bounds, SpatialIndex};

const CHUNK_SEGMENT_COUNT: usize = 32;

/// The ground within a distance of some lines or positions.
pub struct Vicinity {
    distance_m: f64,
    chunks: SpatialIndex<Vec<Line>>,
}

impl Vicinity {
    pub fn from_lines<'a>(lines: impl Iterator<Item = &'a LineString>, distance_m: f64) -> Self {
        let segments: Vec<Line> = lines.flat_map(LineString::lines).collect();
        let chunks = segments.chunks(CHUNK_SEGMENT_COUNT).map(<[Line]>::to_vec);
        Self::from_chunks(chunks, distance_m)
    }

    pub fn from_positions(positions: impl IntoIterator<Item = Coord>, distance_m: f64) -> Self {
        let chunks = (positions.into_iter()).map(|position| vec![Line::new(position, position)]);
        Self::from_chunks(chunks, distance_m)
    }

    fn from_chunks(chunks: impl Iterator<Item = Vec<Line>>, distance_m: f64) -> Self {
        let entries = chunks.map(|chunk| {
            let positions = chunk.iter().flat_map(|line| [line.start, line.end]);
            (Bounds::new(positions, distance_m), chunk)
        });
        Self {
            distance_m,
            chunks: SpatialIndex::new(entries),
        }
    }

    pub fn contains(&self, position: Coord) -> bool {
        (self.chunks.list_containing(position).flatten())
            .any(|&segment| intersect_circle(segment, position, self.distance_m).is_some())
    }
}
