import { formatCountWithNoun } from '@core/format/quantity';
import type { Alert } from '@core/safety/alert';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { ContourTexture } from '@ui/ContourTexture';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useActionMenu } from '@ui/useActionMenu';
import { useAndroidBack } from '@ui/useAndroidBack';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PromptCountdown } from './PromptCountdown';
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
  const paddingHorizontal = isCompact ? spacing.lg : spacing.xl;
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
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        <View role="alert" style={styles.heading}>
          <Text role="heading" variant="display" align="center" style={!isCompact && styles.title}>
            Are you OK?
          </Text>
          {delayMin !== null && (
            <Text variant={isCompact ? 'body' : 'lead'} color="textMuted" align="center">
              We haven’t seen you move for{' '}
              {formatCountWithNoun(delayMin, 'minute').replace(' ', '\u00A0')}.
            </Text>
          )}
        </View>
        <PromptCountdown alert={alert} />
      </ScrollView>
      <View
        style={[styles.answers, { paddingHorizontal, paddingBottom: insets.bottom + spacing.sm }]}
      >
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
    paddingVertical: spacing.sm,
  },
  heading: { gap: spacing.xs },
  title: { fontSize: 38, lineHeight: 48 },
  answers: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  quiet: { flex: 1 },
});
