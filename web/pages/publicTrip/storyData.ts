import type { Coordinate, Line } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';

import type { ViewedPhoto } from '../../photos/photoViewer';

export interface StoryDay {
  element: HTMLElement;
  dayNumber: number;
  lines: Line[];
  /** Null if the day ends in a privacy zone. */
  end: Coordinate | null;
  photos: StoryPhoto[];
}

export interface StoryPhoto extends ViewedPhoto {
  link: HTMLAnchorElement;
  thumbnailUrl: string;
  coordinate: Coordinate | null;
}

export function parseLines(attribute = ''): Line[] {
  return attribute.split(' ').filter(Boolean).map(decodePolyline);
}

function parseCoordinate(attribute = ''): Coordinate | null {
  const [lon, lat] = attribute.split(',');
  return lon && lat ? [Number(lon), Number(lat)] : null;
}

/** The page's HTML holds the whole story, so the script reads it from there. */
export function readStoryDays(): StoryDay[] {
  return Array.from(document.querySelectorAll<HTMLElement>('.day'), (element) => {
    const dayNumber = Number(element.dataset.number);
    const caption = `Day ${dayNumber} · ${element.querySelector('time')?.textContent}`;
    return {
      element,
      dayNumber,
      lines: parseLines(element.dataset.lines),
      end: parseCoordinate(element.dataset.end),
      photos: Array.from(element.querySelectorAll<HTMLAnchorElement>('.photo'), (link) => ({
        link,
        caption,
        url: link.href,
        thumbnailUrl: link.querySelector('img')?.src ?? '',
        coordinate: parseCoordinate(link.dataset.position),
      })),
    };
  });
}
