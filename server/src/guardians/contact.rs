//! A Guardian's contact: an e-mail address, or a phone number with its country code.

use axum::http::StatusCode;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::normalize_email;
use crate::validation::validate_email;

pub fn is_phone_number(contact: &str) -> bool {
    !contact.contains('@')
}

/// Returns a lower-case address or an E.164 number, so that each contact has one spelling.
pub fn normalize_contact(contact: &str) -> String {
    if !is_phone_number(contact) {
        return normalize_email(contact);
    }
    // "(0)" is a trunk prefix, which is not dialled after a country code.
    contact.replace("(0)", "").replace(
        |character: char| character.is_whitespace() || "-.()".contains(character),
        "",
    )
}

pub fn validate_contact<C>(contact: &str, context: &C) -> garde::Result {
    if !is_phone_number(contact) {
        return validate_email(contact, context);
    }
    match normalize_contact(contact).strip_prefix('+') {
        Some(digits)
            if (7..=15).contains(&digits.len())
                && !digits.starts_with('0')
                && digits.bytes().all(|byte| byte.is_ascii_digit()) =>
        {
            Ok(())
        }
        _ => Err(garde::Error::new(
            "must be an e-mail address, or a phone number that starts with + and its country code",
        )),
    }
}

/// Refuses a phone number on a server that cannot send text messages.
pub fn require_reachable_contact(state: &AppState, contact: &str) -> ApiResult<()> {
    if is_phone_number(contact) && state.sms_sender.is_none() {
        let message = "contact must be an e-mail address, since this server has no SMS sender";
        let status = StatusCode::UNPROCESSABLE_ENTITY;
        return Err(ApiError::new(status, "sms_unavailable", message).with_field("contact"));
    }
    Ok(())
}
