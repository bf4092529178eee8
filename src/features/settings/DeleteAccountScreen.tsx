import { useOpenSubscriptions } from '@features/pro/useOpenSubscriptions';
import { useProState } from '@features/pro/usePro';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useUser } from '@features/shell/useSession';
import { getErrorMessage } from '@state/errorMessage';
import { useMutation } from '@tanstack/react-query';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ListGroup } from '@ui/ListGroup';
import { ListRow, type ListRowProps } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

const CONSEQUENCES: ListRowProps[] = [
  {
    icon: 'map-marker-path',
    title: 'Every trip is erased',
    subtitle: 'With its tracks, notes, photos and reels. Export what you want to keep first.',
  },
  {
    icon: 'link-variant-off',
    title: 'Your links stop working',
    subtitle: 'Nobody can open your live maps or public pages.',
  },
  {
    icon: 'shield-off-outline',
    title: 'Safety alerts stop',
    subtitle: 'If you’re on a trip or have an open alert, we tell your Guardian.',
  },
];

export function DeleteAccountScreen(): ReactElement {
  const { recording, session, sync } = useServices();
  const user = useUser();
  const { status, hasPendingPurchase } = useProState();
  const openSubscriptions = useOpenSubscriptions();
  const isOnline = useStore(sync.store, (state) => state.isOnline);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const deletion = useMutation({
    async mutationFn() {
      await session.deleteAccount();
      showSnackbar('Your account has been deleted.');
    },
  });

  async function confirmAndDelete(): Promise<void> {
    const { openDay } = recording.store.getState();
    const openDayWarning = openDay ? `Day ${openDay.dayNumber} will stop recording. ` : '';
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: `${openDayWarning}We can’t bring any of it back.`,
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <View style={styles.footer}>
      {deletion.isError && (
        <Banner tone="warning" icon="alert-outline" message={getErrorMessage(deletion.error)} />
      )}
      {!deletion.isError && !isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="You need a connection to delete your account."
        />
      )}
      <Button
        label="Delete my account"
        icon="trash-can-outline"
        variant="danger"
        isLoading={deletion.isPending}
        onPress={() => void confirmAndDelete()}
      />
    </View>
  );

  return (
    <Screen title="Delete account" onBack={navigateBack} footer={footer}>
      <Text variant="lead">
        This deletes{' '}
        <Text variant="lead" weight={700}>
          {user?.email ?? 'your account'}
        </Text>{' '}
        from Daymark and from this phone. It can’t be undone.
      </Text>
      {(status !== 'free' || hasPendingPurchase || user?.isPro) && (
        <Banner
          tone={user?.isPro ? 'warning' : 'neutral'}
          icon="credit-card-outline"
          title={user?.isPro ? 'Cancel Daymark Pro first' : undefined}
          message="Deleting your account doesn’t cancel a subscription."
          action={{ label: 'Open store', onPress: openSubscriptions }}
        />
      )}
      <ListGroup>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
