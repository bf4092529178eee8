import { useServices } from '@features/shell/ServicesContext';
import { EmptyState } from '@ui/EmptyState';
import { ErrorState } from '@ui/ErrorState';
import { Skeleton } from '@ui/Skeleton';
import { radii, spacing } from '@ui/tokens';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImportPhotos } from './useImportPhotos';
import { usePhotosStatus } from './useTripPhotos';

const SKELETON_TILE_COUNT = 9;

interface GalleryPlaceholderProps {
  tripId: string;
  tileSize: number;
  isImporting: boolean;
}

/** The gallery while it has no photo to show. */
export function GalleryPlaceholder({
  tripId,
  tileSize,
  isImporting,
}: GalleryPlaceholderProps): ReactElement {
  const { photos } = useServices();
  const status = usePhotosStatus(tripId);
  const importPhotos = useImportPhotos(tripId);
  if (isImporting || status === 'loading') {
    return (
      <View role="progressbar" aria-label="Loading photos" style={styles.grid}>
        {range(SKELETON_TILE_COUNT).map((index) => (
          <Skeleton key={index} width={tileSize} height={tileSize} radius={radii.md} />
        ))}
      </View>
    );
  }
  if (status === 'loaded') {
    return (
      <EmptyState
        title="No photos yet"
        message="Add photos from your camera roll, and we’ll put each one where you took it."
        action={{ label: 'Choose photos', icon: 'image-plus-outline', onPress: importPhotos }}
      />
    );
  }
  const isOffline = status === 'offline';
  return (
    <ErrorState
      title={isOffline ? 'You’re offline' : 'We couldn’t load your photos'}
      message={
        isOffline
          ? 'This trip’s photos will appear when you have signal.'
          : 'Try again in a moment.'
      }
      isOffline={isOffline}
      onRetry={() => void photos.loadPhotos(tripId)}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.md },
});
