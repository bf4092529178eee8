import { formatCountWithNoun } from '@core/format/quantity';
import type { Alert } from '@core/safety/alert';
import { formatRecipients } from '@core/safety/guardian';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { ContourTexture } from '@ui/ContourTexture';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useActionMenu } from '@ui/useActionMenu';
import { useAndroidBack } from '@ui/useAndroidBack';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountdownRing } from './CountdownRing';
import { useAlerts } from './useAlerts';

const BREAKS = [
  { durationMin: 30, label: '30 minutes' },
  { durationMin: 60, label: '1 hour' },
  { durationMin: 120, label: '2 hours' },
  { durationMin: 180, label: '3 hours' },
];

/** Are-you-OK. The answers stay in view at any text size, and Back does not dismiss it. */
export function PromptScreen({ alert }: { alert: Alert }): ReactElement {
  const { alerts, recording } = useServices();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  const delayMin = useAlerts((state) => state.promptDelayMin);
  const showMenu = useActionMenu();
  const runAction = useRunAction();
  useAndroidBack(true, () => undefined);

  function chooseBreak(): void {
    showMenu({
      title: 'Ask me again in',
      actions: BREAKS.map(({ durationMin, label }) => ({
        label,
        icon: 'timer-outline',
        onPress: () => void alerts.answerOk(alert.id, durationMin),
      })),
    });
  }

  /** Answers first, because ending the day fails on a full disk. */
  async function endDay(): Promise<void> {
    await alerts.answerOk(alert.id);
    await recording.endDay();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ContourTexture height={460} />
      <ScrollView contentContainerStyle={styles.content}>
        <View role="alert" style={styles.heading}>
          <Text role="heading" variant="display" align="center" style={!isCompact && styles.title}>
            Are you OK?
          </Text>
          {delayMin !== null && (
            <Text variant={isCompact ? 'body' : 'lead'} color="textMuted" align="center">
              We haven’t seen you move for {formatCountWithNoun(delayMin, 'minute')}.
            </Text>
          )}
        </View>
        <CountdownRing deadlineMs={alert.deadlineMs} size={isCompact ? 148 : 212} />
        <Card style={styles.recipients}>
          {alert.guardianName === null ? (
            <Avatar icon="account-multiple" size={40} />
          ) : (
            <Avatar name={alert.guardianName} size={40} />
          )}
          <Text style={styles.sentence}>
            If you don’t answer, we’ll tell <Text weight={700}>{formatRecipients(alert)}</Text>{' '}
            where you are.
          </Text>
        </Card>
      </ScrollView>
      <View style={[styles.answers, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button
          label="I’m OK"
          icon="check-bold"
          variant="accent"
          size="huge"
          onPress={() => void alerts.answerOk(alert.id)}
        />
        <Button
          label="Send help"
          icon="alert-outline"
          variant="danger"
          size={isCompact ? 'large' : 'huge'}
          onPress={() => void alerts.sendSos()}
        />
        <View style={styles.row}>
          <Button
            label="Taking a break"
            icon={isCompact ? undefined : 'coffee-outline'}
            variant="tonal"
            size="small"
            onPress={chooseBreak}
            style={styles.quiet}
          />
          <Button
            label="Done for today"
            icon={isCompact ? undefined : 'tent'}
            variant="tonal"
            size="small"
            onPress={() => runAction(endDay)}
            style={styles.quiet}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  heading: { gap: spacing.xs },
  title: { fontSize: 38, lineHeight: 48 },
  recipients: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 12 },
  sentence: { flex: 1 },
  answers: { gap: spacing.md, paddingHorizontal: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.sm },
  quiet: { flex: 1 },
});
