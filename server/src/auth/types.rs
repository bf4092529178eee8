use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::users::User;
use crate::validation::validate_email;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInMethods {
    pub has_apple: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailSignInStart {
    #[garde(custom(validate_email))]
    pub email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInCodeSent {
    /// The address, trimmed and in lower case.
    pub email: String,
    pub expires_in_s: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailSignInVerification {
    #[garde(custom(validate_email))]
    pub email: String,
    #[garde(length(equal = 6))]
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct SignIn {
    /// The bearer token of the new session.
    pub token: String,
    pub user: User,
}
