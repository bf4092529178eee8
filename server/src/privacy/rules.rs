use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::other_trips::load_other_trips;
use super::placement::{DayOutline, place_zones};
use super::queries;
use super::zone::ZoneSet;
use crate::days::{self, Day};
use crate::error::{ApiError, ApiResult};
use crate::geometry::Resolution;
use crate::geometry::lines::decode_lines;
use crate::media::photos::Photo;

/// A trip's zones and published days. Loading them scans no track, so each image request can.
pub struct PrivacyRules {
    pub(super) trip_id: Uuid,
    pub(super) is_active: bool,
    pub(super) zones: ZoneSet,
    pub(super) days: Vec<Day>,
    /// Parallel to `days`.
    pub(super) outlines: Vec<DayOutline>,
    day_indices: HashMap<Uuid, usize>,
}

impl PrivacyRules {
    /// The caller has checked access to the trip.
    pub async fn load(pool: &PgPool, trip_id: Uuid) -> ApiResult<Self> {
        let days = days::load_days(pool, trip_id).await?;
        // Read after the days, so that a trip which was reopened meanwhile counts as active.
        let privacy = queries::find_trip_privacy(pool, trip_id)
            .await?
            .ok_or_else(|| ApiError::not_found("trip"))?;
        let fixes = queries::find_latest_fixes(pool, trip_id).await?;
        let details = days::attach_geometries(pool, days, Resolution::Thumbnail).await?;

        let (mut days, mut outlines) = (Vec::new(), Vec::new());
        for days::DayDetail { day, geometry } in details {
            outlines.push(DayOutline {
                is_published: day.is_fully_uploaded,
                started_at: day.started_at,
                ended_at: day.ended_at,
                distance_m: day.totals.distance_m,
                lines: decode_lines(&geometry.lines)?,
                latest_fix: fixes.get(&day.id).copied(),
            });
            days.push(day);
        }
        let zones = if privacy.has_zones {
            let other_trips = load_other_trips(pool, trip_id).await?;
            place_zones(
                &outlines,
                &other_trips,
                privacy.is_active,
                privacy.privacy_seed,
            )
        } else {
            Vec::new()
        };
        Ok(Self {
            trip_id,
            is_active: privacy.is_active,
            zones: ZoneSet::new(zones),
            day_indices: days.iter().map(|day| day.id).zip(0..).collect(),
            days,
            outlines,
        })
    }

    /// Returns the day under which `photo` is published, or `None` if it is hidden.
    pub fn find_publishing_day(&self, photo: &Photo) -> Option<&Day> {
        let day = match photo.day_id {
            Some(day_id) => self.days.get(*self.day_indices.get(&day_id)?),
            None => self.find_day_at(photo.taken_at),
        }?;
        // A photo from after the last published day shows where the traveller is now.
        let last_published_day = self.days.iter().rfind(|day| day.is_fully_uploaded)?;
        let is_current = self.is_active && Some(photo.taken_at) > last_published_day.ended_at;
        let is_in_zone = self.zones.contains((photo.lon, photo.lat).into());
        (day.is_fully_uploaded && !is_current && !is_in_zone).then_some(day)
    }

    /// Returns the latest day that had started at `time`, or else the first day.
    pub(super) fn find_day_at(&self, time: DateTime<Utc>) -> Option<&Day> {
        let started_count = self.days.partition_point(|day| day.started_at <= time);
        self.days.get(started_count.saturating_sub(1))
    }
}
