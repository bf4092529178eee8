import { needsAnswer } from '@core/pals/meetRequest';
import { SettingsButton } from '@features/settings/SettingsButton';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import { useQueryClient } from '@tanstack/react-query';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { IconButton } from '@ui/IconButton';
import { PullToRefresh } from '@ui/PullToRefresh';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
  const isVisible = useUser()?.isVisibleToPals === true;
  const openDayId = useOpenDayId();
  const { requests, nowMs } = useMeetRequests();
  const unreadCheerCount = usePals((state) => state.cheers.filter(({ isRead }) => !isRead).length);
  const unanswered = requests.filter(needsAnswer);
  const highlighted = [
    ...unanswered.slice(0, 1),
    ...requests.filter(({ state }) => state === 'accepted'),
  ];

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
      footer={!isVisible && <AppearButton />}
      refreshControl={
        <PullToRefresh onRefresh={() => queryClient.refetchQueries({ queryKey: ['pals'] })} />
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

function AppearButton(): ReactElement {
  const { session } = useServices();
  const runAction = useRunAction();
  return (
    <Button
      label="Appear to pals"
      icon="eye-outline"
      onPress={() => runAction(() => session.updateProfile({ isVisibleToPals: true }))}
    />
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
