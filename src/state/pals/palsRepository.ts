import type { Account } from '@data/accountData';
import { applyOutcome, EMPTY_SNAPSHOT, type PalsSnapshot } from '@data/pals/palsSnapshot';
import { loadPersistedValue } from '@data/storage/persistedValue';

type ApplyResponse<Response> = (snapshot: PalsSnapshot, response: Response) => PalsSnapshot;

export interface PalsRepository {
  account: Account;
  getSnapshot(): PalsSnapshot;
  updateSnapshot(computeSnapshot: (snapshot: PalsSnapshot) => PalsSnapshot): Promise<void>;
  /** Discards the response if a write was stored meanwhile, since that write may be newer. */
  storeRead<Response>(
    request: Promise<Response>,
    apply: ApplyResponse<Response>,
  ): Promise<Response>;
}

export async function loadPalsRepository(
  account: Account,
  onChange: () => void,
): Promise<PalsRepository> {
  const stored = await loadPersistedValue(
    account.storage.getValue<PalsSnapshot>('pals'),
    EMPTY_SNAPSHOT,
  );
  let writeCount = 0;

  async function updateSnapshot(
    computeSnapshot: (snapshot: PalsSnapshot) => PalsSnapshot,
  ): Promise<void> {
    await stored.update((current) => {
      const next = computeSnapshot(current);
      if (next !== current) writeCount += 1;
      return next;
    });
    onChange();
  }

  account.commands.addOutcomeListener((outcome) =>
    updateSnapshot((snapshot) => applyOutcome(snapshot, outcome)),
  );

  return {
    account,
    getSnapshot: stored.get,
    updateSnapshot,
    async storeRead(request, apply) {
      const initialWriteCount = writeCount;
      const response = await request;
      await stored.update((current) =>
        writeCount === initialWriteCount ? apply(current, response) : current,
      );
      onChange();
      return response;
    },
  };
}
