//! Decoding, scaling and blending of opaque RGBA images.

use std::io::Cursor;

use anyhow::Result;
use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x4;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::{ImageReader, Limits};
use vello_cpu::kurbo::{Rect, Size};
use vello_cpu::{PixelMetadata, Pixmap};

use crate::theme::{FRAME_HEIGHT, FRAME_WIDTH};

const MAX_IMAGE_SIDE_PX: u32 = 8192;

pub fn decode_image(bytes: &[u8]) -> Result<Pixmap> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_IMAGE_SIDE_PX);
    limits.max_image_height = Some(MAX_IMAGE_SIDE_PX);
    let mut reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    reader.limits(limits);
    let image = reader.decode()?.into_rgba8();
    let (width, height) = (
        u16::try_from(image.width())?,
        u16::try_from(image.height())?,
    );
    Ok(build_opaque_pixmap(image.into_raw(), width, height))
}

/// Ignores the alpha channel of `rgba`.
pub fn build_opaque_pixmap(mut rgba: Vec<u8>, width: u16, height: u16) -> Pixmap {
    for pixel in rgba.chunks_exact_mut(4) {
        pixel[3] = u8::MAX;
    }
    let metadata = PixelMetadata {
        may_have_transparency: false,
        ..PixelMetadata::default()
    };
    Pixmap::from_parts(rgba, width, height, metadata)
}

pub fn get_size(image: &Pixmap) -> Size {
    Size::new(image.width().into(), image.height().into())
}

/// Returns the centre of `source`, scaled to fill `width` by `height`.
pub fn resize_to_fill(source: &Pixmap, width: u16, height: u16) -> Result<Pixmap> {
    let mut rgba = vec![0; usize::from(width) * usize::from(height) * 4];
    let options = ResizeOptions::new().fit_into_destination(None);
    resize_image(
        &mut Resizer::new(),
        source,
        &mut rgba,
        (width, height),
        options,
    )?;
    Ok(build_opaque_pixmap(rgba, width, height))
}

fn resize_image(
    resizer: &mut Resizer,
    source: &Pixmap,
    rgba: &mut [u8],
    (width, height): (u16, u16),
    options: ResizeOptions,
) -> Result<()> {
    let source = TypedImageRef::<U8x4>::from_buffer(
        source.width().into(),
        source.height().into(),
        source.data_as_u8_slice(),
    )?;
    let mut target = TypedImage::<U8x4>::from_buffer(width.into(), height.into(), rgba)?;
    Ok(resizer.resize_typed(&source, &mut target, &options.use_alpha(false))?)
}

/// Fills whole frames from images, several times faster than the vector rasteriser does.
#[derive(Default)]
pub struct FrameScaler {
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
        let size = (FRAME_WIDTH, FRAME_HEIGHT);
        let options = ResizeOptions::new()
            .resize_alg(ResizeAlg::Convolution(FilterType::Bilinear))
            .crop(crop.x0, crop.y0, crop.width(), crop.height());
        if opacity >= 1.0 {
            return resize_image(&mut self.resizer, source, frame, size, options);
        }
        self.blend_buffer.resize(frame.len(), 0);
        resize_image(
            &mut self.resizer,
            source,
            &mut self.blend_buffer,
            size,
            options,
        )?;
        let weight = u16::from((opacity * 256.0) as u8);
        for (lower, &upper) in frame.iter_mut().zip(&self.blend_buffer) {
            *lower = ((u16::from(*lower) * (256 - weight) + u16::from(upper) * weight) >> 8) as u8;
        }
        Ok(())
    }
}
