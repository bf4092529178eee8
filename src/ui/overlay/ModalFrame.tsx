import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { spacing } from '../tokens';
import { useAndroidBack } from '../useAndroidBack';
import { useEntranceStyle } from '../useEntranceStyle';

const ENTRANCE_OFFSETS = { center: spacing.lg, 'flex-end': 160 };

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  /** How far a finger has dragged the panel down. */
  dragY?: SharedValue<number>;
  style: StyleProp<ViewStyle>;
}

/** A scrim and a panel above the keyboard. The scrim, Back and the escape gesture close it. */
export function ModalFrame({
  label,
  placement,
  onClose,
  dragY,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const scrimStyle = useEntranceStyle(0);
  const panelStyle = useEntranceStyle(ENTRANCE_OFFSETS[placement], dragY);
  useAndroidBack(true, onClose);
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { justifyContent: placement, paddingTop }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.panel, style, panelStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, panel: { flexShrink: 1 } });
