//! The source of the pages' map tiles. With none, tracks are drawn on a blank background.

use serde_json::json;
use url::Url;

const MAPBOX_TEMPLATE: &str =
    "https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x?access_token=";
const MAPBOX_ATTRIBUTION: &str = "© Mapbox © OpenStreetMap";

#[derive(clap::Args)]
pub struct TileSettings {
    /// Public (pk.) Mapbox token for the pages' maps
    #[arg(long, env, hide_env_values = true, value_parser = parse_mapbox_token)]
    mapbox_token: Option<String>,

    /// Address of 512-pixel raster tiles with {z}, {x} and {y}, used instead of Mapbox
    #[arg(long, env, requires = "tile_attribution", value_parser = parse_tile_template)]
    tile_url: Option<String>,

    /// The same for dark mode, which otherwise dims the light tiles
    #[arg(long, env, requires = "tile_url", value_parser = parse_tile_template)]
    tile_url_dark: Option<String>,

    /// Credit that the provider of the tiles requires
    #[arg(long, env, requires = "tile_url")]
    tile_attribution: Option<String>,
}

impl TileSettings {
    /// The value of a map element's `data-tiles` attribute, which `web/map/pageMap.ts` reads.
    pub fn serialize_for_page(&self) -> String {
        let tiles = self.get_light_template().map(|light| {
            json!({
                "light": light,
                "dark": self.tile_url_dark,
                "attribution": self.tile_attribution.as_deref().unwrap_or(MAPBOX_ATTRIBUTION),
            })
        });
        json!(tiles).to_string()
    }

    pub(super) fn list_origins(&self) -> Vec<String> {
        let templates = [self.get_light_template(), self.tile_url_dark.clone()];
        let mut origins: Vec<String> = templates
            .iter()
            .flatten()
            .filter_map(|template| Url::parse(template).ok())
            .map(|url| url.origin().ascii_serialization())
            .collect();
        origins.dedup();
        origins
    }

    fn get_light_template(&self) -> Option<String> {
        let mapbox_template = self
            .mapbox_token
            .as_ref()
            .map(|token| format!("{MAPBOX_TEMPLATE}{token}"));
        self.tile_url.clone().or(mapbox_template)
    }
}

fn parse_mapbox_token(text: &str) -> anyhow::Result<String> {
    // Anyone can read a page's source.
    anyhow::ensure!(
        text.starts_with("pk."),
        "must be a public token, which starts with \"pk.\""
    );
    Ok(text.to_owned())
}

pub fn parse_tile_template(text: &str) -> anyhow::Result<String> {
    let is_http = matches!(Url::parse(text)?.scheme(), "http" | "https");
    anyhow::ensure!(
        is_http
            && ["{z}", "{x}", "{y}"]
                .iter()
                .all(|placeholder| text.contains(placeholder)),
        "must be an http or https address with {{z}}, {{x}} and {{y}}"
    );
    Ok(text.to_owned())
}
