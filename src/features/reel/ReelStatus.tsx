import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { ProgressBar } from '@ui/ProgressBar';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReelState } from './useReel';

interface ReelStatusProps {
  state: Exclude<ReelState, { phase: 'problem' }>;
  onSkipUploads: () => void;
}

export function ReelStatus({ state, onSkipUploads }: ReelStatusProps): ReactElement {
  if (state.phase === 'uploading') {
    return (
      <View>
        <Text variant="secondary" color="textMuted" align="center">
          Your latest days and photos are still uploading. The reel starts when they are done.
        </Text>
        <Button label="Make it without them" variant="text" size="small" onPress={onSkipUploads} />
      </View>
    );
  }
  if (state.phase === 'ready') {
    return (
      <View aria-live="polite" style={styles.status}>
        <View style={styles.row}>
          <Icon name="check-circle" color="accent" size={18} />
          <Text variant="secondaryStrong" color="accent">
            Your reel is ready
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          Anything in your privacy zones is left out.
        </Text>
      </View>
    );
  }
  const { progress } = state;
  return (
    <View style={styles.status}>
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
  status: { justifyContent: 'space-between', minHeight: spacing.xxl + spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
