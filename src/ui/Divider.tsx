import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';

interface DividerProps {
  isVertical?: boolean;
  /** Left margin, to align with a row's text. */
  inset?: number;
}

export function Divider({ isVertical = false, inset = 0 }: DividerProps): ReactElement {
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: useColors().divider, marginLeft: inset },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: 'stretch' },
  vertical: { width: 1, alignSelf: 'stretch' },
});
