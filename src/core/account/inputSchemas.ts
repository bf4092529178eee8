import { z } from 'zod';

import { createLineSchema } from '../trip/textSchemas';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
    .pipe(z.email(EMAIL_MESSAGE)),
});

export const codeFormSchema = z.object({
  code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter all six digits'),
});

export const profileFormSchema = z.object({
  displayName: createLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name'),
  units: z.enum(['km', 'mi']),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;
