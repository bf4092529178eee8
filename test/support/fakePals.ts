import { DAY_MS } from '@core/durations';
import type { Schemas } from '@data/api/apiTypes';

import type { RouteHandler } from './fakeServer';
import { createRecordingPhone } from './testPhone';

export const PAL: Schemas['Pal'] = {
  id: 'pal-1',
  name: 'Jonas',
  isAnonymous: false,
  distanceM: 1500,
  dayNumber: 2,
  lastSeenMin: 3,
  isSameRoute: true,
  canAskToMeet: true,
  isCheered: false,
};

/** A recording phone that is visible to pals, and the server's data about them. */
export async function createPalsPhone() {
  const { phone, server } = await createRecordingPhone();
  const createdAt = new Date(phone.clock.getNowMs()).toISOString();
  const expiresAt = new Date(phone.clock.getNowMs() + DAY_MS).toISOString();
  const { name, isAnonymous } = PAL;
  const data = {
    list: { state: 'present', pals: [{ ...PAL }] } as Schemas['PalList'],
    requests: [] as Schemas['MeetRequest'][],
    cheers: [] as Schemas['Cheer'][],
    blocks: [] as Schemas['Block'][],
    reports: [] as Schemas['NewReport'][],
    position: { lat: 42.81, lon: -1.6, isRounded: false, updatedAt: createdAt },
    addRequest(fields: Partial<Schemas['MeetRequest']> = {}) {
      const request = { id: 'request-1', palId: PAL.id, name, isAnonymous, createdAt, expiresAt };
      data.requests.push({
        ...request,
        isIncoming: true,
        message: 'Tea?',
        state: 'pending',
        ...fields,
      });
      return data.requests.at(-1)!;
    },
    addCheer(fields: Partial<Schemas['Cheer']> = {}) {
      data.cheers.push({ id: 'cheer-1', name, isAnonymous, createdAt, ...fields });
    },
  };
  const findRequest = (id: string) => data.requests.find((request) => request.id === id)!;
  const routes: Record<string, RouteHandler> = {
    'GET /presence': () => data.list,
    'GET /pals/inbox': () => ({ requests: data.requests, cheers: data.cheers }),
    'POST /cheers': ({ body }) => {
      data.list.pals.find(({ id }) => id === body.palId)!.isCheered = true;
      return { id: body.id };
    },
    'POST /meet': ({ body }) => data.addRequest({ ...body, isIncoming: false }),
    'GET /meet/{id}': ({ id }) => ({ ...findRequest(id), position: data.position }),
    'POST /meet/{id}/answer': ({ id, body }) =>
      Object.assign(findRequest(id), { state: body.answer }),
    'POST /meet/{id}/stop': ({ id }) => Object.assign(findRequest(id), { state: 'ended' }),
    'GET /blocks': () => ({ blocks: data.blocks }),
    'POST /blocks': ({ body: { id, subject } }) => {
      data.blocks.push({ id, subjectType: subject.type, subjectId: subject.id, name, createdAt });
      return data.blocks.at(-1);
    },
    'DELETE /blocks/{id}': ({ id }) => {
      data.blocks = data.blocks.filter((block) => block.id !== id);
      return { id };
    },
    'POST /reports': ({ body }) => data.reports.push(body) && { id: body.id },
  };
  Object.assign(server.routes, routes);
  await phone.services.session.updateProfile({
    displayName: 'Maya Lindqvist',
    isVisibleToPals: true,
  });
  await phone.clock.advance(0);
  return { phone, server, data };
}
