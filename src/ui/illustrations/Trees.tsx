import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const TREE_PATH = 'M0-30 6-18H3.5L9-8H5.5L11.5 2H1.5V7h-3V2h-10L-5.5-8H-9l5.5-10H-6Z';

export type TreePlacement = readonly [x: number, y: number, scale: number];

interface TreesProps {
  placements: readonly TreePlacement[];
  fill: string;
}

export function Trees({ placements, fill }: TreesProps): ReactElement {
  return (
    <G fill={fill}>
      {placements.map(([x, y, scale]) => (
        <Path key={x} d={TREE_PATH} transform={`translate(${x} ${y}) scale(${scale})`} />
      ))}
    </G>
  );
}
