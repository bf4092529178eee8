//! The map under the line: two layers, each assembled once and then cropped for every frame.

use std::sync::Arc;

use anyhow::Result;
use vello_cpu::Pixmap;
use vello_cpu::kurbo::{Affine, Rect};

use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::contours::draw_contours;
use crate::raster::{FrameScaler, decode_image, resize_to_fill};
use crate::storyboard::Storyboard;
use crate::tiles::{LayerPlan, TILE_SIZE_PX, TileId, TileImages, get_detail_weight};

const LAYER_MARGIN_PX: f64 = 2.0;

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
        let scale = plan.get_scale();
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
        let mut canvas = Canvas::new(layer.image.width(), layer.image.height());

        let is_inside_world = plan.bounds.y0 > 0.0 && plan.bounds.y1 < 1.0;
        if is_inside_world && layer.draw_tiles(&mut canvas, plan, tile_images)? {
            return Ok(layer);
        }
        draw_contours(&mut canvas, pixel_bounds.size());
        canvas.composite(layer.image.data_as_u8_slice_mut())?;
        layer.draw_tiles(&mut canvas, fallback_plan, tile_images)?;
        layer.draw_tiles(&mut canvas, plan, tile_images)?;
        Ok(layer)
    }

    /// Returns whether every tile was available. Holds one decoded tile at a time.
    fn draw_tiles(
        &mut self,
        canvas: &mut Canvas,
        plan: &LayerPlan,
        tile_images: &TileImages,
    ) -> Result<bool> {
        let mut is_complete = true;
        for (id, world_rect) in plan.iter_tiles() {
            let Some(tile) = load_tile(id, tile_images) else {
                is_complete = false;
                continue;
            };
            let rect: Rect = self.transform.transform_rect_bbox(world_rect).round();
            canvas.fill_image(&rect, &Arc::new(tile), rect);
            canvas.composite(self.image.data_as_u8_slice_mut())?;
            self.has_tiles = true;
        }
        Ok(is_complete)
    }
}

fn load_tile(id: TileId, tile_images: &TileImages) -> Option<Pixmap> {
    decode_image(tile_images.get(&id)?)
        .and_then(|tile| resize_to_fill(&tile, TILE_SIZE_PX as u16, TILE_SIZE_PX as u16))
        .inspect_err(|error| tracing::warn!(%error, "skipping a map tile that cannot be decoded"))
        .ok()
}
