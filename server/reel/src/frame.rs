//! Composes one frame from the backdrop and the scenes.

use anyhow::{Context, Result};

use crate::backdrop::Backdrop;
use crate::canvas::Canvas;
use crate::description::ReelDescription;
use crate::frame_scaler::FrameScaler;
use crate::scenes::{
    Cover, DayMarkers, Footer, Header, PhotoCards, Title, TotalsCard, draw_ring_label, scrims,
    track,
};
use crate::storyboard::Storyboard;
use crate::text::Typesetter;
use crate::theme::{FRAME_HEIGHT, FRAME_WIDTH};
use crate::tiles::TileImages;
use crate::timeline::{FRAME_COUNT, get_frame_time_s, get_title_weight};

/// Draws the frames of one reel, in any order.
pub struct FrameRenderer<'a> {
    description: &'a ReelDescription,
    storyboard: Storyboard,
    backdrop: Backdrop,
    cover: Option<Cover>,
    day_markers: DayMarkers,
    photo_cards: PhotoCards,
    title: Title,
    header: Header<'a>,
    totals_card: TotalsCard,
    footer: Footer,
    canvas: Canvas,
    scaler: FrameScaler,
    typesetter: Typesetter,
}

impl<'a> FrameRenderer<'a> {
    /// Decodes the tiles and photos. Those that cannot be read are logged and left out.
    pub fn new(description: &'a ReelDescription, tile_images: &TileImages) -> Result<Self> {
        let storyboard = Storyboard::new(description)?;
        let load_photos = || {
            rayon::join(
                || Cover::load(&description.photos),
                || PhotoCards::load(description, &storyboard),
            )
        };
        let load_backdrop = || Backdrop::new(&storyboard, tile_images);
        let (backdrop, ((cover, photo_cards), mut typesetter)) =
            rayon::join(load_backdrop, || rayon::join(load_photos, Typesetter::new));
        let backdrop = backdrop?;
        Ok(Self {
            day_markers: DayMarkers::new(description, &storyboard, &mut typesetter),
            title: Title::new(description, cover.is_some(), &mut typesetter),
            header: Header::new(description, &mut typesetter),
            totals_card: TotalsCard::new(description, &mut typesetter),
            footer: Footer::new(description, backdrop.has_tiles(), &mut typesetter)?,
            canvas: Canvas::new(FRAME_WIDTH, FRAME_HEIGHT),
            scaler: FrameScaler::default(),
            description,
            storyboard,
            backdrop,
            cover,
            photo_cards,
            typesetter,
        })
    }

    /// Overwrites `rgba`, which holds `FRAME_WIDTH` by `FRAME_HEIGHT` pixels of 4 bytes.
    pub fn draw_frame(&mut self, frame_index: usize, rgba: &mut [u8]) -> Result<()> {
        let camera = *self.storyboard.cameras.get(frame_index).with_context(|| {
            format!("frame_index must be less than {FRAME_COUNT}, got {frame_index}")
        })?;
        let time_s = get_frame_time_s(frame_index);
        let cover_opacity = if self.cover.is_some() {
            get_title_weight(time_s)
        } else {
            0.0
        };

        if cover_opacity < 1.0 {
            self.backdrop
                .draw(&mut self.scaler, rgba, &camera, time_s)?;
            let (canvas, route) = (&mut self.canvas, &self.storyboard.route);
            if self.cover.is_none() {
                scrims::draw_map_title_scrim(rgba, time_s);
            }
            scrims::draw_totals_scrim(rgba, time_s);
            track::draw_lines(canvas, route, &camera, time_s, self.cover.is_none());
            if !route.is_geographic {
                let days = &self.description.days;
                draw_ring_label(canvas, &mut self.typesetter, days, route, &camera, time_s);
            }
            self.day_markers.draw(canvas, &camera, time_s);
            self.photo_cards.draw_pins(canvas, &camera, time_s);
            canvas.composite(rgba)?;
            scrims::draw_header_scrim(rgba, time_s);
            track::draw_head(canvas, route, &camera, time_s);
            self.photo_cards.draw_cards(canvas, &camera, time_s);
        }
        if let Some(cover) = self.cover.as_ref().filter(|_| cover_opacity > 0.0) {
            self.canvas.composite(rgba)?;
            cover.draw(&mut self.scaler, rgba, time_s)?;
            scrims::draw_cover_scrim(rgba, time_s);
        }
        self.draw_captions(time_s, cover_opacity);
        self.canvas.composite(rgba)
    }

    /// Draws everything that must stay inside the safe area.
    fn draw_captions(&mut self, time_s: f64, cover_opacity: f64) {
        let canvas = &mut self.canvas;
        self.title.draw(canvas, time_s);
        self.header
            .draw(canvas, &mut self.typesetter, &self.storyboard.route, time_s);
        self.totals_card.draw(canvas, time_s);
        self.footer.draw(canvas, 1.0 - cover_opacity);
    }
}

#[cfg(test)]
mod tests;
