//! The closing card: the name and dates above the whole route, and the totals below it.

use parley::Alignment;
use vello_cpu::kurbo::{Affine, Rect};

use super::figure_text::FigureText;
use crate::canvas::Canvas;
use crate::description::ReelDescription;
use crate::figures::{Figure, format_altitude, format_distance, format_duration};
use crate::text::{Text, TextBox, TextStyle, Typesetter};
use crate::theme::{SAFE_AREA, SURFACE, TEXT_MUTED, TRACK_ALTERNATE};
use crate::timeline::{TOTALS_START_S, ease_out};

const HEADING_AREA: Rect = Rect::new(SAFE_AREA.x0, 252.0, SAFE_AREA.x1, 388.0);
const SUBTITLE_BASELINE: f64 = 436.0;
const DISTANCE_BASELINE: f64 = 1218.0;
const COLUMN_BASELINE: f64 = 1342.0;
const COLUMN_PADDING: f64 = 44.0;

pub struct TotalsCard {
    heading: Text,
    subtitle: Text,
    distance: FigureText,
    columns: Vec<(FigureText, Text)>,
}

impl TotalsCard {
    pub fn new(description: &ReelDescription, typesetter: &mut Typesetter) -> Self {
        let heading_box = TextBox {
            width: HEADING_AREA.width(),
            height: HEADING_AREA.height(),
            max_line_count: 2,
            min_size: 56.0,
            alignment: Alignment::Center,
        };
        let subtitle_box = TextBox::single_line(SAFE_AREA.width(), 32.0);
        let distance_m = description.totals.distance_m;
        let distance = format_distance(distance_m, distance_m, description.units);

        let columns = list_columns(description);
        let column_width = SAFE_AREA.width() / columns.len() as f64 - COLUMN_PADDING;
        let column_size = columns.iter().fold(78.0, |size, (figure, _)| {
            fit_size(figure, size, column_width, typesetter)
        });
        let distance_size = fit_size(&distance, 230.0, SAFE_AREA.width(), typesetter);
        Self {
            heading: typesetter.fit_text(&description.title, TextStyle::heading(92.0), heading_box),
            subtitle: typesetter.fit_text(
                &description.subtitle,
                TextStyle::body(40.0),
                subtitle_box,
            ),
            distance: FigureText::new(&distance, distance_size, typesetter),
            columns: columns
                .iter()
                .map(|(figure, label)| {
                    (
                        FigureText::new(figure, column_size, typesetter),
                        typesetter.layout_line(label, TextStyle::label(32.0)),
                    )
                })
                .collect(),
        }
    }

    pub fn draw(&self, canvas: &mut Canvas, time_s: f64) {
        draw_entrance(canvas, time_s, 0.1, |canvas| {
            let top = HEADING_AREA.y1 - self.heading.get_height();
            canvas.draw_text(
                &self.heading,
                (HEADING_AREA.x0, top + self.heading.get_baseline()),
                SURFACE,
            );
            let origin = (SAFE_AREA.center().x, SUBTITLE_BASELINE);
            canvas.draw_centered_text(&self.subtitle, origin, TEXT_MUTED);
        });
        draw_entrance(canvas, time_s, 0.25, |canvas| {
            let left = SAFE_AREA.center().x - self.distance.width / 2.0;
            self.distance
                .draw(canvas, (left, DISTANCE_BASELINE), TRACK_ALTERNATE);
        });

        let column_width = SAFE_AREA.width() / self.columns.len() as f64;
        for (offset, (figure, label)) in self.columns.iter().enumerate() {
            let left = SAFE_AREA.x0 + offset as f64 * column_width;
            let center_x = left + column_width / 2.0;
            draw_entrance(canvas, time_s, 0.35 + 0.08 * offset as f64, |canvas| {
                figure.draw(
                    canvas,
                    (center_x - figure.width / 2.0, COLUMN_BASELINE),
                    TEXT_MUTED,
                );
                canvas.draw_centered_text(label, (center_x, COLUMN_BASELINE + 52.0), TEXT_MUTED);
                if offset > 0 {
                    let divider =
                        Rect::from_origin_size((left - 1.0, COLUMN_BASELINE - 60.0), (2.0, 116.0));
                    canvas.fill_shape(&divider, SURFACE.with_alpha(0.22));
                }
            });
        }
    }
}

fn draw_entrance(canvas: &mut Canvas, time_s: f64, delay_s: f64, draw: impl FnOnce(&mut Canvas)) {
    let entrance = ease_out(time_s - TOTALS_START_S, delay_s..delay_s + 0.5);
    canvas.draw_group(
        Affine::translate((0.0, 36.0 * (1.0 - entrance))),
        entrance,
        draw,
    );
}

/// Returns the font size, up to `max_size`, at which `figure` fits `width`.
fn fit_size(figure: &Figure, max_size: f64, width: f64, typesetter: &mut Typesetter) -> f64 {
    max_size * (width / FigureText::new(figure, max_size, typesetter).width).min(1.0)
}

fn list_columns(description: &ReelDescription) -> Vec<(Figure, &'static str)> {
    let ReelDescription { totals, units, .. } = description;
    let columns = [
        Some((format_altitude(totals.climb_m, *units), "CLIMB")),
        totals
            .max_altitude_m
            .map(|altitude_m| (format_altitude(altitude_m, *units), "HIGHEST")),
        Some((format_duration(totals.moving_time_s), "MOVING")),
    ];
    columns.into_iter().flatten().collect()
}
