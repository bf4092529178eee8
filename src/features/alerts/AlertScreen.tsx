import { type Alert, isOpen } from '@core/safety/alert';
import { formatRecipients } from '@core/safety/guardian';
import { useServices } from '@features/shell/ServicesContext';
import { Button } from '@ui/Button';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useAndroidBack } from '@ui/useAndroidBack';
import { useConfirm } from '@ui/useConfirm';
import { useFooterEdge } from '@ui/useFooterEdge';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertHeader } from './AlertHeader';
import { describeAlert, SAFETY_LIMITS } from './alertText';
import { EmergencyCallButton } from './EmergencyCallButton';
import { OwnPosition } from './OwnPosition';
import { RecipientList } from './RecipientList';
import { useAlerts } from './useAlerts';

/** A raised alert with its recipients, or an "I'm OK" that has not reached the server. */
export function AlertScreen({ alert }: { alert: Alert }): ReactElement {
  const { alerts } = useServices();
  const backgroundColor = useColors().background;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const hasUploadFailed = useAlerts((state) => state.hasUploadFailed);
  const confirm = useConfirm();
  const { edgeStyle, measureProps } = useFooterEdge();
  const isAnswered = !isOpen(alert);
  const isOverdue = alert.kind === 'overdue' && !isAnswered;
  const position = !isAnswered && !alert.isRemote && <OwnPosition />;
  // The header already gives the delivery's state, and the coordinates must need no scrolling.
  const isPositionFirst = useIsShortScreen();
  const hideScreen = (): void => alerts.showAlert(null);
  useAndroidBack(true, hideScreen);

  async function answerOk(): Promise<void> {
    const isIntended =
      alert.kind !== 'sos' ||
      (await confirm({
        title: 'End your SOS?',
        message: `We’ll tell ${formatRecipients(alert)} that you no longer need help.`,
        confirmLabel: 'End SOS',
        cancelLabel: 'Keep it open',
      }));
    if (isIntended) await alerts.answerOk(alert.id);
  }

  function dismissWarning(): void {
    hideScreen();
    void alerts.dismissWarning(alert.id);
  }

  function openCheckIn(): void {
    hideScreen();
    router.navigate(`/trips/${alert.tripId}/check-in`);
  }

  return (
    <>
      <ScrollView bounces={false} {...measureProps}>
        <AlertHeader
          {...describeAlert(alert, hasUploadFailed)}
          tone={isAnswered ? 'warning' : 'danger'}
          onClose={hideScreen}
        />
        <View style={[styles.content, { backgroundColor }]}>
          {isPositionFirst && position}
          {isAnswered ? (
            <ListGroup dividerInset={52}>
              <ListRow
                icon="signal"
                title="Find signal if you can"
                subtitle="Your answer goes as soon as Daymark has some. Open the app again if you’ve closed it."
              />
              <ListRow
                icon="message-text-outline"
                title="Tell them another way"
                subtitle="A call or a text message may get through first."
              />
            </ListGroup>
          ) : (
            <RecipientList alert={alert} />
          )}
          {!isPositionFirst && position}
          <Text variant="secondary" color="textMuted" align="center">
            {SAFETY_LIMITS}
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.footer, edgeStyle, { paddingBottom }]}>
        {isOverdue && <Button label="Extend or finish trip" onPress={openCheckIn} />}
        <EmergencyCallButton variant={isAnswered || isOverdue ? 'dangerOutline' : 'danger'} />
        {isAnswered ? (
          <Button label="Got it" onPress={dismissWarning} />
        ) : (
          <Button label="I’m OK" variant="outline" size="medium" onPress={() => void answerOk()} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    marginTop: -radii.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
