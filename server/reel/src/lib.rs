//! Renders a journey as a 12-second vertical video.
//!
//! Build a [`ReelDescription`], fetch what [`list_tiles`] names, and call [`render_reel`].

#![expect(
    clippy::cast_possible_truncation,
    clippy::cast_precision_loss,
    clippy::cast_sign_loss,
    reason = "pixel sizes, frame indexes and tile coordinates are far inside the range of each type"
)]

mod backdrop;
mod camera;
mod canvas;
mod contours;
mod description;
mod encoder;
pub mod figures;
#[cfg(test)]
mod fixtures;
mod frame;
mod frame_scaler;
mod link_preview;
mod photo_schedule;
mod projection;
mod raster;
mod route;
mod scenes;
mod storyboard;
mod text;
mod theme;
mod tiles;
mod timeline;

use std::path::Path;

use anyhow::Result;

pub use description::{Day, Photo, Position, ReelDescription, Totals, Units};
pub use encoder::Encoder;
pub use frame::FrameRenderer;
pub use link_preview::{PREVIEW_HEIGHT, PREVIEW_WIDTH, render_link_preview};
pub use theme::{FRAME_HEIGHT, FRAME_WIDTH};
pub use tiles::{MAX_TILE_COUNT, TileId, TileImages};
pub use timeline::{FRAME_COUNT, FRAME_RATE};

/// Returns the map tiles that the reel shows: at most [`MAX_TILE_COUNT`], sorted and distinct.
pub fn list_tiles(description: &ReelDescription) -> Result<Vec<TileId>> {
    Ok(storyboard::Storyboard::new(description)?.list_tiles())
}

/// Writes the reel to `output_path` as MP4, and blocks the calling thread until it is complete.
///
/// `report_progress` receives increasing fractions, and 1.0 once the file exists. After an error,
/// `output_path` is unchanged and ffmpeg has exited.
pub fn render_reel(
    description: &ReelDescription,
    tile_images: &TileImages,
    encoder: &Encoder,
    output_path: &Path,
    mut report_progress: impl FnMut(f64),
) -> Result<()> {
    let mut renderer = FrameRenderer::new(description, tile_images)?;
    encoder::encode_video(encoder, output_path, |frame_index, rgba| {
        report_progress(frame_index as f64 / FRAME_COUNT as f64);
        renderer.draw_frame(frame_index, rgba)
    })?;
    report_progress(1.0);
    Ok(())
}
