import type { ReactElement } from 'react';

import { Portal } from './overlay/Portal';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet above the whole app. Its children are mounted only while it is visible. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
