import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { OverlayProvider } from './overlay/OverlayProvider';
import { darkPaperTheme, lightPaperTheme } from './paperTheme';
import { useIsDark } from './theme';

/** Supplies the theme and the overlay host. Needs safe-area insets above it. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider theme={useIsDark() ? darkPaperTheme : lightPaperTheme}>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}
