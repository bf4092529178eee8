import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { EXIT_ANIMATION } from '../transitions';
import { createOverlayStore, OverlayContext } from './overlayStore';
import { Snackbar } from './Snackbar';

/**
 * Draws modal layers and the snackbar above its children, as plain Views. With animations off,
 * Paper's Portal can leave a layer that blocks every touch, and its Snackbar never closes.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createOverlayStore);
  const layers = useStore(store, (state) => state.layers);
  return (
    <OverlayContext value={store}>
      <View style={styles.host}>
        <View aria-hidden={layers.size > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
        {[...layers].map(([id, node], index) => (
          <Animated.View
            key={id}
            exiting={EXIT_ANIMATION}
            aria-hidden={index < layers.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {node}
          </Animated.View>
        ))}
        <Snackbar />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
