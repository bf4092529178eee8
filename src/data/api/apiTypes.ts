import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** A method and a path of the OpenAPI document, such as `PUT /trips/{id}`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: object } ? `${Uppercase<M>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<E> = E extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : null;

/** The body of a successful response; null for 204. */
export type ApiResponse<E extends Endpoint> =
  Operation<E> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type RequestParams<Op> = Op extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: never };

type RequestQuery<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & 'query'>
  : never;

type RequestBody<Op> = Op extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

/**
 * How to tell the server's response from a captive portal's: status 204, or a JSON object that has
 * `field`, equal to `value` if that is given.
 */
export type Acknowledgement<Response> = [Response] extends [null]
  ? 'noContent'
  : { field: keyof Response & string; value?: string };

export type ApiRequest<E extends Endpoint = Endpoint> = {
  [Key in E]: {
    endpoint: Key;
    acknowledgement: Acknowledgement<ApiResponse<Key>>;
  } & RequestParams<Operation<Key>> &
    RequestQuery<Operation<Key>> &
    RequestBody<Operation<Key>>;
}[E];
