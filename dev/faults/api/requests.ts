import { HOUR_MS } from '@core/durations';
import fc from 'fast-check';

import { mutateBytes } from '../byteMutations';
import { createImageForm, formatText } from '../images';
import type { RawRequest } from '../sendRequest';
import type { Entities } from './entities';
import type { Operation, Schema } from './operations';
import { generateValue, type ValueContext } from './values';

export interface RequestOptions {
  entities: Entities;
  images: Buffer[];
  /** How many of every 20 values are bad. */
  badWeight: number;
}

function createContext({ entities, badWeight }: RequestOptions): ValueContext {
  const { entityIds, fieldValues } = entities;
  const timeMs = fc.nat(HOUR_MS).map((ageMs) => Date.now() - ageMs);
  const constants = Object.entries(fieldValues).map(([name, value]) => [name, fc.constant(value)]);
  // Each change is newer than the stored one, or the handler would ignore it.
  const changedAtMs = fc.constant(null).map(() => Date.now());
  const fields = { ...Object.fromEntries(constants), timeMs, changedAtMs };
  return { fields, entityIds, badWeight };
}

function encodeFields(fields: unknown): URLSearchParams {
  const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, formatText(value)]));
}

function generatePath(operation: Operation, options: RequestOptions): fc.Arbitrary<string> {
  const [method, template = ''] = operation.name.split(' ');
  const { pathValues } = options.entities;
  const segments = template.split('/').map((segment, index, allSegments) => {
    const name = /^\{(\w+)\}$/.exec(segment)?.[1];
    if (!name) return fc.constant(segment);
    const storedValue = pathValues[name] ?? pathValues[String(allSegments[index - 1])];
    const isCreation = method === 'PUT' && index === allSegments.length - 1;
    const valid = storedValue && !isCreation ? fc.constant(storedValue) : fc.uuid();
    const parameter = operation.parameters?.find((candidate) => candidate.name === name);
    const context = { ...createContext(options), fields: { [name]: valid } };
    const schema = parameter?.schema ?? { type: 'string' };
    // The round trip through bytes replaces lone surrogates, which a URL cannot hold.
    return generateValue(schema, name, context).map((value) =>
      encodeURIComponent(Buffer.from(formatText(value ?? null)).toString()),
    );
  });
  return fc.tuple(...segments).map((values) => values.join('/'));
}

function generateQuery(
  { parameters = [] }: Operation,
  context: ValueContext,
): fc.Arbitrary<string> {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  if (queryParameters.length === 0) return fc.constant('');
  const schema: Schema = {
    type: 'object',
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
    required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
  };
  return generateValue(schema, '', context).map((fields) => `?${encodeFields(fields)}`);
}

function generateBody({ requestBody }: Operation, options: RequestOptions): fc.Arbitrary<unknown> {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  if (!content) return fc.constant(undefined);
  const { badWeight, images } = options;
  const context = createContext(options);
  const value = generateValue(content.schema, '', context);
  if (contentType === 'application/x-www-form-urlencoded') return value.map(encodeFields);
  if (contentType === 'multipart/form-data') {
    const file = fc.oneof(
      { arbitrary: fc.constantFrom(...images), weight: 3 },
      { arbitrary: fc.oneof(...images.map((image) => mutateBytes(image))), weight: badWeight },
    );
    return fc.tuple(value, file).map(([fields, bytes]) => {
      return createImageForm({ ...(fields as object), byteCount: bytes.length }, bytes);
    });
  }
  const json = value.map((body) => JSON.stringify(body ?? null));
  const damagedJson = json
    .chain((text) => mutateBytes(Buffer.from(text), ['1e999', '"', '[']))
    .map(String);
  return fc.oneof(
    { arbitrary: json, weight: 20 },
    { arbitrary: damagedJson, weight: Math.min(badWeight, 1) },
  );
}

export function generateRequest(
  operation: Operation,
  options: RequestOptions,
): fc.Arbitrary<RawRequest> {
  const [method] = operation.name.split(' ');
  const query = generateQuery(operation, createContext(options));
  const parts = fc.tuple(generatePath(operation, options), query, generateBody(operation, options));
  return fc.noBias(parts).map(([path, queryText, body]) => ({
    requestLine: `${method} ${path}${queryText}`,
    token: options.entities.token,
    body,
  }));
}
