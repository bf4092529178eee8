import { MINUTE_MS } from '@core/durations';
import { isOpen, type MeetRequest } from '@core/pals/meetRequest';
import type { Block } from '@core/pals/moderation';
import { useServices } from '@features/shell/ServicesContext';
import type { Pal, PalList } from '@state/pals/types';
import { EmptyState } from '@ui/EmptyState';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { type ReactElement, useState } from 'react';

import { AskToMeetSheet } from './AskToMeetSheet';
import { CardSkeletons } from './CardSkeletons';
import { PalCard } from './PalCard';
import { QueryProblem } from './QueryProblem';
import { useModerationMenu } from './useModeration';
import { usePals } from './usePals';
import { POLL_INTERVAL_MS, usePolledQuery } from './usePolledQuery';

/** The first fix of a day reaches the server within seconds. */
const ABSENT_POLL_INTERVAL_MS = 5000;

interface OutNowListProps {
  openDayId: string;
  requests: MeetRequest[];
  nowMs: number;
}

/** Ages the list, so that one that cannot be refreshed does not keep saying "just now". */
function selectPals({ pals, fetchedAtMs }: PalList, blocks: Block[], nowMs: number): Pal[] {
  const ageMin = Math.max(0, Math.floor((nowMs - fetchedAtMs) / MINUTE_MS));
  return pals
    .filter(({ id }) => !blocks.some(({ subjectId }) => subjectId === id))
    .map((pal) => ({ ...pal, lastSeenMin: pal.lastSeenMin + ageMin }));
}

export function OutNowList({ openDayId, requests, nowMs }: OutNowListProps): ReactElement {
  const query = usePolledQuery({
    queryKey: ['pals', 'list', openDayId],
    queryFn: useServices().pals.fetchPals,
    refetchInterval: ({ state }) =>
      state.data?.state === 'absent' ? ABSENT_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
  const blocks = usePals((state) => state.blocks);
  const showModerationMenu = useModerationMenu();
  const [askedPal, setAskedPal] = useState<Pal | null>(null);
  const pals = query.data ? selectPals(query.data, blocks, nowMs) : [];
  const nearestFirst = (
    <Text variant="caption" color="textMuted">
      Nearest first
    </Text>
  );

  return (
    <>
      <QueryProblem query={query} contentName="who’s out" hasContent={pals.length > 0} />
      {query.isPending && <CardSkeletons height={124} />}
      {query.isSuccess && pals.length === 0 && <NoPals state={query.data.state} />}
      {pals.length > 0 && (
        <Section label={`Out now · ${pals.length}`} trailing={nearestFirst}>
          {pals.map((pal) => (
            <PalCard
              key={pal.id}
              pal={pal}
              request={requests.find((request) => request.palId === pal.id && isOpen(request))}
              refreshList={query.refetch}
              onAsk={() => setAskedPal(pal)}
              onOpenMenu={() => showModerationMenu({ type: 'pal', id: pal.id }, pal)}
            />
          ))}
        </Section>
      )}
      {askedPal && <AskToMeetSheet pal={askedPal} onClose={() => setAskedPal(null)} />}
    </>
  );
}

function NoPals({ state }: { state: PalList['state'] }): ReactElement {
  if (state === 'present') {
    return (
      <EmptyState
        title="Nobody out right now"
        message="Travellers show up here while they’re recording, nearest first."
      />
    );
  }
  if (state === 'suspended') {
    return (
      <EmptyState
        icon="account-lock-outline"
        tone="neutral"
        title="Pals is suspended"
        message="Your account was reported, so it’s hidden from other travellers. Recording, live links and your Guardian still work."
      />
    );
  }
  return (
    <EmptyState
      icon="crosshairs-question"
      tone="neutral"
      title="Waiting for your position"
      message="Pals appear once your phone has found you and sent it. A clear view of the sky helps."
    />
  );
}
