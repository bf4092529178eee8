import { RecordingChecklistScreen } from '@features/record/RecordingChecklistScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function RecordingChecklistRoute(): ReactElement {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return <RecordingChecklistScreen isStartingDay={intent === 'start-day'} />;
}
