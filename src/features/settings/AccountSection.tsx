import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSignOut } from './useSignOut';

export function AccountSection(): ReactElement {
  const requestSignOut = useSignOut();
  return (
    <Section label="Account">
      <ListGroup>
        <ListRow icon="logout" title="Sign out" hasChevron={false} onPress={requestSignOut} />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}
