import { useServices } from '@features/shell/ServicesContext';
import { Badge } from '@ui/Badge';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function RecordingSection(): ReactElement {
  const unsatisfiedCount = useStore(
    useServices().permissions.store,
    (state) => state.checklist.filter((item) => !item.isSatisfied).length,
  );
  return (
    <Section label="Recording">
      <ListGroup>
        <ListRow
          icon="clipboard-check-outline"
          title="Recording checklist"
          subtitle="Location, notifications and battery"
          trailing={
            unsatisfiedCount > 0 && <Badge tone="warning" label={`${unsatisfiedCount} to fix`} />
          }
          onPress={() => router.navigate('/recording-checklist')}
        />
      </ListGroup>
    </Section>
  );
}
