//! The text of each message to a Guardian.

use chrono::{DateTime, Utc};

use super::message::GuardianMessage;
use crate::alerts::report::{AlertReport, Outcome};
use crate::alerts::wording::Wording;
use crate::guardians::queries::GuardianContext;

fn compose_notice(wording: Wording, headline: String, introduction: String) -> GuardianMessage {
    GuardianMessage {
        subject: headline.clone(),
        headline,
        introduction,
        conditions: Vec::new(),
        report: None,
        link_label: "Open your Guardian page",
        traveller: wording.traveller,
    }
}

pub fn compose_invitation(guardian: &GuardianContext) -> GuardianMessage {
    let wording = Wording::new(guardian, None);
    let name = &wording.traveller;
    let headline = format!("{name} has named you as their Guardian");
    let introduction = format!(
        "Hello {}. {name} is using Daymark for {}, and would like you to be told if something \
         seems wrong. You don’t need the app or an account.",
        wording.guardian,
        wording.trip.as_deref().unwrap_or("a trip"),
    );
    GuardianMessage {
        conditions: wording.list_alert_conditions(guardian),
        link_label: "Accept or decline",
        ..compose_notice(wording, headline, introduction)
    }
}

pub fn compose_alert(
    guardian: &GuardianContext,
    report: AlertReport,
    is_repeat: bool,
) -> GuardianMessage {
    let wording = Wording::new(guardian, None);
    let notice = compose_notice(wording, report.headline.clone(), report.explanation.clone());
    let prefix = if is_repeat { "Still open" } else { "Urgent" };
    GuardianMessage {
        subject: format!("{prefix}: {}", report.headline),
        link_label: "See the map and respond",
        report: Some(report),
        ..notice
    }
}

pub fn compose_resolution(
    guardian: &GuardianContext,
    outcome: Outcome,
    has_other_alert: bool,
) -> GuardianMessage {
    let wording = Wording::new(guardian, None);
    if has_other_alert {
        let headline = format!("{} still has an open alert", wording.traveller);
        let introduction = format!(
            "One alert has ended, but another is still open. {}",
            outcome.explanation
        );
        return compose_notice(wording, headline, introduction);
    }
    let introduction = format!(
        "{} If you called emergency services, let them know.",
        outcome.explanation
    );
    compose_notice(wording, outcome.headline, introduction)
}

pub fn compose_day_end(guardian: &GuardianContext, ended_at: DateTime<Utc>) -> GuardianMessage {
    let wording = Wording::new(guardian, None);
    let name = &wording.traveller;
    let headline = format!("{name} has finished for the day");
    let introduction = format!(
        "{name} ended a day of {} on {}. There’s nothing you need to do.",
        wording.trip.as_deref().unwrap_or("the trip"),
        wording.format_time_with_zone(ended_at),
    );
    compose_notice(wording, headline, introduction)
}
