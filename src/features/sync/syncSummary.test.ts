import { summarizeSync } from './syncSummary';

function createSyncState(overrides) {
  return {
    status: 'saved',
    isOnline: true,
    pendingCommandCount: 0,
    pendingPointCount: 0,
    refusedPointCount: 0,
    refusedTripCount: 0,
    pendingOtherCount: 0,
    refusals: [],
    ...overrides,
  };
}

const REFUSALS = [{ id: '1', message: 'Not saved.' }];

test('waiting items are counted with thousands separators', () => {
  const state = createSyncState({
    status: 'offline',
    pendingPointCount: 1204,
    pendingCommandCount: 1,
    pendingOtherCount: 1,
  });
  expect(summarizeSync(state, false).detail).toBe(
    '1,204 track points and 2 changes will upload when you have signal.',
  );
});

test('a refusal is never reported as saved', () => {
  expect(summarizeSync(createSyncState({ refusals: REFUSALS }), false).label).toBe(
    '1 upload failed',
  );
});

test('an expired session takes precedence over every other state', () => {
  const state = createSyncState({ status: 'offline', refusals: REFUSALS });
  expect(summarizeSync(state, true).kind).toBe('expired');
});

test('refused points are reported after their refusal has been dismissed', () => {
  expect(summarizeSync(createSyncState({ refusedPointCount: 5 }), false)).toMatchObject({
    label: 'Not all uploaded',
    detail: expect.stringContaining('5 track points'),
  });
});

test('a refused trip is reported in place of its points', () => {
  const state = createSyncState({ refusedTripCount: 1, refusedPointCount: 5 });
  expect(summarizeSync(state, false).detail).toContain('1 trip only on this phone');
});
