//! Extractors that deserialise and validate input, and whose errors name the refused field.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::path::ErrorKind;
use axum::extract::rejection::PathRejection;
use axum::extract::{FromRequest, FromRequestParts, Path, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

pub struct ValidJson<T>(pub T);
pub struct ValidQuery<T>(pub T);
pub struct ValidPath<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Self> {
        parse_valid_json(&read_body(request).await?).map(Self)
    }
}

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequestParts<S>
    for ValidQuery<T>
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        parse_form(parts.uri.query().unwrap_or_default()).map(Self)
    }
}

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for ValidPath<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match Path::from_request_parts(parts, state).await {
            Ok(Path(value)) => Ok(Self(value)),
            Err(PathRejection::FailedToDeserializePathParams(error)) => Err(match error.kind() {
                ErrorKind::DeserializeError { key, .. }
                | ErrorKind::ParseErrorAtKey { key, .. }
                | ErrorKind::InvalidUtf8InPathParam { key } => {
                    ApiError::invalid_field(key, error.kind())
                }
                kind => describe_malformed_request(kind),
            }),
            Err(rejection) => Err(rejection.into()),
        }
    }
}

/// Reads the whole body, up to the route's limit.
pub(crate) async fn read_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| describe_body_error(rejection.status(), rejection.body_text()))
}

/// An interrupted body is answered with 408, which clients retry.
pub(crate) fn describe_body_error(status: StatusCode, message: String) -> ApiError {
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(status, "body_too_large", message),
        _ => ApiError::new(StatusCode::REQUEST_TIMEOUT, "body_incomplete", message),
    }
}

/// Deserialises and validates URL-encoded fields.
pub(crate) fn parse_form<T: DeserializeOwned + Validate<Context = ()>>(form: &str) -> ApiResult<T> {
    let pairs = url::form_urlencoded::parse(form.as_bytes());
    let fields = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
        .map_err(|error| describe_field_error(&error))?;
    validate_fields(fields)
}

pub(crate) fn parse_valid_json<T: DeserializeOwned + Validate<Context = ()>>(
    body: &[u8],
) -> ApiResult<T> {
    validate_fields(parse_json(body)?)
}

fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    serde_json::from_slice(body).or_else(|error| {
        if !error.is_data() {
            return Err(describe_malformed_request(&error));
        }
        // Tracking the path allocates for every key, so only a refused body pays for it.
        serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_slice(body))
            .map_err(|error| describe_field_error(&error))
    })
}

fn validate_fields<T: Validate<Context = ()>>(value: T) -> ApiResult<T> {
    let errors = value.validate().err().map(garde::Report::into_inner);
    match errors.unwrap_or_default().first() {
        None => Ok(value),
        Some((path, error)) => Err(ApiError::invalid_field(
            &convert_path_to_camel_case(&path.to_string()),
            error,
        )),
    }
}

/// garde reports Rust field names, as in `points[2].alt_m`.
fn convert_path_to_camel_case(path: &str) -> String {
    let components = path.split('.').map(|component| {
        let (name, indices) = component.split_at(component.find('[').unwrap_or(component.len()));
        name.to_lower_camel_case() + indices
    });
    components.collect::<Vec<_>>().join(".")
}

fn describe_field_error<E: Display>(error: &serde_path_to_error::Error<E>) -> ApiError {
    let reason = error.inner().to_string();
    // serde reports a missing field at its parent's path, and names it only in the message.
    let missing_field = reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let is_root = error.path().iter().next().is_none();
    let field = match missing_field {
        Some(name) if is_root => name.to_owned(),
        Some(name) => format!("{}.{name}", error.path()),
        None if is_root => return describe_malformed_request(&reason),
        None => error.path().to_string(),
    };
    ApiError::invalid_field(&field, reason)
}

pub(crate) fn describe_malformed_request(reason: &impl Display) -> ApiError {
    ApiError::new(
        StatusCode::BAD_REQUEST,
        "malformed_request",
        reason.to_string(),
    )
}
