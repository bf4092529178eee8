import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { type ColorName, radii } from './tokens';

export function StatusDot({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: radii.pill } });
