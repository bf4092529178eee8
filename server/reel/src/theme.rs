//! Frame geometry and colours.

use vello_cpu::kurbo::Rect;
use vello_cpu::peniko::Color;

pub const FRAME_WIDTH: u16 = 1080;
pub const FRAME_HEIGHT: u16 = 1920;
pub const FRAME_RECT: Rect = Rect::new(0.0, 0.0, FRAME_WIDTH as f64, FRAME_HEIGHT as f64);

/// Video apps cover the top 250 px and the bottom 400 px with their own controls.
pub const SAFE_AREA: Rect = Rect::new(68.0, 250.0, 1012.0, 1520.0);

pub const PAPER: Color = Color::from_rgb8(0xF4, 0xEF, 0xE4);
pub const SURFACE: Color = Color::from_rgb8(0xFC, 0xFA, 0xF5);
pub const TEXT_MUTED: Color = Color::from_rgb8(0xC3, 0xCB, 0xCF);
pub const PRIMARY: Color = Color::from_rgb8(0x24, 0x36, 0x3F);
pub const ACCENT: Color = Color::from_rgb8(0x2A, 0x66, 0x50);
pub const SCRIM: Color = Color::from_rgb8(0x08, 0x17, 0x1C);
pub const HEADER: Color = Color::from_rgb8(0x17, 0x33, 0x2C);
pub const LOWLAND: Color = Color::from_rgb8(0x74, 0xA0, 0x4E);
pub const CONTOUR: Color = Color::from_rgb8(0x9A, 0x7B, 0x4F);
pub const TRACK: Color = Color::from_rgb8(0xE4, 0x57, 0x2E);
pub const TRACK_ALTERNATE: Color = Color::from_rgb8(0xF2, 0xA0, 0x3D);
pub const TRACK_CASING: Color = Color::from_rgb8(0x5B, 0x1F, 0x0C);
pub const POSITION: Color = Color::from_rgb8(0x2B, 0x7B, 0xC2);
