import { type PropsWithChildren, useId, useLayoutEffect } from 'react';

import { useOverlayStore } from './overlayStore';

/** Renders its children in a modal layer. They see only the contexts above `UiProvider`. */
export function Portal({ children }: PropsWithChildren): null {
  const id = useId();
  const store = useOverlayStore();
  useLayoutEffect(() => store.getState().setLayer(id, children), [store, id, children]);
  useLayoutEffect(() => () => store.getState().removeLayer(id), [store, id]);
  return null;
}
