//! The geometry of the whole reel, which depends on the description alone.

use std::collections::BTreeSet;

use anyhow::Result;

use crate::camera::{Camera, plan_cameras};
use crate::description::ReelDescription;
use crate::route::Route;
use crate::tiles::{LayerPlan, MAX_TILE_COUNT, TileId};

pub struct Storyboard {
    pub route: Route,
    /// One for each frame.
    pub cameras: Vec<Camera>,
    pub overview_layer: LayerPlan,
    pub detail_layer: LayerPlan,
}

impl Storyboard {
    pub fn new(description: &ReelDescription) -> Result<Self> {
        description.validate()?;
        let route = Route::new(description);
        let cameras = plan_cameras(&route);
        Ok(Self {
            overview_layer: LayerPlan::for_overview(&cameras),
            detail_layer: LayerPlan::for_detail(&cameras),
            route,
            cameras,
        })
    }

    pub fn list_tiles(&self) -> Vec<TileId> {
        if !self.route.is_geographic {
            return Vec::new();
        }
        let tiles = self
            .overview_layer
            .iter_tiles()
            .chain(self.detail_layer.iter_tiles());
        let ids: BTreeSet<TileId> = tiles.map(|(id, _)| id).collect();
        ids.into_iter().take(MAX_TILE_COUNT).collect()
    }
}
