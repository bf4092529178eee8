//! Reads a multipart request that holds one image.

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use url::form_urlencoded;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::http::extract::{describe_body_error, describe_malformed_request, parse_form};
use crate::http::uploader::{MAX_UPLOAD_BYTES, parse_content_length};

/// The layer that a route needs to take an [`ImageUpload`].
pub fn create_upload_limit() -> DefaultBodyLimit {
    DefaultBodyLimit::max(MAX_UPLOAD_BYTES)
}

/// The parts that every image upload has, besides those of its resource.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ImageFields {
    /// The size of `file`. A truncated JPEG would otherwise decode as a partly grey image.
    byte_count: usize,
    /// A JPEG, PNG or WebP image.
    #[serde(default)]
    #[schema(value_type = String, format = Binary, required)]
    #[expect(dead_code, reason = "only describes the part, which is read as bytes")]
    file: (),
}

/// A complete `file` part, with the other parts deserialised and validated as `T`.
pub struct ImageUpload<T> {
    pub fields: T,
    pub file: Bytes,
}

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S>
    for ImageUpload<T>
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        require_declared_length_within_limit(&request)?;
        let multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| describe_malformed_request(&rejection.body_text()))?;
        let (form, file) = read_parts(multipart)
            .await
            .map_err(|error| describe_body_error(error.status(), error.body_text()))?;
        let file = file.ok_or_else(|| ApiError::invalid_field("file", "is required"))?;

        let ImageFields { byte_count, .. } = parse_form(&form)?;
        if file.len() != byte_count {
            return Err(ApiError::new(
                StatusCode::UNPROCESSABLE_ENTITY,
                "image_truncated",
                format!(
                    "byteCount is {byte_count}, but file has {} bytes",
                    file.len()
                ),
            ));
        }
        let fields = parse_form(&form)?;
        Ok(Self { fields, file })
    }
}

/// Refuses an oversized upload before any of its body is read.
fn require_declared_length_within_limit(request: &Request) -> ApiResult<()> {
    match parse_content_length(request.headers()) {
        Some(length) if length > MAX_UPLOAD_BYTES => Err(describe_body_error(
            StatusCode::PAYLOAD_TOO_LARGE,
            format!("body must have at most {MAX_UPLOAD_BYTES} bytes, got {length}"),
        )),
        _ => Ok(()),
    }
}

/// Returns the text parts as a URL-encoded form, and the `file` part.
async fn read_parts(mut multipart: Multipart) -> Result<(String, Option<Bytes>), MultipartError> {
    let mut pairs = Vec::new();
    let mut file = None;
    while let Some(part) = multipart.next_field().await? {
        match part.name().unwrap_or_default().to_owned() {
            name if name == "file" => file = Some(part.bytes().await?),
            name => pairs.push((name, part.text().await?)),
        }
    }
    let form = form_urlencoded::Serializer::new(String::new())
        .extend_pairs(pairs)
        .finish();
    Ok((form, file))
}
