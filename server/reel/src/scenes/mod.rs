//! The visible elements of the reel. Each draws itself for a given time.

mod card_slots;
mod day_markers;
mod figure_text;
mod footer;
mod header;
mod photos;
mod ring_label;
pub mod scrims;
mod title;
mod totals;
pub mod track;

pub use day_markers::DayMarkers;
pub use footer::{Footer, WATERMARK_RECT, Watermark};
pub use header::Header;
pub use photos::{Cover, PhotoCards, load_photo};
pub use ring_label::draw_ring_label;
pub use title::Title;
pub use totals::TotalsCard;
