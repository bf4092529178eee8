import { ProgressBar } from '@ui/ProgressBar';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** `progress` is 1 during the download. */
export function ReelProgress({ progress }: { progress: number }): ReactElement {
  return (
    <View style={styles.progress}>
      <ProgressBar label="Making your reel" progress={progress} />
      <Text variant="secondary" color="textMuted" align="center">
        {progress < 1
          ? `Making your reel · ${Math.floor(progress * 100)}%`
          : 'Downloading your reel'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.md },
});
