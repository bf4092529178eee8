import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderWithUi, UiTestProviders } from '../../../test/renderWithUi';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useActionMenu } from '../useActionMenu';
import { useConfirm } from '../useConfirm';
import { useSnackbar } from '../useSnackbar';
import { SNACKBAR_DURATION_MS } from './Snackbar';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

/** Calls the function that `useOverlay` returns, and returns its result. */
function openOverlay(useOverlay, ...parameters) {
  const { result } = renderHook(useOverlay, { wrapper: UiTestProviders });
  let returnValue;
  act(() => {
    returnValue = result.current(...parameters);
  });
  return returnValue;
}

describe('useConfirm', () => {
  const options = { title: 'Delete trip?', message: 'This is final.', confirmLabel: 'Delete' };

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('%s closes the dialog and resolves to %s', async (name, expectedAnswer) => {
    const answer = openOverlay(useConfirm, options);
    await userEvent.press(screen.getByRole('button', { name }));
    await expect(answer).resolves.toBe(expectedAnswer);
    expect(screen.queryByText('Delete trip?')).toBeNull();
  });

  test('pressing the scrim declines', async () => {
    const answer = openOverlay(useConfirm, options);
    await userEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await expect(answer).resolves.toBe(false);
  });

  test("Android's Back declines instead of navigating", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const answer = openOverlay(useConfirm, options);
    const [, handleBack] = addEventListener.mock.lastCall;
    act(() => {
      expect(handleBack()).toBe(true);
    });
    await expect(answer).resolves.toBe(false);
  });
});

test('a menu action runs and closes the menu', async () => {
  const onPress = jest.fn();
  openOverlay(useActionMenu, { title: 'Trip', actions: [{ label: 'Rename', onPress }] });
  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Rename')).toBeNull();
});

describe('useSnackbar', () => {
  test('the message is removed after its timeout', () => {
    openOverlay(useSnackbar, 'Saved');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(SNACKBAR_DURATION_MS));
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('the action runs and removes the message', async () => {
    const onPress = jest.fn();
    openOverlay(useSnackbar, 'Day ended', { label: 'Undo', onPress });
    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Day ended')).toBeNull();
  });

  test('a tap on the message dismisses it without its action', async () => {
    const onPress = jest.fn();
    openOverlay(useSnackbar, 'Day ended', { label: 'Undo', onPress });
    await userEvent.press(screen.getByText('Day ended'));
    expect(onPress).not.toHaveBeenCalled();
    expect(screen.queryByText('Day ended')).toBeNull();
  });
});

describe('Sheet', () => {
  function createPage(isVisible, content = 'First') {
    return (
      <>
        <Text>Page</Text>
        <Sheet isVisible={isVisible} title="Details" onClose={jest.fn()}>
          <Text>{content}</Text>
        </Sheet>
      </>
    );
  }

  test('shows its latest children', () => {
    renderWithUi(createPage(true));
    screen.rerender(createPage(true, 'Second'));
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('hides the page from screen readers only while it is visible', () => {
    renderWithUi(createPage(true));
    expect(screen.queryByText('Page')).toBeNull();
    screen.rerender(createPage(false));
    expect(screen.getByText('Page')).toBeOnTheScreen();
  });
});
