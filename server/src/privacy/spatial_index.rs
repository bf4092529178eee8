//! Finds what lies near a position, without measuring the distance to everything.

use geo::Coord;
use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, Envelope, RTree};

use super::plane::{convert_to_degrees, get_step};

/// Longitudes are unwrapped, so bounds that cross the antimeridian extend past ±180.
#[derive(Clone, Copy)]
pub struct Bounds(AABB<[f64; 2]>);

impl Bounds {
    /// Covers the path through `positions`, and the ground within `margin_m` of it.
    pub fn new(positions: impl IntoIterator<Item = Coord>, margin_m: f64) -> Self {
        let mut positions = positions.into_iter();
        let mut position = positions.next().unwrap_or_default();
        let mut envelope: AABB<[f64; 2]> = AABB::from_point(position.into());
        for next in positions {
            position = position + get_step(position, next);
            envelope.merge(&AABB::from_point(position.into()));
        }
        let (lower, upper) = (Coord::from(envelope.lower()), Coord::from(envelope.upper()));
        let margin = convert_to_degrees((margin_m, margin_m).into(), upper.y.max(-lower.y));
        Self(AABB::from_corners(
            (lower - margin).into(),
            (upper + margin).into(),
        ))
    }

    /// Returns the envelope, and its copies one turn to the west and to the east.
    fn list_wrapped_envelopes(self) -> [AABB<[f64; 2]>; 3] {
        let ([west, south], [east, north]) = (self.0.lower(), self.0.upper());
        [0.0, -360.0, 360.0]
            .map(|shift| AABB::from_corners([west + shift, south], [east + shift, north]))
    }
}

pub struct SpatialIndex<T>(RTree<GeomWithData<Rectangle<[f64; 2]>, T>>);

impl<T> SpatialIndex<T> {
    pub fn new(entries: impl IntoIterator<Item = (Bounds, T)>) -> Self {
        let objects = (entries.into_iter())
            .map(|(bounds, item)| GeomWithData::new(Rectangle::from_aabb(bounds.0), item));
        Self(RTree::bulk_load(objects.collect()))
    }

    /// Returns the items whose bounds intersect `bounds`, in no particular order.
    pub fn list_intersecting(&self, bounds: Bounds) -> impl Iterator<Item = &T> {
        (bounds.list_wrapped_envelopes().into_iter())
            .flat_map(|envelope| self.0.locate_in_envelope_intersecting(envelope))
            .map(|object| &object.data)
    }

    /// Returns the items whose bounds contain `position`, in no particular order.
    pub fn list_containing(&self, position: Coord) -> impl Iterator<Item = &T> {
        self.list_intersecting(Bounds(AABB::from_point(position.into())))
    }
}
