import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Banner } from '@ui/Banner';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const WARNINGS = [
  {
    id: 'backgroundLocation',
    icon: 'map-marker-off-outline',
    title: 'Background location is off',
    message: 'We can check that you’re moving only while Daymark is open.',
  },
  {
    id: 'notifications',
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    message: 'You could miss “Are you OK?” and raise a false alarm.',
  },
] as const;

export function PermissionWarnings(): ReactElement {
  const { permissions } = useServices();
  const checklist = useStore(permissions.store, (state) => state.checklist);
  const runAction = useRunAction();
  const missingIds = checklist.filter((item) => !item.isSatisfied).map((item) => item.id);
  return (
    <>
      {WARNINGS.filter(({ id }) => missingIds.includes(id)).map(({ id, ...text }) => (
        <Banner
          {...text}
          key={id}
          tone="warning"
          action={{
            label: 'Turn on',
            onPress: () => runAction(() => permissions.resolveChecklistItem(id)),
          }}
        />
      ))}
    </>
  );
}
