//! The body of `POST /alerts`, in which a bad optional value never costs the alert.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AlertKind, AlertState};
use crate::guardians::GuardianSettings;
use crate::points::{ACCURACY_RANGE_M, ALTITUDE_RANGE_M, TIME_RANGE_MS};
use crate::validation::{MAX_TIME_MS, validate_time, validate_time_zone};

/// An alert's latest state. An optional field that is malformed or out of range counts as absent.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AlertUpload {
    pub id: Uuid,
    /// "Send help" changes an `inactivity` alert to `sos` under the same id.
    pub kind: AlertKind,
    pub state: AlertState,
    /// The server need not know the trip yet.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub trip_id: Option<Uuid>,
    /// When the prompt appeared or the SOS was made, by the phone's clock.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub occurred_at: Option<DateTime<Utc>>,
    /// The phone's clock at this attempt, by which the server corrects the other times.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub sent_at: Option<DateTime<Utc>>,
    /// Until a pending alert is raised, measured at this attempt. At most 300, which is the default.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub seconds_remaining: Option<f64>,
    /// Whether the phone told the traveller that pals will be alerted.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub alert_pals: Option<bool>,
    /// The last known position, however old.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub fix: Option<AlertFix>,
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub battery_percent: Option<f64>,
    /// An IANA name.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub time_zone: Option<String>,
    /// The trip's Guardian as the phone has it, in case its save is still queued.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub guardian: Option<GuardianSettings>,
    /// The `changedAtMs` of the Guardian's removal, in case that is still queued.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub guardian_removed_at_ms: Option<i64>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertFix {
    pub lat: f64,
    pub lon: f64,
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub alt_m: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub accuracy_m: Option<f64>,
    /// Epoch milliseconds, by the phone's clock.
    #[serde(default, deserialize_with = "deserialize_or_none")]
    pub time_ms: Option<f64>,
}

impl AlertUpload {
    pub fn remove_invalid_values(&mut self) {
        for time in [&mut self.occurred_at, &mut self.sent_at] {
            time.take_if(|time| validate_time(time, &()).is_err());
        }
        self.fix
            .take_if(|fix| fix.lat.abs() > 90.0 || fix.lon.abs() > 180.0);
        if let Some(fix) = &mut self.fix {
            fix.alt_m.take_if(|value| !ALTITUDE_RANGE_M.contains(value));
            fix.accuracy_m
                .take_if(|value| !ACCURACY_RANGE_M.contains(value));
            fix.time_ms.take_if(|value| !TIME_RANGE_MS.contains(value));
        }
        self.battery_percent
            .take_if(|percent| !(0.0..=100.0).contains(percent));
        self.time_zone
            .take_if(|name| validate_time_zone(name, &()).is_err());
        self.guardian
            .take_if(|settings| settings.validate().is_err());
        self.guardian_removed_at_ms
            .take_if(|time_ms| !(1..=MAX_TIME_MS).contains(time_ms));
    }
}

/// Reads raw JSON first, since `Value` would fail the whole body on a lone surrogate.
fn deserialize_or_none<'de, D: Deserializer<'de>, T: DeserializeOwned>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    let json = Box::<RawValue>::deserialize(deserializer)?;
    Ok(serde_json::from_str(json.get()).ok())
}
