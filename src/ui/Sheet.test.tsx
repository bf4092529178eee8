import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithUi } from '../../test/renderWithUi';
import { Sheet } from './Sheet';

jest.useFakeTimers();

test.each([
  ['a long drag closes a sheet', { translationY: 120, velocityY: 0 }, 1],
  ['a fast drag closes a sheet', { translationY: 30, velocityY: 1200 }, 1],
  ['a short, slow drag leaves a sheet open', { translationY: 30, velocityY: 100 }, 0],
])('%s', async (_title, event, expectedCallCount) => {
  const onClose = jest.fn();
  renderWithUi(<Sheet isVisible title="Rename trip" onClose={onClose} />);
  fireGestureHandler(getByGestureTestId('dismiss'), [event, event]);
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
