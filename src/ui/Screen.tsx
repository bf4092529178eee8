import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContourTexture } from './ContourTexture';
import { Header, type HeaderProps } from './Header';
import { useColors } from './theme';
import { spacing } from './tokens';
import { useFooterEdge } from './useFooterEdge';
import { useIsScrolled } from './useIsScrolled';

/** Space kept between the focused input and the keyboard, enough for the field's error. */
const FIELD_CLEARANCE = 64;

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Draws the line under the header for such a list. See `useIsScrolled`. */
  isListScrolled?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  isListScrolled = false,
  refreshControl,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isScrolled, scrollProps } = useIsScrolled();
  const { edgeStyle, measureProps } = useFooterEdge();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ContourTexture />
      <Header {...headerProps} />
      <View
        style={[styles.edge, (isScrolled || isListScrolled) && { backgroundColor: colors.divider }]}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...scrollProps}
          {...measureProps}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              edgeStyle,
              { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edge: { height: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
