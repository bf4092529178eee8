//! The dark gradients that keep light text legible on any map or photo.

use vello_cpu::peniko::Color;

use crate::frame_scaler::blend_bytes;
use crate::theme::{FRAME_WIDTH, HEADER, SCRIM};
use crate::timeline::{get_fraction, get_title_weight, get_totals_weight, interpolate};

pub fn draw_cover_scrim(frame: &mut [u8], time_s: f64) {
    let stops = [
        (480.0, 0.0),
        (700.0, 0.16),
        (1000.0, 0.5),
        (1300.0, 0.66),
        (1920.0, 0.78),
    ];
    fill_gradient(frame, SCRIM, &stops, get_title_weight(time_s));
}

pub fn draw_map_title_scrim(frame: &mut [u8], time_s: f64) {
    let stops = [
        (0.0, 0.2),
        (640.0, 0.24),
        (860.0, 0.5),
        (1100.0, 0.86),
        (1920.0, 0.97),
    ];
    fill_gradient(frame, HEADER, &stops, get_title_weight(time_s));
}

pub fn draw_header_scrim(frame: &mut [u8], time_s: f64) {
    let stops = [
        (0.0, 0.96),
        (400.0, 0.88),
        (500.0, 0.76),
        (560.0, 0.5),
        (620.0, 0.18),
        (660.0, 0.05),
        (700.0, 0.0),
    ];
    fill_gradient(
        frame,
        HEADER,
        &stops,
        1.0 - get_title_weight(time_s) - get_totals_weight(time_s),
    );
}

pub fn draw_totals_scrim(frame: &mut [u8], time_s: f64) {
    let stops = [
        (0.0, 0.92),
        (520.0, 0.78),
        (920.0, 0.78),
        (1240.0, 0.92),
        (1920.0, 0.98),
    ];
    fill_gradient(frame, SCRIM, &stops, get_totals_weight(time_s));
}

/// Blends `color` into whole rows, at the alpha that `stops` gives for each y in pixels. The vector
/// rasteriser is several times slower, since it evaluates a gradient at every pixel.
fn fill_gradient(frame: &mut [u8], color: Color, stops: &[(f64, f64)], opacity: f64) {
    if opacity <= 0.0 {
        return;
    }
    let color_row = color.to_rgba8().to_u8_array().repeat(FRAME_WIDTH.into());
    for &[(start_y, start_alpha), (end_y, end_alpha)] in stops.array_windows() {
        let rows = frame.chunks_exact_mut(color_row.len()).enumerate();
        for (y, row) in rows.take(end_y as usize).skip(start_y as usize) {
            let fraction = get_fraction(y as f64, start_y..end_y);
            let alpha = interpolate(start_alpha, end_alpha, fraction);
            blend_bytes(row, &color_row, alpha * opacity);
        }
    }
}
