import { z } from 'zod';

import { emailFormSchema } from '../account/inputSchemas';
import { MINUTE_MS } from '../durations';
import { createLineSchema } from '../trip/textSchemas';

/** The server raises the overdue alert this long after the return time. */
export const OVERDUE_DELAY_MS = 30 * MINUTE_MS;

export const INACTIVITY_STEPS_MIN = [15, 20, 30, 45, 60, 90, 120, 150, 180];
const DEFAULT_INACTIVITY_MIN = 45;
export const NO_CONTACT_STEPS_H = [24, 36, 48, 72, 96, 120, 144, 168];

const MAX_NAME_LENGTH = 60;
const MAX_SHORT_NAME_LENGTH = 16;
const INACTIVITY_MESSAGE = 'Choose between 15 and 180 minutes';

export interface GuardianSettings {
  name: string;
  /** An e-mail address, or a phone number with its country code. */
  contact: string;
  returnAtMs: number;
  inactivityMin: number;
  /** Null switches the no-contact alert off. */
  noContactH: number | null;
  alertPals: boolean;
  notifyDayEnd: boolean;
}

/** The form's values, whose return time is null until it is chosen. */
export type GuardianDraft = Omit<GuardianSettings, 'returnAtMs'> & { returnAtMs: number | null };

export interface Guardian extends GuardianSettings {
  changedAtMs: number;
  timeZone: string;
}

export type InvitationState = 'sending' | 'delayed' | 'failed' | 'sent' | 'accepted' | 'declined';

export interface ConfirmedGuardian extends Guardian {
  invitationState: InvitationState;
  /** By the phone's clock. */
  noContactDeadlineMs: number | null;
}

export interface TripGuardian {
  /** With this phone's queued changes applied. */
  current: Guardian | null;
  /** What the server acts on. */
  confirmed: ConfirmedGuardian | null;
  /** The time of the newest queued save or removal; null when nothing is queued. */
  pendingChangeAtMs: number | null;
}

export const NO_GUARDIAN: TripGuardian = {
  current: null,
  confirmed: null,
  pendingChangeAtMs: null,
};

/** Who an alert goes to. */
export interface Recipients {
  guardianName: string | null;
  alertPals: boolean;
}

/** Null until the server has confirmed the current contact. */
export function getInvitationState({ current, confirmed }: TripGuardian): InvitationState | null {
  return confirmed && confirmed.contact === current?.contact ? confirmed.invitationState : null;
}

/** The current Guardian, unless they have declined. */
export function getActiveGuardian(guardian: TripGuardian): Guardian | null {
  return getInvitationState(guardian) === 'declined' ? null : guardian.current;
}

/** An SOS with no Guardian goes to pals. */
export function getSosRecipients(tripGuardian: TripGuardian): Recipients {
  const guardian = getActiveGuardian(tripGuardian);
  return { guardianName: guardian?.name ?? null, alertPals: guardian?.alertPals ?? true };
}

/** An automatic alert goes to pals only by choice. Null when it would reach nobody. */
export function getInactivityRecipients(tripGuardian: TripGuardian): Recipients | null {
  const guardianName = getActiveGuardian(tripGuardian)?.name ?? null;
  const alertPals = tripGuardian.current?.alertPals ?? false;
  return guardianName !== null || alertPals ? { guardianName, alertPals } : null;
}

/** "Tom", "Tom and nearby pals" or "nearby pals". */
export function formatRecipients({ guardianName, alertPals }: Recipients): string {
  if (guardianName === null) return alertPals ? 'nearby pals' : 'your Guardian';
  return alertPals ? `${guardianName} and nearby pals` : guardianName;
}

/** For text with little room, where a long name becomes "your Guardian". */
export function formatShortRecipients({ guardianName, alertPals }: Recipients): string {
  const isNameLong = guardianName !== null && guardianName.length > MAX_SHORT_NAME_LENGTH;
  return formatRecipients({ guardianName: isNameLong ? 'your Guardian' : guardianName, alertPals });
}

/** The server's spelling of a contact, so that a queued save compares equal to its confirmation. */
function normalizeContact(contact: string): string {
  if (contact.includes('@')) return contact.trim().toLowerCase();
  return contact.replace('(0)', '').replace(/[\s\-.()]/g, '');
}

function findContactError(contact: string, canSendSms: boolean): string | null {
  if (emailFormSchema.safeParse({ email: contact }).success) return null;
  const isNumber = /^\+?\d+$/.test(contact);
  if (!canSendSms && isNumber) return 'We can’t send text messages. Enter an e-mail address';
  if (!canSendSms || contact.includes('@')) return 'Enter an e-mail address like name@example.com';
  if (/^\+[1-9]\d{6,14}$/.test(contact)) return null;
  return isNumber
    ? 'Enter the whole number with its country code, like +44 7700 900123'
    : 'Enter an e-mail address or a phone number';
}

export function createGuardianFormSchema(
  getNowMs: () => number,
  canSendSms: boolean,
): z.ZodType<GuardianSettings, GuardianDraft> {
  return z.object({
    name: createLineSchema(MAX_NAME_LENGTH).min(1, 'Enter their name'),
    contact: z
      .string()
      .overwrite(normalizeContact)
      .superRefine((contact, context) => {
        const message = findContactError(contact, canSendSms);
        if (message !== null) context.addIssue({ code: 'custom', message });
      }),
    returnAtMs: z
      .number('Choose when your trip ends')
      .refine((timeMs) => timeMs > getNowMs(), 'Choose a time in the future'),
    inactivityMin: z.int().min(15, INACTIVITY_MESSAGE).max(180, INACTIVITY_MESSAGE),
    noContactH: z.int().min(24).max(168).nullable(),
    alertPals: z.boolean(),
    notifyDayEnd: z.boolean(),
  });
}

/** No return time is a safe default: too early raises a false alert, and too late delays help. */
export const DEFAULT_GUARDIAN_DRAFT: GuardianDraft = {
  name: '',
  contact: '',
  returnAtMs: null,
  inactivityMin: DEFAULT_INACTIVITY_MIN,
  noContactH: null,
  alertPals: false,
  notifyDayEnd: false,
};
