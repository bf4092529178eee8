import { DayDetailScreen } from '@features/dayDetail/DayDetailScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function DayDetailRoute(): ReactElement {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  return <DayDetailScreen dayId={dayId} />;
}
