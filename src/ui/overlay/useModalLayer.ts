import { type ReactNode, useCallback, useEffect, useId } from 'react';

import { useOverlayStore } from './overlayStore';

type RenderLayer = (closeLayer: () => void) => ReactNode;

/** Returns a function that opens one modal layer, which closes when the caller unmounts. */
export function useModalLayer(): (renderLayer: RenderLayer) => void {
  const id = useId();
  const { setLayer, removeLayer } = useOverlayStore().getState();
  useEffect(() => () => removeLayer(id), [id, removeLayer]);
  return useCallback(
    (renderLayer) => {
      const node = renderLayer(() => removeLayer(id));
      setLayer(id, node);
    },
    [id, setLayer, removeLayer],
  );
}
