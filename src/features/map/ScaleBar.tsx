import type { MapViewport } from '@adapters/map';
import { computeScaleBar } from '@core/map/scaleBar';
import { useUnits } from '@features/shell/useSession';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_WIDTH_PX = 80;

export function ScaleBar({ viewport }: { viewport: MapViewport }): ReactElement {
  const { center, zoom } = viewport;
  const { widthPx, label } = computeScaleBar(center.lat, zoom, useUnits(), MAX_WIDTH_PX);
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="captionStrong" color="mapLabel" allowFontScaling={false}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPx, borderColor: useColors().mapLabel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginLeft: spacing.md, marginBottom: spacing.xs },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
