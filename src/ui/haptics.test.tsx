import { screen, userEvent } from '@testing-library/react-native';

import { renderWithUi } from '../../test/renderWithUi';
import { Chip } from './Chip';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';
import { HapticsContext } from './useHaptics';

jest.useFakeTimers();

const playHaptic = jest.fn();
const options = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

beforeEach(() => {
  renderWithUi(
    <HapticsContext value={playHaptic}>
      <SwitchRow title="Trip mode" value onChange={jest.fn()} />
      <SegmentedControl label="Units" options={options} value="km" onChange={jest.fn()} />
      <Chip label="Cycling" isSelected={false} onPress={jest.fn()} />
      <Chip label="Guardian" onPress={jest.fn()} />
    </HapticsContext>,
  );
});

test.each(['Trip mode', 'Miles', 'Cycling'])('changing %s plays a haptic', async (label) => {
  await userEvent.press(screen.getByText(label));
  expect(playHaptic.mock.calls).toEqual([['selection']]);
});

test.each(['Kilometres', 'Guardian'])('%s changes no value and plays no haptic', async (label) => {
  await userEvent.press(screen.getByText(label));
  expect(playHaptic).not.toHaveBeenCalled();
});
