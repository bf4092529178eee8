import { z } from 'zod';

import { createParagraphSchema } from '../trip/textSchemas';

export const MAX_MESSAGE_LENGTH = 200;
const MAX_NOTE_LENGTH = 500;

export const meetFormSchema = z.object({ message: createParagraphSchema(MAX_MESSAGE_LENGTH) });
export type MeetForm = z.infer<typeof meetFormSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(['harassment', 'unsafe', 'offensive', 'misleading', 'other'], 'Choose a reason'),
  note: createParagraphSchema(MAX_NOTE_LENGTH),
  shouldBlock: z.boolean(),
});
export type ReportForm = z.infer<typeof reportFormSchema>;
export type ReportReason = ReportForm['reason'];
