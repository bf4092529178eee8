import type { Photo } from '@core/photo/photo';
import { Section } from '@ui/Section';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PhotoTile } from './PhotoTile';

const TILE_SIZE = 104;

interface DayPhotosProps {
  photos: readonly Photo[];
  timeZone: string;
}

/** The strip on Day detail. It scrolls to the edges of the screen. */
export function DayPhotos({ photos, timeZone }: DayPhotosProps): ReactElement | null {
  if (photos.length === 0) return null;
  return (
    <Section label="Photos">
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PhotoTile photo={item} size={TILE_SIZE} timeZone={timeZone} />}
        initialNumToRender={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
