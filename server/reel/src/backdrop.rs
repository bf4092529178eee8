//! The map under the line: two layers, each assembled once and then cropped for every frame.

use std::sync::{Mutex, PoisonError};

use anyhow::Result;
use rayon::prelude::*;
use vello_cpu::Pixmap;
use vello_cpu::kurbo::{Affine, Rect};

use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::contours::draw_contours;
use crate::frame_scaler::FrameScaler;
use crate::raster::{copy_image, decode_image, get_size, resize_region};
use crate::storyboard::Storyboard;
use crate::tiles::{LayerPlan, TileImages, get_detail_weight};

const LAYER_MARGIN_PX: f64 = 2.0;
/// Bounds the memory on a machine with many cores.
const MAX_DECODED_TILE_COUNT: usize = 4;

pub struct Backdrop {
    overview: Layer,
    detail: Layer,
}

struct Layer {
    image: Pixmap,
    /// Maps world coordinates to the pixels of `image`.
    transform: Affine,
    has_tiles: bool,
}

impl Backdrop {
    pub fn new(storyboard: &Storyboard, tile_images: &TileImages) -> Result<Self> {
        let Storyboard {
            overview_layer,
            detail_layer,
            ..
        } = storyboard;
        Ok(Self {
            overview: Layer::new(overview_layer, detail_layer, tile_images)?,
            detail: Layer::new(detail_layer, overview_layer, tile_images)?,
        })
    }

    pub fn has_tiles(&self) -> bool {
        self.overview.has_tiles || self.detail.has_tiles
    }

    pub fn draw(
        &self,
        scaler: &mut FrameScaler,
        frame: &mut [u8],
        camera: &Camera,
        time_s: f64,
    ) -> Result<()> {
        let mut draw_layer = |layer: &Layer, opacity| {
            let crop = layer.transform.transform_rect_bbox(camera.get_viewport());
            scaler.draw_image(frame, &layer.image, crop, opacity)
        };
        let detail_weight = get_detail_weight(time_s);
        if detail_weight < 1.0 {
            draw_layer(&self.overview, 1.0)?;
        }
        draw_layer(&self.detail, detail_weight)
    }
}

impl Layer {
    /// Where a tile of `plan` is missing, the tiles of `fallback_plan` show, and contours under those.
    fn new(plan: &LayerPlan, fallback_plan: &LayerPlan, tile_images: &TileImages) -> Result<Self> {
        let scale = plan.scale;
        let pixel_bounds = plan
            .bounds
            .scale_from_origin(scale)
            .inflate(LAYER_MARGIN_PX, LAYER_MARGIN_PX)
            .expand();
        let mut layer = Self {
            image: Pixmap::new(pixel_bounds.width() as u16, pixel_bounds.height() as u16),
            transform: Affine::scale(scale).then_translate(-pixel_bounds.origin().to_vec2()),
            has_tiles: false,
        };

        let is_inside_world = plan.bounds.y0 > 0.0 && plan.bounds.y1 < 1.0;
        if is_inside_world && layer.draw_tiles(plan, tile_images) {
            return Ok(layer);
        }
        let mut canvas = Canvas::new(layer.image.width(), layer.image.height());
        draw_contours(&mut canvas, pixel_bounds.size());
        canvas.composite(layer.image.data_as_u8_slice_mut())?;
        layer.draw_tiles(fallback_plan, tile_images);
        layer.draw_tiles(plan, tile_images);
        Ok(layer)
    }

    /// Returns whether every tile that overlaps the layer was available.
    fn draw_tiles(&mut self, plan: &LayerPlan, tile_images: &TileImages) -> bool {
        let layer_rect = get_size(&self.image).to_rect();
        let tiles: Vec<_> = (plan.iter_tiles())
            .map(|(id, world_rect)| (id, self.transform.transform_rect_bbox(world_rect).round()))
            .filter(|(_, rect)| !rect.intersect(layer_rect).is_zero_area())
            .collect();
        let image = Mutex::new(&mut self.image);
        let drawn_count = (tiles.par_iter())
            .with_min_len(tiles.len().div_ceil(MAX_DECODED_TILE_COUNT))
            .filter_map(|&(id, rect)| {
                let visible_rect = rect.intersect(layer_rect);
                let part = load_tile_part(tile_images.get(&id)?, rect, visible_rect)?;
                let mut image = image.lock().unwrap_or_else(PoisonError::into_inner);
                copy_image(&part, &mut image, visible_rect.origin());
                Some(())
            })
            .count();
        self.has_tiles |= drawn_count > 0;
        drawn_count == tiles.len()
    }
}

/// Returns the pixels in `visible_rect` of a tile that is stretched over `rect`.
fn load_tile_part(bytes: &[u8], rect: Rect, visible_rect: Rect) -> Option<Pixmap> {
    let load = || {
        let tile = decode_image(bytes)?;
        let size = get_size(&tile);
        let to_tile = Affine::translate(-rect.origin().to_vec2())
            .then_scale_non_uniform(size.width / rect.width(), size.height / rect.height());
        let region = to_tile.transform_rect_bbox(visible_rect);
        resize_region(&tile, region, visible_rect.size())
    };
    load()
        .inspect_err(|error| tracing::warn!(%error, "skipping a map tile that cannot be decoded"))
        .ok()
}
