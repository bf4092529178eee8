import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithUi } from '../../test/renderWithUi';
import { Button } from './Button';
import { HOLD_DURATION_MS, HoldButton } from './HoldButton';
import { Stat } from './Stat';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';

jest.useFakeTimers();

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithUi(<Button label="Save" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('pressing a switch row inverts its value', async () => {
  const onChange = jest.fn();
  renderWithUi(<SwitchRow title="Trip mode" value onChange={onChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Trip mode', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a stat is read as one phrase', () => {
  const parts = [
    { value: '3', unit: 'h' },
    { value: '21', unit: '' },
  ];
  renderWithUi(<Stat label="Moving" parts={parts} />);
  expect(screen.getByLabelText('Moving 3 h 21')).toBeOnTheScreen();
});

describe('Stepper', () => {
  function renderStepper(value) {
    const onChange = jest.fn();
    renderWithUi(
      <Stepper
        label="timeout"
        steps={[15, 30, 60]}
        value={value}
        formatValue={(minutes) => ({ value: String(minutes), unit: 'min' })}
        onChange={onChange}
      />,
    );
    return onChange;
  }

  test.each([
    ['Increase timeout', 60],
    ['Decrease timeout', 30],
  ])('%s moves a value between steps to the adjacent step', async (name, expectedValue) => {
    const onChange = renderStepper(45);
    await userEvent.press(screen.getByRole('button', { name }));
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('cannot exceed the last step', () => {
    renderStepper(60);
    expect(screen.getByRole('button', { name: 'Increase timeout' })).toBeDisabled();
  });
});

describe('HoldButton', () => {
  const onComplete = jest.fn();

  function renderHoldButton() {
    renderWithUi(<HoldButton label="End day" icon="flag-checkered" onComplete={onComplete} />);
    return screen.getByRole('button', { name: 'End day' });
  }

  test('fires after a full hold', async () => {
    await userEvent.longPress(renderHoldButton(), { duration: HOLD_DURATION_MS + 50 });
    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  test('does not fire when released early', async () => {
    await userEvent.longPress(renderHoldButton(), { duration: HOLD_DURATION_MS - 200 });
    jest.advanceTimersByTime(HOLD_DURATION_MS);
    expect(onComplete).not.toHaveBeenCalled();
  });

  test("fires on a screen reader's activation", () => {
    fireEvent(renderHoldButton(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(onComplete).toHaveBeenCalledTimes(1);
  });
});
