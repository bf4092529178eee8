import { useAdapters } from '@adapters/AdaptersContext';
import { Mark } from '@ui/illustrations/Mark';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function AboutSection(): ReactElement {
  return (
    <View style={styles.about}>
      <Mark size={24} />
      <Text variant="secondary" color="textMuted">
        Daymark {useAdapters().configuration.appVersion}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
