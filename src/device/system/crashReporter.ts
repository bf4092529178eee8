import type { CrashReporter } from '@adapters/crashReporter';
import Bugsnag, { type Event } from '@bugsnag/expo';

/** Error messages can quote their input, so anything shaped like personal data is removed. */
const SENSITIVE_PATTERNS = [
  /\S+:\/\/\S+/g, // URLs
  /\S+@\S+/g, // e-mail addresses
  /[\w.-]{22,}/g, // share tokens, session tokens and ids
  /\d[\d ().-]{3,}\d|\d+\.\d+/g, // coordinates, phone numbers and sign-in codes
];

function redactErrorMessages(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = SENSITIVE_PATTERNS.reduce(
      (message, pattern) => message.replace(pattern, '[redacted]'),
      error.errorMessage,
    );
  }
}

/** Starts Bugsnag, unless `apiKey` is null. */
export function createCrashReporter(apiKey: string | null): CrashReporter {
  if (apiKey === null) return { reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    // Request and console breadcrumbs hold share tokens, tile coordinates and logged values.
    enabledBreadcrumbTypes: ['state'],
    // Bugsnag copies a thrown value that is not an Error into the metadata.
    redactedKeys: [/./],
    onError: redactErrorMessages,
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
