import { useServices } from '@features/shell/ServicesContext';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function ExpiredSessionNotice(): ReactElement {
  const openDay = useStore(useServices().recording.store, (state) => state.openDay);
  const reassurance =
    openDay?.state === 'recording'
      ? `Day ${openDay.dayNumber} is still recording.`
      : 'You can still record.';
  return (
    <Banner
      tone="warning"
      icon="cloud-lock-outline"
      title="Please sign in again"
      message={`${reassurance} Everything stays on this phone and uploads once you’re signed in.`}
    />
  );
}
