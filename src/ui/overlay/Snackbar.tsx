import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FadeInView } from '../FadeInView';
import { HEADER_HEIGHT } from '../Header';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radii, shadows, spacing, touchTarget } from '../tokens';
import { Touchable } from '../Touchable';
import { useOverlayStore } from './overlayStore';

export const SNACKBAR_DURATION_MS = 5000;
const ACTION_SNACKBAR_DURATION_MS = 10_000;

/**
 * Shown under the header, clear of Back, the recording controls and the keyboard. One with an
 * action covers what is beneath it, so a tap on its message dismisses it.
 */
export function Snackbar(): ReactElement | null {
  const colors = useColors();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const store = useOverlayStore();
  const snackbar = useStore(store, (state) => state.snackbar);
  const setSnackbar = useStore(store, (state) => state.setSnackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar, setSnackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <FadeInView
      key={message}
      offsetY={-spacing.lg}
      role="status"
      style={[
        styles.snackbar,
        { top, backgroundColor: colors.primary },
        !action && styles.passThrough,
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setSnackbar(null)}
        style={styles.message}
      >
        <Text variant="secondary" weight={500} color="onPrimary">
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            setSnackbar(null);
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="accentOnPrimary" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    justifyContent: 'center',
  },
});
