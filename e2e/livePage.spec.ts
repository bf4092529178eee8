import { MINUTE_MS } from '@core/durations';
import type { Page } from '@playwright/test';

import { LANGTANG_VERTICES } from '../dev/simulator/demoTracks';
import {
  expectAccessiblePage,
  getPositionDot,
  setTextSize,
  triggerPoll,
} from './harness/browserPages';
import { SMALL_VIEWPORT } from './harness/displayMatrix';
import { expect, test as base } from './harness/fixtures';
import { waitUntilDrawn } from './harness/screenshots';
import { SharedTrip } from './harness/sharedTrip';

const WALK = LANGTANG_VERTICES.slice(0, 120);
const WITHHELD_POINT_COUNT = 20;

const test = base.extend<{ trip: SharedTrip; viewer: Page }>({
  trip: async ({ account }, provide) => {
    const trip = await SharedTrip.create(account);
    await trip.startDay(WALK);
    await trip.uploadPoints(WITHHELD_POINT_COUNT);
    await provide(trip);
  },
  viewer: async ({ trip, createBrowserPage }, provide) => {
    const viewer = await createBrowserPage();
    await viewer.goto(trip.url);
    await expect(getPositionDot(viewer)).toBeVisible();
    await provide(viewer);
  },
});

async function expectHeadline(page, text) {
  await triggerPoll(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(text);
}

test('the dot and the figures follow new points by incremental polls', async ({ trip, viewer }) => {
  await waitUntilDrawn(viewer);
  // After a gesture the camera stays put, so only the dot moves.
  await viewer.mouse.move(200, 200);
  await viewer.mouse.wheel(0, 100);
  await waitUntilDrawn(viewer);
  const distance = viewer.getByRole('definition').first();
  const [dotBox, distanceText] = [
    await getPositionDot(viewer).boundingBox(),
    await distance.textContent(),
  ];

  await trip.uploadPoints();
  const response = await viewer.waitForResponse(/\/live\/\w+\?cursor=/);

  expect((await response.json()).snapshot).toBeNull();
  await expect(distance).not.toHaveText(distanceText);
  expect(await getPositionDot(viewer).boundingBox()).not.toEqual(dotBox);
});

test('the headline follows the trip from waiting to finished', async ({
  account,
  createBrowserPage,
}) => {
  const trip = await SharedTrip.create(account);
  const viewer = await createBrowserPage();
  await viewer.goto(trip.url);
  await expectHeadline(viewer, 'Waiting for the first position');

  await trip.startDay(WALK);
  await trip.uploadPoints();
  await expectHeadline(viewer, 'Test Traveller is on the move');
  await trip.changeDay({ state: 'paused' });
  await expectHeadline(viewer, 'Test Traveller is taking a break');
  await trip.changeDay({ state: 'ended' });
  await expectHeadline(viewer, 'Test Traveller is done for the day');
  await trip.finish();
  await expectHeadline(viewer, 'Test Traveller has finished the trip');
});

test('last seen counts on the server’s clock', async ({ trip, viewer, server }) => {
  await trip.uploadPoints();
  await server.advanceClockTo(trip.points.at(-1).timeMs + 25 * MINUTE_MS + 1000);

  await expectHeadline(viewer, 'Test Traveller is out on the trail');

  await expect(viewer.getByText('Last seen 25 min ago')).toBeVisible();
});

test('revoking leaves nothing of the trip on the page', async ({ trip, viewer }) => {
  await trip.revoke();

  await expectHeadline(viewer, 'This share has ended');

  await expect(viewer.getByText(/Test Traveller|Langtang/)).toHaveCount(0);
  await expectAccessiblePage(viewer);
});

test('hiding the name takes effect on an open page', async ({ trip, viewer }) => {
  await trip.setAnonymous(true);

  await triggerPoll(viewer);

  await expect.poll(() => viewer.content()).not.toMatch(/Test Traveller|Langtang/);
});

test('an offline viewer keeps the figures and catches up', async ({ trip, viewer }) => {
  await viewer.context().setOffline(true);
  await expect(viewer.getByRole('status')).toContainText('You’re offline');
  await expect(viewer.getByText(/^Last seen/)).toBeVisible();

  await trip.changeDay({ state: 'paused' });
  await viewer.context().setOffline(false);

  await expect(viewer.getByRole('heading', { name: /taking a break/ })).toBeVisible();
  await expect(viewer.getByText('You’re offline')).toBeHidden();
});

test('the card drags up to a units switch, whose choice is remembered', async ({ viewer }) => {
  const handle = await viewer.getByRole('button', { name: 'Show more' }).boundingBox();
  await viewer.mouse.move(200, handle.y + 60);
  await viewer.mouse.down();
  await viewer.mouse.move(200, handle.y - 100, { steps: 4 });
  await viewer.mouse.up();
  await expect(viewer.getByRole('radio', { name: 'mi' })).toBeInViewport();

  await viewer.getByRole('radio', { name: 'mi' }).check();
  await viewer.reload();

  await expect(viewer.getByRole('definition').first()).toHaveText(/^[\d.]+mi$/);
});

test('nearby photos share a pin that opens them in the viewer', async ({ trip, viewer }) => {
  await trip.addPhoto('life', 0.5);
  await trip.addPhoto('sunset', 0.505);
  await triggerPoll(viewer);

  await viewer.getByRole('button', { name: 'Open 2 photos' }).click();
  const dialog = viewer.getByRole('dialog', { name: 'Photos' });
  await dialog.getByRole('button', { name: 'Next photo' }).click();

  await expect(dialog).toContainText('2 of 2');
  await expect(dialog.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);
  await viewer.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
});

test('markup in names stays text', async ({ createAccount, createBrowserPage }) => {
  const name = '<img src=x> "O’Neil" & 🥾';
  const trip = await SharedTrip.create(await createAccount(name), name);
  await trip.startDay(WALK);
  await trip.uploadPoints();
  const viewer = await createBrowserPage();

  await viewer.goto(trip.url);

  await expectHeadline(viewer, `${name} is on the move`);
  await expect(viewer.getByText(`Day 1 of ${name}`)).toBeVisible();
});

test('the page loads within its content security policy', async ({ trip, viewer }) => {
  await trip.addPhoto('life', 0.5);
  const errors = [];
  viewer.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await viewer.reload();
  await expect(getPositionDot(viewer)).toBeVisible();
  await waitUntilDrawn(viewer);

  expect(errors).toEqual([]);
});

test('the page and the photo viewer have no axe finding', async ({ trip, viewer }) => {
  await trip.addPhoto('life', 0.3);
  await triggerPoll(viewer);
  await expect(viewer.getByRole('button', { name: 'Open photo' })).toBeVisible();
  await expectAccessiblePage(viewer);

  await viewer.getByRole('button', { name: /^Photo, / }).click();

  await expectAccessiblePage(viewer);
});

test('on a small phone the collapsed card shows today’s figures', async ({ viewer }) => {
  await viewer.setViewportSize(SMALL_VIEWPORT);

  await expect(viewer.getByRole('term').first()).toBeInViewport({ ratio: 1 });
});

test('at 200% text every figure can be scrolled into view', async ({ viewer }) => {
  await setTextSize(viewer, 200);
  await viewer.getByRole('button', { name: 'Show more' }).click();

  for (const figure of await viewer.getByRole('definition').all()) {
    await figure.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(figure).toBeInViewport({ ratio: 1 });
  }
});

test('at 200% text the photo viewer shows both arrows', async ({ trip, viewer }) => {
  await trip.addPhoto('life', 0.5);
  await trip.addPhoto('sunset', 0.505);
  await triggerPoll(viewer);
  await viewer.getByRole('button', { name: 'Open 2 photos' }).click();

  await setTextSize(viewer, 200);

  for (const name of ['Previous photo', 'Next photo']) {
    await expect(viewer.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
