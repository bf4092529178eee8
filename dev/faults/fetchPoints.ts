import type { Schemas } from '@data/api/apiTypes';

import type { Session } from '../bench/data/uploads';

/** All the points that the server holds for a day, in order. */
export async function fetchPoints(
  { http, token }: Session,
  dayId: string,
): Promise<Schemas['TrackPoint'][]> {
  const points: Schemas['TrackPoint'][] = [];
  let afterSequence: number | null = 0;
  while (afterSequence !== null) {
    const requestLine: string = `GET /days/${dayId}/points?afterSequence=${afterSequence}`;
    const page = (await http.send<Schemas['PointPage']>(requestLine, { token })).readJson();
    points.push(...page.points);
    afterSequence = page.nextAfterSequence;
  }
  return points;
}
