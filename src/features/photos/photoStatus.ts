import { formatCount } from '@core/format/quantity';
import { filterByStatus, type Photo, type PhotoStatus } from '@core/photo/photo';
import type { IconName } from '@ui/Icon';

type PendingStatus = Exclude<PhotoStatus, 'uploaded'>;

interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: 'neutral' | 'warning';
}

/** Those that need the user come first. */
export const PHOTO_STATUS_APPEARANCES: Record<PendingStatus, StatusAppearance> = {
  refused: { label: 'Not uploaded', icon: 'cloud-alert', tone: 'warning' },
  unplaced: { label: 'Not on the map', icon: 'map-marker-question-outline', tone: 'warning' },
  needsPro: { label: 'Waiting for Pro', icon: 'lock-outline', tone: 'neutral' },
  queued: { label: 'Waiting to upload', icon: 'cloud-upload-outline', tone: 'neutral' },
};

/** "2 not on the map · 5 waiting to upload", or undefined when all are uploaded. */
export function summarizePendingPhotos(photos: readonly Photo[]): string | undefined {
  const parts = Object.entries(PHOTO_STATUS_APPEARANCES).flatMap(([status, { label }]) => {
    const count = filterByStatus(photos, status as PendingStatus).length;
    const words = label.charAt(0).toLowerCase() + label.slice(1);
    return count > 0 ? [`${formatCount(count)} ${words}`] : [];
  });
  return parts.length > 0 ? parts.join(' · ') : undefined;
}
