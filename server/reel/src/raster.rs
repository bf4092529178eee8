//! Decoding, scaling and copying of opaque RGBA images.

use std::io::Cursor;

use anyhow::Result;
use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x4;
use fast_image_resize::{ResizeOptions, Resizer};
use image::{ImageReader, Limits};
use vello_cpu::kurbo::{Point, Rect, Size};
use vello_cpu::{PixelMetadata, Pixmap};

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
    let options = ResizeOptions::new().fit_into_destination(None);
    resize_to_pixmap(source, width, height, options)
}

/// Returns `region` of `source`, scaled to `size`.
pub fn resize_region(source: &Pixmap, region: Rect, size: Size) -> Result<Pixmap> {
    // Rounding errors can put an edge just outside the image, which the resizer refuses.
    let region = region.intersect(get_size(source).to_rect());
    let options = ResizeOptions::new().crop(region.x0, region.y0, region.width(), region.height());
    resize_to_pixmap(source, size.width as u16, size.height as u16, options)
}

/// `source` must lie inside `target` when its top left corner is at `origin`.
pub fn copy_image(source: &Pixmap, target: &mut Pixmap, origin: Point) {
    let (source_width, target_width) = (source.width().into(), target.width().into());
    let target_rows = target.data_mut().chunks_exact_mut(target_width);
    let source_rows = source.data().chunks_exact(source_width);
    for (target_row, row) in target_rows.skip(origin.y as usize).zip(source_rows) {
        target_row[origin.x as usize..][..source_width].copy_from_slice(row);
    }
}

fn resize_to_pixmap(
    source: &Pixmap,
    width: u16,
    height: u16,
    options: ResizeOptions,
) -> Result<Pixmap> {
    let mut rgba = vec![0; usize::from(width) * usize::from(height) * 4];
    let size = (width, height);
    resize_image(&mut Resizer::new(), source, &mut rgba, size, options)?;
    Ok(build_opaque_pixmap(rgba, width, height))
}

pub fn resize_image(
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
