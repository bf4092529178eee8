import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface StepIntroductionProps extends PropsWithChildren {
  title: string;
}

export function StepIntroduction({ title, children }: StepIntroductionProps): ReactElement {
  const isLargeText = useIsLargeText();
  // The step's field must fit between this text and the keyboard.
  const isCompact = useIsShortScreen() || isLargeText;
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant={isCompact ? 'headline' : 'display'}>
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
