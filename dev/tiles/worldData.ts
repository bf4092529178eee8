import { readFileSync } from 'node:fs';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { blur2 } from 'd3-array';
import type { Feature, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { getPackageFile, PLACES_FILE } from '../launcher/paths';
import { projectPosition } from './coordinates';
import type { WorldRelief } from './elevation';
import type { Label } from './labelLayout';

const METRES_PER_GREY_LEVEL = 24;
const GEONAMES_COLUMNS = { name: 1, latitude: 4, longitude: 5, featureCode: 7, population: 14 };
const CITY_DISTRICT_CODE = 'PPLX';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

export async function buildWorldRelief(): Promise<WorldRelief> {
  const image = await loadImage(getPackageFile('three-globe/example/img/earth-topology.png'));
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;
  const elevations = new Float32Array(width * height).map(
    (_, index) => (pixels[index * 4] ?? 0) * METRES_PER_GREY_LEVEL,
  );

  const localMeans = elevations.slice();
  blur2({ data: localMeans, width, height }, 1);
  const deviations = elevations.map((value, index) => Math.abs(value - (localMeans[index] ?? 0)));
  blur2({ data: deviations, width, height }, 1);
  return {
    elevation: { width, height, data: elevations },
    roughness: { width, height, data: deviations },
  };
}

/** Removes the 360° jumps that world-atlas lines make at the antimeridian. */
function unwrapLine(line: Position[]): Position[] {
  let previousLongitude = line[0]?.[0] ?? 0;
  return line.map(([longitude = 0, latitude = 0]) => {
    previousLongitude = longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [previousLongitude, latitude];
  });
}

/** Returns the land polygons and the borders between countries. */
export function readWorldFeatures(): Feature[] {
  const atlasPath = getPackageFile('world-atlas/countries-10m.json');
  const atlas = JSON.parse(readFileSync(atlasPath, 'utf8')) as Atlas;
  const landFeatures = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates)
    .map((rings): Feature => ({
      type: 'Feature',
      properties: { kind: 'land' },
      geometry: { type: 'Polygon', coordinates: rings.map(unwrapLine) },
    }));
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return [
    ...landFeatures,
    {
      type: 'Feature',
      properties: { kind: 'border' },
      geometry: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrapLine) },
    },
  ];
}

export function readTownLabels(): Label[] {
  return readFileSync(PLACES_FILE, 'utf8')
    .trimEnd()
    .split('\n')
    .flatMap((line) => {
      const fields = line.split('\t');
      if (fields[GEONAMES_COLUMNS.featureCode] === CITY_DISTRICT_CODE) return [];
      const { x, y } = projectPosition(
        Number(fields[GEONAMES_COLUMNS.longitude]),
        Number(fields[GEONAMES_COLUMNS.latitude]),
      );
      const name = String(fields[GEONAMES_COLUMNS.name]);
      return { x, y, name, population: Number(fields[GEONAMES_COLUMNS.population]), isPeak: false };
    });
}
