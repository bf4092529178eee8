import type { MapMarker } from '@adapters/map';
import type { Closure } from '@core/route/route';
import { Icon } from '@ui/Icon';
import { useColors } from '@ui/theme';
import { touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SIZE = touchTarget.minimum;
const PIN_PATH = 'M24 46C17 38 9 31 9 21a15 15 0 0 1 30 0c0 10-8 17-15 25z';

export function createClosureMarker({ id, lat, lon }: Closure, onPress?: () => void): MapMarker {
  const element = onPress ? (
    <Touchable aria-label="Closure" onPress={onPress}>
      <ClosurePin />
    </Touchable>
  ) : (
    <ClosurePin />
  );
  return { id: `closure-${id}`, position: { lat, lon }, anchor: 'bottom', element };
}

function ClosurePin(): ReactElement {
  const { surface, warning } = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
        <Path d={PIN_PATH} fill={warning} stroke={surface} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <View style={styles.icon}>
        <Icon name="alert" size={18} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 11, left: 0, right: 0, alignItems: 'center' },
});
