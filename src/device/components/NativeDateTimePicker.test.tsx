import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function createPicker(props = {}) {
  const defaults = { mode: 'date', valueMs: 5000, onChange: jest.fn(), onClose: jest.fn() };
  return <NativeDateTimePicker {...defaults} {...props} />;
}

function getNativeProps() {
  return DateTimePicker.mock.lastCall[0];
}

it('reports a choice, and closes on Android only', () => {
  const props = { onChange: jest.fn(), onClose: jest.fn() };
  render(createPicker(props));
  getNativeProps().onValueChange({}, new Date(9000));
  expect(props.onChange).toHaveBeenCalledWith(9000);
  expect(props.onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('keeps its native callbacks across renders, and calls the latest props', () => {
  const { rerender } = render(createPicker());
  const { onValueChange, onDismiss } = getNativeProps();
  const onClose = jest.fn();
  rerender(createPicker({ onClose }));
  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
  onDismiss();
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['date', new Date(1000)],
  ['time', undefined],
])('in %s mode has the minimum %s', (mode, minimumDate) => {
  render(createPicker({ mode, minimumMs: 1000 }));
  expect(getNativeProps().minimumDate).toEqual(minimumDate);
});
