export function createLockScreenContent(overrides = {}) {
  return {
    title: 'Day 2 · Langtang Valley',
    isPaused: false,
    distance: { value: '7.4', unit: 'km' },
    movingTime: { value: '3 h 21', unit: '' },
    climb: { value: '621', unit: 'm' },
    routeProgress: null,
    ...overrides,
  };
}
