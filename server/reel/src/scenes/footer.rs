//! The watermark and the map's credit, along the bottom of the safe area.

use anyhow::Result;
use vello_cpu::kurbo::{Affine, BezPath, Circle, Rect, Shape};
use vello_cpu::peniko::Color;

use crate::canvas::Canvas;
use crate::description::ReelDescription;
use crate::text::{Text, TextBox, TextStyle, Typesetter};
use crate::theme::{ACCENT, PRIMARY, SAFE_AREA, SCRIM, SURFACE, TRACK, TRACK_ALTERNATE};

pub const WATERMARK_RECT: Rect = Rect::new(
    SAFE_AREA.x0,
    SAFE_AREA.y1 - 84.0,
    SAFE_AREA.x0 + 290.0,
    SAFE_AREA.y1,
);
/// The app's mark is defined in a square of this side.
const MARK_SIDE: f64 = 96.0;
const MARK_PATHS: [(&str, Color); 3] = [
    (
        "M21 24 32 14l11 10ZM24 28h16l2 16-10 2-10-2ZM20 60l12-2 12 2 2.5 20h-29Z",
        SURFACE,
    ),
    ("M22 44h20l2 16H20Z", TRACK),
    (
        "M1.17 81.08Q46 68 94.83 81.08A22 22 0 0 1 74 96H22A22 22 0 0 1 1.17 81.08Z",
        ACCENT,
    ),
];

pub struct Watermark {
    shapes: Vec<(BezPath, Color)>,
    name: Text,
}

pub struct Footer {
    watermark: Option<Watermark>,
    attribution: Option<Text>,
}

impl Footer {
    pub fn new(
        description: &ReelDescription,
        has_tiles: bool,
        typesetter: &mut Typesetter,
    ) -> Result<Self> {
        let attribution_box = TextBox {
            max_line_count: 2,
            height: 50.0,
            ..TextBox::single_line(590.0, 20.0)
        };
        Ok(Self {
            watermark: description
                .has_watermark
                .then(|| Watermark::new(typesetter))
                .transpose()?,
            attribution: (has_tiles && !description.attribution.trim().is_empty()).then(|| {
                typesetter.fit_text(
                    &description.attribution,
                    TextStyle::body(26.0),
                    attribution_box,
                )
            }),
        })
    }

    pub fn draw(&self, canvas: &mut Canvas, map_opacity: f64) {
        if let Some(watermark) = &self.watermark {
            watermark.draw(canvas);
        }
        if let Some(text) = &self.attribution {
            canvas.draw_group(Affine::IDENTITY, map_opacity, |canvas| {
                let center = (
                    SAFE_AREA.x1 - 14.0 - text.get_width() / 2.0,
                    WATERMARK_RECT.center().y,
                );
                let rect = Rect::from_center_size(center, (text.get_width(), text.get_height()));
                canvas.fill_shape(
                    &rect.inflate(14.0, 8.0).to_rounded_rect(14.0),
                    SCRIM.with_alpha(0.62),
                );
                canvas.draw_text(text, (rect.x0, rect.y0 + text.get_baseline()), SURFACE);
            });
        }
    }
}

impl Watermark {
    pub fn new(typesetter: &mut Typesetter) -> Result<Self> {
        let background = Rect::new(0.0, 0.0, MARK_SIDE, MARK_SIDE).to_rounded_rect(22.0);
        let sun = Circle::new((66.0, 70.0), 16.0);
        let mut shapes = vec![
            (background.to_path(0.1), PRIMARY),
            (sun.to_path(0.1), TRACK_ALTERNATE),
        ];
        for (path_data, color) in MARK_PATHS {
            shapes.push((BezPath::from_svg(path_data)?, color));
        }
        Ok(Self {
            shapes,
            name: typesetter.layout_line("Daymark", TextStyle::heading(42.0)),
        })
    }

    pub fn draw(&self, canvas: &mut Canvas) {
        let Rect {
            x0: left, y0: top, ..
        } = WATERMARK_RECT;
        canvas.fill_shape(&WATERMARK_RECT.to_rounded_rect(26.0), SCRIM.with_alpha(0.8));
        let transform = Affine::translate((left + 11.0, top + 11.0)).pre_scale(62.0 / MARK_SIDE);
        canvas.draw_group(transform, 1.0, |canvas| {
            for (path, color) in &self.shapes {
                canvas.fill_shape(path, *color);
            }
        });
        canvas.draw_text(&self.name, (left + 88.0, top + 56.0), SURFACE);
    }
}
