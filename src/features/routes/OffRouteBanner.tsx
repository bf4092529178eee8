import { formatRouteOffset, OFF_ROUTE_TITLE } from '@core/route/routeText';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits } from '@features/shell/useSession';
import { Banner } from '@ui/Banner';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function OffRouteBanner(): ReactElement | null {
  const { following } = useServices();
  const units = useUnits();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const message = useStore(
    following.store,
    ({ offRoute }) => offRoute && formatRouteOffset(offRoute, units),
  );
  if (message === null) return null;

  async function muteNudges(): Promise<void> {
    await following.setMuted(true);
    showSnackbar('No more off-route nudges today', {
      label: 'Undo',
      onPress: () => runAction(() => following.setMuted(false)),
    });
  }

  return (
    <Banner
      icon="sign-direction"
      tone="warning"
      isSolid
      title={OFF_ROUTE_TITLE}
      message={message}
      action={{ label: 'Mute', onPress: () => runAction(muteNudges) }}
    />
  );
}
