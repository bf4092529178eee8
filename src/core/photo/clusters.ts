import { ascending } from 'd3-array';
import Supercluster from 'supercluster';

import type { Bounds } from '../geometry/bounds';
import type { Position } from '../position';

const CLUSTER_RADIUS_PX = 64;
/** The map's own limit, so that photos taken in one spot always share a pin. */
const MAX_CLUSTER_ZOOM = 22;

export interface PhotoCluster<Item> {
  /** The first of `photos`. It places the pin, since a centroid can lie far from the trail. */
  cover: Item;
  /** In their original order. */
  photos: Item[];
}

export type ListClusters<Item> = (bounds: Bounds, zoom: number) => PhotoCluster<Item>[];

type ClusterIndex = Supercluster<{ index: number }>;

function createZoomIndex(positions: readonly Position[], zoom: number): ClusterIndex {
  const options = { radius: CLUSTER_RADIUS_PX, minZoom: zoom, maxZoom: zoom };
  return new Supercluster<{ index: number }>(options).load(
    positions.map(({ lat, lon }, index) => ({
      type: 'Feature',
      properties: { index },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
}

/** Returns the function that lists the clusters of an area. It indexes each zoom at first use. */
export function indexPhotoClusters<Item extends Position>(
  photos: readonly Item[],
): ListClusters<Item> {
  const indexByZoom = new Map<number, ClusterIndex>();
  return (bounds, exactZoom) => {
    const zoom = Math.min(Math.max(Math.floor(exactZoom), 0), MAX_CLUSTER_ZOOM);
    const clusters = indexByZoom.get(zoom) ?? createZoomIndex(photos, zoom);
    indexByZoom.set(zoom, clusters);
    return clusters.getClusters(bounds, zoom).flatMap(({ properties }) => {
      const indices =
        'cluster_id' in properties
          ? clusters.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.index)
          : [properties.index];
      const members = indices.sort(ascending).flatMap((index) => photos[index] ?? []);
      return members[0] ? [{ cover: members[0], photos: members }] : [];
    });
  };
}
