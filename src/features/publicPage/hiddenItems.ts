import { formatCountWithNoun, formatDistance } from '@core/format/quantity';
import type { Units } from '@core/units';
import type { HiddenContent } from '@state/publicPage/types';
import type { IconName } from '@ui/Icon';

export interface HiddenItem {
  icon: IconName;
  title: string;
  subtitle: string;
}

const ZONE_WORDING = [
  { kind: 'start', icon: 'home-outline', title: 'Where you started' },
  { kind: 'camp', icon: 'tent', title: 'Where you last stopped' },
  { kind: 'end', icon: 'flag-checkered', title: 'Where you finished' },
  { kind: 'otherTrip', icon: 'home-outline', title: 'Where a trip of yours started or finished' },
  { kind: 'stay', icon: 'bed-outline', title: 'Where you stayed more than one night' },
] as const;

function listZoneItems({ zones }: HiddenContent, units: Units): HiddenItem[] {
  return ZONE_WORDING.flatMap(({ kind, icon, title }) => {
    const zone = zones.find((candidate) => candidate.kind === kind);
    if (!zone) return [];
    const subtitle = `Its name, and a circle ${formatDistance(2 * zone.radiusM, units)} across`;
    return { icon, title, subtitle };
  });
}

export function listHiddenItems(hidden: HiddenContent, units: Units): HiddenItem[] {
  const { pendingDayCount, withheldDayNumber, hiddenPhotoCount, hiddenNoteCount } = hidden;
  const otherItems: (HiddenItem | false)[] = [
    withheldDayNumber !== null && {
      icon: 'chart-line',
      title: `Day ${withheldDayNumber}’s figures`,
      subtitle: 'Until you end another day or finish the trip',
    },
    pendingDayCount > 0 && {
      icon: 'progress-clock',
      title: `${formatCountWithNoun(pendingDayCount, 'day')} in progress`,
      subtitle: 'A day appears once it has ended and uploaded',
    },
    hiddenPhotoCount > 0 && {
      icon: 'image-off-outline',
      title: formatCountWithNoun(hiddenPhotoCount, 'photo'),
      subtitle: 'Taken in a zone, or since the latest day shown',
    },
    hiddenNoteCount > 0 && {
      icon: 'note-off-outline',
      title: formatCountWithNoun(hiddenNoteCount, 'note'),
      subtitle: 'Could give away a hidden place',
    },
  ];
  return [...listZoneItems(hidden, units), ...otherItems.filter((item) => item !== false)];
}
