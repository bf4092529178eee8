//! Where an open photo card lies, so that it hides as little of the line as possible.

use vello_cpu::kurbo::Point;

use crate::photo_schedule::ScheduledPhoto;
use crate::storyboard::Storyboard;
use crate::timeline::{FRAME_RATE, get_frame_time_s, get_route_progress};

pub const CARD_SIDE_PX: u16 = 430;
/// The centre and the rotation in radians of each position that an open card can take.
pub const SLOTS: [(Point, f64); 4] = [
    (Point::new(810.0, 1200.0), 0.06),
    (Point::new(270.0, 780.0), -0.06),
    (Point::new(810.0, 780.0), 0.05),
    (Point::new(270.0, 1200.0), -0.05),
];
const CLEARANCE_PX: f64 = 50.0;
/// Hiding the head costs as much as hiding this many frames' worth of the line behind it.
const HEAD_WEIGHT: f64 = 25.0;

/// Returns an index in `SLOTS` other than `occupied_index`.
pub fn select_slot(
    storyboard: &Storyboard,
    photo: &ScheduledPhoto,
    occupied_index: Option<usize>,
) -> usize {
    let [first_frame, end_frame] =
        [photo.arrival_s, photo.end_s].map(|time_s| (time_s * FRAME_RATE as f64) as usize);
    let heads: Vec<Point> = (0..end_frame)
        .map(|frame_index| {
            storyboard
                .route
                .get_point(get_route_progress(get_frame_time_s(frame_index)))
        })
        .collect();
    let compute_cost = |slot_index: usize| -> f64 {
        let frame_costs = (first_frame..end_frame).map(|frame_index| {
            let transform = storyboard.cameras[frame_index].transform;
            let get_overlap =
                |point: &Point| compute_overlap(SLOTS[slot_index].0, transform * *point);
            heads[..frame_index].iter().map(get_overlap).sum::<f64>()
                + HEAD_WEIGHT * get_overlap(&heads[frame_index])
        });
        frame_costs.sum()
    };
    (0..SLOTS.len())
        .filter(|&slot_index| Some(slot_index) != occupied_index)
        .min_by(|&left, &right| compute_cost(left).total_cmp(&compute_cost(right)))
        .unwrap_or_default()
}

/// Returns 0 for a point that is clear of the card, rising to 1 for one well under it.
fn compute_overlap(card_center: Point, point: Point) -> f64 {
    let offset = point - card_center;
    let depth = f64::from(CARD_SIDE_PX) / 2.0 + CLEARANCE_PX - offset.x.abs().max(offset.y.abs());
    (depth / (2.0 * CLEARANCE_PX)).clamp(0.0, 1.0)
}
