import { mdiCellphone } from '@mdi/js';
import { MAX_FONT_SCALE } from '@ui/tokens';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Choice, FileButton, Section, Switch, type SectionProps } from './controls';

export function PhoneSection(props: SectionProps & { onRestart: () => void }): ReactElement {
  const { display, store } = props.simulator;
  const state = useStore(store);
  const { fontScale } = useStore(display);
  return (
    <Section title="Phone" icon={mdiCellphone}>
      <Switch
        label="Online"
        isOn={state.isOnline}
        onChange={(isOnline) => store.setState({ isOnline })}
      />
      <Switch
        label="GPS signal"
        isOn={state.hasGpsSignal}
        onChange={(hasGpsSignal) => store.setState({ hasGpsSignal })}
      />
      <Switch
        label="Locked"
        isOn={!state.isInForeground}
        onChange={(isLocked) => store.setState({ isInForeground: !isLocked })}
      />
      <Switch
        label="Battery saver"
        isOn={state.isBatteryRestricted}
        onChange={(isBatteryRestricted) => store.setState({ isBatteryRestricted })}
      />
      <Switch
        label="Large text"
        isOn={fontScale > 1}
        onChange={(isLarge) => display.setState({ fontScale: isLarge ? MAX_FONT_SCALE : 1 })}
      />
      <label className="row">
        Battery {state.batteryPercent}%
        <input
          type="range"
          value={state.batteryPercent}
          onChange={(event) => store.setState({ batteryPercent: event.target.valueAsNumber })}
        />
      </label>
      <Choice
        label="Purchases"
        options={[
          ['purchased', 'Buy'],
          ['cancelled', 'Cancel'],
          ['failure', 'Fail'],
        ]}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => store.setState({ purchaseOutcome })}
      />
      <div className="buttons">
        <button onClick={props.onRestart}>Restart the app</button>
        <FileButton
          label="Open a file with it…"
          onChoose={props.simulator.incomingDocuments.openFile}
        />
      </div>
    </Section>
  );
}
