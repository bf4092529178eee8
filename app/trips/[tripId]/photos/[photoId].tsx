import { PhotoViewerScreen } from '@features/photos/PhotoViewerScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function PhotoViewerRoute(): ReactElement {
  const { tripId, photoId } = useLocalSearchParams<{ tripId: string; photoId: string }>();
  return <PhotoViewerScreen tripId={tripId} photoId={photoId} />;
}
