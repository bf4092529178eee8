//! Runs the renderer against ffmpeg and ffprobe on the PATH.
#![cfg(test)]

use std::fs;
use std::process::Command;
use std::time::Duration;

use daymark_reel::{Encoder, ReelDescription, TileImages, render_reel};
use serde_json::{Value, json};

fn build_description() -> ReelDescription {
    serde_json::from_value(json!({
        "title": "-vf 'drawtext=%{pts}' <b>\n🏔️",
        "subtitle": "12 October 2026",
        "days": [{
            "index": 1,
            "label": "to Rimche",
            "lines": [[{ "lat": 28.16, "lon": 85.34 }, { "lat": 28.15, "lon": 85.42 }]],
            "distance_m": 7900,
            "climb_m": 1428,
        }],
        "passive_lines": [],
        "totals": { "distance_m": 7900, "climb_m": 1428, "moving_time_s": 18600 },
        "photos": [],
        "units": "km",
        "has_watermark": true,
        "attribution": "",
    }))
    .unwrap()
}

fn build_encoder(ffmpeg_path: &str) -> Encoder {
    Encoder {
        ffmpeg_path: ffmpeg_path.into(),
        timeout: Duration::MAX,
    }
}

/// Returns the error, after checking that the previous output is the only file left.
fn render_with_failure(ffmpeg_path: &str) -> String {
    let output_directory = tempfile::tempdir().unwrap();
    let output_path = output_directory.path().join("reel.mp4");
    fs::write(&output_path, "previous").unwrap();

    let result = render_reel(
        &build_description(),
        &TileImages::new(),
        &build_encoder(ffmpeg_path),
        &output_path,
        |_| {},
    );

    assert_eq!(fs::read_dir(&output_directory).unwrap().count(), 1);
    assert_eq!(fs::read_to_string(&output_path).unwrap(), "previous");
    result.unwrap_err().to_string()
}

#[test]
fn encodes_twelve_seconds_of_vertical_h264() {
    let output_directory = tempfile::tempdir().unwrap();
    let output_path = output_directory.path().join("reel.mp4");
    let mut fractions = Vec::new();
    render_reel(
        &build_description(),
        &TileImages::new(),
        &build_encoder("ffmpeg"),
        &output_path,
        |fraction| {
            fractions.push(fraction);
        },
    )
    .unwrap();

    let probe = Command::new("ffprobe")
        .args(["-show_streams", "-of", "json"])
        .arg(&output_path)
        .output()
        .unwrap();
    let report: Value = serde_json::from_slice(&probe.stdout).unwrap();
    let expected = json!({
        "codec_name": "h264", "pix_fmt": "yuv420p", "width": 1080, "height": 1920,
        "duration": "12.000000", "nb_frames": "360", "avg_frame_rate": "30/1",
        "color_range": "tv", "color_space": "bt709", "color_primaries": "bt709", "color_transfer": "bt709",
    });
    for (key, value) in expected.as_object().unwrap() {
        assert_eq!(&report["streams"][0][key], value, "{key}");
    }

    let bytes = fs::read(&output_path).unwrap();
    let find_atom = |name: &[u8]| bytes.windows(4).position(|window| window == name).unwrap();
    assert!(find_atom(b"moov") < find_atom(b"mdat"), "fast start");
    assert!(bytes.len() < 12_000_000);
    assert!(fractions.is_sorted());
    assert_eq!(fractions.last(), Some(&1.0));
}

#[test]
fn reports_a_missing_ffmpeg() {
    assert_eq!(
        render_with_failure("/missing/ffmpeg"),
        "cannot start ffmpeg at /missing/ffmpeg"
    );
}

#[test]
fn reports_the_status_of_a_failing_ffmpeg() {
    assert!(render_with_failure("false").starts_with("ffmpeg failed with exit status: 1"));
}

#[test]
fn reports_an_ffmpeg_that_exits_without_reading() {
    assert_eq!(
        render_with_failure("true"),
        "ffmpeg exited before reading every frame"
    );
}
