import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sum } from 'd3-array';

import { getGuardianAddress } from '../../bench/data/safety';
import { insertTravellers, type Traveller } from '../../bench/data/travellers';
import { runTool } from '../../bench/load/runTool';
import { fetchPoints } from '../fetchPoints';
import { printCounts, SEED, selectByScale } from '../scale';
import { COMPONENT_NAMES, withDeployment, type Deployment } from './deployment';
import { ALERT_COUNT_PER_ROUND, createSchedule, runRound } from './schedule';
import {
  renderReelsUntilAborted,
  uploadPhotosUntilAborted,
  uploadPointsUntilAborted,
} from './workloads';

const SETTINGS = selectByScale({
  quick: {
    roundCount: COMPONENT_NAMES.length + 1,
    uploaderCount: 2,
    rendererCount: 0,
    pauseMs: 0,
    shouldSkipDelays: true,
  },
  full: {
    roundCount: 30,
    uploaderCount: 4,
    rendererCount: 2,
    pauseMs: 2000,
    shouldSkipDelays: false,
  },
});
const DELIVERY_TIMEOUT_MS = 240_000;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

/** Has the effect of waiting 5 s, for the leases and retries that would take a minute. */
const SKIP_DELAYS = `
  UPDATE deliveries SET due_at = due_at - interval '5 s', enqueued_at = enqueued_at - interval '5 s',
                        leased_until = leased_until - interval '5 s'
  WHERE id IN (SELECT id FROM deliveries WHERE first_sent_at IS NULL FOR UPDATE SKIP LOCKED)`;

function listAlertRecipients({ listMessages }: Deployment) {
  const alerts = listMessages().filter(({ subject }) => !subject.includes('has named you'));
  return alerts.map(({ recipient }) => recipient);
}

/** Returns the Guardians whose alert has still not arrived at the timeout. */
async function waitForAlerts(deployment: Deployment, senders: Traveller[]) {
  const deadlineMs = Date.now() + DELIVERY_TIMEOUT_MS;
  for (;;) {
    const recipients = new Set(listAlertRecipients(deployment));
    const missing = senders.map(getGuardianAddress).filter((address) => !recipients.has(address));
    if (missing.length === 0 || Date.now() > deadlineMs) return missing;
    if (SETTINGS.shouldSkipDelays) await deployment.database.query(SKIP_DELAYS);
    await sleep(500);
  }
}

async function expectPhotos({ http }: Deployment, { token, tripId }: Traveller, ids: string[]) {
  const { photos } = (await http.send(`GET /trips/${tripId}/photos`, { token })).readJson();
  expect(photos.map(({ id }) => id).sort()).toEqual([...ids].sort());
  for (const id of ids) {
    for (const size of ['display', 'thumbnail']) {
      const file = (await http.send(`GET /media/${id}/${size}`, { token })).readBytes();
      expect(file.subarray(-2)).toEqual(JPEG_END_MARKER);
    }
  }
}

async function expectVideos({ http, directory }: Deployment, { token }: Traveller, ids: string[]) {
  const file = path.join(directory, 'reel.mp4');
  for (const id of ids) {
    await writeFile(file, (await http.send(`GET /reels/${id}/video`, { token })).readBytes());
    const decoding = runTool('ffmpeg', ['-v', 'error', '-xerror', '-i', file, '-f', 'null', '-']);
    await expect(decoding).resolves.toBe('');
  }
}

test('no acknowledged point, photo or alert is lost to a fault of any component', () =>
  withDeployment(async (deployment) => {
    const { database, http } = deployment;
    const { roundCount, uploaderCount, rendererCount, pauseMs } = SETTINGS;
    const senderCount = roundCount * ALERT_COUNT_PER_ROUND;
    const senders = await insertTravellers(database, uploaderCount + rendererCount + senderCount);
    const uploaders = senders.splice(0, uploaderCount);
    const renderers = senders.splice(0, rendererCount);

    const controller = new AbortController();
    const startWorkload = (travellers: Traveller[], workload) =>
      Promise.all(travellers.map((traveller) => workload(http, traveller, controller.signal)));
    async function runSchedule() {
      for (const [index, round] of createSchedule(SEED, roundCount).entries()) {
        const offset = index * ALERT_COUNT_PER_ROUND;
        await runRound(deployment, round, senders.slice(offset, offset + ALERT_COUNT_PER_ROUND));
        await sleep(pauseMs);
      }
    }
    const schedule = runSchedule().finally(() => controller.abort());
    const [points, photoIds, reelIds] = await Promise.all([
      startWorkload(uploaders, uploadPointsUntilAborted),
      startWorkload(uploaders, uploadPhotosUntilAborted),
      startWorkload(renderers, renderReelsUntilAborted),
      schedule,
    ]).finally(() => schedule);

    expect(await waitForAlerts(deployment, senders)).toEqual([]);
    for (const [index, uploader] of uploaders.entries()) {
      expect(await fetchPoints({ http, ...uploader }, uploader.dayId)).toEqual(points[index]);
      await expectPhotos(deployment, uploader, photoIds[index]);
    }
    for (const [index, renderer] of renderers.entries()) {
      await expectVideos(deployment, renderer, reelIds[index]);
    }
    const logLines = deployment.listLogLines();
    expect(logLines.filter((line) => line.includes('panicked'))).toEqual([]);

    printCounts('Fault run', {
      outages: roundCount,
      'retried requests': http.retryCount,
      points: sum(points, ({ length }) => length),
      photos: photoIds.flat().length,
      alerts: senders.length,
      'failed deliveries': logLines.filter((line) => /delivery \S+ failed/.test(line)).length,
      'repeated alerts': listAlertRecipients(deployment).length - senders.length,
      reels: reelIds.flat().length,
      'failed renders': (await database.query("SELECT FROM reels WHERE state = 'failed'")).length,
    });
  }));
