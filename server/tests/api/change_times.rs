//! A `changedAtMs` from a clock that is far in the future.

use chrono::TimeDelta;
use serde_json::json;

use crate::support::TestApp;

const TEN_YEARS_S: i64 = 10 * 365 * 24 * 3600;

#[tokio::test]
async fn a_change_from_the_future_yields_to_a_later_change() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (trip, day) = owner.create_trip_with_day().await;
    let targets = [
        (trip.path.as_str(), "name"),
        (day.path.as_str(), "note"),
        ("/me", "displayName"),
    ];
    for (path, field) in targets {
        let fields = json!({ field: "First" });
        owner.change_fields(path, TEN_YEARS_S, fields).await;
    }
    app.fakes.clock.advance(TimeDelta::minutes(10));

    for (path, field) in targets {
        let fields = json!({ field: "Second" });
        let entity = owner.change_fields(path, 600, fields).await;
        assert_eq!(entity[field], "Second", "{path}");
    }
}

#[tokio::test]
async fn changes_from_the_future_apply_in_their_order_of_arrival() {
    let (_app, owner) = TestApp::start_signed_in().await;
    let (_trip, day) = owner.create_trip_with_day().await;

    for (offset_s, state) in [(TEN_YEARS_S, "paused"), (TEN_YEARS_S + 1, "ended")] {
        let fields = json!({ "state": state });
        let entity = owner.change_fields(&day.path, offset_s, fields).await;
        assert_eq!(entity["state"], state);
    }
}
