//! An image is a directory of its own, `ACCOUNT_ID/PARENT/RANDOM_ID`, with one file per size.
//! No row names that directory until its files are on disk, so a partial file is never served.

use std::path::{Path, PathBuf};

use anyhow::Context;
use axum::body::{Body, Bytes};
use axum::extract::Request;
use axum::http::{HeaderValue, header};
use axum::response::Response;
use serde::Deserialize;
use tokio::fs::File;
use tokio::io::AsyncWriteExt;
use tower_http::services::ServeFile;
use utoipa::ToSchema;
use uuid::Uuid;

use super::pipeline::process_image;
use super::reserve_directory;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ImageSize {
    /// At most 2,048 pixels on the longer side.
    Display,
    /// At most 640 pixels on the longer side.
    Thumbnail,
}

/// The body of an image response.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct JpegFile(pub Vec<u8>);

pub struct StoredImage {
    /// Relative to `MEDIA_DIRECTORY`.
    pub directory: String,
    pub width_px: i32,
    pub height_px: i32,
}

pub fn get_image_path(state: &AppState, directory: &str, size: ImageSize) -> PathBuf {
    let file_name = match size {
        ImageSize::Display => "display.jpg",
        ImageSize::Thumbnail => "thumbnail.jpg",
    };
    let root = &state.settings.media.media_directory;
    root.join(directory).join(file_name)
}

/// Re-encodes `file` and writes it durably. `parent` is a trip's id, or a lower-case name for
/// images that belong to no trip. The files are removed later unless `retain_directory` commits.
pub async fn store_image(
    state: &AppState,
    owner_id: Uuid,
    parent: &str,
    file: Bytes,
) -> ApiResult<StoredImage> {
    let image = process_image(file).await?;
    let directory = reserve_directory(state, owner_id, parent).await?;
    for (size, jpeg) in [
        (ImageSize::Display, &image.display),
        (ImageSize::Thumbnail, &image.thumbnail),
    ] {
        write_file(&get_image_path(state, &directory, size), jpeg)
            .await
            .context("cannot write to MEDIA_DIRECTORY")?;
    }
    // A new entry survives a power failure only once the directory that lists it is synchronised.
    for ancestor in Path::new(&directory).ancestors() {
        let path = state.settings.media.media_directory.join(ancestor);
        File::open(path).await?.sync_all().await?;
    }
    Ok(StoredImage {
        directory,
        width_px: image.width_px.try_into()?,
        height_px: image.height_px.try_into()?,
    })
}

async fn write_file(path: &Path, contents: &[u8]) -> std::io::Result<()> {
    let mut file = File::create_new(path).await?;
    file.write_all(contents).await?;
    // tokio reports a failed write at the next flush, and `sync_all` does not.
    file.flush().await?;
    file.sync_all().await
}

/// The caller has checked access.
pub async fn serve_image(
    state: &AppState,
    directory: &str,
    size: ImageSize,
    request: Request,
) -> ApiResult<Response> {
    serve_file(&get_image_path(state, directory, size), request).await
}

/// Honours a Range header. A browser revalidates each use, so losing access takes effect.
pub async fn serve_file(path: &Path, request: Request) -> ApiResult<Response> {
    let mut service = ServeFile::new(path);
    let mut response = service.try_call(request).await?.map(Body::new);
    response.headers_mut().insert(
        header::CACHE_CONTROL,
        HeaderValue::from_static("private, no-cache"),
    );
    Ok(response)
}
