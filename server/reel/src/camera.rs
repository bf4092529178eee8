//! The camera: the whole route, a zoom in to follow the line's head, and a zoom back out.

use vello_cpu::kurbo::{Affine, Point, Rect, Vec2};

use crate::route::Route;
use crate::theme::FRAME_RECT;
use crate::timeline::{
    DURATION_S, FRAME_COUNT, FRAME_RATE, get_follow_weight, get_frame_time_s, get_route_progress,
};

/// The part of the frame that holds the whole route in the title and the totals.
pub const OVERVIEW_AREA: Rect = Rect::new(120.0, 490.0, 960.0, 1000.0);
/// The part of the frame in which the head stays while the camera follows it.
pub const FOLLOW_AREA: Rect = Rect::new(160.0, 680.0, 920.0, 1340.0);

/// About 0.4 m a pixel at the equator.
const MAX_SCALE: f64 = 1e8;
const MIN_SCALE: f64 = 700.0;
/// These limits on the followed route bound the tile count, the memory and the panning speed.
const MAX_ZOOM_RATIO: f64 = 3.4;
const MAX_EXTENT_PX: f64 = 1750.0;
const MAX_LENGTH_PX: f64 = 3200.0;
/// The standard deviation of the Gaussian filter on the followed point.
const SMOOTHING_S: f64 = 0.7;
/// The overview zooms in during the title and out during the totals, so that no frame is still.
const OVERVIEW_DRIFT_PER_S: f64 = 0.025;

#[derive(Clone, Copy, Debug)]
pub struct Camera {
    /// Maps world coordinates to frame pixels.
    pub transform: Affine,
    /// The width of the world in frame pixels.
    pub scale: f64,
}

impl Camera {
    fn new(world_point: Point, frame_point: Point, scale: f64) -> Self {
        let transform = Affine::translate(-world_point.to_vec2())
            .then_scale(scale)
            .then_translate(frame_point.to_vec2());
        Self { transform, scale }
    }

    fn round_translation(self) -> Self {
        let translation = self.transform.translation().round();
        Self {
            transform: self.transform.with_translation(translation),
            ..self
        }
    }

    /// Returns the visible rectangle in world coordinates.
    pub fn get_viewport(&self) -> Rect {
        self.transform.inverse().transform_rect_bbox(FRAME_RECT)
    }
}

/// Returns one camera for each frame.
pub fn plan_cameras(route: &Route) -> Vec<Camera> {
    let heads: Vec<Point> = (0..FRAME_COUNT)
        .map(|frame_index| route.get_point(get_route_progress(get_frame_time_s(frame_index))))
        .collect();
    let targets = if route.is_geographic {
        smooth_points(&heads)
    } else {
        vec![route.bounds.center(); FRAME_COUNT]
    };
    let overview_scale = (OVERVIEW_AREA.width() / route.bounds.width())
        .min(OVERVIEW_AREA.height() / route.bounds.height())
        .clamp(MIN_SCALE, MAX_SCALE / 1.6);
    let follow_scale = compute_follow_scale(route, overview_scale, &heads, &targets);

    let plan_camera = |(frame_index, target): (usize, Point)| {
        let time_s = get_frame_time_s(frame_index);
        let drift = 0.97 + OVERVIEW_DRIFT_PER_S * time_s.min(DURATION_S - time_s);
        let overview = Camera::new(
            route.bounds.center(),
            OVERVIEW_AREA.center(),
            overview_scale * drift,
        );
        let weight = get_follow_weight(time_s);
        let camera = Camera::new(
            target,
            (overview.transform * target).lerp(FOLLOW_AREA.center(), weight),
            overview.scale * (follow_scale / overview.scale).powf(weight),
        );
        // Panning by whole pixels lets the backdrop be copied, which is sharper and much faster.
        if weight < 1.0 {
            camera
        } else {
            camera.round_translation()
        }
    };
    targets.into_iter().enumerate().map(plan_camera).collect()
}

fn compute_follow_scale(
    route: &Route,
    overview_scale: f64,
    heads: &[Point],
    targets: &[Point],
) -> f64 {
    let preferred_scale = (MAX_LENGTH_PX / route.compute_length())
        .max(overview_scale * 1.3)
        .min(overview_scale * MAX_ZOOM_RATIO)
        .min(MAX_EXTENT_PX / route.bounds.size().max_side());
    let scales_that_show_the_head = heads.iter().zip(targets).map(|(&head, &target)| {
        let offset = head - target;
        (FOLLOW_AREA.width() / offset.x.abs()).min(FOLLOW_AREA.height() / offset.y.abs()) / 2.0
    });
    scales_that_show_the_head
        .fold(preferred_scale, f64::min)
        .clamp(MIN_SCALE, MAX_SCALE)
}

fn smooth_points(points: &[Point]) -> Vec<Point> {
    let deviation_frames = SMOOTHING_S * FRAME_RATE as f64;
    (0..points.len())
        .map(|center_index| {
            let mut weighted_sum = Vec2::ZERO;
            let mut weight_sum = 0.0;
            for (index, point) in points.iter().enumerate() {
                let weight =
                    (-0.5 * (index.abs_diff(center_index) as f64 / deviation_frames).powi(2)).exp();
                weighted_sum += point.to_vec2() * weight;
                weight_sum += weight;
            }
            (weighted_sum / weight_sum).to_point()
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::fixtures::build_varied_trips;

    #[test]
    fn the_head_stays_in_view_while_followed() {
        for (name, description) in build_varied_trips() {
            let route = Route::new(&description);
            for (frame_index, camera) in plan_cameras(&route).iter().enumerate() {
                let time_s = get_frame_time_s(frame_index);
                let head = camera.transform * route.get_point(get_route_progress(time_s));
                let area = if get_follow_weight(time_s) >= 1.0 {
                    FOLLOW_AREA
                } else {
                    FRAME_RECT
                };
                assert!(
                    area.inflate(1.0, 1.0).contains(head),
                    "{name}, frame {frame_index}: {head}"
                );
            }
        }
    }

    #[test]
    fn the_last_frame_shows_the_whole_route() {
        for (name, description) in build_varied_trips() {
            let route = Route::new(&description);
            let transform = plan_cameras(&route)[FRAME_COUNT - 1].transform;
            assert!(
                OVERVIEW_AREA.contains_rect(transform.transform_rect_bbox(route.bounds)),
                "{name}"
            );
        }
    }

    #[test]
    fn the_camera_never_jumps() {
        for (name, description) in build_varied_trips() {
            for pair in plan_cameras(&Route::new(&description)).windows(2) {
                let moved_center = pair[1].transform * pair[0].get_viewport().center();
                assert!(moved_center.distance(FRAME_RECT.center()) < 70.0, "{name}");
                assert!((pair[1].scale / pair[0].scale).ln().abs() < 0.07, "{name}");
            }
        }
    }
}
