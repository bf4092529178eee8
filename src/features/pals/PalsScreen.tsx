import { needsAnswer } from '@core/pals/meetRequest';
import { SettingsButton } from '@features/settings/SettingsButton';
import { useUser } from '@features/shell/useSession';
import { useQueryClient } from '@tanstack/react-query';
import { EmptyState } from '@ui/EmptyState';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { OutNowList } from './OutNowList';
import { RequestHighlight } from './RequestHighlight';
import { UnsentChangeBanner } from './UnsentChangeBanner';
import { useMeetRequests, useOpenDayId, usePals } from './usePals';
import { useInboxQuery } from './usePolledQuery';
import { VisibilityIntroduction } from './VisibilityIntroduction';
import { VisibilitySwitch } from './VisibilitySwitch';

export function PalsScreen(): ReactElement {
  useInboxQuery();
  const queryClient = useQueryClient();
  const colors = useColors();
  const isVisible = useUser()?.isVisibleToPals === true;
  const openDayId = useOpenDayId();
  const { requests, nowMs } = useMeetRequests();
  const unreadCheerCount = usePals((state) => state.cheers.filter(({ isRead }) => !isRead).length);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const unanswered = requests.filter(needsAnswer);
  const highlighted = [
    ...unanswered.slice(0, 1),
    ...requests.filter(({ state }) => state === 'accepted'),
  ];

  async function refreshPals(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ queryKey: ['pals'] });
    setIsRefreshing(false);
  }

  return (
    <Screen
      title="Pals"
      actions={
        <>
          <IconButton
            icon="inbox-outline"
            label="Inbox"
            badgeCount={unanswered.length + unreadCheerCount}
            onPress={() => router.navigate('/pals/inbox')}
          />
          <SettingsButton />
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshPals()}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <UnsentChangeBanner />
      {highlighted.map((request) => (
        <RequestHighlight key={request.id} request={request} nowMs={nowMs} />
      ))}
      {isVisible ? (
        <>
          {openDayId === null ? (
            <NoOpenDay />
          ) : (
            <OutNowList openDayId={openDayId} requests={requests} nowMs={nowMs} />
          )}
          <VisibilitySwitch style={styles.switch} />
        </>
      ) : (
        <VisibilityIntroduction />
      )}
    </Screen>
  );
}

function NoOpenDay(): ReactElement {
  return (
    <EmptyState
      title="Start a day to see pals"
      message="You see others, and they see you, only while your day is open."
      action={{
        label: 'Go to Record',
        icon: 'record-circle-outline',
        onPress: () => router.navigate('/record'),
      }}
    />
  );
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: spacing.xs, paddingVertical: 0 } });
