//! What all browser pages share. A page's template extends `pages/layout.html`, its handler returns
//! [`render_page`], and its script and styles are built from `web/pages/NAME/`.

mod assets;
mod render;
mod tiles;

use std::path::PathBuf;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub use render::{render_not_found, render_notice, render_page};
pub use tiles::{TileSettings, parse_tile_template};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/assets/{*path}", get(assets::serve_asset))
}

#[derive(clap::Args)]
pub struct PageSettings {
    /// Output directory of `npm run build:web`
    #[arg(long, env, default_value = "build/web")]
    pub web_directory: PathBuf,

    #[command(flatten)]
    pub tiles: TileSettings,
}
