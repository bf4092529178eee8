//! The opening title. It is legible in the first frame, which video apps use as the thumbnail.

use parley::Alignment;
use vello_cpu::kurbo::{Affine, Rect};

use crate::canvas::Canvas;
use crate::description::ReelDescription;
use crate::text::{Text, TextBox, TextStyle, Typesetter};
use crate::theme::{SAFE_AREA, SURFACE, TRACK};
use crate::timeline::{TITLE_END_S, ease_in_out, ease_out, interpolate};

const HEADING_BOTTOM: f64 = 1290.0;
const SUBTITLE_BASELINE: f64 = 1364.0;

pub struct Title {
    heading: Text,
    subtitle: Text,
}

impl Title {
    pub fn new(
        description: &ReelDescription,
        has_cover: bool,
        typesetter: &mut Typesetter,
    ) -> Self {
        let heading_box = TextBox {
            width: SAFE_AREA.width(),
            // Without a cover, the route is above the heading.
            height: if has_cover { 420.0 } else { 240.0 },
            max_line_count: 4,
            min_size: 68.0,
            alignment: Alignment::Left,
        };
        let subtitle_box = TextBox::single_line(SAFE_AREA.width(), 38.0);
        Self {
            heading: typesetter.fit_text(
                &description.title,
                TextStyle::heading(164.0),
                heading_box,
            ),
            subtitle: typesetter.fit_text(
                &description.subtitle,
                TextStyle::body(54.0),
                subtitle_box,
            ),
        }
    }

    pub fn draw(&self, canvas: &mut Canvas, time_s: f64) {
        let entrance = ease_out(time_s, 0.0..1.0);
        let exit = ease_in_out(time_s, TITLE_END_S - 0.25..TITLE_END_S + 0.02);
        let offset_y = 26.0 * (1.0 - entrance) - 50.0 * exit;
        canvas.draw_group(Affine::translate((0.0, offset_y)), 1.0 - exit, |canvas| {
            let top = HEADING_BOTTOM - self.heading.get_height();
            let bar = Rect::from_origin_size(
                (SAFE_AREA.x0, top - 38.0),
                (interpolate(48.0, 156.0, entrance), 14.0),
            );
            canvas.fill_shape(&bar.to_rounded_rect(7.0), TRACK);
            canvas.draw_text(
                &self.heading,
                (SAFE_AREA.x0, top + self.heading.get_baseline()),
                SURFACE,
            );
            canvas.draw_text(&self.subtitle, (SAFE_AREA.x0, SUBTITLE_BASELINE), SURFACE);
        });
    }
}
