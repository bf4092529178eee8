import {
  createGuardianFormSchema,
  DEFAULT_GUARDIAN_DRAFT,
  formatShortRecipients,
} from './guardian';

const NOW_MS = Date.parse('2026-05-04T06:00:00Z');
const SETTINGS = {
  ...DEFAULT_GUARDIAN_DRAFT,
  returnAtMs: NOW_MS + 1,
  name: 'Tom',
  contact: 'tom@example.com',
};

function parseForm(changes: object, canSendSms = true) {
  return createGuardianFormSchema(() => NOW_MS, canSendSms).safeParse({ ...SETTINGS, ...changes });
}

test.each([
  ['name', ' ', 'Enter their name'],
  ['contact', 'tom@', 'Enter an e-mail address like name@example.com'],
  ['contact', 'Tom', 'Enter an e-mail address or a phone number'],
  ['contact', '07700 900123', 'Enter the whole number with its country code, like +44 7700 900123'],
  ['returnAtMs', NOW_MS, 'Choose a time in the future'],
  ['inactivityMin', 14, 'Choose between 15 and 180 minutes'],
  ['inactivityMin', 181, 'Choose between 15 and 180 minutes'],
])('explains an invalid %s of %p', (field, value, message) => {
  expect(parseForm({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  [' Tom@Example.com ', 'tom@example.com'],
  ['+44 (0)7700 900-123', '+447700900123'],
])('spells the contact %p as the server does', (contact, expected) => {
  expect(parseForm({ contact }).data?.contact).toBe(expected);
});

test('asks for an e-mail address when the server cannot send text messages', () => {
  expect(parseForm({ contact: '+447700900123' }, false).error?.issues).toMatchObject([
    { message: 'We can’t send text messages. Enter an e-mail address' },
  ]);
});

test.each([
  ['Tom', 'Tom and nearby pals'],
  ['Great-aunt Wilhelmina', 'your Guardian and nearby pals'],
])('the short form of the recipients with %p is %p', (guardianName, expected) => {
  expect(formatShortRecipients({ guardianName, alertPals: true })).toBe(expected);
});
