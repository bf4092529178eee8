//! Rules and deserialisers that several request types share. The rules fit `#[garde(custom(...))]`.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer};

/// 2200-01-01T00:00:00Z.
pub const MAX_TIME_MS: i64 = 7_258_118_400_000;

pub fn validate_condition(is_valid: bool, reason: &str) -> garde::Result {
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new(reason))
    }
}

/// Every stored string needs this rule or one that includes it: `text` columns cannot hold U+0000.
pub fn validate_text<C>(text: &str, _context: &C) -> garde::Result {
    validate_condition(!text.contains('\0'), "must not contain U+0000")
}

pub fn validate_non_blank_text<C>(text: &str, context: &C) -> garde::Result {
    validate_condition(!text.trim().is_empty(), "must not be blank")?;
    validate_text(text, context)
}

pub fn validate_email<C>(email: &str, _context: &C) -> garde::Result {
    let address = email.trim().parse::<lettre::Address>();
    // A quoted local part is valid, but a relay may refuse it.
    validate_condition(
        email.len() <= 254
            && !email.contains('"')
            && address.is_ok_and(|address| address.domain().contains('.')),
        "must be an e-mail address",
    )
}

pub fn validate_time<C>(time: &DateTime<Utc>, _context: &C) -> garde::Result {
    validate_condition(
        (0..=MAX_TIME_MS).contains(&time.timestamp_millis()),
        "must be between the years 1970 and 2200",
    )
}

pub fn validate_time_zone<C>(name: &str, _context: &C) -> garde::Result {
    validate_condition(
        name.parse::<chrono_tz::Tz>().is_ok(),
        "must be an IANA time zone name",
    )
}

/// For a clearable text field of a PATCH: absent is `None`, and `null` is the empty string.
pub fn deserialize_null_as_empty<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Some(Option::deserialize(deserializer)?.unwrap_or_default()))
}

/// Unlike JSON, a text part can hold NaN, which passes a range check.
pub fn validate_number<C>(value: &f64, _context: &C) -> garde::Result {
    validate_condition(!value.is_nan(), "must be a number")
}
