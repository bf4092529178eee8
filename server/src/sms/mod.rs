//! Sms.
