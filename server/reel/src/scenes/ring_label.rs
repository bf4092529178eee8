//! The day's number inside the progress ring, for a reel with no visible line.

use vello_cpu::kurbo::Affine;

use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::description::Day;
use crate::route::Route;
use crate::text::{TextStyle, Typesetter};
use crate::theme::{ACCENT, PRIMARY};
use crate::timeline::{get_follow_weight, get_route_progress};

pub fn draw_ring_label(
    canvas: &mut Canvas,
    typesetter: &mut Typesetter,
    days: &[Day],
    route: &Route,
    camera: &Camera,
    time_s: f64,
) {
    let day = &days[route.find_day_offset(get_route_progress(time_s))];
    let center = camera.transform * route.bounds.center();
    canvas.draw_group(
        Affine::translate(center.to_vec2()),
        get_follow_weight(time_s).powi(4),
        |canvas| {
            let caption = typesetter.layout_line("DAY", TextStyle::label(56.0));
            let number = typesetter.layout_line(&day.index.to_string(), TextStyle::number(280.0));
            canvas.draw_centered_text(&caption, (0.0, -112.0), ACCENT);
            canvas.draw_centered_text(&number, (0.0, 126.0), PRIMARY);
        },
    );
}
