import { formatTimeAgo } from '@core/format/dateTime';
import { isOpen, type MeetRequest, needsAnswer } from '@core/pals/meetRequest';
import { formatPalSubject, type PalIdentity } from '@core/pals/pal';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { EmptyState } from '@ui/EmptyState';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { spacing } from '@ui/tokens';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { CardSkeletons } from './CardSkeletons';
import { ModerationButton } from './ModerationButton';
import { PalAvatar } from './PalAvatar';
import { QueryProblem } from './QueryProblem';
import { RequestCard } from './RequestCard';
import { UnsentChangeBanner } from './UnsentChangeBanner';
import { useModerationMenu } from './useModeration';
import { useMeetRequests, usePals } from './usePals';
import { useInboxQuery } from './usePolledQuery';

const OPEN_GROUPS: { label: string; matchesRequest: (request: MeetRequest) => boolean }[] = [
  { label: 'Asked to meet you', matchesRequest: needsAnswer },
  { label: 'Meeting', matchesRequest: ({ state }) => state === 'accepted' },
  {
    label: 'Waiting for an answer',
    matchesRequest: ({ state, isIncoming }) => state === 'pending' && !isIncoming,
  },
];

function describeOutcome({ state, isIncoming }: MeetRequest): string {
  if (state === 'ended') return 'Sharing ended';
  if (state === 'declined') return 'You declined';
  return isIncoming ? 'Request expired' : 'Your request expired';
}

export function InboxScreen(): ReactElement {
  const { pals } = useServices();
  const query = useInboxQuery();
  const runAction = useRunAction();
  const showModerationMenu = useModerationMenu();
  const { requests, nowMs } = useMeetRequests();
  const cheers = usePals((state) => state.cheers);
  const hasUnreadCheers = cheers.some(({ isRead }) => !isRead);
  const closedRequests = requests.filter((request) => !isOpen(request));
  const hasContent = requests.length + cheers.length > 0;

  useEffect(() => {
    if (hasUnreadCheers) runAction(pals.markCheersRead);
  }, [hasUnreadCheers, pals, runAction]);

  function showRequestMenu(request: MeetRequest): void {
    showModerationMenu({ type: 'meetRequest', id: request.id }, request);
  }

  return (
    <Screen title="Inbox" onBack={navigateBack}>
      <UnsentChangeBanner />
      <QueryProblem query={query} contentName="your inbox" hasContent={hasContent} />
      {!hasContent && query.isPending && <CardSkeletons height={124} />}
      {!hasContent && query.isSuccess && (
        <EmptyState
          icon="inbox-outline"
          title="Nothing here yet"
          message="Cheers and requests to meet stay here for a week."
        />
      )}
      {OPEN_GROUPS.filter(({ matchesRequest }) => requests.some(matchesRequest)).map(
        ({ label, matchesRequest }) => (
          <Section key={label} label={label}>
            {requests.filter(matchesRequest).map((request) => (
              <RequestCard
                key={request.id}
                request={request}
                nowMs={nowMs}
                onOpenMenu={() => showRequestMenu(request)}
              />
            ))}
          </Section>
        ),
      )}
      {cheers.length > 0 && (
        <Section label="Cheers">
          <ListGroup>
            {cheers.map((cheer) => (
              <InboxRow
                key={cheer.id}
                pal={cheer}
                title={`${formatPalSubject(cheer)} cheered you on`}
                subtitle={`Sent ${formatTimeAgo(cheer.createdAtMs, nowMs)}`}
                onOpenMenu={() => showModerationMenu({ type: 'cheer', id: cheer.id }, cheer)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {closedRequests.length > 0 && (
        <Section label="Earlier">
          <ListGroup>
            {closedRequests.map((request) => (
              <InboxRow
                key={request.id}
                pal={request}
                title={request.name}
                subtitle={describeOutcome(request)}
                onOpenMenu={() => showRequestMenu(request)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

interface InboxRowProps {
  pal: PalIdentity;
  title: string;
  subtitle: string;
  onOpenMenu: () => void;
}

function InboxRow({ pal, onOpenMenu, ...lines }: InboxRowProps): ReactElement {
  return (
    <ListRow
      {...lines}
      leading={<PalAvatar pal={pal} />}
      trailing={<ModerationButton name={pal.name} onPress={onOpenMenu} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.md, paddingRight: spacing.xs } });
