//! Fills whole frames from images, several times faster than the vector rasteriser does.

use anyhow::Result;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use rayon::prelude::*;
use vello_cpu::Pixmap;
use vello_cpu::kurbo::Rect;

use crate::raster::resize_image;
use crate::theme::{FRAME_HEIGHT, FRAME_WIDTH};

/// Horizontal bands are scaled in parallel, so that the encoder does not wait for frames.
const BAND_COUNT: u16 = 4;
const BAND_HEIGHT: u16 = FRAME_HEIGHT / BAND_COUNT;
const BAND_BYTE_COUNT: usize = FRAME_WIDTH as usize * BAND_HEIGHT as usize * 4;
/// Far above the rounding error of the cameras' transforms, and far below anything visible.
const PIXEL_TOLERANCE: f64 = 1e-4;

#[derive(Default)]
pub struct FrameScaler([BandScaler; BAND_COUNT as usize]);

#[derive(Default)]
struct BandScaler {
    resizer: Resizer,
    blend_buffer: Vec<u8>,
}

impl FrameScaler {
    /// Scales the `crop` rectangle of `source` over the whole of `frame`.
    pub fn draw_image(
        &mut self,
        frame: &mut [u8],
        source: &Pixmap,
        crop: Rect,
        opacity: f64,
    ) -> Result<()> {
        if opacity <= 0.0 {
            return Ok(());
        }
        let crop = remove_rounding_error(crop);
        let band_height = crop.height() / f64::from(BAND_COUNT);
        let bands = frame.par_chunks_mut(BAND_BYTE_COUNT).zip(&mut self.0);
        bands.enumerate().try_for_each(|(index, (band, scaler))| {
            let top = crop.y0 + index as f64 * band_height;
            let options = ResizeOptions::new()
                .resize_alg(ResizeAlg::Convolution(FilterType::Bilinear))
                .crop(crop.x0, top, crop.width(), band_height);
            scaler.draw_band(band, source, options, opacity)
        })
    }
}

impl BandScaler {
    fn draw_band(
        &mut self,
        band: &mut [u8],
        source: &Pixmap,
        options: ResizeOptions,
        opacity: f64,
    ) -> Result<()> {
        let (resizer, size) = (&mut self.resizer, (FRAME_WIDTH, BAND_HEIGHT));
        if opacity >= 1.0 {
            return resize_image(resizer, source, band, size, options);
        }
        self.blend_buffer.resize(band.len(), 0);
        resize_image(resizer, source, &mut self.blend_buffer, size, options)?;
        blend_bytes(band, &self.blend_buffer, opacity);
        Ok(())
    }
}

/// Moves each byte of `lower` towards that of `upper` by `opacity`, which is below 1.
pub fn blend_bytes(lower: &mut [u8], upper: &[u8], opacity: f64) {
    let weight = u16::from((opacity * 256.0) as u8);
    for (lower, &upper) in lower.iter_mut().zip(upper) {
        *lower = ((u16::from(*lower) * (256 - weight) + u16::from(upper) * weight) >> 8) as u8;
    }
}

/// The resizer copies, instead of filtering, only if the crop is exactly on whole pixels.
fn remove_rounding_error(crop: Rect) -> Rect {
    let [x0, y0, x1, y1] = [crop.x0, crop.y0, crop.x1, crop.y1].map(|edge| {
        if (edge - edge.round()).abs() < PIXEL_TOLERANCE {
            edge.round()
        } else {
            edge
        }
    });
    Rect::new(x0, y0, x1, y1)
}
