//! Trail Reels: the owner's requests, and the jobs that render them with `daymark-reel`.

mod description;
mod handlers;
mod job;
mod job_queries;
mod queries;
mod tiles;
mod types;

use std::path::PathBuf;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use job::{RENDER_QUEUE, delete_expired_reels, recover_interrupted_reels};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::request_reel))
        .routes(routes!(handlers::get_reel))
        .routes(routes!(handlers::get_reel_video))
}

#[derive(clap::Args)]
pub struct ReelSettings {
    /// The ffmpeg executable, built with libx264
    #[arg(long, env, default_value = "ffmpeg")]
    ffmpeg_path: PathBuf,

    /// Seconds after which ffmpeg is stopped and the render fails
    #[arg(long, env, default_value_t = 300, value_parser = clap::value_parser!(u64).range(1..=1800))]
    reel_timeout_s: u64,

    /// Seconds after which a render goes on without the missing tiles
    #[arg(long, env, default_value_t = 40, value_parser = clap::value_parser!(u64).range(1..=600))]
    reel_tile_timeout_s: u64,

    /// Renders that one account may start in 24 hours
    #[arg(long, env, default_value_t = 30)]
    reel_renders_per_account: u32,

    /// Address of 512-pixel raster tiles for reels, with {z}, {x} and {y}
    #[arg(long, env, hide_env_values = true, requires = "reel_tile_attribution")]
    #[arg(value_parser = crate::pages::parse_tile_template)]
    reel_tile_url: Option<String>,

    /// Credit that the provider of those tiles requires
    #[arg(long, env, requires = "reel_tile_url")]
    reel_tile_attribution: Option<String>,
}

fn get_video_path(state: &AppState, directory: &str) -> PathBuf {
    let root = &state.settings.media.media_directory;
    root.join(directory).join("reel.mp4")
}
