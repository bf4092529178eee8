import type { MeetRequest } from '@core/pals/meetRequest';
import { formatPalReference } from '@core/pals/pal';
import { useServices } from '@features/shell/ServicesContext';
import type { Pal } from '@state/pals/types';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionCard, CardButton } from './ActionCard';
import { PalHeading } from './PalHeading';
import { usePalAction } from './usePalAction';

interface PalCardProps {
  pal: Pal;
  /** The pending or accepted request between the traveller and this pal. */
  request: MeetRequest | undefined;
  refreshList: () => Promise<unknown>;
  onAsk: () => void;
  onOpenMenu: () => void;
}

export function PalCard({
  pal,
  request,
  refreshList,
  onAsk,
  onOpenMenu,
}: PalCardProps): ReactElement {
  const { pals } = useServices();
  const playHaptic = useHaptics();
  const showSnackbar = useSnackbar();
  const cheer = usePalAction(async () => {
    await pals.sendCheer(pal.id);
    playHaptic('success');
    showSnackbar(`You cheered ${formatPalReference(pal)} on`);
    await refreshList();
  });
  const buttons = (
    <>
      {pal.isCheered ? (
        <CardButton
          label="Cheered"
          icon="check"
          variant="accentTonal"
          accessibilityLabel={`Cheered ${pal.name}`}
          onPress={() => showSnackbar('You can cheer someone once an hour')}
        />
      ) : (
        <CardButton
          label="Cheer"
          icon="hand-clap"
          accessibilityLabel={`Cheer ${pal.name}`}
          isLoading={cheer.isPending}
          onPress={() => cheer.mutate()}
        />
      )}
      {request && <RequestButton request={request} />}
      {!request && pal.canAskToMeet && (
        <CardButton
          label="Ask to meet"
          icon="hand-wave-outline"
          accessibilityLabel={`Ask to meet ${pal.name}`}
          onPress={onAsk}
        />
      )}
    </>
  );
  return (
    <ActionCard name={pal.name} buttons={buttons} onOpenMenu={onOpenMenu}>
      <PalHeading pal={pal} isHighlighted={request !== undefined} />
    </ActionCard>
  );
}

function RequestButton({ request }: { request: MeetRequest }): ReactElement {
  if (request.state === 'accepted') {
    return (
      <CardButton
        label="See map"
        icon="map-outline"
        onPress={() => router.navigate(`/meet/${request.id}`)}
      />
    );
  }
  return (
    <CardButton
      label={request.isIncoming ? 'Reply' : 'Asked'}
      icon={request.isIncoming ? 'reply-outline' : 'clock-outline'}
      onPress={() => router.navigate('/pals/inbox')}
    />
  );
}
