//! An alert in the words that its Guardian reads, in messages and on the page alike.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::position::{AlertPosition, find_position};
use super::wording::{Wording, format_age, format_coordinates, format_metres};
use super::{AlertKind, AlertResolution};
use crate::guardians::queries::GuardianContext;

pub struct AlertReport {
    /// As in "Maya has sent an SOS".
    pub headline: String,
    pub explanation: String,
    /// As in "2 minutes ago".
    pub age: String,
    /// The traveller's local time and the day of the trip.
    pub occasion: String,
    pub position: Option<PositionReport>,
    pub battery: Option<String>,
    pub steps: [Step; 2],
    /// Set once the alert is resolved.
    pub outcome: Option<Outcome>,
}

pub struct PositionReport {
    pub lat: f64,
    pub lon: f64,
    pub coordinates: String,
    pub age: String,
    /// The traveller's local time of the fix, which stays true however late a message is read.
    pub time: Option<String>,
    pub accuracy: Option<String>,
    pub altitude: Option<String>,
    pub maps_url: String,
}

pub struct Step {
    pub title: String,
    pub detail: String,
}

pub struct Outcome {
    pub headline: String,
    pub explanation: String,
}

struct AlertRow {
    kind: AlertKind,
    is_no_contact: bool,
    occurred_at: DateTime<Utc>,
    resolved_at: Option<DateTime<Utc>>,
    resolution: Option<AlertResolution>,
    time_zone: Option<String>,
    battery_percent: Option<f64>,
}

pub async fn load_report(
    pool: &PgPool,
    alert_id: Uuid,
    guardian: &GuardianContext,
    now: DateTime<Utc>,
) -> sqlx::Result<AlertReport> {
    // Read first, so that a concurrent resolution cannot yield an open alert without its position.
    let position = find_position(pool, alert_id, now).await?;
    let alert = sqlx::query_as!(
        AlertRow,
        r#"SELECT kind AS "kind: AlertKind", is_no_contact, occurred_at, resolved_at, time_zone,
                  resolution AS "resolution: AlertResolution",
                  coalesce((
                      SELECT battery_percent FROM days
                      WHERE trip_id = alerts.trip_id AND owner_id = alerts.owner_id
                        AND battery_percent IS NOT NULL AND NOT is_imported
                        AND (alerts.battery_percent IS NULL OR fix_time_ms > alerts.fix_time_ms)
                      ORDER BY started_at DESC LIMIT 1
                  ), battery_percent) AS battery_percent
           FROM alerts WHERE id = $1"#,
        alert_id,
    )
    .fetch_one(pool)
    .await?;
    let wording = Wording::new(guardian, alert.time_zone.as_deref());
    let (headline, explanation) = describe_cause(&alert, guardian, &wording);
    Ok(AlertReport {
        headline,
        explanation,
        age: format_age(now - alert.occurred_at),
        occasion: describe_occasion(&alert, guardian, &wording),
        steps: list_steps(&wording.traveller, position.is_some()),
        position: position.map(|position| describe_position(&position, &wording, now)),
        battery: alert
            .battery_percent
            .map(|percent| format!("{percent:.0}% battery")),
        outcome: describe_outcome(&alert, guardian, &wording),
    })
}

fn describe_cause(
    alert: &AlertRow,
    guardian: &GuardianContext,
    wording: &Wording,
) -> (String, String) {
    let name = &wording.traveller;
    match alert.kind {
        AlertKind::Sos => (
            format!("{name} has sent an SOS"),
            format!("{name} used Daymark to ask for help."),
        ),
        AlertKind::Inactivity => (
            format!("{name} isn’t answering"),
            format!(
                "{name}’s phone detected no movement for {} minutes. It asked “Are you OK?” and \
                 we’ve had no answer.",
                guardian.inactivity_min
            ),
        ),
        AlertKind::Overdue if alert.is_no_contact => (
            format!("No contact from {name}"),
            format!(
                "We last heard from {name}’s phone on {}. It may be flat or out of signal.",
                wording.format_time(guardian.last_contact_at)
            ),
        ),
        AlertKind::Overdue => (
            format!("{name} is overdue"),
            format!(
                "{name} planned to be back by {}, and hasn’t finished the trip.",
                wording.format_time(guardian.return_at)
            ),
        ),
    }
}

