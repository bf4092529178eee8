use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use moxcms::ColorProfile;
use serde_json::json;

use crate::support::images::{MULTIPART_TYPE, build_jpeg, build_multipart, build_photo};
use crate::support::{Response, TestApp};

/// A TIFF structure with orientation 6 (turn a quarter clockwise), followed by private text.
const EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0private";

fn encode_jpeg(image: &RgbImage, configure: impl Fn(&mut JpegEncoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut file, 100);
    configure(&mut encoder);
    encoder.encode_image(image).unwrap();
    file
}

fn build_rotated_jpeg() -> Vec<u8> {
    let white_left_half = RgbImage::from_fn(32, 16, |x, _| Rgb([if x < 16 { 255 } else { 0 }; 3]));
    encode_jpeg(&white_left_half, |encoder| {
        encoder.set_exif_metadata(EXIF.to_vec()).unwrap();
    })
}

/// Returns the display image and the thumbnail, as served.
async fn upload_and_fetch(file: &[u8]) -> [Response; 2] {
    let (_app, client) = TestApp::start_signed_in().await;
    let fields = build_photo(&client.create_trip().await, &json!({}));
    let photo = client.post_image("/media", &fields, file).await.expect_ok();
    [
        client.get(photo["url"].as_str().unwrap()).await,
        client.get(photo["thumbnailUrl"].as_str().unwrap()).await,
    ]
}

fn decode_image(response: Response) -> RgbImage {
    let Response { headers, body, .. } = response;
    assert_eq!(headers["content-type"], "image/jpeg");
    image::load_from_memory(&body).unwrap().into_rgb8()
}

#[tokio::test]
async fn a_rotated_photo_is_served_upright() {
    for image in upload_and_fetch(&build_rotated_jpeg())
        .await
        .map(decode_image)
    {
        assert_eq!(image.dimensions(), (16, 32));
        assert!(image[(8, 4)][0] > 240 && image[(8, 28)][0] < 15);
    }
}

#[tokio::test]
async fn no_served_image_has_metadata() {
    for response in upload_and_fetch(&build_rotated_jpeg()).await {
        assert_eq!(response.status, 200);
        assert!(!response.get_text().contains("Exif") && !response.get_text().contains("private"));
    }
}

#[tokio::test]
async fn a_large_image_is_reduced_to_both_sizes() {
    let images = upload_and_fetch(&build_jpeg(2560, 20))
        .await
        .map(decode_image);

    assert_eq!(
        images.map(|image| image.dimensions()),
        [(2048, 16), (640, 5)]
    );
}

#[tokio::test]
async fn display_p3_is_converted_to_srgb() {
    let profile = ColorProfile::new_display_p3().encode().unwrap();
    let file = encode_jpeg(
        &RgbImage::from_pixel(8, 8, Rgb([200, 100, 50])),
        |encoder| {
            encoder.set_icc_profile(profile.clone()).unwrap();
        },
    );

    let [image, _] = upload_and_fetch(&file).await.map(decode_image);

    let Rgb(actual) = image[(4, 4)];
    let expected = [215, 93, 31];
    assert!(
        (0..3).all(|index| actual[index].abs_diff(expected[index]) <= 4),
        "{actual:?}"
    );
}

#[tokio::test]
async fn transparent_pixels_become_white() {
    let mut file = Cursor::new(Vec::new());
    let transparent = RgbaImage::from_pixel(8, 8, Rgba([0; 4]));
    transparent.write_to(&mut file, ImageFormat::Png).unwrap();

    let [image, _] = upload_and_fetch(file.get_ref()).await.map(decode_image);

    assert_eq!(image[(4, 4)], Rgb([255; 3]));
}

#[tokio::test]
async fn an_unusable_file_is_refused_with_its_cause_and_stores_nothing() {
    let (app, client) = TestApp::start_signed_in().await;
    let fields = build_photo(&client.create_trip().await, &json!({}));
    let mut oversized = build_jpeg(8, 8);
    let frame_index = oversized
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    // The frame header's height and width become 8,192.
    oversized[frame_index + 5..][..4].copy_from_slice(&[0x20, 0, 0x20, 0]);

    for (file, status, code) in [
        (b"plain text".to_vec(), 422, "image_unsupported"),
        (Vec::new(), 422, "image_unsupported"),
        (build_jpeg(8, 8)[..30].to_vec(), 422, "image_corrupt"),
        (oversized, 422, "image_too_large"),
        (vec![0; 20 * 1024 * 1024], 413, "body_too_large"),
    ] {
        client
            .post_image("/media", &fields, &file)
            .await
            .expect_error(status, code);
    }

    assert_eq!(app.directory.count_files(), 0);
}

#[tokio::test]
async fn a_file_shorter_than_its_byte_count_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;
    let file = build_jpeg(64, 64);
    let fields = build_photo(
        &client.create_trip().await,
        &json!({ "byteCount": file.len() }),
    );

    let response = client
        .post_image("/media", &fields, &file[..file.len() - 20])
        .await;

    response.expect_error(422, "image_truncated");
}

#[tokio::test]
async fn an_interrupted_request_gets_a_status_that_the_phone_retries() {
    let (_app, client) = TestApp::start_signed_in().await;
    let fields = build_photo(&client.create_trip().await, &json!({}));
    let mut body = build_multipart(&fields, &build_jpeg(64, 64));
    body.truncate(body.len() - 100);

    let client = client.with_header("content-type", MULTIPART_TYPE);

    client
        .send("POST", "/media", body)
        .await
        .expect_error(408, "body_incomplete");
}
