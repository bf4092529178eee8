import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface StepIntroductionProps extends PropsWithChildren {
  title: string;
}

export function StepIntroduction({ title, children }: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text variant="lead" color="textMuted">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
