import type { Photo } from '@core/photo/photo';
import type { Day } from '@core/trip/trip';
import { group, range } from 'd3-array';

/** `day` is null for the photos that belong to no day. */
export type GalleryItem = { key: string; day: Day | null } & (
  { kind: 'heading'; photoCount: number } | { kind: 'photos'; photos: Photo[] }
);

function buildSection(day: Day | null, photos: Photo[], columnCount: number): GalleryItem[] {
  if (photos.length === 0) return [];
  const key = day?.id ?? 'other';
  return [
    { kind: 'heading', key, day, photoCount: photos.length },
    ...range(0, photos.length, columnCount).map((index): GalleryItem => ({
      kind: 'photos',
      key: `${key}/${index}`,
      day,
      photos: photos.slice(index, index + columnCount),
    })),
  ];
}

/** A heading and rows of `columnCount` photos for each day, then the same for the other photos. */
export function buildGalleryItems(
  photos: readonly Photo[],
  days: readonly Day[],
  columnCount: number,
): GalleryItem[] {
  const daysById = new Map<string | null, Day>(days.map((day) => [day.id, day]));
  const photosByDay = group(photos, ({ dayId }) => daysById.get(dayId)?.id);
  return [...days, null].flatMap((day) =>
    buildSection(day, photosByDay.get(day?.id) ?? [], columnCount),
  );
}
