//! Re-encodes an uploaded image as upright sRGB JPEGs. Only pixels are kept, so no metadata is.

use std::io::Cursor;

use anyhow::Context;
use axum::body::Bytes;
use axum::http::StatusCode;
use fast_image_resize::Resizer;
use image::codecs::jpeg::JpegEncoder;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Pixel, RgbImage, Rgba,
};
use moxcms::{ColorProfile, Layout, TransformOptions};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

const MAX_PIXEL_COUNT: u64 = 52_000_000;
/// The `WebP` decoder keeps further buffers of the image's size.
const MAX_WEBP_PIXEL_COUNT: u64 = 26_000_000;
/// Lowers the pixel limit for images with 16-bit channels.
const MAX_DECODED_BYTES: u64 = 4 * MAX_PIXEL_COUNT;
const DISPLAY_SIDE_PX: u32 = 2048;
const THUMBNAIL_SIDE_PX: u32 = 640;
const JPEG_QUALITY: u8 = 82;

/// A 12-megapixel image needs about 90 MiB while it is processed.
static PROCESSING_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ProcessedImage {
    pub display: Vec<u8>,
    pub thumbnail: Vec<u8>,
    pub width_px: u32,
    pub height_px: u32,
}

pub async fn process_image(file: Bytes) -> ApiResult<ProcessedImage> {
    // Reads only the header, so a refusal does not wait behind other uploads.
    open_decoder(&file)?;
    let permit = PROCESSING_PERMITS.acquire().await?;
    tokio::task::spawn_blocking(move || {
        // The task outlives a cancelled request, and so must its permit.
        let _permit = permit;
        let display = decode_for_display(&file)?;
        Ok(ProcessedImage {
            thumbnail: encode_jpeg(&shrink_to_fit(&display, THUMBNAIL_SIDE_PX)?)?,
            display: encode_jpeg(&display)?,
            width_px: display.width(),
            height_px: display.height(),
        })
    })
    .await?
}

fn open_decoder(file: &[u8]) -> ApiResult<impl ImageDecoder> {
    let reader = ImageReader::new(Cursor::new(file)).with_guessed_format()?;
    let max_pixel_count = match reader.format() {
        Some(ImageFormat::WebP) => MAX_WEBP_PIXEL_COUNT,
        _ => MAX_PIXEL_COUNT,
    };
    let decoder = reader.into_decoder().map_err(describe_decoding_error)?;
    let (width_px, height_px) = decoder.dimensions();
    if u64::from(width_px) * u64::from(height_px) > max_pixel_count
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(ApiError::new(
            StatusCode::UNPROCESSABLE_ENTITY,
            "image_too_large",
            format!(
                "file must have at most {max_pixel_count} pixels and decode to at most \
                 {MAX_DECODED_BYTES} bytes, got {width_px} x {height_px} pixels"
            ),
        ));
    }
    Ok(decoder)
}

#[expect(clippy::needless_pass_by_value, reason = "passed to map_err")]
fn describe_decoding_error(error: ImageError) -> ApiError {
    let (code, reason) = match error {
        ImageError::Limits(_) => ("image_too_large", "exceeds the decoder's limits"),
        ImageError::Unsupported(_) => ("image_unsupported", "is not a JPEG, PNG or WebP image"),
        _ => ("image_corrupt", "cannot be decoded"),
    };
    let message = format!("file {reason}: {error}");
    ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
}

fn decode_for_display(file: &[u8]) -> ApiResult<RgbImage> {
    let mut decoder = open_decoder(file)?;
    let orientation = decoder.orientation().map_err(describe_decoding_error)?;
    let icc_profile = decoder.icc_profile().map_err(describe_decoding_error)?;
    let original = DynamicImage::from_decoder(decoder).map_err(describe_decoding_error)?;

    // Colour conversion and rotation come after resizing, where they touch fewer pixels.
    let resized = shrink_to_fit(&flatten_to_rgb(original)?, DISPLAY_SIDE_PX)?;
    let converted = icc_profile.and_then(|profile| convert_to_srgb(&resized, &profile));
    let mut image = DynamicImage::from(converted.unwrap_or(resized));
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
}

/// JPEG has no transparency, so transparent pixels become white. Works in place, since each copy
/// of the largest image takes about 200 MB.
fn flatten_to_rgb(image: DynamicImage) -> anyhow::Result<RgbImage> {
    if !image.has_alpha() {
        return Ok(image.into_rgb8());
    }
    let (width_px, height_px) = (image.width(), image.height());
    let mut bytes = image.into_rgba8().into_raw();
    let pixel_count = bytes.len() / 4;
    for index in 0..pixel_count {
        let mut pixel = Rgba([u8::MAX; 4]);
        pixel.blend(Rgba::from_slice(&bytes[4 * index..][..4]));
        bytes[3 * index..][..3].copy_from_slice(&pixel.to_rgb().0);
    }
    bytes.truncate(3 * pixel_count);
    RgbImage::from_raw(width_px, height_px, bytes).context("pixel buffer is too short")
}

fn shrink_to_fit(image: &RgbImage, max_side_px: u32) -> anyhow::Result<RgbImage> {
    let long_side_px = image.width().max(image.height());
    if long_side_px <= max_side_px {
        return Ok(image.clone());
    }
    let scale_side = |side_px: u32| {
        u32::try_from((u64::from(side_px) * u64::from(max_side_px)).div_ceil(long_side_px.into()))
    };
    let mut resized = RgbImage::new(scale_side(image.width())?, scale_side(image.height())?);
    Resizer::new().resize(image, &mut resized, None)?;
    Ok(resized)
}

/// Returns `None` for a profile that is malformed or not RGB, which browsers ignore too.
fn convert_to_srgb(image: &RgbImage, icc_profile: &[u8]) -> Option<RgbImage> {
    let srgb = ColorProfile::new_srgb();
    let transform = ColorProfile::new_from_slice(icc_profile)
        .ok()?
        .create_transform_8bit(Layout::Rgb, &srgb, Layout::Rgb, TransformOptions::default())
        .ok()?;
    let mut converted = RgbImage::new(image.width(), image.height());
    transform.transform(image, &mut converted).ok()?;
    Some(converted)
}

fn encode_jpeg(image: &RgbImage) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(image)?;
    Ok(jpeg)
}
