//! A decorative contour texture for where there is no map.

use std::sync::Arc;

use vello_cpu::kurbo::{BezPath, Point, Size, Vec2};

use crate::canvas::Canvas;
use crate::raster::build_opaque_pixmap;
use crate::theme::{CONTOUR, LOWLAND, PAPER};

const CELL_SIZE_PX: f64 = 10.0;
/// Every fifth contour is heavier, as on a topographic map.
const MAJOR_INTERVAL: i32 = 5;
/// Direction in radians, wavelength in pixels over 2π, and amplitude in contour intervals.
const WAVES: [(f64, f64, f64); 6] = [
    (0.4, 310.0, 6.7),
    (2.0, 230.0, 5.4),
    (1.2, 127.0, 2.7),
    (2.8, 97.0, 2.1),
    (0.1, 53.0, 0.7),
    (1.7, 37.0, 0.45),
];

pub fn draw_contours(canvas: &mut Canvas, size: Size) {
    let column_count = (size.width / CELL_SIZE_PX) as usize + 2;
    let row_count = (size.height / CELL_SIZE_PX) as usize + 2;
    let samples: Vec<(Point, f64)> = (0..column_count * row_count)
        .map(|index| {
            let cell = Vec2::new((index % column_count) as f64, (index / column_count) as f64);
            let point = (cell * CELL_SIZE_PX).to_point();
            (point, compute_height(point))
        })
        .collect();

    let tints = samples
        .iter()
        .flat_map(|&(point, height)| compute_tint(point, height));
    let tint_image = build_opaque_pixmap(tints.collect(), column_count as u16, row_count as u16);
    canvas.fill_image(&size.to_rect(), &Arc::new(tint_image), size.to_rect());

    let (mut minor_path, mut major_path) = (BezPath::new(), BezPath::new());
    for row in 1..row_count {
        for index in row * column_count + 1..(row + 1) * column_count {
            let above = index - column_count;
            let corners = [above - 1, above, index, index - 1].map(|corner| samples[corner]);
            trace_cell(corners, &mut minor_path, &mut major_path);
        }
    }
    canvas.stroke_segments(&minor_path, 2.0, CONTOUR.with_alpha(0.3));
    canvas.stroke_segments(&major_path, 3.5, CONTOUR.with_alpha(0.45));
}

fn compute_height(point: Point) -> f64 {
    let warp = Vec2::new((point.y / 170.0).sin(), (point.x / 210.0).cos()) * 70.0;
    let warped = point.to_vec2() + warp;
    WAVES
        .iter()
        .map(|&(angle, length, amplitude)| {
            amplitude * (warped.dot(Vec2::from_angle(angle)) / length).sin()
        })
        .sum()
}

/// Valleys and slopes that face away from the top left are greener.
fn compute_tint(point: Point, height: f64) -> [u8; 4] {
    let shade = compute_height(point - Vec2::new(20.0, 20.0)) - height;
    let strength = (0.22 - height * 0.014 + shade * 0.06).clamp(0.0, 0.55);
    PAPER
        .lerp_rect(LOWLAND, strength as f32)
        .to_rgba8()
        .to_u8_array()
}

/// Marching squares: joins the points at which each whole height crosses the cell's edges.
fn trace_cell(corners: [(Point, f64); 4], minor_path: &mut BezPath, major_path: &mut BezPath) {
    let heights = corners.map(|(_, height)| height);
    let min_level = heights.into_iter().fold(f64::MAX, f64::min).ceil() as i32;
    let max_level = heights.into_iter().fold(f64::MIN, f64::max).floor() as i32;
    for level in min_level..=max_level {
        let path = if level % MAJOR_INTERVAL == 0 {
            &mut *major_path
        } else {
            &mut *minor_path
        };
        let level = f64::from(level);
        let mut crossings = (0..4).filter_map(|edge| {
            let ((start, start_height), (end, end_height)) =
                (corners[edge], corners[(edge + 1) % 4]);
            ((start_height < level) != (end_height < level))
                .then(|| start.lerp(end, (level - start_height) / (end_height - start_height)))
        });
        while let (Some(start), Some(end)) = (crossings.next(), crossings.next()) {
            path.move_to(start);
            path.line_to(end);
        }
    }
}
