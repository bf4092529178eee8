use std::sync::Arc;
use std::time::Duration;

use daymark_reel::{ReelDescription, TileId, TileImages, list_tiles};
use reqwest::{Client, StatusCode};
use tokio::sync::Semaphore;
use tokio::task::JoinSet;
use tokio::time::timeout;

const CONCURRENT_REQUEST_COUNT: usize = 6;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);

pub struct FetchedTiles {
    pub images: TileImages,
    /// False if a tile failed for a reason that may pass. A tile that does not exist is not one.
    pub is_complete: bool,
}

/// Returns the tiles that arrive within `total_timeout`. Without `url_template`, there are none.
pub async fn fetch_tiles(
    url_template: Option<&str>,
    description: &ReelDescription,
    total_timeout: Duration,
) -> anyhow::Result<FetchedTiles> {
    let mut tiles = FetchedTiles {
        images: TileImages::new(),
        is_complete: true,
    };
    let Some(url_template) = url_template else {
        return Ok(tiles);
    };
    let client = Client::builder()
        .user_agent("Daymark")
        .timeout(REQUEST_TIMEOUT)
        .build()?;
    let permits = Arc::new(Semaphore::new(CONCURRENT_REQUEST_COUNT));
    let mut requests = JoinSet::new();
    for id in list_tiles(description)? {
        let (client, permits) = (client.clone(), permits.clone());
        let url = format_tile_url(url_template, id);
        requests.spawn(timeout(total_timeout, async move {
            let _permit = permits.acquire().await;
            fetch_tile(&client, &url).await.map(|image| (id, image))
        }));
    }
    // The errors are not logged: they hold the address, which has a position and may have a key.
    for result in requests.join_all().await {
        match result {
            Ok(Ok((id, image))) => tiles.images.extend([(id, image)]),
            Ok(Err(error)) if error.status() == Some(StatusCode::NOT_FOUND) => {}
            _ => tiles.is_complete = false,
        }
    }
    if !tiles.is_complete {
        tracing::warn!("REEL_TILE_URL did not deliver every tile");
    }
    Ok(tiles)
}

fn format_tile_url(url_template: &str, TileId { z, x, y }: TileId) -> String {
    url_template
        .replace("{z}", &z.to_string())
        .replace("{x}", &x.to_string())
        .replace("{y}", &y.to_string())
}

async fn fetch_tile(client: &Client, url: &str) -> reqwest::Result<Vec<u8>> {
    let response = client.get(url).send().await?.error_for_status()?;
    Ok(response.bytes().await?.into())
}
