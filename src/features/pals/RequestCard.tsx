import { formatTimeAgo } from '@core/format/dateTime';
import { formatTimeLeft, type MeetRequest, needsAnswer } from '@core/pals/meetRequest';
import { formatPalReference } from '@core/pals/pal';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { useConfirm } from '@ui/useConfirm';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionCard, CardButton } from './ActionCard';
import { PalAvatar } from './PalAvatar';
import { usePalAction } from './usePalAction';
import { useSharingNotice } from './useSharingNotice';

interface RequestCardProps {
  /** Pending or accepted. */
  request: MeetRequest;
  nowMs: number;
  onOpenMenu: () => void;
}

function describeState(request: MeetRequest, nowMs: number): string {
  if (request.isStopPending) return request.state === 'accepted' ? 'Stopping…' : 'Withdrawing…';
  const timeLeft = formatTimeLeft(request, nowMs);
  if (request.state === 'accepted') return `Sharing positions · ${timeLeft}`;
  const askedAgo = formatTimeAgo(request.createdAtMs, nowMs);
  return `${request.isIncoming ? 'Asked' : 'You asked'} ${askedAgo} · ${timeLeft}`;
}

export function RequestCard({ request, nowMs, onOpenMenu }: RequestCardProps): ReactElement {
  const buttons = needsAnswer(request) ? (
    <AnswerButtons request={request} />
  ) : (
    <StopButtons request={request} />
  );
  return (
    <ActionCard name={request.name} buttons={buttons} onOpenMenu={onOpenMenu}>
      <ListRow
        leading={<PalAvatar pal={request} isHighlighted />}
        title={request.name}
        subtitle={describeState(request, nowMs)}
        style={styles.heading}
      />
      {request.message !== '' && <Text numberOfLines={10}>“{request.message}”</Text>}
    </ActionCard>
  );
}

function AnswerButtons({ request }: { request: MeetRequest }): ReactElement {
  const { pals } = useServices();
  const playHaptic = useHaptics();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const sharingNotice = useSharingNotice();
  const acceptance = usePalAction(async () => {
    if (!(await pals.acceptRequest(request.id)))
      return showSnackbar('That request is no longer open');
    playHaptic('success');
    router.navigate(`/meet/${request.id}`);
  });

  async function confirmAcceptance(): Promise<void> {
    const title = `Meet ${formatPalReference(request)}?`;
    if (await confirm({ title, message: sharingNotice, confirmLabel: 'Share and meet' }))
      acceptance.mutate();
  }

  async function declineRequest(): Promise<void> {
    await pals.declineRequest(request.id);
    showSnackbar('Declined. They won’t be told.');
  }

  return (
    <>
      <CardButton label="Decline" icon="close" onPress={() => runAction(declineRequest)} />
      <CardButton
        label="Accept"
        icon="check"
        variant="primary"
        isLoading={acceptance.isPending}
        onPress={() => void confirmAcceptance()}
      />
    </>
  );
}

function StopButtons({ request }: { request: MeetRequest }): ReactElement {
  const { pals } = useServices();
  const runAction = useRunAction();
  const isAccepted = request.state === 'accepted';
  return (
    <>
      <CardButton
        label={isAccepted ? 'Stop sharing' : 'Withdraw'}
        isDisabled={request.isStopPending}
        onPress={() => runAction(() => pals.stopMeeting(request.id))}
      />
      {isAccepted && (
        <CardButton
          label="See map"
          icon="map-outline"
          variant="accentTonal"
          onPress={() => router.navigate(`/meet/${request.id}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
