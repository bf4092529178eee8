use serde_json::{Value, json};

use super::{LAT, LON};
use crate::guardians::support::{Journey, assert_contains};
use crate::inbox::list_payloads;
use crate::presence::upload_fix;
use crate::support::fixtures::build_point;

const OVERDUE_SUBJECT: &str = "Urgent: Maya is overdue";
const NO_CONTACT_SUBJECT: &str = "Urgent: No contact from Maya";
/// The default return time plus 30 minutes.
const OVERDUE_MIN: i64 = 630;
const DAY_MIN: i64 = 24 * 60;

async fn start_with_no_contact_limit() -> Journey {
    Journey::start(json!({ "returnAt": "2026-07-01T00:00:00Z", "noContactH": 24 })).await
}

/// An SOS has brought a Guardian with a no-contact limit, and the trip itself has not arrived.
async fn start_with_uncreated_trip() -> Journey {
    let mut journey = Journey::start_without_guardian().await;
    journey.trip.id = uuid::Uuid::new_v4();
    journey.trip.path = format!("/trips/{}", journey.trip.id);
    let settings = json!({ "returnAt": "2026-07-01T00:00:00Z", "noContactH": 24 });
    let guardian = crate::guardians::support::build_guardian(0, &settings);
    journey.send_sos(json!({ "guardian": guardian })).await;
    journey
}

async fn report_contact(journey: &Journey, installation_id: &str) -> Value {
    let path = format!("{}/contact", journey.trip.path);
    let body = json!({ "installationId": installation_id });
    journey.owner.post(&path, body).await.expect_ok()["guardian"].clone()
}

async fn set_trip_state(journey: &Journey, offset_s: i64, state: &str) {
    let (owner, fields) = (&journey.owner, json!({ "state": state }));
    owner
        .change_fields(&journey.trip.path, offset_s, fields)
        .await;
    journey.run_jobs().await;
}

#[tokio::test]
async fn overdue_is_raised_half_an_hour_after_the_return_time() {
    let journey = Journey::start(json!({})).await;
    upload_fix(&journey.app, &journey.owner, &journey.day, LAT, LON).await;
    journey.advance_minutes(OVERDUE_MIN - 1).await;
    assert!(journey.list_subjects().is_empty());

    journey.advance_minutes(1).await;

    assert_eq!(journey.list_subjects(), [OVERDUE_SUBJECT]);
    let expected = [
        "Fri 1 May at 18:00",
        "28.18835° N",
        "10 hours ago",
        "80% battery",
    ];
    assert_contains(&journey.get_last_email().text, &expected);
    let alert = journey.list_open_alerts().await.remove(0);
    assert_eq!(alert["kind"], "overdue");
    let expected = json!({ "type": "alertChanged", "alertId": alert["id"] });
    assert_eq!(list_payloads(&journey.owner).await, [expected]);
}

#[tokio::test]
async fn overdue_is_raised_once_per_return_time() {
    let journey = Journey::start(json!({})).await;
    journey.advance_minutes(OVERDUE_MIN).await;
    let id = &journey.list_open_alerts().await[0]["id"];

    let answer = json!({ "id": id, "kind": "overdue", "state": "resolved" });
    journey.upload_alert(answer).await;
    journey.save_guardian(1, json!({ "name": "Thomas" })).await;
    journey.advance_minutes(60).await;

    assert_eq!(journey.list_subjects(), [OVERDUE_SUBJECT, "Maya is OK"]);
}

#[tokio::test]
async fn an_extended_return_time_fires_only_at_the_new_time() {
    let journey = Journey::start(json!({})).await;
    let extension = json!({ "returnAt": "2026-05-01T18:00:00Z" });
    journey.save_guardian(1, extension).await;

    journey.advance_minutes(OVERDUE_MIN + 119).await;
    assert!(journey.list_subjects().is_empty());

    journey.advance_minutes(1).await;
    assert_eq!(journey.list_subjects(), [OVERDUE_SUBJECT]);
}

#[tokio::test]
async fn a_late_extension_resolves_the_alert() {
    let journey = Journey::start(json!({})).await;
    journey.advance_minutes(OVERDUE_MIN).await;

    let extension = json!({ "returnAt": "2026-05-01T18:00:00Z" });
    journey.save_guardian(1, extension).await;
    journey.run_jobs().await;

    let expected = [OVERDUE_SUBJECT, "Maya has a new return time"];
    assert_eq!(journey.list_subjects(), expected);
}

#[tokio::test]
async fn a_late_finish_resolves_the_alert() {
    let journey = Journey::start(json!({})).await;
    journey.advance_minutes(OVERDUE_MIN).await;

    set_trip_state(&journey, 1, "finished").await;

    let expected = [OVERDUE_SUBJECT, "Maya has finished the trip"];
    assert_eq!(journey.list_subjects(), expected);
}

