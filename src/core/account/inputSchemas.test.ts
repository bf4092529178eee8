import { codeFormSchema, emailFormSchema } from './inputSchemas';

test('an e-mail address is trimmed and put in lower case', () => {
  expect(emailFormSchema.parse({ email: " O'Name+trip@Example.com " })).toEqual({
    email: "o'name+trip@example.com",
  });
});

test.each(['', 'name', 'name@example', 'two words@example.com'])('%j is refused', (email) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});

test.each(['12345', '1234567', '12345a'])('the code %j is refused', (code) => {
  expect(codeFormSchema.safeParse({ code }).success).toBe(false);
});
