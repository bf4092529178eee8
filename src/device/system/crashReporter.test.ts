import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from './crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

function redactMessage(errorMessage) {
  createCrashReporter('key');
  const event = { errors: [{ errorMessage }] };
  Bugsnag.start.mock.lastCall[0].onError(event);
  return event.errors[0].errorMessage;
}

it('is off without a key', () => {
  createCrashReporter(null).reportError(new Error('Failure'));
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('reports a caught error', () => {
  const error = new Error('Failure');
  createCrashReporter('key').reportError(error);
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it('records no request, console or error breadcrumbs', () => {
  createCrashReporter('key');
  expect(Bugsnag.start.mock.lastCall[0].enabledBreadcrumbTypes).toEqual(['state']);
});

it.each([
  '28.2116',
  '5.2',
  'guardian@example.com',
  '44 7700 900123',
  '482913',
  'Zk3_pQ9-xYw2LmN8aBcDeF',
  'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiJhYmNkZWZnaGlqayJ9.c2lnbmF0dXJl',
  'https://tiles.example/14/12083/6852',
])('removes %s from a message', (value) => {
  expect(redactMessage(`Invalid value ${value} here`)).toBe('Invalid value [redacted] here');
});

it('keeps a message that holds no personal data', () => {
  expect(redactMessage('Request failed with status 503')).toBe('Request failed with status 503');
});
