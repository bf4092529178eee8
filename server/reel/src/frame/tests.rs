use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use vello_cpu::kurbo::Point;

use super::*;
use crate::description::{Photo, Units};
use crate::fixtures::{build_photo, build_trip, build_varied_trips};
use crate::list_tiles;
use crate::theme::SAFE_AREA;

/// The title, the drawing and the totals, with the transitions between them.
const PHASE_FRAMES: [usize; 7] = [0, 42, 50, 180, 298, 308, 359];
const MAGENTA: Rgba<u8> = Rgba([255, 0, 255, 255]);

fn create_frame() -> RgbaImage {
    RgbaImage::new(FRAME_WIDTH.into(), FRAME_HEIGHT.into())
}

fn render_frame(renderer: &mut FrameRenderer, frame_index: usize) -> RgbaImage {
    let mut frame = create_frame();
    renderer.draw_frame(frame_index, &mut frame).unwrap();
    frame
}

fn encode_magenta_png() -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    RgbImage::from_pixel(256, 256, Rgb([255, 0, 255]))
        .write_to(&mut bytes, ImageFormat::Png)
        .unwrap();
    bytes.into_inner()
}

fn build_magenta_tiles(description: &ReelDescription) -> TileImages {
    let png = encode_magenta_png();
    list_tiles(description)
        .unwrap()
        .into_iter()
        .map(|id| (id, png.clone()))
        .collect()
}

fn count_magenta_pixels(frame: &RgbaImage) -> usize {
    frame.pixels().filter(|&&pixel| pixel == MAGENTA).count()
}

#[test]
fn the_watermark_is_on_every_phase_and_only_with_the_flag() {
    let marked = build_trip(3, 0.05);
    let unmarked = ReelDescription {
        has_watermark: false,
        ..marked.clone()
    };
    let mut renderers = [&marked, &unmarked]
        .map(|description| FrameRenderer::new(description, &TileImages::new()).unwrap());
    let (sun_x, sun_y, sun_color) = (122, 1488, Rgba([0xF2, 0xA0, 0x3D, 0xFF]));

    for frame_index in PHASE_FRAMES {
        let [with, without] = renderers
            .each_mut()
            .map(|renderer| render_frame(renderer, frame_index));
        assert_eq!(with[(sun_x, sun_y)], sun_color, "frame {frame_index}");
        assert_ne!(without[(sun_x, sun_y)], sun_color, "frame {frame_index}");
        for (x, y, pixel) in with.enumerate_pixels() {
            let is_in_watermark = (68..358).contains(&x) && (1436..1520).contains(&y);
            assert!(
                is_in_watermark || *pixel == without[(x, y)],
                "frame {frame_index} at {x}, {y}"
            );
        }
    }
}

#[test]
fn captions_stay_in_the_safe_area() {
    for text in [
        "Up".to_owned(),
        "The long way round the whole coast ".repeat(9),
        "W".repeat(300),
        "北海道一周自転車の旅".repeat(12),
        "رحلة إلى جبال الأطلس ".repeat(9),
        "<b>लाङटाङ</b>\n🏔️ \"%{pts}\" ".repeat(9),
    ] {
        let mut description = build_trip(12, 9.0);
        description.units = Units::Mi;
        description.totals.climb_m = 400_000.0;
        for field in [
            &mut description.title,
            &mut description.subtitle,
            &mut description.days[0].label,
        ] {
            field.clone_from(&text);
        }
        let mut renderer = FrameRenderer::new(&description, &TileImages::new()).unwrap();
        let mut frame = create_frame();
        for frame_index in PHASE_FRAMES {
            renderer.draw_captions(get_frame_time_s(frame_index), 0.0);
            renderer.canvas.composite(&mut frame).unwrap();
        }
        // A glyph may overhang its advance at the sides.
        let area = SAFE_AREA.inflate(12.0, 0.0);
        for (x, y, pixel) in frame.enumerate_pixels() {
            assert!(
                pixel[3] == 0 || area.contains((f64::from(x), f64::from(y))),
                "{text} at {x}, {y}"
            );
        }
    }
}

