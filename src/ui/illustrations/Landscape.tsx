import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { lightColors, mapColors } from '../tokens';
import { useLandscapePalette } from './landscapePalette';
import { type TreePlacement, Trees } from './Trees';

/** The trail from the bottom edge to the tower, which each illustration strokes differently. */
export const TRAIL_PATH =
  'M84 530C92 478 214 484 222 446C228 416 118 424 124 396C129 372 222 378 246 356C256 347 262 340 278 335';

const SUN = { cx: 196, cy: 218 };
const SUN_RING_RADII = [250, 205, 163, 124, 89];
const FAR_TREES: TreePlacement[] = [
  [18, 303, 0.6],
  [32, 300, 0.75],
  [47, 301, 0.55],
  [96, 305, 0.5],
  [109, 309, 0.62],
];
const MEADOW_CONTOURS = [0, 1, 2, 3, 4, 5]
  .map(
    (row) =>
      `M0 ${410 + row * 20}C70 ${394 + row * 21} 136 ${392 + row * 20} 194 ${371 + row * 22}` +
      `S274 ${342 + row * 23} 312 ${349 + row * 22}S370 ${366 + row * 21} 390 ${372 + row * 21}`,
  )
  .join('');

/** Sky, mountains, meadow and tower, in a 390 by 520 coordinate space. */
export function Landscape(): ReactElement {
  const skyId = useId();
  const palette = useLandscapePalette();
  return (
    <G>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.55} stopColor={palette.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={520} fill={`url(#${skyId})`} />
      <G fill={palette.sunGlow} fillOpacity={0.07} stroke={palette.sunRing} strokeOpacity={0.22}>
        {SUN_RING_RADII.map((radius) => (
          <Circle key={radius} {...SUN} r={radius} />
        ))}
      </G>
      <Circle {...SUN} r={58} fill={lightColors.highlight} />
      <Path
        d="M60 112q6-6 11 0q5-6 11 0M92 92q4.5-4.5 8 0q3.5-4.5 8 0"
        fill="none"
        stroke={palette.birds}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M0 226 26 200 42 208 88 148 116 186 128 182 178 246 204 232 232 250 272 204 286 210 332 160 366 204 390 192V400H0Z"
        fill={palette.mountain}
      />
      <Path
        d="M88 148 80 190 94 216 78 262 96 320H0V226L26 200 42 208ZM332 160 338 198 326 224 346 270 336 320H390V192L366 204Z"
        fill={palette.mountainShade}
      />
      <Path
        d="M88 148 116 186 128 182 141 199 122 196 114 208 100 188 90 200 80 190ZM332 160 338 198 326 192 316 206 308 196 290 214 286 210Z"
        fill={palette.snow}
      />
      <Path
        d="M88 148 80 190 70 186 56 204 54 192ZM332 160 360 196 348 192 338 198Z"
        fill={palette.snowShade}
      />
      <Path
        d="M0 276 38 254 70 268 112 250 166 286 214 272 262 290 330 256 390 274V420H0Z"
        fill={palette.farRidge}
      />
      <Path d="M0 306C50 286 96 294 150 316S290 318 390 296V460H0Z" fill={palette.nearRidge} />
      <Trees placements={FAR_TREES} fill={palette.farTrees} />
      <Path
        d="M0 392C70 376 130 372 186 352S270 322 310 328S370 346 390 352V520H0Z"
        fill={palette.meadow}
      />
      <Path d={MEADOW_CONTOURS} fill="none" stroke={palette.meadowContour} strokeOpacity={0.5} />
      <Tower />
      <Path d="M266 336Q296 324 326 337Q296 340 266 336Z" fill={palette.meadow} />
    </G>
  );
}

function Tower(): ReactElement {
  const { surface, primary } = lightColors;
  return (
    <G transform="translate(296 333) scale(1.72)" fill={primary}>
      <Path d="M-8-48H8L14 0H-14Z" fill={surface} />
      <Path d="M-10-32H10L12-16H-12Z" fill={mapColors.track} />
      <Path d="M3-48H8L14 0H5.5Z" opacity={0.14} />
      <Path d="M-6-52H6V-48H-6Z" opacity={0.55} />
      <Path d="M-11-52 0-61 11-52Z" stroke={primary} strokeWidth={1.2} strokeLinejoin="round" />
      <Path d="M-3.5 0V-6.5a2.7 2.7 0 0 1 5.4 0V0Z" />
    </G>
  );
}
