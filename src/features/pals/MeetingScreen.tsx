import { formatPalReference } from '@core/pals/pal';
import { isRefusal } from '@data/api/apiError';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { radii } from '@ui/tokens';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { MeetingView } from './MeetingView';
import { QueryProblem } from './QueryProblem';
import { UnsentChangeBanner } from './UnsentChangeBanner';
import { useModerationMenu } from './useModeration';
import { useMeetRequests, usePals } from './usePals';
import { usePolledQuery } from './usePolledQuery';

const POSITION_POLL_INTERVAL_MS = 10_000;
const BACK_ACTION = { label: 'Back to Pals', onPress: (): void => router.dismissTo('/pals') };

export function MeetingScreen({ requestId }: { requestId: string }): ReactElement {
  const { pals } = useServices();
  const { requests, nowMs } = useMeetRequests();
  const request = requests.find(({ id }) => id === requestId);
  const isBlocked = usePals(({ blocks }) =>
    blocks.some(({ subjectId }) => subjectId === requestId),
  );
  const showModerationMenu = useModerationMenu();
  const query = usePolledQuery({
    queryKey: ['pals', 'meeting', requestId],
    queryFn: () => pals.fetchMeetingPosition(requestId),
    refetchInterval: request?.state === 'accepted' && POSITION_POLL_INTERVAL_MS,
  });
  const isGone = isBlocked || isRefusal(query.error);
  const isSharing = !isGone && request?.state === 'accepted';

  if (request?.state === 'pending') return <Redirect href="/pals/inbox" />;
  if (isSharing && !request.isStopPending) {
    const openMenu = (): void =>
      showModerationMenu({ type: 'meetRequest', id: requestId }, request);
    return <MeetingView request={request} query={query} nowMs={nowMs} onOpenMenu={openMenu} />;
  }

  function renderState(): ReactElement {
    if (isSharing) {
      return (
        <EmptyState
          icon="cloud-upload-outline"
          tone="warning"
          title="Stopping…"
          message={`This is sent as soon as you have signal. Until then, ${formatPalReference(request)} can see the last position you sent.`}
          action={BACK_ACTION}
        />
      );
    }
    if (!request && !isGone && !query.isSuccess) {
      if (query.isPending) return <Skeleton height={320} radius={radii.xl} />;
      return <QueryProblem query={query} contentName="this meeting" hasContent={false} />;
    }
    return (
      <>
        <UnsentChangeBanner />
        <EmptyState
          icon="eye-off-outline"
          title="Sharing has ended"
          message="You no longer see each other on the map."
          action={BACK_ACTION}
        />
      </>
    );
  }

  return (
    <Screen title="Meeting" onBack={navigateBack}>
      {renderState()}
    </Screen>
  );
}
