//! The dark gradients that keep light text legible on any map or photo.

use crate::canvas::Canvas;
use crate::theme::{HEADER, SCRIM};
use crate::timeline::{get_title_weight, get_totals_weight};

pub fn draw_cover_scrim(canvas: &mut Canvas, time_s: f64) {
    let stops = [
        (480.0, 0.0),
        (700.0, 0.16),
        (1000.0, 0.5),
        (1300.0, 0.66),
        (1920.0, 0.78),
    ];
    canvas.fill_gradient(SCRIM, &stops, get_title_weight(time_s));
}

pub fn draw_map_title_scrim(canvas: &mut Canvas, time_s: f64) {
    let stops = [
        (0.0, 0.2),
        (640.0, 0.24),
        (860.0, 0.5),
        (1100.0, 0.86),
        (1920.0, 0.97),
    ];
    canvas.fill_gradient(HEADER, &stops, get_title_weight(time_s));
}

pub fn draw_header_scrim(canvas: &mut Canvas, time_s: f64) {
    let stops = [
        (0.0, 0.96),
        (400.0, 0.88),
        (500.0, 0.76),
        (560.0, 0.5),
        (620.0, 0.18),
        (660.0, 0.05),
        (700.0, 0.0),
    ];
    canvas.fill_gradient(
        HEADER,
        &stops,
        1.0 - get_title_weight(time_s) - get_totals_weight(time_s),
    );
}

pub fn draw_totals_scrim(canvas: &mut Canvas, time_s: f64) {
    let stops = [
        (0.0, 0.92),
        (520.0, 0.78),
        (920.0, 0.78),
        (1240.0, 0.92),
        (1920.0, 0.98),
    ];
    canvas.fill_gradient(SCRIM, &stops, get_totals_weight(time_s));
}
