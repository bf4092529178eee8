//! A figure laid out with its units smaller than its numbers.

use vello_cpu::kurbo::{Point, Vec2};
use vello_cpu::peniko::Color;

use crate::canvas::Canvas;
use crate::figures::Figure;
use crate::text::{Text, TextStyle, Typesetter};
use crate::theme::SURFACE;

pub struct FigureText {
    /// Each text with its x offset, and whether it is a unit.
    parts: Vec<(Text, f64, bool)>,
    pub width: f64,
}

impl FigureText {
    pub fn new(figure: &Figure, size: f64, typesetter: &mut Typesetter) -> Self {
        let unit_size = (size * 0.38).max(size.min(72.0) * 0.55);
        let gap = size * 0.07;
        let mut parts = Vec::new();
        let mut x = 0.0;
        for (value, unit) in figure {
            let styled = [
                (value.as_str(), TextStyle::number(size), false),
                (*unit, TextStyle::body(unit_size), true),
            ];
            for (content, style, is_unit) in styled
                .into_iter()
                .filter(|(content, ..)| !content.is_empty())
            {
                let text = typesetter.layout_line(content, style);
                let advance = text.get_width() + gap;
                parts.push((text, x, is_unit));
                x += advance;
            }
        }
        Self {
            parts,
            width: x - gap,
        }
    }

    /// `origin` is the left end of the baseline.
    pub fn draw(&self, canvas: &mut Canvas, origin: impl Into<Point>, unit_color: Color) {
        let origin = origin.into();
        for (text, x, is_unit) in &self.parts {
            canvas.draw_text(
                text,
                origin + Vec2::new(*x, 0.0),
                if *is_unit { unit_color } else { SURFACE },
            );
        }
    }
}
