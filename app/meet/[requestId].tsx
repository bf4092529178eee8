import { MeetingScreen } from '@features/pals/MeetingScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function MeetingRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <MeetingScreen requestId={requestId} />;
}
