//! When each part of the reel happens, and the easing functions.

use std::ops::Range;

pub const FRAME_RATE: usize = 30;
pub const FRAME_COUNT: usize = 12 * FRAME_RATE;

pub const TITLE_END_S: f64 = 1.5;
pub const TOTALS_START_S: f64 = 10.0;
pub const DURATION_S: f64 = (FRAME_COUNT / FRAME_RATE) as f64;

const LINE_DRAWING_S: Range<f64> = TITLE_END_S + 0.15..TOTALS_START_S - 0.2;
const ZOOM_IN_S: Range<f64> = TITLE_END_S - 0.35..TITLE_END_S + 0.7;
const ZOOM_OUT_S: Range<f64> = TOTALS_START_S - 0.4..TOTALS_START_S + 0.7;

/// The share of the drawing time spent accelerating, and again decelerating.
const ACCELERATION_SHARE: f64 = 0.12;

pub fn get_frame_time_s(frame_index: usize) -> f64 {
    frame_index as f64 / FRAME_RATE as f64
}

/// Returns how far `value` is through `range`, clamped to 0..=1.
pub fn get_fraction(value: f64, range: Range<f64>) -> f64 {
    ((value - range.start) / (range.end - range.start)).clamp(0.0, 1.0)
}

pub fn interpolate(start: f64, end: f64, fraction: f64) -> f64 {
    start + (end - start) * fraction
}

pub fn ease_in_out(value: f64, range: Range<f64>) -> f64 {
    let fraction = get_fraction(value, range);
    fraction * fraction * (3.0 - 2.0 * fraction)
}

pub fn ease_out(value: f64, range: Range<f64>) -> f64 {
    1.0 - (1.0 - get_fraction(value, range)).powi(3)
}

/// Exceeds 1 by about 5% before it settles.
pub fn ease_out_with_overshoot(value: f64, range: Range<f64>) -> f64 {
    let remainder = 1.0 - get_fraction(value, range);
    1.0 - remainder.powi(3) + 1.2 * remainder.powi(2) * (1.0 - remainder)
}

/// Returns the drawn share of the route. The speed is constant between the two ramps.
pub fn get_route_progress(time_s: f64) -> f64 {
    let fraction = get_fraction(time_s, LINE_DRAWING_S);
    let top_speed = 1.0 / (1.0 - ACCELERATION_SHARE);
    let integrate_ramp = |elapsed: f64| top_speed * elapsed.powi(2) / (2.0 * ACCELERATION_SHARE);
    if fraction < ACCELERATION_SHARE {
        integrate_ramp(fraction)
    } else if fraction > 1.0 - ACCELERATION_SHARE {
        1.0 - integrate_ramp(1.0 - fraction)
    } else {
        top_speed * (fraction - ACCELERATION_SHARE / 2.0)
    }
}

/// Returns the time of the first frame in which the line has reached `progress`.
pub fn find_arrival_time_s(progress: f64) -> f64 {
    (0..FRAME_COUNT)
        .map(get_frame_time_s)
        .find(|&time_s| get_route_progress(time_s) >= progress)
        .unwrap_or(LINE_DRAWING_S.end)
}

/// Returns 0 while the camera shows the whole route, and 1 while it follows the line.
pub fn get_follow_weight(time_s: f64) -> f64 {
    ease_in_out(time_s, ZOOM_IN_S) - ease_in_out(time_s, ZOOM_OUT_S)
}

/// The opacity of the title's cover photo and scrim.
pub fn get_title_weight(time_s: f64) -> f64 {
    1.0 - ease_in_out(time_s, TITLE_END_S - 0.15..TITLE_END_S + 0.25)
}

/// The opacity of the totals' scrim.
pub fn get_totals_weight(time_s: f64) -> f64 {
    ease_in_out(time_s, TOTALS_START_S - 0.2..TOTALS_START_S + 0.35)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_line_is_drawn_between_the_title_and_the_totals() {
        assert!(get_route_progress(TITLE_END_S) <= 0.0);
        assert!(get_route_progress(TOTALS_START_S) >= 1.0);
    }

    #[test]
    fn the_line_never_reverses_or_jumps() {
        for frame_index in 1..FRAME_COUNT {
            let step = get_route_progress(get_frame_time_s(frame_index))
                - get_route_progress(get_frame_time_s(frame_index - 1));
            assert!((0.0..0.005).contains(&step), "frame {frame_index}: {step}");
        }
    }

    #[test]
    fn arrival_time_inverts_progress() {
        for progress in [0.01, 0.3, 0.5, 0.99, 1.0] {
            let reached = get_route_progress(find_arrival_time_s(progress));
            assert!((progress..progress + 0.005).contains(&reached));
        }
    }

    #[test]
    fn every_easing_runs_from_zero_to_one() {
        for ease in [ease_in_out, ease_out, ease_out_with_overshoot] {
            assert!(ease(1.0, 2.0..4.0).abs() < 1e-12);
            assert!((ease(5.0, 2.0..4.0) - 1.0).abs() < 1e-12);
        }
    }
}
