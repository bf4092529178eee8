import type { ApiClient } from '../api/apiClient';
import { ApiError, isRefusal } from '../api/apiError';
import { isPalsPrivacyCommand } from '../pals/palsCommands';
import type { Command } from './command';
import type { CommandQueue } from './commandQueue';

/** About half an hour of retries. After that, the Guardian's need for a position comes first. */
const MAX_SERVER_ERROR_COUNT = 30;

function isPrivacyCommand(command: Command): boolean {
  if (command.endpoint === 'PATCH /trips/{id}/public-page') {
    const { isEnabled, hasZones, revokedSlug } = command.body;
    return isEnabled === false || hasZones === true || typeof revokedSlug === 'string';
  }
  return isPalsPrivacyCommand(command) || command.endpoint === 'DELETE /trips/{id}/share';
}

/**
 * Returns a function to await before uploading a position. It resolves once the server has answered
 * every queued command that takes away a viewer's access, and rejects if the upload must be retried.
 */
export function createPrivacyCommandSender(
  api: ApiClient,
  commands: CommandQueue,
): () => Promise<void> {
  const answeredCommands = new WeakSet<Command>();
  const serverErrorCounts = new WeakMap<Command, number>();

  const listUnanswered = (): Command[] =>
    commands
      .getSendable()
      .filter((command) => isPrivacyCommand(command) && !answeredCommands.has(command));

  /** The command stays queued, and is sent again in its turn. */
  async function sendOutOfOrder(command: Command): Promise<void> {
    try {
      await api.send(command);
    } catch (error) {
      if (!isRefusal(error)) {
        if (!(error instanceof ApiError) || error.status < 500) throw error;
        const errorCount = (serverErrorCounts.get(command) ?? 0) + 1;
        serverErrorCounts.set(command, errorCount);
        if (errorCount < MAX_SERVER_ERROR_COUNT) throw error;
        return;
      }
      // Its trip has yet to be created, so the command will take effect only in its turn.
      if (error.code === 'not_found') return;
    }
    answeredCommands.add(command);
  }

  return async () => {
    if (listUnanswered().length === 0) return;
    await commands.loop.runNow();
    for (const command of listUnanswered()) await sendOutOfOrder(command);
  };
}
