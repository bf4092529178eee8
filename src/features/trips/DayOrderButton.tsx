import { IconButton } from '@ui/IconButton';
import type { ReactElement } from 'react';

import type { DayOrder } from './useDayOrder';

export function DayOrderButton({ order }: { order: DayOrder }): ReactElement | null {
  if (!order.isLongTrip) return null;
  return (
    <IconButton
      icon="swap-vertical"
      label={order.isNewestFirst ? 'Show the first day first' : 'Show the latest day first'}
      onPress={order.reverseOrder}
    />
  );
}
