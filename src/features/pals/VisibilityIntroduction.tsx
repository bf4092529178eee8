import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisibilityDetails } from './VisibilityDetails';

export function VisibilityIntroduction(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          See who’s out with you
        </Text>
        <Text color="textMuted">
          You’re hidden. Appear to other travellers, and you can see them, cheer them on and ask to
          meet.
        </Text>
      </View>
      <VisibilityDetails />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xl }, heading: { gap: spacing.sm } });
