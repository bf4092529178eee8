//! The line and its head.

use vello_cpu::kurbo::{Affine, BezPath, Point};

use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::projection::simplify_line;
use crate::route::Route;
use crate::theme::{POSITION, PRIMARY, SURFACE, TEXT_MUTED, TRACK, TRACK_ALTERNATE, TRACK_CASING};
use crate::timeline::{
    TITLE_END_S, TOTALS_START_S, ease_in_out, ease_out, ease_out_with_overshoot, get_follow_weight,
    get_route_progress, get_title_weight, get_totals_weight, interpolate,
};

const MIN_SEGMENT_PX: f64 = 3.0;
/// With more days, alternating colours read as a dashed line.
const MAX_ALTERNATING_DAY_COUNT: usize = 30;
const PULSE_PERIOD_S: f64 = 1.1;

/// `has_preview` shows the whole line during the title.
pub fn draw_lines(
    canvas: &mut Canvas,
    route: &Route,
    camera: &Camera,
    time_s: f64,
    has_preview: bool,
) {
    let progress = get_route_progress(time_s);
    let width = interpolate(12.0, 15.0, get_follow_weight(time_s));

    let mut passive_path = BezPath::new();
    for line in &route.passive_lines {
        append_line(&mut passive_path, line.iter().copied(), camera);
    }
    let passive_color = PRIMARY.lerp_rect(TEXT_MUTED, get_totals_weight(time_s) as f32);
    canvas.stroke_path(&passive_path, 4.0, passive_color.with_alpha(0.7));

    if progress < 1.0 {
        let mut planned_path = BezPath::new();
        for line in route
            .days
            .iter()
            .filter(|day| day.span.end > progress)
            .flat_map(|day| &day.lines)
        {
            append_line(
                &mut planned_path,
                line.iter().map(|vertex| vertex.point),
                camera,
            );
        }
        canvas.stroke_path(&planned_path, 6.0, TRACK_CASING.with_alpha(0.22));
    }
    if has_preview {
        canvas.draw_group(Affine::IDENTITY, get_title_weight(time_s), |canvas| {
            draw_track(canvas, route, camera, 1.0, width);
        });
    }
    draw_track(canvas, route, camera, progress, width);

    if route.is_geographic {
        let start = camera.transform * route.get_point(0.0);
        canvas.fill_circle(start, width + 4.0, PRIMARY);
        canvas.fill_circle(start, width - 2.0, SURFACE);
    }
}

pub fn draw_head(canvas: &mut Canvas, route: &Route, camera: &Camera, time_s: f64) {
    let size = ease_out_with_overshoot(time_s, TITLE_END_S..TITLE_END_S + 0.4)
        - ease_in_out(time_s, TOTALS_START_S - 0.2..TOTALS_START_S + 0.1);
    let head = camera.transform * route.get_point(get_route_progress(time_s));
    let pulse = ease_out(time_s % PULSE_PERIOD_S, 0.0..PULSE_PERIOD_S);
    canvas.draw_group(
        Affine::scale(size).then_translate(head.to_vec2()),
        1.0,
        |canvas| {
            canvas.fill_circle(
                Point::ZERO,
                interpolate(30.0, 92.0, pulse),
                POSITION.with_alpha(0.5 * (1.0 - pulse as f32)),
            );
            canvas.fill_circle(Point::ZERO, 46.0, POSITION.with_alpha(0.2));
            canvas.fill_circle(Point::ZERO, 30.0, SURFACE);
            canvas.fill_circle(Point::ZERO, 21.0, POSITION);
        },
    );
}

fn draw_track(canvas: &mut Canvas, route: &Route, camera: &Camera, progress: f64, width: f64) {
    let is_alternating = route.days.len() <= MAX_ALTERNATING_DAY_COUNT;
    let mut day_paths = Vec::new();
    for (offset, day) in route.days.iter().enumerate() {
        let mut path = BezPath::new();
        for line in day.lines.iter().filter(|line| line[0].progress < progress) {
            let drawn_count = line.partition_point(|vertex| vertex.progress <= progress);
            let head = (drawn_count < line.len()).then(|| route.get_point(progress));
            append_line(
                &mut path,
                line[..drawn_count]
                    .iter()
                    .map(|vertex| vertex.point)
                    .chain(head),
                camera,
            );
        }
        day_paths.push((
            path,
            if is_alternating && offset % 2 == 1 {
                TRACK_ALTERNATE
            } else {
                TRACK
            },
        ));
    }
    for (path, _) in &day_paths {
        canvas.stroke_path(path, width + 7.0, TRACK_CASING);
    }
    for (path, color) in &day_paths {
        canvas.stroke_path(path, width, *color);
    }
}

fn append_line(path: &mut BezPath, world_points: impl Iterator<Item = Point>, camera: &Camera) {
    let points = simplify_line(
        world_points.map(|point| camera.transform * point),
        MIN_SEGMENT_PX,
    );
    if let Some((&first, others)) = points.split_first() {
        path.move_to(first);
        for &point in others {
            path.line_to(point);
        }
    }
}
