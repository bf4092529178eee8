import {
  formatAltitude,
  formatCount,
  formatDistance,
  getDistanceParts,
  METRES_PER_UNIT,
  SHORT_UNITS,
} from '@core/format/quantity';
import type { Profile } from '@core/track/profile';
import { createProfileScales, type ProfileScales } from '@core/track/profileScales';
import type { Units } from '@core/units';
import { area } from 'd3-shape';

import { createElement, createSvgElement, getElement, replaceContent } from '../../dom/elements';

const WIDTH = 352;
const HEIGHT = 124;
const PLOT_AREA = { left: 46, right: WIDTH, top: 8, bottom: HEIGHT - 20 };
const ALTITUDE_TICK_COUNT = 3;

function createLabel(x: number, y: number, anchor: string, text: string): SVGElement {
  return createSvgElement('text', { x, y, 'text-anchor': anchor }, text);
}

function createAxes({ x, y }: ProfileScales, lengthM: number, units: Units): SVGElement[] {
  const metresPerUnit = METRES_PER_UNIT[SHORT_UNITS[units]];
  const unitScale = y.copy().domain(y.domain().map((altM) => altM / metresPerUnit));
  const { left, right } = PLOT_AREA;
  return [
    ...unitScale
      .ticks(ALTITUDE_TICK_COUNT)
      .flatMap((tick) => [
        createSvgElement('line', { x1: left, x2: right, y1: unitScale(tick), y2: unitScale(tick) }),
        createLabel(left - 6, unitScale(tick) + 4, 'end', formatCount(tick)),
      ]),
    createLabel(left, HEIGHT - 4, 'start', '0'),
    createLabel(x(lengthM / 2), HEIGHT - 4, 'middle', getDistanceParts(lengthM / 2, units).value),
    createLabel(right, HEIGHT - 4, 'end', formatDistance(lengthM, units)),
  ];
}

export function renderProfile(profile: Profile, units: Units): void {
  const container = getElement('profile');
  const [first, last] = [profile[0], profile.at(-1)];
  if (!first || !last || first === last) return replaceContent(container);

  const scales = createProfileScales(profile, PLOT_AREA);
  const shape = area()
    .x(([distanceM]) => scales.x(distanceM))
    .y0(PLOT_AREA.bottom)
    .y1(([, altM]) => scales.y(altM));
  const label = `From ${formatAltitude(first[1], units)} to ${formatAltitude(last[1], units)}`;
  const chart = createSvgElement(
    'svg',
    { class: 'profile', viewBox: `0 0 ${WIDTH} ${HEIGHT}`, role: 'img', 'aria-label': label },
    createSvgElement(
      'linearGradient',
      { id: 'profile-fill', x2: 0, y2: 1 },
      createSvgElement('stop', { offset: 0, 'stop-opacity': 0.85 }),
      createSvgElement('stop', { offset: 1, 'stop-opacity': 0.15 }),
    ),
    ...createAxes(scales, last[0], units),
    createSvgElement('path', { d: shape(profile) ?? '', fill: 'url(#profile-fill)' }),
    createSvgElement('path', { d: shape.lineY1()(profile) ?? '', class: 'profile-line' }),
  );
  replaceContent(container, createElement('h2', {}, 'Altitude'), chart);
}
