import type { ApiError } from '../api/apiError';
import type { ApiRequest, ApiResponse, Endpoint } from '../api/apiTypes';

/**
 * A write that is stored as JSON and sent until the server acknowledges or refuses it. It can
 * arrive more than once, so its endpoint must be idempotent. Narrow it by `endpoint`.
 */
export type Command<E extends Endpoint = Endpoint> = ApiRequest<E> & {
  /** Deleting this trip discards the command. */
  tripId: string | null;
  /** What the user is told if the server refuses the command; null to tell nothing. */
  refusalMessage: string | null;
};

export interface CommandOutcome {
  command: Command;
  /** Null when the command was acknowledged. */
  refusal: ApiError | null;
  /** Read it through `isAcknowledgementOf`. */
  response: unknown;
}

export function isAcknowledgementOf<E extends Endpoint>(
  outcome: CommandOutcome,
  endpoint: E,
): outcome is CommandOutcome & { command: { endpoint: E }; response: ApiResponse<E> } {
  return outcome.command.endpoint === endpoint && outcome.refusal === null;
}
