import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@core/durations';
import { computeDayStats, getDayTotals } from '@core/track/dayStats';
import { filterFixes, INITIAL_FIX_FILTER_STATE } from '@core/track/fixFilter';
import type { TrackPoint } from '@core/track/trackPoint';
import { formatTimestamp } from '@data/api/timestamps';
import { range } from 'd3-array';

import type { ApiSession } from '../../dev/demo/apiSession';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths';
import { createFix, createWalkingTrack, type TrackVertex } from '../../dev/simulator/playbackTrack';

const BATCH_POINT_COUNT = 1000;
const PASSIVE_INTERVAL_MS = 600_000;

/** A trip with a live link, driven through the API as a phone would drive it. */
export class SharedTrip {
  readonly id = randomUUID();
  url = '';
  /** The latest day's points, uploaded or not. */
  points: TrackPoint[] = [];
  private dayId = '';
  private uploadedCount = 0;

  private constructor(private readonly account: ApiSession) {}

  static async create(account: ApiSession, name = 'Langtang Valley') {
    const trip = new SharedTrip(account);
    const startedAt = formatTimestamp(await account.server.getNowMs());
    await trip.send('PUT /trips/{id}', trip.id, { name, startedAt, tripMode: true });
    trip.url = (await trip.setAnonymous(false)).share.url;
    return trip;
  }

  /** Starts a day whose walk along `vertices` ends `daysAgo` days before now. */
  async startDay(vertices: TrackVertex[], daysAgo = 0) {
    const { samples } = createWalkingTrack('walk', vertices);
    const endMs = (await this.account.server.getNowMs()) - daysAgo * DAY_MS;
    const startMs = endMs - samples.at(-1)!.elapsedMs;
    const fixes = samples.map((sample) => createFix(sample, startMs + sample.elapsedMs));
    this.points = filterFixes(INITIAL_FIX_FILTER_STATE, fixes).points;
    this.dayId = randomUUID();
    this.uploadedCount = 0;
    await this.send('PUT /days/{id}', this.dayId, {
      tripId: this.id,
      installationId: 'test-phone',
      startedAt: formatTimestamp(startMs),
      timeZone: 'Asia/Kathmandu',
    });
  }

  /** Uploads the day's points, except the last `remainingCount`. */
  async uploadPoints(remainingCount = 0) {
    const points = this.points.slice(0, this.points.length - remainingCount);
    const totals = getDayTotals(computeDayStats(points));
    for (const index of range(this.uploadedCount, points.length, BATCH_POINT_COUNT)) {
      const batch = points.slice(index, index + BATCH_POINT_COUNT);
      const body = { points: batch, totals, latestFix: points.at(-1), batteryPercent: 64 };
      await this.send('POST /days/{id}/points', this.dayId, body, 'dayId');
    }
    this.uploadedCount = points.length;
  }

  /** Uploads trip mode's points, ten minutes apart from the end of the latest day. */
  async uploadPassivePoints(vertices: TrackVertex[]) {
    const points = vertices.map(({ lon, lat }, index) => {
      const timeMs = this.points.at(-1)!.timeMs + (index + 1) * PASSIVE_INTERVAL_MS;
      return { sequence: index + 1, segmentIndex: 0, timeMs, lat, lon, accuracyM: 100 };
    });
    await this.send('POST /trips/{id}/passive-points', this.id, { points }, 'tripId');
  }

  /** Uploads a demo photo taken `fraction` of the way through the day. */
  async addPhoto(name: string, fraction: number) {
    const file = await readFile(path.join(ROOT_DIRECTORY, 'dev/demo/photos', `${name}.jpg`));
    const { lat, lon, timeMs } = this.points[Math.floor(this.points.length * fraction)];
    const body = new FormData();
    const fields = { id: randomUUID(), tripId: this.id, dayId: this.dayId, source: 'camera' };
    const placement = { lat, lon, takenAt: formatTimestamp(timeMs) };
    for (const [key, value] of Object.entries({
      ...fields,
      ...placement,
      byteCount: file.length,
    })) {
      body.append(key, String(value));
    }
    body.append('file', new Blob([file]));
    await this.send('POST /media', this.id, body);
  }

  async changeDay(fields: object) {
    const changedAtMs = await this.account.server.getNowMs();
    await this.send('PATCH /days/{id}', this.dayId, { ...fields, changedAtMs });
  }

  /** Ends the latest day at the time of its last point. */
  async endDay(fields: object = {}) {
    const endedAt = formatTimestamp(this.points.at(-1)!.timeMs);
    await this.changeDay({ ...fields, state: 'ended', endedAt });
  }

  async finish() {
    const changedAtMs = await this.account.server.getNowMs();
    await this.send('PATCH /trips/{id}', this.id, { state: 'finished', changedAtMs });
  }

  setAnonymous(anonymous: boolean) {
    return this.send('POST /trips/{id}/share', this.id, { anonymous }, 'tripId');
  }

  async revoke() {
    await this.send('DELETE /trips/{id}/share', this.id, undefined, 'tripId');
  }

  private send(endpoint: string, id: string, body: unknown, field = 'id') {
    return this.account.api.send({ endpoint, params: { id }, body, acknowledgement: { field } });
  }
}
