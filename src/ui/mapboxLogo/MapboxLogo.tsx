import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import paths from './paths.json';

const WIDTH = 88;
const HEIGHT = 23;
const LOGO_PATH = `${paths.symbol} ${paths.wordmark}`;

/** Mapbox's terms require it on every map of its tiles, in these colours on any background. */
export function MapboxLogo(): ReactElement {
  return (
    <View accessible role="img" aria-label="Mapbox">
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G opacity={0.3} stroke="black" strokeWidth={3} fill="black" fillRule="evenodd">
          <Path d={paths.symbolOutline} />
          <Path d={paths.wordmark} />
        </G>
        <Path d={LOGO_PATH} fill="white" fillRule="evenodd" opacity={0.9} />
      </Svg>
    </View>
  );
}
