import { type Line, toCoordinate } from '../geometry/line';
import { decodePolyline } from '../geometry/polyline';
import type { TrackPoint } from '../track/trackPoint';
import type { Day } from '../trip/trip';

type DaySpan = Pick<Day, 'startedAtMs' | 'endedAtMs' | 'lines'>;

/** One line for each gap after a day that has points, joined to the days on either side. */
export function buildPassiveLines(points: readonly TrackPoint[], days: readonly DaySpan[]): Line[] {
  return days.flatMap(({ endedAtMs, lines }, index) => {
    const nextDay = days[index + 1];
    const gapPoints = points.filter(
      ({ timeMs }) =>
        timeMs >= (endedAtMs ?? Infinity) && timeMs < (nextDay?.startedAtMs ?? Infinity),
    );
    if (gapPoints.length === 0) return [];
    const start = decodePolyline(lines.at(-1) ?? '').slice(-1);
    const end = decodePolyline(nextDay?.lines[0] ?? '').slice(0, 1);
    return [[...start, ...gapPoints.map(toCoordinate), ...end]];
  });
}
