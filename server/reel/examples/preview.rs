//! Renders frames or the video of a description in a JSON file, for work on the design.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::Result;
use clap::{Parser, Subcommand};
use daymark_reel::{
    Encoder, FRAME_HEIGHT, FRAME_WIDTH, FrameRenderer, ReelDescription, TileId, TileImages,
    list_tiles, render_reel,
};
use image::RgbaImage;

#[derive(Parser)]
struct Arguments {
    description_path: PathBuf,
    /// Holds tiles as z/x/y.jpg.
    #[arg(long)]
    tile_directory: Option<PathBuf>,
    #[command(subcommand)]
    action: Action,
}

#[derive(Subcommand)]
enum Action {
    /// Prints the z/x/y.jpg of each tile that the reel shows.
    Tiles,
    /// Writes the given frames (0 to 359) as PNG files.
    Frames {
        output_directory: PathBuf,
        frame_indexes: Vec<usize>,
    },
    /// Writes the MP4 file.
    Video { output_path: PathBuf },
}

fn main() -> Result<()> {
    let arguments = Arguments::parse();
    let description: ReelDescription =
        serde_json::from_slice(&fs::read(&arguments.description_path)?)?;
    let tile_ids = list_tiles(&description)?;
    let tile_images = arguments
        .tile_directory
        .map(|directory| read_tiles(&directory, &tile_ids))
        .unwrap_or_default();

    match arguments.action {
        Action::Tiles => {
            for id in tile_ids {
                println!("{}", format_tile_path(id));
            }
        }
        Action::Frames {
            output_directory,
            frame_indexes,
        } => {
            fs::create_dir_all(&output_directory)?;
            let mut renderer = FrameRenderer::new(&description, &tile_images)?;
            let mut frame = RgbaImage::new(FRAME_WIDTH.into(), FRAME_HEIGHT.into());
            for frame_index in frame_indexes {
                renderer.draw_frame(frame_index, &mut frame)?;
                frame.save(output_directory.join(format!("{frame_index:03}.png")))?;
            }
        }
        Action::Video { output_path } => {
            render_reel(
                &description,
                &tile_images,
                &Encoder {
                    ffmpeg_path: "ffmpeg".into(),
                    timeout: std::time::Duration::MAX,
                },
                &output_path,
                |_| {},
            )?;
        }
    }
    Ok(())
}

fn format_tile_path(TileId { z, x, y }: TileId) -> String {
    format!("{z}/{x}/{y}.jpg")
}

fn read_tiles(directory: &Path, ids: &[TileId]) -> TileImages {
    ids.iter()
        .filter_map(|&id| Some((id, fs::read(directory.join(format_tile_path(id))).ok()?)))
        .collect()
}
