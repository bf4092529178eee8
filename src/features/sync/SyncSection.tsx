import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useMutation } from '@tanstack/react-query';
import { Avatar } from '@ui/Avatar';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { spacing } from '@ui/tokens';
import { useSnackbar } from '@ui/useSnackbar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useSyncSummary } from './useSyncSummary';

/** The upload state in full, with each refused upload until the traveller dismisses it. */
export function SyncSection(): ReactElement {
  const { sync } = useServices();
  const { kind, icon, tone, label, detail } = useSyncSummary();
  const refusals = useStore(sync.store, (state) => state.refusals);
  const hasRefusedData = useStore(
    sync.store,
    (state) => state.refusedTripCount + state.refusedPointCount > 0,
  );
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const flush = useMutation({
    mutationFn: () => sync.flushUploads(),
    onSuccess: () => {
      if (sync.store.getState().status !== 'offline') return;
      showSnackbar('Still no connection. Daymark will keep trying.');
    },
  });
  return (
    <Section label="Backup">
      <Card isPadded={false}>
        <ListRow title={label} subtitle={detail} leading={<Avatar icon={icon} tone={tone} />} />
        {(kind === 'offline' || kind === 'uploading' || (kind === 'refused' && hasRefusedData)) && (
          <Button
            label="Upload now"
            variant="tonal"
            size="small"
            isLoading={flush.isPending}
            onPress={() => flush.mutate()}
            style={styles.button}
          />
        )}
        {kind === 'expired' && (
          <Button
            label="Sign in"
            size="small"
            onPress={() => router.navigate('/sign-in')}
            style={styles.button}
          />
        )}
      </Card>
      {refusals.map(({ id, message }) => (
        <Banner
          key={id}
          tone="warning"
          icon="alert-outline"
          message={message}
          action={{ label: 'Dismiss', onPress: () => runAction(() => sync.dismissRefusal(id)) }}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
