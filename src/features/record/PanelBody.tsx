import { OffRouteBanner } from '@features/routes/OffRouteBanner';
import { spacing } from '@ui/tokens';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RecordWarning } from './RecordWarning';

/**
 * The part of the panel above its buttons, which scrolls when the panel runs out of height. On a
 * short screen it starts with the banners, for which the map has no space.
 */
export function PanelBody({ children }: PropsWithChildren): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollView
      bounces={false}
      persistentScrollbar
      style={styles.body}
      contentContainerStyle={[styles.content, { gap: isShortScreen ? spacing.sm : spacing.md }]}
    >
      {isShortScreen && <RecordWarning />}
      {isShortScreen && <OffRouteBanner />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends to the panel's edges, so that the banners' shadows are not clipped at the sides.
  body: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
