/** Serves the API's routes from memory, as axios's adapter. It is typed from the OpenAPI file and holds no business rules. */
import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {
  Method,
  PathFor,
  RequestOf,
  ResponseOf,
} from '../../src/services/api/operations.types';
import type { SyncedRecords } from '../../src/types/records.types';
import { AccountStore, registerAccountRoutes } from './accountRoutes';
import { ApiRefusal } from './ApiRefusal';
import { registerReadRoutes } from './readRoutes';

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: string | undefined;
}

/** `droppedReply` runs the handler and loses its response. */
export const FAULTS = [
  'unreachable',
  'timeout',
  'serverError',
  'captivePortal',
  'droppedReply',
] as const;

export type Fault = (typeof FAULTS)[number];

type Handler = (request: never) => unknown;

function createEmptyRecords(): SyncedRecords {
  return {
    trucks: [],
    appearances: [],
    events: [],
    participations: [],
    news: [],
  };
}

class InMemoryApi {
  /** What the public read routes serve. */
  records = createEmptyRecords();
  accounts = new AccountStore();
  requests: RecordedRequest[] = [];
  /** Applies to every request while set. */
  fault: Fault | null = null;
  private routes: { method: Method; pattern: RegExp; handler: Handler }[] = [];

  reset(): void {
    this.records = createEmptyRecords();
    this.accounts = new AccountStore();
    this.requests = [];
    this.fault = null;
    this.routes = [];
    registerReadRoutes(this);
    registerAccountRoutes(this);
  }

  /** Adds or overrides a route. A handler that returns nothing answers 204. */
  on<M extends Method, P extends PathFor<M>>(
    method: M,
    template: P,
    handler: (
      request: RequestOf<M, P> & { authorization: string | undefined },
    ) => ResponseOf<M, P> | Promise<ResponseOf<M, P>>,
  ): void {
    const pattern = new RegExp(
      `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    );
    this.routes.unshift({ method, pattern, handler });
  }

  listRequests(method: Method, url: string): RecordedRequest[] {
    return this.requests.filter(
      request => request.method === method && request.url === url,
    );
  }

  handleRequest = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    const request: RecordedRequest = {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization')?.toString(),
    };
    this.requests.push(request);

    const { status, data } = await this.answer(request, config);
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        {},
        response,
      );
    }
    return response;
  };

  private async answer(
    request: RecordedRequest,
    config: InternalAxiosRequestConfig,
  ) {
    switch (this.fault) {
      case null:
        return this.dispatch(request);
      case 'serverError':
        return { status: 500, data: 'Internal Server Error' };
      case 'captivePortal':
        return { status: 200, data: '<html>Sign in to the Wi-Fi</html>' };
      case 'timeout':
        throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config, {});
      case 'droppedReply':
        await this.dispatch(request);
        throw new AxiosError(
          'Network Error',
          AxiosError.ERR_NETWORK,
          config,
          {},
        );
      case 'unreachable':
        throw new AxiosError(
          'Network Error',
          AxiosError.ERR_NETWORK,
          config,
          {},
        );
    }
  }

  private async dispatch(request: RecordedRequest) {
    const route = this.routes.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(request.url),
    );
    try {
      if (!route) {
        throw new ApiRefusal(404, { code: 'not_found' });
      }
      const path = route.pattern.exec(request.url)?.groups;
      const body = await route.handler({ ...request, path } as never);
      return body === undefined
        ? { status: 204, data: '' }
        : { status: 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof ApiRefusal)) {
        throw error;
      }
      const body = {
        code: 'invalid',
        message: error.message,
        fields: [],
        ...error.body,
      };
      return { status: error.status, data: JSON.stringify(body) };
    }
  }
}

export type { InMemoryApi };

export const inMemoryApi = new InMemoryApi();
