import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@core/durations';
import { formatTimestamp } from '@data/api/timestamps';

import type { ApiSession } from '../../dev/demo/apiSession';
import { createEmailAddress, expect } from './fixtures';

const RETURN_DELAY_MS = 3 * DAY_MS;
const TIME_ZONE = 'Asia/Kathmandu';

/** A trip with a Guardian, driven through the API as a phone would drive it. */
export class GuardedTrip {
  readonly id = randomUUID();
  readonly guardianAddress = createEmailAddress();
  pageUrl = '';
  private readonly alertId = randomUUID();

  private constructor(private readonly account: ApiSession) {}

  static async create(account: ApiSession, name = 'Langtang Valley') {
    const trip = new GuardedTrip(account);
    const nowMs = await account.server.getNowMs();
    await trip.send('PUT /trips/{id}', {
      name,
      startedAt: formatTimestamp(nowMs),
      tripMode: false,
    });
    const settings = {
      changedAtMs: nowMs,
      name: 'Tom',
      contact: trip.guardianAddress,
      returnAt: formatTimestamp(nowMs + RETURN_DELAY_MS),
      timeZone: TIME_ZONE,
      inactivityMin: 45,
      noContactH: 24,
    };
    await trip.send('PUT /trips/{id}/guardian', settings, 'tripId');
    const invitation = await trip.waitForMessage('Guardian');
    trip.pageUrl = /^http\S+/m.exec(invitation.text)![0];
    return trip;
  }

  /** Resolves to the Guardian's newest message once its subject contains `subjectPart`. */
  async waitForMessage(subjectPart: string) {
    const getNewest = async () => (await this.account.server.listMessages(this.guardianAddress))[0];
    await expect.poll(async () => (await getNewest())?.subject ?? '').toContain(subjectPart);
    return getNewest();
  }

  async sendSos(position: { lat: number; lon: number } | null, state = 'sent') {
    const timeMs = await this.account.server.getNowMs();
    await this.send('POST /alerts', {
      id: this.alertId,
      kind: 'sos',
      state,
      tripId: this.id,
      fix: position && { ...position, altM: 2828, accuracyM: 8, timeMs },
      batteryPercent: 58,
      timeZone: TIME_ZONE,
    });
  }

  resolveSos() {
    return this.sendSos(null, 'resolved');
  }

  private send(endpoint: string, body: unknown, field = 'id') {
    const params = { id: this.id };
    return this.account.api.send({ endpoint, params, body, acknowledgement: { field } });
  }
}
