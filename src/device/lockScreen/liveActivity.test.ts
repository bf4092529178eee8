import { HOUR_MS } from '@core/durations';
import { createLiveActivity } from 'expo-widgets';

import { setAppState } from '../../../test/device/appState';
import { createLockScreenContent } from '../../../test/device/lockScreenContent';
import { flushPromises } from '../../../test/support/fakeClock';
import { createLiveActivityDisplay } from './liveActivity';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('./renderDayActivity', () => ({}));
jest.useFakeTimers();

const content = createLockScreenContent();
let activities;
let factory;
let display;

function addActivity() {
  const activity = {
    update: jest.fn(),
    end: async () => void (activities = activities.filter((other) => other !== activity)),
  };
  activities.push(activity);
  return activity;
}

beforeEach(() => {
  setAppState('active');
  activities = [];
  factory = { start: jest.fn(addActivity), getInstances: () => activities };
  createLiveActivity.mockReturnValue(factory);
  display = createLiveActivityDisplay({ reportError: jest.fn() });
});

it('starts an activity that opens Record and becomes stale', async () => {
  await display.showContent(content);
  expect(factory.start).toHaveBeenCalledWith(
    expect.objectContaining(content),
    'daymark://record',
    new Date(Date.now() + 300_000),
  );
});

it('updates the running activity, with no stale date while paused', async () => {
  await display.showContent(content);
  await display.showContent({ ...content, isPaused: true });
  expect(activities).toHaveLength(1);
  expect(activities[0].update.mock.calls).toMatchObject([[{ isPaused: true }, undefined]]);
});

it('updates an earlier process’s activity from the background', async () => {
  setAppState('background');
  const activity = addActivity();
  await display.showContent(content);
  expect(activity.update).toHaveBeenCalledTimes(1);
});

it('waits for the foreground to start an activity', async () => {
  setAppState('background');
  await display.showContent(content);
  expect(activities).toHaveLength(0);
  setAppState('active');
  await flushPromises();
  expect(activities).toHaveLength(1);
});

it('replaces an old activity on foreground', async () => {
  await display.showContent(content);
  const [firstActivity] = activities;
  setAppState('background');
  jest.advanceTimersByTime(HOUR_MS);
  setAppState('active');
  await flushPromises();
  expect(activities).toHaveLength(1);
  expect(activities[0]).not.toBe(firstActivity);
});

it('ends an earlier process’s activity', async () => {
  addActivity();
  await display.endDisplay();
  expect(activities).toHaveLength(0);
});

it('resolves when Live Activities are switched off', async () => {
  factory.start.mockImplementation(() => {
    throw Object.assign(new Error('Disabled'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
  });
  await expect(display.showContent(content)).resolves.toBeUndefined();
});
