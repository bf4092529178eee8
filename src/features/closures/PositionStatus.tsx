import { formatShortDistance } from '@core/format/quantity';
import type { ReportPosition } from '@core/route/reportPosition';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits } from '@features/shell/useSession';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function PositionStatus({ report }: { report: ReportPosition }): ReactElement {
  const { permissions } = useServices();
  const units = useUnits();
  const runAction = useRunAction();
  const hasLocation = useStore(permissions.store, (state) => state.canRecord);
  if (report.status === 'ready') {
    return (
      <Banner
        icon="map-marker-check-outline"
        title="The pin goes where you stand"
        message="Post it from the closure, not from where you sleep."
      />
    );
  }
  if (!hasLocation) {
    const allowLocation = (): void =>
      runAction(() => permissions.resolveChecklistItem('preciseLocation'));
    return (
      <Banner
        icon="map-marker-off-outline"
        tone="warning"
        title="Location is needed"
        message="A closure is placed where you stand."
        action={{ label: 'Allow', onPress: allowLocation }}
      />
    );
  }
  if (report.status === 'tooFar') {
    return (
      <Banner
        icon="map-marker-distance"
        tone="warning"
        title={`You’re ${formatShortDistance(report.distanceM, units)} from this route`}
        message="A closure is placed where you stand, so report it from the spot."
      />
    );
  }
  return (
    <Banner
      icon="crosshairs-question"
      tone="neutral"
      title="Finding your position…"
      message="A clear view of the sky helps."
    />
  );
}
