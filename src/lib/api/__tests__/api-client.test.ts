import { InMemoryServer } from '@dev/server/in-memory-server';

import { createApiClient } from '../api-client';
import { ApiError, hasApiErrorCode } from '../api-error';

const SHARE_CODE = 'ABCD2345';
const IMAGE = { uri: 'file:///cache/card.png', name: 'card.png', type: 'image/png' } as const;

let server: InMemoryServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemoryServer();
});

afterEach(() => {
  jest.useRealTimers();
});

function createClientWithResponse(status: number, data: string) {
  return createApiClient({
    baseUrl: 'https://foxleaf.example.com',
    adapter: async (config) => ({ config, status, statusText: '', headers: {}, data }),
  });
}

describe('transport failures', () => {
  it('reports a failed connection as unreachable', async () => {
    server.setNetworkCondition('unreachable');

    const search = server.createApiClient().searchBooks({ q: 'salt' });

    await expect(search).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('does not time out before 10 seconds', async () => {
    const onError = jest.fn();
    server.setNetworkCondition('unresponsive');
    server.createApiClient().searchBooks({ q: 'salt' }).catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);

    expect(onError).not.toHaveBeenCalled();
  });

  it('times out after 10 seconds', async () => {
    const onError = jest.fn();
    server.setNetworkCondition('unresponsive');
    server.createApiClient().searchBooks({ q: 'salt' }).catch(onError);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  it.each([
    [59_999, 0],
    [60_000, 1],
  ])('gives an upload 60 seconds: %i ms cause %i errors', async (elapsedMs, errorCount) => {
    const onError = jest.fn();
    server.setNetworkCondition('unresponsive');
    server.createApiClient().uploadMedia('token', IMAGE).catch(onError);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onError).toHaveBeenCalledTimes(errorCount);
  });

  it('does not report an aborted search as an ApiError', async () => {
    const controller = new AbortController();
    server.setNetworkCondition('unresponsive');
    const search = server.createApiClient().searchBooks({ q: 'salt' }, controller.signal);
    await jest.advanceTimersByTimeAsync(100);

    controller.abort();

    await expect(search).rejects.not.toBeInstanceOf(ApiError);
  });
});

describe('responses that are not from the API', () => {
  it.each(['captivePortal200', 'captivePortal404'] as const)(
    'gives a snapshot request no status or code under %s',
    async (condition) => {
      server.setNetworkCondition(condition);

      const request = server.createApiClient().getSharedSnapshot(SHARE_CODE);

      await expect(request).rejects.toMatchObject({
        kind: 'invalidResponse',
        status: undefined,
        code: undefined,
      });
    },
  );

  it('does not accept a captive portal page as a revocation', async () => {
    server.setNetworkCondition('captivePortal200');

    const revocation = server.createApiClient().revokeShare('token', SHARE_CODE);

    await expect(revocation).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it('does not accept a captive portal page as search results', async () => {
    server.setNetworkCondition('captivePortal200');

    const search = server.createApiClient().searchBooks({ q: 'salt' });

    await expect(search).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it.each([
    [200, '{"captive":true}'],
    [200, '{"code":"ABCD2345","books":[{"title":"Sal'],
    [404, '{"error":"Not Found"}'],
    [502, 'Bad Gateway'],
  ])('reports status %i with body %s as invalidResponse', async (status, body) => {
    const request = createClientWithResponse(status, body).getSharedSnapshot(SHARE_CODE);

    await expect(request).rejects.toMatchObject({ kind: 'invalidResponse' });
  });
});

describe('API errors', () => {
  it('carries the status and code of a rejection', async () => {
    server.rejectNextRequest(429, 'rate_limited');

    const request = server.createApiClient().requestSignInCode('reader@example.com');

    await expect(request).rejects.toMatchObject({
      kind: 'rejected',
      status: 429,
      code: 'rate_limited',
    });
  });

  it('identifies an expired token by its error code', async () => {
    const token = server.createSessionToken('reader@example.com');
    server.expireTokens();

    const error = await server
      .createApiClient()
      .listShares(token)
      .catch((reason) => reason);

    expect(hasApiErrorCode(error, 'unauthorized')).toBe(true);
  });
});

it('uploads an image as the form part named file', async () => {
  const token = server.createSessionToken('reader@example.com');

  // Node's FormData turns React Native's file descriptor into text, so this sends a Blob.
  await server.createApiClient().uploadMedia(token, new Blob(['image'], { type: 'image/png' }));

  const body = server.requests[0]?.body as FormData;
  expect(body.get('file')).toHaveProperty('type', 'image/png');
});
