import { useAdapters } from '@adapters/AdaptersContext';
import { formatDayDate } from '@core/format/dateTime';
import { formatCountWithNoun } from '@core/format/quantity';
import type { Day } from '@core/trip/trip';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { DayOrderButton } from '@features/trips/DayOrderButton';
import { formatDayTitle } from '@features/trips/tripText';
import { useDayOrder } from '@features/trips/useDayOrder';
import { NO_DAYS, useTripDays } from '@features/trips/useTripDays';
import { IconButton } from '@ui/IconButton';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsScrolled } from '@ui/useIsScrolled';
import { type ReactElement, useEffect, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { GalleryNotices } from './GalleryNotices';
import { GalleryPlaceholder } from './GalleryPlaceholder';
import { buildGalleryItems, type GalleryItem } from './galleryItems';
import { ImportCard } from './ImportCard';
import { PhotoTile } from './PhotoTile';
import { useImportPaywall } from './useImportPaywall';
import { useImportPhotos } from './useImportPhotos';
import { useTripPhotos } from './useTripPhotos';

const COLUMN_COUNT = 3;
const TILE_GAP = spacing.xs;

export function GalleryScreen({ tripId }: { tripId: string }): ReactElement {
  const { clock } = useAdapters();
  const service = useServices().photos;
  const photos = useTripPhotos(tripId);
  const order = useDayOrder(tripId, useTripDays(tripId));
  const days = order.orderedDays ?? NO_DAYS;
  const photoImport = useStore(service.store, (state) =>
    state.photoImport?.tripId === tripId ? state.photoImport : null,
  );
  const importPhotos = useImportPhotos(tripId);
  const items = useMemo(() => buildGalleryItems(photos, days, COLUMN_COUNT), [photos, days]);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { isScrolled, scrollProps } = useIsScrolled();
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const tileSize = Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
  const isImporting = photoImport?.isRunning ?? false;

  useImportPaywall(photoImport, photos);
  // A result that has been seen does not come back with the screen.
  useEffect(
    () => () => {
      if (!service.store.getState().photoImport?.isRunning) service.closeImport();
    },
    [service],
  );

  function renderItem({ item }: { item: GalleryItem }): ReactElement {
    if (item.kind === 'heading') return <DayHeading day={item.day} photoCount={item.photoCount} />;
    const timeZone = item.day?.timeZone ?? clock.getTimeZone();
    return (
      <View style={styles.row}>
        {item.photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} size={tileSize} timeZone={timeZone} />
        ))}
      </View>
    );
  }

  return (
    <Screen
      title="Photos"
      onBack={navigateBack}
      isScrollable={false}
      isListScrolled={isScrolled}
      actions={
        <>
          <DayOrderButton order={order} />
          <IconButton
            icon="image-plus-outline"
            label="Add photos"
            isDisabled={isImporting}
            onPress={importPhotos}
          />
        </>
      }
    >
      <FlatList
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.notices}>
            {photoImport && <ImportCard photoImport={photoImport} />}
            {!isImporting && <GalleryNotices tripId={tripId} photos={photos} />}
          </View>
        }
        ListEmptyComponent={
          <GalleryPlaceholder tripId={tripId} tileSize={tileSize} isImporting={isImporting} />
        }
      />
    </Screen>
  );
}

function DayHeading({ day, photoCount }: { day: Day | null; photoCount: number }): ReactElement {
  const details = [
    day && `Day ${day.dayNumber}`,
    day && formatDayDate(day.startedAtMs, day.timeZone),
    formatCountWithNoun(photoCount, 'photo'),
  ];
  const title = day ? formatDayTitle(day) : 'Other photos';
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="subtitle" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {details.filter((detail) => detail && detail !== title).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  notices: { gap: spacing.sm },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
