import { z } from 'zod';

const CONTROL_CHARACTER_MESSAGE = 'Remove the hidden or special characters';

/** Counts code points, as the server does, so an emoji is not counted twice. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Trimmed text without control characters or line breaks. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/^\P{Cc}*$/u, CONTROL_CHARACTER_MESSAGE);
}

/** Trimmed text whose only control characters are line breaks and tabs. */
export function createParagraphSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/^[\P{Cc}\n\r\t]*$/u, CONTROL_CHARACTER_MESSAGE);
}
