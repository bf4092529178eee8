import type { Alert } from '@core/safety/alert';
import { formatShortRecipients } from '@core/safety/guardian';
import { Avatar } from '@ui/Avatar';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownRing } from './CountdownRing';

const RING_SIZE = 212;
const SMALL_RING_SIZE = 136;

/** The time left to answer, and who is told after it. Side by side when height is scarce. */
export function PromptCountdown({ alert }: { alert: Alert }): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isSideBySide = useIsLargeText() && isShortScreen;
  const sentence = (
    <Text variant={isSideBySide ? 'secondary' : 'body'} style={styles.sentence}>
      If you don’t answer, we’ll tell{' '}
      <Text variant={isSideBySide ? 'secondaryStrong' : 'bodyStrong'}>
        {formatShortRecipients(alert)}
      </Text>{' '}
      where you are.
    </Text>
  );
  if (isSideBySide) {
    return (
      <View style={styles.row}>
        <CountdownRing deadlineMs={alert.deadlineMs} size={SMALL_RING_SIZE} />
        {sentence}
      </View>
    );
  }
  return (
    <>
      <CountdownRing
        deadlineMs={alert.deadlineMs}
        size={isShortScreen ? SMALL_RING_SIZE : RING_SIZE}
      />
      <Card style={[styles.row, styles.card]}>
        {alert.guardianName === null ? (
          <Avatar icon="account-multiple" size={40} />
        ) : (
          <Avatar name={alert.guardianName} size={40} />
        )}
        {sentence}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { paddingVertical: spacing.md },
  sentence: { flex: 1 },
});
