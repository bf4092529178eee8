import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../launcher/paths';

/** The part of JSON Schema that the API description uses. */
export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  oneOf?: Schema[];
  enum?: unknown[];
  format?: string;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  type?: string | string[];
}

export interface Parameter {
  name: string;
  in: 'path' | 'query';
  required: boolean;
  schema: Schema;
}

export interface Operation {
  /** A method and a path template, as in `GET /trips/{id}`. */
  name: string;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), 'utf8')) as {
  paths: Record<string, Record<string, Omit<Operation, 'name'>>>;
  components: { schemas: Record<string, Schema> };
};

function describeForm(properties: Record<string, Schema>): Operation['requestBody'] {
  const schema = { type: 'object', properties, required: Object.keys(properties) };
  return { content: { 'application/x-www-form-urlencoded': { schema } } };
}

/** The routes for browsers that take input, which the API description leaves out. */
const PAGE_OPERATIONS: Operation[] = [
  { name: 'GET /guardian/{token}' },
  {
    name: 'POST /guardian/{token}',
    requestBody: describeForm({
      action: { enum: ['accept', 'decline', 'acknowledge'] },
      rendered_at_ms: { type: 'integer' },
    }),
  },
  { name: 'GET /live-map/{token}' },
  { name: 'GET /public-trip/{slug}' },
  { name: 'GET /public-trip/{slug}/preview.jpg' },
  { name: 'GET /public-trip/{slug}/photos/{key}/{size}' },
];

export const OPERATIONS: Operation[] = Object.entries(document.paths)
  .flatMap(([template, item]) =>
    Object.entries(item).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${template}`,
    })),
  )
  .concat(PAGE_OPERATIONS);

export function resolveReference(schema: Schema): Schema {
  if (!schema.$ref) return schema;
  return document.components.schemas[path.posix.basename(schema.$ref)] as Schema;
}
