import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from './theme';
import type { ColorName } from './tokens';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

export function Spinner({ size = 20, color = 'accent' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden size={size} color={useColors()[color]} />;
}
