import { useCallback } from 'react';

import { ConfirmDialog, type ConfirmOptions } from './overlay/ConfirmDialog';
import { useModalLayer } from './overlay/useModalLayer';

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const openLayer = useModalLayer();
  return useCallback(
    (options) =>
      new Promise((resolve) => {
        openLayer((closeLayer) => (
          <ConfirmDialog
            {...options}
            onAnswer={(isConfirmed) => {
              closeLayer();
              resolve(isConfirmed);
            }}
          />
        ));
      }),
    [openLayer],
  );
}
