import { TILE_SIZE_PX } from './coordinates';
import { layOutLabels } from './labelLayout';

const ZOOM = 6;
const WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** ZOOM;

function createLabel(name, population, xPx) {
  return { name, population, x: xPx / WORLD_SIZE_PX, y: 100 / WORLD_SIZE_PX, isPeak: false };
}

function listVisibleNames(labels, tileX) {
  return layOutLabels(labels, { z: ZOOM, x: tileX, y: 0 }).map(({ label }) => label.name);
}

test('both tiles show the larger of two towns that overlap at their shared edge', () => {
  const labels = [createLabel('Gijón', 270_000, 505), createLabel('Avilés', 80_000, 520)];

  expect(listVisibleNames(labels, 0)).toEqual(['Gijón']);
  expect(listVisibleNames(labels, 1)).toEqual(['Gijón']);
});

test('omits a town below the population threshold of the zoom', () => {
  const labels = [createLabel('León', 120_000, 100), createLabel('Astorga', 11_000, 400)];

  expect(listVisibleNames(labels, 0)).toEqual(['León']);
});
