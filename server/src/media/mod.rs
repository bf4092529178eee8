//! Uploaded images: receiving, re-encoding, storing, serving and removing them.
//!
//! A resource that has images takes an `Uploader` and an [`ImageUpload`] on a route with
//! [`create_upload_limit`], calls [`store_image`], and calls [`retain_directory`] in the transaction
//! that inserts its row. An `enqueue_media_deletion` trigger on its table removes the files with
//! the row.

mod deletions;
pub mod photos;
mod pipeline;
mod storage;
mod upload;

use std::path::PathBuf;

pub use deletions::{reserve_directory, retain_directory, sweep_deleted_media};
pub use photos::router;
pub use storage::{
    ImageSize, JpegFile, StoredImage, get_image_path, serve_file, serve_image, store_image,
};
pub use upload::{ImageFields, ImageUpload, create_upload_limit};

#[derive(clap::Args)]
pub struct MediaSettings {
    /// Directory of uploaded and rendered files, shared by all instances
    #[arg(long, env, default_value = "/var/lib/daymark/media")]
    pub media_directory: PathBuf,
}
