//! The day bars, the day's label and the counting figures, shown while the line is drawn.

use vello_cpu::kurbo::{Affine, BezPath, Rect};

use super::figure_text::FigureText;
use crate::canvas::Canvas;
use crate::description::{Day, ReelDescription};
use crate::figures::{format_altitude, format_distance};
use crate::route::Route;
use crate::text::{Text, TextBox, TextStyle, Typesetter};
use crate::theme::{SAFE_AREA, SURFACE, TRACK_ALTERNATE};
use crate::timeline::{
    TITLE_END_S, TOTALS_START_S, ease_in_out, ease_out, get_fraction, get_route_progress,
};

const BAR_TOP: f64 = 268.0;
const BAR_HEIGHT: f64 = 12.0;
const BAR_GAP: f64 = 10.0;
/// With more days there is one bar, and labels would change too fast to read.
const MAX_LABELED_DAY_COUNT: usize = 14;
const LABEL_BASELINE: f64 = 346.0;
const FIGURE_BASELINE: f64 = 490.0;
const DISTANCE_SIZE: f64 = 156.0;
const CLIMB_SIZE: f64 = 80.0;
/// The arrow before the climb, with the space on both sides of it.
const ARROW_SPACE: f64 = 110.0;

pub struct Header<'a> {
    description: &'a ReelDescription,
    labels: Vec<Text>,
    /// Below 1 when the final figures would not fit side by side.
    figure_scale: f64,
}

impl<'a> Header<'a> {
    pub fn new(description: &'a ReelDescription, typesetter: &mut Typesetter) -> Self {
        let label_box = TextBox::single_line(SAFE_AREA.width(), 36.0);
        let labels = description.days.iter().map(|day| {
            typesetter.fit_text(
                &format_label(day, &description.days),
                TextStyle::label(42.0),
                label_box,
            )
        });
        let mut header = Self {
            description,
            labels: labels.collect(),
            figure_scale: 1.0,
        };
        let [distance, climb] = header.layout_figures(typesetter, |_| 1.0);
        header.figure_scale =
            ((SAFE_AREA.width() - ARROW_SPACE) / (distance.width + climb.width)).min(1.0);
        header
    }

    pub fn draw(
        &self,
        canvas: &mut Canvas,
        typesetter: &mut Typesetter,
        route: &Route,
        time_s: f64,
    ) {
        let entrance = ease_out(time_s, TITLE_END_S..TITLE_END_S + 0.5);
        let exit = ease_in_out(time_s, TOTALS_START_S - 0.15..TOTALS_START_S + 0.05);
        let progress = get_route_progress(time_s);
        canvas.draw_group(
            Affine::translate((0.0, 30.0 * (1.0 - entrance))),
            entrance - exit,
            |canvas| {
                draw_bars(canvas, route, progress);
                canvas.draw_text(
                    &self.labels[route.find_day_offset(progress)],
                    (SAFE_AREA.x0, LABEL_BASELINE),
                    SURFACE,
                );

                let [distance, climb] = self.layout_figures(typesetter, |offset| {
                    get_fraction(progress, route.days[offset].span.clone())
                });
                distance.draw(canvas, (SAFE_AREA.x0, FIGURE_BASELINE), SURFACE);
                let climb_x = SAFE_AREA.x1 - climb.width;
                climb.draw(canvas, (climb_x, FIGURE_BASELINE), SURFACE);
                draw_arrow(canvas, climb_x - 22.0, FIGURE_BASELINE - 8.0);
            },
        );
    }

    /// Returns the distance and climb so far. `get_day_fraction` takes an offset in `days`.
    fn layout_figures(
        &self,
        typesetter: &mut Typesetter,
        get_day_fraction: impl Fn(usize) -> f64,
    ) -> [FigureText; 2] {
        let ReelDescription { days, units, .. } = self.description;
        let (mut distance_m, mut climb_m, mut final_distance_m) = (0.0, 0.0, 0.0);
        for (offset, day) in days.iter().enumerate() {
            distance_m += day.distance_m * get_day_fraction(offset);
            climb_m += day.climb_m * get_day_fraction(offset);
            final_distance_m += day.distance_m;
        }
        [
            (
                format_distance(distance_m, final_distance_m, *units),
                DISTANCE_SIZE,
            ),
            (format_altitude(climb_m, *units), CLIMB_SIZE),
        ]
        .map(|(figure, size)| FigureText::new(&figure, size * self.figure_scale, typesetter))
    }
}

fn format_label(day: &Day, days: &[Day]) -> String {
    if days.len() > MAX_LABELED_DAY_COUNT {
        format!("DAY {} OF {}", day.index, days[days.len() - 1].index)
    } else if day.label.trim().is_empty() {
        format!("DAY {}", day.index)
    } else {
        format!("DAY {} · {}", day.index, day.label.to_uppercase())
    }
}

fn draw_bars(canvas: &mut Canvas, route: &Route, progress: f64) {
    let fractions: Vec<f64> = if route.days.len() > MAX_LABELED_DAY_COUNT {
        vec![progress]
    } else {
        route
            .days
            .iter()
            .map(|day| get_fraction(progress, day.span.clone()))
            .collect()
    };
    let width = (SAFE_AREA.width() + BAR_GAP) / fractions.len() as f64 - BAR_GAP;
    for (offset, fraction) in fractions.into_iter().enumerate() {
        let origin = (SAFE_AREA.x0 + offset as f64 * (width + BAR_GAP), BAR_TOP);
        for (length, color) in [
            (width, SURFACE.with_alpha(0.3)),
            (width * fraction, TRACK_ALTERNATE),
        ] {
            let bar = Rect::from_origin_size(origin, (length, BAR_HEIGHT));
            canvas.fill_shape(&bar.to_rounded_rect(BAR_HEIGHT / 2.0), color);
        }
    }
}

fn draw_arrow(canvas: &mut Canvas, right: f64, bottom: f64) {
    let (left, top) = (right - 34.0, bottom - 34.0);
    let mut path = BezPath::new();
    path.move_to((left, bottom));
    path.line_to((right, top));
    path.move_to((left + 10.0, top));
    path.line_to((right, top));
    path.line_to((right, bottom - 10.0));
    canvas.stroke_path(&path, 7.0, TRACK_ALTERNATE);
}
