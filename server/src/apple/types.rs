use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::validation::validate_text;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppleSignInStart {
    /// Where the callback sends the browser: `/auth/apple/return` on the server's public URL.
    #[garde(length(max = 256), custom(validate_text))]
    pub redirect_uri: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppleAuthorization {
    /// To be opened in the system browser.
    pub authorization_url: String,
    /// The redirect repeats it, with `code` or `error`.
    pub state: String,
    /// The secret without which `code` is useless. It never passes through the browser.
    pub verifier: String,
}

/// The form that Apple's page posts.
#[derive(Deserialize, Validate)]
pub struct AppleCallback {
    #[garde(length(max = 64), custom(validate_text))]
    pub state: String,
    #[garde(length(max = 1024))]
    pub code: Option<String>,
    #[garde(length(max = 64))]
    pub error: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AppleSignInCompletion {
    #[garde(length(min = 1, max = 1024))]
    pub code: String,
    #[garde(length(max = 64))]
    pub verifier: String,
}
