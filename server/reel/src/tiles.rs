//! Which map tiles the cameras see, at two levels of detail.

use std::collections::{BTreeSet, HashMap};

use vello_cpu::kurbo::Rect;

use crate::camera::Camera;
use crate::timeline::{ease_in_out, get_follow_weight, get_frame_time_s};

pub const MAX_TILE_COUNT: usize = 64;
/// A tile covers between this and twice this in the frame, so that its labels are legible on a phone.
const MIN_DISPLAY_SIZE_PX: f64 = 880.0;

/// A Web Mercator (XYZ) tile of 512 logical pixels.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct TileId {
    pub z: u8,
    pub x: u32,
    pub y: u32,
}

/// Encoded PNG or JPEG tiles of any pixel size. Absent and undecodable tiles count as missing.
pub type TileImages = HashMap<TileId, Vec<u8>>;

/// The part of the map that some frames show at one tile zoom.
pub struct LayerPlan {
    /// The union of the frames' viewports, in world coordinates.
    pub bounds: Rect,
    /// The width of the world in the layer's pixels, which are those of one camera.
    pub scale: f64,
    zoom: u8,
    /// Column and row. Columns continue past the antimeridian.
    cells: BTreeSet<(i64, i64)>,
}

/// The opacity of the detail layer over the overview layer.
pub fn get_detail_weight(time_s: f64) -> f64 {
    ease_in_out(get_follow_weight(time_s), 0.7..0.97)
}

impl LayerPlan {
    pub fn for_overview(cameras: &[Camera]) -> Self {
        Self::new(cameras, cameras[0].scale, |detail_weight| {
            detail_weight < 1.0
        })
    }

    pub fn for_detail(cameras: &[Camera]) -> Self {
        Self::new(cameras, cameras[cameras.len() / 2].scale, |detail_weight| {
            detail_weight > 0.0
        })
    }

    fn new(cameras: &[Camera], scale: f64, is_visible: impl Fn(f64) -> bool) -> Self {
        let zoom = (scale / MIN_DISPLAY_SIZE_PX).log2().floor().max(0.0) as u8;
        let tiles_per_side = 1_i64 << zoom;
        let viewports: Vec<Rect> = cameras
            .iter()
            .enumerate()
            .filter(|&(frame_index, _)| {
                is_visible(get_detail_weight(get_frame_time_s(frame_index)))
            })
            .map(|(_, camera)| camera.get_viewport())
            .collect();

        let mut cells = BTreeSet::new();
        for viewport in &viewports {
            // The margin covers the pixels that the scaling filter reads beyond the viewport.
            let grid = viewport
                .scale_from_origin(tiles_per_side as f64)
                .inflate(0.01, 0.01)
                .expand();
            for row in (grid.y0 as i64).max(0)..(grid.y1 as i64).min(tiles_per_side) {
                cells.extend((grid.x0 as i64..grid.x1 as i64).map(|column| (column, row)));
            }
        }
        let bounds = viewports
            .into_iter()
            .reduce(|left, right| left.union(right))
            .unwrap_or_default();
        Self {
            bounds,
            scale,
            zoom,
            cells,
        }
    }

    /// Yields each tile with its rectangle in world coordinates.
    pub fn iter_tiles(&self) -> impl Iterator<Item = (TileId, Rect)> {
        let tiles_per_side = 1_i64 << self.zoom;
        self.cells.iter().map(move |&(column, row)| {
            let id = TileId {
                z: self.zoom,
                x: column.rem_euclid(tiles_per_side) as u32,
                y: row as u32,
            };
            let cell = Rect::from_origin_size((column as f64, row as f64), (1.0, 1.0));
            (id, cell.scale_from_origin(1.0 / tiles_per_side as f64))
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::fixtures::{build_antimeridian_trip, build_hidden_trip, build_varied_trips};
    use crate::list_tiles;

    #[test]
    fn tiles_are_valid_and_bounded_in_count() {
        for (name, description) in build_varied_trips() {
            let tiles = list_tiles(&description).unwrap();
            assert!(tiles.len() < MAX_TILE_COUNT, "{name}: {}", tiles.len());
            for tile in tiles {
                assert!(
                    tile.z <= 16 && tile.x.max(tile.y) < 1 << tile.z,
                    "{name}: {tile:?}"
                );
            }
        }
    }

    #[test]
    fn tiles_wrap_at_the_antimeridian() {
        let tiles = list_tiles(&build_antimeridian_trip()).unwrap();
        assert!(tiles.iter().all(|tile| tile.z >= 12));
        assert!(tiles.iter().any(|tile| tile.x == 0));
        assert!(tiles.iter().any(|tile| tile.x == (1 << tile.z) - 1));
    }

    #[test]
    fn a_trip_without_visible_lines_needs_no_tiles() {
        assert_eq!(list_tiles(&build_hidden_trip()).unwrap(), []);
    }
}
