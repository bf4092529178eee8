//! Decides what strangers may see of a trip. The public page, its preview image, the owner's
//! preview and reels read only a [`PublishedTrip`], never the trip's own days, points or photos.

mod figures;
mod hidden_content;
mod other_trips;
mod passive_lines;
mod photos;
mod placement;
pub mod plane;
mod proximity;
mod publish;
mod queries;
mod redaction;
mod reel_description;
mod rules;
mod spatial_index;
mod stays;
mod types;
mod wording;
mod zone;

pub use hidden_content::{HiddenContent, describe_hidden_content};
pub use publish::publish_trip;
pub use reel_description::{convert_units, describe_reel};
pub use rules::PrivacyRules;
pub use types::{PublishedDay, PublishedPhoto, PublishedTrip, sum_day_totals};
pub use zone::{PrivacyZone, ZoneKind};
