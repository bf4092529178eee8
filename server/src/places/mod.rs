//! The gazetteer that names a day's start and end.

mod import;
pub mod queries;

pub use import::import_places;
