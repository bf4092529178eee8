import { computeCameraBounds } from '@core/map/cameraBounds';
import { createDaysOverlay } from '@core/map/trackOverlays';
import { createPassiveOverlay } from '@core/tripMode/passiveOverlay';
import { mapColors } from '@ui/tokens';
import { Marker } from 'maplibre-gl';

import { createElement } from '../../dom/elements';
import { moveCamera } from '../../map/camera';
import { createPageMap } from '../../map/pageMap';
import { createPhotoPins, type PinnedPhoto } from '../../map/photoPins';
import { openPhotoViewer } from '../../photos/photoViewer';
import { createDayTabs } from './dayTabs';
import { parseLines, type StoryDay, type StoryPhoto } from './storyData';

const MAP_PADDING = { top: 112, right: 72, bottom: 36, left: 44 };
/** A longer trip marks days at intervals until one is selected. */
const MAX_MARKER_COUNT = 12;

function listPinnedPhotos(days: StoryDay[]): (StoryPhoto & PinnedPhoto)[] {
  return days
    .flatMap((day) => day.photos)
    .flatMap((photo) =>
      photo.coordinate ? { ...photo, lon: photo.coordinate[0], lat: photo.coordinate[1] } : [],
    );
}

function createEndMarker({ dayNumber, end }: StoryDay): Marker | never[] {
  if (!end) return [];
  const attributes = { class: 'day-marker', role: 'img', 'aria-label': `End of day ${dayNumber}` };
  const element = createElement('div', attributes, String(dayNumber));
  return new Marker({ element }).setLngLat(end);
}

/**
 * Replaces the sketch in `container` with a map. Returns the function that shows a day or, for
 * null, the whole trip. Without WebGL, it keeps the sketch and returns null.
 */
export function createStoryMap(
  container: HTMLElement,
  days: StoryDay[],
  onSelect: (day: StoryDay | null) => void,
): ((day: StoryDay | null) => void) | null {
  const sketch = Array.from(container.children);
  container.replaceChildren();
  const pageMap = createPageMap(container, {
    recenter: { label: 'Show the whole trip', onPress: () => onSelect(null) },
  });
  if (!pageMap) {
    container.replaceChildren(...sketch);
    return null;
  }
  const { map, setOverlays } = pageMap;
  // The wheel scrolls the story, wherever the pointer is.
  map.scrollZoom.disable();
  setOverlays([
    createPassiveOverlay(parseLines(container.dataset.passiveLines), mapColors.track),
    createDaysOverlay(days, mapColors),
  ]);
  const tabs = createDayTabs(days, onSelect);
  container.append(tabs.element);
  const setPhotos = createPhotoPins<StoryPhoto & PinnedPhoto>(map, (photos) =>
    openPhotoViewer(photos, 0),
  );
  let shownDays = days;
  let markers: Marker[] = [];

  function fitShownDays(isAnimated: boolean): void {
    const bounds = computeCameraBounds(shownDays.flatMap((day) => day.lines));
    if (bounds) moveCamera(map, { bounds, padding: MAP_PADDING }, isAnimated);
  }

  function showDay(day: StoryDay | null, isAnimated = true): void {
    shownDays = day?.lines.length ? [day] : days;
    const interval = Math.ceil(shownDays.length / MAX_MARKER_COUNT);
    markers.forEach((marker) => marker.remove());
    markers = shownDays.filter((_, index) => (index + 1) % interval === 0).flatMap(createEndMarker);
    markers.forEach((marker) => marker.addTo(map));
    tabs.markSelected(day);
    fitShownDays(isAnimated);
    setPhotos(listPinnedPhotos(shownDays));
  }

  map.on('resize', () => fitShownDays(false));
  showDay(null, false);
  return showDay;
}
