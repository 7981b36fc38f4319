import axios from 'axios';

import { ApiRefusal } from '../../../test/api/ApiRefusal';
import { inMemoryApi } from '../../../test/api/inMemoryApi';
import { createApiClient } from './client';
import { NetworkError, ServerError } from './errors';

const OPTIONS = { baseUrl: 'http://api.test', language: 'en' };

describe('API client', () => {
  it.each([
    ['unreachable', NetworkError],
    ['timeout', NetworkError],
    ['captivePortal', NetworkError],
    ['serverError', ServerError],
  ] as const)('classifies the fault %s', async (fault, errorClass) => {
    inMemoryApi.fault = fault;

    await expect(
      createApiClient(OPTIONS).get('/health'),
    ).rejects.toBeInstanceOf(errorClass);
  });

  it('times out after 10 s', async () => {
    const adapter = jest.spyOn(
      axios.defaults as { adapter: jest.Mock },
      'adapter',
    );

    await createApiClient(OPTIONS).get('/trucks');

    expect(adapter).toHaveBeenCalledWith(
      expect.objectContaining({ timeout: 10_000 }),
    );
  });

  it.each(['timeout', 'serverError'] as const)(
    'retries twice after the fault %s',
    async fault => {
      inMemoryApi.fault = fault;

      await Promise.allSettled([createApiClient(OPTIONS).get('/health')]);

      expect(inMemoryApi.requests).toHaveLength(3);
    },
  );

  it('does not retry a single-use call', async () => {
    inMemoryApi.fault = 'timeout';

    await Promise.allSettled([
      createApiClient(OPTIONS).get('/health', { isSingleUse: true }),
    ]);

    expect(inMemoryApi.requests).toHaveLength(1);
  });

  it("exposes a refusal's status and code", async () => {
    inMemoryApi.on('get', '/health', () => {
      throw new ApiRefusal(409, { code: 'conflict' });
    });

    await expect(createApiClient(OPTIONS).get('/health')).rejects.toMatchObject(
      { status: 409, body: { code: 'conflict' } },
    );
  });

  it('percent-encodes path parameters', async () => {
    await Promise.allSettled([
      createApiClient(OPTIONS).get('/trucks/{id}', {
        path: { id: '../account' },
      }),
    ]);

    expect(inMemoryApi.requests[0].url).toBe('/trucks/..%2Faccount');
  });
});
