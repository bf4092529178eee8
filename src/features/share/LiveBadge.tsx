import type { Trip } from '@core/trip/trip';
import { Badge } from '@ui/Badge';
import type { ReactElement } from 'react';

import { SHARE_STATUS_APPEARANCES } from './shareStatus';
import { useShare } from './useShare';

export function LiveBadge({ trip }: { trip: Trip }): ReactElement | null {
  const { share } = useShare(trip);
  return share ? <Badge {...SHARE_STATUS_APPEARANCES[share.status]} /> : null;
}
