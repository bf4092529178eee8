import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import type { PublicPage } from '@state/publicPage/types';
import { Banner } from '@ui/Banner';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { SwitchRow } from '@ui/SwitchRow';
import { useConfirm } from '@ui/useConfirm';
import type { ReactElement } from 'react';

import { listHiddenItems } from './hiddenItems';

export function PrivacySection({ page }: { page: PublicPage }): ReactElement {
  const { publicPages } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { tripId, hasZones, hidden } = page;
  const hiddenItems = listHiddenItems(hidden, useUser()?.units ?? 'km');

  async function toggleZones(): Promise<void> {
    const isConfirmed =
      !hasZones ||
      (await confirm({
        title: 'Switch off privacy zones?',
        message:
          'This trip’s page and reels will show exactly where you started, slept and finished.',
        confirmLabel: 'Show everything',
        cancelLabel: 'Keep zones',
        isDestructive: true,
      }));
    if (isConfirmed) await publicPages.setSwitches(tripId, { hasZones: !hasZones });
  }

  return (
    <>
      {hasZones && hidden.isMostlyHidden && (
        <Banner
          icon="eye-off-outline"
          tone="neutral"
          title="Zones hide most of this trip"
          message="You can switch them off if you don’t live or sleep near its ends."
          action={{ label: 'Switch off', onPress: () => runAction(toggleZones) }}
        />
      )}
      <Section label="Privacy">
        <ListGroup>
          <SwitchRow
            icon="shield-home-outline"
            title="Privacy zones"
            subtitle="Hide your start, finish, latest stop and longer stays, here and in reels"
            value={hasZones}
            onChange={() => runAction(toggleZones)}
          />
          <SwitchRow
            icon="incognito"
            title="Hide my name"
            subtitle="Show “Traveller”, and leave out the trip’s name"
            value={page.anonymous}
            onChange={(anonymous) =>
              runAction(() => publicPages.setSwitches(tripId, { anonymous }))
            }
          />
        </ListGroup>
      </Section>
      {hiddenItems.length > 0 && (
        <Section
          label="Hidden from readers"
          footnote={
            hidden.zones.length > 0
              ? 'The page’s figures count only the track it shows.'
              : undefined
          }
        >
          <ListGroup>
            {hiddenItems.map((item) => (
              <ListRow key={item.title} {...item} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
