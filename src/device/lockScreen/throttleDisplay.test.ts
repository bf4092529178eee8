import { createLockScreenContent } from '../../../test/device/lockScreenContent';
import { throttleDisplay } from './throttleDisplay';

jest.useFakeTimers();

const showContent = jest.fn();
let display;

beforeEach(async () => {
  display = throttleDisplay({ showContent, endDisplay: jest.fn() });
  await display.showContent(createLockScreenContent());
  showContent.mockClear();
});

it.each([
  [19_999, 0],
  [20_000, 1],
])('after %d ms, passes on %d updates of the figures', async (elapsedMs, updateCount) => {
  jest.advanceTimersByTime(elapsedMs);
  await display.showContent(createLockScreenContent({ distance: { value: '7.5', unit: 'km' } }));
  expect(showContent).toHaveBeenCalledTimes(updateCount);
});

it.each([{ isPaused: true }, { title: 'Day 3' }, { distance: { value: '4.6', unit: 'mi' } }])(
  'passes on %j at once',
  async (overrides) => {
    await display.showContent(createLockScreenContent(overrides));
    expect(showContent).toHaveBeenCalledTimes(1);
  },
);

it('shows content at once after the display has ended', async () => {
  await display.endDisplay();
  await display.showContent(createLockScreenContent());
  expect(showContent).toHaveBeenCalledTimes(1);
});
