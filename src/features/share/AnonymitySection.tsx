import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import { ListGroup } from '@ui/ListGroup';
import { Section } from '@ui/Section';
import { SwitchRow } from '@ui/SwitchRow';
import type { ReactElement } from 'react';

export function AnonymitySection(): ReactElement {
  const { session } = useServices();
  const runAction = useRunAction();
  return (
    <Section
      label="Privacy"
      footnote="Switching this on also hides your name on the links and pages you have already shared."
    >
      <ListGroup>
        <SwitchRow
          icon="incognito"
          title="Hide my name by default"
          subtitle="Appear as “Traveller” when you share"
          value={useUser()?.anonymousDefault ?? false}
          onChange={(anonymousDefault) =>
            runAction(() => session.updateProfile({ anonymousDefault }))
          }
        />
      </ListGroup>
    </Section>
  );
}