#[tokio::test]
async fn a_trip_finished_in_time_raises_nothing_even_when_reopened() {
    let journey = Journey::start(json!({ "noContactH": 24 })).await;
    set_trip_state(&journey, 1, "finished").await;
    journey.advance_minutes(3 * DAY_MIN).await;

    set_trip_state(&journey, 2, "active").await;

    assert!(journey.list_subjects().is_empty());
}

#[tokio::test]
async fn a_return_time_that_passed_offline_fires_after_the_queue_has_had_time_to_drain() {
    let journey = Journey::start_without_guardian().await;
    journey.advance_minutes(DAY_MIN).await;

    journey.save_guardian(0, json!({})).await;
    journey.advance_minutes(1).await;
    assert!(journey.list_subjects().is_empty());

    journey.advance_minutes(1).await;
    assert_eq!(journey.list_subjects(), [OVERDUE_SUBJECT]);
}

#[tokio::test]
async fn silence_is_counted_from_the_last_upload() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(60).await;
    upload_fix(&journey.app, &journey.owner, &journey.day, LAT, LON).await;
    journey.advance_minutes(DAY_MIN - 1).await;
    assert!(journey.list_subjects().is_empty());

    journey.advance_minutes(1).await;

    assert_eq!(journey.list_subjects(), [NO_CONTACT_SUBJECT]);
    assert_eq!(journey.list_open_alerts().await[0]["isNoContact"], true);
}

#[tokio::test]
async fn only_the_recording_phone_moves_the_no_contact_deadline() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(60).await;

    let after_other_phone = report_contact(&journey, "tablet-at-home").await;
    let after_recorder = report_contact(&journey, "first-phone").await;

    assert_eq!(
        after_other_phone["noContactDeadlineAt"],
        "2026-05-02T06:00:00Z"
    );
    assert_eq!(
        after_recorder["noContactDeadlineAt"],
        "2026-05-02T07:00:00Z"
    );
}

#[tokio::test]
async fn contact_counts_for_a_guardian_whose_trip_has_not_arrived() {
    let journey = start_with_uncreated_trip().await;
    journey.advance_minutes(DAY_MIN - 1).await;

    report_contact(&journey, "first-phone").await;
    journey.advance_minutes(DAY_MIN - 1).await;

    assert_eq!(journey.app.count_rows("alerts").await, 1);
}

#[tokio::test]
async fn deleting_a_trip_that_never_arrived_ends_its_deadlines() {
    let journey = start_with_uncreated_trip().await;

    journey.owner.delete(&journey.trip.path).await.expect_ok();
    journey.advance_minutes(DAY_MIN).await;

    assert_eq!(journey.app.count_rows("alerts").await, 1);
}

#[tokio::test]
async fn one_silence_raises_one_alert() {
    let journey = start_with_no_contact_limit().await;

    for _ in 0..3 {
        journey.advance_minutes(DAY_MIN).await;
    }

    assert_eq!(journey.app.count_rows("alerts").await, 1);
}

#[tokio::test]
async fn an_upload_resolves_no_contact_and_the_next_silence_raises_it_again() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(DAY_MIN).await;

    upload_fix(&journey.app, &journey.owner, &journey.day, LAT, LON).await;
    journey.run_jobs().await;
    journey.advance_minutes(DAY_MIN).await;

    let resolved_subject = "Maya’s phone is back in contact";
    let expected = [NO_CONTACT_SUBJECT, resolved_subject, NO_CONTACT_SUBJECT];
    assert_eq!(journey.list_subjects(), expected);
}

#[tokio::test]
async fn contact_by_sos_sends_no_reassuring_notice() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(DAY_MIN).await;

    journey.send_sos(json!({})).await;

    let mut subjects = journey.list_subjects().split_off(1);
    subjects.sort();
    assert_eq!(
        subjects,
        ["Maya still has an open alert", super::SOS_SUBJECT]
    );
}

#[tokio::test]
async fn a_passive_upload_is_contact() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(60).await;

    let path = format!("{}/passive-points", journey.trip.path);
    let body = json!({ "points": [build_point(1)] });
    journey.owner.post(&path, body).await.expect_ok();

    let guardian = journey.get_guardian().await;
    assert_eq!(guardian["noContactDeadlineAt"], "2026-05-02T07:00:00Z");
}

#[tokio::test]
async fn an_imported_day_is_not_contact_and_does_not_change_the_recording_phone() {
    let journey = start_with_no_contact_limit().await;
    journey.advance_minutes(60).await;

    journey.import_day("tablet-at-home").await;

    let after_import = report_contact(&journey, "tablet-at-home").await;
    let after_recorder = report_contact(&journey, "first-phone").await;
    assert_eq!(after_import["lastContactAt"], "2026-05-01T06:00:00Z");
    assert_eq!(after_recorder["lastContactAt"], "2026-05-01T07:00:00Z");
}
