import { navigateBack } from '@features/shell/navigateBack';
import { useSessionStatus } from '@features/shell/useSession';
import { Button } from '@ui/Button';
import { Mark } from '@ui/illustrations/Mark';
import { SignInIllustration } from '@ui/illustrations/SignInIllustration';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExpiredSessionNotice } from './ExpiredSessionNotice';
import { LegalLine } from './LegalLine';
import { SignInButtons } from './SignInButtons';

export function WelcomeStep({ onChooseEmail }: { onChooseEmail: () => void }): ReactElement {
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isSessionExpired = useSessionStatus() === 'expired';
  return (
    <ScrollView bounces={false} style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <SignInIllustration />
      </View>
      <View style={[styles.panel, { backgroundColor, paddingBottom }]}>
        <View style={styles.brand}>
          <Mark />
          <Text role="heading" variant="display" style={styles.name}>
            Daymark
          </Text>
        </View>
        {isSessionExpired ? (
          <ExpiredSessionNotice />
        ) : (
          <Text variant="lead" color="textMuted">
            Record every day of the journey, and let the people at home follow along.
          </Text>
        )}
        <View style={styles.buttons}>
          <SignInButtons onChooseEmail={onChooseEmail} />
          {isSessionExpired ? (
            <Button label="Not now" variant="text" size="medium" onPress={navigateBack} />
          ) : (
            <LegalLine />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 160 },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.xl,
    padding: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { fontSize: 38, lineHeight: 48 },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
