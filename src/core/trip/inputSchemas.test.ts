import { dayFormSchema, tripNameFormSchema } from './inputSchemas';

test.each(['', '   ', 'x'.repeat(61), 'two\nlines', 'nul\0'])('the name %j is refused', (name) => {
  expect(tripNameFormSchema.safeParse({ name }).success).toBe(false);
});

test.each(['x'.repeat(60), '🥾'.repeat(60), '<b>"Camino"</b>'])('the name %j is kept', (name) => {
  expect(tripNameFormSchema.parse({ name: ` ${name} ` })).toEqual({ name });
});

test('a note keeps its line breaks', () => {
  const form = { startPlace: '', endPlace: '', note: 'Rain.\nThen sun.' };
  expect(dayFormSchema.parse(form)).toEqual(form);
});
