import type { Schemas } from '../api/apiTypes';
import type { Command } from '../commands/command';

export const UPDATE_ENDPOINT = 'PATCH /trips/{id}/public-page';

/** A page as the server last reported it. */
export type ConfirmedPage = Schemas['PublicPage'];
export type HiddenContent = Schemas['HiddenContent'];
export type PageSwitches = Pick<ConfirmedPage, 'isEnabled' | 'hasZones' | 'anonymous'>;
export type PendingChange = keyof PageSwitches | 'reset';

/** A trip's page with this phone's unsent changes applied. `hidden` is as last confirmed. */
export interface PublicPage extends ConfirmedPage {
  /** What the server has yet to confirm, so readers do not see it yet. */
  pendingChanges: PendingChange[];
}

const SWITCH_NAMES = ['isEnabled', 'hasZones', 'anonymous'] as const;

export function createUpdateCommand(tripId: string, body: Schemas['PublicPagePatch']): Command {
  return {
    endpoint: UPDATE_ENDPOINT,
    params: { id: tripId },
    body,
    acknowledgement: { field: 'tripId', value: tripId },
    tripId,
    refusalMessage: 'A change to your public page could not be saved.',
  };
}

export function mergePage(page: ConfirmedPage, pendingCommands: readonly Command[]): PublicPage {
  const merged = { ...page };
  const pendingChanges = new Set<PendingChange>();
  for (const command of pendingCommands) {
    if (command.endpoint !== UPDATE_ENDPOINT || command.tripId !== page.tripId) continue;
    if (command.body.revokedSlug === page.slug) pendingChanges.add('reset');
    for (const name of SWITCH_NAMES) {
      const value = command.body[name];
      if (typeof value !== 'boolean') continue;
      merged[name] = value;
      pendingChanges.add(name);
    }
  }
  return { ...merged, pendingChanges: [...pendingChanges] };
}
