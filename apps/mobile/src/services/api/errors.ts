import type { Schemas } from '../../types/api.types';

export type ErrorBody = Schemas['ErrorResponse'];

/** The API did not answer: no connection, a timeout, or a reply from something else, such as a captive portal. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** The API refused the request with a 4xx status. */
export class RequestError extends Error {
  name = 'RequestError';

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`Request refused with status ${status} and code ${body.code}`);
  }
}

export class ServerError extends Error {
  name = 'ServerError';

  constructor(
    readonly status: number,
    readonly code?: ErrorBody['code'],
  ) {
    super(`Server failed with status ${status}`);
  }
}

export function isApiError(
  error: unknown,
): error is NetworkError | RequestError | ServerError {
  return (
    error instanceof NetworkError ||
    error instanceof RequestError ||
    error instanceof ServerError
  );
}

export function hasStatus(
  error: unknown,
  status: number,
): error is RequestError {
  return error instanceof RequestError && error.status === status;
}

/** A rejection handler for background work that runs again later. */
export function ignoreApiError(error: unknown): void {
  if (!isApiError(error)) {
    throw error;
  }
}
