import type { ReportReason } from '@core/pals/inputSchemas';
import type { ModerationSubject } from '@core/pals/moderation';

import type { Command } from '../commands/command';

function describeCommand(
  id: string,
  refusalMessage: string | null,
): {
  acknowledgement: { field: 'id'; value: string };
  tripId: null;
  refusalMessage: string | null;
} {
  return { acknowledgement: { field: 'id', value: id }, tripId: null, refusalMessage };
}

// A request can be refused only because it no longer exists, which is what these two ask for.
export function createDeclineCommand(id: string): Command {
  const body = { answer: 'declined' } as const;
  return { endpoint: 'POST /meet/{id}/answer', params: { id }, body, ...describeCommand(id, null) };
}

export function createStopCommand(id: string): Command {
  return { endpoint: 'POST /meet/{id}/stop', params: { id }, ...describeCommand(id, null) };
}

export function createBlockCommand(id: string, subject: ModerationSubject): Command {
  return {
    endpoint: 'POST /blocks',
    body: { id, subject },
    ...describeCommand(
      id,
      'Someone could not be blocked, because what you blocked them from is gone.',
    ),
    // The server answers with the subject's earlier block, if it has one.
    acknowledgement: { field: 'subjectId', value: subject.id },
  };
}

export function createUnblockCommand(id: string): Command {
  return { endpoint: 'DELETE /blocks/{id}', params: { id }, ...describeCommand(id, null) };
}

export function createReportCommand(
  id: string,
  report: { subject: ModerationSubject; reason: ReportReason; note: string },
): Command {
  const body = { id, ...report };
  return { endpoint: 'POST /reports', body, ...describeCommand(id, 'A report could not be sent.') };
}

/** True for a command that takes someone's sight of the traveller away. */
export function isPalsPrivacyCommand(command: Command): boolean {
  if (command.endpoint === 'PATCH /me') {
    return command.body.isVisibleToPals === false || command.body.anonymousDefault === true;
  }
  return command.endpoint === 'POST /blocks' || command.endpoint === 'POST /meet/{id}/stop';
}
