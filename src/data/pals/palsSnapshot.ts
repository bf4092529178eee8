import type { Cheer, MeetRequest } from '@core/pals/meetRequest';
import type { Block } from '@core/pals/moderation';

import type { Schemas } from '../api/apiTypes';
import { type Command, type CommandOutcome, isAcknowledgementOf } from '../commands/command';

/** Stored, so that a meeting can be stopped with no signal. It holds no position. */
export interface PalsSnapshot {
  requests: MeetRequest[];
  cheers: Cheer[];
  blocks: Block[];
}

export const EMPTY_SNAPSHOT: PalsSnapshot = { requests: [], cheers: [], blocks: [] };

function parseMeetRequest(request: Schemas['MeetRequest']): MeetRequest {
  const { id, palId, name, isAnonymous, isIncoming, message, state } = request;
  const createdAtMs = Date.parse(request.createdAt);
  const expiresAtMs = Date.parse(request.expiresAt);
  const identity = { palId, name, isAnonymous };
  return {
    id,
    ...identity,
    isIncoming,
    message,
    state,
    createdAtMs,
    expiresAtMs,
    isStopPending: false,
  };
}

export function parseBlock({ createdAt, ...block }: Schemas['Block']): Block {
  return { ...block, createdAtMs: Date.parse(createdAt) };
}

export function replaceInbox(snapshot: PalsSnapshot, inbox: Schemas['PalInbox']): PalsSnapshot {
  const readIds = new Set(snapshot.cheers.filter(({ isRead }) => isRead).map(({ id }) => id));
  return {
    ...snapshot,
    requests: inbox.requests.map(parseMeetRequest),
    cheers: inbox.cheers.map(({ createdAt, ...cheer }) => ({
      ...cheer,
      createdAtMs: Date.parse(createdAt),
      isRead: readIds.has(cheer.id),
    })),
  };
}

export function upsertRequest(
  snapshot: PalsSnapshot,
  response: Schemas['MeetRequest'],
): PalsSnapshot {
  const request = parseMeetRequest(response);
  if (snapshot.requests.some(({ id }) => id === request.id)) {
    return changeRequest(snapshot, request.id, request);
  }
  return { ...snapshot, requests: [request, ...snapshot.requests] };
}

function changeRequest(
  snapshot: PalsSnapshot,
  id: string,
  changes: Partial<MeetRequest>,
): PalsSnapshot {
  const requests = snapshot.requests.map((item) =>
    item.id === id ? { ...item, ...changes } : item,
  );
  return { ...snapshot, requests };
}

function addBlock(snapshot: PalsSnapshot, block: Block): PalsSnapshot {
  const { subjectId } = block;
  return {
    requests: snapshot.requests.filter(({ id, palId }) => id !== subjectId && palId !== subjectId),
    cheers: snapshot.cheers.filter(({ id }) => id !== subjectId),
    blocks: [block, ...snapshot.blocks.filter((other) => other.subjectId !== subjectId)],
  };
}

export function applyPendingCommand(snapshot: PalsSnapshot, command: Command): PalsSnapshot {
  switch (command.endpoint) {
    case 'POST /meet/{id}/answer':
      return changeRequest(snapshot, command.params.id, { state: command.body.answer });
    case 'POST /meet/{id}/stop':
      return changeRequest(snapshot, command.params.id, { isStopPending: true });
    case 'POST /blocks': {
      const { id, subject } = command.body;
      const block = { id, subjectType: subject.type, subjectId: subject.id };
      return addBlock(snapshot, { ...block, name: null, createdAtMs: null });
    }
    case 'DELETE /blocks/{id}':
      return { ...snapshot, blocks: snapshot.blocks.filter(({ id }) => id !== command.params.id) };
    default:
      return snapshot;
  }
}

/** Returns `snapshot` itself for an outcome that does not concern it. */
export function applyOutcome(snapshot: PalsSnapshot, outcome: CommandOutcome): PalsSnapshot {
  if (isAcknowledgementOf(outcome, 'POST /meet/{id}/answer'))
    return upsertRequest(snapshot, outcome.response);
  if (isAcknowledgementOf(outcome, 'POST /meet/{id}/stop'))
    return upsertRequest(snapshot, outcome.response);
  if (isAcknowledgementOf(outcome, 'POST /blocks'))
    return addBlock(snapshot, parseBlock(outcome.response));
  return outcome.refusal ? snapshot : applyPendingCommand(snapshot, outcome.command);
}
