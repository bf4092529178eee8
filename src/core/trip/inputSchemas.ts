import { z } from 'zod';

import { createLineSchema, createParagraphSchema } from './textSchemas';

export const MAX_TRIP_NAME_LENGTH = 60;
const MAX_PLACE_LENGTH = 200;
const MAX_NOTE_LENGTH = 5000;

export const tripNameFormSchema = z.object({
  name: createLineSchema(MAX_TRIP_NAME_LENGTH).min(1, 'Give your trip a name'),
});
export type TripNameForm = z.infer<typeof tripNameFormSchema>;

export const newTripFormSchema = tripNameFormSchema.extend({
  routeId: z.string().nullish(),
  tripMode: z.boolean(),
});
export type NewTripForm = z.infer<typeof newTripFormSchema>;

/** An empty string clears the field. */
export const dayFormSchema = z.object({
  startPlace: createLineSchema(MAX_PLACE_LENGTH),
  endPlace: createLineSchema(MAX_PLACE_LENGTH),
  note: createParagraphSchema(MAX_NOTE_LENGTH),
});
export type DayForm = z.infer<typeof dayFormSchema>;
