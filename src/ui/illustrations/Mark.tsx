import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors, mapColors } from '../tokens';

const { primary, surface, highlight, accent } = lightColors;

/** The app's mark: a banded tower beside a rising sun. */
export function Mark({ size = 48 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary} />
      <Circle cx={66} cy={70} r={16} fill={highlight} />
      <Path
        d="M22 23 32 15l10 8Z"
        fill={surface}
        stroke={surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M24 28h16l2 16-10 2-10-2ZM20 60l12-2 12 2 2.5 20h-29Z" fill={surface} />
      <Path d="M22 44h20l2 16H20Z" fill={mapColors.track} />
      <Path
        d="M1.17 81.08Q46 68 94.83 81.08A22 22 0 0 1 74 96H22A22 22 0 0 1 1.17 81.08Z"
        fill={accent}
      />
    </Svg>
  );
}
