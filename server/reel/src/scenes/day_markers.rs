//! Numbered markers at the ends of days.

use vello_cpu::kurbo::{Affine, Point};

use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::description::ReelDescription;
use crate::storyboard::Storyboard;
use crate::text::{Text, TextStyle, Typesetter};
use crate::theme::{PRIMARY, SURFACE};
use crate::timeline::{
    FRAME_COUNT, ease_out_with_overshoot, find_arrival_time_s, get_totals_weight,
};

const RADIUS_PX: f64 = 34.0;
const OVERVIEW_SIZE: f64 = 0.76;
const MIN_SPACING_PX: f64 = 2.0 * RADIUS_PX + 6.0;
/// Wide enough for the line to show between markers.
const MIN_OVERVIEW_SPACING_PX: f64 = 130.0;

struct Marker {
    point: Point,
    label: Text,
    label_size: f64,
    arrival_s: f64,
    is_in_overview: bool,
}

pub struct DayMarkers(Vec<Marker>);

impl DayMarkers {
    pub fn new(
        description: &ReelDescription,
        storyboard: &Storyboard,
        typesetter: &mut Typesetter,
    ) -> Self {
        let day_count = description.days.len();
        let interval = get_day_interval(day_count);
        let follow_scale = storyboard.cameras[FRAME_COUNT / 2].scale;
        let overview_scale = storyboard.cameras[FRAME_COUNT - 1].scale;

        // In reverse, so that the last day has priority where markers would overlap.
        let mut markers: Vec<Marker> = Vec::new();
        for (offset, (day, route_day)) in description
            .days
            .iter()
            .zip(&storyboard.route.days)
            .enumerate()
            .rev()
        {
            let Some(end) = route_day.iter_vertices().next_back() else {
                continue;
            };
            let get_distance = |marker: &Marker| marker.point.distance(end.point);
            let overlaps = |marker: &Marker| get_distance(marker) * follow_scale < MIN_SPACING_PX;
            let is_near_in_overview = |marker: &Marker| {
                marker.is_in_overview
                    && get_distance(marker) * overview_scale < MIN_OVERVIEW_SPACING_PX
            };
            let is_due = (offset + 1) % interval == 0 || offset + 1 == day_count;
            if !is_due || markers.iter().any(overlaps) {
                continue;
            }
            let label_size = if day.index < 100 { 36.0 } else { 27.0 };
            markers.push(Marker {
                point: end.point,
                label: typesetter
                    .layout_line(&day.index.to_string(), TextStyle::number(label_size)),
                label_size,
                arrival_s: find_arrival_time_s(end.progress),
                is_in_overview: !markers.iter().any(is_near_in_overview),
            });
        }
        Self(markers)
    }

    pub fn draw(&self, canvas: &mut Canvas, camera: &Camera, time_s: f64) {
        for marker in &self.0 {
            let overview_size = if marker.is_in_overview {
                OVERVIEW_SIZE
            } else {
                0.0
            };
            let size = ease_out_with_overshoot(time_s, marker.arrival_s..marker.arrival_s + 0.4)
                * (1.0 - (1.0 - overview_size) * get_totals_weight(time_s));
            let transform =
                Affine::scale(size).then_translate((camera.transform * marker.point).to_vec2());
            canvas.draw_group(transform, 1.0, |canvas| {
                canvas.fill_circle(Point::ZERO, RADIUS_PX + 2.0, SURFACE);
                canvas.fill_circle(Point::ZERO, RADIUS_PX - 3.0, PRIMARY);
                canvas.draw_centered_text(&marker.label, (0.0, marker.label_size * 0.34), SURFACE);
            });
        }
    }
}

/// Returns the number of days from one marker to the next.
fn get_day_interval(day_count: usize) -> usize {
    match day_count {
        0..=12 => 1,
        13..=19 => 2,
        20..=40 => 5,
        41..=80 => 10,
        81..=160 => 20,
        _ => 50 * day_count.div_ceil(400),
    }
}
