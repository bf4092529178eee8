import { createLineSchema, createParagraphSchema } from '@core/trip/textSchemas';
import { z } from 'zod';

export const MAX_ROUTE_NAME_LENGTH = 200;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_CLOSURE_NOTE_LENGTH = 280;

export const routeNameFormSchema = z.object({
  name: createLineSchema(MAX_ROUTE_NAME_LENGTH).min(1, 'Give the route a name'),
});
export type RouteNameForm = z.infer<typeof routeNameFormSchema>;

export const closureNoteFormSchema = z.object({
  note: createParagraphSchema(MAX_CLOSURE_NOTE_LENGTH),
});
export type ClosureNoteForm = z.infer<typeof closureNoteFormSchema>;
