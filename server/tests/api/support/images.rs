//! Image files, and uploads of them.

use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::{Entity, START_TIME, override_fields};
use super::{Client, Response};

pub const MULTIPART_TYPE: &str = "multipart/form-data; boundary=test-boundary";

pub fn build_jpeg(width_px: u32, height_px: u32) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    RgbImage::from_pixel(width_px, height_px, Rgb([40, 120, 200]))
        .write_to(&mut file, ImageFormat::Jpeg)
        .unwrap();
    file.into_inner()
}

/// `byteCount` is the size of `file`, unless `fields` has it.
pub fn build_multipart(fields: &Value, file: &[u8]) -> Vec<u8> {
    let fields = override_fields(json!({ "byteCount": file.len() }), fields);
    let mut parts: Vec<(&str, Vec<u8>)> = Vec::new();
    for (name, value) in fields.as_object().unwrap() {
        let text = value.as_str().map_or(value.to_string(), str::to_owned);
        parts.push((name, text.into_bytes()));
    }
    parts.push(("file", file.to_vec()));

    let mut body = Vec::new();
    for (name, content) in parts {
        let header =
            format!("--test-boundary\r\nContent-Disposition: form-data; name=\"{name}\"\r\n\r\n");
        body.extend([header.as_bytes(), &content, b"\r\n"].concat());
    }
    body.extend(b"--test-boundary--\r\n");
    body
}

/// The fields of a new camera photo, with the top-level fields of `overrides`.
pub fn build_photo(trip: &Entity, overrides: &Value) -> Value {
    let photo = json!({
        "id": Uuid::new_v4(),
        "tripId": trip.id,
        "lat": 43.0,
        "lon": -2.0,
        "takenAt": START_TIME,
        "source": "camera",
    });
    override_fields(photo, overrides)
}

impl Client {
    pub async fn post_image(&self, path: &str, fields: &Value, file: &[u8]) -> Response {
        self.with_header("content-type", MULTIPART_TYPE)
            .send("POST", path, build_multipart(fields, file))
            .await
    }

    /// Uploads a small image with these fields.
    pub async fn post_photo(&self, fields: &Value) -> Response {
        self.post_image("/media", fields, &build_jpeg(16, 8)).await
    }

    pub async fn create_photo(&self, trip: &Entity, overrides: &Value) -> Value {
        self.post_photo(&build_photo(trip, overrides))
            .await
            .expect_ok()
    }
}
