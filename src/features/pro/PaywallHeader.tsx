import { Landscape, TRAIL_PATH } from '@ui/illustrations/Landscape';
import { Mark } from '@ui/illustrations/Mark';
import { Text } from '@ui/Text';
import { mapColors, mediaColors, radii, spacing } from '@ui/tokens';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const MIN_PICTURE_HEIGHT = 72;

/** Takes the height that the panel leaves. The panel overlaps its lower edge. */
export function PaywallHeader(): ReactElement {
  const shadeId = useId();
  const paddingTop = useSafeAreaInsets().top + MIN_PICTURE_HEIGHT;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 116 390 340"
          preserveAspectRatio="xMidYMin slice"
        >
          <Landscape />
          <Path d={TRAIL_PATH} fill="none" stroke={mapColors.track} strokeWidth={5} />
        </Svg>
      </View>
      <View style={styles.caption}>
        <View aria-hidden style={styles.shade}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={shadeId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={mapColors.marker} stopOpacity={0} />
                <Stop offset={0.3} stopColor={mapColors.marker} stopOpacity={0.7} />
                <Stop offset={0.9} stopColor={mapColors.marker} stopOpacity={0.95} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${shadeId})`} />
          </Svg>
        </View>
        <View style={styles.brand}>
          <Mark size={26} />
          <Text variant="label" style={styles.text}>
            Daymark Pro
          </Text>
        </View>
        <Text role="heading" variant="headline" style={styles.text}>
          Keep the whole journey
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'flex-end' },
  caption: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: radii.xl + spacing.lg,
  },
  // Sized by the caption, so that the text keeps its contrast at any text size.
  shade: { position: 'absolute', top: -56, bottom: 0, left: 0, right: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { color: mediaColors.onScrim },
});
