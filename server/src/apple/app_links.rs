//! Any app can claim a custom scheme, start its own sign-in and receive the result. So a sign-in
//! returns through an HTTPS link, which iOS and Android hand only to the app that this server names.

use askama::Template;
use axum::Json;
use axum::extract::{RawQuery, State};
use axum::http::StatusCode;
use axum::response::{Redirect, Response};
use serde_json::{Value, json};

use super::{APP_LINK_PATH, CONTINUE_PATH};
use crate::error::ApiResult;
use crate::pages::render_page;
use crate::state::AppState;

const FINGERPRINT_BYTE_COUNT: usize = 32;

#[derive(clap::Args)]
pub struct AppLinkSettings {
    /// The app's iOS bundle id and Android package name
    #[arg(long, env, default_value = "app.daymark.mobile")]
    pub daymark_application_id: String,

    /// Comma-separated SHA-256 fingerprints of the certificates that sign the Android app
    #[arg(long, env, value_delimiter = ',', value_parser = parse_fingerprint)]
    pub android_certificate_fingerprints: Vec<String>,
}

fn parse_fingerprint(text: &str) -> Result<String, &'static str> {
    let pairs: Vec<&str> = text.trim().split(':').collect();
    let is_hex_byte = |pair: &&str| hex::decode(pair).is_ok_and(|bytes| bytes.len() == 1);
    (pairs.len() == FINGERPRINT_BYTE_COUNT && pairs.iter().all(is_hex_byte))
        .then(|| text.trim().to_uppercase())
        .ok_or("each of ANDROID_CERTIFICATE_FINGERPRINTS must be 32 hexadecimal bytes, separated by colons")
}

/// `ASWebAuthenticationSession` allows an HTTPS callback only to the apps under `webcredentials`.
pub async fn get_ios_association(State(state): State<AppState>) -> Json<Value> {
    let bundle_id = &state.settings.app_links.daymark_application_id;
    let app_ids: Vec<String> = (state.apple.iter())
        .map(|client| format!("{}.{bundle_id}", client.options.team_id))
        .collect();
    Json(json!({ "webcredentials": { "apps": app_ids } }))
}

pub async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    let settings = &state.settings.app_links;
    Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.daymark_application_id,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }]))
}

#[derive(Template)]
#[template(path = "pages/continue_sign_in.html")]
struct ContinuePage {
    app_link: String,
}

/// A browser loads the app's link itself if no tap led to it. It would also keep a link from there
/// to the same path, so the page with the button has a path of its own.
pub async fn redirect_to_continue_page(RawQuery(query): RawQuery) -> Redirect {
    Redirect::to(&format!("{CONTINUE_PATH}?{}", query.unwrap_or_default()))
}

pub async fn get_continue_page(
    State(state): State<AppState>,
    RawQuery(query): RawQuery,
) -> ApiResult<Response> {
    let app_link = format!("{APP_LINK_PATH}?{}", query.unwrap_or_default());
    render_page(&state, StatusCode::OK, &ContinuePage { app_link })
}
