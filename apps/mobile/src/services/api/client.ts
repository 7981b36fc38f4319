import axios, { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';

import { SECOND_MS } from '../../constants/time.constants';
import {
  hasStatus,
  NetworkError,
  RequestError,
  ServerError,
  type ErrorBody,
} from './errors';
import type {
  Method,
  PathFor,
  RequestOf,
  ResponseOf,
} from './operations.types';

const TIMEOUT_MS = 10 * SECOND_MS;
/** A 10 MB photo needs longer than `TIMEOUT_MS` on a mobile uplink. */
const UPLOAD_TIMEOUT_MS = 120 * SECOND_MS;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 250;

export interface Authenticator {
  /** Resolves with null when signed out. */
  getAccessToken(): Promise<string | null>;
  /** Resolves with null when the session has ended; rejects when the API is unreachable. */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** Disables retries, for a call that consumes a code or a challenge. */
  isSingleUse?: boolean;
  onUploadProgress?: (fraction: number) => void;
}

interface Request extends RequestOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type RequestArguments<Arguments> = object extends Arguments
  ? [request?: Arguments & RequestOptions]
  : [request: Arguments & RequestOptions];

export type ApiClient = {
  [M in Method]: <P extends PathFor<M>>(
    template: P,
    ...request: RequestArguments<RequestOf<M, P>>
  ) => Promise<ResponseOf<M, P>>;
};

function expandPath(template: string, values: Request['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data;
}

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError<unknown>(error)) {
    return error;
  }
  const { response } = error;
  if (response && response.status >= 500) {
    return isErrorBody(response.data)
      ? new ServerError(response.status, response.data.code)
      : new ServerError(response.status);
  }
  if (response && isErrorBody(response.data)) {
    return new RequestError(response.status, response.data);
  }
  return new NetworkError(`No answer from the API: ${error.code}`);
}

/** axios leaves a body that is not valid JSON as a string. */
function readBody({ status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204) {
    return undefined;
  }
  if (typeof data !== 'object') {
    throw new NetworkError(`Response with status ${status} is not JSON`);
  }
  return data;
}

export function createApiClient({
  baseUrl,
  language,
  authenticator,
}: {
  baseUrl: string;
  language: string;
  authenticator?: Authenticator;
}): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    headers: { 'Accept-Language': language },
    paramsSerializer: { indexes: null },
  });
  axiosRetry(http, {
    shouldResetTimeout: true,
    retryDelay: retryCount => retryCount * RETRY_DELAY_MS,
    retryCondition: ({ response, code }) =>
      response ? response.status >= 500 : code !== 'ERR_CANCELED',
  });

  async function sendRequest(
    method: Method,
    template: string,
    request: Request,
    accessToken: string | null,
  ): Promise<unknown> {
    const { onUploadProgress } = request;
    try {
      const response = await http.request<unknown>({
        method,
        url: expandPath(template, request.path),
        params: request.query,
        data: request.body,
        signal: request.signal,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        timeout:
          request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        onUploadProgress:
          onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
        'axios-retry': { retries: request.isSingleUse ? 0 : RETRY_COUNT },
      });
      return readBody(response);
    } catch (error) {
      throw toApiError(error);
    }
  }

  async function sendAuthenticated(
    method: Method,
    template: string,
    request: Request = {},
  ): Promise<unknown> {
    const accessToken = (await authenticator?.getAccessToken()) ?? null;
    try {
      return await sendRequest(method, template, request, accessToken);
    } catch (error) {
      const freshToken =
        accessToken && hasStatus(error, 401)
          ? await authenticator?.refreshAccessToken(accessToken)
          : null;
      if (!freshToken) {
        throw error;
      }
      return sendRequest(method, template, request, freshToken);
    }
  }

  const bindMethod =
    (method: Method) => (template: string, request?: Request) =>
      sendAuthenticated(method, template, request);

  // The OpenAPI file defines the response types; they are not checked at run time.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
