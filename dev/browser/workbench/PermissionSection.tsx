import type { PermissionStatus } from '@adapters/common';
import { mdiShieldKeyOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '../../simulator/simulatorState';
import { Choice, Section, Switch, type SectionProps } from './controls';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['foreground', 'Location'],
  ['background', 'Background'],
  ['notifications', 'Notifications'],
  ['camera', 'Camera'],
];

const STATUS_OPTIONS: [PermissionStatus, string][] = [
  ['undetermined', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
];

export function PermissionSection({ simulator }: SectionProps): ReactElement {
  const { permissions, promptAnswer } = useStore(simulator.store);
  return (
    <Section title="Permissions" icon={mdiShieldKeyOutline}>
      {PERMISSION_LABELS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={permissions[name]}
          onChange={(status) => simulator.setPermissions({ [name]: status })}
        />
      ))}
      <Switch
        label="Allow when the app asks"
        isOn={promptAnswer === 'granted'}
        onChange={(isOn) => simulator.store.setState({ promptAnswer: isOn ? 'granted' : 'denied' })}
      />
      <Switch
        label="Precise location"
        isOn={permissions.isPrecise}
        onChange={(isPrecise) => simulator.setPermissions({ isPrecise })}
      />
      <Switch
        label="Location services"
        isOn={permissions.areServicesEnabled}
        onChange={(areServicesEnabled) => simulator.setPermissions({ areServicesEnabled })}
      />
    </Section>
  );
}
