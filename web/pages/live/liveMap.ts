import type { MapPadding } from '@adapters/map';
import { toCoordinate } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';
import { computeCameraBounds } from '@core/map/cameraBounds';
import type { MapOverlay } from '@core/map/overlay';
import { createDaysOverlay, createOpenDayOverlay } from '@core/map/trackOverlays';
import { createPassiveOverlay } from '@core/tripMode/passiveOverlay';
import { mapColors } from '@ui/tokens';
import { Marker } from 'maplibre-gl';

import { createElement, getElement, setText } from '../../dom/elements';
import { moveCamera } from '../../map/camera';
import { createPageMap } from '../../map/pageMap';
import { createPhotoPins } from '../../map/photoPins';
import { viewPhotos } from './gallery';
import type { LiveData, LivePhoto, LiveSnapshot } from './liveData';
import type { LiveStatus } from './status';

export interface LiveMap {
  render(data: LiveData, status: LiveStatus): void;
  /** Shows today's track and the dot, unless the viewer has moved the map. */
  follow(isAnimated: boolean): void;
}

/** Earlier days have the alternate colour, which sets today apart. */
function createEarlierOverlay({ earlierLines }: LiveSnapshot): MapOverlay {
  const lines = earlierLines.map(decodePolyline);
  return createDaysOverlay([{ dayNumber: 1, lines }], {
    ...mapColors,
    track: mapColors.trackAlternate,
  });
}

/** Returns null if the browser cannot draw a map. */
export function createLiveMap(getPadding: () => MapPadding): LiveMap | null {
  let shown: LiveData | null = null;
  let earlierOverlays: MapOverlay[] = [];
  let isFollowing = true;

  const pageMap = createPageMap(getElement('map'), {
    onUserMove: () => (isFollowing = false),
    recenter: {
      label: 'Show the latest position',
      onPress() {
        isFollowing = true;
        follow(true);
      },
    },
  });
  if (!pageMap) return null;
  const { map, setOverlays } = pageMap;

  const setPhotos = createPhotoPins<LivePhoto>(map, (photos) => {
    if (shown) viewPhotos(photos, 0, shown.snapshot);
  });
  const [nameLabel, ageLabel] = [createElement('span'), createElement('span')];
  const label = createElement('span', { class: 'position-label' }, nameLabel, '·', ageLabel);
  const dot = createElement('div', { class: 'position-dot', role: 'img' }, label);
  const dotMarker = new Marker({ element: dot });

  function follow(isAnimated: boolean): void {
    if (!shown || !isFollowing) return;
    const { update, snapshot, todayLines } = shown;
    const bounds = computeCameraBounds([
      ...(update.state === 'finished' ? snapshot.earlierLines.map(decodePolyline) : []),
      ...todayLines,
      update.position ? [toCoordinate(update.position)] : [],
    ]);
    if (bounds) moveCamera(map, { bounds, padding: getPadding() }, isAnimated);
  }

  map.on('resize', () => follow(false));

  function renderDot({ update }: LiveData, status: LiveStatus): void {
    if (update.position) dotMarker.setLngLat(update.position).addTo(map);
    else dotMarker.remove();
    dot.classList.toggle('fresh', status.isFresh);
    dot.setAttribute('aria-label', `${status.name}’s position, ${status.fixAge}`);
    setText(nameLabel, status.name);
    setText(ageLabel, status.fixAge ?? '');
  }

  return {
    follow,
    render(data, status) {
      const previous = shown;
      shown = data;
      renderDot(data, status);
      if (data.snapshot !== previous?.snapshot) {
        earlierOverlays = [
          createPassiveOverlay(data.snapshot.passiveLines.map(decodePolyline), mapColors.track),
          createEarlierOverlay(data.snapshot),
        ];
        setPhotos(data.snapshot.photos);
      }
      const hasTrackChanged = data.todayLines !== previous?.todayLines;
      if (hasTrackChanged) {
        const today = createOpenDayOverlay(data.todayLines, mapColors.track, mapColors.trackCasing);
        setOverlays([...earlierOverlays, today]);
      }
      if (hasTrackChanged || data.update.updatedAt !== previous?.update.updatedAt) {
        follow(Boolean(previous?.update.position));
      }
    },
  };
}
