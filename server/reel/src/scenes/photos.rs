//! The cover photo, and the cards that open where a photo was taken and then close to pins.

use std::fs;
use std::path::Path;
use std::sync::Arc;

use anyhow::Result;
use vello_cpu::Pixmap;
use vello_cpu::kurbo::{Affine, BezPath, Point, Rect, Vec2};

use super::card_slots::{CARD_SIDE_PX, SLOTS, select_slot};
use crate::camera::Camera;
use crate::canvas::Canvas;
use crate::description::{Photo, ReelDescription};
use crate::frame_scaler::FrameScaler;
use crate::photo_schedule::schedule_photos;
use crate::raster::{decode_image, get_size, resize_to_fill};
use crate::storyboard::Storyboard;
use crate::theme::{FRAME_HEIGHT, FRAME_WIDTH, SURFACE};
use crate::timeline::{
    ease_in_out, ease_out_with_overshoot, get_title_weight, get_totals_weight, interpolate,
};

const COVER_ZOOM_PER_S: f64 = 0.05;
const PIN_SIDE_PX: u16 = 108;
/// From the point where the photo was taken to the centre of its pin.
const PIN_OFFSET: Vec2 = Vec2::new(0.0, -86.0);
const CLOSING_S: f64 = 0.4;

pub struct Cover(Pixmap);

impl Cover {
    pub fn load(photos: &[Photo]) -> Option<Self> {
        photos
            .iter()
            .find_map(|photo| load_photo(&photo.path, FRAME_WIDTH, FRAME_HEIGHT))
            .map(Self)
    }

    pub fn draw(&self, scaler: &mut FrameScaler, frame: &mut [u8], time_s: f64) -> Result<()> {
        let size = get_size(&self.0);
        let crop = Rect::from_center_size(
            size.to_rect().center(),
            size / (1.01 + COVER_ZOOM_PER_S * time_s),
        );
        scaler.draw_image(frame, &self.0, crop, get_title_weight(time_s))
    }
}

struct Card {
    image: Arc<Pixmap>,
    /// Scaled separately, since the rasteriser's filter aliases at a quarter size.
    thumbnail: Arc<Pixmap>,
    arrival_s: f64,
    end_s: f64,
    point: Option<Point>,
    slot_index: usize,
}

pub struct PhotoCards(Vec<Card>);

impl PhotoCards {
    pub fn load(description: &ReelDescription, storyboard: &Storyboard) -> Self {
        let mut cards: Vec<Card> = Vec::new();
        for photo in schedule_photos(description, &storyboard.route) {
            let Some(image) = load_photo(photo.path, CARD_SIDE_PX, CARD_SIDE_PX) else {
                continue;
            };
            let Ok(thumbnail) = resize_to_fill(&image, PIN_SIDE_PX, PIN_SIDE_PX) else {
                continue;
            };
            let open_card = cards.last().filter(|card| card.end_s > photo.arrival_s);
            cards.push(Card {
                image: Arc::new(image),
                thumbnail: Arc::new(thumbnail),
                arrival_s: photo.arrival_s,
                end_s: photo.end_s,
                point: photo.point,
                slot_index: select_slot(storyboard, &photo, open_card.map(|card| card.slot_index)),
            });
        }
        Self(cards)
    }

    pub fn draw_pins(&self, canvas: &mut Canvas, camera: &Camera, time_s: f64) {
        for card in self.0.iter().filter(|card| time_s >= card.end_s) {
            card.draw(canvas, camera, time_s);
        }
    }

    pub fn draw_cards(&self, canvas: &mut Canvas, camera: &Camera, time_s: f64) {
        for card in self
            .0
            .iter()
            .filter(|card| (card.arrival_s..card.end_s).contains(&time_s))
        {
            card.draw(canvas, camera, time_s);
        }
    }
}

impl Card {
    fn draw(&self, canvas: &mut Canvas, camera: &Camera, time_s: f64) {
        let opening = ease_out_with_overshoot(time_s, self.arrival_s..self.arrival_s + 0.45);
        let closing = ease_in_out(time_s, self.end_s - CLOSING_S..self.end_s);
        let (slot_center, slot_angle) = SLOTS[self.slot_index];
        let anchor = self
            .point
            .map_or(slot_center, |point| camera.transform * point);
        let (pin_center, pin_side) = match self.point {
            Some(_) => (anchor + PIN_OFFSET, f64::from(PIN_SIDE_PX)),
            None => (anchor, 0.0),
        };
        let center = anchor.lerp(slot_center, opening).lerp(pin_center, closing);
        let side = interpolate(f64::from(CARD_SIDE_PX) * opening, pin_side, closing);
        if side < 8.0 {
            return;
        }

        let exit = Affine::scale_about(1.0 - get_totals_weight(time_s), anchor);
        let transform =
            exit * Affine::rotate(slot_angle * (1.0 - closing)).then_translate(center.to_vec2());
        let rect = Rect::from_center_size(Point::ZERO, (side, side));
        let (border, radius) = (4.0 + side * 0.022, 16.0 + side * 0.04);
        canvas.draw_group(transform, 1.0, |canvas| {
            canvas.draw_shadow(
                rect + Vec2::new(0.0, side * 0.03),
                rect.inset(-(radius / 2.0).min(side / 2.0)),
                radius,
                3.0 + side * 0.025,
            );
            if self.point.is_some() {
                canvas.fill_shape(&build_pointer(rect.y1 - 1.0, 20.0 * closing), SURFACE);
            }
            canvas.fill_shape(&rect.to_rounded_rect(radius), SURFACE);
            let image = if side > 1.5 * f64::from(PIN_SIDE_PX) {
                &self.image
            } else {
                &self.thumbnail
            };
            let image_rect = rect.inset(-border.min(side / 4.0));
            canvas.fill_image(
                &image_rect.to_rounded_rect(radius - border),
                image,
                image_rect,
            );
        });
    }
}

fn build_pointer(top: f64, length: f64) -> BezPath {
    let mut path = BezPath::new();
    path.move_to((-0.8 * length, top));
    path.line_to((0.0, top + length));
    path.line_to((0.8 * length, top));
    path.close_path();
    path
}

pub fn load_photo(path: &Path, width: u16, height: u16) -> Option<Pixmap> {
    let load = || resize_to_fill(&decode_image(&fs::read(path)?)?, width, height);
    load()
        .inspect_err(|error| tracing::warn!(%error, "skipping a photo that cannot be read"))
        .ok()
}
