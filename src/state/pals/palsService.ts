import type { ModerationSubject } from '@core/pals/moderation';
import { ConnectionError } from '@data/api/apiError';
import type { Schemas } from '@data/api/apiTypes';
import type { Command, CommandOutcome } from '@data/commands/command';
import {
  createBlockCommand,
  createDeclineCommand,
  createReportCommand,
  createStopCommand,
  createUnblockCommand,
  isPalsPrivacyCommand,
} from '@data/pals/palsCommands';
import {
  applyPendingCommand,
  EMPTY_SNAPSHOT,
  parseBlock,
  replaceInbox,
  upsertRequest,
} from '@data/pals/palsSnapshot';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { InboxService } from '../inbox/types';
import { setPalMessageHandlers } from './palNotifications';
import { loadPalsRepository, type PalsRepository } from './palsRepository';
import type { PalsService, PalsState } from './types';

const VISIBILITY_ENDPOINTS = ['PATCH /me', 'POST /blocks', 'DELETE /blocks/{id}'];

export function createPalsService(
  { adapters, events }: ServiceContext,
  inbox: InboxService,
): PalsService {
  const { clock, system } = adapters;
  const store = createStore<PalsState>(() => ({
    ...EMPTY_SNAPSHOT,
    hasUnsentPrivacyChange: false,
    visibilityVersion: 0,
  }));
  let repository: PalsRepository | null = null;

  function requireRepository(): PalsRepository {
    if (!repository) throw new Error('This action requires a signed-in account');
    return repository;
  }

  function publishState(): void {
    const commands = repository?.account.commands.getPending() ?? [];
    store.setState({
      ...commands.reduce(applyPendingCommand, repository?.getSnapshot() ?? EMPTY_SNAPSHOT),
      hasUnsentPrivacyChange: commands.some(isPalsPrivacyCommand),
    });
  }

  function countVisibilityChange({ command }: CommandOutcome): void {
    if (!VISIBILITY_ENDPOINTS.includes(command.endpoint)) return;
    store.setState(({ visibilityVersion }) => ({ visibilityVersion: visibilityVersion + 1 }));
  }

  function enqueueCommand(command: Command): Promise<void> {
    return requireRepository().account.commands.enqueue(command);
  }

  /** A cheer, request or acceptance must not overtake a queued "Hide my name" or block. */
  async function flushPrivacyCommands(): Promise<void> {
    const { commands } = requireRepository().account;
    const isAnyPending = (): boolean => commands.getPending().some(isPalsPrivacyCommand);
    if (isAnyPending()) await commands.loop.runNow();
    if (isAnyPending()) throw new ConnectionError('A queued privacy command could not be sent');
  }

  function blockAuthor(subject: ModerationSubject): Promise<void> {
    return enqueueCommand(createBlockCommand(system.createUuid(), subject));
  }

  function refreshInbox(): Promise<Schemas['PalInbox']> {
    const { account, storeRead } = requireRepository();
    const acknowledgement = { field: 'requests' } as const;
    return storeRead(
      account.api.send({ endpoint: 'GET /pals/inbox', acknowledgement }),
      replaceInbox,
    );
  }

  events.accountChanged.subscribe(async (account) => {
    repository = null;
    publishState();
    if (!account) return;
    repository = await loadPalsRepository(account, publishState);
    account.commands.addOutcomeListener(countVisibilityChange);
    publishState();
  });
  events.dataChanged.subscribe(publishState);
  setPalMessageHandlers(inbox, refreshInbox);

  return {
    store,
    refreshInbox,
    blockAuthor,
    async fetchPals() {
      const { api } = requireRepository().account;
      const list = await api.send({
        endpoint: 'GET /presence',
        acknowledgement: { field: 'pals' },
      });
      return { ...list, fetchedAtMs: clock.getNowMs() };
    },
    refreshBlocks() {
      const { account, storeRead } = requireRepository();
      return storeRead(
        account.api.send({ endpoint: 'GET /blocks', acknowledgement: { field: 'blocks' } }),
        (snapshot, { blocks }) => ({ ...snapshot, blocks: blocks.map(parseBlock) }),
      );
    },
    async fetchMeetingPosition(id) {
      const { account, storeRead } = requireRepository();
      const acknowledgement = { field: 'id', value: id } as const;
      const request = account.api.send({
        endpoint: 'GET /meet/{id}',
        params: { id },
        acknowledgement,
      });
      return (await storeRead(request, upsertRequest)).position;
    },
    async sendCheer(palId) {
      const { api } = requireRepository().account;
      await flushPrivacyCommands();
      await api.send({
        endpoint: 'POST /cheers',
        body: { id: system.createUuid(), palId },
        acknowledgement: { field: 'id' },
      });
    },
    async askToMeet(body) {
      const { account, updateSnapshot } = requireRepository();
      await flushPrivacyCommands();
      const acknowledgement = { field: 'id', value: body.id } as const;
      const request = await account.api.send({ endpoint: 'POST /meet', body, acknowledgement });
      await updateSnapshot((snapshot) => upsertRequest(snapshot, request));
    },
    async acceptRequest(id) {
      const { account, updateSnapshot } = requireRepository();
      await flushPrivacyCommands();
      const request = await account.api.send({
        endpoint: 'POST /meet/{id}/answer',
        params: { id },
        body: { answer: 'accepted' },
        acknowledgement: { field: 'id', value: id },
      });
      await updateSnapshot((snapshot) => upsertRequest(snapshot, request));
      return request.state === 'accepted';
    },
    declineRequest: (id) => enqueueCommand(createDeclineCommand(id)),
    stopMeeting: (id) => enqueueCommand(createStopCommand(id)),
    removeBlock: (id) => enqueueCommand(createUnblockCommand(id)),
    async reportSubject(subject, { reason, note, shouldBlock }) {
      if (shouldBlock) await blockAuthor(subject);
      await enqueueCommand(createReportCommand(system.createUuid(), { subject, reason, note }));
    },
    markCheersRead: () =>
      requireRepository().updateSnapshot((snapshot) => ({
        ...snapshot,
        cheers: snapshot.cheers.map((cheer) => ({ ...cheer, isRead: true })),
      })),
  };
}
