import type { DayState } from '@core/trip/trip';
import { Badge } from '@ui/Badge';
import type { ReactElement } from 'react';

export function DayStateBadge({ state }: { state: DayState }): ReactElement {
  switch (state) {
    case 'recording':
      return <Badge label="Recording" hasDot />;
    case 'paused':
      return <Badge label="Paused" tone="warning" icon="pause" />;
    case 'ended':
      return <Badge label="Done" icon="check" />;
  }
}
