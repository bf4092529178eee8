//! Tells the owner what the rules keep back.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::plane::measure_length_m;
use super::publish::publish_days;
use super::zone::enters_zone;
use super::{PrivacyRules, PrivacyZone, ZoneKind};
use crate::geometry::lines::encode_lines;
use crate::media::photos;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HiddenContent {
    /// Empty while zones are off, and until a day is published.
    pub zones: Vec<PrivacyZone>,
    /// The published lines, as encoded polylines (precision 5).
    pub visible_lines: Vec<String>,
    /// Zones hide over half the length of the published days.
    pub is_mostly_hidden: bool,
    pub published_day_count: usize,
    /// Days that are open or still uploading.
    pub pending_day_count: usize,
    pub hidden_photo_count: usize,
    pub hidden_note_count: usize,
    /// The number of the day whose figures the page leaves out.
    #[schema(required)]
    pub withheld_day_number: Option<i64>,
}

pub async fn describe_hidden_content(
    pool: &PgPool,
    rules: &PrivacyRules,
) -> anyhow::Result<HiddenContent> {
    let days = publish_days(pool, rules, None).await?;
    let photos = photos::queries::list_photos(pool, rules.trip_id).await?;
    let published_days = rules.days.iter().filter(|day| day.is_fully_uploaded);
    let outlines: Vec<_> = (rules.outlines.iter())
        .filter(|outline| outline.is_published)
        .flat_map(|outline| outline.lines.clone())
        .collect();
    let visible_lines: Vec<_> = days.iter().flat_map(|day| day.lines.clone()).collect();
    let mut zones = rules.zones.all.clone();
    zones.retain(|&zone| zone.kind != ZoneKind::OtherTrip || enters_zone(&[zone], &outlines));
    Ok(HiddenContent {
        zones,
        visible_lines: encode_lines(&visible_lines)?,
        is_mostly_hidden: measure_length_m(&rules.zones.clip_lines(&outlines))
            < measure_length_m(&outlines) / 2.0,
        published_day_count: days.len(),
        pending_day_count: rules.days.len() - days.len(),
        hidden_photo_count: photos
            .iter()
            .filter(|photo| rules.find_publishing_day(photo).is_none())
            .count(),
        hidden_note_count: (published_days.zip(&days))
            .filter(|(day, published_day)| day.note != published_day.note)
            .count(),
        withheld_day_number: (days.iter().find(|day| day.is_latest)).map(|day| day.number),
    })
}
