/** Derives the request and response types of each route from the generated schema. */
import type { paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type ParametersOf<Operation> = Operation extends { parameters: infer Groups }
  ? Pick<Groups, keyof Groups & ('path' | 'query')>
  : never;

type Payload<Content> = Content extends { 'application/json': infer Json }
  ? Json
  : FormData;

type BodyOf<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : Operation extends { requestBody?: { content: infer Content } }
    ? { body: Payload<Content> }
    : never;

export type RequestOf<M extends Method, P extends keyof paths> = ParametersOf<
  paths[P][M]
> &
  BodyOf<paths[P][M]>;

type JsonOf<Response> = Response extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : void;

export type ResponseOf<
  M extends Method,
  P extends keyof paths,
> = paths[P][M] extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
