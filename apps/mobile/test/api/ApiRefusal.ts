import type { ErrorBody } from '../../src/services/api/errors';

/** Thrown by a handler to answer with `status`. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly body: Partial<ErrorBody> = {},
  ) {
    super(`Refusal with status ${status}`);
  }
}
