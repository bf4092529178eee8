import { useBackInterception } from '@features/shell/useBackInterception';
import { IconButton } from '@ui/IconButton';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackMap, type TrackMapProps } from './TrackMap';

export type MapContent = Pick<
  TrackMapProps,
  'days' | 'center' | 'bounds' | 'overlays' | 'markers' | 'photos' | 'onPress'
>;

interface FullScreenMapProps {
  content: MapContent;
  onClose: () => void;
}

export function FullScreenMap({ content, onClose }: FullScreenMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackInterception(true, onClose);
  return (
    <View style={StyleSheet.absoluteFill}>
      <TrackMap {...content} mode="explore" topInset={insets.top} bottomInset={insets.bottom} />
      <IconButton
        icon="close"
        label="Close map"
        variant="floating"
        onPress={onClose}
        style={[styles.close, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ close: { position: 'absolute', left: spacing.lg } });
