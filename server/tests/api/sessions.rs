use axum::Router;
use axum::routing::get;
use chrono::TimeDelta;
use daymark_server::auth::{AuthUserAllowingExpired, create_session};

use crate::support::fixtures::{build_batch, build_points};
use crate::support::{Access, AccessRule, Client, TestApp};

pub fn list_access_rules() -> Vec<AccessRule> {
    vec![AccessRule::new(Access::Account, "DELETE /auth/session")]
}

#[tokio::test]
async fn signing_out_leaves_other_sessions_valid() {
    let (app, first_phone) = TestApp::start_signed_in().await;
    let second_phone = app.sign_in("owner@example.com").await;

    first_phone.delete("/auth/session").await.expect_ok();

    first_phone
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    second_phone.get("/me").await.expect_ok();
}

#[tokio::test]
async fn a_session_outlasts_a_six_month_hike_however_old_it_is() {
    let (app, owner) = TestApp::start_signed_in().await;

    for _ in 0..3 {
        app.fakes.clock.advance(TimeDelta::days(300));
        owner.get("/me").await.expect_ok();
    }
}

#[tokio::test]
async fn a_batch_refused_for_an_expired_session_is_accepted_after_signing_in_again() {
    let (app, owner) = TestApp::start_signed_in().await;
    let (_, day) = owner.create_trip_with_day().await;
    let (path, batch) = (
        format!("{}/points", day.path),
        build_batch(&build_points(1..=3)),
    );
    app.fakes.clock.advance(TimeDelta::days(366));

    owner
        .post(&path, batch.clone())
        .await
        .expect_error(401, "unauthorized");
    app.sign_in("owner@example.com")
        .await
        .post(&path, batch)
        .await
        .expect_ok();

    assert_eq!(app.count_rows("track_points").await, 3);
}

#[tokio::test]
async fn the_lenient_extractor_accepts_an_expired_session_but_not_a_revoked_one() {
    let (app, owner) = TestApp::start_signed_in().await;
    let user_id = owner.get("/me").await.expect_ok()["id"]
        .as_str()
        .unwrap()
        .to_owned();
    let token = create_session(&app.state, user_id.parse().unwrap())
        .await
        .unwrap()
        .token;
    let router = Router::new().route(
        "/",
        get(async |user: AuthUserAllowingExpired| user.id.to_string()),
    );
    let client = Client::new(router.with_state(app.state.clone())).with_token(&token);

    app.fakes.clock.advance(TimeDelta::days(366));
    assert_eq!(client.get("/").await.get_text(), user_id);

    app.anonymous
        .with_token(&token)
        .delete("/auth/session")
        .await
        .expect_ok();
    client.get("/").await.expect_error(401, "unauthorized");
}
