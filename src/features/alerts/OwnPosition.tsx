import { useRecording } from '@features/record/useRecording';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import { Section } from '@ui/Section';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PositionCard } from './PositionCard';
import { useAlerts } from './useAlerts';

/** The phone's newest position, or why it has none. */
export function OwnPosition(): ReactElement {
  const { permissions } = useServices();
  const lastFix = useAlerts((state) => state.lastFix);
  const batteryPercent = useAlerts((state) => state.batteryPercent);
  const position = useRecording((state) => state.position) ?? lastFix;
  const canLocate = useStore(permissions.store, (state) => state.canRecord);
  const runAction = useRunAction();
  return (
    <Section label={position ? 'Read this out to rescuers' : 'Your position'}>
      {position && <PositionCard position={position} batteryPercent={batteryPercent} />}
      {!canLocate && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          title="Location is off"
          message="Allow it so that we can say where you are now."
          action={{
            label: 'Allow',
            onPress: () => runAction(() => permissions.resolveChecklistItem('preciseLocation')),
          }}
        />
      )}
      {canLocate && !position && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title="Looking for your position"
          message="We’ll add it as soon as we have it. A clear view of the sky helps."
        />
      )}
    </Section>
  );
}
