import type { ReactElement } from 'react';

/** Draws a 24-unit path from @mdi/js in the current text colour. */
export function Icon({ path, size = 18 }: { path: string; size?: number }): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} fill="currentColor" aria-hidden>
      <path d={path} />
    </svg>
  );
}
