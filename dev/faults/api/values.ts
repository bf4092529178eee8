import fc from 'fast-check';

import { resolveReference, type Schema } from './operations';

const EDGE_NUMBERS = [
  ...[0, -1, 1, 0.5, 90, -90, 180, -180, 1e6, 1e8, 1e13, 7_258_118_400_000, 5e-324, 1e308, -1e308],
  ...[2 ** 15, 2 ** 16 - 1, 2 ** 31 - 1, -(2 ** 31), 2 ** 32, 2 ** 53, 9e18, -9e18, 2 ** 64],
];
const EDGE_TIMES = [
  '1970-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '2199-12-31T23:59:59.999999999-00:00',
  '2016-12-31T23:59:60Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '+262142-12-31T23:59:59Z',
  '2026-02-30T00:00:00Z',
];
const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: a@daymark.test', '%', '_', '\\', '%00', '../..'],
  ...['NaN', 'Infinity', '-0', "'; SELECT 1; --", '<script>"&{{x}}', '\u202eİß\u0301', '~~~~~~~~'],
  ...['🥾'.repeat(60), 'a'.repeat(200), 'é'.repeat(2000), '"a b"@daymark.test', 'é@dáymark.test'],
  ...['+34600000000', 'Etc/GMT-14', 'Factory', '00000000-0000-0000-0000-000000000000'],
];
const WRONG_TYPES = [undefined, null, true, 0, '', [], [[]], {}];

export interface ValueContext {
  /** Valid values by field name, for the fields whose type is not enough to make one. */
  fields: Record<string, fc.Arbitrary<unknown>>;
  /** The ids of stored entities of every kind, the caller's and another account's. */
  entityIds: string[];
  /** How many of every 20 values are bad. */
  badWeight: number;
}

function getType({ type }: Schema): string | undefined {
  return [type].flat().find((name) => name !== 'null');
}

/** Most bad values have the right JSON type, so that they get past the parser. */
function generateBadValue(schema: Schema, { entityIds }: ValueContext): fc.Arbitrary<unknown> {
  const type = getType(schema);
  const wrongType = fc.oneof(fc.constantFrom(...WRONG_TYPES), fc.jsonValue({ maxDepth: 2 }));
  const addWrongTypes = (arbitrary: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> =>
    fc.oneof({ arbitrary, weight: 5 }, wrongType);
  const text = fc.oneof(
    { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 3 },
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  if (type === 'integer' || type === 'number') {
    const edge = { arbitrary: fc.constantFrom(...EDGE_NUMBERS), weight: 4 };
    return addWrongTypes(fc.oneof(edge, fc.double(), fc.integer(), fc.constant('NaN')));
  }
  if (schema.format === 'date-time') return addWrongTypes(fc.constantFrom(...EDGE_TIMES));
  if (schema.format === 'uuid') {
    return addWrongTypes(fc.oneof(fc.constantFrom(...entityIds), fc.uuid(), text));
  }
  return type === 'string' ? addWrongTypes(text) : wrongType;
}

function generateValidValue(
  schema: Schema,
  name: string,
  context: ValueContext,
): fc.Arbitrary<unknown> {
  const generateEach = (schemas: Schema[]): fc.Arbitrary<unknown>[] =>
    schemas.map((member) => generateValue(member, name, context));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.oneOf) return fc.oneof(...generateEach(schema.oneOf));
  if (schema.allOf) {
    return fc.tuple(...generateEach(schema.allOf)).map((parts) => Object.assign({}, ...parts));
  }
  if (schema.items) {
    return fc.array(generateValue(schema.items, name, context), { minLength: 1, maxLength: 3 });
  }
  if (getType(schema) && context.fields[name]) return context.fields[name];
  if (schema.properties) {
    const entries = Object.entries(schema.properties)
      .filter(([, property]) => property.format !== 'binary')
      .map(([key, property]) => [key, generateValue(property, key, context)]);
    const requiredKeys = schema.required?.filter((key) => entries.some(([name]) => name === key));
    return fc.record<Record<string, unknown>, string>(Object.fromEntries(entries), {
      requiredKeys: requiredKeys ?? [],
    });
  }
  const type = getType(schema);
  if (type === undefined) return fc.constant(null);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constant(new Date().toISOString());
  if (type === 'boolean') return fc.boolean();
  return type === 'string' ? fc.constant('Text') : fc.integer({ min: 24, max: 60 });
}

/** A value that fits `schema`, except that it or any value within it may be bad. */
export function generateValue(
  reference: Schema,
  name: string,
  context: ValueContext,
): fc.Arbitrary<unknown> {
  const schema = resolveReference(reference);
  const isScalar = schema.enum !== undefined || !['object', undefined].includes(getType(schema));
  // A bad container would hide all the values within it.
  const badWeight = isScalar ? context.badWeight : Math.min(context.badWeight, 1);
  return fc.oneof(
    { arbitrary: generateValidValue(schema, name, context), weight: 20 - badWeight },
    { arbitrary: generateBadValue(schema, context), weight: badWeight },
  );
}