fn describe_occasion(alert: &AlertRow, guardian: &GuardianContext, wording: &Wording) -> String {
    let time = wording.format_time_with_zone(alert.occurred_at);
    match (&wording.trip, guardian.day_count) {
        (None, _) => time,
        (Some(trip), 0) => format!("{time}, on {trip}"),
        (Some(trip), day_number) => format!("{time}, on day {day_number} of {trip}"),
    }
}

fn describe_position(
    position: &AlertPosition,
    wording: &Wording,
    now: DateTime<Utc>,
) -> PositionReport {
    let AlertPosition { lat, lon, .. } = *position;
    PositionReport {
        lat,
        lon,
        coordinates: format_coordinates(lat, lon),
        age: position.fixed_at.map_or_else(
            || "at an unknown time".to_owned(),
            |time| format_age(now - time),
        ),
        time: position.fixed_at.map(|time| wording.format_time(time)),
        accuracy: position
            .accuracy_m
            .map(|metres| format!("±{}", format_metres(metres))),
        altitude: position.alt_m.map(format_metres),
        maps_url: format!(
            "https://www.openstreetmap.org/?mlat={lat:.5}&mlon={lon:.5}#map=14/{lat:.5}/{lon:.5}"
        ),
    }
}

fn list_steps(name: &str, has_position: bool) -> [Step; 2] {
    let information = if has_position {
        "the position shown here".to_owned()
    } else {
        format!("what you know of {name}’s plans")
    };
    [
        Step {
            title: format!("Try to reach {name}"),
            detail: "Call or send a message.".to_owned(),
        },
        Step {
            title: "No answer? Call emergency services".to_owned(),
            detail: format!("Daymark hasn’t. Give them {information}."),
        },
    ]
}

fn describe_outcome(
    alert: &AlertRow,
    guardian: &GuardianContext,
    wording: &Wording,
) -> Option<Outcome> {
    let name = &wording.traveller;
    let (headline, event) = match alert.resolution? {
        // Movement also cancels a prompt, and the cancellation can arrive after the deadline.
        AlertResolution::Ok if alert.kind == AlertKind::Inactivity => (
            format!("{name} is OK"),
            format!("{name} has answered or is moving again"),
        ),
        AlertResolution::Ok => (
            format!("{name} is OK"),
            format!("{name} told us all is well"),
        ),
        AlertResolution::Extended => (
            format!("{name} has a new return time"),
            format!(
                "{name} now plans to be back by {}",
                wording.format_time(guardian.return_at)
            ),
        ),
        AlertResolution::Finished => (
            format!("{name} has finished the trip"),
            format!("{name} marked the trip as finished"),
        ),
        AlertResolution::Contact => (
            format!("{name}’s phone is back in contact"),
            format!("We’ve heard from {name}’s phone again"),
        ),
        AlertResolution::Withdrawn => (
            format!("{name} has ended the alert"),
            format!("{name} switched off Guardian for this trip"),
        ),
    };
    let subject = match alert.kind {
        AlertKind::Sos => "SOS",
        AlertKind::Inactivity => "no-movement alert",
        AlertKind::Overdue if alert.is_no_contact => "no-contact alert",
        AlertKind::Overdue => "overdue alert",
    };
    let explanation = format!(
        "{event}. The {subject} of {} ended on {}.",
        wording.format_time(alert.occurred_at),
        wording.format_time_with_zone(alert.resolved_at?),
    );
    Some(Outcome {
        headline,
        explanation,
    })
}
