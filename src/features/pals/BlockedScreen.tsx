import { MINUTE_MS } from '@core/durations';
import { formatTimeAgo } from '@core/format/dateTime';
import { type Block, getBlockTitle } from '@core/pals/moderation';
import { useNowMs } from '@features/alerts/useNowMs';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { useConfirm } from '@ui/useConfirm';
import type { ReactElement } from 'react';

import { CardSkeletons } from './CardSkeletons';
import { PalAvatar } from './PalAvatar';
import { QueryProblem } from './QueryProblem';
import { usePals } from './usePals';
import { usePolledQuery } from './usePolledQuery';

export function BlockedScreen(): ReactElement {
  const { pals } = useServices();
  const query = usePolledQuery({
    queryKey: ['pals', 'blocks'],
    queryFn: pals.refreshBlocks,
    refetchInterval: false,
  });
  const blocks = usePals((state) => state.blocks);
  const nowMs = useNowMs(MINUTE_MS);
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function confirmUnblock({ id, name }: Block): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unblock ${name ?? 'this traveller'}?`,
      message: 'They’ll be able to see you in Pals, cheer you and ask to meet.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) await pals.removeBlock(id);
  }

  return (
    <Screen title="Blocked people" onBack={navigateBack}>
      <QueryProblem query={query} contentName="who you’ve blocked" hasContent={blocks.length > 0} />
      {blocks.length === 0 && query.isPending && <CardSkeletons height={72} />}
      {blocks.length === 0 && query.isSuccess && (
        <EmptyState
          icon="shield-account-outline"
          title="Nobody blocked"
          message="You can block someone from the menu on a pal, a request or a closure."
        />
      )}
      {blocks.length > 0 && (
        <Section footnote="A block holds on every trip, even if they hide or change their name.">
          <ListGroup>
            {blocks.map((block) => (
              <ListRow
                key={block.id}
                leading={
                  <PalAvatar pal={{ name: block.name ?? '', isAnonymous: block.name === null }} />
                }
                title={getBlockTitle(block)}
                subtitle={
                  block.createdAtMs === null
                    ? 'Waiting to be sent'
                    : `Blocked ${formatTimeAgo(block.createdAtMs, nowMs)}`
                }
                trailing={
                  <Button
                    label="Unblock"
                    accessibilityLabel={`Unblock ${getBlockTitle(block)}`}
                    variant="tonal"
                    size="small"
                    onPress={() => runAction(() => confirmUnblock(block))}
                  />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
