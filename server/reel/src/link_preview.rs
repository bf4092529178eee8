//! The still image that chat apps show for a link: the title and the route over the cover photo.

use std::sync::Arc;

use anyhow::Result;
use image::codecs::jpeg::JpegEncoder;
use image::{RgbImage, RgbaImage, buffer::ConvertBuffer};
use parley::Alignment;
use vello_cpu::kurbo::{Affine, BezPath, Rect};

use crate::canvas::Canvas;
use crate::contours::draw_contours;
use crate::description::ReelDescription;
use crate::route::Route;
use crate::scenes::{WATERMARK_RECT, Watermark, load_photo};
use crate::text::{TextBox, TextStyle, Typesetter};
use crate::theme::{HEADER, SCRIM, SURFACE, TRACK, TRACK_ALTERNATE};

pub const PREVIEW_WIDTH: u16 = 1200;
pub const PREVIEW_HEIGHT: u16 = 630;
const IMAGE_RECT: Rect = Rect::new(0.0, 0.0, PREVIEW_WIDTH as f64, PREVIEW_HEIGHT as f64);
const TEXT_RECT: Rect = Rect::new(64.0, 170.0, 740.0, 500.0);
const ROUTE_RECT: Rect = Rect::new(790.0, 90.0, 1130.0, 540.0);
const SUBTITLE_BASELINE: f64 = 560.0;
const JPEG_QUALITY: u8 = 85;

/// Returns a JPEG of the title, subtitle, first readable photo and day lines. `days` may be empty.
pub fn render_link_preview(description: &ReelDescription) -> Result<Vec<u8>> {
    let mut canvas = Canvas::new(PREVIEW_WIDTH, PREVIEW_HEIGHT);
    draw_background(&mut canvas, description);
    if !description.days.is_empty() {
        draw_route(&mut canvas, &Route::new(description));
    }
    draw_captions(&mut canvas, description)?;

    let mut image = RgbaImage::new(PREVIEW_WIDTH.into(), PREVIEW_HEIGHT.into());
    canvas.composite(&mut image)?;
    let opaque_image: RgbImage = image.convert();
    let mut jpeg = Vec::new();
    opaque_image.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

fn draw_background(canvas: &mut Canvas, description: &ReelDescription) {
    let cover = (description.photos.iter())
        .find_map(|photo| load_photo(&photo.path, PREVIEW_WIDTH, PREVIEW_HEIGHT));
    if let Some(cover) = cover {
        canvas.fill_image(&IMAGE_RECT, &Arc::new(cover), IMAGE_RECT);
        canvas.fill_shape(&IMAGE_RECT, SCRIM.with_alpha(0.5));
    } else {
        draw_contours(canvas, IMAGE_RECT.size());
        canvas.fill_shape(&IMAGE_RECT, HEADER.with_alpha(0.85));
    }
}

fn draw_route(canvas: &mut Canvas, route: &Route) {
    if !route.is_geographic {
        return;
    }
    let scale = (ROUTE_RECT.width() / route.bounds.width())
        .min(ROUTE_RECT.height() / route.bounds.height());
    let transform = Affine::translate(-route.bounds.center().to_vec2())
        .then_scale(scale)
        .then_translate(ROUTE_RECT.center().to_vec2());
    let paths = route.days.iter().map(|day| {
        let mut path = BezPath::new();
        for line in &day.lines {
            path.move_to(transform * line[0].point);
            for vertex in &line[1..] {
                path.line_to(transform * vertex.point);
            }
        }
        path
    });
    let paths: Vec<BezPath> = paths.collect();
    for path in &paths {
        canvas.stroke_path(path, 14.0, SURFACE);
    }
    for (path, color) in paths.iter().zip([TRACK, TRACK_ALTERNATE].iter().cycle()) {
        canvas.stroke_path(path, 8.0, *color);
    }
}

fn draw_captions(canvas: &mut Canvas, description: &ReelDescription) -> Result<()> {
    let mut typesetter = Typesetter::new();
    let watermark = Watermark::new(&mut typesetter)?;
    let offset = (TEXT_RECT.x0 - WATERMARK_RECT.x0, 56.0 - WATERMARK_RECT.y0);
    canvas.draw_group(Affine::translate(offset), 1.0, |canvas| {
        watermark.draw(canvas);
    });

    let title_box = TextBox {
        width: TEXT_RECT.width(),
        height: TEXT_RECT.height(),
        max_line_count: 3,
        min_size: 48.0,
        alignment: Alignment::Left,
    };
    let title = typesetter.fit_text(&description.title, TextStyle::heading(96.0), title_box);
    let baseline = TEXT_RECT.y1 - title.get_height() + title.get_baseline();
    canvas.draw_text(&title, (TEXT_RECT.x0, baseline), SURFACE);

    let subtitle_box = TextBox::single_line(TEXT_RECT.width(), 22.0);
    let subtitle = typesetter.fit_text(&description.subtitle, TextStyle::body(36.0), subtitle_box);
    canvas.draw_text(&subtitle, (TEXT_RECT.x0, SUBTITLE_BASELINE), SURFACE);
    Ok(())
}