#[test]
fn every_kind_of_trip_fills_the_frame() {
    for (name, description) in build_varied_trips() {
        let mut renderer = FrameRenderer::new(&description, &TileImages::new()).unwrap();
        for frame_index in [0, 57, 180, 297] {
            let frame = render_frame(&mut renderer, frame_index);
            assert!(
                frame.pixels().all(|pixel| pixel[3] >= 254),
                "{name}, frame {frame_index}"
            );
        }
    }
}

#[test]
fn the_listed_tiles_cover_the_frame() {
    let description = build_trip(3, 0.05);
    let mut renderer =
        FrameRenderer::new(&description, &build_magenta_tiles(&description)).unwrap();
    for frame_index in (54..294).step_by(12) {
        let frame = render_frame(&mut renderer, frame_index);
        assert!(
            (0..1080).all(|x| frame[(x, 1919)] == MAGENTA),
            "frame {frame_index}"
        );
    }
}

#[test]
fn the_followed_map_is_not_blurred_by_panning() {
    let description = build_trip(3, 0.05);
    let mut renderer = FrameRenderer::new(&description, &TileImages::new()).unwrap();
    let [first, second] = [180, 181].map(|index| render_frame(&mut renderer, index));
    let [from, to] = [180, 181].map(|index| renderer.storyboard.cameras[index].transform);
    let shifted = to * from.inverse() * Point::new(100.0, 1700.0);
    let (shifted_x, shifted_y) = (shifted.x.round() as u32, shifted.y.round() as u32);
    for offset in 0..800 {
        assert_eq!(
            first[(100 + offset, 1700)],
            second[(shifted_x + offset, shifted_y)]
        );
    }
}

#[test]
fn the_totals_name_the_day_and_its_date() {
    let [first, second] = ["Day 1 · 12 October", "Day 2 · 13 October"].map(|subtitle| {
        let description = ReelDescription {
            subtitle: subtitle.into(),
            ..build_trip(1, 0.05)
        };
        let mut renderer = FrameRenderer::new(&description, &TileImages::new()).unwrap();
        render_frame(&mut renderer, FRAME_COUNT - 1)
    });
    assert!(first != second);
}

#[test]
fn undecodable_detail_tiles_are_replaced_by_the_overview() {
    let description = build_trip(3, 0.05);
    let mut tiles = build_magenta_tiles(&description);
    let detail_zoom = tiles.keys().map(|id| id.z).max().unwrap();
    for (_, bytes) in tiles.iter_mut().filter(|(id, _)| id.z == detail_zoom) {
        bytes.truncate(10);
    }
    let frame = render_frame(&mut FrameRenderer::new(&description, &tiles).unwrap(), 180);
    assert_eq!(frame[(540, 1800)], MAGENTA);
}

#[test]
fn a_readable_photo_becomes_the_cover_then_a_card_then_a_pin() {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, encode_magenta_png()).unwrap();
    // On a longer trip, the camera leaves the pin behind while the card is open.
    let mut description = build_trip(2, 0.001);
    let readable = Photo {
        path: file.path().into(),
        ..build_photo(&description.days[1], 0)
    };
    description.photos = vec![build_photo(&description.days[0], 0), readable];
    let mut renderer = FrameRenderer::new(&description, &TileImages::new()).unwrap();

    let [cover, before, card, pin] = [0, 160, 195, 250]
        .map(|frame_index| count_magenta_pixels(&render_frame(&mut renderer, frame_index)));
    assert!(cover > 500_000, "{cover}");
    assert_eq!(before, 0);
    assert!(card > 150_000, "{card}");
    assert!((5_000..12_000).contains(&pin), "{pin}");
}
