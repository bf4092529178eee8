import { clampZoom, NO_ZOOM, scaleZoom } from './zoom';

const size = { width: 400, height: 600 };

test('zooming at a corner keeps that corner in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 0 }, size)).toEqual({ scale: 2, x: 200, y: 300 });
});

test('zooming out stops at the whole photo, centred', () => {
  const { scale, x, y } = scaleZoom({ scale: 2, x: 200, y: 300 }, 0.1, { x: 50, y: 50 }, size);
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test('zooming in stops at five times', () => {
  expect(scaleZoom(NO_ZOOM, 20, { x: 200, y: 300 }, size).scale).toBe(5);
});

test('a translation stops at the edges', () => {
  expect(clampZoom({ scale: 2, x: 900, y: -900 }, size)).toEqual({ scale: 2, x: 200, y: -300 });
});
